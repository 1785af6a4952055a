import type { Statement } from './read-line';
import { isDaySpan } from '../grammar/span';
import { INCIDENTAL_PHRASES, RECOLLECTIONS } from '../locales/en/sentence/vocabulary/clause-phrases';

/** A deadline, a recollection or a subject line dates an event only when nothing else does. */
export function isIncidental({ clause, label, isStandalone }: Statement): boolean {
  if (label === 'subject' || label === 'notes' || label === 'location' || label === 'title') return true;
  if (clause.timingSpans.length === 1 && clause.timingSpans[0]?.kind === 'period' && clause.titleTerms.title.length > 3)
    return true;
  return INCIDENTAL_PHRASES.occursIn(clause.terms) || (!isStandalone && RECOLLECTIONS.occursIn(clause.terms));
}

/** Returns the statements whose day or time belongs to an event. */
export function listAnchors(statements: readonly Statement[]): Statement[] {
  const candidates = statements.filter(({ clause }) => clause.timingSpans.length > 0);
  if (candidates.length < 2) return candidates;
  const anchors = candidates.filter((statement) => !isIncidental(statement));
  if (anchors.some((anchor) => anchor.clause.timingSpans.some(isDaySpan))) return anchors;
  return anchors.length === 0
    ? candidates
    : candidates.filter((statement) => statement.label !== null || !isIncidental(statement));
}
