import { getBoundingBox } from './geometry';
import { getTextBox, type Page, type PageLine, parseFragment, type SourceMap, type TextFragment } from './page';
import type { SourceSpan } from '../../domain/source-document';
import type { ParsedLine } from '../grammar/parse-line';
import { tokenizeLine } from '../grammar/tokenize-line';

/** Horizontal overlap, as a multiple of the text height, from which two boxes can contain the same character. */
const MIN_SHARED_CHARACTER_OVERLAP = 0.1;

/**
 * Concatenates `lines` with spaces and parses the result as one line. Spans of the joined line are valid in an event:
 * `extractPhotoEvents` maps them back to the original lines.
 */
export function joinLines(page: Page, lines: readonly TextFragment[]): PageLine {
  return parseFragment(joinFragments(page.sourceMap, lines));
}

/** Joins `lines` for the sentence reader, which matches the rules itself. */
export function joinProseLines(page: Page, lines: readonly TextFragment[]): Omit<ParsedLine, 'spans'> {
  const { text, lineIndex } = joinFragments(page.sourceMap, lines);
  return { text, lineIndex, tokens: tokenizeLine(text) };
}

/** Parses the characters `[start, end)` of `line` as a line of their own, whose spans map back like a joined line's. */
export function sliceLine({ sourceMap }: Page, line: TextFragment, start: number, end: number): PageLine {
  const lineIndex = registerSources(sourceMap, [{ lineIndex: line.lineIndex, start, end }]);
  return parseFragment({ ...getTextBox(line, start, end), lineIndex, text: line.text.slice(start, end) });
}

/** Registers the joined text in `sourceMap`. A character that two overlapping boxes both contain is kept once. */
export function joinFragments(sourceMap: SourceMap, fragments: readonly TextFragment[]): TextFragment {
  const sources: SourceSpan[] = [];
  const texts = fragments.map((fragment, index) => {
    const { text, lineIndex } = fragment;
    const previous = index > 0 ? fragments[index - 1] : undefined;
    const next = fragments[index + 1];
    const start =
      previous && text[1] === ' ' && !hasLoneEnd(previous) && hasSharedCharacter(previous, fragment) ? 2 : 0;
    const end = next && hasLoneEnd(fragment) && hasSharedCharacter(fragment, next) ? text.length - 2 : text.length;
    sources.push({ lineIndex, start, end: Math.max(start, end) });
    return text.slice(start, end);
  });
  const lineIndex = registerSources(sourceMap, sources);
  const { left, top, right, bottom } = getBoundingBox(fragments);
  const textHeight = fragments.reduce((sum, fragment) => sum + fragment.textHeight, 0) / fragments.length;
  return { left, top, right, bottom, textHeight, isRotated: false, lineIndex, text: texts.join(' ') };
}

/** Returns the ranges of the document's own lines that `spans` cover: `spans` itself, unless one is of a derived line. */
export function mapToSourceSpans(sourceMap: SourceMap, spans: SourceSpan[]): SourceSpan[] {
  if (!hasDerivedSpan(spans)) return spans;
  const sourceSpans: SourceSpan[] = [];
  for (const span of spans) addSourceSpans(sourceSpans, sourceMap, span);
  return sourceSpans;
}

function hasDerivedSpan(spans: readonly SourceSpan[]): boolean {
  for (const span of spans) if (span.lineIndex < 0) return true;
  return false;
}

function addSourceSpans(sourceSpans: SourceSpan[], sourceMap: SourceMap, span: SourceSpan): void {
  const sources = span.lineIndex < 0 && sourceMap.get(span.lineIndex);
  if (!sources) {
    sourceSpans.push(span);
    return;
  }
  let offset = 0;
  for (const source of sources) {
    const start = Math.max(source.start, source.start + span.start - offset);
    const end = Math.min(source.end, source.start + span.end - offset);
    offset += source.end - source.start + 1;
    if (start < end) addSourceSpans(sourceSpans, sourceMap, { lineIndex: source.lineIndex, start, end });
  }
}

/** Returns the `lineIndex` of a derived line that consists of `sources`. */
function registerSources(sourceMap: SourceMap, sources: SourceSpan[]): number {
  const lineIndex = -1 - sourceMap.size;
  sourceMap.set(lineIndex, sources);
  return lineIndex;
}

function hasLoneEnd({ text }: TextFragment): boolean {
  return text.charAt(text.length - 2) === ' ';
}

function hasSharedCharacter(left: TextFragment, right: TextFragment): boolean {
  const overlap = (left.right - right.left) / left.textHeight;
  return (
    overlap > MIN_SHARED_CHARACTER_OVERLAP &&
    Math.abs(right.top - left.top) < left.textHeight / 2 &&
    left.text.slice(-1).toLowerCase() === right.text.charAt(0).toLowerCase()
  );
}
