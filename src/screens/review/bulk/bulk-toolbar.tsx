import type { ReactElement } from 'react';

import { CalendarChip, LastDayChip, ReminderChip } from './option-chips';
import { translate } from '../../../i18n/translate';
import { Chip } from '../../../ui/components/chip';
import { Text } from '../../../ui/components/text';
import { ChipGroup } from '../chip-group';
import { useReview, useReviewState } from '../state/review-context';

function SelectAllChip(): ReactElement {
  const { storedDrafts, store } = useReview();
  const isAllSelected = useReviewState((state) => state.selectedIds?.length === storedDrafts.length);
  return (
    <Chip
      label={translate(isAllSelected ? 'review.bulk.selectNone' : 'review.bulk.selectAll')}
      onPress={() => store.setState({ selectedIds: isAllSelected ? [] : storedDrafts.map(({ id }) => id) })}
    />
  );
}

/** The controls above a list of several cards. */
export function BulkToolbar(): ReactElement {
  const { storedDrafts } = useReview();
  const isSelecting = useReviewState((state) => state.selectedIds !== null);
  const label = translate('review.bulk.forAll');
  return (
    <ChipGroup accessibilityLabel={label}>
      {isSelecting ? (
        <SelectAllChip />
      ) : (
        <>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <CalendarChip drafts={storedDrafts} scope="all" />
          <ReminderChip drafts={storedDrafts} scope="all" />
          <LastDayChip drafts={storedDrafts} scope="all" />
        </>
      )}
    </ChipGroup>
  );
}
