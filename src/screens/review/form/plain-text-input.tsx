import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, TYPOGRAPHY, useColors, type TextVariant } from '../../../ui/theme';

interface PlainTextInputProps extends TextInputProps {
  /** The accessibility label and the placeholder. */
  label: string;
  variant?: TextVariant;
}

export function PlainTextInput({ label, variant = 'body', style, ...inputProps }: PlainTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, TYPOGRAPHY[variant], { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: 11,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
