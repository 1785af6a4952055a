import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { SPACING } from '../../../ui/theme';
import { useReview, useReviewState } from '../state/review-context';

/** Stays above the list in the selection mode. */
export function SelectAllChip(): ReactElement | null {
  const { storedDrafts, store } = useReview();
  const selectedCount = useReviewState((state) => state.selectedIds?.length);
  if (selectedCount === undefined || storedDrafts.length <= 1) return null;
  const isAllSelected = selectedCount === storedDrafts.length;
  return (
    <Chip
      label={getString(isAllSelected ? 'review.bulk.selectNone' : 'review.bulk.selectAll')}
      onPress={() => store.setState({ selectedIds: isAllSelected ? [] : storedDrafts.map(({ id }) => id) })}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0, alignSelf: 'flex-start', marginHorizontal: SPACING.large, marginBottom: SPACING.small },
});
