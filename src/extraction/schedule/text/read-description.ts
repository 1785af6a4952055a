import type { EntryText } from './describe-entries';
import { hasTextCue } from './has-text-cue';
import { CUES } from '../../annotation/cues';
import { joinLines } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { extractProseEvents } from '../../text/extract-text-events';
import type { ExtractionContext } from '../../types';

/** Takes the title and venue of an entry that has only sentences from those sentences, if they name an event. */
export function readDescription(page: Page, text: EntryText, context: ExtractionContext): EntryText {
  const { entry, names } = text;
  if (names.length > 0 || !entry.cells.some((cell) => cell.isProse)) return text;
  const event = extractProseEvents(joinLines(page, entry.cells), context, { isPhoto: true })[0];
  if (!event || !hasTextCue(event.title, CUES.eventNoun)) return text;
  const { title, locationName, fields } = event;
  return {
    ...text,
    title: { ...fields.title, text: title },
    locationName: locationName ? { ...fields.locationName, text: locationName } : null,
  };
}
