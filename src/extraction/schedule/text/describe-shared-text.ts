import { CUES, hasCue } from '../../annotation/cues';
import { hasRoom } from '../../annotation/rooms';
import type { TextValue } from '../../assemble-event';
import { describeFlyer, type TextValues } from '../../flyer/describe-flyer';
import { createFlyer } from '../../flyer/flyer';
import type { Page } from '../../layout/page';
import { SHARED_DETAIL_WORDS } from '../../locales/en/schedule/heading-words';
import { type Cell, hasWord } from '../cells/cell';
import type { Schedule } from '../schedule-entry';

const MIN_LOWER_HEADING_HEIGHT_RATIO = 1.3;
const VENUE_CUES = CUES.venueNoun | CUES.venueLabel | CUES.onlineVenue;

/** A wrong shared venue spoils every event, so nearness to the entries is not enough evidence for one. */
function isSharedVenue({ spans, reason }: TextValue, sharedCells: readonly Cell[]): boolean {
  const cells = sharedCells.filter((cell) => spans?.some((span) => span.lineIndex === cell.lineIndex));
  if (cells.some((cell) => hasCue(cell, CUES.openingHours) || (cell.isProse && !hasWord(cell, SHARED_DETAIL_WORDS))))
    return false;
  return !reason || cells.some((cell) => hasCue(cell, VENUE_CUES) || cell.phrases.some(hasRoom));
}

/** Small print below the entries is a button or a footnote. */
function isHeading({ spans }: TextValue, sharedCells: readonly Cell[], anchor: Cell | undefined): boolean {
  const cell = sharedCells.find(({ lineIndex }) => lineIndex === spans?.[0]?.lineIndex);
  return (
    !cell || !anchor || cell.top < anchor.bottom || cell.textHeight > MIN_LOWER_HEADING_HEIGHT_RATIO * anchor.textHeight
  );
}

/** Reads the headings and footnotes as a flyer whose date stands where the first entry does. */
export function describeSharedText(page: Page, { entries, sharedCells }: Schedule): TextValues {
  const anchor = entries[0]?.anchor;
  const { title, locationName, address, notes } = describeFlyer(createFlyer(page, sharedCells), anchor ? [anchor] : []);
  return {
    title: title && isHeading(title, sharedCells, anchor) ? title : null,
    locationName: locationName && (address?.text || isSharedVenue(locationName, sharedCells)) ? locationName : null,
    address,
    notes,
  };
}
