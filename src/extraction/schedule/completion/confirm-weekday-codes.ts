import type { LatentCell, Replacement } from './latent-cell';
import { type Cell, createTimingCell, findTimeBeside } from '../cells/cell';
import { isCourseCode } from '../text/segments/word-classes';

/** Reads "R" as a weekday where hours follow it. */
export function confirmWeekdayCodes(latentCells: readonly LatentCell[], cells: readonly Cell[]): Replacement[] {
  const codes = latentCells.filter(
    ({ cell, index, span }) => span.kind === 'weekdays' && cell.tokens.length === 1 && findTimeBeside(cells, index),
  );
  // The legend of a roster also puts hours after a letter, but its page has no other weekday codes and no courses.
  if (codes.length === 0 || !cells.some((cell) => cell.daySpans[0]?.kind === 'weekdays' || isCourseCode(cell.tokens)))
    return [];
  return codes.map(({ cell }) => [cell, createTimingCell(cell)]);
}
