import { CUES } from './line-cues';
import { AUXILIARY_VERBS, CLAUSE_STARTERS, SUBORDINATORS } from './vocabulary/clause-phrases';
import { getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { hasCategory } from '../../../grammar/token';

function endsSentence(lineText: string, previous: Term | undefined, term: Term, next: Term): boolean {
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

/** Returns the index of the clause that the words at `index` announce, or -1. A comma stays with the earlier clause. */
function findClauseStart(terms: readonly Term[], index: number, { text, token }: Term): number {
  const isComma = token.kind === 'symbol' && text === ',';
  const precedesSubject = isComma && isNameTerm(terms[index + 1]) && AUXILIARY_VERBS.has(getTermText(terms, index + 2));
  if (!precedesSubject && (!CLAUSE_STARTERS.startsAt(terms, index) || SUBORDINATORS.has(getTermText(terms, index - 1))))
    return -1;
  if (text === 'and' && joinsPeople(terms, index)) return -1;
  return isComma ? index + 1 : index;
}

/** Splits a line after each sentence, and before each phrase that starts a clause: "at 5 | can you remind me". */
export function splitClauses(lineText: string, terms: Term[], cues: number): Term[][] {
  const periodOffset = lineText.indexOf('.');
  const hasInnerPeriod = periodOffset >= 0 && periodOffset < lineText.length - 1;
  if (!(cues & (CUES.clauseStarter | CUES.sentenceEnd)) && !hasInnerPeriod) return [terms];
  const clauses: Term[][] = [];
  let startIndex = 0;
  let starterEndIndex = 1;
  let previous: Term | undefined;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index] as Term;
    const next = terms[index + 1];
    let boundary = cues & CUES.clauseStarter && index >= starterEndIndex ? findClauseStart(terms, index, term) : -1;
    if (next && endsSentence(lineText, previous, term, next)) boundary = index + 1;
    if (boundary > startIndex) {
      clauses.push(terms.slice(startIndex, boundary));
      startIndex = boundary;
      starterEndIndex = CLAUSE_STARTERS.findEnd(terms, index);
    }
    previous = term;
  }
  if (startIndex === 0) return [terms];
  clauses.push(terms.slice(startIndex));
  return clauses;
}
