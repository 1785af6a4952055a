import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './field-frame';
import { OptionRow } from './option-row';
import { useAlternatives } from './use-alternatives';
import { useFieldActions } from './use-field-actions';
import { useFieldDialog } from './use-field-dialog';
import type { Recurrence } from '../../../domain/recurrence';
import { formatRecurrence } from '../../../i18n/format-recurrence';
import { getString } from '../../../i18n/get-string';
import { useFormatContext } from '../../../ui/state/queries';
import { RecurrenceDialog } from '../recurrence/recurrence-dialog';
import { useLimitedRecurrence } from '../recurrence/use-limited-recurrence';

export function RecurrenceField({ draft, error }: FieldProps): ReactElement {
  const context = useFormatContext();
  const { changeDraft } = useFieldActions(draft, 'recurrence');
  const { isDialogOpen, openDialog, closeDialog } = useFieldDialog(draft, 'recurrence');
  const limitedRecurrence = useLimitedRecurrence(draft);
  const formatRule = (recurrence: Recurrence | null): string => formatRecurrence(recurrence, context);
  const alternatives = useAlternatives(draft.recurrence, draft.evidence.recurrence.alternatives, formatRule);
  const suggestions = alternatives.map((recurrence) => ({ label: formatRule(recurrence), changes: { recurrence } }));

  return (
    <FieldFrame draft={draft} field="recurrence" error={error} suggestions={suggestions}>
      <OptionRow
        icon="repeat"
        label={getString('review.fields.recurrence')}
        value={formatRule(limitedRecurrence)}
        note={limitedRecurrence === draft.recurrence ? null : getString('review.recurrenceLimited')}
        onPress={openDialog}
      />
      {isDialogOpen && <RecurrenceDialog schedule={draft} onChange={changeDraft} onDismiss={closeDialog} />}
    </FieldFrame>
  );
}
