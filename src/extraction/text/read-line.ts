import { definePhrases } from '../grammar/phrase-set';
import { getTermText, isSymbolTerm, type Term } from '../grammar/terms';
import { getTokenText, type Token } from '../grammar/token';
import { parseTerms } from '../locales/en/sentence/parse-terms';
import { type Clause, readClause } from '../locales/en/sentence/read-clause';
import { splitClauses } from '../locales/en/sentence/split-clauses';
import { splitEvents } from '../locales/en/sentence/split-events';
import {
  LINE_LABELS,
  type LineLabel,
  QUOTE_ATTRIBUTIONS,
  SUBJECT_PREFIXES,
} from '../locales/en/sentence/vocabulary/line-labels';

export interface TokenizedLine {
  text: string;
  lineIndex: number;
  tokens: readonly Token[];
}

/** A clause with its position in the document. */
export interface Statement {
  clause: Clause;
  line: TokenizedLine;
  label: LineLabel | null;
  /** The clause is a whole short line without a final period: a heading, a venue or a list item. */
  isStandalone: boolean;
  /** The clause follows another event in its sentence. */
  isListed: boolean;
  /** A blank line precedes the clause. */
  startsBlock: boolean;
}

const ANY_LINE_LABEL = definePhrases(...LINE_LABELS.flatMap(([, phrases]) => phrases.patterns));
const CHECKBOXES = definePhrases('[ x? ]');
const MAX_STANDALONE_TERM_COUNT = 12;
const MAX_ATTRIBUTION_TOKEN_COUNT = 12;

/** Skips quotation marks, bullets, checkboxes and list numbers: "> ", "• ", "[ ] ", "2) ". */
function findContentStart(tokens: readonly Token[]): number {
  let index = 0;
  while (tokens[index]?.kind === 'symbol' && !'"$£€#@[+'.includes(getTokenText(tokens, index))) index++;
  index = CHECKBOXES.findEnd(tokens, index);
  const marker = getTokenText(tokens, index + 1);
  const isListNumber =
    tokens[index]?.kind === 'number' && (marker === '.' || marker === ']') && getTokenText(tokens, index).length <= 2;
  return isListNumber && tokens.length > index + 2 ? index + 2 : index;
}

function findLabel(tokens: readonly Token[], startIndex: number): { label: LineLabel; endIndex: number } | null {
  if (!ANY_LINE_LABEL.startsAt(tokens, startIndex)) return null;
  for (const [label, phrases] of LINE_LABELS) {
    let endIndex = phrases.findEnd(tokens, startIndex);
    if (endIndex === startIndex) continue;
    while (label === 'subject' && SUBJECT_PREFIXES.startsAt(tokens, endIndex))
      endIndex = SUBJECT_PREFIXES.findEnd(tokens, endIndex);
    return { label, endIndex };
  }
  return null;
}

function isStandalone(terms: readonly Term[]): boolean {
  return (
    terms.length <= MAX_STANDALONE_TERM_COUNT &&
    getTermText(terms, terms.length - 1) !== '.' &&
    !terms.every(isSymbolTerm)
  );
}

/** Returns the index after the timestamp and sender of "[1/6/27, 8:14 PM] Sam:" or "On Jan 4, Sam wrote:", or 0. */
function findAttributionEnd(tokens: readonly Token[]): number {
  if (QUOTE_ATTRIBUTIONS.startsAt(tokens, tokens.length - 2)) return tokens.length;
  if (getTokenText(tokens, 0) !== '[' || tokens[1]?.kind !== 'number') return 0;
  const texts = tokens.slice(0, MAX_ATTRIBUTION_TOKEN_COUNT).map(({ text }) => text);
  return texts.includes(']') ? texts.indexOf(':', texts.indexOf(']')) + 1 : 0;
}

function readStatements(
  line: TokenizedLine,
  tokens: readonly Token[],
  label: LineLabel | null,
  startsBlock: boolean,
): Statement[] {
  const { terms, cues } = parseTerms(tokens, line.lineIndex);
  if (terms.length === 0 && label === null) return [];
  const statements: Statement[] = [];
  for (const clauseTerms of label === null ? splitClauses(line.text, terms) : [terms]) {
    const clauseStart = statements.length;
    for (const eventTerms of splitEvents(clauseTerms, cues)) {
      statements.push({
        clause: readClause(line.text, eventTerms, cues),
        line,
        label,
        isStandalone: eventTerms.length === terms.length && isStandalone(terms),
        isListed: statements.length > clauseStart,
        startsBlock: startsBlock && statements.length === 0,
      });
    }
  }
  return statements;
}

/** Returns the statements of `line`, each about at most one event. */
export function readLine(line: TokenizedLine, startsBlock: boolean): Statement[] {
  const { tokens } = line;
  const attributionEnd = findAttributionEnd(tokens);
  if (attributionEnd > 0) {
    return readStatements(line, tokens.slice(0, attributionEnd), 'sent', startsBlock).concat(
      readStatements(line, tokens.slice(attributionEnd), null, startsBlock),
    );
  }
  const contentStart = findContentStart(tokens);
  const prefix = findLabel(tokens, contentStart);
  // "To: 5 pm" keeps its label, which the grammar reads as an end.
  const startIndex = prefix === null || prefix.label === 'recipient' ? contentStart : prefix.endIndex;
  return readStatements(line, startIndex === 0 ? tokens : tokens.slice(startIndex), prefix?.label ?? null, startsBlock);
}
