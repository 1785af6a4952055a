import { AUXILIARY_VERBS, CLAUSE_STARTERS, SUBORDINATORS } from './vocabulary/clause-phrases';
import { getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { hasCategory } from '../../../grammar/token';

function endsSentence(lineText: string, terms: readonly Term[], index: number): boolean {
  if (index + 1 === terms.length) return false;
  const previous = index > 0 ? terms[index - 1] : undefined;
  const term = terms[index] as Term;
  const next = terms[index + 1] as Term;
  // The period of "p.m." or "St." can also end the sentence.
  if (term.span)
    return next.token.isCapitalized && next.span === null && previous !== undefined && lineText[term.end - 1] === '.';
  if (term.token.kind !== 'symbol') return false;
  if (term.text !== '.') return term.text === '!' || term.text === '?' || (term.text === ';' && next.start > term.end);
  if (previous?.isTiming && lineText[previous.end - 1] === 'm' && !next.token.isCapitalized) return false;
  const followsInitial = previous?.span === null && hasCategory(previous.token, 'letter') && isNameTerm(next);
  // A space can detach the period of an abbreviation: "Dr . Lee".
  const followsAbbreviation = previous?.span === null && hasCategory(previous.token, 'abbreviation');
  return next.start > term.end && !followsInitial && !followsAbbreviation && previous?.text !== '.';
}

/** Returns whether the "and" at `index` is that of "Jo and I", as a subject or before a word that is no verb of "I". */
function joinsPeople(terms: readonly Term[], index: number): boolean {
  if (getTermText(terms, index + 1) !== 'i' || !isNameTerm(terms[index - 1])) return false;
  const nameIndex = index - (getTermText(terms, index - 2) === 'my' ? 2 : 1);
  if (nameIndex === 0 || getTermText(terms, nameIndex - 1) === 'that') return true;
  return ['are', 'on', 'for', 'to', 'at', 'in', ''].includes(getTermText(terms, index + 2));
}

/** Returns whether the clause starter at `index` continues its clause instead: "tell Jo that it's ready". */
function continuesClause(terms: readonly Term[], index: number): boolean {
  return (
    SUBORDINATORS.has(getTermText(terms, index - 1)) ||
    (getTermText(terms, index) === 'and' && joinsPeople(terms, index))
  );
}

/** ", Jo will drive". */
function precedesSubject(terms: readonly Term[], index: number): boolean {
  return isNameTerm(terms[index + 1]) && AUXILIARY_VERBS.has(getTermText(terms, index + 2));
}

/** Splits a line after each sentence, and before each phrase that starts a clause: "at 5 | can you remind me". */
export function splitClauses(lineText: string, terms: Term[]): Term[][] {
  const clauses: Term[][] = [];
  let startIndex = 0;
  let starterIndex = CLAUSE_STARTERS.findStart(terms, 1);
  for (let index = 0; index < terms.length; index++) {
    const { text, token, span } = terms[index] as Term;
    if (token.kind !== 'symbol' && span === null && index !== starterIndex) continue;
    // A comma stays with the earlier clause.
    let boundary = -1;
    if (index === starterIndex && !continuesClause(terms, index)) boundary = text === ',' ? index + 1 : index;
    else if (text === ',' ? index > 0 && precedesSubject(terms, index) : endsSentence(lineText, terms, index))
      boundary = index + 1;
    if (index === starterIndex) {
      const searchStart = boundary > startIndex ? CLAUSE_STARTERS.findEnd(terms, index) : index + 1;
      starterIndex = CLAUSE_STARTERS.findStart(terms, searchStart);
    }
    if (boundary <= startIndex) continue;
    clauses.push(terms.slice(startIndex, boundary));
    startIndex = boundary;
  }
  if (startIndex === 0) return [terms];
  clauses.push(terms.slice(startIndex));
  return clauses;
}
