import { isDraftValid } from '../../../domain/draft-validation';
import type { EventDraft } from '../../../domain/event-draft';
import { formatEventTitle } from '../../../i18n/format-event';
import { getString } from '../../../i18n/get-string';
import type { ButtonProps } from '../../../ui/components/button';
import { useDraftConflict } from '../state/conflict-queries';
import { useReview } from '../state/review-context';

type DraftAction = 'remove' | 'save' | 'saveAnyway' | 'updateExisting';

/** Returns the buttons that resolve `draft`. The recommended one is `filled`, the others are `tonal`. */
export function useDraftButtons(draft: EventDraft): ButtonProps[] {
  const { pendingSave, saveDrafts, removeDrafts } = useReview();
  const draftId = draft.id;
  const conflict = useDraftConflict(draftId);
  const title = formatEventTitle(draft.title);
  const pendingKind = pendingSave?.kind === 'batch' || pendingSave?.draftId === draftId ? pendingSave.kind : null;
  const isSaveDisabled = !isDraftValid(draft) || pendingKind !== null;

  function getLabels(action: DraftAction): Pick<ButtonProps, 'label' | 'accessibilityLabel'> {
    const label = getString(`review.actions.${action}`);
    return { label, accessibilityLabel: getString('review.actionLabel', { label, title }) };
  }

  const saveButton: ButtonProps = {
    ...getLabels(conflict?.kind === 'duplicate' ? 'saveAnyway' : 'save'),
    variant: conflict === undefined || conflict.kind === 'overlap' ? 'filled' : 'tonal',
    isDisabled: isSaveDisabled,
    isBusy: pendingKind === 'single',
    onPress: () => saveDrafts({ kind: 'single', draftId, title }),
  };
  if (draft.status === 'saved') return [saveButton];

  const removeButton: ButtonProps = {
    ...getLabels('remove'),
    variant: conflict?.kind === 'duplicate' ? 'filled' : 'tonal',
    isDisabled: pendingKind !== null,
    onPress: () => removeDrafts([draftId]),
  };
  if (conflict?.kind !== 'rescheduled') return [removeButton, saveButton];

  const updateButton: ButtonProps = {
    ...getLabels('updateExisting'),
    variant: 'filled',
    isDisabled: isSaveDisabled,
    isBusy: pendingKind === 'update-existing',
    onPress: () => saveDrafts({ kind: 'update-existing', draftId, title, existingDraftId: conflict.existingEvent.id }),
  };
  return [removeButton, saveButton, updateButton];
}
