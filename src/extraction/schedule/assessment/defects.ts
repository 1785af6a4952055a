import type { Score } from '../../scoring';

/** Evidence that a layout was misread. An entry whose defects and those of its page add up to 1 is flagged. */
const DEFECT_WEIGHTS = {
  /** The entry lacks a time or a title that most entries have. Multiplies the fraction that have it. */
  missingTime: 1.1,
  missingTitle: 0.9,
  /** The entry contains a second date, and so probably the text of a second event. */
  secondDate: 0.8,
  unparsedEntryTiming: 1,
  excessLines: 0.5,
  outOfOrder: 1,
  /** The entry inherits a time from elsewhere on the page, while others state their own. Multiplies their fraction. */
  inheritedTime: 1.4,
  timeInProse: 0.4,
  sentenceTitle: 0.3,
  deadline: 0.4,

  /** The defects of the page: per line that no entry uses, divided by the entry count. */
  unusedDay: 3,
  unusedTime: 3,
  unparsedTiming: 5,
  unusedText: 0.4,
  /** Multiplies the mean score of the entries. */
  irregularEntries: 1.5,
};

export type Defects = Score<keyof typeof DEFECT_WEIGHTS>;

export function createDefects(): Defects {
  return { weights: DEFECT_WEIGHTS, score: 0, features: [] };
}
