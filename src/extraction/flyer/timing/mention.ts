import { type AnnotatedLine, countTextTokens } from '../../annotation/annotated-line';
import { combineCues, type CueMask } from '../../annotation/cues';
import { getLastText, hasOpenEnding } from '../../annotation/line-text';
import type { Span } from '../../grammar/span';
import { getLineGap } from '../../layout/line-metrics';

/** One date or time on the page. */
export interface Mention {
  line: AnnotatedLine;
  span: Span;
  /** Cues of the words that say what the date or time is for. */
  cues: CueMask;
}

const MAX_LABEL_TOKEN_COUNT = 12;
const MAX_HEADING_TOKEN_COUNT = 3;
const MAX_HEADING_GAP = 0.7;
const MIN_PROSE_TOKEN_COUNT = 8;

/** Returns the cues of the line above `line` if it is a label, or a sentence that continues on `line`. */
function getHeadingCues(line: AnnotatedLine): CueMask {
  const { above } = line;
  if (!above || above.cues === 0 || above.fieldSpans.length > 0 || getLineGap(above, line) > MAX_HEADING_GAP) return 0;
  const isHeading =
    above.tokens.length <= MAX_HEADING_TOKEN_COUNT || getLastText(above) === ':' || hasOpenEnding(above);
  return isHeading ? above.cues : 0;
}

/** Lists the spans that `isMentioned` accepts. A label precedes its span, except in the form "6pm doors". */
export function listMentions(
  lines: readonly AnnotatedLine[],
  isMentioned: (span: Span, line: AnnotatedLine) => boolean,
): Mention[] {
  const mentions: Mention[] = [];
  for (const line of lines) {
    const spans = line.spans.filter((span) => isMentioned(span, line));
    if (spans.length === 0) continue;
    const hasTrailingLabels =
      spans[0]?.startIndex === 0 &&
      line.tokens[line.tokens.length - 1]?.kind === 'word' &&
      spans[spans.length - 1]?.endIndex !== line.tokens.length;
    spans.forEach((span, index) => {
      const previousEnd = index > 0 ? (spans[index - 1]?.endIndex ?? 0) : 0;
      const nextStart = spans[index + 1]?.startIndex ?? line.tokens.length;
      const cues = hasTrailingLabels
        ? combineCues(line.tokenCues, span.startIndex, Math.min(nextStart, span.endIndex + MAX_HEADING_TOKEN_COUNT))
        : combineCues(line.tokenCues, Math.max(previousEnd, span.startIndex - MAX_LABEL_TOKEN_COUNT), span.endIndex);
      mentions.push({ line, span, cues: span.startIndex <= 1 ? cues | getHeadingCues(line) : cues });
    });
  }
  return mentions;
}

export function isInProse({ line }: Mention): boolean {
  return countTextTokens(line) >= MIN_PROSE_TOKEN_COUNT;
}
