import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PhotoPreview } from './photo-preview';
import { TextPreview } from './text-preview';
import { findFlaggedField } from '../../../domain/draft-flags';
import { Surface } from '../../../ui/components/surface';
import { SPACING } from '../../../ui/theme';
import { useReview, useReviewState } from '../state/review-context';

const MAX_HEIGHT = 168;
/** Leaves room for the focused field between the panel and the keyboard of a small phone. */
const MAX_WINDOW_FRACTION = 0.2;

/**
 * Stays above the cards while a form is visible, and highlights the source text of the focused field.
 * Before any field has the focus, it highlights that of the first flagged field, else the event's row of a schedule.
 */
export function SourcePanel(): ReactElement | null {
  const { scan, sourceLines, storedDrafts, isCollapsible } = useReview();
  const focus = useReviewState((state) => state.focus);
  const expandedIds = useReviewState((state) => (state.selectedIds === null ? state.expandedIds : null));
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  const openDrafts = storedDrafts.filter(({ id }) => !isCollapsible || expandedIds?.includes(id));
  const draft = openDrafts.find(({ id }) => id === focus?.draftId) ?? openDrafts[0];
  if (draft === undefined) return null;

  const focusedField = (draft.id === focus?.draftId ? focus.field : null) ?? findFlaggedField(draft);
  const eventSpans = [...draft.evidence.title.spans, ...draft.evidence.start.spans];
  const defaultSpans = isCollapsible ? eventSpans : [];
  const highlightedSpans = focusedField ? draft.evidence[focusedField].spans : defaultSpans;
  const previewProps = { lines: sourceLines, highlightedSpans, contextSpans: eventSpans };
  const { imagePath, imageSize } = scan;

  if (imagePath === null || imageSize === null) {
    return (
      <Surface style={styles.panel}>
        <TextPreview {...previewProps} maxHeight={height} />
      </Surface>
    );
  }
  return (
    <Surface style={[styles.panel, { height }]}>
      <PhotoPreview
        imagePath={imagePath}
        thumbnailPath={scan.thumbnailPath ?? imagePath}
        imageSize={imageSize}
        {...previewProps}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACING.large, marginBottom: SPACING.medium },
});
