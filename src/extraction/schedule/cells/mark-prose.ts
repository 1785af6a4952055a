import { type Cell, hasDay, hasText, hasTime } from './cell';
import { TOKEN_FORMS } from './token-forms';
import { countTextTokens } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { getFirstText, getLastText, hasOpenEnding, isLowercaseWord } from '../../annotation/line-text';
import { isFunctionWord } from '../../annotation/phrase';
import type { Token } from '../../grammar/token';
import { getWidth } from '../../layout/geometry';
import { isParagraphContinuation, isSameRow } from '../../layout/grouping';
import { findLineBelow } from '../../layout/neighbors';
import { TALK_TITLE_OPENINGS } from '../../locales/en/schedule/entry-words';
import { countMatches } from '../collections';

const MIN_SENTENCE_WORD_COUNT = 7;
/** Capitals hide the difference between a sentence and a title, which leaves the length. */
const MIN_CAPITALS_WORD_COUNT = 10;
const MIN_LOWERCASE_RATIO = { sentenceForm: 0.3, otherForm: 0.5 };
const MIN_SENTENCE_TOKEN_COUNT = 3;
const SENTENCE_ENDINGS = ['!', '?', ':'];

/** A list item starts with its day or time, possibly after a bullet. */
function startsWithTiming({ daySpans, timeSpans, tokens }: Cell): boolean {
  if (daySpans.length + timeSpans.length === 0) return false;
  const firstIndex = tokens[0]?.kind === 'symbol' ? 1 : 0;
  return daySpans[0]?.startIndex === firstIndex || timeSpans[0]?.startIndex === firstIndex;
}

function countLowercaseWords({ tokens }: Cell): number {
  return countMatches(tokens, isLowercaseWord);
}

function hasLowercaseWord({ tokenForms }: Cell): boolean {
  return (tokenForms & TOKEN_FORMS.lowercaseWord) !== 0;
}

function hasSentenceWord(cell: Cell): boolean {
  return hasCue(cell, CUES.sentenceWord);
}

function isWordOrNumber({ kind }: Token): boolean {
  return kind !== 'symbol';
}

function continuesSentence(upper: Cell, lower: Cell): boolean {
  if (!isParagraphContinuation(upper, lower) || SENTENCE_ENDINGS.includes(getLastText(upper)) || !hasText(upper))
    return false;
  if (getLastText(upper) === '.')
    return getLastText(lower) === '.' && !startsWithTiming(lower) && upper.fieldSpans.length === 0;
  // A line of dates and times ends a sentence only after "on", or as the last words of a wrapped one.
  if (lower.phrases.length === 0 && hasDay(lower))
    return hasOpenEnding(upper) || (getLastText(lower) === '.' && !hasTime(lower));
  if (isFunctionWord(upper.tokens[upper.tokens.length - 1]) || isLowercaseWord(lower.tokens[0])) return true;
  if (lower.tokens[0]?.kind === 'symbol' || countLowercaseWords(upper) < 2) return false;
  // A line that had room for the next word has not wrapped.
  const nextWordWidth = (getWidth(lower) * ((lower.tokens[0]?.end ?? 0) + 3)) / lower.text.length;
  if (upper.right + nextWordWidth < lower.right) return false;
  if (upper.fieldSpans.length > 0 && !hasSentenceWord(upper)) return false;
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
    while (cells[index] !== lower) index++;
    if (isRowTitle(cells, index)) break;
  }
  return passage;
}

function isProse(lines: readonly Cell[]): boolean {
  const last = lines[lines.length - 1] as Cell;
  const hasVerb = lines.some(hasSentenceWord);
  // The period of "p.m." also ends a title.
  const hasPeriod =
    last.text.endsWith('.') && (getLastText(last) === '.' || lines.length > 1 || countLowercaseWords(last) > 2);
  if (hasVerb && (hasPeriod || last.text.endsWith('!'))) return true;
  const hasSentenceForm = getLastText(last) === '.' || (hasVerb && lines.length > 2);
  if (!hasSentenceForm && lines.length <= 2 && (!hasVerb || TALK_TITLE_OPENINGS.has(getFirstText(lines[0] as Cell))))
    return false;
  let wordCount = 0;
  let lowercaseCount = 0;
  for (const line of lines) {
    wordCount += countMatches(line.tokens, isWordOrNumber);
    lowercaseCount += countLowercaseWords(line);
  }
  const minRatio = hasSentenceForm ? MIN_LOWERCASE_RATIO.sentenceForm : MIN_LOWERCASE_RATIO.otherForm;
  return wordCount >= MIN_SENTENCE_WORD_COUNT && lowercaseCount >= minRatio * wordCount;
}

function isProseInCapitals({ tokens, fieldSpans, text }: Cell): boolean {
  if (tokens.length < MIN_CAPITALS_WORD_COUNT || fieldSpans.length > 0 || /[a-z]/.test(text)) return false;
  return countMatches(tokens, isWordOrNumber) >= MIN_CAPITALS_WORD_COUNT;
}

/** Sets `isProse` on the lines of running text. Their dates start no row, and their words title none. */
export function markProse(cells: readonly Cell[]): void {
  const visitedCells = new Set<Cell>();
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    if (cell.tokens.length < MIN_SENTENCE_TOKEN_COUNT || cell.phrases.length === 0) continue;
    if (cell.role !== null || countTextTokens(cell) < MIN_SENTENCE_TOKEN_COUNT || startsWithTiming(cell)) continue;
    if (!hasLowercaseWord(cell)) {
      cell.isProse ||= isProseInCapitals(cell);
    } else if (!visitedCells.has(cell)) {
      const passage = collectPassage(cells, index);
      if (isProse(passage)) for (const line of passage) line.isProse = true;
      if (passage.length > 1) for (const line of passage) visitedCells.add(line);
    }
  }
}
