import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayGrid, MonthGrid, type DateSelectionProps } from './date-grids';
import { DAYS_PER_WEEK, getMonthStart, MONTHS_PER_YEAR } from './month-layout';
import type { LocalDate } from '../../../domain/time';
import { formatMonth, formatYear } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';
import { Icon } from '../../../ui/components/icon';
import { IconButton } from '../../../ui/components/icon-button';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { useFormatContext } from '../../../ui/state/queries';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

export const MIN_DATE_PICKER_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;

/** Six weeks and their heading. A constant height keeps the arrows in place from month to month. */
const GRID_HEIGHT = 6 * MIN_TOUCH_SIZE + TYPOGRAPHY.caption.lineHeight + SPACING.small;

/** Shows the days of a month. Its heading switches to the months of a year. */
export function DatePicker(selectionProps: DateSelectionProps): ReactElement {
  const { selectedDate, minimumDate } = selectionProps;
  const context = useFormatContext();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(selectedDate));
  const [period, setPeriod] = useState<'month' | 'year'>('month');
  const isYear = period === 'year';
  const heading = isYear ? formatYear(monthStart) : formatMonth(monthStart, context, 'withYear');
  const monthCount = isYear ? MONTHS_PER_YEAR : 1;
  useAnnouncement(heading);

  function showMonth(date: LocalDate): void {
    setMonthStart(date);
    setPeriod('month');
  }

  return (
    <>
      <View style={styles.header}>
        <Touchable aria-expanded={isYear} onPress={() => setPeriod(isYear ? 'month' : 'year')} style={styles.heading}>
          <Text variant="bodyStrong" style={styles.headingText}>
            {heading}
          </Text>
          <Icon name={isYear ? 'menu-up' : 'menu-down'} />
        </Touchable>
        <IconButton
          isRepeatable
          icon="chevron-left"
          label={getString(`review.datePicker.previous.${period}`)}
          onPress={() => setMonthStart(getMonthStart(monthStart, -monthCount))}
        />
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={getString(`review.datePicker.next.${period}`)}
          onPress={() => setMonthStart(getMonthStart(monthStart, monthCount))}
        />
      </View>
      <View style={styles.grid}>
        {isYear ? (
          <MonthGrid monthStart={monthStart} minimumDate={minimumDate} onSelect={showMonth} />
        ) : (
          <DayGrid monthStart={monthStart} {...selectionProps} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.extraLarge, paddingEnd: SPACING.medium },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  headingText: { flexShrink: 1 },
  grid: { alignSelf: 'center', width: '94%', minWidth: MIN_DATE_PICKER_WIDTH, minHeight: GRID_HEIGHT },
});
