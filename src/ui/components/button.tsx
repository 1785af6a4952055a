import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MAIN_BUTTON_SIZE, RADIUS, SPACING, useColors } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'neutral' | 'destructive' | 'inverse';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Reduces the height of a `filled` or `tonal` button, for use inside a surface. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; container?: ColorName }> = {
  filled: { content: 'onPrimary', container: 'primary' },
  tonal: { content: 'primary', container: 'primaryContainer' },
  text: { content: 'primary' },
  neutral: { content: 'secondaryText' },
  destructive: { content: 'error' },
  inverse: { content: 'inversePrimary' },
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, container } = VARIANT_COLORS[variant];
  const containerStyle = container && [
    isCompact ? styles.compact : styles.main,
    { backgroundColor: colors[container] },
  ];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, containerStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={22} />}
      <Text variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
  },
  main: { minHeight: MAIN_BUTTON_SIZE, paddingHorizontal: SPACING.large },
  compact: { minHeight: 48, paddingHorizontal: SPACING.large },
  label: { flexShrink: 1, textAlign: 'center' },
});
