import { detectFeatures } from './detect-features';
import { isMisreadAmpersand, isSentence } from './phrase-roles';
import { type PageScale, scoreProminence } from './score-prominence';
import { type Boundary, findBoundary, findEventName, findIntroductionEnd, findTitlePhrase } from './split-title-text';
import type { FeatureMask } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { isContinuation, isUppercase } from '../../annotation/line-text';
import { countCharacters, createPhrase, type Phrase } from '../../annotation/phrase';
import { estimateFontSize } from '../../layout/font-size';

/** Keeps the search linear in the length of a line. */
const MAX_LINE_SEGMENT_COUNT = 8;

/** The smallest unit of a title: a line, or a part of one between two boundaries. */
export interface Segment {
  phrase: Phrase;
  features: FeatureMask;
  characterCount: number;
  /** The style and the prominence of its line. */
  fontSize: number;
  isUppercase: boolean;
  prominence: number;
  /** What separates it from the previous segment of its line. */
  boundary: Boundary | null;
  /** `undefined` until the search needs the link, and `null` without an adjacent segment. */
  previous: Link | null | undefined;
  next: Link | null | undefined;
  /** Every heading that contains it has been scored. */
  isSearched: boolean;
}

export interface Link {
  segment: Segment;
  /** Log probabilities that the two segments are one text, and that they are not. */
  joinScore: number;
  breakScore: number;
}

/** A line that consists of "&" has no word, yet joins the lines around it. */
function createConnectivePhrase(line: AnnotatedLine): Phrase {
  const counts = { wordCount: 1, functionWordCount: 1, lowercaseCount: 0 };
  return { line, startIndex: 0, endIndex: 1, cues: 0, lastWordCues: 0, ...counts };
}

/** Divides the text of `line` wherever a title can start or end. */
export function listSegments(line: AnnotatedLine, scale: PageScale): Segment[] {
  const segments: Segment[] = [];
  const linePhrase =
    (line.tokens.length === 1 && isContinuation(line)) || isMisreadAmpersand(line)
      ? createConnectivePhrase(line)
      : findTitlePhrase(line);
  if (!linePhrase) return segments;
  const isProse = hasCue(linePhrase, CUES.eventNoun) && linePhrase.lowercaseCount > 0 && isSentence(linePhrase);
  const text = (isProse && findEventName(linePhrase)) || linePhrase;
  const introductionEnd = findIntroductionEnd(line);
  const isUppercaseLine = isUppercase(line);
  const fontSize = line.isRotated ? line.textHeight : estimateFontSize(line);
  const prominence = scoreProminence(line, scale, fontSize);
  let { startIndex } = text;
  let boundary: Boundary | null = null;
  for (let index = startIndex + 1; index <= text.endIndex && segments.length < MAX_LINE_SEGMENT_COUNT; index++) {
    const isEnd = index === text.endIndex;
    const nextBoundary = isEnd ? null : findBoundary(text, index, introductionEnd);
    if (!isEnd && !nextBoundary) continue;
    const phrase = isEnd && startIndex === text.startIndex ? text : createPhrase(line, startIndex, index);
    if (!phrase) continue;
    segments[segments.length] = {
      phrase,
      features: detectFeatures(phrase, introductionEnd),
      characterCount: countCharacters(phrase),
      fontSize,
      isUppercase: isUppercaseLine,
      prominence,
      boundary,
      previous: undefined,
      next: undefined,
      isSearched: false,
    };
    startIndex = index;
    boundary = nextBoundary;
  }
  return segments;
}
