import { createEvents } from './create-events';
import type { Statement } from './read-line';
import { flagField } from '../extracted-field';
import { parseTokens } from '../grammar/parse-line';
import { confirmSpan, isDaySpan, isHolidaySpan } from '../grammar/span';
import { CUES } from '../locales/en/sentence/line-cues';
import type { ExtractedEvent, ExtractionContext } from '../types';

/**
 * Dates a lone statement without a day by the holiday that starts or ends its title, or returns `null`.
 * "Halloween party" is flagged, because it may be on another day.
 */
export function extractHolidayEvents(
  statements: readonly Statement[],
  context: ExtractionContext,
): ExtractedEvent[] | null {
  const statement = statements[0];
  if (statement === undefined || statements.length > 1 || !(statement.clause.cues & CUES.holiday)) return null;
  const { timingSpans, titleTerms } = statement.clause;
  if (timingSpans.some((span) => isDaySpan(span) || span.kind === 'relativeTime')) return null;
  const tokens = titleTerms.title.map(({ token }) => token);
  const holiday = parseTokens(tokens, statement.line.lineIndex).find(isHolidaySpan);
  if (holiday === undefined || (holiday.startIndex > 0 && (holiday.endIndex < tokens.length || timingSpans.length > 0)))
    return null;
  const events = createEvents(
    [{ ...statement, clause: { ...statement.clause, timingSpans: [confirmSpan(holiday), ...timingSpans] } }],
    context,
    {},
  );
  if (holiday.endIndex - holiday.startIndex < tokens.length) {
    for (const { fields } of events) fields.start = flagField(fields.start, { code: 'date-approximate' });
  }
  return events;
}
