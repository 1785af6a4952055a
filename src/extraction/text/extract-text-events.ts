import { assembleEvent } from '../assemble-event';
import type { ParsedLine } from '../grammar/parse-line';
import { isTemporalSpan } from '../grammar/span';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractedEvent, ExtractionContext } from '../types';

function removeTemporalText({ text, spans }: ParsedLine): string {
  return spans
    .filter(isTemporalSpan)
    .reduceRight((rest, span) => rest.slice(0, span.start) + rest.slice(span.end), text)
    .trim();
}

export function extractTextEvents(lines: ParsedLine[], context: ExtractionContext): ExtractedEvent[] {
  const title = lines.map(removeTemporalText).find(Boolean) ?? '';
  return resolveTimings(
    lines.flatMap((line) => line.spans),
    context,
    { title },
  ).map((timing) => assembleEvent({ timing, title: { text: title } }));
}
