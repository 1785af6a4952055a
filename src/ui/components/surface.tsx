import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, useColors } from '../theme';

export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.surface, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.surface, overflow: 'hidden' },
});
