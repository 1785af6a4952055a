import { findInviteeEnd } from './find-command-end';
import { findTitleStart, skipDeterminers } from './find-title-start';
import { CUES } from './line-cues';
import { followsGap, getTermText, isNameTerm, isSymbolTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';
import { REDUNDANT_PHRASES, TITLE_CONTINUATIONS, TRAILING_PHRASES } from './vocabulary/clause-phrases';
import { DETERMINERS, INVITATIONS, TITLE_INTRODUCERS } from './vocabulary/command-phrases';

export interface TitleTerms {
  title: Term[];
  /** Words after the date, time or place that do not continue the title. */
  remainder: Term[];
  /** How the clause presents the title: by "called", as a command's object, or plainly. */
  feature: 'named' | 'commanded' | 'stated';
  /** The people in "invite Jo and Al to lunch". */
  invitees: readonly Term[];
}

const CLOSING_SYMBOLS = ['"', ']', "'s", '%', '+'];
const MAX_TRAILING_PHRASE_LENGTH = 4;
const MAX_COMMAND_LENGTH = 8;
const NO_TERMS: readonly Term[] = [];

function findTrailingPhraseStart(words: readonly Term[], startIndex: number, endIndex: number): number {
  if (isSymbolTerm(words[endIndex - 1])) {
    const text = getTermText(words, endIndex - 1);
    return CLOSING_SYMBOLS.includes(text) ? endIndex : endIndex - 1;
  }
  // "Tennis with will".
  if (
    getTermText(words, endIndex - 1) === 'will' &&
    ['with', 'call', 'and', 'meet'].includes(getTermText(words, endIndex - 2))
  )
    return endIndex;
  for (let index = Math.max(startIndex, endIndex - MAX_TRAILING_PHRASE_LENGTH); index < endIndex; index++) {
    if (TRAILING_PHRASES.findEnd(words, index) === endIndex) return index;
  }
  return endIndex;
}

/** Removes the punctuation and linking words that a removed date or place leaves behind: "the fair will be held". */
function trimEnd(words: readonly Term[], startIndex: number, endIndex: number): Term[] {
  let trimmedEnd = endIndex;
  for (let previousEnd = -1; trimmedEnd !== previousEnd && trimmedEnd > startIndex;) {
    previousEnd = trimmedEnd;
    trimmedEnd = findTrailingPhraseStart(words, startIndex, previousEnd);
  }
  return words.slice(startIndex, trimmedEnd);
}

function removeRedundantWords(title: Term[]): Term[] {
  if (!REDUNDANT_PHRASES.occursIn(title) || title.some(({ text }) => text === 'if')) return title;
  let keptIndex = 0;
  return title.filter((_term, index) => {
    keptIndex = Math.max(keptIndex, REDUNDANT_PHRASES.findEnd(title, index) - 1);
    return index >= keptIndex;
  });
}

/** "With Ana for a budget review" becomes "budget review with Ana". Without a purpose, "event" stays as the head. */
function moveAttendeesLast(words: Term[], precedingTerm: Term | undefined): Term[] {
  if (getTermText(words, 0) !== 'with') return words;
  const linkIndex = words.findIndex(({ text }) => text === 'for' || text === 'to');
  if (linkIndex < 0)
    return precedingTerm && ['event', 'time', 'plans'].includes(precedingTerm.text) ? [precedingTerm, ...words] : words;
  const purposeIndex = linkIndex + (DETERMINERS.has(getTermText(words, linkIndex + 1)) ? 2 : 1);
  return [...words.slice(purposeIndex), ...words.slice(0, linkIndex)];
}

/** The last noun of "a dentist reminder" or "a birthday event for Jo" names the calendar item. Returns its index or -1. */
function findItemNoun(title: readonly Term[], hasCommand: boolean): number {
  for (let index = 1; index < title.length; index++) {
    const { text } = title[index] as Term;
    if ((text !== 'reminder' && text !== 'event') || isNameTerm(title[index + 1])) continue;
    const previous = title[index - 1] as Term;
    const isModified =
      text === 'reminder'
        ? isNameTerm(previous)
        : hasCommand && (isEventNoun(previous.text) || previous.span?.kind === 'quotation');
    if (isModified) return index;
  }
  return -1;
}

function findLiteralTitleStart(words: readonly Term[], titleStart: number): number {
  for (let index = 0; index < words.length; index++) {
    const endIndex = TITLE_INTRODUCERS.findEnd(words, index);
    if (endIndex === index || endIndex === words.length) continue;
    const followsEvent =
      endIndex > index + 1 ||
      index <= titleStart ||
      followsGap(words, index) ||
      getTermText(words, titleStart) === 'with' ||
      isEventNoun(getTermText(words, index - 1));
    if (followsEvent) return endIndex;
  }
  return -1;
}

/** The title stops at a gap unless what follows reads as its continuation. A task continues up to punctuation. */
function isRemainderStart(words: readonly Term[], gapIndex: number, isTask: boolean): boolean {
  const wordIndex = getTermText(words, gapIndex) === ',' ? gapIndex + 1 : gapIndex;
  const word = getTermText(words, wordIndex);
  const previousWord = getTermText(words, gapIndex - 1);
  if (TITLE_CONTINUATIONS.has(word) || REDUNDANT_PHRASES.startsAt(words, wordIndex)) return false;
  if (!isNameTerm(words[gapIndex - 1]) && DETERMINERS.has(previousWord)) return false;
  if (isTask && !isSymbolTerm(words[gapIndex]) && word !== 'instead')
    return findTitleStart(words.slice(gapIndex, gapIndex + MAX_COMMAND_LENGTH), false).hasCommand;
  return wordIndex > gapIndex || !isEventNoun(word) || isEventNoun(previousWord) || isNameTerm(words[gapIndex + 1]);
}

function findTitleEnd(
  words: readonly Term[],
  gapIndexes: readonly number[],
  titleStart: number,
  isTask: boolean,
): number {
  for (const gapIndex of gapIndexes) {
    if (gapIndex > titleStart && gapIndex < words.length && isRemainderStart(words, gapIndex, isTask)) return gapIndex;
  }
  return words.length;
}

/** In "add an appointment at 3, hearing test", the words after the timing are the title. */
function skipGenericEvent(words: readonly Term[], index: number, hasCommand: boolean): number {
  if (!hasCommand || getTermText(words, index) !== 'appointment' || !followsGap(words, index + 1)) return index;
  const nameIndex = index + (isSymbolTerm(words[index + 1]) ? 2 : 1);
  return isNameTerm(words[nameIndex]) &&
    !TITLE_CONTINUATIONS.has(getTermText(words, nameIndex)) &&
    !TRAILING_PHRASES.startsAt(words, nameIndex)
    ? nameIndex
    : index;
}

/** Returns `remainder` without its leading connective, or nothing when it is only politeness or a command. */
function trimRemainder(remainder: Term[]): Term[] {
  if (trimEnd(remainder, findTitleStart(remainder, false).index, remainder.length).length === 0) return [];
  return remainder.slice(
    remainder.findIndex((term) => term.text === '[' || (!isSymbolTerm(term) && term.text !== 'and')),
  );
}

/** `words` are a clause's terms without its timing and place, which stood before each of `gapIndexes`. */
export function selectTitleTerms(
  words: readonly Term[],
  gapIndexes: readonly number[],
  hasDestination: boolean,
  cues: number,
): TitleTerms {
  const { index: leadEnd, hasCommand } = findTitleStart(words, hasDestination);
  const literalStart = cues & CUES.titleIntroducer ? findLiteralTitleStart(words, leadEnd) : -1;
  const inviteeStart = hasCommand ? leadEnd : INVITATIONS.findEnd(words, leadEnd);
  const hasInvitees =
    inviteeStart > leadEnd || (getTermText(words, leadEnd - 1) === 'and' && getTermText(words, leadEnd - 2) === 'me');
  const inviteeEnd = hasInvitees ? findInviteeEnd(words, inviteeStart) : -1;
  const objectStart = inviteeEnd < 0 ? leadEnd : skipDeterminers(words, inviteeEnd + 1);
  const startIndex = literalStart < 0 ? skipGenericEvent(words, objectStart, hasCommand) : literalStart;
  const isTask = hasCommand && getTermText(words, startIndex - 1) === 'to';
  const isQuoted = literalStart >= 0 && words[startIndex]?.span?.kind === 'quotation';
  const endIndex = isQuoted ? startIndex + 1 : findTitleEnd(words, gapIndexes, startIndex, isTask);
  const remainder = endIndex < words.length ? trimRemainder(words.slice(endIndex)) : [];

  const title = trimEnd(words, startIndex, endIndex);
  if (literalStart >= 0) return { title, remainder, feature: 'named', invitees: NO_TERMS };

  if (getTermText(title, title.length - 1) === 'down' && hasCommand && !isTask) title.pop();
  const itemNounIndex = findItemNoun(title, hasCommand);
  if (itemNounIndex >= 0) title.splice(itemNounIndex, 1);

  return {
    title: moveAttendeesLast(removeRedundantWords(title), startIndex > 0 ? words[startIndex - 1] : undefined),
    remainder,
    feature: hasCommand || inviteeEnd >= 0 ? 'commanded' : 'stated',
    invitees: inviteeEnd < 0 ? NO_TERMS : words.slice(inviteeStart, inviteeEnd),
  };
}
