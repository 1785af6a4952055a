import type { ReactElement } from 'react';

import { getString } from '../../../i18n/get-string';
import { CalendarDialog } from '../../../ui/dialogs/calendar-dialog';
import type { SaveMutation } from '../state/use-save-mutation';

/** Asks for the default calendar when a save requires one. The answer repeats that save. */
export function DefaultCalendarDialog({ saveMutation }: { saveMutation: SaveMutation }): ReactElement | null {
  if (!saveMutation.isSuccess || saveMutation.data.status !== 'calendar-required') return null;
  return (
    <CalendarDialog
      title={getString('review.firstCalendar.title')}
      message={getString('review.firstCalendar.message')}
      calendars={saveMutation.data.calendars}
      selectedValue={undefined}
      onSelect={(defaultCalendarId) => saveMutation.mutate({ ...saveMutation.variables, defaultCalendarId })}
      onDismiss={saveMutation.reset}
    />
  );
}
