import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui/theme';

interface ChipGroupProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** A wrapping row of chips. */
export function ChipGroup({ accessibilityLabel, children }: ChipGroupProps): ReactElement {
  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small },
});
