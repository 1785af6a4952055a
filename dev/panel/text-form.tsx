import type { ReactElement } from 'react';

import { hidePanel } from './panel-container';

interface TextFormProps {
  inputId?: string;
  inputLabel: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function TextForm({ inputId, inputLabel, submitLabel, onSubmit }: TextFormProps): ReactElement {
  function submitForm(formData: FormData): void {
    onSubmit(formData.get('text') as string);
    hidePanel();
  }

  return (
    <form action={submitForm}>
      <input id={inputId} name="text" aria-label={inputLabel} placeholder={inputLabel} autoComplete="off" />
      <button>{submitLabel}</button>
    </form>
  );
}
