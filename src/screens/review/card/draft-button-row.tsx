import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ButtonProps } from '../../../ui/components/button';
import { ButtonRow } from '../../../ui/components/button-row';

/** A row in which the recommended button is the widest. */
export function DraftButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <ButtonRow buttons={buttons.map((button) => ({ ...button, style: button.variant === 'filled' && styles.wide }))} />
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 4 },
});
