import { flagField } from '../extracted-field';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { extractChatEvents } from './chat/extract-chat-events';
import { readContent } from './content/content';
import { extractProseContentEvents } from './content/extract-prose-content-events';
import { isNonEventScreen } from './content/is-non-event-screen';
import { extractDetailEvents } from './details/extract-detail-events';
import { readScreen, type Screen } from './screen/screen';
import { extractTicketStubEvents } from './ticket/extract-ticket-stub-events';
import { extractTravelEvents } from './travel/extract-travel-events';
import type { Page } from '../layout/page';
import { parseEpochDay } from '../resolution/calendar-math';
import { createReference, type Reference } from '../resolution/reference';
import { extractListEvents } from './content/extract-list-events';

function extractContentEvents(screen: Screen, reference: Reference): ExtractedEvent[] {
  if (isNonEventScreen(screen, reference)) return [];
  const content = readContent(screen, reference);
  if (content.isCancelled) return extractListEvents(content) ?? [];
  return extractTravelEvents(content) ?? extractProseContentEvents(content, reference) ?? extractDetailEvents(content);
}

function extractScreenEvents(screen: Screen, reference: Reference): ExtractedEvent[] | null {
  const chatEvents = extractChatEvents(screen, reference);
  if (chatEvents || !screen.isConfirmed) return chatEvents;
  return extractTicketStubEvents(screen, reference) ?? extractContentEvents(screen, reference);
}

/** Returns the events in a chat, an email, an event page, a booking or a ticket, or `null` for any other page. */
export function extractScreenshotEvents(page: Page, context: ExtractionContext): ExtractedEvent[] | null {
  const screen = readScreen(page, context);
  if (screen === null) return null;
  const reference = createReference(context);
  const events = extractScreenEvents(screen, reference);
  // The resolver compares an event with the sent date, which can be earlier than the reference date.
  for (const { end, recurrence, fields } of events ?? []) {
    if (recurrence === null && parseEpochDay(end) < reference.today)
      fields.start = flagField(fields.start, { code: 'date-past' });
  }
  return events;
}
