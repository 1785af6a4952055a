import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/components/icon-button';
import { Text } from '../../../ui/components/text';
import { RADIUS, useColors } from '../../../ui/theme';

interface StepperProps {
  /** A positive integer. */
  value: number;
  valueText: string;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

export function Stepper({ value, valueText, decrementLabel, incrementLabel, onChange }: StepperProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        isRepeatable
        icon="minus"
        label={decrementLabel}
        isDisabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text style={styles.value}>{valueText}</Text>
      <IconButton isRepeatable icon="plus" label={incrementLabel} onPress={() => onChange(value + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  value: { flex: 1, textAlign: 'center' },
});
