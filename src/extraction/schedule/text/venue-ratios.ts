import type { Segment } from './segments';
import type { TextValue } from '../../assemble-event';

/** A position with one certain venue, and venue words in this fraction of the entries, is a column of venues. */
const MIN_VENUE_COLUMN_SUPPORT = 0.65;
const MIN_VENUE_COLUMN_RATIO = 0.75;

function getVenueRatio(likelihoods: readonly number[], entryCount: number): number {
  let sum = 0;
  let positiveCount = 0;
  for (const likelihood of likelihoods) {
    sum += likelihood;
    if (likelihood > 0) positiveCount++;
  }
  const mean = sum / Math.max(likelihoods.length, entryCount / 2);
  const isVenueColumn = positiveCount >= MIN_VENUE_COLUMN_SUPPORT * entryCount && likelihoods.includes(1);
  return isVenueColumn ? Math.max(mean, MIN_VENUE_COLUMN_RATIO) : mean;
}

/**
 * Returns, for each position among an entry's names, the mean venue likelihood over the entries that have it. An
 * address counts as a last name, which lets a town that the grammar does not recognize follow those that it does.
 */
export function getVenueRatios(entries: readonly { names: Segment[]; address: TextValue | null }[]): number[] {
  const columns: number[][] = [];
  for (const { names, address } of entries) {
    names.forEach((name, index) => (columns[index] ??= []).push(name.venueLikelihood));
    if (address) (columns[names.length] ??= []).push(1);
  }
  return columns.map((likelihoods) => getVenueRatio(likelihoods, entries.length));
}
