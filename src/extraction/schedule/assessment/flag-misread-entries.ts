import { type ResolvedEntry, scoreEntries } from './score-entries';
import { scorePage } from './score-page';
import { flagField } from '../../extracted-field';
import { addFeature } from '../../scoring';
import type { Schedule } from '../schedule-entry';
import type { SharedTiming } from '../timing/shared-timing';

const MIN_FLAGGED_SCORE = 1;

/** Flags, in place, the start of each entry whose reading explains the page poorly. The defects join its trace. */
export function flagMisreadEntries(
  entries: readonly ResolvedEntry[],
  schedule: Schedule,
  sharedTiming: SharedTiming,
): void {
  const entryDefects = scoreEntries(entries, schedule.layout);
  const pageDefects = scorePage(schedule, sharedTiming);
  const totalScore = entryDefects.reduce((sum, { score }) => sum + score, 0);
  if (totalScore > 0) addFeature(pageDefects, 'irregularEntries', totalScore / entries.length);
  const pageFeatures = [...new Set(pageDefects.features)];
  entryDefects.forEach(({ score, features }, index) => {
    if (score + pageDefects.score < MIN_FLAGGED_SCORE) return;
    for (const { fields } of entries[index]?.timings ?? []) {
      fields.start = flagField(fields.start, { code: 'layout-ambiguous' });
      fields.start.trace.push(...features, ...pageFeatures);
    }
  });
}
