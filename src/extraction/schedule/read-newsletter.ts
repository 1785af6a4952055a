import { type Cell, hasDate, hasText, hasTime, hasWord } from './cells/cell';
import { isEventDate } from './cells/classify-dates';
import { hasCalendarDate } from './timing/day-spans';
import type { Reason } from '../../domain/field-evidence';
import { CUES, hasCue } from '../annotation/cues';
import { formatName } from '../annotation/format-name';
import { getLineSpan } from '../annotation/line-text';
import { containsCue, matchCues } from '../annotation/match-cues';
import { createField } from '../extracted-field';
import { isDaySpan } from '../grammar/span';
import { tokenizeLine } from '../grammar/tokenize-line';
import { getHorizontalGap } from '../layout/geometry';
import { groupParagraphs } from '../layout/grouping';
import { joinProseLines } from '../layout/join-lines';
import { getLineGap } from '../layout/line-metrics';
import type { Page, PageLine } from '../layout/page';
import {
  ANNOUNCING_WORDS,
  isPastTense,
  NEWSLETTER_WORDS,
  SECTION_HEADING_WORDS,
} from '../locales/en/schedule/newsletter-words';
import { formatEpochDay } from '../resolution/calendar-math';
import type { Reference } from '../resolution/reference';
import { resolveDate } from '../resolution/resolve-date';
import { extractProseEvents } from '../text/extract-text-events';
import type { ExtractedEvent, ExtractionContext } from '../types';

const MAX_HEADING_TOKEN_COUNT = 8;
/** Multiple of the text height. */
const MAX_ARTICLE_GAP = 1.6;
/** A date in the masthead is the day of issue if it is at most this long ago. */
const MAX_ISSUE_AGE_DAY_COUNT = 45;
/** A longer paragraph is divided at a sentence end, because each event costs time in proportion to its paragraph. */
const MAX_PARAGRAPH_LINE_COUNT = 20;
const MIN_LISTED_EVENT_COUNT = 3;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
/** Prose also mentions opening hours and last month's events. A yearless past date resolves to a distant one. */
const NON_EVENT_REASONS: (Reason['code'] | undefined)[] = ['date-missing', 'date-approximate', 'date-distant'];

/** An article is a run of prose lines, with the line above them as its heading. */
function continuesArticle(upper: Cell, lower: Cell): boolean {
  return lower.isProse && getHorizontalGap(upper, lower) < 0 && getLineGap(upper, lower) <= MAX_ARTICLE_GAP;
}

/** Returns the context in which "this Friday" counts from the day of issue. */
function getIssueContext(cells: readonly Cell[], reference: Reference): ExtractionContext {
  const { context, today } = reference;
  const masthead = cells.slice(
    0,
    cells.findIndex((cell) => cell.isProse),
  );
  const span = masthead.flatMap((cell) => cell.daySpans).find(hasCalendarDate);
  if (span?.kind !== 'date') return context;
  const { epochDay } = resolveDate(span.value, reference, today - MAX_ISSUE_AGE_DAY_COUNT);
  const isRecent = epochDay < today && epochDay >= today - MAX_ISSUE_AGE_DAY_COUNT;
  return isRecent ? { ...context, now: `${formatEpochDay(epochDay)}T00:00` } : context;
}

/** Returns whether the sentence of `line` that dates `event` reports something that has happened. */
function isReport({ tokens }: Pick<PageLine, 'tokens'>, event: ExtractedEvent): boolean {
  const timingStart = event.fields.start.spans[0]?.start ?? 0;
  const words = tokens.filter((token) => token.start < timingStart).map((token) => token.text);
  const sentence = words.slice(Math.max(words.lastIndexOf('.'), words.lastIndexOf('!'), words.lastIndexOf('?')) + 1);
  return sentence.some(isPastTense) && !sentence.some((word) => ANNOUNCING_WORDS.has(word));
}

/** "Read every night" is advice rather than an event. */
function isHabit({ recurrence, allDay }: ExtractedEvent): boolean {
  return recurrence?.until === null && (allDay || recurrence.frequency === 'daily' || recurrence.weekdays.length > 3);
}

/** "Sign up by May 3" is a note on the event of its article. */
function isBareDeadline({ title }: ExtractedEvent): boolean {
  const tokenCues = matchCues(tokenizeLine(title));
  return tokenCues.length > 0 && tokenCues.every((cues) => cues & CUES.deadline);
}

function mentionsDay({ spans }: Cell): boolean {
  return spans.some((span) => isDaySpan(span) || span.kind === 'period');
}

function hasProseDay(cell: Cell): boolean {
  return !hasCue(cell, CUES.openingHours) && cell.spans.some(isDaySpan);
}

function applyHeading(event: ExtractedEvent, heading: Cell): ExtractedEvent {
  const spans = [getLineSpan(heading)];
  const title = createField({ spans, alternatives: event.title ? [event.title] : [], trace: ['articleHeading'] });
  return { ...event, title: formatName(heading.text.replace(/[\s:]+$/, '')), fields: { ...event.fields, title } };
}

function isEventHeading(cell: Cell): boolean {
  const isShortText = hasText(cell) && cell.fieldSpans.length === 0 && cell.tokens.length <= MAX_HEADING_TOKEN_COUNT;
  return isShortText && !cell.isProse && !hasWord(cell, SECTION_HEADING_WORDS) && !hasWord(cell, NEWSLETTER_WORDS);
}

function splitLongParagraph(lines: readonly Cell[]): Cell[][] {
  const parts: Cell[][] = [];
  let part: Cell[] = [];
  for (const line of lines) {
    if (part.length === 0) parts.push(part);
    if (part.push(line) >= MAX_PARAGRAPH_LINE_COUNT && line.text.endsWith('.')) part = [];
  }
  return parts;
}

function readParagraph(page: Page, lines: Cell[], context: ExtractionContext): ExtractedEvent[] {
  if (!lines.some(mentionsDay)) return [];
  const text = joinProseLines(page, lines);
  return extractProseEvents(text, context, { isPhoto: true }).filter(
    (event) =>
      !NON_EVENT_REASONS.includes(event.fields.start.reason?.code) && !isHabit(event) && !isReport(text, event),
  );
}

function readArticle(page: Page, article: Cell[], context: ExtractionContext): ExtractedEvent[] {
  const heading = article[0];
  const events = groupParagraphs(article.filter((cell) => cell.isProse))
    .flatMap(splitLongParagraph)
    .flatMap((lines) => readParagraph(page, lines, context));
  if (!heading || events.length === 0 || !isEventHeading(heading)) return events;
  return events.map((event) => (events.length === 1 || !event.title ? applyHeading(event, heading) : event));
}

/**
 * The sentences of a flyer describe its one event. They announce events of their own in a newsletter, beside a list, or
 * on a page with no other date.
 */
function hasAnnouncements(cells: readonly Cell[], listedEventCount: number): boolean {
  const sentences = cells.filter((cell) => cell.isProse && mentionsDay(cell));
  if (sentences.length === 0) return false;
  if (cells.some((cell) => !cell.isProse && hasWord(cell, NEWSLETTER_WORDS))) return true;
  if (listedEventCount > 0)
    return listedEventCount >= MIN_LISTED_EVENT_COUNT && sentences.some((cell) => hasTime(cell) && isEventDate(cell));
  return sentences.filter(hasProseDay).length > 1 && !cells.some((cell) => !cell.isProse && hasDate(cell));
}

/** Returns the events that the sentences among `cells` announce, other than on the days of `listedEvents`. */
export function readNewsletter(
  page: Page,
  cells: readonly Cell[],
  listedEvents: readonly ExtractedEvent[],
  reference: Reference,
): ExtractedEvent[] {
  if (!hasAnnouncements(cells, listedEvents.length)) return [];

  const context = getIssueContext(cells, reference);
  const today = formatEpochDay(reference.today);
  const listedDays = new Set(listedEvents.map((event) => event.start.slice(0, DATE_LENGTH)));
  const events = groupParagraphs(cells, continuesArticle)
    .flatMap((article) => readArticle(page, article, context))
    .filter((event) => !isBareDeadline(event))
    .filter(
      ({ start, end, recurrence }) =>
        (end >= today || recurrence !== null) && !listedDays.has(start.slice(0, DATE_LENGTH)),
    );
  const eventDays = new Set(
    events
      .filter((event) => !containsCue(tokenizeLine(event.title), CUES.deadline))
      .map((event) => event.start.slice(0, DATE_LENGTH)),
  );
  return listedDays.size + eventDays.size > 1 ? events : [];
}
