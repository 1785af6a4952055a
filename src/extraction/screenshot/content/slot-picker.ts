import { isClockSpan } from '../../annotation/field-spans';
import type { PageLine } from '../../layout/page';
import { getRole, type Screen } from '../screen/screen';
import { hasDay } from '../screen/timestamps';

function isSlot({ tokens, spans }: PageLine): boolean {
  return spans.some((span) => isClockSpan(span) && span.endIndex - span.startIndex === tokens.length);
}

/** An itinerary also has two times in a row, but other text before its next pair. */
function isPickerRow(row: PageLine[], index: number, rows: PageLine[][]): boolean {
  return row.length > 1 && row.every(isSlot) && (row.length > 2 || rows[index + 1]?.every(isSlot) === true);
}

/** Returns the lines of `screen`, or only those of its confirmation dialog when rows of selectable times surround it. */
export function removeSlotPicker(screen: Screen): PageLine[] {
  const { lines, page } = screen;
  const heading = page.rows.some(isPickerRow) && lines.find((line) => getRole(screen, line) === 'confirmation');
  if (!heading) return lines;
  const slots = page.rows.map((row) => row.filter(isSlot)).flatMap((row) => (row.length > 1 ? row : []));
  const dialogLines = lines.filter((line) => line.top >= heading.top && !slots.includes(line));
  return dialogLines.some(hasDay) && dialogLines.some(({ spans }) => spans.some(isClockSpan)) ? dialogLines : lines;
}
