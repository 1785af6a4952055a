import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceButton } from './source/source-button';
import { useReview, useReviewState } from './state/review-context';
import type { EventDraft } from '../../domain/event-draft';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/components/button';
import { Header } from '../../ui/components/header';

function formatTitle(drafts: EventDraft[]): string {
  if (drafts.length > 1) return translate('review.titleWithCount', { count: drafts.length });
  return translate(drafts[0]?.status === 'saved' ? 'review.editTitle' : 'review.title');
}

export function ReviewHeader({ onOpenPhoto }: { onOpenPhoto: () => void }): ReactElement {
  const { storedDrafts, isCollapsible, store } = useReview();
  const selectedCount = useReviewState((state) => state.selectedIds?.length);
  if (!isCollapsible) return <Header title={formatTitle(storedDrafts)} />;

  if (selectedCount !== undefined) {
    return (
      <Header
        title={translate('review.bulk.selectedCount', { count: selectedCount })}
        trailing={
          <Button
            variant="text"
            label={translate('common.done')}
            onPress={() => store.setState({ selectedIds: null })}
          />
        }
      />
    );
  }
  return (
    <Header
      title={formatTitle(storedDrafts)}
      trailing={
        <View style={styles.actions}>
          <SourceButton onOpenPhoto={onOpenPhoto} />
          <Button
            variant="text"
            label={translate('review.bulk.select')}
            onPress={() => store.setState({ selectedIds: [] })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
