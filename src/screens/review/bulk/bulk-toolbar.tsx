import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarChip } from './calendar-chip';
import { LastDayChip } from './last-day-chip';
import { ReminderChip } from './reminder-chip';
import { TimetablePrompt } from './timetable-prompt';
import { isUnboundedTimetable } from '../../../domain/edits/recurrence-edits';
import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { Text } from '../../../ui/components/text';
import { SPACING } from '../../../ui/theme';
import { ChipGroup } from '../components/chip-group';
import { useConflicts } from '../state/conflict-queries';
import { useDraftsValue, useReview, useReviewState } from '../state/review-context';

/** Save All skips duplicates, so a schedule that was scanned twice would have to be cleared card by card. */
function RemoveDuplicatesChip(): ReactElement | null {
  const { storedDrafts, pendingSave, removeDrafts } = useReview();
  const conflicts = useConflicts();
  const duplicateIds = storedDrafts.map(({ id }) => id).filter((id) => conflicts[id]?.kind === 'duplicate');
  if (duplicateIds.length <= 1) return null;
  return (
    <Chip
      icon="close"
      label={getString('review.bulk.removeDuplicates', { count: duplicateIds.length })}
      isDisabled={pendingSave !== null}
      onPress={() => removeDrafts(duplicateIds)}
    />
  );
}

/** The controls above a list of several cards. */
export function BulkToolbar(): ReactElement | null {
  const { storedDrafts } = useReview();
  const isSelecting = useReviewState((state) => state.selectedIds !== null);
  const isPromptVisible = useDraftsValue(storedDrafts, isUnboundedTimetable);
  if (isSelecting || storedDrafts.length <= 1) return null;

  const label = getString('review.bulk.forAll');
  return (
    <View style={styles.toolbar}>
      <ChipGroup accessibilityLabel={label}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <CalendarChip drafts={storedDrafts} scope="all" />
        <ReminderChip drafts={storedDrafts} scope="all" />
        {!isPromptVisible && <LastDayChip drafts={storedDrafts} scope="all" />}
        <RemoveDuplicatesChip />
      </ChipGroup>
      {isPromptVisible && <TimetablePrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.small, paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
