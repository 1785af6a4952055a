import type { ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { CalendarDialog } from '../../../ui/dialogs/calendar-dialog';
import type { SaveMutation } from '../state/use-save-mutation';

/** Asks for the default calendar when a save requires one. The answer repeats that save. */
export function DefaultCalendarDialog({ saveMutation }: { saveMutation: SaveMutation }): ReactElement | null {
  if (!saveMutation.isSuccess || saveMutation.data.status !== 'calendar-required') return null;
  return (
    <CalendarDialog
      title={translate('review.firstCalendar.title')}
      message={translate('review.firstCalendar.message')}
      calendars={saveMutation.data.calendars}
      selectedValue={undefined}
      onSelect={(defaultCalendarId) => saveMutation.mutate({ ...saveMutation.variables, defaultCalendarId })}
      onDismiss={saveMutation.reset}
    />
  );
}
