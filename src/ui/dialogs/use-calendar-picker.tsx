import type { ReactElement } from 'react';

import { CalendarDialog } from './calendar-dialog';
import { getString } from '../../i18n/get-string';
import { useShowSnackbar } from '../snackbar';
import { useServices } from '../state/services-context';
import { useServiceMutation } from '../state/use-service-mutation';

interface CalendarPicker {
  /** Asks for calendar access first where it is undetermined. */
  openDialog: () => void;
  dialog: ReactElement | null;
}

export function useCalendarPicker(
  selectedId: string | undefined,
  onSelect: (calendarId: string) => void,
  title?: string,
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
          title={title}
          calendars={access.calendars}
          message={access.calendars.length === 0 ? getString('event.noCalendars') : undefined}
          selectedValue={selectedId}
          onSelect={onSelect}
          onDismiss={reset}
        />
      ) : null,
  };
}
