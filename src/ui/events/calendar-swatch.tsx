import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function CalendarSwatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 7 },
});
