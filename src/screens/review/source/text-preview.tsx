import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { createTextExcerpt } from './text-excerpt';
import type { SourceSpan, TextLine } from '../../../domain/source-document';
import { HighlightedText } from '../../../ui/components/highlighted-text';
import { SPACING, TYPOGRAPHY } from '../../../ui/theme';

export interface PreviewProps {
  lines: TextLine[];
  highlightedSpans: SourceSpan[];
  /** The text to keep in view while nothing is highlighted. */
  contextSpans: SourceSpan[];
}

interface TextPreviewProps extends PreviewProps {
  maxHeight: number;
}

/** The margins of the panel and the padding of its content. */
const HORIZONTAL_INSETS = 4 * SPACING.large;
const AVERAGE_CHARACTER_WIDTH = TYPOGRAPHY.body.fontSize / 2;

/** Shows a transcript or typed text. New spans reset the scroll position, which brings them into view. */
export function TextPreview({ lines, highlightedSpans, contextSpans, maxHeight }: TextPreviewProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasHighlight = highlightedSpans.length > 0;
  const targetSpans = hasHighlight ? highlightedSpans : contextSpans;
  const { text, spans } = createTextExcerpt(lines, targetSpans, {
    rowCount: Math.floor((maxHeight - SPACING.medium) / (TYPOGRAPHY.body.lineHeight * fontScale)),
    columnCount: Math.floor((width - HORIZONTAL_INSETS) / (AVERAGE_CHARACTER_WIDTH * fontScale)),
  });
  return (
    <ScrollView
      key={JSON.stringify(targetSpans)}
      tabIndex={0}
      style={{ maxHeight }}
      contentContainerStyle={styles.content}
    >
      <HighlightedText text={text} spans={hasHighlight ? spans : []} selectable tone="warning" color="secondaryText" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
