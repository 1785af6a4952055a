import { formatRecurrenceRule } from '../../src/domain/recurrence';
import type { TextBlock } from '../../src/domain/source-document';
import { normalizeDocument } from '../../src/extraction/layout/normalize-document';
import { extractScheduleEvents } from '../../src/extraction/schedule/extract-schedule-events';
import type { ExtractedEvent, ExtractionContext } from '../../src/extraction/types';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const LINE_HEIGHT = 26;

/** A Sunday. */
export const SCHEDULE_CONTEXT: ExtractionContext = {
  now: '2027-01-10T10:00',
  timeZone: 'America/New_York',
  locale: 'en-US',
  defaultDurationMinutes: 60,
};

/** Returns the OCR output of `text` printed in a monospaced font. Two or more spaces separate lines of one row. */
export function typesetSchedule(text: string): TextBlock[] {
  return text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map((match) => {
      const frame = {
        left: match.index * CHARACTER_WIDTH,
        top: rowIndex * LINE_HEIGHT,
        width: match[0].length * CHARACTER_WIDTH,
        height: TEXT_HEIGHT,
      };
      return { text: match[0], frame, lines: [{ text: match[0], frame }] };
    }),
  );
}

export function extractSchedule(text: string, context: Partial<ExtractionContext> = {}): ExtractedEvent[] | null {
  return extractScheduleEvents(normalizeDocument(typesetSchedule(text)), { ...SCHEDULE_CONTEXT, ...context });
}

/** Returns one line per event: its title, start and end, then its location, rule and person where it has them. */
export function summarizeSchedule(text: string, context?: Partial<ExtractionContext>): string[] | undefined {
  return extractSchedule(text, context)?.map(({ title, allDay, start, end, locationName, recurrence, personName }) => {
    const bounds = start === end ? start : `${start}/${allDay ? end : end.slice(-5)}`;
    return [title, bounds, locationName, recurrence && formatRecurrenceRule(recurrence), personName]
      .filter(Boolean)
      .join(' | ');
  });
}
