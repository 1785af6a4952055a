import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { WrappingRow } from './wrapping-row';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Overrides the color of `icon` and `title`. */
  color?: ColorName;
  /** Shown when `icon` is not set. */
  leading?: ReactNode;
  /** Must not contain a control when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to `title` and `subtitle`. */
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  onPress,
  isDisabled,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: RowProps): ReactElement {
  const content = (
    <WrappingRow leading={icon ? <Icon name={icon} color={color} /> : leading} trailing={trailing}>
      <Text color={color} selectable={!onPress}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="secondaryText" selectable={!onPress}>
          {subtitle}
        </Text>
      ) : null}
    </WrappingRow>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
});
