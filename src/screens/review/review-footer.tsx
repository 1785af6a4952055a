import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveAllFooter } from './bulk/save-all-footer';
import { SelectionFooter } from './bulk/selection-footer';
import { SingleDraftFooter } from './card/single-draft-footer';
import { useReview, useReviewState } from './state/review-context';
import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { Text } from '../../ui/components/text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { openNextQueuedScan } from '../scan-queue';

function FooterActions(): ReactElement | null {
  const [firstDraft, secondDraft] = useReview().storedDrafts;
  const selectedIds = useReviewState((state) => state.selectedIds);
  if (firstDraft === undefined) return null;
  if (secondDraft === undefined) return <SingleDraftFooter storedDraft={firstDraft} />;
  return selectedIds === null ? <SaveAllFooter /> : <SelectionFooter selectedIds={selectedIds} />;
}

export function ReviewFooter({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const { queuedScanIds = [] } = route.params;
  return (
    <>
      {queuedScanIds.length > 0 && (
        <View style={styles.queue}>
          <Text variant="caption" color="secondaryText" style={styles.queueNote}>
            {getString('review.queuedScans', { count: queuedScanIds.length })}
          </Text>
          <Button
            variant="text"
            label={getString('review.skipScan')}
            onPress={() => openNextQueuedScan(navigation, queuedScanIds)}
          />
        </View>
      )}
      <FooterActions />
    </>
  );
}

const styles = StyleSheet.create({
  queue: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.small, paddingStart: SPACING.medium },
  queueNote: { flex: 1 },
});
