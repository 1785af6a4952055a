import { REDUNDANT_PHRASES, TRAILING_PHRASES } from './vocabulary/clause-phrases';
import { DETERMINERS } from './vocabulary/command-phrases';
import { getTermText, isNameTerm, isSymbolTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';

const CLOSING_SYMBOLS = ['"', ']', "'s", '%', '+'];
const MAX_TRAILING_PHRASE_LENGTH = 4;

/** The last word of "tennis with will" and of "get the tires changed" links nothing. */
function endsWithContentWord(words: readonly Term[], startIndex: number, endIndex: number): boolean {
  const word = getTermText(words, endIndex - 1);
  if (word === 'will') return ['with', 'call', 'and', 'meet'].includes(getTermText(words, endIndex - 2));
  return getTermText(words, startIndex) === 'get' && word.endsWith('ed');
}

function findTrailingPhraseStart(words: readonly Term[], startIndex: number, endIndex: number): number {
  if (isSymbolTerm(words[endIndex - 1])) {
    const text = getTermText(words, endIndex - 1);
    return CLOSING_SYMBOLS.includes(text) ? endIndex : endIndex - 1;
  }

  for (let index = Math.max(startIndex, endIndex - MAX_TRAILING_PHRASE_LENGTH); index < endIndex; index++) {
    if (TRAILING_PHRASES.findEnd(words, index) === endIndex)
      return endsWithContentWord(words, startIndex, endIndex) ? endIndex : index;
  }
  return endIndex;
}

/** Removes the punctuation and linking words that a removed date or place leaves behind: "the fair will be held". */
export function trimEnd(words: readonly Term[], startIndex: number, endIndex: number): Term[] {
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
    return precedingTerm && ['event', 'time', 'slot', 'plans'].includes(precedingTerm.text)
      ? [precedingTerm, ...words]
      : words;
  const purposeIndex = linkIndex + (DETERMINERS.has(getTermText(words, linkIndex + 1)) ? 2 : 1);
  return [...words.slice(purposeIndex), ...words.slice(0, linkIndex)];
}

/** The last noun of "a dentist reminder" or "a birthday event for Jo" names the calendar item. Returns its index or -1. */
function findItemNoun(title: readonly Term[], hasCommand: boolean): number {
  for (let index = 1; index < title.length; index++) {
    const { text } = title[index] as Term;
    if ((text !== 'reminder' && text !== 'event' && text !== 'alert') || isNameTerm(title[index + 1])) continue;
    const previous = title[index - 1] as Term;
    const isModified =
      text === 'reminder'
        ? isNameTerm(previous)
        : hasCommand && (isEventNoun(previous.text) || previous.span?.kind === 'quotation');
    if (isModified) return index;
  }
  return -1;
}

/** Removes the words of `title` that belong to the request. `precedingTerm` is the last word before the title. */
export function cleanTitle(title: Term[], precedingTerm: Term | undefined, hasCommand: boolean): Term[] {
  // "Put the fair down for Sunday".
  if (hasCommand && getTermText(title, title.length - 1) === 'down' && precedingTerm?.text !== 'to') title.pop();
  const itemNounIndex = findItemNoun(title, hasCommand);
  if (itemNounIndex >= 0) title.splice(itemNounIndex, 1);
  return moveAttendeesLast(removeRedundantWords(title), precedingTerm);
}
