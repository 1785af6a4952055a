import { cleanTitle, trimEnd } from './clean-title';
import { findInvitees } from './find-command-end';
import { findTitleStart, skipDeterminers } from './find-title-start';
import { CUES } from './line-cues';
import { followsGap, getTermText, isNameTerm, isSymbolTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';
import { ANAPHORS, REDUNDANT_PHRASES, TITLE_CONTINUATIONS, TRAILING_PHRASES } from './vocabulary/clause-phrases';
import { DETERMINERS, TITLE_INTRODUCERS } from './vocabulary/command-phrases';

export interface TitleTerms {
  title: Term[];
  /** Words after the date, time or place that do not continue the title. */
  remainder: Term[];
  /** How the clause presents the title: by "called", as a command's object, or plainly. */
  feature: 'named' | 'commanded' | 'stated';
  /** The people in "invite Jo and Al to lunch". */
  invitees: readonly Term[];
}

const MAX_COMMAND_LENGTH = 8;
const NO_TERMS: readonly Term[] = [];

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
  const content = trimEnd(remainder, findTitleStart(remainder, false).index, remainder.length);
  if (content.every(({ text }) => ANAPHORS.has(text))) return [];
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
  const invitees = literalStart < 0 ? findInvitees(words, leadEnd, hasCommand) : null;
  const objectStart = invitees ? skipDeterminers(words, invitees.endIndex + 1) : leadEnd;
  const startIndex = literalStart < 0 ? skipGenericEvent(words, objectStart, hasCommand) : literalStart;
  const precedingTerm = startIndex > 0 ? words[startIndex - 1] : undefined;

  const isTask = hasCommand && precedingTerm?.text === 'to';
  const isQuoted = literalStart >= 0 && words[startIndex]?.span?.kind === 'quotation';
  const endIndex = isQuoted ? startIndex + 1 : findTitleEnd(words, gapIndexes, startIndex, isTask);
  const remainder = endIndex < words.length ? trimRemainder(words.slice(endIndex)) : [];

  const title = trimEnd(words, startIndex, endIndex);
  // "No later than Friday | submit the form".
  if (title.length === 0 && remainder.length > 0) return selectTitleTerms(remainder, [], hasDestination, cues);
  if (literalStart >= 0) return { title, remainder, feature: 'named', invitees: NO_TERMS };
  return {
    title: cleanTitle(title, precedingTerm, hasCommand),
    remainder,
    feature: hasCommand || invitees ? 'commanded' : 'stated',
    invitees: invitees ? words.slice(invitees.startIndex, invitees.endIndex) : NO_TERMS,
  };
}
