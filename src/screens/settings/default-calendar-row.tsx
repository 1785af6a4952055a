import { type ReactElement, useState } from 'react';

import { SettingRow } from './setting-row';
import { joinCaptionParts } from '../../i18n/format-event';
import { getString } from '../../i18n/get-string';
import type { DeviceCalendar } from '../../ports/calendar';
import { CalendarDialog } from '../../ui/dialogs/calendar-dialog';
import { useShowSnackbar } from '../../ui/snackbar';
import { useCalendarAccessQuery } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';

/** Requests calendar permission, then lists the writable calendars. */
export function DefaultCalendarRow({ onSelect }: { onSelect: (calendarId: string) => void }): ReactElement {
  const { sync } = useServices();
  const showSnackbar = useShowSnackbar();
  const { data: access } = useCalendarAccessQuery();
  const [dialogCalendars, setDialogCalendars] = useState<DeviceCalendar[] | null>(null);
  const { mutate: requestAccess } = useServiceMutation(sync.requestCalendarAccess, ({ permission, calendars }) => {
    if (calendars.length > 0) setDialogCalendars(calendars);
    else if (permission === 'granted') showSnackbar({ message: getString('settings.noCalendars') });
  });
  const calendar = access?.calendars.find(({ id }) => id === access.defaultCalendarId);
  return (
    <>
      <SettingRow
        icon="calendar-blank-outline"
        title={getString('settings.calendar')}
        subtitle={
          calendar ? joinCaptionParts([calendar.title, calendar.accountName]) : getString('settings.calendarUndecided')
        }
        onPress={requestAccess}
      />
      {dialogCalendars && (
        <CalendarDialog
          title={getString('settings.calendar')}
          calendars={dialogCalendars}
          selectedValue={calendar?.id}
          onSelect={onSelect}
          onDismiss={() => setDialogCalendars(null)}
        />
      )}
    </>
  );
}
