import {
  AMBIGUOUS_ITEM_NOUNS,
  AMBIGUOUS_VERBS,
  CALENDAR_VERBS,
  CANCELLING_VERBS,
  COMPOUND_NOUNS,
  DETERMINERS,
  GENERIC_EVENT_NOUNS,
  GENERIC_EVENTS,
  INVITATIONS,
  ITEM_NOUNS,
  RECIPIENT_WORDS,
  REMINDER_REQUESTS,
  SCHEDULING_LINKS,
  SCHEDULING_VERBS,
  TASK_PARTICLES,
  TITLE_CONNECTORS,
  TRANSFER_VERBS,
  VAGUE_ITEM_NOUNS,
} from './vocabulary/command-phrases';
import { followsGap, getTermText, isFunctionWord, isNameTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';
import { TASK_LINKS } from './vocabulary/timing-phrases';

const MAX_OBJECT_LENGTH = 6;

/** Returns whether the noun phrase at `startIndex` names an event: "a quick call", "tennis with Jo". */
export function hasEventObject(words: readonly Term[], startIndex: number): boolean {
  if (startIndex === words.length || SCHEDULING_LINKS.has(getTermText(words, startIndex))) return true;
  for (const word of words.slice(startIndex, startIndex + MAX_OBJECT_LENGTH)) {
    if (isEventNoun(word.text) || word.text === 'with' || word.text === 'as' || word.span?.kind === 'quantity')
      return true;
    if (isFunctionWord(word) && !DETERMINERS.has(word.text)) break;
  }
  return false;
}

/** Returns the index after an item noun that is not the start of a longer noun, as it is in "event planning". */
function findItemEnd(words: readonly Term[], index: number, followsVerb: boolean): number {
  const itemEnd = ITEM_NOUNS.findEnd(words, index);
  if (itemEnd > index) {
    const noun = getTermText(words, itemEnd - 1);
    const isAmbiguous = AMBIGUOUS_ITEM_NOUNS.has(noun);
    if (isAmbiguous && TRANSFER_VERBS.has(getTermText(words, index - 1))) return index;
    const isComplete =
      (followsVerb && !isAmbiguous) || !isNameTerm(words[itemEnd]) || followsGap(words, itemEnd) || noun === 'reminder';
    return isComplete ? itemEnd : index;
  }
  const vagueEnd = followsVerb ? VAGUE_ITEM_NOUNS.findEnd(words, index) : index;
  if (vagueEnd === index) return index;
  const modifiesNoun = isNameTerm(words[vagueEnd]) || isEventNoun(getTermText(words, vagueEnd));
  return modifiesNoun && !followsGap(words, vagueEnd) ? index : vagueEnd;
}

/** Returns the index of the word in `links` that ends a short list of people after `index`, or `index` without one. */
function findRecipientEnd(words: readonly Term[], index: number, links: string[]): number {
  for (let endIndex = index + 1; endIndex <= index + MAX_OBJECT_LENGTH; endIndex++) {
    const word = getTermText(words, endIndex);
    if (links.includes(word)) return endIndex;
    const isHeadNoun = isEventNoun(word) && !isNameTerm(words[endIndex + 1]);
    if (!RECIPIENT_WORDS.has(word) && (!isNameTerm(words[endIndex]) || isHeadNoun)) break;
  }
  return index;
}

/** Separates "book a lesson" and "put payday" from the tasks "book the hall" and "put the bins out". */
export function addressesCalendar(words: readonly Term[], verbIndex: number, verbEnd: number): boolean {
  const verb = getTermText(words, verbIndex);
  if (verb.startsWith('set') && ['a', 'an', 'to'].includes(getTermText(words, verbEnd))) return true;
  if (SCHEDULING_VERBS.has(verb) && ['please', 'you'].includes(getTermText(words, verbIndex - 1))) return true;
  // "Label Friday as moving day".
  if (followsGap(words, verbEnd) && SCHEDULING_LINKS.has(getTermText(words, verbEnd))) return true;
  if (verb === 'note') return !isNameTerm(words[verbEnd]) && getTermText(words, verbEnd) !== 'to';
  // Without a determiner, these start a name: "pop quiz".
  if (verb === 'pop' || verb === 'stick')
    return DETERMINERS.has(getTermText(words, verbEnd)) && hasEventObject(words, verbEnd);
  if (verb === 'new') return GENERIC_EVENT_NOUNS.has(getTermText(words, verbEnd));
  if (verb === 'put' && !words.slice(verbEnd).some(({ text }) => TASK_PARTICLES.has(text))) return true;
  return (SCHEDULING_VERBS.has(verb) || getTermText(words, verbEnd - 1) === 'me') && hasEventObject(words, verbEnd);
}

/** Recognizes a command by its object: "buzz me at 4 to ...", "line up a meeting", "list my lesson on the calendar". */
function findUnlistedVerbEnd(words: readonly Term[], index: number, hasDestination: boolean): number {
  if (!isNameTerm(words[index]) || followsGap(words, index + 1) || CANCELLING_VERBS.has(getTermText(words, index)))
    return index;
  if (getTermText(words, index + 1) === 'me')
    return followsGap(words, index + 2) && TASK_LINKS.has(getTermText(words, index + 2)) ? index + 2 : index;
  const hasDeterminer = DETERMINERS.has(getTermText(words, index + 1));
  if (GENERIC_EVENTS.startsAt(words, index + 1)) return hasDeterminer ? index + 1 : index + 2;
  return hasDestination && hasDeterminer && hasEventObject(words, index + 1) ? index + 1 : index;
}

/**
 * Returns the index after a command at `index` ("remind me", "add a new event"), or `index` without one.
 * With `hasDestination` ("on my calendar"), an ambiguous verb is a command too.
 */
export function findCommandEnd(words: readonly Term[], index: number, hasDestination: boolean): number {
  const requestEnd = REMINDER_REQUESTS.findEnd(words, index);
  if (requestEnd > index) return requestEnd;
  if (getTermText(words, index) === 'remind')
    return followsGap(words, index + 1) ? index + 1 : findRecipientEnd(words, index, ['about', 'that', 'of']);
  const calendarVerbEnd = CALENDAR_VERBS.findEnd(words, index);
  const verbEnd = Math.max(calendarVerbEnd, AMBIGUOUS_VERBS.findEnd(words, index));
  if (COMPOUND_NOUNS.startsAt(words, index) || getTermText(words, verbEnd) === "'s") return index;

  const itemEnd = findItemEnd(words, verbEnd, verbEnd > index);
  if (itemEnd > verbEnd || calendarVerbEnd > index) return itemEnd;
  if (verbEnd > index && (hasDestination || addressesCalendar(words, index, verbEnd))) return verbEnd;
  return findUnlistedVerbEnd(words, index, hasDestination);
}

/** Skips the recipients in "a reminder to the choir about ..." and "remind me and Jo to ...". */
function skipRecipients(words: readonly Term[], index: number): number {
  const word = getTermText(words, index);
  const nextWord = getTermText(words, index + 1);
  if (word === 'and' || (word === 'for' && nextWord === 'me') || (word === 'to' && DETERMINERS.has(nextWord))) {
    return findRecipientEnd(words, index, ['about', 'that', 'to', 'of']);
  }
  return word === 'for' ? findRecipientEnd(words, index, ['about']) : index;
}

/** Skips the words that link a command to its object. After "to" a task follows, whose verb is part of the title. */
export function skipConnectors(words: readonly Term[], commandEnd: number): number {
  let index = skipRecipients(words, commandEnd);
  for (;;) {
    const connectorEnd = TITLE_CONNECTORS.findEnd(words, index);
    if (connectorEnd === index) break;
    index = connectorEnd;
    const connector = getTermText(words, index - 1);
    if (connector === 'to') break;
    if (connector === 'as') index = findItemEnd(words, index, false);
  }
  return index;
}

/** Returns the range of the people in "invite Jo and Al to lunch" or "book me and Jo for a massage". */
export function findInvitees(
  words: readonly Term[],
  leadEnd: number,
  hasCommand: boolean,
): { startIndex: number; endIndex: number } | null {
  const startIndex = hasCommand ? leadEnd : INVITATIONS.findEnd(words, leadEnd);
  const followsSpeaker = getTermText(words, leadEnd - 1) === 'and' && getTermText(words, leadEnd - 2) === 'me';
  if (startIndex === leadEnd && !followsSpeaker) return null;
  const endIndex = findRecipientEnd(words, startIndex - 1, ['to', 'for']);
  const precedesEvent = endIndex > startIndex && endIndex + 1 < words.length && hasEventObject(words, endIndex + 1);
  return precedesEvent ? { startIndex, endIndex } : null;
}
