import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import type { LocalDate } from '../../../domain/time';
import { getString } from '../../../i18n/get-string';
import { Dialog } from '../../../ui/dialogs/dialog';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING, useColors } from '../../../ui/theme';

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

const MONDAY = 1;
const FONT_SIZE = 14;
/** The library's `maxFontSizeMultiplier`. */
const MAX_FONT_SCALE = 1.5;
/** The part of the window width that margins, the month arrows and the year icon occupy beside the month label. */
const MONTH_LABEL_INSETS = 198;
/** The width of "September 2027" divided by its font size. */
const MONTH_LABEL_ASPECT_RATIO = 7.6;
const SELECTABLE_YEAR_RADIUS = 15;
/** The library's calendar fills its parent. This is its height for a month of six weeks. */
const CALENDAR_HEIGHT = 436;

/** The library reads and writes the components of a `Date` in the JavaScript engine's zone. */
function convertToEngineDate(date: LocalDate): Date {
  return DateTime.fromISO(date).toJSDate();
}

/** The library draws its arrows over a month label that is too wide. */
function useMonthFontSize(): number {
  const { width, fontScale } = useWindowDimensions();
  const maxScaledSize = (width - MONTH_LABEL_INSETS) / MONTH_LABEL_ASPECT_RATIO;
  return Math.min(FONT_SIZE, maxScaledSize / Math.min(fontScale, MAX_FONT_SCALE));
}

/** One press selects a day and closes the dialog. */
export function DateDialog({ initialValue, minimumDate, onSelect, ...dialogProps }: DateDialogProps): ReactElement {
  const { languageTag, firstWeekday, today } = useFormatContext();
  // The library draws the month name at 70% opacity, which leaves the secondary text color too little contrast.
  const theme = useTheme({
    colors: { onSurfaceVariant: useColors().text },
    fonts: { bodySmall: { fontSize: FONT_SIZE }, titleSmall: { fontSize: useMonthFontSize() } },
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
      actions={[{ label: getString('common.cancel'), variant: 'neutral', onPress: dialogProps.onDismiss }]}
    >
      <View style={styles.calendar}>
        <ThemeProvider theme={theme}>
          <Calendar
            mode="single"
            locale={languageTag}
            startWeekOnMonday={firstWeekday === MONDAY}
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
  calendar: { height: CALENDAR_HEIGHT, paddingHorizontal: SPACING.extraSmall },
});
