import { listVariants, type TitleVariant } from './list-variants';
import type { TitleCandidate } from './score-heading';
import { endsOpen, isBoilerplate, isConnective, isSentence, hasEventHeadNoun, startsOpen } from './title-phrases';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { insertRanked } from '../../scoring';

const ALTERNATIVE_WEIGHTS = {
  rival: 0.7,
  /** Per doubling of the score by which a rival trails the title. */
  rivalMargin: -1.1,
  /** Per better form of the same heading: if one form is wrong, the others tend to be wrong too. */
  sameHeading: -0.5,
  eventNoun: 0.8,
  oneWord: -0.6,
  excessWord: -0.3,
  sentence: -1.3,
  boilerplate: -2,
  incomplete: -4,
};

const TYPICAL_WORD_COUNT = 7;
/** Review shows every alternative, so an implausible one is worse than none. */
const MIN_ALTERNATIVE_SCORE = -3;

function scoreForm(phrases: readonly Phrase[]): number {
  const weights = ALTERNATIVE_WEIGHTS;
  const first = phrases[0];
  const last = phrases[phrases.length - 1];
  if (!first || !last || phrases.every(isBoilerplate)) return -Infinity;
  const wordCount = phrases.reduce((sum, phrase) => sum + phrase.wordCount, 0);
  let score = weights.excessWord * Math.max(0, wordCount - TYPICAL_WORD_COUNT);
  if (wordCount <= 1) score += weights.oneWord;
  if (startsOpen(first) || isConnective(last) || endsOpen(last)) score += weights.incomplete;
  if (isBoilerplate(first) || isBoilerplate(last)) score += weights.boilerplate;
  if (wordCount > 1 && phrases.some(hasEventHeadNoun)) score += weights.eventNoun;
  if (isSentence(first) || isSentence(last)) score += weights.sentence;
  return score;
}

/** Returns the most likely titles other than `title`: its variants, and the other `candidates` with theirs. */
export function listAlternatives(
  title: TitleCandidate,
  candidates: readonly TitleCandidate[],
  locationLines: readonly AnnotatedLine[],
): Phrase[][] {
  const weights = ALTERNATIVE_WEIGHTS;
  // A name that is the venue by its position alone can be the title instead.
  const isLocation = ({ line }: Phrase): boolean =>
    locationLines.includes(line) &&
    (hasCue(line, VENUE_NOUN_CUES) || line.spans.length > 0) &&
    !title.phrases.some((part) => part.line === line);
  const alternatives: TitleVariant[] = [];
  for (const heading of candidates) {
    const isRival = heading !== title;
    const headingScore = isRival ? weights.rival + weights.rivalMargin * Math.log2(1 + title.score - heading.score) : 0;
    if (headingScore + weights.eventNoun < MIN_ALTERNATIVE_SCORE) break;
    const variants = listVariants(heading, candidates);
    if (isRival) variants.push({ phrases: heading.phrases, score: 0 });
    const forms: TitleVariant[] = [];
    for (const { phrases, score } of variants) {
      if (headingScore + score + weights.eventNoun < MIN_ALTERNATIVE_SCORE || phrases.some(isLocation)) continue;
      insertRanked(forms, { phrases, score: headingScore + score + scoreForm(phrases) });
    }
    forms.forEach(({ phrases, score }, rank) => {
      if (score >= MIN_ALTERNATIVE_SCORE)
        insertRanked(alternatives, { phrases, score: score + weights.sameHeading * rank });
    });
  }
  return alternatives.map(({ phrases }) => phrases);
}
