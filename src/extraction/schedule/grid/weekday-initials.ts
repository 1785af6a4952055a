import { HORIZONTAL_AXIS } from './axis';
import { createDayHeader } from './restore-days';
import { getCenterX } from '../../layout/geometry';
import { WEEKDAY_INITIALS } from '../../locales/en/schedule/column-headers';
import type { Cell } from '../cells/cell';

const MIN_INITIAL_COUNT = 4;

function isInitial({ text, tokens }: Cell): boolean {
  return text.length <= 2 && tokens[0]?.kind === 'word';
}

/** Reads an evenly spaced "M T W T F" as column headers, restoring the initials that OCR has missed between others. */
export function parseWeekdayInitials(row: readonly Cell[]): Cell[] | null {
  if (row.length < MIN_INITIAL_COUNT || !(isInitial(row[1] as Cell) || isInitial(row[2] as Cell))) return null;
  const initials = row.filter(isInitial);
  const first = initials[0];
  if (!first || initials.length < Math.max(MIN_INITIAL_COUNT, row.length - 1)) return null;
  const offsets = initials.map((cell) => getCenterX(cell) - getCenterX(first));
  const columnWidth = Math.min(...offsets.slice(1).map((offset, index) => offset - (offsets[index] ?? 0)));
  const columnIndexes = offsets.map((offset) => Math.round(offset / columnWidth));
  const columnCount = Math.max(...columnIndexes) + 1;
  const firstWeekdayIndex = WEEKDAY_INITIALS.findIndex((_initial, weekdayIndex) =>
    initials.every(
      (cell, index) =>
        cell.text[0]?.toLowerCase() ===
        WEEKDAY_INITIALS[(weekdayIndex + (columnIndexes[index] ?? 0)) % WEEKDAY_INITIALS.length],
    ),
  );
  if (firstWeekdayIndex < 0 || columnCount > WEEKDAY_INITIALS.length) return null;
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const cell = initials[columnIndexes.indexOf(columnIndex)];
    return createDayHeader(
      cell ?? HORIZONTAL_AXIS.moveCell(first, columnIndex * columnWidth),
      firstWeekdayIndex,
      columnIndex,
    );
  });
}
