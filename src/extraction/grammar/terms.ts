import { getSourceSpan, isTemporalSpan, type Span } from './span';
import { hasCategory, type Token } from './token';
import type { SourceSpan } from '../../domain/source-document';

/** One token of a sentence, or one whole span. */
export interface Term extends SourceSpan {
  /** The token's text. It is empty for a span, so no phrase matches across one. */
  text: string;
  hash: number;
  /** The first token. */
  token: Token;
  span: Span | null;
  /** The term states the event's day or time. */
  isTiming: boolean;
}

const MAX_SPACE_LENGTH = 3;
const CLOSING_PUNCTUATION = /^[,.;:!?\]]|^'./;

function createTokenTerm(token: Token, lineIndex: number): Term {
  const { text, hash, start, end } = token;
  return { text, hash, token, span: null, isTiming: false, lineIndex, start, end };
}

function createSpanTerm(token: Token, span: Span): Term {
  const { lineIndex, start, end } = span;
  return { text: '', hash: 0, token, span, isTiming: isTemporalSpan(span), lineIndex, start, end };
}

export function createTerms(tokens: readonly Token[], spans: readonly Span[], lineIndex: number): Term[] {
  const terms: Term[] = [];
  let termCount = 0;
  let index = 0;
  for (const span of spans) {
    if (span.isLatent) continue;
    while (index < span.startIndex) terms[termCount++] = createTokenTerm(tokens[index++] as Token, lineIndex);
    terms[termCount++] = createSpanTerm(tokens[index] as Token, span);
    index = span.endIndex;
  }
  while (index < tokens.length) terms[termCount++] = createTokenTerm(tokens[index++] as Token, lineIndex);
  return terms;
}

/** Returns the text of `terms[index]`, or the empty string when `index` is out of range. */
export function getTermText(terms: readonly Term[], index: number): string {
  return index >= 0 && index < terms.length ? (terms[index] as Term).text : '';
}

export function isNameTerm(term: Term | undefined): boolean {
  return term?.span === null && hasCategory(term.token, 'name');
}

export function isProperName(term: Term | undefined): boolean {
  return term?.token.isCapitalized === true && isNameTerm(term);
}

export function isFunctionWord({ span, token }: Term): boolean {
  return span === null && token.kind === 'word' && token.senses.length === 0;
}

/** Returns the text of the word before `index`, looking past a hyphen: "check-in". */
export function getPreviousWord(terms: readonly Term[], index: number): string {
  return getTermText(terms, getTermText(terms, index - 1) === '-' ? index - 2 : index - 1);
}

export function isSymbolTerm(term: Term | undefined): boolean {
  return term?.span === null && term.token.kind === 'symbol';
}

/** Returns the source text of `terms` in `lineText`, with one space wherever text between them is left out. */
export function formatTerms(lineText: string, terms: readonly Term[]): string {
  let text = '';
  // The source range that is yet to be appended. Terms extend it for as long as it needs no change.
  let runStart = terms[0]?.start ?? 0;
  let runEnd = runStart;
  for (const term of terms) {
    const isSymbol = term.token.kind === 'symbol' && term.span === null;
    const needsSpace = term.start !== runEnd && !(isSymbol && CLOSING_PUNCTUATION.test(term.text));
    if (needsSpace ? term.start !== runEnd + 1 || lineText[runEnd] !== ' ' : term.start !== runEnd) {
      text += lineText.slice(runStart, runEnd) + (needsSpace ? ' ' : '');
      runStart = term.start;
    }
    runEnd = term.end;
    // The space inside a clitic: "Jo' s".
    if (isSymbol && term.end - term.start > term.text.length) {
      text += lineText.slice(runStart, term.start) + lineText.slice(term.start, term.end).replace(' ', '');
      runStart = runEnd;
    }
  }
  return text + lineText.slice(runStart, runEnd);
}

/** Returns one source span per run of adjacent `terms`. */
export function listSourceSpans(terms: readonly Term[]): SourceSpan[] {
  if (terms.length === 0) return [];
  let run = getSourceSpan(terms[0] as Term);
  const sourceSpans = [run];
  for (let index = 1; index < terms.length; index++) {
    const { lineIndex, start, end } = terms[index] as Term;
    if (start >= run.end && start <= run.end + 1) run.end = end;
    else sourceSpans.push((run = { lineIndex, start, end }));
  }
  return sourceSpans;
}

/** Returns whether source text is left out between `terms[index]` and the term before it. */
export function followsGap(terms: readonly Term[], index: number): boolean {
  return (
    index > 0 &&
    index < terms.length &&
    (terms[index] as Term).start > (terms[index - 1] as Term).end + MAX_SPACE_LENGTH
  );
}
