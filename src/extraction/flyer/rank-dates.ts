import { CUES, hasCue } from './cue-kinds';
import { isClockSpan, isDayName } from './field-spans';
import { type FlyerLine, getRelativeSize } from './flyer';
import { isInProse, listMentions, type Mention, type ScoredMention } from './mention';
import { rankCandidates, sumWeights } from './scoring';
import type { Span } from '../grammar/span';
import { getTokenText } from '../grammar/token';
import type { DateExpression } from '../grammar/values';
import type { Page } from '../layout/page';
import { DEADLINE_PREPOSITIONS } from '../locales/en/flyer/connective-words';

const DATE_WEIGHTS = {
  calendarDate: 4,
  statedWeekday: 1,
  recurrence: 1,
  size: 1,
  labelled: 1,
  timeOnLine: 1.5,
  timeOnAdjacentLine: 1,
  prose: -0.5,
  endOnly: -2,
  /** A day name among other words, and no time: "Join today". */
  partOfName: -3,
  deadline: -5,
  openingHours: -8,
};

function isDateSpan({ kind, isLatent }: Span): boolean {
  return !isLatent && (kind.startsWith('date') || kind === 'weekdays' || kind === 'recurrence' || kind === 'endDate');
}

export function getFirstDate(span: Span): DateExpression | undefined {
  if (span.kind === 'date' || span.kind === 'endDate') return span.value;
  if (span.kind === 'dateRange') return span.value.first;
  return span.kind === 'dateList' ? span.value[0] : undefined;
}

export function isDeadline(mention: Mention): boolean {
  const previousText = getTokenText(mention.line.tokens, mention.span.startIndex - 1);
  return hasCue(mention, CUES.deadline) || DEADLINE_PREPOSITIONS.has(previousText);
}

function hasTime(line: FlyerLine | undefined): boolean {
  return line !== undefined && line.fieldSpans.some(isClockSpan);
}

function scoreDate(mention: Mention, page: Page): ScoredMention {
  const { line, span, cues } = mention;
  const date = getFirstDate(span);
  const timeOnLine = hasTime(line);
  const features = {
    calendarDate: !isDayName(span),
    statedWeekday: date?.type === 'calendar' && date.weekday !== null,
    recurrence: span.kind === 'recurrence' || span.kind === 'weekdays',
    size: getRelativeSize(page, line),
    labelled: hasCue(mention, CUES.timingLabel | CUES.appointment),
    timeOnLine,
    timeOnAdjacentLine: !timeOnLine && (hasTime(line.above) || hasTime(line.below)),
    prose: isInProse(mention),
    endOnly: span.kind === 'endDate',
    partOfName: !line.fieldSpans.includes(span),
    deadline: isDeadline(mention),
    openingHours: isDayName(span) && hasCue(mention, CUES.openingHours),
  };
  return { line, span, cues, features, score: sumWeights(DATE_WEIGHTS, features) };
}

/** Returns every date, weekday and recurrence in `lines`, the most likely day of the event first. */
export function rankDates(lines: readonly FlyerLine[], page: Page): ScoredMention[] {
  return rankCandidates(listMentions(lines, isDateSpan).map((mention) => scoreDate(mention, page)));
}
