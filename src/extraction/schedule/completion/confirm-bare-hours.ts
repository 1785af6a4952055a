import type { LatentCell, Replacement } from './latent-cell';
import { confirmSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { GROUP_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, createCell, hasDay, hasTime } from '../cells/cell';
import { hasColumnPeer } from '../records/peers';

/** The first hour of a working day. */
const START_HOURS = { min: 6, max: 12 };
const MIN_CLOCK_RANGES_PER_BARE_RANGE = 3;

function endsWithBareRange({ cell: { tokens }, span }: LatentCell): boolean {
  if (span.kind !== 'timeRange' || span.endIndex < tokens.length) return false;
  const { hour } = span.value.start;
  return (
    hour >= START_HOURS.min && hour <= START_HOURS.max && !GROUP_LABELS.has(getTokenText(tokens, span.startIndex - 1))
  );
}

/** Reads "9-5" as hours where several days each have such a range beside them, or where it is set like other hours. */
export function confirmBareHours(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  const ranges = latentCells.filter(endsWithBareRange);
  if (ranges.length === 0) return [];
  const confirmRange = ({ cell, span }: LatentCell): Replacement => [
    cell,
    createCell({ ...cell, spans: [confirmSpan(span)] }),
  ];
  const rangesBesideDays = ranges.filter(({ cell, index, span }) => {
    const day = cells[index - 1];
    return span.startIndex === 0 && day && hasDay(day) && isSameRow(day, cell);
  });
  const timeCells = cells.filter(hasTime);
  if (rangesBesideDays.length > Math.max(1, timeCells.length)) return rangesBesideDays.map(confirmRange);
  const clockRanges = timeCells.filter((cell) => cell.timeSpans[0]?.kind === 'timeRange' && !hasDay(cell));
  if (clockRanges.length < MIN_CLOCK_RANGES_PER_BARE_RANGE * ranges.length) return [];
  return ranges.map(confirmRange).filter(([, cell]) => hasColumnPeer(cell, clockRanges));
}
