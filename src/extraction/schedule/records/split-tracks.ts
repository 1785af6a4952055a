import type { CellRecord } from './group-records';
import { groupColumns } from '../../layout/grouping';
import { getVenueLikelihood } from '../text/venue-likelihood';

/** A time, and two titles with their rooms. */
const MIN_CELL_COUNT = 5;

/** Divides a time slot whose columns each have a title and a room into its parallel sessions. */
export function splitTracks(record: CellRecord): CellRecord[] {
  const { anchor, cells } = record;
  if (cells.length < MIN_CELL_COUNT) return [record];
  const tracks = groupColumns(cells.filter((cell) => cell.left > anchor.right && cell.role === null));
  const hasTracks =
    tracks.length > 1 &&
    tracks.every((track) =>
      track.slice(1).some((cell) => cell.phrases.some((phrase) => getVenueLikelihood(phrase) > 0.5)),
    );
  return hasTracks ? tracks.map((track) => ({ ...record, cells: [anchor, ...track] })) : [record];
}
