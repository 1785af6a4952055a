import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PICKER_FONT_SCALE, PickerGrid } from './picker-grid';
import { createTimeFields, listTimeChoices, parseTimeFields, type TimeFields } from './time-fields';
import type { LocalTime } from '../../../domain/edits/timing-edits';
import { getString } from '../../../i18n/get-string';
import { Text } from '../../../ui/components/text';
import { TextInput } from '../../../ui/components/text-input';
import { useFormatContext } from '../../../ui/state/queries';
import { MAIN_BUTTON_SIZE, RADIUS, SPACING, TYPOGRAPHY, useColors } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Notice } from '../components/notice';

interface TimePickerProps {
  initialTime: LocalTime;
  /** Receives `null` while a typed field is invalid. */
  onChange: (time: LocalTime | null) => void;
}

const NUMERIC_FIELDS = ['hour', 'minute'] as const;
const MERIDIEMS = ['am', 'pm'] as const;
const MERIDIEM_WIDTH = 52;

/** The hour and the minute can each be typed, or selected in a grid. */
export function TimePicker({ initialTime, onChange }: TimePickerProps): ReactElement {
  const backgroundColor = useColors().background;
  const { uses24HourClock } = useFormatContext();
  const [fields, setFields] = useState(() => createTimeFields(initialTime, uses24HourClock));
  const errorKey = uses24HourClock ? 'invalid24HourTime' : 'invalid12HourTime';
  const errorMessage = parseTimeFields(fields) === null ? getString(`review.timePicker.${errorKey}`) : null;
  useAnnouncement(errorMessage);

  function changeFields(changes: Partial<TimeFields>): void {
    const changedFields = { ...fields, ...changes };
    setFields(changedFields);
    onChange(parseTimeFields(changedFields));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <View style={styles.inputs}>
          {NUMERIC_FIELDS.map((field) => (
            <Fragment key={field}>
              {field === 'minute' && (
                <Text aria-hidden variant="heading">
                  :
                </Text>
              )}
              <TextInput
                selectTextOnFocus
                inputMode="numeric"
                maxLength={2}
                maxFontSizeMultiplier={MAX_PICKER_FONT_SCALE}
                label={getString(`review.timePicker.${field}`)}
                placeholder=""
                value={fields[field]}
                onChangeText={(text) => changeFields({ [field]: text })}
                style={[styles.input, { backgroundColor }]}
              />
            </Fragment>
          ))}
        </View>
        {fields.meridiem !== null && (
          <PickerGrid
            isRepeatable
            accessibilityLabel={getString('review.timePicker.meridiem')}
            cells={MERIDIEMS.map((meridiem) => ({
              label: getString(`review.timePicker.${meridiem}`),
              isSelected: meridiem === fields.meridiem,
              onPress: () => changeFields({ meridiem }),
            }))}
            columnCount={MERIDIEMS.length}
            markerWidth={MERIDIEM_WIDTH}
            style={styles.meridiems}
          />
        )}
      </View>
      {errorMessage !== null && <Notice severity="error" message={errorMessage} style={styles.inset} />}
      {NUMERIC_FIELDS.map((field) => {
        const label = getString(`review.timePicker.${field}`);
        const cells = listTimeChoices(field, uses24HourClock).map((value) => ({
          label: value,
          accessibilityLabel: getString('review.labeledValue', { label, value }),
          isSelected: parseInt(fields[field], 10) === Number(value),
          onPress: () => changeFields({ [field]: value }),
        }));
        return (
          <View key={field}>
            <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.inset}>
              {label}
            </Text>
            <PickerGrid
              isRepeatable
              accessibilityLabel={getString(`review.timePicker.choices.${field}`)}
              cells={cells}
              columnCount={6}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.small, paddingHorizontal: SPACING.medium },
  inset: { paddingHorizontal: SPACING.medium },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.extraSmall,
    paddingStart: SPACING.medium,
    paddingVertical: SPACING.extraSmall,
  },
  inputs: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    maxWidth: 80,
    minHeight: MAIN_BUTTON_SIZE,
    borderRadius: RADIUS.tile,
    fontSize: TYPOGRAPHY.heading.fontSize,
    fontWeight: TYPOGRAPHY.heading.fontWeight,
    textAlign: 'center',
  },
  meridiems: { width: MERIDIEMS.length * MERIDIEM_WIDTH },
});
