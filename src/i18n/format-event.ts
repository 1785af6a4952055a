import { DateTime } from 'luxon';

import type { FormatContext } from './format-context';
import { formatDate, formatDateTime, formatTime, formatWeekdayOfDate, isCurrentYear } from './format-date';
import { getString } from './get-string';
import { getLocationLabel, type EventContent, type EventDraft } from '../domain/event-draft';
import { convertToLocalDateTime, convertToLocalTiming, getDatePart } from '../domain/event-timing';
import type { EventTiming, Instant, LocalDateTime } from '../domain/time';

const DAY_PERIOD_SUFFIX = /\s\D+$/;
/** In a location such as "Field 2", the last word must not wrap alone. */
const SPACE_BEFORE_SHORT_LAST_WORD = / (?=\S{1,3}$)/;
const NO_BREAK_SPACE = '\u00a0';

function isSameDate(first: LocalDateTime, second: LocalDateTime): boolean {
  return getDatePart(first) === getDatePart(second);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinCaptionParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatEventTitle(title: string): string {
  return title.trim() || getString('event.untitled');
}

/** "Saturday, October 16", or "Sat, Oct 16 – Mon, Oct 18". */
export function formatDateRange(timing: EventTiming, context: FormatContext): string {
  const { start, end } = convertToLocalTiming(timing, context.timeZone);
  if (isSameDate(start, end)) return formatDate(start, context, 'long');
  return getString('time.range', { start: formatDate(start, context), end: formatDate(end, context) });
}

/** "8:00 – 9:00 PM", "11:00 AM – 1:00 PM" or "All day". */
export function formatTimeRange(timing: EventTiming, context: FormatContext): string {
  if (timing.allDay) return getString('time.allDay');
  const { start, end } = convertToLocalTiming(timing, context.timeZone);
  const startText = formatTime(start, context);
  if (start === end) return startText;
  const endText = formatTime(end, context);
  const sharedSuffix = (isSameDate(start, end) && DAY_PERIOD_SUFFIX.exec(endText)?.[0]) || '';
  return getString('time.range', { start: startText.replace(sharedSuffix, ''), end: endText });
}

function formatTimingCaption(timing: EventTiming, context: FormatContext): string {
  const { start, end } = convertToLocalTiming(timing, context.timeZone);
  const isSingleDay = isSameDate(start, end);
  if (!isSingleDay && !timing.allDay) {
    return getString('time.range', { start: formatDateTime(start, context), end: formatDateTime(end, context) });
  }
  const formatDay = isCurrentYear(start, context) ? formatWeekdayOfDate : formatDate;
  const dateText = isSingleDay ? formatDay(start, context) : formatDateRange(timing, context);
  return joinCaptionParts([dateText, formatTimeRange(timing, context)]);
}

/** The line beside a date tile: "Sat · 9:00 – 10:00 AM · Field 2". It has full dates where the tile is ambiguous. */
export function formatEventCaption(event: EventContent, context: FormatContext): string {
  const location = getLocationLabel(event)?.replace(SPACE_BEFORE_SHORT_LAST_WORD, NO_BREAK_SPACE);
  return joinCaptionParts([formatTimingCaption(event, context), location]);
}

/** The start in the zone that the source names: "3:00 PM PDT". `null` when it equals the device's wall-clock time. */
export function formatStatedTime({ allDay, start, statedTimeZone }: EventDraft, context: FormatContext): string | null {
  if (allDay || statedTimeZone === null) return null;
  const statedStart = convertToLocalDateTime(start, statedTimeZone);
  const deviceStart = convertToLocalDateTime(start, context.timeZone);
  if (statedStart === deviceStart) return null;
  const formatStart = isSameDate(statedStart, deviceStart) ? formatTime : formatDateTime;
  return `${formatStart(statedStart, context)} ${formatZoneName(start, statedTimeZone)}`;
}

/** Reads the name from a formatted string, because Hermes on iOS splits "GMT+2" in `formatToParts`. */
function formatZoneName(instant: Instant, timeZone: string): string {
  const dateTime = DateTime.fromISO(instant, { zone: timeZone, locale: 'en-US' });
  const text = dateTime.toLocaleString({ hour: 'numeric', timeZoneName: 'short' });
  return text.split(/\s/).at(-1) ?? timeZone;
}
