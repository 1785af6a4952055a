import type { Link } from './group-heading';
import { findEventName, removeOuterNoise, splitSubtitle } from './inner-titles';
import type { TitleCandidate } from './score-heading';
import { endsOpen, isBoilerplate, isConnective, isSentence } from './title-phrases';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { createPhrase, type Phrase } from '../../annotation/phrase';
import { getTokenText } from '../../grammar/token';
import { CONTINUATIONS } from '../../locales/en/annotation/connective-words';
import { insertRanked } from '../../scoring';

const ALTERNATIVE_WEIGHTS = {
  /** Per doubling of the score by which a link was decided, or by which a rival trails. */
  margin: -1.1,
  rival: 0.7,
  addedLines: -0.5,
  removedLines: -0.5,
  /** "Welcome to" can be part of the title. */
  addedIntroduction: -1.5,
  removedSubtitle: -1.7,
  removedNoise: -1.2,
  /** Only the words that end in an event noun. */
  eventName: -1.8,
  eventNoun: 0.7,
  oneWord: -0.6,
  sentence: -1.3,
  incomplete: -4,
};

/** Review shows every alternative, so an implausible one is worse than none. */
const MIN_ALTERNATIVE_SCORE = -3;

interface Alternative {
  phrases: Phrase[];
  score: number;
}

/** Returns the lines of `title` with the decision on `link` reversed. An added line brings its own heading. */
function reverseLink(
  { phrases }: TitleCandidate,
  { phrase, isBelow }: Link,
  rivals: readonly TitleCandidate[],
): Phrase[] {
  const index = phrases.indexOf(phrase);
  if (index >= 0) return isBelow ? phrases.slice(0, index) : phrases.slice(index + 1);
  const added = rivals.find((rival) => rival.phrases.some(({ line }) => line === phrase.line))?.phrases ?? [phrase];
  return isBelow ? phrases.concat(added) : added.concat(phrases);
}

function restoreIntroduction({ phrases }: TitleCandidate): Phrase[] {
  const first = phrases[0];
  const phrase = first && hasCue(first.line, CUES.invitation) && createPhrase(first.line, 0, first.endIndex);
  return phrase ? [phrase, ...phrases.slice(1)] : [];
}

function scoreMargin(margin: number): number {
  return ALTERNATIVE_WEIGHTS.margin * Math.log2(1 + Math.abs(margin));
}

function scoreForm(first: Phrase, last: Phrase): number {
  const weights = ALTERNATIVE_WEIGHTS;
  let score = 0;
  const startsOpen = CONTINUATIONS.has(getTokenText(first.line.tokens, first.startIndex));
  if (startsOpen || isConnective(last) || endsOpen(last)) score += weights.incomplete;
  if (first === last && first.wordCount <= 1) score += weights.oneWord;
  if ((first.cues | last.cues) & CUES.eventNoun) score += weights.eventNoun;
  if (isSentence(first) || isSentence(last)) score += weights.sentence;
  return score;
}

/** Returns the most likely other titles: `title` with text added or removed, and its `rivals`. */
export function listAlternatives(
  title: TitleCandidate,
  rivals: readonly TitleCandidate[],
  locationLines: readonly AnnotatedLine[],
): Phrase[][] {
  const weights = ALTERNATIVE_WEIGHTS;
  const alternatives: Alternative[] = [];
  const addAlternative = (phrases: Phrase[], score: number): void => {
    const first = phrases[0];
    const last = first && phrases[phrases.length - 1];
    if (!first || !last || isBoilerplate(first) || isBoilerplate(last)) return;
    if (locationLines.includes(first.line) && !title.phrases.some(({ line }) => line === first.line)) return;
    const alternative = { phrases, score: score + scoreForm(first, last) };
    if (alternative.score >= MIN_ALTERNATIVE_SCORE) insertRanked(alternatives, alternative);
  };
  for (const link of title.links) {
    addAlternative(
      reverseLink(title, link, rivals),
      scoreMargin(link.score) + (link.score > 0 ? weights.removedLines : weights.addedLines),
    );
  }
  for (const part of splitSubtitle(title.phrases)) addAlternative(part, weights.removedSubtitle);
  addAlternative(removeOuterNoise(title.phrases), weights.removedNoise);
  for (const { line, startIndex, endIndex } of title.phrases) {
    const name = findEventName(line);
    if (name && name.endIndex - name.startIndex < endIndex - startIndex - 1) addAlternative([name], weights.eventName);
  }
  addAlternative(restoreIntroduction(title), weights.addedIntroduction);
  for (const rival of rivals) addAlternative(rival.phrases, scoreMargin(title.score - rival.score) + weights.rival);
  return alternatives.map(({ phrases }) => phrases);
}
