import type { EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import type { BadgeProps } from '../components/badge';

export function getEventBadge({ status, isRemovedFromCalendar, unsavedEdits }: EventDraft): BadgeProps {
  if (status !== 'saved') return { label: getString('event.unsaved'), tone: 'warning' };
  if (isRemovedFromCalendar) return { label: getString('event.removedFromCalendar'), tone: 'neutral' };
  if (unsavedEdits !== null) return { label: getString('event.unsavedChanges'), tone: 'warning' };
  return { label: getString('event.saved'), tone: 'success' };
}
