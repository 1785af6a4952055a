import { compareEntries } from './compare-entries';
import { type AssessedEntry, createDefects, selectReasonCode } from './defects';
import { scoreEntries } from './score-entries';
import { scorePage } from './score-page';
import { flagField } from '../../extracted-field';
import { addFeature } from '../../scoring';
import type { Schedule } from '../schedule-entry';
import type { SharedTiming } from '../timing/shared-timing';

const MIN_FLAGGED_SCORE = 1;

/** Flags, in place, the start of each entry whose reading explains the page poorly. The defects join its trace. */
export function flagMisreadEntries(
  resolvedEntries: readonly Pick<AssessedEntry, 'text' | 'timings'>[],
  schedule: Schedule,
  sharedTiming: SharedTiming,
): void {
  const entries: AssessedEntry[] = [];
  for (const { text, timings } of resolvedEntries)
    if (timings[0]) entries.push({ text, timings, timing: timings[0], defects: createDefects() });
  scoreEntries(entries, schedule);
  if (!sharedTiming.isRoster) compareEntries(entries, schedule.layout);
  const pageDefects = scorePage(schedule, sharedTiming);
  let totalScore = 0;
  for (const { defects } of entries) totalScore += defects.score;
  if (totalScore > 0) addFeature(pageDefects, 'irregularEntries', totalScore / entries.length);
  let pageFeatures: string[] | undefined;
  for (const { defects, timings } of entries) {
    if (defects.score + pageDefects.score < MIN_FLAGGED_SCORE) continue;
    pageFeatures ??= [...new Set(pageDefects.features)];
    for (const { fields } of timings) {
      fields.start = flagField(fields.start, { code: selectReasonCode(defects) });
      fields.start.trace.push(...defects.features, ...pageFeatures);
    }
  }
}
