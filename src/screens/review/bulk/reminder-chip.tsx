import { useState, type ReactElement } from 'react';

import { BulkChip, type BulkScopeProps } from './bulk-chip';
import { formatReminder } from '../../../i18n/format-reminder';
import { getString } from '../../../i18n/get-string';
import { ReminderDialog } from '../../../ui/dialogs/reminder-dialog';
import { findSharedValue } from '../arrays';
import { useDraftsValue, useReview } from '../state/review-context';

export function ReminderChip({ drafts, scope }: BulkScopeProps): ReactElement {
  const { changeDrafts } = useReview().store.getState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sharedMinutes = useDraftsValue(drafts, (current) =>
    findSharedValue(current.map((draft) => draft.reminderMinutes)),
  );
  const valueText =
    sharedMinutes === undefined ? getString('review.bulk.mixed.reminder') : formatReminder(sharedMinutes);
  return (
    <>
      <BulkChip {...{ drafts, scope, valueText }} property="reminder" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ReminderDialog
          selectedValue={sharedMinutes}
          onSelect={(reminderMinutes) => changeDrafts(drafts, { reminderMinutes })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
