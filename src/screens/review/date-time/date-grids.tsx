import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, getMonthStart, listGridDates, listMonthStarts, listWeekdays } from './month-layout';
import { PickerGrid, type PickerCell } from './picker-grid';
import { getMonthDay } from '../../../domain/event-timing';
import type { LocalDate } from '../../../domain/time';
import { formatDate, formatMonth, formatWeekday, formatYear } from '../../../i18n/format-date';
import { Text } from '../../../ui/components/text';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING } from '../../../ui/theme';

export interface DateSelectionProps {
  selectedDate: LocalDate;
  minimumDate: LocalDate | undefined;
  onSelect: (date: LocalDate) => void;
}

interface DateGridProps extends DateSelectionProps {
  /** The first day of the visible month. */
  monthStart: LocalDate;
}

/** The days of one month. */
export function DayGrid({ monthStart, selectedDate, minimumDate, onSelect }: DateGridProps): ReactElement {
  const context = useFormatContext();

  function createCell(date: LocalDate): PickerCell {
    return {
      label: String(getMonthDay(date)),
      accessibilityLabel: formatDate(date, context, 'long'),
      isSelected: date === selectedDate,
      isCurrent: date === context.today,
      isDisabled: minimumDate !== undefined && date < minimumDate,
      onPress: () => onSelect(date),
    };
  }

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdays(context.firstWeekday).map((weekday) => (
          <Text key={weekday} variant="captionStrong" color="secondaryText" style={styles.weekday}>
            {formatWeekday(weekday, context, 'narrow')}
          </Text>
        ))}
      </View>
      <PickerGrid
        accessibilityLabel={formatMonth(monthStart, context, 'withYear')}
        cells={listGridDates(monthStart, context.firstWeekday).map((date) => (date === null ? null : createCell(date)))}
        columnCount={DAYS_PER_WEEK}
      />
    </>
  );
}

/** The months of one year. `onSelect` receives the first day of a month. */
export function MonthGrid({ monthStart, minimumDate, onSelect }: Omit<DateGridProps, 'selectedDate'>): ReactElement {
  const context = useFormatContext();
  const cells = listMonthStarts(monthStart).map((date) => ({
    label: formatMonth(date, context, 'short'),
    accessibilityLabel: formatMonth(date, context, 'withYear'),
    isSelected: date === monthStart,
    isCurrent: date === getMonthStart(context.today),
    isDisabled: minimumDate !== undefined && date < getMonthStart(minimumDate),
    onPress: () => onSelect(date),
  }));
  return (
    <PickerGrid
      accessibilityLabel={formatYear(monthStart)}
      cells={cells}
      columnCount={3}
      markerWidth={80}
      style={styles.months}
    />
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.extraSmall },
  weekday: { flex: 1, textAlign: 'center' },
  months: { flexGrow: 1 },
});
