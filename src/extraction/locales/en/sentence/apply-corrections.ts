import { TIMING_PREPOSITIONS } from './vocabulary/clause-phrases';
import { CORRECTION_CUES, CORRECTION_PADDING, NEGATIONS, WEAK_CORRECTION_CUES } from './vocabulary/speech-phrases';
import { SPAN_GROUPS } from '../../../grammar/categories';
import type { Span } from '../../../grammar/span';
import { getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { getTokenValue } from '../../../grammar/token';

interface Cue {
  endIndex: number;
  isStrong: boolean;
}

/** A correction reaches back this many terms. */
const MAX_REACH = 24;
const MAX_RETRACTED_WORD_COUNT = 4;

/** Returns the run of correction phrases at `startIndex`: ", no wait, make that", "no not Monday". */
function findCue(terms: readonly Term[], startIndex: number, kept: readonly Term[]): Cue | null {
  let index = startIndex;
  let isStrong = false;
  for (;;) {
    const strongEnd = CORRECTION_CUES.findEnd(terms, index);
    isStrong ||= strongEnd > index;
    let endIndex = Math.max(strongEnd, WEAK_CORRECTION_CUES.findEnd(terms, index));
    if (endIndex === startIndex) return null;
    endIndex = Math.max(endIndex, CORRECTION_PADDING.findEnd(terms, index));
    if (getTermText(terms, index) === 'not') {
      const recentWords = kept.slice(-MAX_RETRACTED_WORD_COUNT).map(({ token }) => token.text);
      const isRepeated = (term: Term | undefined): boolean =>
        term !== undefined && recentWords.includes(term.token.text);
      if (isRepeated(terms[index + 1])) endIndex = index + 2;
      while (endIndex > index && isNameTerm(terms[endIndex]) && isRepeated(terms[endIndex])) endIndex++;
      isStrong ||= endIndex > index;
    }
    if (endIndex === index || endIndex - startIndex > MAX_REACH) return { endIndex: index, isStrong };
    index = endIndex;
  }
}

function findRecentIndex(kept: readonly Term[], reach: number, predicate: (term: Term) => boolean): number {
  for (let index = kept.length - 1; index >= Math.max(0, kept.length - reach); index--) {
    const term = kept[index];
    if (term && predicate(term)) return index;
  }
  return -1;
}

/** Spans with the same slot replace each other. */
function getSlot({ kind }: Span): string {
  return kind === 'duration' || kind === 'endTime' || kind === 'endDate' || kind === 'dayPart' || kind === 'room'
    ? kind
    : SPAN_GROUPS[kind];
}

/** "3 pm, no, 4" keeps PM; "May 14, I mean the 15th" keeps May; "every Monday, sorry, Tuesday" still repeats. */
function inheritOmittedParts(span: Span, retracted: Span): Span {
  if (span.kind === 'time' && retracted.kind === 'time' && span.value.meridiem === null) {
    const isNearby = Math.abs((span.value.hour % 12) - (retracted.value.hour % 12)) <= 3;
    return isNearby ? { ...span, value: { ...span.value, meridiem: retracted.value.meridiem } } : span;
  }
  if (span.kind !== 'date') return span;
  if (span.value.type === 'weekday' && retracted.kind === 'recurrence') {
    return { ...span, kind: 'recurrence', value: { ...retracted.value, weekdays: [span.value.weekday] } };
  }
  if (span.value.type !== 'calendar' || retracted.kind !== 'date' || retracted.value.type !== 'calendar') return span;
  return { ...span, value: { ...span.value, month: span.value.month ?? retracted.value.month } };
}

/** "From 2 to 3, no, to 4" keeps the start. Returns `null` unless `retracted` is a range. */
function replaceRangeEnd(span: Span, retracted: Span): Span | null {
  if (span.kind === 'time' && retracted.kind === 'timeRange')
    return { ...retracted, value: { start: retracted.value.start, end: span.value } };
  if (span.kind === 'date' && retracted.kind === 'dateRange')
    return { ...retracted, value: { first: retracted.value.first, last: span.value } };
  return null;
}

/** Reads a bare "4", "15" or "pm" as the new value of the date or time that directly precedes the cue. */
function completeFragment(
  fragment: Term,
  latentSpan: Span | undefined,
  retracted: Span | null | undefined,
): Span | null {
  const position = { start: fragment.start, end: latentSpan?.end ?? fragment.end };
  if (retracted?.kind === 'time' || retracted?.kind === 'timeRange') {
    if (latentSpan?.kind === 'time' || latentSpan?.kind === 'timeRange') return { ...latentSpan, isLatent: false };
    const meridiem = getTokenValue(fragment.token, 'meridiem');
    if (meridiem && retracted.kind === 'time')
      return { ...retracted, ...position, value: { ...retracted.value, meridiem } };
  }
  if (retracted?.kind !== 'date' || retracted.value.type !== 'calendar') return null;
  const day = getTokenValue(fragment.token, 'day');
  const month = getTokenValue(fragment.token, 'month');
  if (day === undefined && month === undefined) return null;
  return {
    ...retracted,
    ...position,
    value: { ...retracted.value, day: day ?? retracted.value.day, month: month ?? retracted.value.month },
  };
}

function skipPrepositions(terms: readonly Term[], startIndex: number): number {
  let index = startIndex;
  while (index < startIndex + 3 && TIMING_PREPOSITIONS.has(getTermText(terms, index))) index++;
  return index;
}

/** Puts each span from `startIndex` on in the position of the kept span that it retracts. Returns the next index. */
function replaceSpans(
  kept: Term[],
  terms: readonly Term[],
  startIndex: number,
  latentSpans: Map<number, Span>,
): number {
  let index = startIndex;
  for (;;) {
    const termIndex = skipPrepositions(terms, index);
    const term = terms[termIndex];
    if (term === undefined) return index;
    const lastSpan =
      kept[findRecentIndex(kept, 4, ({ token, span }) => span !== null || token.kind !== 'symbol')]?.span;
    const span =
      term.span ?? (index === startIndex ? completeFragment(term, latentSpans.get(term.start), lastSpan) : null);
    const retractedIndex = span
      ? findRecentIndex(kept, MAX_REACH, (other) => other.span !== null && getSlot(other.span) === getSlot(span))
      : -1;
    const retracted = retractedIndex < 0 ? undefined : kept[retractedIndex];
    if (!span || !retracted?.span) return index;
    // "On June 2 and make it yearly" adds a rule to the date.
    if (span.kind === 'recurrence' && retracted.span.kind === 'date' && span.value.weekdays.length === 0) return index;
    const replacesEnd = getTermText(terms, termIndex - 1) === 'to' && termIndex > startIndex;
    kept[retractedIndex] = {
      ...retracted,
      span: (replacesEnd && replaceRangeEnd(span, retracted.span)) || inheritOmittedParts(span, retracted.span),
      start: span.start,
      end: span.end,
    };
    for (index = termIndex + 1; (terms[index]?.start ?? Infinity) < span.end;) index++;
  }
}

/** Returns the kept range that the words at `index` restate, or `null` when they restate nothing. */
function findRetractedWords(
  kept: readonly Term[],
  terms: readonly Term[],
  { endIndex: index, isStrong }: Cue,
): [number, number] | null {
  const firstWord = getTermText(terms, index);
  const isPreposition = firstWord === 'at' || firstWord === 'in' || firstWord === 'with';
  if (firstWord === '' || (!isStrong && !isPreposition)) return null;
  let startIndex = findRecentIndex(
    kept,
    isPreposition ? MAX_REACH : MAX_RETRACTED_WORD_COUNT + 1,
    ({ text }) => text === firstWord,
  );
  if (startIndex < 0) {
    if (!isStrong || !isNameTerm(terms[index])) return null;
    startIndex = findRecentIndex(kept, MAX_REACH, isNameTerm);
    for (
      let offset = 1;
      isNameTerm(terms[index + offset]) && offset < MAX_RETRACTED_WORD_COUNT && isNameTerm(kept[startIndex - 1]);
      offset++
    )
      startIndex--;
  }
  let endIndex = startIndex;
  while (kept[endIndex]?.span === null) endIndex++;
  return startIndex < 0 ? null : [startIndex, endIndex];
}

/** Applies the correction that `cue` announces to `kept`. Returns the index of the next term, or -1 without one. */
function applyCorrection(kept: Term[], terms: readonly Term[], cue: Cue, latentSpans: Map<number, Span>): number {
  const nextIndex = replaceSpans(kept, terms, cue.endIndex, latentSpans);
  const retractedWords = nextIndex === cue.endIndex ? findRetractedWords(kept, terms, cue) : null;
  if (nextIndex === cue.endIndex && retractedWords === null && !cue.isStrong) return -1;
  while (CORRECTION_PADDING.startsAt(kept, kept.length - 1)) kept.pop();
  if (retractedWords === null) return nextIndex;

  let endIndex = nextIndex + 1;
  while (
    endIndex < nextIndex + MAX_REACH &&
    (isNameTerm(terms[endIndex]) || ['the', "'s"].includes(getTermText(terms, endIndex)))
  )
    endIndex++;
  kept.splice(retractedWords[0], retractedWords[1] - retractedWords[0], ...terms.slice(nextIndex, endIndex));
  return endIndex;
}

/** Returns `terms` without self-corrections ("Monday, sorry, Tuesday") and negated dates ("not Monday"). */
export function applyCorrections(terms: Term[], spans: readonly Span[]): Term[] {
  const kept: Term[] = [];
  let latentSpans: Map<number, Span> | undefined;
  let nextIndex = 0;
  terms.forEach((term, index) => {
    if (index < nextIndex) return;
    const cue = kept.length > 0 ? findCue(terms, index, kept) : null;
    if (cue) {
      latentSpans ??= new Map(spans.filter((span) => span.isLatent).map((span) => [span.start, span]));
      nextIndex = applyCorrection(kept, terms, cue, latentSpans);
    } else {
      const negationEnd = NEGATIONS.findEnd(terms, index);
      if (negationEnd > index && terms[negationEnd]?.isTiming && terms[negationEnd].token.text !== 'until')
        nextIndex = negationEnd + 1;
    }
    if (index >= nextIndex) kept.push(term);
  });
  return kept;
}
