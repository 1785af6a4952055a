import type { Link } from './group-heading';
import { splitSubtitle } from './inner-titles';
import type { TitleCandidate } from './rank-titles';
import { endsOpen, isBoilerplate, isConnective } from './title-phrases';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { getTokenText } from '../../grammar/token';
import { CONTINUATIONS } from '../../locales/en/flyer/connective-words';
import type { Phrase } from '../phrase';
import { rankCandidates } from '../scoring';

const ALTERNATIVE_WEIGHTS = {
  /** Per point of the link score that a variant overrules. */
  linkMargin: -0.8,
  /** Per point by which a rival trails the title. */
  rivalMargin: -0.45,
  addedLines: -0.5,
  removedLines: -0.7,
  removedSubtitle: -1.2,
  /** Only the rival says what kind of event it is. */
  suppliesEventNoun: 1,
  oneWord: -1,
  incomplete: -4,
};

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

function scoreForm(phrases: readonly Phrase[]): number {
  const first = phrases[0];
  const last = phrases[phrases.length - 1];
  if (!first || !last || isBoilerplate(first) || isBoilerplate(last)) return -Infinity;
  const isIncomplete =
    isConnective(last) || endsOpen(last) || CONTINUATIONS.has(getTokenText(first.line.tokens, first.startIndex));
  return (
    (isIncomplete ? ALTERNATIVE_WEIGHTS.incomplete : 0) +
    (first === last && first.wordCount <= 1 ? ALTERNATIVE_WEIGHTS.oneWord : 0)
  );
}

/** Returns the most likely other titles: `title` with text added or removed, and its `rivals`. */
export function listAlternatives(title: TitleCandidate, rivals: readonly TitleCandidate[]): Phrase[][] {
  const { linkMargin, rivalMargin, addedLines, removedLines, removedSubtitle, suppliesEventNoun } = ALTERNATIVE_WEIGHTS;
  const alternatives: { phrases: Phrase[]; score: number }[] = [];
  const addAlternative = (phrases: Phrase[], score: number): void => {
    const formScore = scoreForm(phrases);
    if (formScore > -Infinity) alternatives.push({ phrases, score: score + formScore });
  };
  for (const link of title.links) {
    addAlternative(
      reverseLink(title, link, rivals),
      linkMargin * Math.abs(link.score) + (link.score > 0 ? removedLines : addedLines),
    );
  }
  for (const part of splitSubtitle(title.phrases)) addAlternative(part, removedSubtitle);
  for (const { phrases, score, features } of rivals) {
    const bonus = features.eventNoun && !title.features.eventNoun ? suppliesEventNoun : 0;
    addAlternative(phrases, rivalMargin * (title.score - score) + bonus);
  }
  // Two alternatives can have the same text, and `assembleEvent` drops the duplicate.
  return rankCandidates(alternatives)
    .slice(0, MAX_ALTERNATIVE_COUNT + 1)
    .map(({ phrases }) => phrases);
}
