import type { ReactElement } from 'react';

import { AllDaySwitch } from './all-day-switch';
import { BoundField } from './bound-field';
import { CalendarField } from './calendar-field';
import { RecurrenceField } from './recurrence-field';
import { ReminderField } from './reminder-field';
import { TextField } from './text-field';
import { validateDraft } from '../../../domain/draft-validation';
import type { EventDraft } from '../../../domain/event-draft';
import { Divider } from '../../../ui/components/divider';

export function EventForm({ draft }: { draft: EventDraft }): ReactElement {
  const errors = validateDraft(draft);
  return (
    <>
      <TextField draft={draft} field="title" error={errors.title} />
      <Divider />
      <AllDaySwitch draft={draft} />
      <BoundField draft={draft} bound="start" />
      <BoundField draft={draft} bound="end" error={errors.end} />
      <Divider />
      <TextField draft={draft} field="locationName" icon="map-marker-outline" />
      <TextField draft={draft} field="address" />
      <Divider />
      <ReminderField draft={draft} />
      <Divider />
      <RecurrenceField draft={draft} error={errors.recurrence} />
      <Divider />
      <CalendarField draft={draft} />
      <Divider />
      <TextField draft={draft} field="notes" icon="text" error={errors.notes} />
    </>
  );
}
