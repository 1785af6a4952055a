import { getTermText, isNameTerm, type Term } from '../../grammar/terms';
import { isEventNoun } from '../../locales/en/lexicon/event-nouns';
import {
  ACTIVITY_LINKS,
  COMPOUND_ACTIVITIES,
  CONVERSATION_WORDS,
  DEPENDENT_NOUNS,
  GENERIC_NOUNS,
  INFORMAL_ACTIVITIES,
  NAME_CONNECTORS,
  SERVICE_INTRODUCERS,
  SHOW_INTRODUCERS,
} from '../../locales/en/screenshot/activity-words';
import { FIELD_LABELS } from '../../locales/en/screenshot/field-labels';
import { COMPOUND_NOUNS } from '../../locales/en/sentence/vocabulary/command-phrases';

/** A noun phrase that names an event inside a sentence: "piano lesson with Ana". */
export interface Activity {
  terms: Term[];
  /** The head noun, which identifies the event in other messages. */
  noun: string;
  /** The phrase is a noun such as "appointment" with no modifier. */
  isGeneric: boolean;
}

const MAX_MODIFIER_COUNT = 4;

export function isActivityNoun(word: string): boolean {
  return isEventNoun(word) || INFORMAL_ACTIVITIES.has(word);
}

/** Returns whether `term` can be part of the name of an event or a venue. */
export function isDescriptiveTerm(term: Term | undefined): boolean {
  return term !== undefined && isNameTerm(term) && !CONVERSATION_WORDS.has(term.text);
}

function isModifier(terms: readonly Term[], index: number): boolean {
  const term = terms[index] as Term;
  const previous = index > 0 ? terms[index - 1] : undefined;
  if (term.text === "'s") return isDescriptiveTerm(previous);
  if (term.text === '-') return previous?.end === term.start && terms[index + 1]?.start === term.end;
  if (term.span === null && term.token.kind === 'number')
    return previous?.end === term.start || previous?.text === "'s" || previous?.token.isCapitalized === true;
  // The letter of "U12".
  if (term.token.kind === 'word' && terms[index + 1]?.token.kind === 'number') return term.token.isCapitalized;
  return isDescriptiveTerm(term) || COMPOUND_NOUNS.startsAt(terms, index);
}

function findPhraseStart(terms: readonly Term[], nounIndex: number): number {
  let startIndex = nounIndex;
  while (startIndex > Math.max(0, nounIndex - MAX_MODIFIER_COUNT) && isModifier(terms, startIndex - 1)) startIndex--;
  return terms[startIndex]?.token.kind === 'symbol' ? startIndex + 1 : startIndex;
}

/** The last activity noun of a run of descriptive words is its head: "wedding dress fitting". */
function findHeadNoun(terms: readonly Term[], nounIndex: number): number {
  let headIndex = nounIndex;
  for (let index = nounIndex + 1; index <= nounIndex + MAX_MODIFIER_COUNT; index++) {
    if (isActivityNoun(getTermText(terms, index))) headIndex = index;
    else if (!isDescriptiveTerm(terms[index])) break;
  }
  return headIndex;
}

/** Includes a proper name that "with" or "for" attaches. */
function findPhraseEnd(terms: readonly Term[], nounEnd: number): number {
  if (!ACTIVITY_LINKS.has(getTermText(terms, nounEnd))) return nounEnd;
  let endIndex = nounEnd + 1;
  while (isDescriptiveTerm(terms[endIndex]) && terms[endIndex]?.token.isCapitalized) endIndex++;
  if (endIndex === nounEnd + 1) return nounEnd;
  return getTermText(terms, endIndex) === "'s" && isDescriptiveTerm(terms[endIndex + 1]) ? endIndex + 2 : endIndex;
}

export function isProperNameTerm(term: Term | undefined): boolean {
  return term?.token.isCapitalized === true && isDescriptiveTerm(term);
}

export function findProperNameEnd(terms: readonly Term[], startIndex: number): number {
  let endIndex = startIndex;
  for (
    let index = startIndex;
    isProperNameTerm(terms[index]) || NAME_CONNECTORS.has(getTermText(terms, index));
    index++
  ) {
    if (isProperNameTerm(terms[index]) || getTermText(terms, index) === "'s") endIndex = index + 1;
  }
  return endIndex;
}

function createActivity(terms: readonly Term[], startIndex: number, endIndex: number): Activity {
  return { terms: terms.slice(startIndex, endIndex), noun: getTermText(terms, endIndex - 1), isGeneric: false };
}

/** Returns the proper name of a show in "tickets for NAME" or "going to see NAME". */
export function findShowName(terms: readonly Term[]): Activity | null {
  const cueIndex = SHOW_INTRODUCERS.findStart(terms);
  if (cueIndex < 0) return null;
  const startIndex = SHOW_INTRODUCERS.findEnd(terms, cueIndex);
  let endIndex = findProperNameEnd(terms, startIndex);
  if (endIndex > startIndex && getTermText(terms, endIndex) === 'to' && isProperNameTerm(terms[endIndex + 1]))
    endIndex = findProperNameEnd(terms, endIndex + 1);
  if (endIndex === startIndex || isDescriptiveTerm(terms[endIndex])) return null;
  return createActivity(terms, startIndex, endIndex);
}

/** Returns the capitalized service in "your Oil Change is tomorrow". */
export function findServiceName(terms: readonly Term[]): Activity | null {
  const startIndex = SERVICE_INTRODUCERS.findStart(terms) + 1;
  if (startIndex === 0) return null;
  let endIndex = startIndex;
  while ((terms[endIndex]?.token.isCapitalized && !terms[endIndex]?.span) || getTermText(terms, endIndex) === '&')
    endIndex++;
  if (endIndex - startIndex < 2 || getTermText(terms, endIndex) !== 'is') return null;
  return createActivity(terms, startIndex, endIndex);
}

/** "Town hall" names an activity, although neither of its words does. */
function findCompoundActivity(terms: readonly Term[]): Activity | null {
  const index = COMPOUND_ACTIVITIES.findStart(terms);
  if (index < 0) return null;
  return createActivity(terms, findPhraseStart(terms, index), COMPOUND_ACTIVITIES.findEnd(terms, index));
}

/** Returns the first specific activity in `terms`, else the first generic one. */
export function findActivity(terms: readonly Term[]): Activity | null {
  let genericActivity: Activity | null = null;
  for (let index = 0; index < terms.length; index++) {
    if (!isActivityNoun(getTermText(terms, index))) continue;
    const startIndex = findPhraseStart(terms, index);
    index = findHeadNoun(terms, index);
    const noun = getTermText(terms, index);
    const isBare = startIndex === index;
    const isLabel = getTermText(terms, index + 1) === ':' && FIELD_LABELS.findMatch(terms, index) !== null;
    if (isBare && (isLabel || DEPENDENT_NOUNS.has(noun))) continue;
    const isGeneric = isBare && GENERIC_NOUNS.has(noun);
    const activity = { terms: terms.slice(startIndex, findPhraseEnd(terms, index + 1)), noun, isGeneric };
    if (!isGeneric) return activity;
    genericActivity ??= activity;
  }
  return findCompoundActivity(terms) ?? genericActivity;
}
