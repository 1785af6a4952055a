import { CUES, hasCue } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { getFirstText, getLastText } from '../../annotation/line-text';
import { isDaySpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { CONJUNCTIONS, GROUP_LABELS, LIST_SEPARATORS, SHOWING_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasText, hasTime } from '../cells/cell';
import { listWeekdays } from '../timing/day-spans';
import { MAX_SHOWING_COUNT } from '../timing/pair-days-with-times';
import { splitTimeList } from '../timing/showings';
import { estimateStartMinute } from '../timing/time-order';

/** Two times with only a mark between them can also be a start and an end. */
const MIN_UNCONJOINED_TIME_COUNT = 3;
const MATINEE_HOURS = { min: 13, max: 16 };
const EVENING_HOURS = { min: 18.5, max: 20.5 };

interface Showing {
  timeSpans: Span[];
  /** The showing is only on this day of the event's dates. */
  weekday?: Span;
}

export function hasShowingLabel({ tokens }: PageLine): boolean {
  return SHOWING_LABELS.occursIn(tokens) || GROUP_LABELS.has(getTokenText(tokens, 0));
}

/** "2pm | 7pm". */
function areMatineeAndEvening([first, second]: readonly Span[]): boolean {
  const isInHours = (span: Span | undefined, { min, max }: { min: number; max: number }): boolean =>
    estimateStartMinute(span) >= min * 60 && estimateStartMinute(span) <= max * 60;
  return isInHours(first, MATINEE_HOURS) && isInHours(second, EVENING_HOURS);
}

function isTimeList({ timeSpans, tokens, phrases, isProse }: Cell): boolean {
  const isRunningOrder = phrases.length > 1 && !isProse;
  const isUnambiguous =
    !isRunningOrder && (timeSpans.length >= MIN_UNCONJOINED_TIME_COUNT || areMatineeAndEvening(timeSpans));
  const separators = isUnambiguous ? LIST_SEPARATORS : CONJUNCTIONS;
  return timeSpans.slice(1).some((span, index) => {
    const between = tokens.slice(timeSpans[index]?.endIndex, span.startIndex);
    return span.kind === timeSpans[0]?.kind && between.length <= 2 && between.some(({ text }) => separators.has(text));
  });
}

/** Returns whether two lines with no title are alternatives: "2pm" above "or 7pm". */
function areStackedShowings(timeCells: readonly Cell[], cells: readonly Cell[]): boolean {
  const [first, second, third] = timeCells;
  if (!first || !second || third || hasText(first) || hasText(second)) return false;
  const below = findLineBelow(cells, cells.indexOf(first));
  const words = [getLastText(first), getFirstText(second), below ? getFirstText(below) : ''];
  return words.some((word) => CONJUNCTIONS.has(word));
}

/** Gives each weekday of `cell` to the time nearest to it: "Evenings 7.30, Saturday matinee 2.30". */
function listWeekdayShowings({ spans, timeSpans, tokens }: Cell): Showing[] {
  const showings = timeSpans.filter(isClockSpan).map((time): Showing => ({ timeSpans: [time] }));
  for (const weekday of spans.filter(
    (span) => span.kind !== 'recurrence' && isDaySpan(span) && listWeekdays(span).length > 0,
  )) {
    const showing = showings.find(({ timeSpans: [time = weekday], weekday: other }) => {
      const between = tokens.slice(
        Math.min(time.endIndex, weekday.endIndex),
        Math.max(time.startIndex, weekday.startIndex),
      );
      return !other && (time.start > weekday.start || !between.some(({ text }) => LIST_SEPARATORS.has(text)));
    });
    if (showing) showing.weekday = weekday;
  }
  return showings;
}

/** Returns the showings that `cells` list for the one line of dates `day`. */
export function listShowingTimes(day: Cell, cells: readonly Cell[]): Showing[] {
  const timeCells = cells.filter(
    (cell) => hasTime(cell) && !hasCue(cell, CUES.openingHours | CUES.preliminaryActivity | CUES.deadline),
  );
  const [first, second] = timeCells;
  if (!first || timeCells.flatMap((cell) => cell.timeSpans).length > MAX_SHOWING_COUNT) return [];
  if (day.daySpans.some(({ kind }) => kind === 'dateList' || kind === 'dateRange')) {
    const showings = timeCells.filter((cell) => !cell.isProse).flatMap(listWeekdayShowings);
    if (showings.some(({ weekday }) => weekday?.kind === 'date')) return showings;
  }
  if (!second) return isTimeList(first) ? splitTimeList(first.timeSpans).map((timeSpans) => ({ timeSpans })) : [];
  const isLabelled = timeCells.every((cell) => !cell.isProse && hasShowingLabel(cell));
  return isLabelled || areStackedShowings(timeCells, cells) ? timeCells : [];
}
