import type { AnnotatedLine } from './annotated-line';
import { confirmSpan, type Span } from '../grammar/span';
import { getToken } from '../grammar/token';

/** A length beside a word is part of a name or a remark: "90 Minute Massage", "Doors close after 10 minutes". */
function isEventLength({ tokens, fieldSpans }: AnnotatedLine, span: Span): boolean {
  if (span.kind !== 'duration' || span.value.unit !== 'minute') return false;
  // "3h" alone is the age of a post.
  if (tokens.length === 2 && tokens[1]?.text.length === 1) return false;
  const previous = getToken(tokens, span.startIndex - 1);
  const followsWord = previous?.kind === 'word' && !fieldSpans.some(({ endIndex }) => endIndex === span.startIndex);
  return !followsWord && getToken(tokens, span.endIndex)?.kind !== 'word';
}

/** Returns the length that `line` states apart from its names: "Yoga (45 min)", "Duration: 2 hours". */
export function findStatedDuration(line: AnnotatedLine): Span | undefined {
  if (line.spans.length === line.fieldSpans.length) return undefined;
  const span = line.spans.find((candidate) => isEventLength(line, candidate));
  return span && confirmSpan(span);
}
