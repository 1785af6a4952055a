import type { StatementGroup } from './group-statements';
import { isIncidental } from './list-anchors';
import type { Statement } from './read-line';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import type { SourceSpan } from '../../domain/source-document';
import type { TextValue } from '../assemble-event';
import { formatTerms, listSourceSpans, type Term } from '../grammar/terms';

/** A clause that says more than the fields hold is kept whole; otherwise only its remainder and details are. */
function listNoteTerms({ clause }: Statement, isUsed: boolean, isAnchor: boolean): readonly Term[] {
  const { title, remainder } = clause.titleTerms;
  const isGeneric = isAnchor && title.length === 1;
  if (!isUsed && ((title.length > 0 && !isGeneric) || (!isAnchor && clause.details.length > 0))) return clause.terms;
  if (remainder.length === 0)
    return clause.details.filter((detail) => detail.span?.kind !== 'price' || !title.includes(detail));

  const remainderTerms = new Set(remainder);
  return [...remainder, ...clause.details.filter((detail) => !remainderTerms.has(detail))];
}

function hasTermAt(terms: readonly Term[], offset: number): boolean {
  return terms.some(({ start }) => start === offset);
}

/** Returns the text of `group` that no other field holds. `usedSpans` are the sources of the title and the venue. */
export function collectNotes(
  { statements }: Pick<StatementGroup, 'statements'>,
  usedSpans: readonly (SourceSpan | undefined)[],
): TextValue | null {
  let text = '';
  let spans: SourceSpan[] = [];
  for (const statement of statements) {
    const { clause, line, label } = statement;
    const isUsed = usedSpans.some((span) => span?.lineIndex === line.lineIndex && hasTermAt(clause.terms, span.start));
    const terms = listNoteTerms(
      statement,
      isUsed,
      clause.timingSpans.length > 0 && (statements.length === 1 || !isIncidental(statement)),
    );
    if (terms.length === 0 && label !== 'notes') continue;
    const isSameLine = spans.length > 0 && spans[spans.length - 1]?.lineIndex === line.lineIndex;
    if (text !== '') text += isSameLine ? ' ' : '\n';
    if (label !== 'notes') text += formatTerms(clause.lineText, terms);
    else if (!isSameLine) text += line.text.trim();
    spans = spans.concat(listSourceSpans(label === 'notes' ? clause.terms : terms));
    if (text.length > MAX_NOTES_LENGTH) break;
  }
  return text === '' ? null : { text, spans, trace: ['unassigned-text'] };
}

/** Returns `false` when the title, timing and location hold all the text of the group. */
export function hasOtherText({ statements }: StatementGroup): boolean {
  const { clause, label } = statements[0] as Statement;
  return statements.length > 1 || label !== null || clause.titleTerms.remainder.length + clause.details.length > 0;
}
