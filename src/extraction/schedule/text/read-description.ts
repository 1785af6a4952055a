import type { EntryText } from './describe-entries';
import { CUES } from '../../annotation/cues';
import { containsCue } from '../../annotation/match-cues';
import { tokenizeLine } from '../../grammar/tokenize-line';
import { joinLines } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { extractProseEvents } from '../../text/extract-text-events';
import type { ExtractionContext } from '../../types';

/** Takes the title and venue of an entry that has only sentences from those sentences, if they name an event. */
export function readDescription(page: Page, text: EntryText, context: ExtractionContext): EntryText {
  const { entry, names } = text;
  if (names.length > 0 || !entry.cells.some((cell) => cell.isProse)) return text;
  const event = extractProseEvents(joinLines(page, entry.cells), context, { isPhoto: true })[0];
  if (!event || !containsCue(tokenizeLine(event.title), CUES.eventNoun)) return text;
  const { title, locationName, fields } = event;
  return {
    ...text,
    title: { ...fields.title, text: title },
    locationName: locationName ? { ...fields.locationName, text: locationName } : null,
  };
}
