import { type CueMask, VENUE_NOUN_CUES } from './cues';
import { listFieldSpans } from './field-spans';
import { matchCues } from './match-cues';
import { trimAddresses } from './trim-addresses';
import type { Span } from '../grammar/span';
import type { PageLine } from '../layout/page';

/** A page line with the features that every field's ranking reads. */
export interface AnnotatedLine extends PageLine {
  tokenCues: CueMask[];
  /** Union of `tokenCues`. */
  cues: CueMask;
  fieldSpans: Span[];
  /** The nearest line above, if it is close enough to be read together with this one. */
  above: AnnotatedLine | undefined;
  below: AnnotatedLine | undefined;
  /** The lines of the page that a joined date or time replaces. */
  parts: AnnotatedLine[] | undefined;
}

/** Reuses the `tokenCues` of a line that is already annotated. */
export function annotateLine(line: PageLine & { tokenCues?: CueMask[] }): AnnotatedLine {
  const { left, top, right, bottom, textHeight, isRotated, lineIndex, text, tokens } = line;
  const tokenCues = line.tokenCues ?? matchCues(tokens);
  let cues = 0;
  for (const mask of tokenCues) cues |= mask;
  const spans = cues & VENUE_NOUN_CUES && line.spans.length > 0 ? trimAddresses(line, tokenCues) : line.spans;
  return {
    left,
    top,
    right,
    bottom,
    textHeight,
    isRotated,
    lineIndex,
    text,
    tokens,
    spans,
    tokenCues,
    cues,
    fieldSpans: spans.length === 0 ? spans : listFieldSpans(spans === line.spans ? line : { tokens, spans }),
    above: undefined,
    below: undefined,
    parts: undefined,
  };
}

/** Returns the number of tokens of `line` outside its field spans. */
export function countTextTokens({ tokens, fieldSpans }: AnnotatedLine): number {
  let tokenCount = tokens.length;
  if (fieldSpans.length === 0) return tokenCount;
  for (const span of fieldSpans) tokenCount -= span.endIndex - span.startIndex;
  return tokenCount;
}

/** Returns whether the last word of `line`, and so any label that the line consists of, has a cue in `mask`. */
export function endsWithCue(line: AnnotatedLine | undefined, mask: CueMask): boolean {
  if (line === undefined || (line.cues & mask) === 0) return false;
  let index = line.tokens.length - 1;
  while (index > 0 && line.tokens[index]?.kind === 'symbol') index--;
  return ((line.tokenCues[index] ?? 0) & mask) !== 0;
}

export function hasFieldSpan({ fieldSpans }: AnnotatedLine, kind: Span['kind']): boolean {
  for (const span of fieldSpans) if (span.kind === kind) return true;
  return false;
}
