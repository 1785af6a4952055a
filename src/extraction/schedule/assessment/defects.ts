import type { ReasonCode } from '../../../domain/field-evidence';
import type { ResolvedTiming } from '../../resolution/describe-timing';
import { hasFeature, type Score } from '../../scoring';
import type { EntryText } from '../text/describe-entries';

/** Evidence that a layout was misread. An entry whose defects and those of its page add up to 1 is flagged. */
const DEFECT_WEIGHTS = {
  /** The entry has the remainder of a date or a time outside its spans. */
  unparsedEntryTiming: 1,
  /** The entry has a second day, and so probably the text of a second event. */
  secondDay: 0.8,
  /** Times on separate lines, read as showings, can be a start and an end. */
  stackedTimes: 0.9,
  /** Most ranges of days have no hours. */
  timedRange: 0.9,
  inheritedTime: 0.25,
  /** The entry lasts all day, although the page prints a time. */
  missingTime: 0.8,

  /** The entry lacks what others have. Each weight multiplies the fraction of the entries that have it. */
  missingOwnTime: 0.8,
  missingEnd: 1.4,
  missingTitle: 1.2,
  missingDate: 1.5,
  implausibleTime: 1.5,

  outOfOrder: 1,
  /** Two entries overlap at one venue, or an all-day entry has the title of another on its day. */
  conflict: 1.4,
  /** Two entries share a day, where most have their own. */
  repeatedDay: 0.5,

  /** The defects of the page, divided by the entry count. The first four count per line that no entry uses. */
  unusedDay: 1.5,
  unusedTime: 2,
  unparsedTiming: 3,
  unusedNumber: 0.7,
  /** A few sessions on one day can be the running order of one event. */
  runningOrder: 2,

  /** The entries have only weekdays, and none uses the date that the page prints. */
  unusedPeriod: 0.5,
  /** Multiplies the mean score of the entries. */
  irregularEntries: 1,
};

export type Defects = Score<keyof typeof DEFECT_WEIGHTS>;

export interface AssessedEntry {
  text: EntryText;
  timings: ResolvedTiming[];
  /** The first of `timings`. */
  timing: ResolvedTiming;
  defects: Defects;
}

export function createDefects(): Defects {
  return { weights: DEFECT_WEIGHTS, score: 0, features: [] };
}

/** Returns the reason that tells the user what to check in an entry with `defects`. */
export function selectReasonCode(defects: Defects): ReasonCode {
  if (hasFeature(defects, 'missingTime')) return 'time-missing';
  return hasFeature(defects, 'unparsedEntryTiming') ? 'text-repaired' : 'layout-ambiguous';
}
