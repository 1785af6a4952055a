import { CUES, hasCue } from './cue-kinds';
import { isClockSpan } from './field-spans';
import { type Flyer, type FlyerLine, isSameBlock } from './flyer';
import { getLastText } from './phrase';
import type { SourceSpan } from '../../domain/source-document';
import type { TextValue } from '../assemble-event';
import { SPAN_GROUPS } from '../grammar/categories';
import type { Span } from '../grammar/span';
import { OPEN_ENDINGS } from '../locales/en/flyer/connective-words';

const MAX_NOTE_LINE_COUNT = 16;

function isDetailSpan(span: Span): boolean {
  return SPAN_GROUPS[span.kind] === 'detail';
}

function hasDetail(line: FlyerLine): boolean {
  if (line.fieldSpans.some((span) => isDetailSpan(span) || isClockSpan(span))) return true;
  return hasCue(line, line.fieldSpans.length > 0 ? CUES.detail | CUES.deadline : CUES.detail) && line.tokens.length > 1;
}

/** Returns whether the sentence on `upper` continues on `lower`. */
function isWrapped(upper: FlyerLine, lower: FlyerLine): boolean {
  const lastText = getLastText(upper);
  const first = lower.tokens[0];
  const startsLowercase = first?.kind === 'word' && !first.isCapitalized && lastText !== '.' && lastText !== '!';
  return (startsLowercase || lastText === ':' || OPEN_ENDINGS.has(lastText)) && isSameBlock(upper, lower);
}

/** Collects prices, links, contacts, deadlines and instructions. `usedLines` contribute only their detail spans. */
export function describeNotes({ lines }: Flyer, usedLines: ReadonlySet<FlyerLine>): TextValue {
  const notes: string[] = [];
  const spans: SourceSpan[] = [];
  const notedLines = new Set<FlyerLine>();
  const isAvailable = (line: FlyerLine | undefined): line is FlyerLine =>
    line !== undefined && !usedLines.has(line) && !notedLines.has(line);

  for (const line of lines) {
    if (spans.length >= MAX_NOTE_LINE_COUNT) break;
    if (usedLines.has(line)) {
      for (const { lineIndex, start, end } of line.fieldSpans.filter(isDetailSpan)) {
        notes.push(line.text.slice(start, end));
        spans.push({ lineIndex, start, end });
      }
    } else if (hasDetail(line) && !notedLines.has(line)) {
      const sentence = [line];
      for (
        let first = line;
        isAvailable(first.above) && isWrapped(first.above, first) && sentence.length < 4;
        first = first.above
      )
        sentence.unshift(first.above);
      for (
        let last = line;
        isAvailable(last.below) && isWrapped(last, last.below) && sentence.length < 6;
        last = last.below
      )
        sentence.push(last.below);
      for (const part of sentence) {
        notedLines.add(part);
        spans.push({ lineIndex: part.lineIndex, start: 0, end: part.text.length });
      }
      notes.push(sentence.map((part) => part.text.trim()).join(' '));
    }
  }
  return { text: notes.join('\n'), spans, trace: ['detailLines'] };
}
