import type { ReactElement } from 'react';

import { ChoiceDialog, type SelectionProps } from './choice-dialog';
import { REMINDER_CHOICES, type ReminderMinutes } from '../../domain/reminder';
import { formatReminder } from '../../i18n/format-reminder';
import { getString } from '../../i18n/get-string';

export function ReminderDialog(selectionProps: SelectionProps<ReminderMinutes | null>): ReactElement {
  const choices = [null, ...REMINDER_CHOICES].map((value) => ({ value, label: formatReminder(value) }));
  return <ChoiceDialog title={getString('reminder.title')} choices={choices} {...selectionProps} />;
}
