import type { SourceSpan, TextLine } from '../../../domain/source-document';

export interface PreviewProps {
  lines: TextLine[];
  highlightedSpans: SourceSpan[];
  /** The text to keep in view while nothing is highlighted. */
  contextSpans: SourceSpan[];
}
