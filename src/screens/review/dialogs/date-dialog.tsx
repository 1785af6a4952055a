import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { DAYS_PER_WEEK, type LocalDate } from '../../../domain/time';
import { createCancelAction, Dialog } from '../../../ui/dialogs/dialog';
import { useFormatContext } from '../../../ui/state/queries';
import { MIN_TOUCH_SIZE, useColors } from '../../../ui/theme';

export interface PickerDialogProps<Value> {
  title: string;
  message?: string;
  initialValue: Value;
  onSelect: (value: Value) => void;
  /** Called whenever the dialog closes, before `onSelect` too. */
  onDismiss: () => void;
}

interface DateDialogProps extends PickerDialogProps<LocalDate> {
  minimumDate?: LocalDate;
}

const FONT_SIZE = 14;
const SELECTABLE_YEAR_RADIUS = 15;
/** The library's calendar fills its parent. This is its height for a month of six weeks. */
const CALENDAR_HEIGHT = 436;

/** The library reads and writes the components of a `Date` in the JavaScript engine's zone. */
function convertToEngineDate(date: LocalDate): Date {
  return DateTime.fromISO(date).toJSDate();
}

/** One press selects a day and closes the dialog. */
export function DateDialog({ initialValue, minimumDate, onSelect, ...dialogProps }: DateDialogProps): ReactElement {
  const { languageTag, firstWeekday, today } = useFormatContext();
  // The library draws the month name at 70% opacity, which leaves the secondary text color too little contrast.
  const theme = useTheme({
    colors: { onSurfaceVariant: useColors().text },
    fonts: { bodySmall: { fontSize: FONT_SIZE } },
  });
  const years = [initialValue, today].map((date) => DateTime.fromISO(date).year);
  registerTranslation(languageTag, en);

  function selectDate({ date }: { date: Date | undefined }): void {
    dialogProps.onDismiss();
    if (date) onSelect(DateTime.fromJSDate(date).toISODate() ?? initialValue);
  }

  return (
    <Dialog
      {...dialogProps}
      minWidth={DAYS_PER_WEEK * MIN_TOUCH_SIZE}
      actions={[createCancelAction(dialogProps.onDismiss)]}
    >
      <View style={styles.calendar}>
        <ThemeProvider theme={theme}>
          <Calendar
            mode="single"
            locale={languageTag}
            // With the library's patch, a number is the offset of the first weekday from Sunday.
            startWeekOnMonday={(firstWeekday % DAYS_PER_WEEK) as unknown as boolean}
            startYear={Math.min(...years) - SELECTABLE_YEAR_RADIUS}
            endYear={Math.max(...years) + SELECTABLE_YEAR_RADIUS}
            validRange={minimumDate ? { startDate: convertToEngineDate(minimumDate) } : undefined}
            date={convertToEngineDate(initialValue)}
            onChange={selectDate}
          />
        </ThemeProvider>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT },
});
