import { confirmLatentCell, type LatentCell, type Replacement } from './latent-cell';
import { getTokenText } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { findLineAbove } from '../../layout/neighbors';
import { GROUP_LABELS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasDay, hasTime } from '../cells/cell';
import { countMatches } from '../collections';
import { hasColumnPeer } from '../records/peers';

/** The first hour of a working day. */
const START_HOURS = { min: 6, max: 12 };
/** The earliest end of a shift that starts in the afternoon. */
const MIN_EVENING_HOUR = 8;
const MIN_CLOCK_RANGES_PER_BARE_RANGE = 3;

function endsWithBareRange({ cell: { tokens }, span }: LatentCell): boolean {
  return (
    span.kind === 'timeRange' &&
    span.endIndex === tokens.length &&
    !GROUP_LABELS.has(getTokenText(tokens, span.startIndex - 1))
  );
}

function isWorkingHours({ span }: LatentCell): boolean {
  if (span.kind !== 'timeRange') return false;
  const { start, end } = span.value;
  return start.hour <= START_HOURS.max && (start.hour >= START_HOURS.min || (end?.hour ?? 0) >= MIN_EVENING_HOUR);
}

function followsDay({ cell, index, span }: LatentCell, cells: readonly Cell[]): boolean {
  if (span.startIndex > 0) return false;
  const previous = cells[index - 1];
  if (previous && hasDay(previous) && isSameRow(previous, cell)) return true;
  const above = findLineAbove(cells, index);
  return above !== undefined && hasDay(above);
}

/** Reads "9-5" as hours where it follows each of several days, or where it is set like other hours. */
export function confirmBareHours(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  const ranges = latentCells.filter(endsWithBareRange);
  const workingHours = ranges.filter(isWorkingHours);
  if (workingHours.length === 0) return [];
  const dayRanges = ranges.filter((range) => followsDay(range, cells));
  const timeCells = cells.filter(hasTime);
  if (countMatches(dayRanges, isWorkingHours) > Math.max(1, timeCells.length)) return dayRanges.map(confirmLatentCell);
  const clockRanges = timeCells.filter((cell) => cell.timeSpans[0]?.kind === 'timeRange' && !hasDay(cell));
  if (clockRanges.length < MIN_CLOCK_RANGES_PER_BARE_RANGE * workingHours.length) return [];
  return workingHours.map(confirmLatentCell).filter(([, cell]) => hasColumnPeer(cell, clockRanges));
}
