import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from '../../../ui/components/text-input';
import { TYPOGRAPHY, type TextVariant } from '../../../ui/theme';

interface FieldInputProps extends TextInputProps {
  variant?: TextVariant;
}

/** The input of a text property of a draft. */
export function FieldInput({ variant = 'body', style, ...inputProps }: FieldInputProps): ReactElement {
  return <TextInput {...inputProps} style={[styles.input, TYPOGRAPHY[variant], style]} />;
}

const styles = StyleSheet.create({
  input: { paddingTop: 11, paddingBottom: 11 },
});
