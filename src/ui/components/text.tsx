import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY, useColors } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const colors = useColors();
  return <NativeText {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}
