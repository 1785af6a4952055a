import type { ReactElement } from 'react';

import type { EventDraft } from '../../domain/event-draft';
import type { Instant } from '../../domain/time';
import type { FormatContext } from '../../i18n/format-context';
import { formatRecurrence } from '../../i18n/format-recurrence';
import { formatReminder, formatReminderTime } from '../../i18n/format-reminder';
import { getString } from '../../i18n/get-string';
import { Badge } from '../../ui/components/badge';
import { Row } from '../../ui/components/row';
import { RowGroup } from '../../ui/components/row-group';
import { getEventBadge } from '../../ui/events/event-badge';
import { useCalendarAccessQuery, useFormatContext } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';

function SyncStatusRow({ draft }: { draft: EventDraft }): ReactElement {
  const calendar = useCalendarAccessQuery().data?.calendars.find(({ id }) => id === draft.calendarId);
  const badge = <Badge {...getEventBadge(draft)} />;
  if (draft.status !== 'saved')
    return <Row icon="calendar-blank-outline" title={getString('eventDetail.notInCalendar')} trailing={badge} />;
  if (draft.isRemovedFromCalendar) {
    return (
      <Row
        icon="calendar-remove-outline"
        color="warning"
        title={getString('event.removedFromCalendar')}
        subtitle={getString('eventDetail.removedHint')}
      />
    );
  }
  const title = calendar
    ? getString('eventDetail.inNamedCalendar', { calendarTitle: calendar.title })
    : getString('eventDetail.inCalendar');
  return <Row icon="calendar-check-outline" title={title} trailing={badge} />;
}

function formatReminderNote(draft: EventDraft, currentTime: Instant, context: FormatContext): string | null {
  if (draft.reminderMinutes === null) return null;
  if (draft.isRemovedFromCalendar) return getString('eventDetail.reminderCancelled');
  if (draft.recurrence !== null) return getString('eventDetail.everyOccurrence');
  // A reminder that was in the future at `savedAt` was scheduled, and may have fired since.
  return (
    formatReminderTime(draft, draft.reminderMinutes, draft.savedAt ?? currentTime, context) ??
    getString('reminder.past')
  );
}

export function EventFields({ draft }: { draft: EventDraft }): ReactElement {
  const { clock } = useServices().device;
  const context = useFormatContext();
  return (
    <RowGroup>
      <SyncStatusRow draft={draft} />
      <Row
        icon="bell-outline"
        title={formatReminder(draft.reminderMinutes)}
        subtitle={formatReminderNote(draft, clock.getCurrentTime(), context)}
      />
      {draft.recurrence !== null && <Row icon="repeat" title={formatRecurrence(draft.recurrence, context)} />}
      {draft.personName !== null && <Row icon="account-outline" title={draft.personName} />}
      {draft.notes.trim() !== '' && <Row icon="text" title={draft.notes} />}
    </RowGroup>
  );
}
