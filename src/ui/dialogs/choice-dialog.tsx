import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCancelAction, Dialog } from './dialog';
import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { SPACING } from '../theme';

interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface SelectionProps<Value> {
  /** `undefined` marks no choice as selected. */
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Called whenever the dialog closes, before `onSelect` too. */
  onDismiss: () => void;
}

interface ChoiceDialogProps<Value> extends SelectionProps<Value> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
}

/** One press selects a choice and closes the dialog. */
export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  selectedValue,
  onSelect,
  onDismiss,
}: ChoiceDialogProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onDismiss();
    onSelect(value);
  }

  return (
    <Dialog title={title} message={message} onDismiss={onDismiss} actions={[createCancelAction(onDismiss)]}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, label, description, leading }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={value === selectedValue}
            aria-label={description ? `${label}, ${description}` : label}
            onPress={() => selectValue(value)}
            style={styles.choice}
          >
            {leading}
            <View style={styles.labels}>
              <Text variant={value === selectedValue ? 'bodyStrong' : 'body'}>{label}</Text>
              {description ? (
                <Text variant="caption" color="secondaryText">
                  {description}
                </Text>
              ) : null}
            </View>
            {value === selectedValue && <Icon name="check" color="primary" />}
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 48,
    paddingHorizontal: SPACING.extraLarge,
    paddingVertical: SPACING.small,
  },
  labels: { flex: 1 },
});
