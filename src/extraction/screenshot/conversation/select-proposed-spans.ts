import { confirmSpan, isTemporalSpan, type Span } from '../../grammar/span';
import { getTermText, isNameTerm, type Term } from '../../grammar/terms';
import { STANCE_CUES, TRAILING_STANCE_CUES } from '../../locales/en/screenshot/conversation-phrases';
import type { Clause } from '../../locales/en/sentence/read-clause';
import type { KindOf } from '../phrase-table';

export type Stance = KindOf<typeof STANCE_CUES>;

export interface ProposedSpans {
  /** The days and times that the clause offers for an event. */
  spans: Span[];
  /** The stance toward `spans`, or that of the whole clause when it offers none. */
  stance: Stance;
}

export function isAffirmative(stance: Stance): boolean {
  return stance === 'neutral' || stance === 'proposal' || stance === 'change';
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

/** A bare number or an abbreviated weekday is a day or time in "how about 8", "7 works" and "sat?". */
function isConfirmedByDialogue(terms: readonly Term[], index: number, span: Span, followsProposal: boolean): boolean {
  const nextIndex = index + span.endIndex - span.startIndex;
  const isAccepted = findTrailingStance(terms, nextIndex - 1) === 'proposal';
  if (span.kind === 'date')
    return span.value.type === 'weekday' && (isAccepted || getTermText(terms, nextIndex) === '?');
  if (span.kind !== 'time' && span.kind !== 'timeRange') return false;
  if (terms[index]?.token.kind !== 'number' || (!isAccepted && isNameTerm(terms[nextIndex]))) return false;
  return followsProposal || isAccepted || (index === 0 && getTermText(terms, nextIndex) === '?');
}

/** Leaves out the days and times that `clause` declines or recalls. `latentSpans` is keyed by character offset. */
export function selectProposedSpans({ terms, timingSpans }: Clause, latentSpans: Map<number, Span>): ProposedSpans {
  const spans: Span[] = [];
  let stance: Stance = 'neutral';
  let proposedStance: Stance = 'neutral';
  let cueEndIndex = 0;
  let hasExcludedSpan = false;
  terms.forEach((term, index) => {
    if (index < cueEndIndex) return;
    const cue = STANCE_CUES.findMatch(terms, index);
    if (cue) ({ kind: stance, endIndex: cueEndIndex } = cue);
    else if (stance !== 'change' && endsScope(terms, index)) stance = 'neutral';

    const latentSpan = term.span ? undefined : latentSpans.get(term.start);
    const followsProposal = index === cueEndIndex && (stance === 'proposal' || stance === 'change');
    const isConfirmed = latentSpan && isConfirmedByDialogue(terms, index, latentSpan, followsProposal);
    const span = isConfirmed ? confirmSpan(latentSpan) : term.span;
    if (!span || !isTemporalSpan(span)) return;
    const spanStance = findTrailingStance(terms, index) ?? stance;
    if (!isAffirmative(spanStance) && spanStance !== 'arrival') {
      hasExcludedSpan = true;
      stance = spanStance;
    } else if (isConfirmed || hasExcludedSpan || (term.isTiming && timingSpans.includes(span))) {
      spans.push(span);
      if (spanStance !== 'neutral') proposedStance = spanStance;
    }
  });
  return { spans, stance: spans.length > 0 ? proposedStance : stance };
}
