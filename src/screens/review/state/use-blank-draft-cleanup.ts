import { useEffect } from 'react';

import type { ReviewStore } from './review-store';
import type { EventDraft } from '../../../domain/event-draft';
import { useServices } from '../../../ui/state/services-context';
import { useServiceMutation } from '../../../ui/state/use-service-mutation';
import type { ScreenProps } from '../../routes';

/** With the route parameter `isBlank`, removes the draft when the user leaves without having edited it. */
export function useBlankDraftCleanup(
  { navigation, route }: ScreenProps<'Review'>,
  [draft]: EventDraft[],
  store: ReviewStore,
): void {
  const { drafts } = useServices();
  const { mutate: removeDrafts } = useServiceMutation(drafts.removeDrafts);
  const blankDraftId = route.params.isBlank ? draft?.id : undefined;

  useEffect(() => {
    if (blankDraftId === undefined) return;
    return navigation.addListener('beforeRemove', () => {
      if (!(blankDraftId in store.getState().editedDrafts)) removeDrafts([blankDraftId]);
    });
  }, [blankDraftId, navigation, removeDrafts, store]);
}
