import type { EventDraft } from '../../domain/event-draft';
import { translate } from '../../i18n/translate';
import type { BadgeProps } from '../components/badge';

export function getEventBadge({ status, isRemovedFromCalendar, unsavedEdits }: EventDraft): BadgeProps {
  if (status !== 'saved') return { label: translate('event.unsaved'), tone: 'warning' };
  if (isRemovedFromCalendar) return { label: translate('event.removedFromCalendar'), tone: 'neutral' };
  if (unsavedEdits !== null) return { label: translate('event.unsavedChanges'), tone: 'warning' };
  return { label: translate('event.saved'), tone: 'success' };
}
