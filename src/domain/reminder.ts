import { Duration } from 'luxon';

import { addMilliseconds, convertToInstant } from './event-timing';
import { MILLISECONDS_PER_MINUTE, type EventTiming, type Instant } from './time';

export const REMINDER_CHOICES = [0, 5, 15, 30, 60, 1440] as const;

export type ReminderMinutes = (typeof REMINDER_CHOICES)[number];

/** The mechanism that delivers a saved event's reminder. `none`: no reminder is set, or its time has passed. */
export type ReminderChannel = 'notification' | 'calendar-alarm' | 'none';

const ALL_DAY_ANCHOR_TIME = '09:00';

/** An all-day reminder counts back from 09:00 in `deviceTimeZone` on the first day. */
export function getReminderTime(
  { allDay, start }: EventTiming,
  reminderMinutes: ReminderMinutes,
  deviceTimeZone: string,
): Instant {
  const anchor = allDay ? convertToInstant(`${start}T${ALL_DAY_ANCHOR_TIME}`, deviceTimeZone) : start;
  return addMilliseconds(anchor, -reminderMinutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the offset of the equivalent calendar alarm, which counts back from midnight for an all-day event. */
export function getAlarmMinutes({ allDay }: EventTiming, reminderMinutes: ReminderMinutes): number {
  return allDay ? reminderMinutes - Duration.fromISOTime(ALL_DAY_ANCHOR_TIME).as('minutes') : reminderMinutes;
}
