import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '../../domain/time';

/** Shorter than the shortest period between two transitions, which is Morocco's month of Ramadan. */
const SEARCH_STEP_MILLISECONDS = 21 * MILLISECONDS_PER_DAY;

/** Bisects `(earlier, later]`, whose bounds are whole minutes, for the first minute with the offset of `later`. */
function findTransition(zone: Zone, earlier: number, later: number): number {
  const minuteCount = (later - earlier) / MILLISECONDS_PER_MINUTE;
  if (minuteCount <= 1) return later;
  const middle = earlier + Math.floor(minuteCount / 2) * MILLISECONDS_PER_MINUTE;
  return zone.offset(middle) === zone.offset(later)
    ? findTransition(zone, earlier, middle)
    : findTransition(zone, middle, later);
}

function formatOffset(offsetMinutes: number): string {
  return FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'techie');
}

function formatObservance(timestamp: number, previousOffset: number, offset: number): string[] {
  const name = offset > previousOffset ? 'DAYLIGHT' : 'STANDARD';
  const localOnset = new Date(timestamp + previousOffset * MILLISECONDS_PER_MINUTE).toISOString();
  return [
    `BEGIN:${name}`,
    `DTSTART:${formatBasicDateTime(localOnset)}`,
    `TZOFFSETFROM:${formatOffset(previousOffset)}`,
    `TZOFFSETTO:${formatOffset(offset)}`,
    `END:${name}`,
  ];
}

/** Converts `2027-03-14T07:00:00.000Z` to `20270314T070000`. */
export function formatBasicDateTime(isoDateTime: string): string {
  return isoDateTime.replace(/[-:]|\.\d+Z$/g, '');
}

/**
 * Returns the VTIMEZONE component of `timeZone` for the range, from the device's zone data.
 * RFC 5545 requires one for each TZID, and ical-generator includes no zone data.
 */
export function formatTimeZoneComponent(timeZone: string, firstYear: number, lastYear: number): string {
  const zone = IANAZone.create(timeZone);
  const rangeStart = DateTime.utc(firstYear).minus({ days: 1 }).toMillis();
  const rangeEnd = DateTime.utc(lastYear + 1).toMillis();
  let previousOffset = zone.offset(rangeStart);
  const lines = [
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone}`,
    ...formatObservance(rangeStart, previousOffset, previousOffset),
  ];
  for (let stepStart = rangeStart; stepStart < rangeEnd; stepStart += SEARCH_STEP_MILLISECONDS) {
    const stepEnd = stepStart + SEARCH_STEP_MILLISECONDS;
    const offset = zone.offset(stepEnd);
    if (offset !== previousOffset)
      lines.push(...formatObservance(findTransition(zone, stepStart, stepEnd), previousOffset, offset));
    previousOffset = offset;
  }
  return [...lines, 'END:VTIMEZONE'].join('\n');
}
