import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';

interface WrappingRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

const MIN_LABELS_WIDTH = 116;

/** A column of labels between two elements. `trailing` wraps below the labels on narrow screens and with large text. */
export function WrappingRow({ leading, trailing, children }: WrappingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>{children}</View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.extraSmall },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABELS_WIDTH },
});
