import type { ReactElement } from 'react';

import { getString } from '../../../i18n/get-string';
import type { DeviceCalendar } from '../../../ports/calendar';
import { CalendarDialog } from '../../../ui/dialogs/calendar-dialog';
import { useShowSnackbar } from '../../../ui/snackbar';
import { useCalendarAccessQuery } from '../../../ui/state/queries';
import { useServices } from '../../../ui/state/services-context';
import { useServiceMutation } from '../../../ui/state/use-service-mutation';

interface CalendarPicker {
  /** Asks for calendar access first where it is undetermined. */
  openDialog: () => void;
  dialog: ReactElement | null;
}

/** Returns the calendar that receives a draft with `calendarId`, or `undefined` while that is unknown. */
export function useDestinationCalendar(calendarId: string | null): DeviceCalendar | undefined {
  const access = useCalendarAccessQuery().data;
  return access?.calendars.find(({ id }) => id === (calendarId ?? access.defaultCalendarId));
}

export function useCalendarPicker(
  selectedId: string | undefined,
  onSelect: (calendarId: string) => void,
): CalendarPicker {
  const { sync } = useServices();
  const showSnackbar = useShowSnackbar();
  const {
    data: access,
    mutate,
    reset,
  } = useServiceMutation(sync.requestCalendarAccess, ({ permission }) => {
    if (permission !== 'granted') showSnackbar({ message: getString('event.calendarDenied') });
  });
  return {
    openDialog: () => mutate(),
    dialog:
      access?.permission === 'granted' ? (
        <CalendarDialog
          calendars={access.calendars}
          message={access.calendars.length === 0 ? getString('review.noCalendars') : undefined}
          selectedValue={selectedId}
          onSelect={onSelect}
          onDismiss={reset}
        />
      ) : null,
  };
}
