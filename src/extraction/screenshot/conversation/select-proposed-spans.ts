import type { KindOf } from '../../grammar/phrase-table';
import { confirmSpan, isTemporalSpan, type Span } from '../../grammar/span';
import { getTermText, isNameTerm, type Term } from '../../grammar/terms';
import {
  END_CUES,
  STANCE_CUES,
  TRAILING_STANCE_CUES,
  VENUE_PREPOSITIONS,
  WRITER_PRONOUNS,
} from '../../locales/en/screenshot/conversation-phrases';
import type { Clause } from '../../locales/en/sentence/read-clause';
import { getTimingSlot } from '../../locales/en/sentence/timing-clusters';

type Stance = KindOf<typeof STANCE_CUES>;

export interface ProposedSpans {
  /** The days and times that the clause offers for an event. */
  spans: Span[];
  /** The stance toward `spans`, or that of the whole clause when it offers none. */
  stance: Stance;
}

/** Bounds the spans that each span is compared with. */
const MAX_SPAN_COUNT = 12;

export function isProposing(stance: Stance): boolean {
  return stance === 'proposal' || stance === 'suggestion' || stance === 'change';
}

export function isAffirmative(stance: Stance): boolean {
  return stance === 'neutral' || isProposing(stance);
}

/** A comma inside a date and time, as in "Friday, 7pm", does not end the scope of a cue. */
function endsScope(terms: readonly Term[], index: number): boolean {
  const text = getTermText(terms, index);
  return text === 'but' || text === 'so' || (text === ',' && !(terms[index - 1]?.span && terms[index + 1]?.span));
}

function findTrailingStance(terms: readonly Term[], index: number): Stance | undefined {
  let nextIndex = index + 1;
  if (terms[nextIndex]?.isTiming) nextIndex++;
  return TRAILING_STANCE_CUES.findMatch(terms, nextIndex)?.kind;
}

/** Returns the stance that the neighbors of the span at `index` give it. */
function findSpanStance(terms: readonly Term[], index: number): Stance | undefined {
  const isOwnEnd = terms[index]?.span?.kind === 'endTime' && WRITER_PRONOUNS.startsAt(terms, index - 1);
  return isOwnEnd ? 'refusal' : findTrailingStance(terms, index);
}

/** A bare number or an abbreviated weekday is a day or time in "how about 8", "7 works" and "sat?". */
function isConfirmedByDialogue(terms: readonly Term[], index: number, span: Span, isExpected: boolean): boolean {
  if (span.kind === 'duration') return isExpected;
  const nextIndex = index + span.endIndex - span.startIndex;
  const isAccepted = findTrailingStance(terms, nextIndex - 1) === 'proposal';
  const isAsked = getTermText(terms, nextIndex) === '?';
  if (span.kind === 'date') return span.value.type === 'weekday' && (isAccepted || isAsked);
  if (span.kind !== 'time' && span.kind !== 'timeRange') return false;
  if (terms[index]?.token.kind !== 'number' || (!isAccepted && isNameTerm(terms[nextIndex]))) return false;
  const precedesVenue = index <= 1 && VENUE_PREPOSITIONS.startsAt(terms, nextIndex);
  return isExpected || isAccepted || precedesVenue || (index === 0 && isAsked);
}

/**
 * Leaves out the days and times that `clause` declines or recalls. `latentSpans` is keyed by character offset.
 * With `isTimeExpected`, the clause answers "what time?".
 */
export function selectProposedSpans(
  { terms, timingSpans }: Clause,
  latentSpans: Map<number, Span>,
  isTimeExpected: boolean,
): ProposedSpans {
  const spans: Span[] = [];
  let stance: Stance = 'neutral';
  let proposedStance: Stance = 'neutral';
  let cueEndIndex = 0;
  let hasExcludedSpan = false;
  for (let index = 0; index < terms.length && spans.length < MAX_SPAN_COUNT; index = Math.max(index + 1, cueEndIndex)) {
    const term = terms[index] as Term;
    const cue = STANCE_CUES.findMatch(terms, index);
    if (cue) ({ kind: stance, endIndex: cueEndIndex } = cue);
    else if (
      stance === 'negation'
        ? index > cueEndIndex
        : stance !== 'neutral' && stance !== 'change' && endsScope(terms, index)
    )
      stance = 'neutral';

    const latentSpan = term.span || latentSpans.size === 0 ? undefined : latentSpans.get(term.start);
    const isChangeTarget = stance === 'change' && getTermText(terms, index - 1) === 'to';
    const isExpected = isChangeTarget || (index === cueEndIndex && (isTimeExpected || isProposing(stance)));
    const isConfirmed = latentSpan && isConfirmedByDialogue(terms, index, latentSpan, isExpected);
    const span = isConfirmed ? confirmSpan(latentSpan) : term.span;
    if (!span || !isTemporalSpan(span)) continue;
    const spanStance: Stance = findSpanStance(terms, index) ?? stance;
    if (!isAffirmative(spanStance) && spanStance !== 'arrival') {
      hasExcludedSpan = true;
      stance = spanStance;
    } else if (span.kind === 'time' && END_CUES.findEnd(terms, END_CUES.findStart(terms)) === index) {
      spans.push({ ...span, kind: 'endTime' });
    } else if (isConfirmed || hasExcludedSpan || (term.isTiming && timingSpans.includes(span))) {
      const rivalIndex = spans.findIndex(
        (other) => getTimingSlot(span) !== null && getTimingSlot(other) === getTimingSlot(span),
      );
      if (rivalIndex >= 0 && spanStance === 'arrival') continue;
      spans[rivalIndex >= 0 && isChangeTarget ? rivalIndex : spans.length] = span;
      if (spanStance !== 'neutral') proposedStance = spanStance;
    }
  }
  return { spans, stance: spans.length > 0 ? proposedStance : stance };
}
