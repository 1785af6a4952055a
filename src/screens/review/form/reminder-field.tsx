import { useState, type ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './field-frame';
import { OptionRow } from './option-row';
import { useAlternatives } from './use-alternatives';
import type { EventContent } from '../../../domain/event-draft';
import { convertToLocalDateTime } from '../../../domain/event-timing';
import { getReminderTime } from '../../../domain/reminder';
import type { Instant } from '../../../domain/time';
import type { FormatContext } from '../../../i18n/format-context';
import { formatDateTime } from '../../../i18n/format-date';
import { formatReminder } from '../../../i18n/format-reminder';
import { translate } from '../../../i18n/translate';
import { ReminderDialog } from '../../../ui/dialogs/reminder-dialog';
import { useFormatContext } from '../../../ui/state/queries';
import { useServices } from '../../../ui/state/services-context';
import { useFieldActions } from '../state/review-context';

/** A past first reminder of a series gets no note, because later occurrences are still reminded of. */
function formatReminderNote(event: EventContent, currentTime: Instant, context: FormatContext): string | null {
  if (event.reminderMinutes === null) return null;
  const reminderTime = getReminderTime(event, event.reminderMinutes, context.timeZone);
  if (reminderTime <= currentTime) return event.recurrence === null ? translate('reminder.past') : null;
  return event.allDay ? formatDateTime(convertToLocalDateTime(reminderTime, context.timeZone), context) : null;
}

export function ReminderField({ draft }: FieldProps): ReactElement {
  const context = useFormatContext();
  const { clock } = useServices().device;
  const { changeDraft, focusField } = useFieldActions(draft, 'reminderMinutes');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const alternatives = useAlternatives(
    draft.reminderMinutes,
    draft.evidence.reminderMinutes.alternatives,
    formatReminder,
  );
  const suggestions = alternatives.map((reminderMinutes) => ({
    label: translate('review.useAlternative', { value: formatReminder(reminderMinutes) }),
    changes: { reminderMinutes },
  }));

  function openDialog(): void {
    focusField();
    setIsDialogOpen(true);
  }

  return (
    <FieldFrame draft={draft} field="reminderMinutes" suggestions={suggestions}>
      <OptionRow
        icon="bell-outline"
        label={translate('reminder.title')}
        value={formatReminder(draft.reminderMinutes)}
        note={formatReminderNote(draft, clock.getCurrentTime(), context)}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ReminderDialog
          selectedValue={draft.reminderMinutes}
          onSelect={(reminderMinutes) => changeDraft({ reminderMinutes })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
