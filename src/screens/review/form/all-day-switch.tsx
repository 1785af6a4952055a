import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldProps } from './field-frame';
import { useFieldActions } from './use-field-actions';
import { convertToAllDayTiming, convertToTimedTiming, restoreTimedTiming } from '../../../domain/edits/timing-edits';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import type { EventTiming } from '../../../domain/time';
import { getString } from '../../../i18n/get-string';
import { SwitchRow } from '../../../ui/components/switch-row';
import { useFormatContext, useSettingsQuery } from '../../../ui/state/queries';
import { SPACING } from '../../../ui/theme';

/** Turning the switch off again restores the previous times. */
export function AllDaySwitch({ draft }: FieldProps): ReactElement {
  const { timeZone } = useFormatContext();
  const { defaultDurationMinutes } = useSettingsQuery().data ?? DEFAULT_SETTINGS;
  const { changeDraft, focusField } = useFieldActions(draft, 'start');
  const previousTiming = useRef<EventTiming>(null);

  function changeAllDay(allDay: boolean): void {
    if (allDay === draft.allDay) return;
    focusField();
    if (allDay) {
      previousTiming.current = draft;
      changeDraft(convertToAllDayTiming(draft, timeZone));
    } else {
      const restoredTiming = previousTiming.current && restoreTimedTiming(draft, previousTiming.current, timeZone);
      changeDraft(restoredTiming ?? convertToTimedTiming(draft, defaultDurationMinutes, timeZone));
    }
  }

  return (
    <SwitchRow
      icon="clock-outline"
      label={getString('time.allDay')}
      value={draft.allDay}
      onChange={changeAllDay}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.large },
});
