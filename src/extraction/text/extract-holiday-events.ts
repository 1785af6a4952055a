import { createEvents } from './create-events';
import type { Statement } from './read-line';
import { flagField } from '../extracted-field';
import { parseTokens } from '../grammar/parse-line';
import { confirmSpan } from '../grammar/span';
import type { ExtractedEvent, ExtractionContext } from '../types';

/** Dates a lone statement by the holiday that starts its title. "Halloween party" is flagged: it may be on another day. */
export function extractHolidayEvents(statements: readonly Statement[], context: ExtractionContext): ExtractedEvent[] {
  const statement = statements[0];
  if (statement === undefined || statements.length > 1) return [];
  const tokens = statement.clause.titleTerms.title.map(({ token }) => token);
  const holiday = parseTokens(tokens, statement.line.lineIndex).find(
    (span) => span.kind === 'date' && span.value.type === 'holiday',
  );
  if (holiday === undefined || (holiday.startIndex > 0 && holiday.endIndex < tokens.length - 1)) return [];
  const events = createEvents(
    [{ ...statement, clause: { ...statement.clause, timingSpans: [confirmSpan(holiday)] } }],
    context,
    {},
  );
  if (holiday.endIndex - holiday.startIndex < tokens.length) {
    for (const { fields } of events) fields.start = flagField(fields.start, { code: 'date-approximate' });
  }
  return events;
}
