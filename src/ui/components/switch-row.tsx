import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the touch target, and the switch is its only accessibility element. */
export function SwitchRow({ label, icon, value, onChange, style }: SwitchRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={[styles.row, style]}>
      {icon && <Icon name={icon} />}
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
});
