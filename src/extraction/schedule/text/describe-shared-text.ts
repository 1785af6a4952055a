import type { TextValue } from '../../assemble-event';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import { describeFlyer, type TextValues } from '../../flyer/describe-lines';
import { createFlyer } from '../../flyer/flyer';
import type { Page } from '../../layout/page';
import { QUANTIFIERS } from '../../locales/en/schedule/schedule-words';
import { type Cell, hasWord } from '../cells/cell';
import type { Schedule } from '../schedule-entry';

const VENUE_CUES = CUES.venueNoun | CUES.venueLabel | CUES.onlineVenue;

/** A wrong shared venue spoils every event, so nearness to the entries is not enough evidence for one. */
function isSharedVenue({ spans, reason }: TextValue, sharedCells: readonly Cell[]): boolean {
  const cells = sharedCells.filter((cell) => spans?.some((span) => span.lineIndex === cell.lineIndex));
  if (cells.some((cell) => hasCue(cell, CUES.openingHours) || (cell.isProse && !hasWord(cell, QUANTIFIERS))))
    return false;
  return !reason || cells.some((cell) => hasCue(cell, VENUE_CUES));
}

/** Reads the headings and footnotes as a flyer whose date stands where the first entry does. */
export function describeSharedText(page: Page, { entries, sharedCells }: Schedule): TextValues {
  const values = describeFlyer(
    createFlyer(page, sharedCells),
    entries.slice(0, 1).map((entry) => entry.anchor),
  );
  const { locationName, address } = values;
  return !locationName || address?.text || isSharedVenue(locationName, sharedCells)
    ? values
    : { ...values, locationName: null };
}
