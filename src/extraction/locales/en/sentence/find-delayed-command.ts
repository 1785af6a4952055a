import { addressesCalendar, hasEventObject } from './find-command-end';
import {
  AMBIGUOUS_VERBS,
  ATTENDANCE_VERBS,
  CALENDAR_VERBS,
  COMMAND_LEADS,
  COMPOUND_NOUNS,
  DETERMINERS,
  EVENT_INTRODUCERS,
  EXPLICIT_ITEM_NOUNS,
  INTENTION_WORDS,
  ITEM_NOUNS,
  REMINDER_REQUESTS,
} from './vocabulary/command-phrases';
import { definePhrases } from '../../../grammar/phrase-set';
import { followsGap, getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';

const MAX_LEAD_LENGTH = 12;
const MAX_RECIPIENT_LENGTH = 4;

const COMMAND_STARTS = definePhrases(
  'a|an',
  ...[REMINDER_REQUESTS, CALENDAR_VERBS, AMBIGUOUS_VERBS].flatMap(({ patterns }) => patterns),
);

/** Returns the index after "a reminder" in "email Jo a reminder", whose verb need not be listed. */
function findIndefiniteItemEnd(words: readonly Term[], index: number): number {
  if (ATTENDANCE_VERBS.has(getTermText(words, index - 1))) return index;
  const itemEnd = ITEM_NOUNS.findEnd(words, index);
  const isItem = EXPLICIT_ITEM_NOUNS.has(getTermText(words, itemEnd - 1));
  return isItem && (!isNameTerm(words[itemEnd]) || followsGap(words, itemEnd)) ? itemEnd : index;
}

/** Returns whether the verb at `index` is part of the task at `startIndex`: "call Jo to schedule lunch". */
function continuesTask(words: readonly Term[], startIndex: number, index: number): boolean {
  const link = getTermText(words, index - 1);
  return (
    (link === 'to' || link === 'and') &&
    isNameTerm(words[startIndex]) &&
    !INTENTION_WORDS.has(getTermText(words, index - 2))
  );
}

/** Returns the index after the command at `index`, or `index` when the verb there has another meaning. */
function findInnerCommandEnd(
  words: readonly Term[],
  startIndex: number,
  index: number,
  hasDestination: boolean,
): number {
  if (continuesTask(words, startIndex, index)) return index;
  const verb = getTermText(words, index);
  if (verb === 'remind') return REMINDER_REQUESTS.findEnd(words, index);
  const calendarVerbEnd = CALENDAR_VERBS.findEnd(words, index);
  const verbEnd = Math.max(calendarVerbEnd, AMBIGUOUS_VERBS.findEnd(words, index));
  if (verbEnd === index)
    return index <= startIndex + MAX_RECIPIENT_LENGTH ? findIndefiniteItemEnd(words, index) : index;

  const previousWord = getTermText(words, index - 1);
  const hasArticle = ['a', 'an'].includes(getTermText(words, verbEnd));
  // After a name, the verb may be a noun: "work schedule review".
  const mayBeNoun =
    isNameTerm(words[startIndex]) && previousWord !== ',' && !hasArticle && verb !== 'add' && verb !== 'put';
  if (mayBeNoun) return index;
  if (ITEM_NOUNS.startsAt(words, verbEnd)) return ITEM_NOUNS.findEnd(words, verbEnd);
  if (DETERMINERS.has(previousWord) || COMPOUND_NOUNS.startsAt(words, index)) return index;
  if (hasDestination && (verb === 'put' || verb === 'add')) return verbEnd;
  const startsClause = !isNameTerm(words[startIndex]) && (previousWord === ',' || followsGap(words, index));
  if (calendarVerbEnd > index) return hasArticle || startsClause || hasEventObject(words, verbEnd) ? verbEnd : index;
  const isImperative = COMMAND_LEADS.has(previousWord) || (verb === 'set' && hasArticle);
  return isImperative && addressesCalendar(words, index, verbEnd) && hasEventObject(words, verbEnd) ? verbEnd : index;
}

/** Returns whether the words from `startIndex` to `endIndex` describe the event that a command after them refers to. */
function describesEvent(words: readonly Term[], startIndex: number, endIndex: number, hasObject: boolean): boolean {
  const hasEventNoun = words.slice(startIndex, endIndex).some(({ text }) => isEventNoun(text));
  if (hasObject) return hasEventNoun && isNameTerm(words[startIndex]) && followsGap(words, endIndex);
  return hasEventNoun || isNameTerm(words[startIndex]) || EVENT_INTRODUCERS.startsAt(words, startIndex);
}

/**
 * Returns the index after a command that unlisted words precede ("when you get a chance add lunch"), or `startIndex`
 * without one.
 */
export function findDelayedCommandEnd(words: readonly Term[], startIndex: number, hasDestination: boolean): number {
  const endIndex = Math.min(words.length - 1, startIndex + MAX_LEAD_LENGTH);
  let index = COMMAND_STARTS.findStart(words, startIndex + 1);
  for (; index >= 0 && index < endIndex; index = COMMAND_STARTS.findStart(words, index + 1)) {
    const commandEnd = findInnerCommandEnd(words, startIndex, index, hasDestination);
    if (commandEnd === index) continue;
    return describesEvent(words, startIndex, index, words.slice(commandEnd).some(isNameTerm)) ? startIndex : commandEnd;
  }
  return startIndex;
}
