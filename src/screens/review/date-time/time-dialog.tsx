import { useState, type ReactElement } from 'react';

import type { PickerDialogProps } from './date-dialog';
import { TimePicker } from './time-picker';
import type { LocalTime } from '../../../domain/edits/timing-edits';
import { getString } from '../../../i18n/get-string';
import { createCancelAction, Dialog } from '../../../ui/dialogs/dialog';

export function TimeDialog({ initialValue, onSelect, ...dialogProps }: PickerDialogProps<LocalTime>): ReactElement {
  const [time, setTime] = useState<LocalTime | null>(initialValue);

  function confirmTime(): void {
    dialogProps.onDismiss();
    if (time !== null) onSelect(time);
  }

  const doneAction = { label: getString('common.done'), isDisabled: time === null, onPress: confirmTime };
  return (
    <Dialog {...dialogProps} actions={[createCancelAction(dialogProps.onDismiss), doneAction]}>
      <TimePicker initialTime={initialValue} onChange={setTime} />
    </Dialog>
  );
}
