import type { Segment } from './segment';
import { CONTENT_FEATURES, END_FEATURES, type FeatureMask, scoreFeatures, START_FEATURES } from './title-features';
import { CUES } from '../../annotation/cues';
import { countCharacters, type Phrase } from '../../annotation/phrase';

const LENGTH_WEIGHTS = {
  /** Per halving below `FULL_TITLE_LENGTH` characters. Logos and OCR noise are short. */
  shortText: -1.8,
  excessWord: -0.2,
  /** "Free Webinar" says less than the topic does. */
  formatOnly: -2.2,
};

const FULL_TITLE_LENGTH = 14;
const TYPICAL_WORD_COUNT = 7;
const MAX_FORMAT_WORD_COUNT = 2;
/** Two headings that share this fraction of the longer one's characters are one choice for the user. */
const MIN_DUPLICATE_OVERLAP = 0.93;

/** Consecutive segments, as a candidate for the title. */
export interface TitleCandidate {
  /** In reading order. */
  phrases: Phrase[];
  features: FeatureMask;
  characterCount: number;
  /** The log probability that the segments form one complete text. */
  linkScore: number;
  /** A log probability, up to a constant of the page. */
  score: number;
}

/** Scores `segments` as the whole title, or returns `null` below `minScore`. */
export function scoreHeading(segments: readonly Segment[], linkScore: number, minScore: number): TitleCandidate | null {
  const weights = LENGTH_WEIGHTS;
  const first = segments[0] as Segment;
  const last = segments[segments.length - 1] as Segment;
  let features = (first.features & START_FEATURES) | (last.features & END_FEATURES);
  let largest = first;
  let characterCount = 0;
  let wordCount = 0;
  for (const segment of segments) {
    features |= segment.features & CONTENT_FEATURES;
    characterCount += segment.characterCount;
    wordCount += segment.phrase.wordCount;
    if (segment.prominence > largest.prominence) largest = segment;
  }
  let score = linkScore + largest.prominence + scoreFeatures(features);
  if (characterCount < FULL_TITLE_LENGTH) score += weights.shortText * Math.log2(FULL_TITLE_LENGTH / characterCount);
  if (wordCount > TYPICAL_WORD_COUNT) score += weights.excessWord * (wordCount - TYPICAL_WORD_COUNT);
  if (wordCount <= MAX_FORMAT_WORD_COUNT && last.phrase.lastWordCues & CUES.format) score += weights.formatOnly;
  if (wordCount === 0 || score < minScore) return null;
  return { phrases: segments.map(({ phrase }) => phrase), features, characterCount, linkScore, score };
}

function hasNumber({ line, startIndex }: Phrase): boolean {
  return line.tokens[startIndex]?.kind === 'number';
}

export function isNearDuplicate(first: TitleCandidate, second: TitleCandidate): boolean {
  let sharedCount = 0;
  for (const phrase of first.phrases) if (second.phrases.includes(phrase)) sharedCount += countCharacters(phrase);
  return (
    sharedCount >= MIN_DUPLICATE_OVERLAP * Math.max(first.characterCount, second.characterCount) &&
    first.phrases.some(hasNumber) === second.phrases.some(hasNumber)
  );
}
