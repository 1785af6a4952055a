import { findCommandEnd, skipConnectors } from './find-command-end';
import { findDelayedCommandEnd } from './find-delayed-command';
import {
  AMBIGUOUS_PREAMBLES,
  COMPOUND_NOUNS,
  DETERMINERS,
  EVENT_INTRODUCERS,
  ITEM_MODIFIERS,
  ITEM_NOUNS,
  PLAN_VERBS,
  POSSESSIVE_PRONOUNS,
  PREAMBLES,
  RECURRENCE_ADJECTIVES,
} from './vocabulary/command-phrases';
import { SALUTATIONS } from './vocabulary/line-labels';
import type { PhraseSet } from '../../../grammar/phrase-set';
import { getTermText, isNameTerm, isProperName, isSymbolTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';

interface TitleStart {
  index: number;
  /** The words before `index` ask for an event or a reminder. */
  hasCommand: boolean;
}

const MAX_DESTINATION_LENGTH = 6;
const OPENING_SYMBOLS = ['"', '[', '#', '$'];

/** Skips every consecutive phrase of `phrases`, and the punctuation between them. */
function skipPhrases(words: readonly Term[], startIndex: number, phrases: PhraseSet): number {
  let index = startIndex;
  for (;;) {
    const isPunctuation = isSymbolTerm(words[index]) && !OPENING_SYMBOLS.includes(getTermText(words, index));
    const endIndex = isPunctuation ? index + 1 : phrases.findEnd(words, index);
    if (endIndex === index || COMPOUND_NOUNS.startsAt(words, index)) return index;
    index = endIndex;
  }
}

/** Skips "Hi Jo,". */
function skipAddressee(words: readonly Term[]): number {
  const nameIndex = SALUTATIONS.findEnd(words, 0);
  return nameIndex > 0 && isNameTerm(words[nameIndex]) && getTermText(words, nameIndex + 1) === ',' ? nameIndex + 1 : 0;
}

function skipPreambles(words: readonly Term[]): number {
  const index = skipPhrases(words, skipAddressee(words), PREAMBLES);
  if (!AMBIGUOUS_PREAMBLES.has(getTermText(words, index))) return index;
  const nextIndex = skipPhrases(words, index + 1, PREAMBLES);
  const startsSentence =
    nextIndex > index + 1 ||
    getTermText(words, nextIndex) === 'i' ||
    (!ITEM_NOUNS.startsAt(words, nextIndex) && findCommandEnd(words, nextIndex, false) > nextIndex);
  return startsSentence && !isSymbolTerm(words[index + 1]) ? nextIndex : index;
}

export function skipDeterminers(words: readonly Term[], startIndex: number): number {
  let index = startIndex;
  while (DETERMINERS.has(getTermText(words, index))) index++;
  return index > startIndex && getTermText(words, index) === 'next' ? index + 1 : index;
}

/** The place in "I'm going to the beach" names no event without its verb. */
function isDestination(words: readonly Term[], index: number): boolean {
  if (getTermText(words, index - 1) !== 'to' || getTermText(words, index - 2) !== 'going') return false;
  const isNoun =
    DETERMINERS.has(getTermText(words, index)) || isProperName(words[index]) || words[index + 1]?.token.kind !== 'word';
  return isNoun && !words.slice(index, index + MAX_DESTINATION_LENGTH).some(({ text }) => isEventNoun(text));
}

/** Skips the subject and verb that introduce an event: "I have", "there is", the "we" of "we leave". */
function skipIntroduction(words: readonly Term[], startIndex: number): number {
  const index = skipPhrases(words, startIndex, EVENT_INTRODUCERS);
  const word = getTermText(words, index);
  if (index === startIndex)
    return (word === 'i' || word === 'we') && PLAN_VERBS.has(getTermText(words, index + 1)) ? index + 1 : index;
  if (word === 'to') return index + 1;
  if (COMPOUND_NOUNS.startsAt(words, index - 1)) return index - 1;
  return isDestination(words, index) ? index - 2 : index;
}

/** After a command, "recurring" and the "new" of "a new meeting" describe the calendar item. */
function isItemModifier(words: readonly Term[], index: number): boolean {
  const word = getTermText(words, index);
  if (POSSESSIVE_PRONOUNS.has(word) || RECURRENCE_ADJECTIVES.startsAt(words, index)) return true;
  return ITEM_MODIFIERS.has(word) && isEventNoun(getTermText(words, index + 1));
}

/** Finds the end of "please add a reminder that I have a ...". `words` excludes the timing and "on my calendar". */
export function findTitleStart(words: readonly Term[], hasDestination: boolean): TitleStart {
  const commandStart = skipPreambles(words);
  let index = findCommandEnd(words, commandStart, hasDestination);
  if (index === commandStart) index = findDelayedCommandEnd(words, commandStart, hasDestination);
  const hasCommand = hasDestination || index > commandStart;
  if (hasCommand) index = skipPhrases(words, skipConnectors(words, index), PREAMBLES);
  index = skipDeterminers(words, skipIntroduction(words, index));
  return { index: hasCommand && isItemModifier(words, index) ? index + 1 : index, hasCommand };
}
