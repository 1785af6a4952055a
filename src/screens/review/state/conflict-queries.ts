import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useReview } from './review-context';
import type { ReviewStore } from './review-store';
import type { DraftConflict } from '../../../services/sync/sync-service';
import { useServices } from '../../../ui/state/services-context';

/** Maps the id of each conflicting draft to its conflict. */
type DraftConflicts = Record<string, DraftConflict>;

const REFRESH_DEBOUNCE_MILLISECONDS = 400;

function getConflictsKey(scanId: string): string[] {
  return ['conflicts', scanId];
}

/** The caller renders only when the result of `select` changes. The value is `undefined` until the query resolves. */
function useConflictsQuery<Value>(select: (conflicts: DraftConflicts) => Value): Value | undefined {
  const { sync } = useServices();
  const scanId = useReview().scan.id;
  return useQuery({
    queryKey: getConflictsKey(scanId),
    queryFn: () => sync.findConflicts(scanId),
    staleTime: Infinity,
    select,
  }).data;
}

export function useConflicts(): DraftConflicts {
  return useConflictsQuery((conflicts) => conflicts) ?? {};
}

export function useDraftConflict(draftId: string): DraftConflict | undefined {
  return useConflictsQuery((conflicts) => conflicts[draftId]);
}

/** Looks for conflicts again after each pause in editing. */
export function useConflictRefresh(scanId: string, store: ReviewStore): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    async function refreshConflicts(): Promise<void> {
      if (await store.getState().flushWrites())
        await queryClient.invalidateQueries({ queryKey: getConflictsKey(scanId) });
    }

    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.editedDrafts === previousState.editedDrafts) return;
      clearTimeout(timeout);
      timeout = setTimeout(() => void refreshConflicts(), REFRESH_DEBOUNCE_MILLISECONDS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [queryClient, scanId, store]);
}
