import { memo, type ReactElement } from 'react';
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
const EntryItem = memo(function EntryItem({ device, entry }: DeviceProps & { entry: CalendarEntry }): ReactElement {
  const { calendar, appLifecycle } = device;

  function renameEntry(): void {
    calendar.editEntry(entry.id, { title: window.prompt('Title', entry.title) ?? entry.title });
    appLifecycle.enterForeground();
  }

  function removeEntry(): void {
    calendar.removeEntry(entry.id);
    appLifecycle.enterForeground();
  }

  return (
    <li>
      <div>
        {entry.title}
        <small>{describeEntry(entry)}</small>
      </div>
      <button onClick={renameEntry}>Rename</button>
      <button onClick={removeEntry}>Erase</button>
    </li>
  );
});

export function CalendarSection({ device }: DeviceProps): ReactElement {
  const entries = useSnapshot(device.calendar.state).entries as CalendarEntry[];
  return (
    <ListSection title="Calendar entries">
      {entries.map((entry) => (
        <EntryItem key={entry.id} device={device} entry={entry} />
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
