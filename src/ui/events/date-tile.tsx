import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/time';
import { formatMonthAndDay } from '../../i18n/format-date';
import { Text } from '../components/text';
import { useFormatContext } from '../state/queries';
import { RADIUS, SPACING, useColors } from '../theme';

export function DateTile({ date }: { date: LocalDate }): ReactElement {
  const colors = useColors();
  const { month, day } = formatMonthAndDay(date, useFormatContext());
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="captionStrong" color="primary" style={styles.month}>
        {month}
      </Text>
      <Text variant="title" color="primary">
        {day}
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
