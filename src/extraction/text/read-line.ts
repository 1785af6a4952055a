import { parseTerms } from './parse-terms';
import { type Clause, readClause } from './read-clause';
import { splitClauses } from './split-clauses';
import { splitEvents } from './split-events';
import { getTermText, isSymbolTerm, type Term } from './terms';
import { getTokenText, type Token } from '../grammar/token';
import { LINE_LABELS, type LineLabel, SUBJECT_PREFIXES } from '../locales/en/sentence/line-labels';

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

const MAX_STANDALONE_TERM_COUNT = 12;
const MAX_LABEL_TOKEN_COUNT = 5;

/** Skips quotation marks, bullets and list numbers: "> ", "• ", "2) ". */
function findContentStart(tokens: readonly Token[]): number {
  let index = 0;
  while (tokens[index]?.kind === 'symbol' && !'"$£€#@[+'.includes(getTokenText(tokens, index))) index++;
  const marker = getTokenText(tokens, index + 1);
  const isListNumber =
    tokens[index]?.kind === 'number' && (marker === '.' || marker === ']') && getTokenText(tokens, index).length <= 2;
  return isListNumber && tokens.length > index + 2 ? index + 2 : index;
}

function findLabel(tokens: readonly Token[], startIndex: number): { label: LineLabel; endIndex: number } | null {
  if (!tokens.some(({ kind }, index) => kind === 'symbol' && index < startIndex + MAX_LABEL_TOKEN_COUNT)) return null;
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

/** Returns the statements of `line`, each about at most one event. */
export function readLine(line: TokenizedLine, startsBlock: boolean): Statement[] {
  const contentStart = findContentStart(line.tokens);
  const prefix = findLabel(line.tokens, contentStart);
  const label = prefix?.label ?? null;
  // "To: 5 pm" keeps its label, which the grammar reads as an end.
  const startIndex = label === 'recipient' ? contentStart : (prefix?.endIndex ?? contentStart);
  const terms = parseTerms(startIndex === 0 ? line.tokens : line.tokens.slice(startIndex), line.lineIndex);
  if (terms.length === 0 && label === null) return [];
  const clauses = label === null ? splitClauses(line.text, terms) : [terms];

  const statements: Statement[] = [];
  for (const clauseTerms of clauses) {
    splitEvents(clauseTerms).forEach((eventTerms, index) => {
      statements.push({
        clause: readClause(line.text, eventTerms),
        line,
        label,
        isStandalone: eventTerms.length === terms.length && isStandalone(terms),
        isListed: index > 0,
        startsBlock: startsBlock && statements.length === 0,
      });
    });
  }
  return statements;
}
