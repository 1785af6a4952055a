import type { ReactElement } from 'react';

import { ChoiceDialog, type SelectionProps } from './choice-dialog';
import { getString } from '../../i18n/get-string';
import type { DeviceCalendar } from '../../ports/calendar';
import { CalendarSwatch } from '../events/calendar-swatch';

/** The selected value is a calendar id. */
interface CalendarDialogProps extends SelectionProps<string> {
  calendars: DeviceCalendar[];
  title?: string;
  message?: string;
}

export function CalendarDialog({
  calendars,
  title = getString('event.calendar'),
  ...dialogProps
}: CalendarDialogProps): ReactElement {
  const choices = calendars.map((calendar) => ({
    value: calendar.id,
    label: calendar.title,
    description: calendar.accountName,
    leading: <CalendarSwatch color={calendar.color} />,
  }));
  return <ChoiceDialog title={title} choices={choices} {...dialogProps} />;
}
