import { useNavigation } from '@react-navigation/native';

import type { Correction } from './correction';
import type { EventContent, EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import { useShowSnackbar } from '../../../ui/snackbar';
import { useReview } from '../state/review-context';
import { listCurrentDrafts, type DraftEdit } from '../state/review-store';

type ApplyCorrection = (correction: Correction, drafts: EventDraft[], onUndo: () => void) => void;

function listInverseEdits({ drafts, changes }: DraftEdit): DraftEdit[] {
  const properties = Object.keys(changes) as (keyof EventContent)[];
  return drafts.map((draft) => ({
    drafts: [draft],
    changes: Object.fromEntries(properties.map((property) => [property, draft[property]])),
    restoredFlags: draft,
  }));
}

/** Returns a function that changes the drafts to which a correction applies, and offers Undo while Review is open. */
export function useApplyCorrection(): ApplyCorrection {
  const navigation = useNavigation();
  const { store } = useReview();
  const showSnackbar = useShowSnackbar();

  return ({ getChanges }, drafts, onUndo) => {
    const state = store.getState();
    const edits = listCurrentDrafts(state, drafts).flatMap((draft) => {
      const changes = getChanges(draft);
      return changes ? [{ drafts: [draft], changes }] : [];
    });
    state.applyEdits(edits);

    function undoEdits(): void {
      state.applyEdits(edits.flatMap(listInverseEdits));
      onUndo();
    }

    const content = {
      message: getString('review.corrections.applied', { count: edits.length }),
      action: { label: getString('common.undo'), onPress: undoEdits },
    };
    showSnackbar(content);
    navigation.addListener('beforeRemove', () => showSnackbar((current) => (current === content ? null : current)));
  };
}
