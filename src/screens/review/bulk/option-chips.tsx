import { useState, type ReactElement } from 'react';

import { BulkChip, type BulkScopeProps } from './bulk-chip';
import { BulkLastDayDialog } from './bulk-last-day-dialog';
import { formatDate } from '../../../i18n/format-date';
import { formatReminder } from '../../../i18n/format-reminder';
import { getString } from '../../../i18n/get-string';
import { ReminderDialog } from '../../../ui/dialogs/reminder-dialog';
import { useCalendarPicker } from '../../../ui/dialogs/use-calendar-picker';
import { useCalendarAccessQuery, useDestinationCalendar, useFormatContext } from '../../../ui/state/queries';
import { findSharedValue } from '../arrays';
import { useDraftsValue, useReview } from '../state/review-context';

export function ReminderChip({ drafts, scope }: BulkScopeProps): ReactElement {
  const { changeDrafts } = useReview().store.getState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sharedMinutes = useDraftsValue(drafts, (current) =>
    findSharedValue(current.map((draft) => draft.reminderMinutes)),
  );
  const valueText =
    sharedMinutes === undefined ? getString('review.bulk.mixed.reminder') : formatReminder(sharedMinutes);
  return (
    <>
      <BulkChip {...{ drafts, scope, valueText }} property="reminder" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ReminderDialog
          selectedValue={sharedMinutes}
          onSelect={(reminderMinutes) => changeDrafts(drafts, { reminderMinutes })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function CalendarChip({ drafts, scope }: BulkScopeProps): ReactElement {
  const { changeDrafts } = useReview().store.getState();
  const defaultId = useCalendarAccessQuery().data?.defaultCalendarId ?? null;
  const sharedId = useDraftsValue(drafts, (current) =>
    findSharedValue(current.map((draft) => draft.calendarId ?? defaultId)),
  );
  const calendarTitle = useDestinationCalendar(sharedId ?? null)?.title ?? getString('review.defaultCalendar');
  const picker = useCalendarPicker(sharedId ?? undefined, (calendarId) => changeDrafts(drafts, { calendarId }));
  const valueText = sharedId === undefined ? getString('review.bulk.mixed.calendar') : calendarTitle;
  return (
    <>
      <BulkChip {...{ drafts, scope, valueText }} property="calendar" onPress={picker.openDialog} />
      {picker.dialog}
    </>
  );
}

/** Renders nothing unless one of `drafts` repeats. */
export function LastDayChip({ drafts, scope }: BulkScopeProps): ReactElement | null {
  const context = useFormatContext();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSeries = useDraftsValue(drafts, (current) => current.some((draft) => draft.recurrence !== null));
  const sharedEnd = useDraftsValue(drafts, (current) =>
    findSharedValue(current.flatMap(({ recurrence }) => (recurrence ? [recurrence.until ?? recurrence.count] : []))),
  );
  if (!hasSeries) return null;

  function formatSharedEnd(): string {
    if (sharedEnd === undefined) return getString('review.bulk.mixed.lastDay');
    if (sharedEnd === null) return getString('review.repeat.endModes.unbounded');
    if (typeof sharedEnd === 'number') return getString('review.repeat.count', { count: sharedEnd });
    return getString('review.repeat.until', { date: formatDate(sharedEnd, context, 'short') });
  }

  return (
    <>
      <BulkChip
        {...{ drafts, scope }}
        valueText={formatSharedEnd()}
        property="lastDay"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <BulkLastDayDialog drafts={drafts} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
