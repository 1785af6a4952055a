import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFieldInset } from './field-inset';
import { useFieldActions } from './use-field-actions';
import { isTimingField } from '../../../domain/draft-flags';
import type { EventContent, EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';
import { Chip } from '../../../ui/components/chip';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING, useColors } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Notice } from '../components/notice';
import { CorrectionChips } from '../corrections/correction-chips';
import { formatError, type ValidationError } from '../messages/format-error';
import { formatReason } from '../messages/format-reason';
import { useReview, useReviewState } from '../state/review-context';

/** A one-tap correction. */
export interface Suggestion {
  label: string;
  accessibilityLabel?: string;
  changes: Partial<EventContent>;
}

export interface FieldProps {
  draft: EventDraft;
  error?: ValidationError;
}

interface FieldFrameProps extends FieldProps {
  field: DraftField;
  suggestions: Suggestion[];
  children: ReactNode;
}

/**
 * Wraps the control of a field with its low-confidence highlight, its reason or error, and its suggestions.
 * A confident field shows suggestions only with the focus, except for the title and the start of an unsaved draft.
 */
export function FieldFrame({ draft, field, error, suggestions, children }: FieldFrameProps): ReactElement {
  const colors = useColors();
  const { scan, storedDrafts } = useReview();
  const { changeDraft, focusField } = useFieldActions(draft, field);
  const isFocused = useReviewState(({ focus }) => focus?.draftId === draft.id && focus.field === field);
  const reason = formatReason(draft, field, scan.source, useFormatContext());
  const errorMessage = error ? formatError(error) : null;
  const message = errorMessage ?? reason;
  const isConfident = message === null;
  const isTiming = isTimingField(field);
  const isSingleLine = isConfident && !isTiming;
  const paddingLeft = useFieldInset(field);
  const isMainField = (field === 'title' || field === 'start') && draft.status === 'draft';
  const hasHints = !isConfident || (suggestions.length > 0 && (isFocused || isMainField));
  useAnnouncement(errorMessage);

  function applyChanges(changes: Suggestion['changes']): void {
    focusField();
    changeDraft(changes);
  }

  return (
    <View style={reason !== null && { backgroundColor: colors.warningContainer }}>
      {children}
      {hasHints && (
        <View style={[styles.hints, { paddingLeft }]}>
          {!isConfident && <Notice message={message} severity={error ? 'error' : 'warning'} style={styles.notice} />}
          <View
            style={[
              styles.suggestions,
              isSingleLine ? styles.singleLine : styles.wrapping,
              isTiming && styles.trailing,
            ]}
          >
            {suggestions.map(({ changes, ...labels }, index) => (
              <Chip
                key={index}
                {...labels}
                isSubtle={isConfident}
                onPress={() => applyChanges(changes)}
                style={isSingleLine && { maxWidth: `${100 / suggestions.length}%` }}
              />
            ))}
          </View>
        </View>
      )}
      {storedDrafts.length > 1 && <CorrectionChips draft={draft} field={field} isFocused={isFocused} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    marginTop: -SPACING.extraSmall,
    paddingHorizontal: SPACING.large,
    paddingBottom: SPACING.extraSmall,
  },
  trailing: { justifyContent: 'flex-end', marginLeft: 'auto' },
  notice: { paddingVertical: SPACING.extraSmall },
  suggestions: { flexDirection: 'row', columnGap: SPACING.small, maxWidth: '100%' },
  singleLine: { width: '100%' },
  wrapping: { flexWrap: 'wrap' },
});
