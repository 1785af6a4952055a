import { CUES, hasCue } from '../cue-kinds';
import type { FlyerLine } from '../flyer';
import { createPhrase, getFirstText, type Phrase, splitPhrases } from '../phrase';
import { ARTICLES } from '../../locales/en/flyer/connective-words';

const INTRODUCTIONS = CUES.invitation | CUES.titleLabel;

/** Returns the index after the last token of "X presents", "Join us for" or "Topic:", or 0 without such words. */
export function findIntroductionEnd(line: FlyerLine): number {
  if (!hasCue(line, INTRODUCTIONS)) return 0;
  let index = line.tokens.length;
  while (((line.tokenCues[index - 1] ?? 0) & INTRODUCTIONS) === 0) index--;
  return ARTICLES.has(line.tokens[index]?.text ?? '') ? index + 1 : index;
}

/** Returns the part of `line` that can be title text: its longest phrase after any introduction. */
export function findTitlePhrase(line: FlyerLine): Phrase | null {
  const startIndex = findIntroductionEnd(line);
  if (line.fieldSpans.length === 0) return createPhrase(line, startIndex, line.tokens.length);
  let longest: Phrase | null = null;
  for (const phrase of splitPhrases(line)) {
    const remainder = phrase.startIndex < startIndex ? createPhrase(line, startIndex, phrase.endIndex) : phrase;
    if (remainder && remainder.wordCount > (longest?.wordCount ?? 0)) longest = remainder;
  }
  return longest;
}

export function endsWithEventNoun(phrase: Phrase): boolean {
  return (phrase.lastWordCues & CUES.eventNoun) !== 0;
}

export function isSentence(phrase: Phrase): boolean {
  return phrase.lowercaseCount >= 3 || (phrase.wordCount >= 3 && hasCue(phrase, CUES.sentenceWord));
}

export function isBoilerplate(phrase: Phrase): boolean {
  return hasCue(phrase, CUES.appointment) || (hasCue(phrase, CUES.promotion | CUES.venueLabel | CUES.timingLabel) && !endsWithEventNoun(phrase));
}

export function isOrganization(phrase: Phrase): boolean {
  return hasCue(phrase, CUES.organization) && !hasCue(phrase, CUES.eventNoun);
}

export function isVenue(phrase: Phrase): boolean {
  if (hasCue(phrase, CUES.eventNoun)) return false;
  return (hasCue(phrase, CUES.venueNoun) && phrase.wordCount > 1) || getFirstText(phrase.line) === '@';
}

export function isConnective(phrase: Phrase): boolean {
  return phrase.functionWordCount === phrase.endIndex - phrase.startIndex;
}

export function isList({ line, startIndex, endIndex }: Phrase): boolean {
  let separatorCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const text = line.tokens[index]?.text;
    if (text === '•' || text === ',' || text === '*') separatorCount++;
  }
  return separatorCount >= 2;
}
