import type { Correction } from './correction';
import { changeBound, getLocalBound } from '../../../domain/edits/timing-edits';
import type { EventDraft } from '../../../domain/event-draft';
import { addMilliseconds, getDurationMilliseconds, getStartDate, moveTimingToDate } from '../../../domain/event-timing';
import type { Reason } from '../../../domain/field-evidence';
import type { EventTiming, LocalTime } from '../../../domain/time';

const YEAR_LENGTH = 'YYYY'.length;
const LEAP_DAY = '-02-29';
const NOON: LocalTime = '12:00';

/** The reason codes of a start or an end that each kind of correction resolves. */
const RESOLVED_REASON_CODES: Record<'year' | 'time' | 'meridiem', Reason['code'][]> = {
  year: ['weekday-mismatch', 'date-past', 'date-distant', 'multiple-dates'],
  time: ['meridiem-ambiguous', 'multiple-times', 'time-approximate', 'time-missing'],
  meridiem: ['meridiem-ambiguous'],
};

/** A change clears the flags of both bounds, so a draft with another reason code is excluded. */
function hasOtherReason({ evidence }: EventDraft, kind: keyof typeof RESOLVED_REASON_CODES): boolean {
  return [evidence.start, evidence.end].some(
    ({ reason }) => reason && !RESOLVED_REASON_CODES[kind].includes(reason.code),
  );
}

function getMeridiem(time: LocalTime): 'am' | 'pm' {
  return time < NOON ? 'am' : 'pm';
}

function invertMeridiem(time: LocalTime): LocalTime {
  return time.replace(/^\d+/, (hour) => String((Number(hour) + 12) % 24).padStart(2, '0'));
}

function listYearCorrections(original: EventTiming, edited: EventTiming, timeZone: string): Correction[] {
  const originalDate = getStartDate(original, timeZone);
  const editedDate = getStartDate(edited, timeZone);
  const originalYear = originalDate.slice(0, YEAR_LENGTH);
  const year = editedDate.slice(0, YEAR_LENGTH);
  if (year === originalYear || editedDate !== originalDate.replace(originalYear, year)) return [];

  function getChanges(draft: EventDraft): EventTiming | null {
    if (draft.recurrence !== null || hasOtherReason(draft, 'year')) return null;
    const date = getStartDate(draft, timeZone);
    if (!date.startsWith(originalYear) || date.endsWith(LEAP_DAY)) return null;
    return moveTimingToDate(draft, date.replace(originalYear, year), timeZone);
  }

  return [{ kind: 'year', year, getChanges }];
}

function listTimeCorrections(original: EventTiming, edited: EventTiming, timeZone: string): Correction[] {
  const getStartTime = (timing: EventTiming): LocalTime | null =>
    timing.allDay ? null : getLocalBound(timing, 'start', timeZone).time;
  const originalTime = getStartTime(original);
  const time = getStartTime(edited);
  if (time === null || time === originalTime) return [];

  const timeCorrection: Correction = {
    kind: 'time',
    time,
    getChanges(draft) {
      if (getStartTime(draft) !== originalTime || hasOtherReason(draft, 'time')) return null;
      if (!draft.allDay) return changeBound(draft, 'start', { time }, timeZone);
      return draft.start === draft.end ? moveTimingToDate(edited, draft.start, timeZone) : null;
    },
  };
  const meridiem = getMeridiem(time);
  const meridiemCorrection: Correction = {
    kind: 'meridiem',
    meridiem,
    getChanges(draft) {
      const draftTime = getStartTime(draft);
      if (draftTime === null || getMeridiem(draftTime) === meridiem || hasOtherReason(draft, 'meridiem')) return null;
      return changeBound(draft, 'start', { time: invertMeridiem(draftTime) }, timeZone);
    },
  };
  return invertMeridiem(time) === originalTime ? [timeCorrection, meridiemCorrection] : [timeCorrection];
}

/** Generalizes a change of the year, of the time of day, or of AM and PM. */
export function listStartCorrections(original: EventTiming, edited: EventTiming, timeZone: string): Correction[] {
  return [...listYearCorrections(original, edited, timeZone), ...listTimeCorrections(original, edited, timeZone)];
}

/** Generalizes a change of the duration to the timed drafts that have the original duration. */
export function listEndCorrections(original: EventTiming, edited: EventTiming): Correction[] {
  const originalDuration = getDurationMilliseconds(original);
  const duration = getDurationMilliseconds(edited);
  if (original.allDay || edited.allDay || duration === originalDuration) return [];

  function getChanges(draft: EventDraft): Pick<EventTiming, 'end'> | null {
    if (draft.allDay || getDurationMilliseconds(draft) !== originalDuration) return null;
    return { end: addMilliseconds(draft.start, duration) };
  }

  return [{ kind: 'duration', getChanges }];
}
