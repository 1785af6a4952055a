import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatError, type ValidationError } from './format-error';
import { formatReason } from './format-reason';
import type { EventContent, EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';
import { Chip } from '../../../ui/components/chip';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING, useColors } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Notice } from '../notice';
import { useFieldActions, useReview } from '../state/review-context';

/** A one-tap correction. */
export interface Suggestion {
  label: string;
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

/** Distance from the edge of the card to the text of a row that is led by an icon. */
export const FIELD_TEXT_INSET = SPACING.large + 24 + SPACING.medium;

/** Wraps the control of a field with its low-confidence highlight, its reason or error, and its suggestions. */
export function FieldFrame({ draft, field, error, suggestions, children }: FieldFrameProps): ReactElement {
  const colors = useColors();
  const { changeDraft, focusField } = useFieldActions(draft, field);
  const reason = formatReason(draft, field, useReview().scan.source, useFormatContext());
  const errorMessage = error ? formatError(error) : null;
  const message = errorMessage ?? reason;
  useAnnouncement(errorMessage);

  function applySuggestion({ changes }: Suggestion): void {
    focusField();
    changeDraft(changes);
  }

  return (
    <View style={reason !== null && { backgroundColor: colors.warningContainer }}>
      {children}
      {(message !== null || suggestions.length > 0) && (
        <View style={[styles.hints, field !== 'title' && styles.indented]}>
          {message !== null && (
            <Notice message={message} severity={error ? 'error' : 'warning'} style={styles.notice} />
          )}
          <View style={[styles.suggestions, (field === 'start' || field === 'end') && styles.trailing]}>
            {suggestions.map((suggestion, index) => (
              <Chip
                key={index}
                label={suggestion.label}
                isSubtle={message === null}
                onPress={() => applySuggestion(suggestion)}
              />
            ))}
          </View>
        </View>
      )}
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
  indented: { paddingLeft: FIELD_TEXT_INSET },
  trailing: { justifyContent: 'flex-end', marginLeft: 'auto' },
  notice: { paddingVertical: SPACING.extraSmall },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small, maxWidth: '100%' },
});
