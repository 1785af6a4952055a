import type { VenuePhrase } from './find-venue';
import { CUES } from './line-cues';
import { datesTaskObject, isWeekdayInName } from './select-timing';
import { selectTitleTerms, type TitleTerms } from './select-title-terms';
import { TIMING_PARTICIPLES, TIMING_PREPOSITIONS, TITLE_CONTINUATIONS } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, DETERMINERS, REMINDER_REFUSALS } from './vocabulary/command-phrases';
import { PARTICLE_VERBS, PLACEMENT_PHRASES, PRACTITIONERS, SEPARABLE_VERBS } from './vocabulary/location-words';
import type { Span } from '../../../grammar/span';
import { getPreviousWord, getTermText, isFunctionWord, isNameTerm, type Term } from '../../../grammar/terms';
import { hasCategory } from '../../../grammar/token';
import { isEventNoun } from '../lexicon/event-nouns';

const MAX_PHRASAL_VERB_LENGTH = 5;

/** Returns whether the last of `words` completes a verb: "check in", "turn the oven on". */
function endsWithParticle(words: readonly Term[], particle: 'in' | 'on'): boolean {
  if (particle === 'in' && PARTICLE_VERBS.in.has(getPreviousWord(words, words.length - 1))) return true;
  const phrase = words.slice(-MAX_PHRASAL_VERB_LENGTH);
  return (
    phrase.some(({ text }) => SEPARABLE_VERBS[particle].has(text)) ||
    (PLACEMENT_PHRASES.occursIn(phrase) && !phrase.some(({ text }) => isEventNoun(text)))
  );
}

/** "Tomorrow" and "at 3" take no preposition. */
function takesPreposition({ token }: Term): boolean {
  return token.text === 'the' || (token.senses.length > 0 && token.text !== 'in' && !hasCategory(token, 'relativeDay'));
}

/** Returns whether the last of `words` introduces `next`, unlike the end of "check in" or "Plan A". */
function endsWithPreposition(words: readonly Term[], next: Term): boolean {
  const index = words.length - 1;
  const { text, token } = words[index] as Term;
  switch (text) {
    case 'in':
      return !endsWithParticle(words, text);
    case 'on':
      return takesPreposition(next) || !endsWithParticle(words, text);
    case "'s":
      // "The meeting's at 3".
      return isEventNoun(getTermText(words, index - 1)) && !PRACTITIONERS.has(getTermText(words, index - 1));
    case 'this':
      return takesPreposition(next);
    case 'a':
      return index === 0 || !token.isCapitalized || isFunctionWord(words[index - 1] as Term);
    default:
      if (TIMING_PREPOSITIONS.has(text)) return true;
      return (
        TIMING_PARTICIPLES.has(text) &&
        index > 1 &&
        isNameTerm(words[index - 1]) &&
        words.slice(-MAX_PHRASAL_VERB_LENGTH).some((word) => isEventNoun(word.text))
      );
  }
}

function belongsToOtherField(terms: readonly Term[], index: number, span: Span): boolean {
  if ((terms[index] as Term).isTiming) return !isWeekdayInName(terms, index) && !datesTaskObject(terms, index);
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
  const venueStart = venue?.startIndex ?? -1;
  const venueEnd = venue?.endIndex ?? -1;
  for (let index = 0; index < terms.length;) {
    const term = terms[index] as Term;
    let nextIndex = index;
    if (index === venueStart) {
      nextIndex = venueEnd;
    } else if (term.span !== null && belongsToOtherField(terms, index, term.span)) {
      nextIndex = findModifierEnd(terms, index);
      if (nextIndex > index) {
        index = nextIndex;
        continue;
      }
      for (let next = term; words.length > lastGapIndex && endsWithPreposition(words, next);)
        next = words.pop() as Term;
      nextIndex = getTermText(terms, index + 1) === ']' ? index + 2 : index + 1;
    } else if (cues & (CUES.calendarDestination | CUES.reminderRefusal)) {
      nextIndex = CALENDAR_DESTINATIONS.findEnd(terms, index);
      hasDestination ||= nextIndex > index;
      if (cues & CUES.reminderRefusal) nextIndex = REMINDER_REFUSALS.findEnd(terms, nextIndex);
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
  return selectTitleTerms(words, gapIndexes, hasDestination, cues);
}
