import type { ReactElement } from 'react';

import { SettingRow } from './setting-row';
import { joinCaptionParts } from '../../i18n/format-event';
import { getString } from '../../i18n/get-string';
import { useCalendarPicker } from '../../ui/dialogs/use-calendar-picker';
import { useDestinationCalendar } from '../../ui/state/queries';

export function DefaultCalendarRow({ onSelect }: { onSelect: (calendarId: string) => void }): ReactElement {
  const title = getString('settings.calendar');
  const calendar = useDestinationCalendar(null);
  const picker = useCalendarPicker(calendar?.id, onSelect, title);
  const subtitle = calendar
    ? joinCaptionParts([calendar.title, calendar.accountName])
    : getString('settings.calendarUndecided');
  return (
    <>
      <SettingRow icon="calendar-blank-outline" title={title} subtitle={subtitle} onPress={picker.openDialog} />
      {picker.dialog}
    </>
  );
}
