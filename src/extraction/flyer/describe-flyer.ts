import { describeNotes } from './describe-notes';
import type { Flyer } from './flyer';
import type { AnnotatedLine } from '../annotation/annotated-line';
import { CUES, hasCue } from '../annotation/cues';
import type { EventValues } from '../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../extracted-field';
import { describeLocation } from './location/describe-location';
import { describeTitle } from './title/describe-title';
import { rankTitles } from './title/rank-titles';

export type TextValues = Pick<EventValues, 'title' | 'locationName' | 'address' | 'notes'>;

/** Selects the text fields of the event whose date and time are on `timingLines`. */
export function describeFlyer(flyer: Flyer, timingLines: readonly AnnotatedLine[]): TextValues {
  const titles = rankTitles(flyer, 1 + MAX_ALTERNATIVE_COUNT);
  const titleLines = titles[0]?.phrases.map(({ line }) => line) ?? [];
  // The provider that an appointment is named after is also its venue.
  const nonVenueLines = hasCue(flyer, CUES.appointment) ? [] : titleLines;
  const { locationName, address, lines } = describeLocation(flyer, timingLines, nonVenueLines);
  const usedLines = titleLines.concat(timingLines, lines);
  return {
    title: describeTitle(titles, flyer, lines),
    locationName,
    address,
    notes: describeNotes(flyer, usedLines),
  };
}
