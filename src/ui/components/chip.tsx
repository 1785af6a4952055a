import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SPACING, useColors } from '../theme';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Action {
  icon?: IconName;
  /** A defined value makes the chip a checkbox. */
  isSelected?: boolean;
  /** Uses neutral colors and one line, for a suggestion that needs no attention. */
  isSubtle?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CHIP_COLORS = {
  outlined: { content: 'primary', container: 'surface', border: 'primary' },
  selected: { content: 'onPrimary', container: 'primary', border: 'primary' },
  subtle: { content: 'secondaryText', container: 'background', border: 'background' },
} satisfies Record<string, Record<string, ColorName>>;

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isSubtle,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const colors = useColors();
  const unselectedColors = isSubtle ? CHIP_COLORS.subtle : CHIP_COLORS.outlined;
  const { content, container, border } = isSelected ? CHIP_COLORS.selected : unselectedColors;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: colors[container], borderColor: colors[border] }]}>
        {icon && <Icon name={icon} color={content} size={16} />}
        <Text variant="captionStrong" color={content} numberOfLines={isSubtle ? 1 : undefined} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.extraSmall },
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
