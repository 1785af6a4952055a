import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthDay } from '../../domain/event-timing';
import type { LocalDate } from '../../domain/time';
import { formatMonth } from '../../i18n/format-date';
import { Text } from '../components/text';
import { useFormatContext } from '../state/queries';
import { RADIUS, SPACING, useColors } from '../theme';

export function DateTile({ date }: { date: LocalDate }): ReactElement {
  const colors = useColors();
  const month = formatMonth(date, useFormatContext(), 'short');
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="captionStrong" color="primary" style={styles.month}>
        {month}
      </Text>
      <Text variant="title" color="primary">
        {getMonthDay(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 52,
    padding: SPACING.extraSmall,
    borderRadius: RADIUS.tile,
  },
  month: { fontSize: 11, lineHeight: 14, textTransform: 'uppercase' },
});
