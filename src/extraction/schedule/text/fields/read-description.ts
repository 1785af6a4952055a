import { CUES } from '../../../annotation/cues';
import { containsCue } from '../../../annotation/match-cues';
import type { TextValues } from '../../../flyer/describe-flyer';
import { tokenizeLine } from '../../../grammar/tokenize-line';
import { joinProseLines } from '../../../layout/join-lines';
import type { Page } from '../../../layout/page';
import { extractProseEvents } from '../../../text/extract-text-events';
import type { ExtractionContext } from '../../../types';
import type { ScoredEntry } from '../roles/score-roles';

/** Returns the title and venue of an entry that has only sentences, if they name an event. */
export function readDescription(
  page: Page,
  { entry, names }: ScoredEntry,
  context: ExtractionContext,
): TextValues | null {
  for (const { cell } of names) if (!cell.isProse) return null;
  if (!names.some(({ cues }) => cues & CUES.eventNoun)) return null;
  const event = extractProseEvents(joinProseLines(page, entry.cells), context, { isPhoto: true })[0];
  if (!event || !containsCue(tokenizeLine(event.title), CUES.eventNoun)) return null;
  const { title, locationName, fields } = event;
  return {
    title: { ...fields.title, text: title },
    locationName: locationName ? { ...fields.locationName, text: locationName } : null,
  };
}
