import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Recurrence } from '../../../domain/recurrence';
import type { LocalDate } from '../../../domain/time';
import { Chip } from '../../../ui/components/chip';
import { Text } from '../../../ui/components/text';
import { ChipGroup } from '../components/chip-group';

export interface RuleEditorProps {
  recurrence: Recurrence;
  startDate: LocalDate;
  onChange: (recurrence: Recurrence) => void;
}

interface RuleOptionsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValues: Value[];
  formatValue: (value: Value) => string;
  onPress: (value: Value) => void;
}

/** A labeled set of chips for one part of a recurrence rule. */
export function RuleOptions<Value extends string | number>({
  label,
  values,
  selectedValues,
  formatValue,
  onPress,
}: RuleOptionsProps<Value>): ReactElement {
  return (
    <View>
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <ChipGroup accessibilityLabel={label}>
        {values.map((value) => (
          <Chip
            key={value}
            label={formatValue(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
