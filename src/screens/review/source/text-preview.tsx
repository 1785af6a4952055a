import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { createTextExcerpt } from './text-excerpt';
import type { SourceSpan, TextLine } from '../../../domain/source-document';
import { HighlightedText } from '../../../ui/components/highlighted-text';
import { SPACING } from '../../../ui/theme';

interface TextPreviewProps {
  lines: TextLine[];
  spans: SourceSpan[];
  maxHeight: number;
}

/** Shows a transcript or typed text. New `spans` reset the scroll position, which brings them into view. */
export function TextPreview({ lines, spans, maxHeight }: TextPreviewProps): ReactElement {
  return (
    <ScrollView key={JSON.stringify(spans)} tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.content}>
      <HighlightedText {...createTextExcerpt(lines, spans)} selectable tone="warning" color="secondaryText" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
