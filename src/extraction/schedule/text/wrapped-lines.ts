import { CUES, hasCue } from '../../flyer/cue-kinds';
import { getLineGap } from '../../flyer/flyer';
import { hasRoom } from '../../flyer/location/venue-phrases';
import { getFirstText, getLastText } from '../../flyer/phrase';
import { getHorizontalGap } from '../../layout/geometry';
import { ARTICLES, CONTINUATIONS, OPEN_ENDINGS, PLACEHOLDERS } from '../../locales/en/flyer/connective-words';
import { EMPTY_ROW_PHRASES } from '../../locales/en/schedule/non-event-words';
import { DETAIL_PHRASES, VENUE_PREFIX } from '../../locales/en/schedule/schedule-words';
import type { Cell } from '../cells/cell';
import { estimateFontSize } from './font-size';
import { getVenueLikelihood } from './venue-likelihood';

/** Multiple of the text height. */
const MAX_WRAPPED_GAP = 0.6;

/** A line of this many characters has probably reached the margin. */
const MIN_FULL_LINE_LENGTH = 55;
const VENUE_CUES = CUES.venueNoun | CUES.weakVenueNoun | CUES.onlineVenue;
const MAX_HEIGHT_RATIO = 1.35;
const MAX_FONT_SIZE_RATIO = 1.06;
/** The error of an estimated font size, which matters most on short lines. */
const WIDTH_ERROR_CHARACTER_COUNT = 0.8;

function getSizeRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

function isUppercase({ text }: Cell): boolean {
  return text === text.toUpperCase();
}

function hasSameFont(upper: Cell, lower: Cell): boolean {
  return (
    getSizeRatio(upper.textHeight, lower.textHeight) <= MAX_HEIGHT_RATIO &&
    isUppercase(upper) === isUppercase(lower) &&
    getSizeRatio(estimateFontSize(upper), estimateFontSize(lower)) <=
      MAX_FONT_SIZE_RATIO + WIDTH_ERROR_CHARACTER_COUNT / Math.min(upper.text.length, lower.text.length)
  );
}

/** Returns whether the text that ends `upper` continues at the start of `lower`. */
export function isWrappedLine(upper: Cell, lower: Cell): boolean {
  const ending = upper.phrases[upper.phrases.length - 1];
  const opening = lower.phrases[0];
  if (!ending || !opening || upper.isProse !== lower.isProse || upper.role !== lower.role) return false;
  if (upper.fieldSpans.some((span) => span.startIndex >= ending.endIndex)) return false;
  if ((lower.fieldSpans[0]?.startIndex ?? Infinity) < opening.startIndex) return false;
  if (getHorizontalGap(upper, lower) >= 0 || getLineGap(upper, lower) > MAX_WRAPPED_GAP) return false;
  if (
    getLastText(upper) === ',' ||
    (OPEN_ENDINGS.has(getLastText(upper)) && (getLastText(upper) !== "'s" || lower.fieldSpans.length === 0)) ||
    CONTINUATIONS.has(getFirstText(lower))
  )
    return true;
  if (
    opening.startIndex > 0 ||
    (lower.tokens[0]?.isCapitalized && ARTICLES.has(getFirstText(lower)) && !isUppercase(lower)) ||
    DETAIL_PHRASES.startsAt(lower.tokens, 0) ||
    EMPTY_ROW_PHRASES.startsAt(lower.tokens, 0) ||
    hasCue(opening, CUES.person)
  )
    return false;
  if (lower.tokens[0]?.kind === 'number' && lower.tokens.length > 1) return false;
  if (VENUE_PREFIX.test(lower.text) && getVenueLikelihood(opening) > 0) return false;
  if (lower.tokens.length === 1 && PLACEHOLDERS.has(getFirstText(lower))) return false;
  const startsLowercase = lower.tokens[0]?.kind === 'word' && !lower.tokens[0].isCapitalized;
  if (startsLowercase) return getSizeRatio(upper.textHeight, lower.textHeight) <= MAX_HEIGHT_RATIO;
  const endsVenue =
    upper.role === null && (hasRoom(ending) || (upper.fieldSpans.length > 0 && getVenueLikelihood(ending) === 1));
  const isVenueLine =
    lower.role === null && (hasRoom(opening) || (opening.endIndex > 1 && (opening.lastWordCues & VENUE_CUES) !== 0));
  return (
    !isVenueLine &&
    !endsVenue &&
    lower.fieldSpans.length === 0 &&
    (upper.fieldSpans.length === 0 || lower.tokens.length <= 2 || upper.text.length >= MIN_FULL_LINE_LENGTH) &&
    hasSameFont(upper, lower)
  );
}
