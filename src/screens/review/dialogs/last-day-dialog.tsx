import type { ReactElement } from 'react';

import { DateDialog, type PickerDialogProps } from './date-dialog';
import { getStartDate } from '../../../domain/event-timing';
import type { EventSchedule } from '../../../domain/recurrence';
import type { LocalDate } from '../../../domain/time';
import { getString } from '../../../i18n/get-string';

interface LastDayDialogProps extends Pick<PickerDialogProps<LocalDate>, 'onSelect' | 'onDismiss'> {
  /** Must not be empty. */
  schedules: EventSchedule[];
}

/** Asks for a last day of repetition that leaves each of `schedules` at least its first occurrence. */
export function LastDayDialog({ schedules, ...dialogProps }: LastDayDialogProps): ReactElement {
  const latestStartDate = schedules
    .map((schedule) => getStartDate(schedule, schedule.timeZone))
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate));
  return (
    <DateDialog
      {...dialogProps}
      title={getString('review.bulk.properties.lastDay')}
      initialValue={schedules[0]?.recurrence?.until ?? latestStartDate}
      minimumDate={latestStartDate}
    />
  );
}
