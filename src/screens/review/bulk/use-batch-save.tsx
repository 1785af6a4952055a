import { useState, type ReactElement } from 'react';

import { DateCheckDialog } from './date-check-dialog';
import { needsDateCheck } from '../../../domain/draft-flags';
import { isDraftValid } from '../../../domain/draft-validation';
import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import type { ButtonProps } from '../../../ui/components/button';
import { useServices } from '../../../ui/state/services-context';
import { useConflicts } from '../state/conflict-queries';
import { useReview, useReviewState } from '../state/review-context';
import { listCurrentDrafts, type ReviewState } from '../state/review-store';

interface BatchSave {
  /** Shows the progress while the save runs. */
  button: ButtonProps;
  dialog: ReactElement | null;
}

function formatProgress(progress: ReviewState['saveProgress'], draftCount: number): string {
  const { completedCount, totalCount } = progress ?? { completedCount: 0, totalCount: draftCount };
  return getString('review.actions.saveProgress', { position: Math.min(completedCount + 1, totalCount), totalCount });
}

/** Saves `drafts` together. It asks first about uncertain dates, once for each draft. */
export function useBatchSave(drafts: EventDraft[], label: string): BatchSave {
  const { clock } = useServices().device;
  const { store, pendingSave, saveDrafts } = useReview();
  const progress = useReviewState((state) => state.saveProgress);
  const conflicts = useConflicts();
  const [datePrompt, setDatePrompt] = useState<{ savableCount: number; uncertainDrafts: EventDraft[] } | null>(null);
  const isSaving = pendingSave?.kind === 'batch';

  function saveBatch(excludedDrafts: EventDraft[]): void {
    const excludedIds = new Set(excludedDrafts.map(({ id }) => id));
    saveDrafts({ kind: 'batch', draftIds: drafts.map(({ id }) => id).filter((id) => !excludedIds.has(id)) });
  }

  function hasUncertainDate(draft: EventDraft): boolean {
    const isRescheduled = conflicts[draft.id]?.kind === 'rescheduled';
    return isRescheduled || needsDateCheck(draft, clock.getCurrentTime(), clock.getTimeZone());
  }

  function requestSave(): void {
    const state = store.getState();
    const savableDrafts = listCurrentDrafts(state, drafts).filter(
      (draft) => isDraftValid(draft) && conflicts[draft.id]?.kind !== 'duplicate',
    );
    const uncertainDrafts = savableDrafts.filter(hasUncertainDate);
    if (uncertainDrafts.every(({ id }) => state.promptedIds.includes(id))) saveBatch([]);
    else setDatePrompt({ savableCount: savableDrafts.length, uncertainDrafts });
  }

  function answerDatePrompt(excludedDrafts: EventDraft[]): void {
    setDatePrompt(null);
    const uncertainIds = datePrompt?.uncertainDrafts.map(({ id }) => id) ?? [];
    store.setState(({ promptedIds }) => ({ promptedIds: [...promptedIds, ...uncertainIds] }));
    saveBatch(excludedDrafts);
  }

  return {
    button: {
      label: isSaving ? formatProgress(progress, pendingSave.draftIds.length) : label,
      isBusy: isSaving,
      isDisabled: drafts.length === 0,
      onPress: requestSave,
    },
    dialog: datePrompt && (
      <DateCheckDialog {...datePrompt} onSave={answerDatePrompt} onDismiss={() => setDatePrompt(null)} />
    ),
  };
}
