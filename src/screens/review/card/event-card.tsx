import { memo, type ReactElement } from 'react';

import { CardActions } from './card-actions';
import { CardSummary } from './card-summary';
import { ConflictNotice } from './conflict-notice';
import type { EventDraft } from '../../../domain/event-draft';
import { Divider } from '../../../ui/components/divider';
import { Surface } from '../../../ui/components/surface';
import { EventForm } from '../form/event-form';
import { useDraftConflict } from '../state/conflict-queries';
import { useReview, useReviewState } from '../state/review-context';
import { getCurrentDraft } from '../state/review-store';

/** When it is the only card, its actions are in the screen's footer. */
export const EventCard = memo(function EventCard({ storedDraft }: { storedDraft: EventDraft }): ReactElement {
  const { isCollapsible, storedDrafts } = useReview();
  const draft = useReviewState((state) => getCurrentDraft(state, storedDraft));
  const isSelecting = useReviewState((state) => state.selectedIds !== null);
  const isExpanded = useReviewState((state) => state.selectedIds === null && state.expandedIds.includes(draft.id));
  const conflict = useDraftConflict(draft.id);
  const isFormVisible = isExpanded || !isCollapsible;
  return (
    <Surface testID="event-card">
      {isCollapsible && <CardSummary draft={draft} conflict={conflict} isExpanded={isExpanded} />}
      {isCollapsible && isExpanded && <Divider />}
      {isFormVisible && conflict && <ConflictNotice conflict={conflict} />}
      {isFormVisible && <EventForm draft={draft} />}
      {storedDrafts.length > 1 && !isSelecting && <CardActions draft={draft} isCollapsed={!isFormVisible} />}
    </Surface>
  );
});
