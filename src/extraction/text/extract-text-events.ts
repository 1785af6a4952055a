import { createEvents, type TextOptions } from './create-events';
import { extractHolidayEvents } from './extract-holiday-events';
import { readLine, type TokenizedLine } from './read-line';
import { readMessage } from './read-message';
import { createSpanSplitter, joinWrappedLines } from './wrapped-lines';
import type { TextLine } from '../../domain/source-document';
import { tokenizeLine } from '../grammar/tokenize-line';
import { inferIsDayFirst } from '../resolution/infer-date-order';
import type { ExtractedEvent, ExtractionContext } from '../types';

/** Returns the events in the sentences of one paragraph. A photo strategy joins a paragraph's lines first. */
export function extractProseEvents(
  paragraph: TokenizedLine,
  context: ExtractionContext,
  options: TextOptions,
): ExtractedEvent[] {
  return createEvents(readLine(paragraph, false), context, options);
}

function tokenizeParagraph(text: string, lineIndex: number): TokenizedLine {
  return { text, lineIndex, tokens: tokenizeLine(text, false) };
}

/** Returns the events in dictated, typed or pasted text. */
export function extractTextEvents(lines: readonly TextLine[], context: ExtractionContext): ExtractedEvent[] {
  const paragraphs =
    lines.length === 1
      ? [tokenizeParagraph((lines[0] as TextLine).text, 0)]
      : joinWrappedLines(lines).map(({ text, lineIndex }) => tokenizeParagraph(text, lineIndex));
  const { statements, sentAt } = readMessage(paragraphs, context);
  const events =
    extractHolidayEvents(statements, context) ??
    createEvents(statements, sentAt === null ? context : { ...context, now: sentAt }, {
      isDayFirst: inferIsDayFirst(paragraphs),
    });
  if (paragraphs.length < lines.length) {
    const splitSpan = createSpanSplitter(lines);
    for (const field of events.flatMap((event) => Object.values(event.fields)))
      field.spans = field.spans.flatMap(splitSpan);
  }
  return events;
}
