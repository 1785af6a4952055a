import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Action {
  icon?: IconName;
  /** A defined value makes the chip a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'primary';
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor, borderColor: colors.primary }]}>
        {icon && <Icon name={icon} color={contentColor} size={16} />}
        <Text variant="captionStrong" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraSmall,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
