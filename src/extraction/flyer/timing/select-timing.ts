import { isAnnouncement } from './is-announcement';
import { joinTimingLines } from './join-timing-lines';
import { type DateCandidate, getFirstDate, rankDates } from './rank-dates';
import { rankTimes } from './rank-times';
import { selectTimes, type TimeSelection } from './select-times';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { confirmSpan, type Span } from '../../grammar/span';
import { getRelativeDistance } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { hasFeature } from '../../scoring';
import type { Flyer } from '../flyer';

/** The spans that state when the event takes place. */
export interface TimingSelection extends TimeSelection {
  daySpans: Span[];
  /** The page states the day of the month, rather than only a weekday, a holiday or a month. */
  hasCalendarDate: boolean;
  /** Another day that ranks almost as high. */
  competingDay: Span | undefined;
  /** The lines of the selected date and time. */
  lines: AnnotatedLine[];
}

const MIN_DATE_SCORE = -2;
const COMPETING_DATE_MARGIN = 1.5;
/** Fraction of the page within which a weekday or a recurrence qualifies a date. */
const MAX_QUALIFIER_DISTANCE = 0.12;

function resolveFirstDay({ span }: DateCandidate, reference: Reference): number | undefined {
  const date = getFirstDate(span);
  return date && resolveDate(date, reference).epochDay;
}

/** Returns whether `other` adds to `date`: its weekday, its month, its recurrence or its last day. */
function isQualifier(other: DateCandidate, date: DateCandidate, page: Page): boolean {
  const { span, line } = other;
  if (hasFeature(other, 'deadline') || hasFeature(other, 'promotion') || hasFeature(other, 'openingHours'))
    return false;
  if (getRelativeDistance(page, line, date.line) > MAX_QUALIFIER_DISTANCE) return false;
  switch (span.kind) {
    case 'recurrence':
      return !hasFeature(other, 'partOfName') || span.value.weekdays.length > 0;
    case 'weekdays':
      return date.span.kind === 'dateRange' || (span.value.isRecurring && !hasFeature(other, 'partOfName'));
    case 'date':
      return span.value.type === 'weekday' && !hasFeature(other, 'partOfName') && !hasFeature(date, 'statedWeekday');
    case 'period':
      return !hasFeature(date, 'calendarDate');
    default:
      return span.kind === 'endDate';
  }
}

/** Returns `null` when `flyer` announces no event. */
export function selectTiming(flyer: Flyer, reference: Reference): TimingSelection | null {
  const { page } = flyer;
  const lines = joinTimingLines(flyer);
  const dates = rankDates(lines, page, reference.year);
  const date = dates.find(({ score }) => score >= MIN_DATE_SCORE);
  const day = date && resolveFirstDay(date, reference);
  const eventDates = date ? dates.filter((other) => other === date || isQualifier(other, date, page)) : [];
  const otherDates = dates.filter(
    (other) =>
      !eventDates.includes(other) &&
      (hasFeature(other, 'calendarDate')
        ? resolveFirstDay(other, reference) !== day
        : hasFeature(other, 'openingHours')),
  );
  const times = rankTimes(
    lines,
    page,
    date?.line,
    otherDates.map(({ line }) => line),
  );
  if (!isAnnouncement(flyer, date, times[0], (day ?? Infinity) - reference.today)) return null;

  const getParts = (line: AnnotatedLine | undefined): AnnotatedLine[] => (line ? (line.parts ?? [line]) : []);
  const rival = otherDates.find((other) => !hasFeature(other, 'deadline'));
  const { timeSpans, timeReason, competingTimes } = selectTimes(times);
  return {
    daySpans: eventDates.map(({ span }) => (span.isLatent ? confirmSpan(span) : span)),
    timeSpans,
    timeReason,
    hasCalendarDate: hasFeature(date, 'calendarDate'),
    competingDay: date && rival && rival.score > date.score - COMPETING_DATE_MARGIN ? rival.span : undefined,
    competingTimes,
    lines: getParts(date?.line).concat(getParts(times[0]?.line)),
  };
}
