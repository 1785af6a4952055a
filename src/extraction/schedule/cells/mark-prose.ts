import { type Cell, hasText, hasWord } from './cell';
import { countTextTokens } from '../../annotation/annotated-line';
import { combineCues, CUES, hasCue } from '../../annotation/cues';
import { getLastText, isLowercaseWord } from '../../annotation/line-text';
import { isFunctionWord } from '../../annotation/phrase';
import { findSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { getWidth } from '../../layout/geometry';
import { isParagraphContinuation, isSameRow } from '../../layout/grouping';
import { findLineBelow } from '../../layout/neighbors';
import { OPENING_HOURS_WORDS } from '../../locales/en/schedule/heading-words';
import { hasCalendarDate } from '../timing/day-spans';

const MIN_SENTENCE_WORD_COUNT = 7;
/** Capitals hide the difference between a sentence and a title, which leaves the length. */
const MIN_CAPITALS_WORD_COUNT = 10;
const MIN_LOWERCASE_RATIO = 0.3;
const MIN_WRAPPED_TOKEN_COUNT = 3;
const MAX_TITLE_LINE_COUNT = 2;
/** Multiple of the text height. Text further from a date is in another column of the page. */
const MAX_ROW_GAP = 5;
const SENTENCE_ENDINGS = ['!', '?', ':'];

/** A list item starts with its day or time, possibly after a bullet. */
function startsWithTiming({ daySpans, timeSpans, tokens }: Cell): boolean {
  const firstIndex = tokens[0]?.kind === 'symbol' ? 1 : 0;
  return daySpans[0]?.startIndex === firstIndex || timeSpans[0]?.startIndex === firstIndex;
}

function countLowercaseWords({ tokens }: Cell): number {
  let wordCount = 0;
  for (const token of tokens) if (isLowercaseWord(token)) wordCount++;
  return wordCount;
}

function continuesSentence(upper: Cell, lower: Cell): boolean {
  if (upper.tokens.length < MIN_WRAPPED_TOKEN_COUNT || !isParagraphContinuation(upper, lower)) return false;
  if (getLastText(upper) === '.')
    return getLastText(lower) === '.' && !startsWithTiming(lower) && upper.fieldSpans.length === 0;
  if (SENTENCE_ENDINGS.includes(getLastText(upper)) || !hasText(upper) || countLowercaseWords(upper) === 0)
    return false;
  const first = lower.tokens[0];
  if (isFunctionWord(upper.tokens[upper.tokens.length - 1]) || isLowercaseWord(first)) return true;
  if (!hasText(lower) ? getLastText(lower) !== '.' : countLowercaseWords(lower) === 0 && !lower.text.endsWith('.'))
    return false;
  const nextWordWidth = (getWidth(lower) * ((first?.end ?? 0) + 3)) / lower.text.length;
  if (upper.right + nextWordWidth < lower.right || first?.kind === 'symbol' || countLowercaseWords(upper) < 2)
    return false;
  if (startsWithTiming(lower))
    return hasCue(upper, CUES.sentenceWord) && lower.tokens.some((token) => token.text === '.');
  return hasCue(upper, CUES.sentenceWord) || upper.fieldSpans.length === 0;
}

/** A capitalized line beside a date or a time is the title of another row. */
function startsRow(cell: Cell, neighbors: readonly (Cell | undefined)[]): boolean {
  return (
    cell.tokens[0]?.isCapitalized === true &&
    neighbors.some((other) => other && isSameRow(cell, other) && startsWithTiming(other) && !hasText(other))
  );
}

/** A sentence that is the only text of a dated row is its title. */
function isOnlyRowText(cells: readonly Cell[], index: number): boolean {
  const cell = cells[index];
  const timing = cells[index - 1];
  if (!cell || !timing || !startsRow(cell, [timing]) || cell.left - timing.right > MAX_ROW_GAP * cell.textHeight)
    return false;
  return ![cells[index - 2], cells[index + 1]].some((other) => other && isSameRow(cell, other) && hasText(other));
}

/** Returns `cells[firstIndex]` with the lines over which its sentences continue. */
function collectPassage(cells: readonly Cell[], firstIndex: number): Cell[] {
  const passage: Cell[] = [];
  let index = firstIndex;
  for (let line = cells[index]; line; line = cells[index]) {
    passage.push(line);
    const lower = findLineBelow(cells, index);
    if (!lower || !continuesSentence(line, lower)) break;
    index = cells.indexOf(lower, index);
    if (startsRow(lower, [cells[index - 1], cells[index + 1]])) break;
  }
  return passage;
}

function isProse(lines: readonly Cell[]): boolean {
  const first = lines[0];
  const last = lines[lines.length - 1];
  if (!first || !last || first.tokens.length < MIN_WRAPPED_TOKEN_COUNT || startsWithTiming(first)) return false;
  let wordCount = 0;
  let lowercaseCount = 0;
  for (const line of lines) {
    for (const token of line.tokens) if (token.kind !== 'symbol') wordCount++;
    lowercaseCount += countLowercaseWords(line);
  }
  const hasVerb = lines.some((line) => hasCue(line, CUES.sentenceWord));
  const hasPeriod = last.text.endsWith('.') && (getLastText(last) === '.' || hasVerb);
  if (lowercaseCount === 0)
    return wordCount >= MIN_CAPITALS_WORD_COUNT && first.fieldSpans.length === 0 && !/[a-z]/.test(first.text);
  if (hasVerb && (hasPeriod || getLastText(last) === '!')) return true;
  return (
    wordCount >= MIN_SENTENCE_WORD_COUNT &&
    lowercaseCount >= MIN_LOWERCASE_RATIO * wordCount &&
    (hasPeriod ||
      (hasVerb && lowercaseCount * 2 >= wordCount) ||
      (lines.length > 2 && (hasVerb || lowercaseCount * 2 >= wordCount)))
  );
}

/** "Open Tue-Sun", "Museum hours: 9-5". */
function statesOpeningHours(cell: Cell): boolean {
  const span = cell.daySpans[0] ?? cell.timeSpans[0];
  if (!span) return false;
  if (hasCalendarDate(span))
    return findSpan(cell.daySpans, 'weekdays')?.value.isRange === true && hasWord(cell, OPENING_HOURS_WORDS);
  const labelIndex = span.startIndex - (getTokenText(cell.tokens, span.startIndex - 1) === ':' ? 2 : 1);
  return (
    (combineCues(cell.tokenCues, 0, span.startIndex) & CUES.openingHours) !== 0 ||
    OPENING_HOURS_WORDS.has(getTokenText(cell.tokens, labelIndex))
  );
}

/**
 * Sets `isProse` on the lines of running text and on opening hours. Their dates start no row, and their words title
 * none.
 */
export function markProse(cells: readonly Cell[]): void {
  const visitedCells = new Set<Cell>();
  cells.forEach((cell, index) => {
    if (cell.role !== null || countTextTokens(cell) < MIN_WRAPPED_TOKEN_COUNT || visitedCells.has(cell)) return;
    const passage = collectPassage(cells, index);
    const hasSentences = isProse(passage) && !(passage.length <= MAX_TITLE_LINE_COUNT && isOnlyRowText(cells, index));
    for (const line of passage) {
      visitedCells.add(line);
      line.isProse ||= hasSentences;
    }
  });
  for (const cell of cells.filter(statesOpeningHours)) {
    cell.isProse = true;
    cell.cues |= CUES.openingHours;
  }
}
