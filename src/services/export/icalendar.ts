import { ICalAlarmRelatesTo, ICalAlarmType, ICalCalendar, type ICalEventData } from 'ical-generator';
import { DateTime } from 'luxon';

import { formatBasicDateTime, formatTimeZoneComponent } from './time-zone-component';
import { formatLocation, type EventDraft } from '../../domain/event-draft';
import { addDays, convertToInstant } from '../../domain/event-timing';
import { formatRecurrenceRule } from '../../domain/recurrence';
import { getLastEndDate } from '../../domain/recurrence-occurrences';
import { getAlarmMinutes } from '../../domain/reminder';
import type { Instant } from '../../domain/time';

const MAX_TRANSITION_YEAR_COUNT = 20;
const SECONDS_PER_MINUTE = 60;

function getTimingData(event: EventDraft): Pick<ICalEventData, 'allDay' | 'start' | 'end' | 'timezone'> {
  if (event.allDay) return { allDay: true, start: new Date(event.start), end: new Date(addDays(event.end, 1)) };
  const start = DateTime.fromISO(event.start, { zone: event.timeZone, numberingSystem: 'latn' });
  const end = DateTime.fromISO(event.end, { zone: event.timeZone, numberingSystem: 'latn' });
  // A wall-clock time that daylight saving repeats is unambiguous only in UTC. A series needs its zone regardless.
  const isAmbiguous = event.recurrence === null && [start, end].some((bound) => bound.getPossibleOffsets().length > 1);
  return { start, end, timezone: isAmbiguous ? null : event.timeZone };
}

/** RFC 5545 requires the UNTIL of a timed series to be a UTC date-time. */
function formatRule({ allDay, recurrence, timeZone }: EventDraft): string | null {
  if (recurrence === null) return null;
  if (allDay || recurrence.until === null) return formatRecurrenceRule(recurrence);
  const until = formatBasicDateTime(convertToInstant(`${recurrence.until}T23:59`, timeZone));
  return `${formatRecurrenceRule({ ...recurrence, until: null })};UNTIL=${until}Z`;
}

function addEvent(calendar: ICalCalendar, event: EventDraft, currentTime: Instant): void {
  const component = calendar.createEvent({
    ...getTimingData(event),
    id: event.id,
    stamp: new Date(currentTime),
    summary: event.title.trim(),
    location: formatLocation(event),
    description: event.notes,
    repeating: formatRule(event),
  });
  if (event.reminderMinutes === null) return;
  const trigger = getAlarmMinutes(event, event.reminderMinutes) * SECONDS_PER_MINUTE;
  // createAlarm ignores its relatesTo option, and by default relates an alarm after the start to the end.
  component.createAlarm({ type: ICalAlarmType.display, trigger }).relatesTo(ICalAlarmRelatesTo.start);
}

/** Returns the first and last year for which `event` needs zone transitions. */
function listBoundingYears(event: EventDraft): number[] {
  const firstYear = new Date(event.start).getUTCFullYear();
  const lastEndDate = getLastEndDate(event);
  const lastYear = lastEndDate === null ? Infinity : new Date(lastEndDate).getUTCFullYear();
  return [firstYear, Math.min(lastYear, firstYear + MAX_TRANSITION_YEAR_COUNT)];
}

/** Returns an iCalendar file. A draft's id is its UID, so importing the file again updates the events. */
export function formatICalendar(events: EventDraft[], currentTime: Instant): string {
  const years = events.flatMap(listBoundingYears);
  const calendar = new ICalCalendar({
    prodId: { company: 'Photo Calendar', product: 'Photo Calendar' },
    timezone: {
      name: null,
      generator: (timeZone) => formatTimeZoneComponent(timeZone, Math.min(...years), Math.max(...years)),
    },
  });
  for (const event of events) addEvent(calendar, event, currentTime);
  return `${calendar.toString()}\r\n`;
}
