import { isAnnouncement } from './is-announcement';
import { joinTimingLines } from './join-timing-lines';
import type { Mention } from './mention';
import { type DateCandidate, getFirstDate, rankDates } from './rank-dates';
import { rankTimes } from './rank-times';
import { selectTimes, type TimeSelection } from './select-times';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { confirmSpan, findSpan, type Span } from '../../grammar/span';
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
      return (
        date.span.kind === 'dateRange' ||
        date.span.kind === 'endDate' ||
        (span.value.isRecurring && !hasFeature(other, 'partOfName'))
      );
    case 'date':
      return span.value.type === 'weekday' && !hasFeature(other, 'partOfName') && !hasFeature(date, 'statedWeekday');
    case 'period':
      return !hasFeature(date, 'calendarDate');
    default:
      return span.kind === 'endDate';
  }
}

/** A date under a label such as "Ends" can stand anywhere on the page. */
function isLastDate(other: DateCandidate, firstDay: number, reference: Reference): boolean {
  const isLabelled = other.span.kind === 'date' && hasFeature(other, 'endOnly') && !hasFeature(other, 'prose');
  return isLabelled && (resolveFirstDay(other, reference) ?? 0) > firstDay;
}

function addEnd(daySpans: Span[], timeSpans: Span[], { line, span }: DateCandidate): void {
  const time = findSpan(line.fieldSpans, 'time');
  if (span.kind === 'date') daySpans.push({ ...span, kind: 'endDate' });
  if (time && timeSpans.length > 0 && timeSpans[0] !== time && !findSpan(timeSpans, 'endTime'))
    timeSpans.push({ ...time, kind: 'endTime' });
}

function listPageLines(mention: Mention | undefined): AnnotatedLine[] {
  return mention ? (mention.line.parts ?? [mention.line]) : [];
}

/** Returns `null` when `flyer` announces no event. */
export function selectTiming(flyer: Flyer, reference: Reference): TimingSelection | null {
  const { page } = flyer;
  const lines = joinTimingLines(flyer);
  const dates = rankDates(lines, page, reference.year);
  const date = dates[0] && dates[0].score >= MIN_DATE_SCORE ? dates[0] : undefined;
  const day = date && resolveFirstDay(date, reference);
  const daySpans: Span[] = [];
  const otherDateLines: AnnotatedLine[] = [];
  let rival: DateCandidate | undefined;
  let lastDate: DateCandidate | undefined;
  for (const other of dates) {
    if (date && (other === date || isQualifier(other, date, page))) {
      daySpans.push(other.span.isLatent ? confirmSpan(other.span) : other.span);
    } else if (
      hasFeature(other, 'calendarDate') ? resolveFirstDay(other, reference) !== day : hasFeature(other, 'openingHours')
    ) {
      otherDateLines.push(other.line);
      if (day !== undefined && isLastDate(other, day, reference)) lastDate ??= other;
      else if (!hasFeature(other, 'deadline')) rival ??= other;
    }
  }
  const times = rankTimes(lines, page, date?.line, otherDateLines);
  if (!isAnnouncement(flyer, date, times[0], (day ?? Infinity) - reference.today)) return null;

  const { timeSpans, timeReason, competingTimes } = selectTimes(times);
  if (lastDate) addEnd(daySpans, timeSpans, lastDate);
  return {
    daySpans,
    timeSpans,
    timeReason,
    hasCalendarDate: hasFeature(date, 'calendarDate'),
    competingDay: date && rival && rival.score > date.score - COMPETING_DATE_MARGIN ? rival.span : undefined,
    competingTimes,
    lines: listPageLines(date).concat(listPageLines(times[0])),
  };
}
