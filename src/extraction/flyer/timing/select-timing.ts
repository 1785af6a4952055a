import { isAnnouncement } from './is-announcement';
import { joinTimingLines } from './join-timing-lines';
import type { ScoredMention } from './mention';
import { getFirstDate, rankDates } from './rank-dates';
import { rankTimes } from './rank-times';
import { selectTimes, type TimeSelection } from './select-times';
import { confirmSpan, type Span } from '../../grammar/span';
import type { Page } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { type Flyer, type FlyerLine, getRelativeDistance } from '../flyer';

/** The spans that state when the event takes place. */
export interface TimingSelection extends TimeSelection {
  daySpans: Span[];
  /** The page states the day of the month, rather than only a weekday, a holiday or a month. */
  hasCalendarDate: boolean;
  /** Another day that ranks almost as high. */
  competingDay: Span | undefined;
  /** The lines of the selected date and time. */
  lines: FlyerLine[];
}

const MIN_DATE_SCORE = -2;
const COMPETING_DATE_MARGIN = 1.5;
const MAX_COMPARED_DATE_COUNT = 12;
/** Fraction of the page within which a weekday or a recurrence qualifies a date. */
const MAX_QUALIFIER_DISTANCE = 0.12;

function resolveFirstDay({ span }: ScoredMention, reference: Reference): number | undefined {
  const date = getFirstDate(span);
  return date && resolveDate(date, reference).epochDay;
}

/** Returns whether `other` adds to `date`: its weekday, its month, its recurrence or its last day. */
function isQualifier(other: ScoredMention, date: ScoredMention, page: Page): boolean {
  const { span, line, features } = other;
  if (features.deadline === true || features.openingHours === true) return false;
  if (getRelativeDistance(page, line, date.line) > MAX_QUALIFIER_DISTANCE) return false;
  switch (span.kind) {
    case 'recurrence':
      return !features.partOfName || span.value.weekdays.length > 0;
    case 'weekdays':
      return date.span.kind === 'dateRange' || (span.value.isRecurring && !features.partOfName);
    case 'date':
      return span.value.type === 'weekday' && !features.partOfName && !date.features.statedWeekday;
    case 'period':
      return !date.features.calendarDate;
    default:
      return span.kind === 'endDate';
  }
}

/** Returns `null` when `flyer` announces no event. */
export function selectTiming(flyer: Flyer, reference: Reference): TimingSelection | null {
  const { page } = flyer;
  const { lines, joinedParts } = joinTimingLines(flyer);
  const dates = rankDates(lines, page).slice(0, MAX_COMPARED_DATE_COUNT);
  const date = dates.find(({ score }) => score >= MIN_DATE_SCORE);
  const day = date && resolveFirstDay(date, reference);
  const eventDates = date ? dates.filter((other) => other === date || isQualifier(other, date, page)) : [];
  const otherDates = dates.filter(
    (other) =>
      !eventDates.includes(other) &&
      (other.features.calendarDate ? resolveFirstDay(other, reference) !== day : other.features.openingHours),
  );
  const times = rankTimes(
    lines,
    page,
    date?.line,
    otherDates.map(({ line }) => line),
  );
  if (!isAnnouncement(flyer, date, times[0], (day ?? Infinity) - reference.today)) return null;

  const rival = otherDates.find(({ features }) => !features.deadline);
  const { timeSpans, competingTimes } = selectTimes(times);
  return {
    daySpans: eventDates.map(({ span }) => (span.isLatent ? confirmSpan(span) : span)),
    timeSpans,
    hasCalendarDate: date?.features.calendarDate === true,
    competingDay: date && rival && rival.score > date.score - COMPETING_DATE_MARGIN ? rival.span : undefined,
    competingTimes,
    lines: [date, times[0]].flatMap((mention) => (mention ? (joinedParts.get(mention.line) ?? mention.line) : [])),
  };
}
