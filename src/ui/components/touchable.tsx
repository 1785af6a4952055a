import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useBlockTouches } from './double-tap-guard';
import { MIN_TOUCH_SIZE } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Accepts presses in quick succession, as a checkbox does by default. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, the minimum touch target, and pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  isRepeatable = role === 'checkbox',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const blockTouches = useBlockTouches();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={(event) => {
        if (!isRepeatable) blockTouches();
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
