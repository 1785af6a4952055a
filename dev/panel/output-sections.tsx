import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { ListSection, type DeviceProps } from './panel-section';
import { buildMapsUrl } from '../../src/adapters/system/maps-url';
import { formatRecurrenceRule } from '../../src/domain/recurrence';
import type { Instant } from '../../src/domain/time';
import type { CalendarEntry } from '../../src/ports/calendar';

const INSTANT_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

function formatInstant(instant: Instant): string {
  return INSTANT_FORMAT.format(new Date(instant));
}

function describeEntry({ allDay, start, end, location, recurrence, alarmMinutes, calendarId }: CalendarEntry): string {
  const details = [
    allDay ? `${start} to ${end}` : INSTANT_FORMAT.formatRange(new Date(start), new Date(end)),
    recurrence && formatRecurrenceRule(recurrence),
    location,
    ...alarmMinutes.map((minutes) => `alarm ${minutes} min`),
    calendarId,
  ];
  return details.filter(Boolean).join(' · ');
}

/** Its buttons act as the calendar app does, then return to this app. */
export function CalendarSection({ device: { calendar, appLifecycle } }: DeviceProps): ReactElement {
  const entries = useSnapshot(calendar.state).entries as CalendarEntry[];

  function renameEntry({ id, title }: CalendarEntry): void {
    calendar.editEntry(id, { title: window.prompt('Title', title) ?? title });
    appLifecycle.enterForeground();
  }

  function removeEntry({ id }: CalendarEntry): void {
    calendar.removeEntry(id);
    appLifecycle.enterForeground();
  }

  return (
    <ListSection title="Calendar entries">
      {entries.map((entry) => (
        <li key={entry.id}>
          <div>
            {entry.title}
            <small>{describeEntry(entry)}</small>
          </div>
          <button onClick={() => renameEntry(entry)}>Rename</button>
          <button onClick={() => removeEntry(entry)}>Erase</button>
        </li>
      ))}
    </ListSection>
  );
}

export function NotificationSection({ device: { notificationScheduler } }: DeviceProps): ReactElement {
  const { pending } = useSnapshot(notificationScheduler.state);
  return (
    <ListSection title="Pending notifications">
      {pending.map(({ identifier, title, triggerTime }) => (
        <li key={identifier}>
          <div>
            {title}
            <small>{formatInstant(triggerTime)}</small>
          </div>
          <button onClick={() => notificationScheduler.tapNotification(identifier)}>Tap</button>
        </li>
      ))}
    </ListSection>
  );
}

export function MapLinkSection({ device }: DeviceProps): ReactElement {
  const { appLauncher, calendar } = useSnapshot(device.state);
  return (
    <ListSection title="Opened map links">
      {appLauncher.mapDestinations.map((destination, index) => (
        <li key={index}>
          <small>{buildMapsUrl(destination, calendar.platform)}</small>
        </li>
      ))}
    </ListSection>
  );
}
