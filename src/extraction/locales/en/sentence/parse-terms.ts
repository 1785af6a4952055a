import { applyCorrections } from './apply-corrections';
import { confirmSentenceSpans } from './confirm-sentence-spans';
import { CUES, detectCues } from './line-cues';
import { FILLERS } from './vocabulary/speech-phrases';
import { parseTokens } from '../../../grammar/parse-line';
import { isHolidaySpan, isTemporalSpan, type Span } from '../../../grammar/span';
import { createTerms, type Term } from '../../../grammar/terms';
import type { Token } from '../../../grammar/token';

interface ParsedTerms {
  terms: Term[];
  /** Includes the `CUES` of `terms`. */
  cues: number;
}

const MAX_QUOTATION_TOKEN_COUNT = 24;

/** A repeated function word: "the the". "Check in in an hour" is correct as it is. */
function isStutter(token: Token, next: Token | undefined): boolean {
  return (
    token.text === next?.text &&
    token.kind === 'word' &&
    token.senses.length === 0 &&
    token.text !== 'in' &&
    token.text !== 'on'
  );
}

function hasStutter(tokens: readonly Token[]): boolean {
  for (let index = 1; index < tokens.length; index++) {
    const previous = tokens[index - 1] as Token;
    if (previous.hash === (tokens[index] as Token).hash && isStutter(previous, tokens[index])) return true;
  }
  return false;
}

function removeFillers(tokens: readonly Token[]): readonly Token[] {
  let fillerEndIndex = 0;
  return tokens.filter((token, index) => {
    if (index >= fillerEndIndex && (index === 0 || tokens[index - 1]?.text !== 'let'))
      fillerEndIndex = FILLERS.findEnd(tokens, index);
    return index >= fillerEndIndex && !isStutter(token, tokens[index + 1]);
  });
}

/** Replaces the spans inside the first quotation with one span, unless the quotation is a date or time, or holds the only one. */
function markQuotation(tokens: readonly Token[], spans: Span[], lineIndex: number): Span[] {
  const startIndex = tokens.findIndex(({ kind, text }) => kind === 'symbol' && text === '"');
  const endIndex = tokens.findIndex(({ text }, index) => index > startIndex && text === '"') + 1;
  if (
    spans.some((span) => span.startIndex === startIndex + 1 && span.endIndex === endIndex - 1 && isTemporalSpan(span))
  )
    return spans;
  const before = spans.filter((span) => span.endIndex <= startIndex);
  const after = spans.filter((span) => span.startIndex >= endIndex);
  if (endIndex === 0 || endIndex - startIndex > MAX_QUOTATION_TOKEN_COUNT || !before.concat(after).some(isTemporalSpan))
    return spans;
  const range = {
    lineIndex,
    start: tokens[startIndex]?.start ?? 0,
    end: tokens[endIndex - 1]?.end ?? 0,
    startIndex,
    endIndex,
  };
  return [...before, { kind: 'quotation', value: true, ...range, isLatent: false, ruleId: 'quotation' }, ...after];
}

/** Returns what the speaker meant to say: the terms of `lineTokens` without fillers and retracted words. */
export function parseTerms(lineTokens: readonly Token[], lineIndex: number): ParsedTerms {
  let tokens = lineTokens;
  let cues = detectCues(tokens);
  if (cues & CUES.filler || hasStutter(tokens)) {
    tokens = removeFillers(tokens);
    cues = detectCues(tokens);
  }
  let spans = parseTokens(tokens, lineIndex);
  if (cues & CUES.quotationMark) spans = markQuotation(tokens, spans, lineIndex);
  confirmSentenceSpans(tokens, spans);
  let terms = createTerms(tokens, spans, lineIndex);
  if (cues & CUES.correction) {
    terms = applyCorrections(terms, spans);
    cues = detectCues(terms);
  }
  if (spans.length > 1) cues |= CUES.severalSpans;
  for (const span of spans) {
    if (isHolidaySpan(span)) cues |= CUES.holiday;
    else if (!span.isLatent && !isTemporalSpan(span)) cues |= CUES.otherSpan;
  }
  return { terms, cues };
}
