import { getTermText, isNameTerm, type Term } from './terms';
import { hasCategory } from '../grammar/token';
import { CLAUSE_STARTERS, SUBORDINATORS } from '../locales/en/sentence/clause-phrases';

function isSentenceEnd(lineText: string, terms: readonly Term[], index: number, term: Term): boolean {
  const next = terms[index + 1];
  if (next === undefined) return true;
  // The period of "p.m." or "St." can also end the sentence.
  if (term.span) return lineText[term.end - 1] === '.' && next.span === null && next.token.isCapitalized && index > 0;
  if (term.text !== '.') return term.text === '!' || term.text === '?' || term.text === ';';
  const followsInitial =
    index > 0 && terms[index - 1]?.span === null && hasCategory(terms[index - 1]?.token, 'letter') && isNameTerm(next);
  return next.start > term.end && !followsInitial && getTermText(terms, index - 1) !== '.';
}

export function splitSentences(lineText: string, terms: Term[]): Term[][] {
  const sentences: Term[][] = [];
  let startIndex = 0;
  terms.forEach((term, index) => {
    if (!isSentenceEnd(lineText, terms, index, term)) return;
    sentences.push(terms.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return sentences;
}

/** Splits a sentence before each phrase that starts a clause: "... at 5 | can you remind me". */
export function splitClauses(terms: Term[]): Term[][] {
  const clauses: Term[][] = [];
  let startIndex = 0;
  for (let index = 1; index < terms.length; index++) {
    const starterEnd = CLAUSE_STARTERS.findEnd(terms, index);
    if (starterEnd === index || SUBORDINATORS.has(getTermText(terms, index - 1))) continue;
    clauses.push(terms.slice(startIndex, index));
    startIndex = index;
    index = starterEnd - 1;
  }
  clauses.push(startIndex === 0 ? terms : terms.slice(startIndex));
  return clauses;
}
