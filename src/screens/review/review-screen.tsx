import { useMemo, type ReactElement } from 'react';

import { ReviewEditor } from './review-editor';
import { applyUnsavedEdits, type EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { QueryFallbackScreen } from '../../ui/components/query-fallback';
import { DeletedScanScreen } from '../../ui/scans/deleted-scan-screen';
import { useScanDetailQuery } from '../../ui/state/queries';
import type { ScreenProps } from '../routes';

function selectReviewedDrafts(drafts: EventDraft[], draftId: string | undefined): EventDraft[] {
  return drafts
    .filter(({ id, status }) => (draftId === undefined ? status === 'draft' : id === draftId))
    .map(applyUnsavedEdits);
}

/** Loads the scan and the drafts that `ReviewEditor` edits. */
export function ReviewScreen(screenProps: ScreenProps<'Review'>): ReactElement {
  const { scanId, draftId } = screenProps.route.params;
  const detailQuery = useScanDetailQuery(scanId);
  // A result that another screen cached can lack a draft that was created or restored just now.
  const detail = detailQuery.isFetchedAfterMount ? detailQuery.data : undefined;
  const storedDrafts = useMemo(() => selectReviewedDrafts(detail?.drafts ?? [], draftId), [detail, draftId]);

  if (detail === undefined) return <QueryFallbackScreen title={getString('review.title')} query={detailQuery} />;
  if (detail === null) return <DeletedScanScreen />;
  return <ReviewEditor {...screenProps} scan={detail.scan} storedDrafts={storedDrafts} />;
}
