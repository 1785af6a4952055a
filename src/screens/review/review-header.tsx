import type { ReactElement } from 'react';

import { useReview, useReviewState } from './state/review-context';
import type { EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { Header } from '../../ui/components/header';

function formatTitle(drafts: EventDraft[]): string {
  if (drafts.length > 1) return getString('review.titleWithCount', { count: drafts.length });
  return getString(drafts[0]?.status === 'saved' ? 'review.editTitle' : 'review.title');
}

export function ReviewHeader(): ReactElement {
  const { storedDrafts, isCollapsible, store } = useReview();
  const selectedCount = useReviewState((state) => state.selectedIds?.length);
  const isSelecting = selectedCount !== undefined;
  const selectionToggle = (
    <Button
      variant="text"
      label={getString(isSelecting ? 'common.done' : 'review.bulk.select')}
      onPress={() => store.setState({ selectedIds: isSelecting ? null : [] })}
    />
  );
  return (
    <Header
      title={isSelecting ? getString('review.bulk.selectedCount', { count: selectedCount }) : formatTitle(storedDrafts)}
      trailing={isCollapsible && selectionToggle}
    />
  );
}
