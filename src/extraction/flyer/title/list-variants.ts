import type { Link } from './group-heading';
import { findEventName, removeOuterNoise, splitSubtitle } from './inner-titles';
import type { TitleCandidate } from './score-heading';
import { CUES, hasCue } from '../../annotation/cues';
import { createPhrase, type Phrase } from '../../annotation/phrase';

const VARIANT_WEIGHTS = {
  /** Per doubling of the score by which a link was decided. */
  linkMargin: -0.9,
  reversedLink: -0.5,
  /** The largest line of a heading can be an organizer's name or be misread. */
  linkedLinesOnly: -1,
  /** A picture or other text can separate two parts of the title. */
  joinedRival: -2,
  /** "Welcome to" can be part of the title. */
  addedIntroduction: -1.5,
  removedSubtitle: -1.2,
  removedNoise: -1.2,
  /** Only the words that end in an event noun. */
  eventName: -1.8,
};

export interface TitleVariant {
  phrases: Phrase[];
  score: number;
}

/** Returns the lines of a heading with the decision on one link reversed. An added line brings its own heading. */
function reverseLink(
  { phrases }: TitleCandidate,
  { phrase, isBelow }: Link,
  candidates: readonly TitleCandidate[],
): Phrase[] {
  const index = phrases.indexOf(phrase);
  if (index >= 0) return isBelow ? phrases.slice(0, index) : phrases.slice(index + 1);
  const added = candidates.find((other) => other.phrases.some(({ line }) => line === phrase.line))?.phrases ?? [phrase];
  return isBelow ? phrases.concat(added) : added.concat(phrases);
}

/** Returns the lines that `link` has added to a heading. */
function listLinkedPhrases({ phrases }: TitleCandidate, { phrase, isBelow }: Link): Phrase[] {
  const index = phrases.indexOf(phrase);
  if (index < 0) return [];
  return isBelow ? phrases.slice(index) : phrases.slice(0, index + 1);
}

function joinHeadings(first: readonly Phrase[], second: readonly Phrase[]): Phrase[] {
  return (first[0]?.line.top ?? 0) < (second[0]?.line.top ?? 0) ? first.concat(second) : second.concat(first);
}

function restoreIntroduction({ phrases }: TitleCandidate): Phrase[] {
  const first = phrases[0];
  const phrase = first && hasCue(first.line, CUES.invitation) && createPhrase(first.line, 0, first.endIndex);
  return phrase ? [phrase, ...phrases.slice(1)] : [];
}

/** Returns `heading` with text added or removed. Scores are relative to the unchanged heading. */
export function listVariants(heading: TitleCandidate, candidates: readonly TitleCandidate[]): TitleVariant[] {
  const weights = VARIANT_WEIGHTS;
  const variants: TitleVariant[] = [];
  const addVariant = (phrases: Phrase[], score: number): void => {
    if (phrases.length > 0) variants.push({ phrases, score });
  };
  for (const link of heading.links) {
    const marginScore = weights.linkMargin * Math.log2(1 + Math.abs(link.score));
    addVariant(reverseLink(heading, link, candidates), weights.reversedLink + marginScore);
    addVariant(listLinkedPhrases(heading, link), weights.linkedLinesOnly + marginScore);
  }
  for (const part of splitSubtitle(heading.phrases)) addVariant(part, weights.removedSubtitle);
  addVariant(removeOuterNoise(heading.phrases), weights.removedNoise);
  for (const { line, startIndex, endIndex } of heading.phrases) {
    const name = findEventName(line);
    if (name && name.endIndex - name.startIndex < endIndex - startIndex - 1) addVariant([name], weights.eventName);
  }
  addVariant(restoreIntroduction(heading), weights.addedIntroduction);
  const rival = heading === candidates[0] ? candidates[1] : undefined;
  if (rival) addVariant(joinHeadings(heading.phrases, rival.phrases), weights.joinedRival);
  return variants;
}
