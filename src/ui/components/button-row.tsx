import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { Button, type ButtonProps } from './button';

/** `buttons` share the width and wrap when their labels do not fit. `children` follow them at their own width. */
export function ButtonRow({ buttons, children }: PropsWithChildren<{ buttons: ButtonProps[] }>): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={[styles.button, button.style]} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
});
