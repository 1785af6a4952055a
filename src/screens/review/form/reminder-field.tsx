import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './field-frame';
import { OptionRow } from './option-row';
import { useAlternatives } from './use-alternatives';
import { useFieldActions } from './use-field-actions';
import { useFieldDialog } from './use-field-dialog';
import type { EventContent } from '../../../domain/event-draft';
import type { Instant } from '../../../domain/time';
import type { FormatContext } from '../../../i18n/format-context';
import { formatReminder, formatReminderTime } from '../../../i18n/format-reminder';
import { getString } from '../../../i18n/get-string';
import { ReminderDialog } from '../../../ui/dialogs/reminder-dialog';
import { useFormatContext } from '../../../ui/state/queries';
import { useServices } from '../../../ui/state/services-context';

/** A past first reminder of a series gets no note, because its later reminders still fire. */
function formatReminderNote(event: EventContent, currentTime: Instant, context: FormatContext): string | null {
  if (event.reminderMinutes === null) return null;
  const timeText = formatReminderTime(event, event.reminderMinutes, currentTime, context);
  if (timeText === null) return event.recurrence === null ? getString('reminder.past') : null;
  return event.allDay ? timeText : null;
}

export function ReminderField({ draft }: FieldProps): ReactElement {
  const context = useFormatContext();
  const { clock } = useServices().device;
  const { changeDraft } = useFieldActions(draft, 'reminderMinutes');
  const { isDialogOpen, openDialog, closeDialog } = useFieldDialog(draft, 'reminderMinutes');
  const alternatives = useAlternatives(
    draft.reminderMinutes,
    draft.evidence.reminderMinutes.alternatives,
    formatReminder,
  );
  const suggestions = alternatives.map((reminderMinutes) => ({
    label: getString('review.useAlternative', { value: formatReminder(reminderMinutes) }),
    changes: { reminderMinutes },
  }));

  return (
    <FieldFrame draft={draft} field="reminderMinutes" suggestions={suggestions}>
      <OptionRow
        icon="bell-outline"
        label={getString('reminder.title')}
        value={formatReminder(draft.reminderMinutes)}
        note={formatReminderNote(draft, clock.getCurrentTime(), context)}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ReminderDialog
          selectedValue={draft.reminderMinutes}
          onSelect={(reminderMinutes) => changeDraft({ reminderMinutes })}
          onDismiss={closeDialog}
        />
      )}
    </FieldFrame>
  );
}
