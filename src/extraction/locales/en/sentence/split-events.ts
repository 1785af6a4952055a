import { trimEnd } from './clean-title';
import { findTitleStart } from './find-title-start';
import { CUES } from './line-cues';
import { areCompetingDays, getTimingSlot, isAdjacent, listTimingClusters, type TimingCluster } from './timing-clusters';
import { DETERMINERS } from './vocabulary/command-phrases';
import { getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';
import { STRONG_CONJUNCTIONS, TITLE_CONTINUATIONS, WEAK_CONJUNCTIONS } from './vocabulary/clause-phrases';

function hasTitleText(terms: readonly Term[], startIndex: number, endIndex: number): boolean {
  const words = terms.slice(startIndex, endIndex).filter((term) => !term.isTiming);
  return trimEnd(words, findTitleStart(words, false).index, words.length).some(
    (term) => isNameTerm(term) || term.span?.kind === 'quantity',
  );
}

function startsEventPhrase(terms: readonly Term[], index: number): boolean {
  const word = getTermText(terms, index);
  return DETERMINERS.has(word) || isEventNoun(word) || isEventNoun(getTermText(terms, index + 1));
}

/** Returns the index of the conjunction between two events, or -1. Other conjunctions join names: "Tom and Ana". */
function findConjunction(terms: readonly Term[], startIndex: number, endIndex: number): number {
  const weakIndexes: number[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (STRONG_CONJUNCTIONS.startsAt(terms, index)) return index;
    if (WEAK_CONJUNCTIONS.startsAt(terms, index) && getTermText(terms, index - 1) !== ',') weakIndexes.push(index);
  }
  const eventIndex = weakIndexes.find(
    (index) => index === startIndex || startsEventPhrase(terms, WEAK_CONJUNCTIONS.findEnd(terms, index)),
  );
  return eventIndex ?? weakIndexes.pop() ?? -1;
}

function haveSameDateType({ day: first }: TimingCluster, { day: second }: TimingCluster): boolean {
  return first?.kind === 'date' && second?.kind === 'date' && first.value.type === second.value.type;
}

function statesStart({ day, time, period }: TimingCluster): boolean {
  return (day ?? time ?? period) !== null;
}

/** Returns the index at which the event of `next` starts, or -1 when `next` belongs to the `current` event. */
function findBoundary(
  terms: readonly Term[],
  current: TimingCluster,
  next: TimingCluster,
  hasLeadingTitle: boolean,
): number {
  if (!statesStart(current)) return -1;
  if (next.opensItem && next.startIndex === current.endIndex) return next.startIndex;
  const repeatsTime = current.time !== null && next.time !== null;
  const repeatsDay =
    current.day === null || next.day === null
      ? (current.day ?? next.day) === null && current.period !== null && next.period !== null
      : areCompetingDays(current.day, next.day);
  const conjunctionIndex = findConjunction(terms, current.endIndex, next.startIndex);
  if (conjunctionIndex >= 0) {
    if (repeatsTime) return conjunctionIndex;
    // "... and repeat weekly".
    if (
      !repeatsDay &&
      next.time === null &&
      next.day?.kind === 'recurrence' &&
      isAdjacent(terms, conjunctionIndex + 1, next.startIndex)
    )
      return -1;
    const hasOwnTitle = hasTitleText(terms, conjunctionIndex, next.startIndex);
    const isComma =
      getTermText(terms, WEAK_CONJUNCTIONS.findEnd(terms, conjunctionIndex) - 1) === ',' &&
      !STRONG_CONJUNCTIONS.startsAt(terms, conjunctionIndex);
    if (repeatsDay) return hasOwnTitle || !isComma || haveSameDateType(current, next) ? conjunctionIndex : -1;
    const joinsNames =
      conjunctionIndex > current.endIndex &&
      !startsEventPhrase(terms, WEAK_CONJUNCTIONS.findEnd(terms, conjunctionIndex)) &&
      !STRONG_CONJUNCTIONS.startsAt(terms, conjunctionIndex);
    return hasOwnTitle && hasLeadingTitle && !isComma && !joinsNames && statesStart(next) ? conjunctionIndex : -1;
  }
  if (
    !repeatsTime &&
    !(
      repeatsDay &&
      haveSameDateType(current, next) &&
      current.day?.kind === 'date' &&
      current.day.value.type === 'calendar'
    )
  )
    return -1;
  if (!hasTitleText(terms, current.endIndex, next.startIndex))
    return repeatsTime && repeatsDay && next.startIndex === current.endIndex ? next.startIndex : -1;
  // The time in "the 3 pm delivery" modifies the words after it.
  if (DETERMINERS.has(getTermText(terms, current.startIndex - 1))) return -1;
  if (TITLE_CONTINUATIONS.has(getTermText(terms, current.endIndex)) || !isNameTerm(terms[current.endIndex])) return -1;
  return hasLeadingTitle ? current.endIndex : next.startIndex;
}

/** A second event needs a second day, a second time, or a conjunction between two timings. */
function mayHaveSeveralEvents(terms: readonly Term[]): boolean {
  let dayCount = 0;
  let timeCount = 0;
  let timingEnd = 0;
  for (let index = 0; index < terms.length; index++) {
    const { span, isTiming } = terms[index] as Term;
    if (span === null || !isTiming) continue;
    if (timingEnd > 0 && timingEnd < index && findConjunction(terms, timingEnd, index) >= 0) return true;
    timingEnd = index + 1;
    const slot = getTimingSlot(span);
    if (slot === 'day') dayCount++;
    else if (slot === 'time') timeCount++;
  }
  return dayCount > 1 || timeCount > 1;
}

/** Splits a clause that lists several events: "haircut tomorrow at 10 | and dinner on Friday". */
export function splitEvents(terms: Term[], cues: number): Term[][] {
  if (!(cues & CUES.severalSpans) || !mayHaveSeveralEvents(terms)) return [terms];
  const clusters = listTimingClusters(terms);
  const firstCluster = clusters[0];
  if (firstCluster === undefined || clusters.length === 1) return [terms];
  const segments: Term[][] = [];
  let startIndex = 0;
  let current = firstCluster;
  let hasLeadingTitle = hasTitleText(terms, 0, current.startIndex);
  for (const next of clusters.slice(1)) {
    const boundary = findBoundary(terms, current, next, hasLeadingTitle);
    if (boundary < 0) {
      hasLeadingTitle ||= hasTitleText(terms, current.endIndex, next.startIndex);
      current = { ...next, day: current.day ?? next.day, time: current.time ?? next.time };
    } else {
      segments.push(terms.slice(startIndex, boundary));
      hasLeadingTitle = hasTitleText(terms, boundary, next.startIndex);
      startIndex = boundary;
      current = next;
    }
  }
  return [...segments, terms.slice(startIndex)];
}
