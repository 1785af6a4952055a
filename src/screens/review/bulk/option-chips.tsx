import { useState, type ReactElement } from 'react';

import { BulkLastDayDialog } from './bulk-last-day-dialog';
import type { EventDraft } from '../../../domain/event-draft';
import { formatDate } from '../../../i18n/format-date';
import { formatReminder } from '../../../i18n/format-reminder';
import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { ReminderDialog } from '../../../ui/dialogs/reminder-dialog';
import { useCalendarPicker } from '../../../ui/dialogs/use-calendar-picker';
import { useCalendarAccessQuery, useDestinationCalendar, useFormatContext } from '../../../ui/state/queries';
import { findSharedValue } from '../arrays';
import { useDraftsValue, useReview } from '../state/review-context';

interface BulkChipProps {
  drafts: EventDraft[];
  /** A chip for all cards shows their value. A chip for a selection shows the name of the property. */
  scope: 'all' | 'selection';
}

interface OptionChipProps extends BulkChipProps {
  property: 'reminder' | 'calendar' | 'lastDay';
  /** `null` when the drafts differ. */
  valueText: string | null;
  onPress: () => void;
}

function OptionChip({ drafts, scope, property, valueText, onPress }: OptionChipProps): ReactElement {
  const label = getString(`review.bulk.properties.${property}`);
  const value = valueText ?? getString(`review.bulk.mixed.${property}`);
  const isDisabled = useReview().pendingSave !== null || drafts.length === 0;
  return (
    <Chip
      label={scope === 'all' ? value : label}
      accessibilityLabel={getString(`review.bulk.chipLabels.${scope}`, { label, value })}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

export function ReminderChip({ drafts, scope }: BulkChipProps): ReactElement {
  const { changeDrafts } = useReview().store.getState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sharedMinutes = useDraftsValue(drafts, (current) =>
    findSharedValue(current.map((draft) => draft.reminderMinutes)),
  );
  const valueText = sharedMinutes === undefined ? null : formatReminder(sharedMinutes);
  return (
    <>
      <OptionChip {...{ drafts, scope, valueText }} property="reminder" onPress={() => setIsDialogOpen(true)} />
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

export function CalendarChip({ drafts, scope }: BulkChipProps): ReactElement {
  const { changeDrafts } = useReview().store.getState();
  const defaultId = useCalendarAccessQuery().data?.defaultCalendarId ?? null;
  const sharedId = useDraftsValue(drafts, (current) =>
    findSharedValue(current.map((draft) => draft.calendarId ?? defaultId)),
  );
  const calendarTitle = useDestinationCalendar(sharedId ?? null)?.title ?? getString('review.defaultCalendar');
  const picker = useCalendarPicker(sharedId ?? undefined, (calendarId) => changeDrafts(drafts, { calendarId }));
  const valueText = sharedId === undefined ? null : calendarTitle;
  return (
    <>
      <OptionChip {...{ drafts, scope, valueText }} property="calendar" onPress={picker.openDialog} />
      {picker.dialog}
    </>
  );
}

/** Renders nothing unless one of `drafts` repeats. */
export function LastDayChip({ drafts, scope }: BulkChipProps): ReactElement | null {
  const context = useFormatContext();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSeries = useDraftsValue(drafts, (current) => current.some((draft) => draft.recurrence !== null));
  const sharedEnd = useDraftsValue(drafts, (current) =>
    findSharedValue(current.flatMap(({ recurrence }) => (recurrence ? [recurrence.until ?? recurrence.count] : []))),
  );
  if (!hasSeries) return null;

  function formatSharedEnd(): string | null {
    if (sharedEnd === undefined) return null;
    if (sharedEnd === null) return getString('review.repeat.endModes.unbounded');
    if (typeof sharedEnd === 'number') return getString('review.repeat.count', { count: sharedEnd });
    return getString('review.repeat.until', { date: formatDate(sharedEnd, context, 'short') });
  }

  return (
    <>
      <OptionChip
        {...{ drafts, scope }}
        valueText={formatSharedEnd()}
        property="lastDay"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <BulkLastDayDialog drafts={drafts} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
