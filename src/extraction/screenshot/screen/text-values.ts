import type { SourceSpan } from '../../../domain/source-document';
import type { TextValue } from '../../assemble-event';
import { formatName } from '../../flyer/format-name';
import type { PageLine } from '../../layout/page';

export function getLineSpan({ lineIndex, text }: PageLine): SourceSpan {
  return { lineIndex, start: 0, end: text.length };
}

/** Returns the tokens `[startIndex, endIndex)` of `line` as the value of a field. `feature` becomes its trace. */
export function createNameValue(
  line: PageLine,
  feature: string,
  startIndex = 0,
  endIndex = line.tokens.length,
): TextValue {
  const start = line.tokens[startIndex]?.start ?? 0;
  const end = line.tokens[endIndex - 1]?.end ?? 0;
  return {
    text: formatName(line.text.slice(start, end)),
    spans: [{ lineIndex: line.lineIndex, start, end }],
    trace: [feature],
  };
}

/** Returns `null` when none of `values` has text. */
export function joinValues(values: readonly (TextValue | null | undefined)[], separator: string): TextValue | null {
  const parts = values.filter((value): value is TextValue => Boolean(value?.text));
  if (parts.length <= 1) return parts[0] ?? null;
  return {
    text: parts.map(({ text }) => text).join(separator),
    spans: parts.flatMap(({ spans = [] }) => spans),
    trace: parts[0]?.trace,
  };
}
