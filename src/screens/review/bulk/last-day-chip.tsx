import { useState, type ReactElement } from 'react';

import { BulkChip, type BulkScopeProps } from './bulk-chip';
import { BulkLastDayDialog } from './bulk-last-day-dialog';
import { formatDate } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';
import { useFormatContext } from '../../../ui/state/queries';
import { findSharedValue } from '../arrays';
import { useDraftsValue } from '../state/review-context';

/** Renders nothing unless one of `drafts` repeats. */
export function LastDayChip({ drafts, scope }: BulkScopeProps): ReactElement | null {
  const context = useFormatContext();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSeries = useDraftsValue(drafts, (current) => current.some((draft) => draft.recurrence !== null));
  const sharedEnd = useDraftsValue(drafts, (current) =>
    findSharedValue(current.flatMap(({ recurrence }) => (recurrence ? [recurrence.until ?? recurrence.count] : []))),
  );
  if (!hasSeries) return null;

  function formatSharedEnd(): string {
    if (sharedEnd === undefined) return getString('review.bulk.mixed.lastDay');
    if (sharedEnd === null) return getString('review.repeat.endModes.unbounded');
    if (typeof sharedEnd === 'number') return getString('review.repeat.count', { count: sharedEnd });
    return getString('review.repeat.until', { date: formatDate(sharedEnd, context, 'short') });
  }

  return (
    <>
      <BulkChip
        {...{ drafts, scope }}
        valueText={formatSharedEnd()}
        property="lastDay"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <BulkLastDayDialog drafts={drafts} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
