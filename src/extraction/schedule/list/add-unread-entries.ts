import { readBlocks } from './read-blocks';
import { hasDate } from '../cells/cell';
import { listSharedCells, type Schedule } from '../schedule-entry';
import { getFirstDayKey } from '../timing/day-spans';

/** Adds to `schedule` each displayed date that no entry has and that has a time beside it: a card set differently. */
export function addUnreadEntries(schedule: Schedule): Schedule {
  if (schedule.entries.some((entry) => entry.anchor.role !== null || !hasDate(entry))) return schedule;
  const blocks = readBlocks(schedule.sharedCells).filter(({ anchor }) => !anchor.isProse);
  if (blocks.length === 0) return schedule;
  const dayKeys = new Set(schedule.entries.map(getFirstDayKey));
  const addedEntries = blocks.filter((block) => !dayKeys.has(getFirstDayKey(block)));
  const entries = schedule.entries.slice();
  for (const entry of addedEntries) {
    const nextIndex = entries.findIndex(({ anchor }) => anchor.top > entry.anchor.top);
    entries.splice(nextIndex < 0 ? entries.length : nextIndex, 0, entry);
  }
  return { ...schedule, entries, sharedCells: listSharedCells(schedule.sharedCells, addedEntries) };
}
