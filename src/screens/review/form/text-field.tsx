import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, type FieldProps } from './field-frame';
import { FieldInput } from './field-input';
import { FIELD_TEXT_INSET } from './field-inset';
import { useAlternatives } from './use-alternatives';
import { useFieldActions } from './use-field-actions';
import { useFieldDialog } from './use-field-dialog';
import { createTextChanges, mergePickedText, type TextProperty } from '../../../domain/edits/text-edits';
import { getString } from '../../../i18n/get-string';
import { Icon, type IconName } from '../../../ui/components/icon';
import { IconButton } from '../../../ui/components/icon-button';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { PhotoTextPicker } from '../picker/photo-text-picker';
import { useReview } from '../state/review-context';

interface TextFieldProps extends FieldProps {
  field: TextProperty;
  icon?: IconName;
}

/** The text wraps, and the return key closes the keyboard. */
const SINGLE_PARAGRAPH_PROPS = { submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' } as const;

export function TextField({ draft, field, icon, error }: TextFieldProps): ReactElement {
  const { scan, sourceLines } = useReview();
  const { changeDraft, focusField } = useFieldActions(draft, field);
  const { isDialogOpen, openDialog, closeDialog } = useFieldDialog(draft, field);
  const label = getString(`review.fields.${field}`);
  const value = draft[field] ?? '';
  const isTitle = field === 'title';
  const suggestions = useAlternatives(value, draft.evidence[field].alternatives, String).map((text) => ({
    label: text,
    accessibilityLabel: getString('review.useText', { text }),
    changes: createTextChanges(field, text),
  }));

  return (
    <FieldFrame draft={draft} field={field} error={error} suggestions={suggestions}>
      <View style={styles.row}>
        {!isTitle && <View style={styles.icon}>{icon && <Icon name={icon} />}</View>}
        <FieldInput
          multiline
          scrollEnabled={false}
          {...(field !== 'notes' && SINGLE_PARAGRAPH_PROPS)}
          label={label}
          variant={isTitle ? 'title' : 'body'}
          value={value}
          onChangeText={(text) => changeDraft(createTextChanges(field, text))}
          onFocus={focusField}
          style={styles.input}
        />
        {scan.source === 'photo' && sourceLines.length > 0 && (
          <IconButton
            icon="text-recognition"
            color="primary"
            label={getString('review.picker.openLabel', { label })}
            onPress={openDialog}
            style={styles.pickerButton}
          />
        )}
      </View>
      {isDialogOpen && (
        <PhotoTextPicker
          field={field}
          onPick={(text) => changeDraft(createTextChanges(field, mergePickedText(field, value, text)))}
          onDismiss={closeDialog}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.large, paddingVertical: 2 },
  icon: { justifyContent: 'center', width: FIELD_TEXT_INSET - SPACING.large, height: MIN_TOUCH_SIZE },
  input: { flex: 1, minWidth: 0 },
  pickerButton: { marginEnd: -10 },
});
