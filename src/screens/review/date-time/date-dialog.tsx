import type { ReactElement } from 'react';

import { DatePicker, MIN_DATE_PICKER_WIDTH } from './date-picker';
import type { LocalDate } from '../../../domain/time';
import { createCancelAction, Dialog } from '../../../ui/dialogs/dialog';

export interface PickerDialogProps<Value> {
  title: string;
  message?: string;
  initialValue: Value;
  onSelect: (value: Value) => void;
  /** Called whenever the dialog closes, before `onSelect` too. */
  onDismiss: () => void;
}

interface DateDialogProps extends PickerDialogProps<LocalDate> {
  minimumDate?: LocalDate;
}

/** One press selects a day and closes the dialog. */
export function DateDialog({ initialValue, minimumDate, onSelect, ...dialogProps }: DateDialogProps): ReactElement {
  function selectDate(date: LocalDate): void {
    dialogProps.onDismiss();
    onSelect(date);
  }

  return (
    <Dialog {...dialogProps} minWidth={MIN_DATE_PICKER_WIDTH} actions={[createCancelAction(dialogProps.onDismiss)]}>
      <DatePicker selectedDate={initialValue} minimumDate={minimumDate} onSelect={selectDate} />
    </Dialog>
  );
}
