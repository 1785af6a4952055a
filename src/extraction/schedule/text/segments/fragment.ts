import { isPersonName } from './is-person-name';
import { getVenueLikelihood, namesLocality } from '../venue-likelihood';
import { getWordClasses, WORD_CLASSES, type WordClassMask } from './word-classes';
import { CUES } from '../../../annotation/cues';
import type { Phrase } from '../../../annotation/phrase';
import { getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import { estimateFontSize } from '../../../layout/font-size';
import { NUMBERED_LABELS } from '../../../locales/en/schedule/entry-words';
import { DETAIL_PHRASES } from '../../../locales/en/schedule/segment-words';
import type { Cell } from '../../cells/cell';

/** The text of one line between two possible separators, with what its words suggest. */
export interface Fragment {
  cell: Cell;
  phrase: Phrase;
  classes: WordClassMask;
  lastWordClasses: WordClassMask;
  /** The number of words of the classes `remark` and `qualifier`. */
  remarkCount: number;
  venueLikelihood: number;
  isPerson: boolean;
  /** Names only a street, a city, a state or a country. */
  isLocality: boolean;
  /** Starts with a credit, a label or a condition of entry. */
  isDetail: boolean;
  /** Its words are not analyzed, and it starts no name. */
  isNote: boolean;
  /** The font size of the line, or 0 until `getFontSize` estimates it. */
  fontSize: number;
  /** Log-odds that the fragment continues the previous fragment of its entry. */
  joinScore: number;
}

/** Returns the fragment of a secondary column or of the rest of a paragraph. */
export function createNoteFragment(cell: Cell, phrase: Phrase, joinScore: number): Fragment {
  return {
    cell,
    phrase,
    classes: 0,
    lastWordClasses: 0,
    remarkCount: 0,
    venueLikelihood: 0,
    isPerson: false,
    isLocality: false,
    isDetail: true,
    isNote: true,
    fontSize: 0,
    joinScore,
  };
}

export function createFragment(cell: Cell, phrase: Phrase): Fragment {
  const { tokens } = cell;
  const { startIndex, endIndex } = phrase;
  // "East" and "youth" are part of the name of a venue.
  const remarkClasses = WORD_CLASSES.remark | (phrase.lastWordCues & CUES.venueNoun ? 0 : WORD_CLASSES.qualifier);
  let classes = 0;
  let lastWordClasses = 0;
  let remarkCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const token = tokens[index] as Token;
    if (token.kind !== 'word' || token.senses.length === 0) continue;
    lastWordClasses = getWordClasses(token);
    classes |= lastWordClasses;
    if (lastWordClasses & remarkClasses) remarkCount++;
  }
  return {
    cell,
    phrase,
    classes,
    lastWordClasses,
    remarkCount,
    venueLikelihood: getVenueLikelihood(phrase),
    isPerson: phrase.wordCount > 1 && isPersonName(phrase, classes),
    isLocality: namesLocality(phrase, lastWordClasses),
    isDetail: DETAIL_PHRASES.startsAt(tokens, startIndex),
    isNote: false,
    fontSize: 0,
    joinScore: -Infinity,
  };
}

export function getFontSize(fragment: Fragment): number {
  return (fragment.fontSize ||= estimateFontSize(fragment.cell));
}

/** Returns whether `fragment` is a name that ends with a number, as rooms and courses do: "Trent B46". */
export function endsWithCode({ cell: { tokens }, phrase, remarkCount }: Fragment): boolean {
  const { endIndex } = phrase;
  const last = tokens[endIndex - 1];
  return (
    last?.kind === 'number' &&
    remarkCount < phrase.wordCount &&
    !(last.text.length === 4 && hasCategory(last, 'year') && !isAttached(tokens, endIndex - 1)) &&
    !NUMBERED_LABELS.has(getTokenText(tokens, endIndex - 2))
  );
}

/** Returns whether `fragment` is two capitalized words that can be the name of a person who is in no lexicon. */
export function hasNameShape({ phrase, classes }: Fragment): boolean {
  if (phrase.wordCount !== 2 || phrase.endIndex - phrase.startIndex !== 2) return false;
  if (phrase.lowercaseCount + phrase.functionWordCount > 0) return false;
  return classes === WORD_CLASSES.givenName || (classes | phrase.cues) === 0;
}

/** Returns whether `fragment` names an employer or an occupation. */
export function isAffiliation({ phrase, classes, isPerson }: Fragment): boolean {
  return !isPerson && ((phrase.cues & (CUES.organization | CUES.person)) | (classes & WORD_CLASSES.occupation)) !== 0;
}

/** Returns whether a bracket or a quotation that opens before `endIndex` is still open there. */
export function hasOpenMark(tokens: readonly Token[], endIndex: number): boolean {
  let isOpen = false;
  for (let index = 0; index < endIndex; index++) {
    const { text } = tokens[index] as Token;
    if (text === '[' || text === ']') isOpen = text === '[';
    else if (text === '"') isOpen = !isOpen && isAttached(tokens, index + 1);
  }
  return isOpen;
}
