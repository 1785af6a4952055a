import { confirmCellSpans, confirmTimingSpans } from './confirm-cell-spans';
import { listCellFieldSpans } from './list-cell-field-spans';
import { listPhrases } from './list-phrases';
import { getTokenForms } from './token-forms';
import { type AnnotatedLine, annotateLine, countTextTokens } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { replaceOverlaps } from '../../annotation/dotted-dates';
import { isClockSpan, listFieldSpans } from '../../annotation/field-spans';
import type { Phrase } from '../../annotation/phrase';
import type { PhraseSet } from '../../grammar/phrase-set';
import { confirmSpan, isDaySpan, isTimeSpan, type Span } from '../../grammar/span';
import type { Token } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import type { WordSet } from '../../grammar/word-set';
import { isSameRow } from '../../layout/grouping';
import type { PageLine } from '../../layout/page';
import { CONJUNCTIONS, RANGE_WORDS } from '../../locales/en/schedule/timing-words';
import { hasCalendarDate, removeRestatedWeekdays } from '../timing/day-spans';

export type ColumnRole =
  'timing' | 'end' | 'title' | 'category' | 'opponent' | 'homeTeam' | 'awayTeam' | 'location' | 'person' | 'other';

/** One line of a schedule, divided into its days, its times and its remaining text. */
export interface Cell extends AnnotatedLine {
  daySpans: Span[];
  timeSpans: Span[];
  phrases: Phrase[];
  /** A union of `TOKEN_FORMS` flags. */
  tokenForms: number;
  /** What the table header above the cell calls its column. */
  role: ColumnRole | null;
  /** The cell is a line of running text. */
  isProse: boolean;
}

export function createCell(line: PageLine): Cell {
  const cell = annotateLine(line) as Cell;
  cell.tokenForms = getTokenForms(cell.tokens);
  const { spans } = line;
  let hasTextTokens = spans.length === 0 || countTextTokens(cell) > 0;
  if (hasTextTokens && spans.length > 0) {
    cell.spans = confirmCellSpans(line);
    if (cell.spans !== spans) {
      cell.fieldSpans = listFieldSpans(cell);
      hasTextTokens = countTextTokens(cell) > 0;
    }
    if (hasTextTokens) cell.fieldSpans = listCellFieldSpans(cell);
  }
  const { fieldSpans } = cell;
  cell.daySpans = fieldSpans.length > 0 ? removeRestatedWeekdays(fieldSpans.filter(isDaySpan)) : fieldSpans;
  cell.timeSpans = fieldSpans.length > 0 ? fieldSpans.filter(isTimeSpan) : fieldSpans;
  cell.phrases = hasTextTokens ? listPhrases(cell) : [];
  cell.role = null;
  cell.isProse = false;
  return cell;
}

export function hasDay(cell: Cell): boolean {
  return cell.daySpans.length > 0;
}

/** Returns whether one of the days is a calendar date, rather than only a weekday. */
export function hasDate({ daySpans }: { daySpans: Span[] }): boolean {
  for (let index = 0; index < daySpans.length; index++) if (hasCalendarDate(daySpans[index] as Span)) return true;
  return false;
}

export function hasTime({ timeSpans }: { timeSpans: Span[] }): boolean {
  for (let index = 0; index < timeSpans.length; index++) if (isClockSpan(timeSpans[index] as Span)) return true;
  return false;
}

/** Returns whether `cell` displays a time at which an event can start. */
export function isSessionTime({ timeSpans, isProse, role }: Cell): boolean {
  return timeSpans.length > 0 && !isProse && role !== 'other' && timeSpans.some(isStartSpan);
}

export function isStartSpan({ kind }: Span): boolean {
  return kind === 'time' || kind === 'timeRange';
}

export function hasText({ phrases }: Cell): boolean {
  for (let index = 0; index < phrases.length; index++) if ((phrases[index] as Phrase).wordCount > 0) return true;
  return false;
}

export function isTitleCell(cell: Cell): boolean {
  return !cell.isProse && hasText(cell);
}

/** Returns whether one of `words` precedes the token at `endIndex`. */
export function hasWord({ tokens }: Cell, words: WordSet, endIndex = tokens.length): boolean {
  for (let index = 0; index < endIndex; index++) if (words.has((tokens[index] as Token).text)) return true;
  return false;
}

export function hasPhrase({ tokens }: Cell, phrases: PhraseSet): boolean {
  return phrases.occursIn(tokens);
}

/** Returns whether the whole of `phrase` is one of `phrases`. */
export function matchesPhrase({ line, startIndex, endIndex }: Phrase, phrases: PhraseSet): boolean {
  return phrases.findEnd(line.tokens, startIndex) >= endIndex;
}

/** Returns the members of `cells` that are not in `excludedCells`. */
export function excludeCells(cells: readonly Cell[], excludedCells: readonly Cell[]): Cell[] {
  if (excludedCells.length === 0) return cells.concat();
  const excluded = new Set<Cell>();
  for (const cell of excludedCells) excluded.add(cell);
  return cells.filter((cell) => !excluded.has(cell));
}

/** Returns the times that `cells` state for their event. Descriptions and secondary columns mention other times. */
export function listTimeSpans(cells: readonly Cell[]): Span[] {
  const spans: Span[] = [];
  for (const { timeSpans, isProse, role } of cells) {
    if (timeSpans.length > 0 && !isProse && role !== 'other') for (const span of timeSpans) spans.push(span);
  }
  return spans;
}

/** A description supplies the time only when no other line does. */
export function findEntryTimes(cells: readonly Cell[]): Span[] {
  const timeSpans = listTimeSpans(cells);
  if (timeSpans.length > 0) return timeSpans;
  return (
    cells.find((cell) => cell.isProse && hasTime(cell) && !hasCue(cell, CUES.openingHours | CUES.deadline))
      ?.timeSpans ?? []
  );
}

/** Returns the cell that follows `cells[index]` in its row, if it has a time and no day. */
export function findTimeBeside(cells: readonly Cell[], index: number): Cell | undefined {
  const next = cells[index + 1];
  return next && hasTime(next) && !hasDay(next) && isSameRow(cells[index] as Cell, next) ? next : undefined;
}

/** Returns where the first day or time of `cell` stands relative to its text. The entries of a list agree on it. */
export function getTimingPosition({ phrases, daySpans, timeSpans }: Cell): 'alone' | 'leading' | 'trailing' {
  const phrase = phrases[0];
  if (!phrase) return 'alone';
  const startIndex = Math.min(daySpans[0]?.startIndex ?? Infinity, timeSpans[0]?.startIndex ?? Infinity);
  return startIndex < phrase.startIndex ? 'leading' : 'trailing';
}

/** Reads `cell` again, given that its row or column holds days or times. */
export function createTimingCell(cell: Cell): Cell {
  const isUnambiguous = cell.fieldSpans.length > 0 || cell.spans.length === 0;
  return isUnambiguous ? cell : createCell({ ...cell, spans: confirmTimingSpans(cell) });
}

/** Returns `cells` with each key of `replacements` replaced by its value, or removed where that is `null`. */
export function replaceCells(cells: Cell[], replacements: Map<Cell, Cell | null>): Cell[] {
  if (replacements.size === 0) return cells;
  const newCells: Cell[] = [];
  for (const cell of cells) {
    const replacement = replacements.get(cell);
    if (replacement !== null) newCells.push(replacement ?? cell);
  }
  return newCells;
}

/** OCR reads icons and logos as one or two characters. A code, a name, a number or a connective is content. */
export function isContent({ text, isRotated, spans }: PageLine): boolean {
  if (text.length > 2) return !isRotated;
  return (
    text !== '0' &&
    (spans.length > 0 || /^[A-Z\d][A-Za-z\d]?$/.test(text) || RANGE_WORDS.has(text) || CONJUNCTIONS.has(text))
  );
}

/** Returns a span over the whole of `cell` for a day that follows from its position. */
export function createLineSpan({ lineIndex, text, tokens }: Cell, value: DateExpression, ruleId: string): Span {
  return {
    kind: 'date',
    value,
    lineIndex,
    start: 0,
    end: text.length,
    startIndex: 0,
    endIndex: tokens.length,
    isLatent: false,
    ruleId,
  };
}

export function getMaxTextHeight(cells: readonly Cell[]): number {
  let maxHeight = 0;
  for (const { textHeight } of cells) if (textHeight > maxHeight) maxHeight = textHeight;
  return maxHeight;
}

/** Returns `cell` with `span`, no longer latent, in place of the spans that it overlaps. */
export function confirmCellSpan(cell: Cell, span: Span): Cell {
  return createCell({ ...cell, spans: replaceOverlaps(cell.spans, confirmSpan(span)) });
}

/** Returns `cell` with its first `tokenCount` tokens read as the date `value`. */
export function replaceLeadingTokens(cell: Cell, tokenCount: number, value: DateExpression, ruleId: string): Cell {
  const span = {
    ...createLineSpan(cell, value, ruleId),
    endIndex: tokenCount,
    end: cell.tokens[tokenCount - 1]?.end ?? 0,
  };
  return confirmCellSpan(cell, span);
}

/** A lone time in the first line of a page is a phone's status bar. */
export function isStatusBarClock({ phrases, daySpans, timeSpans, text }: Cell, index: number): boolean {
  return index === 0 && phrases.length + daySpans.length === 0 && timeSpans[0]?.kind === 'time' && text.includes(':');
}
