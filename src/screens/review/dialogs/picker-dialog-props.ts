export interface PickerDialogProps<Value> {
  title: string;
  message?: string;
  initialValue: Value;
  onSelect: (value: Value) => void;
  /** Called whenever the dialog closes, before `onSelect` too. */
  onDismiss: () => void;
}
