import type { ReactElement } from 'react';

import type { FieldProps } from './field-frame';
import { OptionRow } from './option-row';
import { getString } from '../../../i18n/get-string';
import { useCalendarPicker } from '../../../ui/dialogs/use-calendar-picker';
import { CalendarSwatch } from '../../../ui/events/calendar-swatch';
import { useDestinationCalendar } from '../../../ui/state/queries';
import { useReviewState } from '../state/review-context';

export function CalendarField({ draft }: FieldProps): ReactElement {
  const changeDrafts = useReviewState((state) => state.changeDrafts);
  const calendar = useDestinationCalendar(draft.calendarId);
  const picker = useCalendarPicker(calendar?.id, (calendarId) => changeDrafts([draft], { calendarId }));
  return (
    <>
      <OptionRow
        icon="calendar-blank-outline"
        label={getString('event.calendar')}
        value={calendar?.title ?? getString('review.defaultCalendar')}
        note={calendar?.accountName}
        trailing={calendar && <CalendarSwatch color={calendar.color} />}
        onPress={picker.openDialog}
      />
      {picker.dialog}
    </>
  );
}
