import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { LineSelectionProps } from './use-line-selection';
import { Divider } from '../../../ui/components/divider';
import { Surface } from '../../../ui/components/surface';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { SPACING } from '../../../ui/theme';
import { SelectionIcon } from '../components/selection-icon';

export function LineList({ lines, selectedIndexes, toggleLine }: LineSelectionProps): ReactElement {
  return (
    <Surface style={styles.list}>
      <FlatList
        data={lines}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: line, index }) => (
          <Touchable
            role="checkbox"
            aria-checked={selectedIndexes.includes(index)}
            aria-label={line.text}
            onPress={() => toggleLine(index)}
            style={styles.line}
          >
            <SelectionIcon isSelected={selectedIndexes.includes(index)} />
            <Text style={styles.text}>{line.text}</Text>
          </Touchable>
        )}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: SPACING.large },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  text: { flex: 1 },
});
