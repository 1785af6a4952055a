import type { VenuePhrase } from './find-venue';
import { CUES } from './line-cues';
import { datesTaskObject, isWeekdayInName } from './select-timing';
import { selectTitleTerms, type TitleTerms } from './select-title-terms';
import { TIMING_PARTICIPLES, TIMING_PREPOSITIONS, TITLE_CONTINUATIONS } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, DETERMINERS, REMINDER_REFUSALS } from './vocabulary/command-phrases';
import { PARTICLE_VERBS } from './vocabulary/location-words';
import { getPreviousWord, getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';

/** Returns whether the last of `words` introduces what follows, unlike the end of "check in" or "Plan A". */
function endsWithPreposition(words: readonly Term[]): boolean {
  const index = words.length - 1;
  const word = getTermText(words, index);
  if (word === 'in') return !PARTICLE_VERBS.in.has(getPreviousWord(words, index));
  if (word === 'a') return index === 0 || !isNameTerm(words[index - 1]) || words[index]?.token.isCapitalized === false;
  return (
    TIMING_PREPOSITIONS.has(word) ||
    (TIMING_PARTICIPLES.has(word) &&
      index > 1 &&
      isNameTerm(words[index - 1]) &&
      words.some(({ text }) => isEventNoun(text)))
  );
}

function belongsToOtherField(terms: readonly Term[], index: number, { isTiming, span }: Term): boolean {
  if (span === null) return false;
  if (isTiming) return !isWeekdayInName(terms, index) && !datesTaskObject(terms, index);
  if (span.kind === 'contact') return ['at', 'on'].includes(getTermText(terms, index - 1));
  return span.kind === 'address' || span.kind === 'leadTime' || span.kind === 'link';
}

/** Returns the index after a span inside a noun phrase ("Friday's game", "my 3 pm call"), or `index` otherwise. */
function findModifierEnd(terms: readonly Term[], index: number): number {
  if (getTermText(terms, index + 1) === "'s")
    return CALENDAR_DESTINATIONS.startsAt(terms, index + 1) ? index : index + 2;
  return isNameTerm(terms[index + 1]) && DETERMINERS.has(getTermText(terms, index - 1)) ? index + 1 : index;
}

/** Skips the comma of "at 3, with Jo". */
function skipSeparatingComma(terms: readonly Term[], index: number): number {
  return getTermText(terms, index) === ',' && TITLE_CONTINUATIONS.has(getTermText(terms, index + 1))
    ? index + 1
    : index;
}

/** Returns the title in what remains of `terms` without the timing, the place and "on my calendar". */
export function findTitle(terms: readonly Term[], venue: VenuePhrase | null, cues: number): TitleTerms {
  const words: Term[] = [];
  const gapIndexes: number[] = [];
  let lastGapIndex = 0;
  let hasDestination = false;
  for (let index = 0; index < terms.length;) {
    const term = terms[index] as Term;
    let nextIndex = index;
    if (index === venue?.startIndex) {
      nextIndex = venue.endIndex;
    } else if (belongsToOtherField(terms, index, term)) {
      nextIndex = findModifierEnd(terms, index);
      if (nextIndex > index) {
        index = nextIndex;
        continue;
      }
      while (words.length > lastGapIndex && endsWithPreposition(words)) words.pop();
      nextIndex = getTermText(terms, index + 1) === ']' ? index + 2 : index + 1;
    } else if (cues & (CUES.calendarDestination | CUES.reminderRefusal)) {
      nextIndex = CALENDAR_DESTINATIONS.findEnd(terms, index);
      hasDestination ||= nextIndex > index;
      nextIndex = REMINDER_REFUSALS.findEnd(terms, nextIndex);
    }
    if (nextIndex === index) {
      words.push(term);
      index++;
    } else {
      lastGapIndex = words.length;
      gapIndexes.push(lastGapIndex);
      index = skipSeparatingComma(terms, nextIndex);
    }
  }
  return selectTitleTerms(words, gapIndexes, hasDestination);
}
