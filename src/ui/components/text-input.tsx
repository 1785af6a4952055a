import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { MIN_TOUCH_SIZE, useColors } from '../theme';

export interface TextInputProps extends ComponentPropsWithRef<typeof NativeTextInput> {
  /** The accessibility label, and the default `placeholder`. */
  label: string;
}

/** A borderless input in the theme's colors. */
export function TextInput({ label, style, ...inputProps }: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
