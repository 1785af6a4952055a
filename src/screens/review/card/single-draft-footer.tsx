import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DraftButtonRow } from './draft-button-row';
import { useDraftButtons } from './use-draft-buttons';
import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import type { ButtonProps } from '../../../ui/components/button';
import { useServiceMutation } from '../../../ui/state/use-service-mutation';
import { useReview, useReviewState } from '../state/review-context';
import { getCurrentDraft } from '../state/review-store';

function useDiscardButton(draftId: string): ButtonProps {
  const navigation = useNavigation();
  const { store, pendingSave } = useReview();
  const { mutate, isPending } = useServiceMutation(store.getState().discardEdits);
  return {
    variant: 'tonal',
    label: getString('review.actions.discardChanges'),
    isDisabled: isPending || pendingSave !== null,
    onPress: () => mutate(draftId, { onSuccess: () => navigation.goBack() }),
  };
}

/** The actions of the only card. In the footer they are reachable without scrolling. */
export function SingleDraftFooter({ storedDraft }: { storedDraft: EventDraft }): ReactElement {
  const draft = useReviewState((state) => getCurrentDraft(state, storedDraft));
  const buttons = useDraftButtons(draft);
  const discardButton = useDiscardButton(draft.id);
  const hasUnsavedEdits = draft.status === 'saved' && (draft !== storedDraft || draft.unsavedEdits !== null);
  return <DraftButtonRow buttons={hasUnsavedEdits ? [discardButton, ...buttons] : buttons} />;
}
