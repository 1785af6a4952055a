import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { en, registerTranslation, TimePicker } from 'react-native-paper-dates';

import type { PickerDialogProps } from './date-dialog';
import type { LocalTime } from '../../../domain/time';
import { getString } from '../../../i18n/get-string';
import { createCancelAction, Dialog } from '../../../ui/dialogs/dialog';
import { useFormatContext } from '../../../ui/state/queries';
import { SPACING } from '../../../ui/theme';

type PickerChange = Parameters<ComponentProps<typeof TimePicker>['onChange']>[0];

type PickerState = Required<PickerChange>;

const HOURS_PER_HALF_DAY = 12;
const HOURS_PER_DAY = 24;
const INPUT_FONT_SIZE = 40;
/** The library's row of inputs has a fixed width of about 280 points. */
const MIN_DIALOG_WIDTH = 308;

function parseTime(time: LocalTime): PickerState {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return { hours, minutes, focused: 'hours' };
}

function serializeTime({ hours, minutes }: PickerState): LocalTime {
  return [hours, minutes].map((value) => String(value).padStart(2, '0')).join(':');
}

/**
 * The library reports a typed "12" as noon while it shows AM, and midnight as 24. On a 12-hour clock only its AM/PM
 * switch, which alone reports `focused: 'hours'`, may change the half of the day.
 */
function applyPickerChange(state: PickerState, change: PickerChange, uses24HourClock: boolean): PickerState {
  const halfDayStart = state.hours - (state.hours % HOURS_PER_HALF_DAY);
  const canChangeHalfDay = uses24HourClock || change.focused === 'hours';
  return {
    hours: canChangeHalfDay ? change.hours % HOURS_PER_DAY : halfDayStart + (change.hours % HOURS_PER_HALF_DAY),
    minutes: change.minutes,
    focused: change.focused ?? state.focused,
  };
}

export function TimeDialog({ initialValue, onSelect, ...dialogProps }: PickerDialogProps<LocalTime>): ReactElement {
  const { languageTag, uses24HourClock } = useFormatContext();
  const [state, setState] = useState(() => parseTime(initialValue));
  const [isTyping, setIsTyping] = useState(false);
  registerTranslation(languageTag, en);

  function confirmTime(): void {
    dialogProps.onDismiss();
    onSelect(serializeTime(state));
  }

  return (
    <Dialog
      {...dialogProps}
      minWidth={MIN_DIALOG_WIDTH}
      actions={[
        {
          icon: isTyping ? 'clock-outline' : 'keyboard-outline',
          label: getString(isTyping ? 'review.useClock' : 'review.typeTime'),
          onPress: () => setIsTyping(!isTyping),
          style: styles.inputToggle,
        },
        createCancelAction(dialogProps.onDismiss),
        { label: getString('common.done'), onPress: confirmTime },
      ]}
    >
      <View style={styles.content}>
        <TimePicker
          {...state}
          locale={languageTag}
          use24HourClock={uses24HourClock}
          inputType={isTyping ? 'keyboard' : 'picker'}
          inputFontSize={INPUT_FONT_SIZE}
          onFocusInput={(focused) => setState({ ...state, focused })}
          onChange={(change) => setState((current) => applyPickerChange(current, change, uses24HourClock))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  inputToggle: { marginRight: 'auto' },
  content: { alignItems: 'center', paddingTop: SPACING.small },
});
