import { useMemo, useState, type ReactElement } from 'react';

import { SelectAllChip } from './bulk/select-all-chip';
import { CardList } from './card/card-list';
import { DefaultCalendarDialog } from './dialogs/default-calendar-dialog';
import { PendingWriteGuard } from './pending-write-guard';
import { ReviewFooter } from './review-footer';
import { ReviewHeader } from './review-header';
import { SourcePanel } from './source/source-panel';
import { useConflictRefresh } from './state/conflict-queries';
import { ReviewContext } from './state/review-context';
import { createReviewStore } from './state/review-store';
import { useBlankDraftCleanup } from './state/use-blank-draft-cleanup';
import { useDraftRemoval } from './state/use-draft-removal';
import { useReviewExit } from './state/use-review-exit';
import { useSaveMutation } from './state/use-save-mutation';
import type { EventDraft } from '../../domain/event-draft';
import { getSourceDocument, type Scan } from '../../domain/scan';
import { listDocumentLines } from '../../domain/source-document';
import { Screen } from '../../ui/components/screen';
import { useServices } from '../../ui/state/services-context';
import type { ScreenProps } from '../routes';

interface ReviewEditorProps extends ScreenProps<'Review'> {
  scan: Scan;
  storedDrafts: EventDraft[];
}

const MIN_COLLAPSIBLE_COUNT = 3;

/** Creates the store and the actions of the screen, and provides them to its parts. */
export function ReviewEditor({ scan, storedDrafts, ...screenProps }: ReviewEditorProps): ReactElement {
  const { draftId } = screenProps.route.params;
  const { drafts: draftService } = useServices();
  const [store] = useState(() => createReviewStore(draftService, storedDrafts));
  const saveMutation = useSaveMutation(store);
  const removeDrafts = useDraftRemoval(screenProps);

  const isEventSaved = draftId !== undefined && saveMutation.data?.status === 'saved';
  useReviewExit(screenProps, isEventSaved || storedDrafts.length === 0);
  useBlankDraftCleanup(screenProps, storedDrafts, store);
  useConflictRefresh(scan.id, store);

  // A list that starts collapsed stays so down to two cards, so that saving one card does not expand the others.
  const [initialCount] = useState(storedDrafts.length);
  const isCollapsible = initialCount >= MIN_COLLAPSIBLE_COUNT && storedDrafts.length > 1;
  const sourceLines = useMemo(() => listDocumentLines(getSourceDocument(scan)), [scan]);
  const pendingSave = saveMutation.isPending ? saveMutation.variables : null;
  const saveDrafts = saveMutation.mutate;
  const review = useMemo(
    () => ({ scan, sourceLines, storedDrafts, isCollapsible, store, pendingSave, saveDrafts, removeDrafts }),
    [scan, sourceLines, storedDrafts, isCollapsible, store, pendingSave, saveDrafts, removeDrafts],
  );

  return (
    <ReviewContext value={review}>
      <Screen header={<ReviewHeader />} footer={<ReviewFooter {...screenProps} />}>
        <SourcePanel />
        <SelectAllChip />
        <CardList saveMutation={saveMutation} />
      </Screen>
      <DefaultCalendarDialog saveMutation={saveMutation} />
      <PendingWriteGuard />
    </ReviewContext>
  );
}
