import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { validateDraft } from '../../../domain/draft-validation';
import { createTextChanges, type TextProperty } from '../../../domain/edits/text-edits';
import type { EventContent, EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import { createCancelAction, Dialog } from '../../../ui/dialogs/dialog';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import { findSharedValue } from '../arrays';
import { Notice } from '../components/notice';
import { FieldInput } from '../form/field-input';
import { formatError } from '../messages/format-error';
import { useReview } from '../state/review-context';
import { listCurrentDrafts } from '../state/review-store';

interface BulkTextDialogProps {
  title: string;
  drafts: EventDraft[];
  fields: TextProperty[];
  onDismiss: () => void;
}

/**
 * Applies only the fields that the user edits. The inputs are uncontrolled, because a portal renders one commit after
 * its owner, which would move the cursor of a controlled input.
 */
export function BulkTextDialog({ title, drafts, fields, onDismiss }: BulkTextDialogProps): ReactElement {
  const backgroundColor = useColors().background;
  const state = useReview().store.getState();
  const [changes, setChanges] = useState<Partial<EventContent>>({});
  const currentDrafts = listCurrentDrafts(state, drafts);
  const [firstDraft] = currentDrafts;
  const error = firstDraft && 'title' in changes ? validateDraft({ ...firstDraft, ...changes }).title : undefined;

  function applyChanges(): void {
    onDismiss();
    state.changeDrafts(drafts, changes);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={[
        createCancelAction(onDismiss),
        {
          label: getString('review.bulk.apply', { count: drafts.length }),
          isDisabled: error !== undefined || Object.keys(changes).length === 0,
          onPress: applyChanges,
        },
      ]}
    >
      <View style={styles.fields}>
        {fields.map((field) => (
          <FieldInput
            key={field}
            autoFocus={field === fields[0]}
            label={getString(`review.fields.${field}`)}
            defaultValue={findSharedValue(currentDrafts.map((draft) => draft[field])) ?? ''}
            onChangeText={(text) => setChanges((current) => ({ ...current, ...createTextChanges(field, text) }))}
            style={[styles.input, { backgroundColor }]}
          />
        ))}
        {error && <Notice severity="error" message={formatError(error)} />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.small, paddingHorizontal: SPACING.extraLarge, paddingVertical: SPACING.small },
  input: { paddingHorizontal: SPACING.medium, borderRadius: RADIUS.tile },
});
