import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS } from '../theme';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `label` is the accessibility label. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
