import type { ReactElement } from 'react';

import { changeLastDay } from '../../../domain/edits/recurrence-edits';
import type { EventDraft } from '../../../domain/event-draft';
import type { Recurrence } from '../../../domain/recurrence';
import type { LocalDate } from '../../../domain/time';
import { LastDayDialog } from '../dialogs/last-day-dialog';
import { useReview } from '../state/review-context';
import { listCurrentDrafts } from '../state/review-store';

interface BulkLastDayDialogProps {
  /** Must include a series. Drafts that do not repeat stay unchanged. */
  drafts: EventDraft[];
  onDismiss: () => void;
}

function isSeries(draft: EventDraft): draft is EventDraft & { recurrence: Recurrence } {
  return draft.recurrence !== null;
}

export function BulkLastDayDialog({ drafts, onDismiss }: BulkLastDayDialogProps): ReactElement {
  const state = useReview().store.getState();
  const seriesDrafts = listCurrentDrafts(state, drafts).filter(isSeries);

  function applyLastDay(lastDay: LocalDate): void {
    state.applyEdits(
      seriesDrafts.map((draft) => ({
        drafts: [draft],
        changes: { recurrence: changeLastDay(draft.recurrence, lastDay) },
      })),
    );
  }

  return <LastDayDialog schedules={seriesDrafts} onSelect={applyLastDay} onDismiss={onDismiss} />;
}
