import { isPersonName } from './is-person-name';
import { getVenueLikelihood } from './venue-likelihood';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import {
  getFirstText,
  getLastText,
  hasOpenEnding,
  isContinuation,
  isLowercaseWord,
  isUppercase,
} from '../../annotation/line-text';
import type { Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { estimateFontSize } from '../../layout/font-size';
import { getHorizontalGap } from '../../layout/geometry';
import { getLineGap } from '../../layout/line-metrics';
import { ARTICLES, PLACEHOLDERS } from '../../locales/en/annotation/connective-words';
import { DETAIL_PHRASES, TEACHER_TITLES, VENUE_PREFIX } from '../../locales/en/schedule/entry-words';
import { EMPTY_ROW_PHRASES } from '../../locales/en/schedule/non-event-words';
import { HONORIFICS } from '../../locales/en/schedule/speaker-words';
import type { Cell } from '../cells/cell';

/** Multiple of the text height. */
const MAX_WRAPPED_GAP = 0.6;

/** A line of this many characters has probably reached the margin. */
const MIN_FULL_LINE_LENGTH = 55;
const VENUE_CUES = VENUE_NOUN_CUES | CUES.onlineVenue;
const MAX_HEIGHT_RATIO = 1.35;
const MAX_FONT_SIZE_RATIO = 1.06;
/** The error of an estimated font size, which matters most on short lines. */
const WIDTH_ERROR_CHARACTER_COUNT = 0.8;

function getSizeRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

function hasSameFont(upper: Cell, lower: Cell): boolean {
  return (
    getSizeRatio(upper.textHeight, lower.textHeight) <= MAX_HEIGHT_RATIO &&
    isUppercase(upper) === isUppercase(lower) &&
    getSizeRatio(estimateFontSize(upper), estimateFontSize(lower)) <=
      MAX_FONT_SIZE_RATIO + WIDTH_ERROR_CHARACTER_COUNT / Math.min(upper.text.length, lower.text.length)
  );
}

function hasConnective(upper: Cell, lower: Cell): boolean {
  const lastText = getLastText(upper);
  if (lastText === "'s") return lower.fieldSpans.length === 0;
  return lastText === ',' || hasOpenEnding(upper) || isContinuation(lower);
}

/** Returns whether `opening`, the first phrase of `cell`, starts like a remark, a person, a quantity or a new name. */
function startsNewSegment(cell: Cell, opening: Phrase): boolean {
  const { tokens } = cell;
  const first = tokens[0];
  if (!first || opening.startIndex > 0) return true;
  if (first.kind === 'number') return tokens.length > 1;
  return (
    (first.isCapitalized && ARTICLES.has(first.text) && !isUppercase(cell)) ||
    DETAIL_PHRASES.startsAt(tokens, 0) ||
    EMPTY_ROW_PHRASES.startsAt(tokens, 0) ||
    TEACHER_TITLES.has(first.text) ||
    (tokens.length === 1 && PLACEHOLDERS.has(first.text)) ||
    hasCue(opening, CUES.person) ||
    isPersonName(opening) ||
    (VENUE_PREFIX.test(cell.text) && getVenueLikelihood(opening) > 0)
  );
}

/** Returns whether `lower` starts after a complete name. One plain word completes "Dr. Ana". */
function followsPersonName(ending: Phrase, lower: Cell): boolean {
  if (ending.endIndex < ending.line.tokens.length || !lower.tokens[0]?.isCapitalized || !isPersonName(ending))
    return false;
  const lacksSurname = ending.wordCount === 2 && HONORIFICS.has(getFirstText(ending.line));
  return !lacksSurname || lower.tokens.length > 1 || lower.cues !== 0;
}

/** Returns whether a venue ends with `ending` or starts with `opening`. */
function hasVenueBoundary(ending: Phrase, opening: Phrase): boolean {
  if (hasRoom(ending) || hasRoom(opening) || (opening.endIndex > 1 && opening.lastWordCues & VENUE_CUES)) return true;
  return (ending.line.fieldSpans.length > 0 || opening.lowercaseCount > 0) && getVenueLikelihood(ending) === 1;
}

/** Returns whether the text that ends `upper` continues at the start of `lower`. */
export function isWrappedLine(upper: Cell, lower: Cell): boolean {
  const ending = upper.phrases[upper.phrases.length - 1];
  const opening = lower.phrases[0];
  if (!ending || !opening || upper.isProse !== lower.isProse || upper.role !== lower.role) return false;
  if (upper.fieldSpans.some((span) => span.startIndex >= ending.endIndex)) return false;
  if ((lower.fieldSpans[0]?.startIndex ?? Infinity) < opening.startIndex) return false;
  if (getHorizontalGap(upper, lower) >= 0 || getLineGap(upper, lower) > MAX_WRAPPED_GAP) return false;
  const startsLowercase = isLowercaseWord(lower.tokens[0]);
  if (followsPersonName(ending, lower)) return false;
  if (hasConnective(upper, lower)) return true;
  if (startsNewSegment(lower, opening)) return false;
  if (startsLowercase) return getSizeRatio(upper.textHeight, lower.textHeight) <= MAX_HEIGHT_RATIO;
  if (lower.fieldSpans.length > 0 || (upper.role === null && hasVenueBoundary(ending, opening))) return false;
  const canWrap =
    upper.fieldSpans.length === 0 || lower.tokens.length <= 2 || upper.text.length >= MIN_FULL_LINE_LENGTH;
  return canWrap && hasSameFont(upper, lower);
}
