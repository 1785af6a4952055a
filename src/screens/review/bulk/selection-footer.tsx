import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CalendarChip } from './calendar-chip';
import { LastDayChip } from './last-day-chip';
import { ReminderChip } from './reminder-chip';
import { TextChip } from './text-chip';
import { useBatchSave } from './use-batch-save';
import { getString } from '../../../i18n/get-string';
import type { ButtonProps } from '../../../ui/components/button';
import { ButtonRow } from '../../../ui/components/button-row';
import { SPACING } from '../../../ui/theme';
import { ChipGroup } from '../components/chip-group';
import { useReview } from '../state/review-context';

export function SelectionFooter({ selectedIds }: { selectedIds: string[] }): ReactElement {
  const { storedDrafts, store, pendingSave, removeDrafts } = useReview();
  const drafts = storedDrafts.filter(({ id }) => selectedIds.includes(id));
  const batchSave = useBatchSave(drafts, getString('review.bulk.saveSelected'));

  function removeSelection(): void {
    removeDrafts(selectedIds);
    store.setState({ selectedIds: null });
  }

  const removeButton: ButtonProps = {
    variant: 'tonal',
    label: getString('review.actions.remove'),
    accessibilityLabel: getString('review.bulk.removeSelected'),
    isDisabled: drafts.length === 0 || pendingSave !== null,
    onPress: removeSelection,
  };
  return (
    <>
      <ScrollView horizontal tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.chips}>
        <ChipGroup accessibilityLabel={getString('review.bulk.forSelected')}>
          <TextChip drafts={drafts} property="title" />
          <TextChip drafts={drafts} property="location" />
          <ReminderChip drafts={drafts} scope="selection" />
          <CalendarChip drafts={drafts} scope="selection" />
          <LastDayChip drafts={drafts} scope="selection" />
        </ChipGroup>
      </ScrollView>
      <ButtonRow buttons={[removeButton, batchSave.button]} />
      {batchSave.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.large },
  chips: { paddingHorizontal: SPACING.large },
});
