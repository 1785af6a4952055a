import { isInProse, listMentions, type Mention } from './mention';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { isClockSpan, isDayName } from '../../annotation/field-spans';
import { isLowercaseWord } from '../../annotation/line-text';
import { isDaySpan, type Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import { getRelativeSize } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { addFeature, insertRanked, type Score } from '../../scoring';

const DATE_WEIGHTS = {
  calendarDate: 4,
  statedWeekday: 1,
  recurrence: 1,
  endOnly: -2,
  /** The date of a founding, a birth or an earlier event. */
  pastYear: -2.5,

  size: 1,
  labelled: 1,
  timeOnLine: 1.5,
  timeOnAdjacentLine: 1,
  prose: -0.5,
  /** A day or month among other words, and no time: "Taco Tuesday". */
  partOfName: -1.5,
  /** "Join today", "you may". */
  commonWord: -2,
  deadline: -5,
  /** "Tickets available from May 1". */
  promotion: -2,
  openingHours: -8,
};

/** "Registration ends" names the end of something else. */
const ENDING_CUES = CUES.ending | CUES.deadline | CUES.promotion;
const PROMOTED_DETAIL_CUES = CUES.promotion | CUES.detail;

export interface DateCandidate extends Mention, Score<keyof typeof DATE_WEIGHTS> {}

/** A latent holiday, month or dotted date stands in for a date that the page omits or OCR has damaged. */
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

function hasTime(line: AnnotatedLine | undefined): boolean {
  return line !== undefined && line.fieldSpans.length > 0 && line.fieldSpans.some(isClockSpan);
}

function addFormFeatures(candidate: DateCandidate, currentYear: number): void {
  const { span } = candidate;
  const date = getFirstDate(span);
  if (!span.isLatent && span.kind !== 'period' && !isDayName(span)) addFeature(candidate, 'calendarDate');
  if (date?.type === 'calendar' && date.weekday !== null) addFeature(candidate, 'statedWeekday');
  if (date?.type === 'calendar' && date.year !== null && date.year < currentYear) addFeature(candidate, 'pastYear');
  if (span.kind === 'recurrence' || span.kind === 'weekdays') addFeature(candidate, 'recurrence');
  const isLabelledEnd = span.kind === 'date' && (candidate.cues & ENDING_CUES) === CUES.ending;
  if (span.kind === 'endDate' || isLabelledEnd) addFeature(candidate, 'endOnly');
}

function addContextFeatures(candidate: DateCandidate, page: Page): void {
  const { line, span } = candidate;
  if (line.fieldSpans.includes(span)) {
    addFeature(candidate, 'size', getRelativeSize(page, line));
  } else {
    const lastToken = line.tokens[span.endIndex - 1];
    const isLowercase = isLowercaseWord(lastToken);
    addFeature(candidate, 'partOfName');
    if (isLowercase || getFirstDate(span)?.type === 'offset') addFeature(candidate, 'commonWord');
  }
  if (hasCue(candidate, CUES.timingLabel | CUES.appointment)) addFeature(candidate, 'labelled');
  if (hasTime(line)) addFeature(candidate, 'timeOnLine');
  else if (hasTime(line.above) || hasTime(line.below)) addFeature(candidate, 'timeOnAdjacentLine');
  if (isInProse(candidate)) addFeature(candidate, 'prose');
  const previousText = getTokenText(line.tokens, span.startIndex - 1);
  if (hasCue(candidate, CUES.deadline) || DEADLINE_PREPOSITIONS.has(previousText)) addFeature(candidate, 'deadline');
  else if ((candidate.cues & PROMOTED_DETAIL_CUES) === PROMOTED_DETAIL_CUES) addFeature(candidate, 'promotion');
  if (hasCue(candidate, CUES.openingHours) && isDayName(span)) addFeature(candidate, 'openingHours');
}

/** Returns the dates, weekdays and recurrences in `lines`, the most likely day of the event first. */
export function rankDates(lines: readonly AnnotatedLine[], page: Page, currentYear: number): DateCandidate[] {
  const candidates: DateCandidate[] = [];
  for (const { line, span, cues } of listMentions(lines, isDateSpan)) {
    const candidate: DateCandidate = { weights: DATE_WEIGHTS, score: 0, features: [], line, span, cues };
    addFormFeatures(candidate, currentYear);
    addContextFeatures(candidate, page);
    insertRanked(candidates, candidate);
  }
  return candidates;
}
