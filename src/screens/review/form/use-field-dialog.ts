import { useState } from 'react';

import { useFieldActions } from './use-field-actions';
import type { EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';

interface FieldDialog {
  isDialogOpen: boolean;
  /** Also focuses the field, so that the source panel highlights its text. */
  openDialog: () => void;
  closeDialog: () => void;
}

export function useFieldDialog(draft: EventDraft, field: DraftField): FieldDialog {
  const { focusField } = useFieldActions(draft, field);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    focusField();
    setIsDialogOpen(true);
  }

  return { isDialogOpen, openDialog, closeDialog: () => setIsDialogOpen(false) };
}
