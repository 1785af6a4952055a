import { CUES, hasCue } from '../cue-kinds';
import { isClockSpan, isDayName } from '../field-spans';
import { type FlyerLine, getRelativeSize } from '../flyer';
import { isInProse, listMentions, type Mention, type ScoredMention } from './mention';
import { rankCandidates, sumWeights } from '../scoring';
import { isDaySpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import type { Page } from '../../layout/page';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/flyer/connective-words';

const DATE_WEIGHTS = {
  calendarDate: 4,
  dottedDate: 2,
  statedWeekday: 1,
  recurrence: 1,
  size: 1,
  labelled: 1,
  timeOnLine: 1.5,
  timeOnAdjacentLine: 1,
  prose: -0.5,
  endOnly: -2,
  /** A day or month among other words, and no time: "Taco Tuesday". */
  partOfName: -1.5,
  /** "Join today", "you may". */
  commonWord: -2,
  deadline: -5,
  openingHours: -8,
};

/** A latent holiday, month or "5.12" stands in for a date that the page omits or OCR has damaged. */
function isDateSpan(span: Span): boolean {
  if (span.kind === 'period') return span.value.month !== null;
  if (span.kind === 'date' && (span.value.type === 'holiday' || span.ruleId === 'dotted-date')) return true;
  return isDaySpan(span) && span.kind !== 'occurrenceCount';
}

export function getFirstDate(span: Span): DateExpression | undefined {
  if (span.kind === 'date' || span.kind === 'endDate') return span.value;
  if (span.kind === 'dateRange') return span.value.first;
  return span.kind === 'dateList' ? span.value[0] : undefined;
}

function isDeadline(mention: Mention): boolean {
  const previousText = getTokenText(mention.line.tokens, mention.span.startIndex - 1);
  return hasCue(mention, CUES.deadline) || DEADLINE_PREPOSITIONS.has(previousText);
}

function hasTime(line: FlyerLine | undefined): boolean {
  return line !== undefined && line.fieldSpans.some(isClockSpan);
}

function scoreDate(mention: Mention, page: Page): ScoredMention {
  const { line, span, cues } = mention;
  const date = getFirstDate(span);
  const isField = line.fieldSpans.includes(span);
  const timeOnLine = hasTime(line);
  const features = {
    calendarDate: !span.isLatent && span.kind !== 'period' && !isDayName(span),
    dottedDate: span.isLatent && date?.type === 'calendar',
    statedWeekday: date?.type === 'calendar' && date.weekday !== null,
    recurrence: span.kind === 'recurrence' || span.kind === 'weekdays',
    size: isField ? getRelativeSize(page, line) : 0,
    labelled: hasCue(mention, CUES.timingLabel | CUES.appointment),
    timeOnLine,
    timeOnAdjacentLine: !timeOnLine && (hasTime(line.above) || hasTime(line.below)),
    prose: isInProse(mention),
    endOnly: span.kind === 'endDate',
    partOfName: !isField,
    commonWord:
      !isField &&
      (date?.type === 'offset' ||
        (line.tokens[span.endIndex - 1]?.kind === 'word' && !line.tokens[span.endIndex - 1]?.isCapitalized)),
    deadline: isDeadline(mention),
    openingHours: isDayName(span) && hasCue(mention, CUES.openingHours),
  };
  return { line, span, cues, features, score: sumWeights(DATE_WEIGHTS, features) };
}

/** Returns every date, weekday and recurrence in `lines`, the most likely day of the event first. */
export function rankDates(lines: readonly FlyerLine[], page: Page): ScoredMention[] {
  return rankCandidates(listMentions(lines, isDateSpan).map((mention) => scoreDate(mention, page)));
}
