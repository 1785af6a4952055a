import { formatName } from '../../annotation/format-name';
import type { TextValue } from '../../assemble-event';
import type { PageLine } from '../../layout/page';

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
