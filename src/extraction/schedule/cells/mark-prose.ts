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
const MIN_LOWERCASE_RATIO = { sentenceForm: 0.3, otherForm: 0.5 };
const MIN_SENTENCE_TOKEN_COUNT = 3;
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

function hasLowercaseWord({ tokens }: Cell): boolean {
  return tokens.some(isLowercaseWord);
}

function continuesSentence(upper: Cell, lower: Cell): boolean {
  if (!isParagraphContinuation(upper, lower) || SENTENCE_ENDINGS.includes(getLastText(upper)) || !hasText(upper))
    return false;
  if (getLastText(upper) === '.')
    return getLastText(lower) === '.' && !startsWithTiming(lower) && upper.fieldSpans.length === 0;
  if (isFunctionWord(upper.tokens[upper.tokens.length - 1]) || isLowercaseWord(lower.tokens[0])) return true;
  if (lower.tokens[0]?.kind === 'symbol' || countLowercaseWords(upper) < 2) return false;
  // A line that had room for the next word has not wrapped.
  const nextWordWidth = (getWidth(lower) * ((lower.tokens[0]?.end ?? 0) + 3)) / lower.text.length;
  if (upper.right + nextWordWidth < lower.right) return false;
  if (upper.fieldSpans.length > 0 && !hasCue(upper, CUES.sentenceWord)) return false;
  if (startsWithTiming(lower)) return lower.tokens.some((token) => token.text === '.');
  return hasLowercaseWord(lower) || lower.text.endsWith('.');
}

/** A capitalized line beside a date or a time is the title of another row. */
function isRowTitle(cells: readonly Cell[], index: number): boolean {
  const cell = cells[index] as Cell;
  return (
    cell.tokens[0]?.isCapitalized === true &&
    [cells[index - 1], cells[index + 1]].some(
      (other) => other && isSameRow(cell, other) && startsWithTiming(other) && !hasText(other),
    )
  );
}

/** Returns `cells[firstIndex]` with the lines over which its sentences continue. */
function collectPassage(cells: readonly Cell[], firstIndex: number): Cell[] {
  const passage: Cell[] = [];
  let index = firstIndex;
  for (let line = cells[index]; line; line = cells[index]) {
    passage.push(line);
    const lower = hasLowercaseWord(line) && findLineBelow(cells, index);
    if (!lower || !continuesSentence(line, lower)) break;
    index = cells.indexOf(lower, index);
    if (isRowTitle(cells, index)) break;
  }
  return passage;
}

function isProse(lines: readonly Cell[]): boolean {
  const last = lines[lines.length - 1] as Cell;
  let wordCount = 0;
  let lowercaseCount = 0;
  let hasVerb = false;
  for (const line of lines) {
    for (const token of line.tokens) if (token.kind !== 'symbol') wordCount++;
    lowercaseCount += countLowercaseWords(line);
    hasVerb ||= hasCue(line, CUES.sentenceWord);
  }
  if (hasVerb && /[.!]$/.test(last.text)) return true;
  if (wordCount < MIN_SENTENCE_WORD_COUNT) return false;
  const hasSentenceForm = getLastText(last) === '.' || (hasVerb && lines.length > 2);
  return hasSentenceForm
    ? lowercaseCount >= MIN_LOWERCASE_RATIO.sentenceForm * wordCount
    : lowercaseCount >= MIN_LOWERCASE_RATIO.otherForm * wordCount && (hasVerb || lines.length > 2);
}

function isProseInCapitals({ tokens, fieldSpans, text }: Cell): boolean {
  if (tokens.length < MIN_CAPITALS_WORD_COUNT || fieldSpans.length > 0 || /[a-z]/.test(text)) return false;
  return tokens.filter(({ kind }) => kind !== 'symbol').length >= MIN_CAPITALS_WORD_COUNT;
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
    if (cell.phrases.length === 0) return;
    if (statesOpeningHours(cell)) {
      cell.isProse = true;
      cell.cues |= CUES.openingHours;
    }
    if (
      cell.role !== null ||
      countTextTokens(cell) < MIN_SENTENCE_TOKEN_COUNT ||
      startsWithTiming(cell) ||
      visitedCells.has(cell)
    )
      return;
    if (!hasLowercaseWord(cell)) {
      cell.isProse ||= isProseInCapitals(cell);
      return;
    }
    const passage = collectPassage(cells, index);
    if (isProse(passage)) for (const line of passage) line.isProse = true;
    if (passage.length > 1) for (const line of passage) visitedCells.add(line);
  });
}
