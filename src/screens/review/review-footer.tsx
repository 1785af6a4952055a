import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SaveAllFooter } from './bulk/save-all-footer';
import { SelectionFooter } from './bulk/selection-footer';
import { SingleDraftFooter } from './card/single-draft-footer';
import { useReview, useReviewState } from './state/review-context';
import { getString } from '../../i18n/get-string';
import { Text } from '../../ui/components/text';

function FooterActions(): ReactElement | null {
  const [firstDraft, secondDraft] = useReview().storedDrafts;
  const selectedIds = useReviewState((state) => state.selectedIds);
  if (firstDraft === undefined) return null;
  if (secondDraft === undefined) return <SingleDraftFooter storedDraft={firstDraft} />;
  return selectedIds === null ? <SaveAllFooter /> : <SelectionFooter selectedIds={selectedIds} />;
}

export function ReviewFooter({ queuedScanCount }: { queuedScanCount: number }): ReactElement {
  return (
    <>
      {queuedScanCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.queueNote}>
          {getString('review.queuedScans', { count: queuedScanCount })}
        </Text>
      )}
      <FooterActions />
    </>
  );
}

const styles = StyleSheet.create({
  queueNote: { textAlign: 'center' },
});
