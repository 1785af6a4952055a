import type { Flyer } from './flyer';
import type { SourceSpan } from '../../domain/source-document';
import { type AnnotatedLine, countTextTokens } from '../annotation/annotated-line';
import { CUES, hasCue } from '../annotation/cues';
import { isClockSpan } from '../annotation/field-spans';
import { getLastText, getLineSpan, hasOpenEnding, isLowercaseWord } from '../annotation/line-text';
import type { TextValue } from '../assemble-event';
import { SPAN_GROUPS } from '../grammar/categories';
import type { Span } from '../grammar/span';
import type { Token } from '../grammar/token';
import { isSameBlock } from '../layout/line-metrics';

const MAX_NOTE_LINE_COUNT = 16;
const MAX_WRAPPED_LINE_COUNT = 3;

function isDetailSpan(span: Span): boolean {
  return SPAN_GROUPS[span.kind] === 'detail';
}

/** A bare "Sign up!" or an unlabelled time says nothing. */
function hasDetail(line: AnnotatedLine): boolean {
  const { fieldSpans, tokens, tokenCues } = line;
  if (fieldSpans.length === 0) {
    if (!hasCue(line, CUES.detail)) return false;
    const isCallToAction = (token: Token, index: number): boolean =>
      token.kind === 'symbol' || ((tokenCues[index] ?? 0) & CUES.deadline) !== 0;
    return tokens.length > 1 && !tokens.every(isCallToAction);
  }
  if (hasCue(line, CUES.detail | CUES.deadline) || fieldSpans.some(isDetailSpan)) return true;
  return fieldSpans.some(isClockSpan) && countTextTokens(line) > 0;
}

/** Returns whether the sentence on `upper` continues on `lower`. */
function isWrapped(upper: AnnotatedLine, lower: AnnotatedLine): boolean {
  const lastText = getLastText(upper);
  const startsLowercase = isLowercaseWord(lower.tokens[0]) && lower.fieldSpans[0]?.startIndex !== 0;
  const isOpen = lastText === ':' || hasOpenEnding(upper) || (upper.tokens.length === 1 && hasCue(upper, CUES.detail));
  return (isOpen || (startsLowercase && lastText !== '.' && lastText !== '!')) && isSameBlock(upper, lower);
}

function collectSentence(line: AnnotatedLine, excludedLines: readonly AnnotatedLine[]): AnnotatedLine[] {
  const sentence = [line];
  for (let first = line; first.above && sentence.length <= MAX_WRAPPED_LINE_COUNT; first = first.above) {
    if (!isWrapped(first.above, first) || excludedLines.includes(first.above)) break;
    sentence.unshift(first.above);
  }
  for (let last = line; last.below && sentence.length <= 2 * MAX_WRAPPED_LINE_COUNT; last = last.below) {
    if (!isWrapped(last, last.below) || excludedLines.includes(last.below)) break;
    sentence.push(last.below);
  }
  return sentence;
}

/** Collects prices, links, contacts, deadlines and instructions. `usedLines` contribute only their detail spans. */
export function describeNotes({ lines }: Flyer, usedLines: readonly AnnotatedLine[]): TextValue {
  const notes: string[] = [];
  const spans: SourceSpan[] = [];
  const excludedLines = usedLines.slice();
  for (const line of lines) {
    if (spans.length >= MAX_NOTE_LINE_COUNT) break;
    if (!hasDetail(line)) continue;
    if (usedLines.includes(line)) {
      for (const { lineIndex, start, end } of line.fieldSpans.filter(isDetailSpan)) {
        notes.push(line.text.slice(start, end));
        spans.push({ lineIndex, start, end });
      }
    } else if (!excludedLines.includes(line)) {
      const sentence = collectSentence(line, excludedLines);
      for (const part of sentence) {
        excludedLines.push(part);
        spans.push(getLineSpan(part));
      }
      notes.push(sentence.map((part) => part.text.trim()).join(' '));
    }
  }
  return { text: notes.join('\n'), spans, trace: ['detailLines'] };
}
