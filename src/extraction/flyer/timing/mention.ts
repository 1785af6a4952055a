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

/** Returns whether the line above `line` is its label, or a sentence that continues on it. */
function hasHeading(line: AnnotatedLine): boolean {
  const { above } = line;
  if (!above || above.fieldSpans.length > 0 || getLineGap(above, line) > MAX_HEADING_GAP) return false;
  return above.tokens.length <= MAX_HEADING_TOKEN_COUNT || getLastText(above) === ':' || hasOpenEnding(above);
}

/** Returns whether the line below `line` can be its label. */
function hasCaption(line: AnnotatedLine): boolean {
  const { below } = line;
  if (!below || below.fieldSpans.length > 0 || getLineGap(line, below) > MAX_HEADING_GAP) return false;
  return below.tokens.length <= MAX_HEADING_TOKEN_COUNT && countTextTokens(line) === 0;
}

/** A page prints its labels on one side. A single short line below a date is rather a venue or a call to action. */
function hasLabelsBelow(mentions: readonly Mention[]): boolean {
  if (mentions.length < 2) return false;
  const captionCount = mentions.filter(({ line }) => hasCaption(line)).length;
  return captionCount > 1 && captionCount > mentions.filter(({ line }) => hasHeading(line)).length;
}

/** Sets the cues of `mentions` from `firstIndex` on, which share a line. A label precedes its span, except in "6pm doors". */
function assignLabels(mentions: readonly Mention[], firstIndex: number): void {
  const { line, span: firstSpan } = mentions[firstIndex] as Mention;
  const { tokens, tokenCues } = line;
  const hasTrailingLabels =
    firstSpan.startIndex === 0 &&
    tokens[tokens.length - 1]?.kind === 'word' &&
    mentions[mentions.length - 1]?.span.endIndex !== tokens.length;
  let previousEnd = 0;
  for (let index = firstIndex; index < mentions.length; index++) {
    const mention = mentions[index] as Mention;
    const { startIndex, endIndex } = mention.span;
    const nextStart = index + 1 < mentions.length ? (mentions[index + 1] as Mention).span.startIndex : tokens.length;
    mention.cues = hasTrailingLabels
      ? combineCues(tokenCues, startIndex, Math.min(nextStart, endIndex + MAX_HEADING_TOKEN_COUNT))
      : combineCues(tokenCues, Math.max(previousEnd, startIndex - MAX_LABEL_TOKEN_COUNT), endIndex);
    previousEnd = endIndex;
  }
}

/** Lists the spans that `isMentioned` accepts. */
export function listMentions(
  lines: readonly AnnotatedLine[],
  isMentioned: (span: Span, line: AnnotatedLine) => boolean,
): Mention[] {
  const mentions: Mention[] = [];
  for (const line of lines) {
    const firstIndex = mentions.length;
    for (const span of line.spans) if (isMentioned(span, line)) mentions.push({ line, span, cues: 0 });
    if (mentions.length > firstIndex) assignLabels(mentions, firstIndex);
  }
  const usesCaptions = hasLabelsBelow(mentions);
  for (const mention of mentions) {
    const { line, span } = mention;
    const label = usesCaptions
      ? hasCaption(line) && line.below
      : span.startIndex <= 1 && hasHeading(line) && line.above;
    if (label) mention.cues |= label.cues;
  }
  return mentions;
}

export function isInProse({ line }: Mention): boolean {
  return countTextTokens(line) >= MIN_PROSE_TOKEN_COUNT;
}
