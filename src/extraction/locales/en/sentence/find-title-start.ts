import type { PhraseSet } from '../../../grammar/phrase-set';
import { getTermText, isNameTerm, isSymbolTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';
import {
  AMBIGUOUS_VERBS,
  CALENDAR_VERBS,
  COMPOUND_NOUNS,
  DETERMINERS,
  EVENT_INTRODUCERS,
  GROUP_NOUNS,
  ITEM_MODIFIERS,
  ITEM_NOUNS,
  PREAMBLES,
  RECURRENCE_ADJECTIVES,
  REMINDER_REQUESTS,
  SCHEDULING_VERBS,
  TASK_PARTICLES,
  TITLE_CONNECTORS,
  VAGUE_ITEM_NOUNS,
} from './vocabulary/command-phrases';
import { SALUTATIONS } from './vocabulary/line-labels';

export interface TitleStart {
  index: number;
  /** The words before `index` ask for an event or a reminder. */
  hasCommand: boolean;
}

const OPENING_SYMBOLS = ['"', '[', '#', '$'];
const MAX_OBJECT_LENGTH = 6;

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

function hasEventObject(words: readonly Term[], startIndex: number): boolean {
  for (let index = startIndex; index < Math.min(words.length, startIndex + MAX_OBJECT_LENGTH); index++) {
    const word = getTermText(words, index);
    if (
      isEventNoun(word) ||
      word === 'with' ||
      word === 'as' ||
      (index === startIndex && /^(?:for|scheduled|marked|blocked)$/.test(word)) ||
      words[index]?.span?.kind === 'quantity'
    )
      return true;
    if (words[index]?.token.senses.length === 0 && !isSymbolTerm(words[index]) && !DETERMINERS.has(word)) return false;
  }
  return startIndex === words.length;
}

/** Returns the index after an item noun that is not the start of a longer noun, as it is in "event planning". */
function findItemEnd(words: readonly Term[], index: number, followsVerb: boolean): number {
  const itemEnd = ITEM_NOUNS.findEnd(words, index);
  if (itemEnd > index)
    return followsVerb || !isNameTerm(words[itemEnd]) || getTermText(words, itemEnd - 1) === 'reminder'
      ? itemEnd
      : index;
  const vagueEnd = followsVerb ? VAGUE_ITEM_NOUNS.findEnd(words, index) : index;
  return isNameTerm(words[vagueEnd]) || isEventNoun(getTermText(words, vagueEnd)) ? index : vagueEnd;
}

function findCommandEnd(words: readonly Term[], index: number, hasDestination: boolean): number {
  const requestEnd = REMINDER_REQUESTS.findEnd(words, index);
  if (requestEnd > index) return requestEnd;
  if (getTermText(words, index) === 'remind')
    return Math.max(index, findRecipientEnd(words, index + 1, ['about', 'that', 'of']));
  if (COMPOUND_NOUNS.startsAt(words, index)) return index;
  const calendarVerbEnd = CALENDAR_VERBS.findEnd(words, index);
  const verbEnd = Math.max(calendarVerbEnd, AMBIGUOUS_VERBS.findEnd(words, index));
  if (getTermText(words, verbEnd) === "'s") return index;
  const itemEnd = findItemEnd(words, verbEnd, verbEnd > index);
  if (itemEnd > verbEnd || calendarVerbEnd > index) return itemEnd;
  if (verbEnd === index) return index;
  const verb = getTermText(words, index);
  const isScheduling =
    hasDestination ||
    ((SCHEDULING_VERBS.has(verb) || getTermText(words, verbEnd - 1) === 'me') && hasEventObject(words, verbEnd)) ||
    (verb.startsWith('set') && /^an?$/.test(getTermText(words, verbEnd))) ||
    (verb === 'put' && !words.slice(verbEnd).some(({ text }) => TASK_PARTICLES.has(text)));
  return isScheduling ? verbEnd : index;
}

/** Returns the index of the word in `links` that ends a short list of people at `startIndex`, or -1. */
function findRecipientEnd(words: readonly Term[], startIndex: number, links: string[]): number {
  for (let index = startIndex; index < startIndex + MAX_OBJECT_LENGTH; index++) {
    const word = getTermText(words, index);
    if (links.includes(word)) return index;
    if (
      (isEventNoun(word) && !GROUP_NOUNS.has(word)) ||
      !(isNameTerm(words[index]) || DETERMINERS.has(word) || word === 'and' || word === 'me')
    )
      break;
  }
  return -1;
}

/** Skips the recipients in "a reminder to the choir about ..." and "remind me and Jo to ...". */
function skipRecipients(words: readonly Term[], index: number): number {
  const word = getTermText(words, index);
  const nextWord = getTermText(words, index + 1);
  if (word === 'and' || (word === 'for' && nextWord === 'me') || (word === 'to' && DETERMINERS.has(nextWord))) {
    return Math.max(index, findRecipientEnd(words, index + 1, ['about', 'that', 'to', 'of']));
  }
  return word === 'for' ? Math.max(index, findRecipientEnd(words, index + 1, ['about'])) : index;
}

/** Skips the words that link a command to its object. After "to" a task follows, whose verb is part of the title. */
function skipConnectors(words: readonly Term[], startIndex: number): number {
  let index = skipRecipients(words, startIndex);
  while (TITLE_CONNECTORS.startsAt(words, index)) {
    index = TITLE_CONNECTORS.findEnd(words, index);
    if (getTermText(words, index - 1) === 'to') break;
  }
  return index;
}

/**
 * Finds the end of "please add a reminder that I have a ...". `words` excludes dates, times and the destination.
 * With `hasDestination` ("on my calendar"), any verb addresses the calendar.
 */
export function findTitleStart(words: readonly Term[], hasDestination: boolean): TitleStart {
  const salutationEnd = SALUTATIONS.findEnd(words, 0);
  const namesAddressee =
    salutationEnd > 0 && isNameTerm(words[salutationEnd]) && getTermText(words, salutationEnd + 1) === ',';
  const commandStart = skipPhrases(words, namesAddressee ? salutationEnd + 1 : 0, PREAMBLES);
  let index = findCommandEnd(words, commandStart, hasDestination);
  const hasCommand = hasDestination || index > commandStart;
  if (hasCommand) {
    index = skipConnectors(words, index);
    if (getTermText(words, index - 1) === 'as') index = skipConnectors(words, findItemEnd(words, index, false));
    index = skipPhrases(words, index, PREAMBLES);
  }
  index = skipPhrases(words, index, EVENT_INTRODUCERS);
  while (
    DETERMINERS.has(getTermText(words, index)) ||
    (hasCommand && /^(?:his|her|their)$/.test(getTermText(words, index)))
  )
    index++;
  if (getTermText(words, index) === 'next' && DETERMINERS.has(getTermText(words, index - 1))) index++;
  const isItemModifier =
    hasCommand &&
    (RECURRENCE_ADJECTIVES.startsAt(words, index) ||
      (ITEM_MODIFIERS.has(getTermText(words, index)) && isEventNoun(getTermText(words, index + 1))));
  return { index: isItemModifier ? index + 1 : index, hasCommand };
}
