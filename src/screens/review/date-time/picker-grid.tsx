import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { RADIUS, useColors } from '../../../ui/theme';

export interface PickerCell {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isSelected: boolean;
  /** Outlines the current day or month. */
  isCurrent?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface PickerGridProps extends Pick<ViewProps, 'style'> {
  accessibilityLabel: string;
  /** `null` leaves a position empty. */
  cells: (PickerCell | null)[];
  columnCount: number;
  /** The minimum width of the shape behind a selected label. The default gives a circle. */
  markerWidth?: number;
  /** Accepts presses in quick succession. Unsuitable when a press replaces the grid. */
  isRepeatable?: boolean;
}

/** Two digits fill a cell at this scale. iOS offers larger text sizes. */
export const MAX_PICKER_FONT_SCALE = 2;

const MARKER_SIZE = 40;

/** A radio group in columns of equal width. */
export function PickerGrid({
  accessibilityLabel,
  cells,
  columnCount,
  markerWidth = MARKER_SIZE,
  isRepeatable,
  style,
}: PickerGridProps): ReactElement {
  const { primary } = useColors();
  const rows = Array.from({ length: Math.ceil(cells.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) => cells[rowIndex * columnCount + columnIndex]),
  );

  function renderCell(cell: PickerCell | null | undefined, columnIndex: number): ReactElement {
    if (!cell) return <View key={columnIndex} style={styles.cell} />;
    const { label, isSelected } = cell;
    return (
      <Touchable
        key={columnIndex}
        role="radio"
        aria-checked={isSelected}
        aria-label={cell.accessibilityLabel ?? label}
        disabled={cell.isDisabled}
        isRepeatable={isRepeatable}
        onPress={cell.onPress}
        style={styles.cell}
      >
        <View
          style={[
            styles.marker,
            { minWidth: markerWidth },
            cell.isCurrent && { borderColor: primary },
            isSelected && { backgroundColor: primary },
          ]}
        >
          <Text
            maxFontSizeMultiplier={MAX_PICKER_FONT_SCALE}
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isSelected ? 'onPrimary' : 'text'}
          >
            {label}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={style}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
