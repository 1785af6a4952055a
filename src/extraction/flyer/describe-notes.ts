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
  const { fieldSpans, tokens, tokenCues, cues } = line;
  if (fieldSpans.length === 0) {
    if (!(cues & CUES.detail)) return false;
    const isCallToAction = (token: Token, index: number): boolean =>
      token.kind === 'symbol' || ((tokenCues[index] ?? 0) & CUES.deadline) !== 0;
    return tokens.length > 1 && !tokens.every(isCallToAction);
  }
  if (cues & (CUES.detail | CUES.deadline)) return true;
  for (const span of fieldSpans) if (isClockSpan(span) ? countTextTokens(line) > 0 : isDetailSpan(span)) return true;
  return false;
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
  const excludedLines = usedLines.concat();
  for (const line of lines) {
    if (!hasDetail(line)) continue;
    if (spans.length >= MAX_NOTE_LINE_COUNT) break;
    if (usedLines.includes(line)) {
      for (const { lineIndex, start, end } of line.fieldSpans.filter(isDetailSpan)) {
        notes.push(line.text.slice(start, end));
        spans.push({ lineIndex, start, end });
      }
    } else if (!excludedLines.includes(line)) {
      let sentence = '';
      for (const part of collectSentence(line, excludedLines)) {
        sentence += (sentence === '' ? '' : ' ') + part.text.trim();
        excludedLines.push(part);
        spans.push(getLineSpan(part));
      }
      notes.push(sentence);
    }
  }
  return { text: notes.join('\n'), spans, trace: ['detailLines'] };
}
