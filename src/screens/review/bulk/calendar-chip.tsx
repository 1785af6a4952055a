import type { ReactElement } from 'react';

import { BulkChip, type BulkScopeProps } from './bulk-chip';
import { getString } from '../../../i18n/get-string';
import { useCalendarPicker } from '../../../ui/dialogs/use-calendar-picker';
import { useCalendarAccessQuery, useDestinationCalendar } from '../../../ui/state/queries';
import { findSharedValue } from '../arrays';
import { useDraftsValue, useReview } from '../state/review-context';

export function CalendarChip({ drafts, scope }: BulkScopeProps): ReactElement {
  const { changeDrafts } = useReview().store.getState();
  const defaultId = useCalendarAccessQuery().data?.defaultCalendarId ?? null;
  const sharedId = useDraftsValue(drafts, (current) =>
    findSharedValue(current.map((draft) => draft.calendarId ?? defaultId)),
  );
  const calendarTitle = useDestinationCalendar(sharedId ?? null)?.title ?? getString('review.defaultCalendar');
  const picker = useCalendarPicker(sharedId ?? undefined, (calendarId) => changeDrafts(drafts, { calendarId }));
  const valueText = sharedId === undefined ? getString('review.bulk.mixed.calendar') : calendarTitle;
  return (
    <>
      <BulkChip {...{ drafts, scope, valueText }} property="calendar" onPress={picker.openDialog} />
      {picker.dialog}
    </>
  );
}
