import type { Plan } from './plan';
import { isQuestion, type Utterance } from './read-utterances';
import { CUES } from '../../annotation/cues';
import { containsCue } from '../../annotation/match-cues';
import type { TextValue } from '../../assemble-event';
import type { Term } from '../../grammar/terms';
import { joinValues } from '../../join-values';
import { createTextValue } from '../../locales/en/sentence/read-clause';

const SENTENCE_END = /[!.?]/;

function isDetail(utterance: Utterance): boolean {
  const { clause, stance } = utterance;
  if (clause.details.length > 0) return true;
  if (stance === 'logistics' || stance === 'arrival') return clause.timingSpans.length > 0;
  if (stance !== 'neutral' || isQuestion(utterance)) return false;
  return containsCue(clause.terms, CUES.detail);
}

function continuesSentence({ statement, clause }: Utterance, next: Utterance): boolean {
  const end = clause.terms[clause.terms.length - 1]?.end ?? 0;
  return statement.line === next.statement.line && !SENTENCE_END.test(clause.lineText.charAt(end - 1));
}

/** Collects prices, contacts, deadlines and instructions, each with the clauses that lead up to it. */
export function describeNotes({ anchors }: Plan, utterances: readonly Utterance[]): TextValue | null {
  const notes: TextValue[] = [];
  let sentence: Term[] = [];
  utterances.forEach((utterance, index) => {
    const { lineText, terms } = utterance.clause;
    const isContinued = index > 0 && continuesSentence(utterances[index - 1] as Utterance, utterance);
    sentence = isContinued ? sentence.concat(terms) : [...terms];
    const isAnchor = anchors.includes(utterance);
    const isNote = !isAnchor && isDetail(utterance);
    if (isNote) notes.push(createTextValue(lineText, sentence, 'detailClause'));
    if (isAnchor || isNote) sentence = [];
  });
  return joinValues(notes, '\n');
}
