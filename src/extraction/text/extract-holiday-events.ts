import { createEvents } from './create-events';
import type { Statement } from './read-line';
import { flagField } from '../extracted-field';
import { parseTokens } from '../grammar/parse-line';
import { confirmSpan, isDaySpan, isHolidaySpan } from '../grammar/span';
import { CUES } from '../locales/en/sentence/line-cues';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { hasTitle } from './group-statements';
import { hasTiming } from './list-anchors';
import { isNameTerm } from '../grammar/terms';

/**
 * Dates a lone statement without a day by the holiday that starts or ends its title, or returns `null`.
 * "Halloween party" is flagged, because it may be on another day.
 */
export function extractHolidayEvents(
  statements: readonly Statement[],
  context: ExtractionContext,
): ExtractedEvent[] | null {
  if (!((statements[0]?.clause.cues ?? 0) & CUES.holiday)) return null;
  const [statement, otherStatement] = statements.filter((candidate) => hasTitle(candidate) || hasTiming(candidate));
  if (statement === undefined || otherStatement !== undefined) return null;
  const { timingSpans, titleTerms } = statement.clause;
  if (timingSpans.some((span) => isDaySpan(span) || span.kind === 'relativeTime')) return null;
  const tokens = titleTerms.title.map(({ token }) => token);
  const holiday = parseTokens(tokens, statement.line.lineIndex).find(isHolidaySpan);
  if (holiday === undefined) return null;
  // With a time, "buy candy for Halloween at 5" is a task of today, and "sing Palm Sunday at 9" is not.
  const namesOneDay = holiday.endIndex - holiday.startIndex > 1 && isNameTerm(titleTerms.title[holiday.startIndex - 1]);
  const endsTitle =
    holiday.endIndex === tokens.length && timingSpans.every(({ start }) => namesOneDay && start > holiday.start);
  if (holiday.startIndex > 0 && !endsTitle) return null;
  const clause = { ...statement.clause, timingSpans: [confirmSpan(holiday), ...timingSpans] };
  const events = createEvents(
    statements.map((other) => (other === statement ? { ...statement, clause } : other)),
    context,
    {},
  );
  if (holiday.endIndex - holiday.startIndex < tokens.length) {
    for (const { fields } of events) fields.start = flagField(fields.start, { code: 'date-approximate' });
  }
  return events;
}
