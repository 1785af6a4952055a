import { isTemporalSpan, type Span } from './span';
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

const CLOSING_PUNCTUATION = /^[,.;:!?\]]|^'./;

export function createTerms(tokens: readonly Token[], spans: readonly Span[], lineIndex: number): Term[] {
  const terms: Term[] = [];
  let index = 0;
  const addTokens = (endIndex: number): void => {
    for (let token = tokens[index]; token && index < endIndex; token = tokens[++index]) {
      terms.push({
        text: token.text,
        hash: token.hash,
        token,
        span: null,
        isTiming: false,
        lineIndex,
        start: token.start,
        end: token.end,
      });
    }
  };
  for (const span of spans) {
    const token = tokens[span.startIndex];
    if (span.isLatent || token === undefined) continue;
    addTokens(span.startIndex);
    terms.push({
      text: '',
      hash: 0,
      token,
      span,
      isTiming: isTemporalSpan(span),
      lineIndex,
      start: span.start,
      end: span.end,
    });
    index = span.endIndex;
  }
  addTokens(tokens.length);
  return terms;
}

/** Returns the text of `terms[index]`, or the empty string when `index` is out of range. */
export function getTermText(terms: readonly Term[], index: number): string {
  return index < 0 ? '' : (terms[index]?.text ?? '');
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
  let previousEnd = terms[0]?.start;
  for (const term of terms) {
    if (term.start !== previousEnd && !(isSymbolTerm(term) && CLOSING_PUNCTUATION.test(term.text))) text += ' ';
    const sourceText = lineText.slice(term.start, term.end);
    text += isSymbolTerm(term) ? sourceText.replace(' ', '') : sourceText;
    previousEnd = term.end;
  }
  return text;
}

/** Returns one source span per run of adjacent `terms`. */
export function listSourceSpans(terms: readonly Term[]): SourceSpan[] {
  const sourceSpans: SourceSpan[] = [];
  let run: SourceSpan | undefined;
  for (const { lineIndex, start, end } of terms) {
    if (run && start >= run.end && start <= run.end + 1) run.end = end;
    else sourceSpans.push((run = { lineIndex, start, end }));
  }
  return sourceSpans;
}
