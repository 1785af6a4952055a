import type { DraftField } from '../../domain/field-evidence';
import type { TextBlock } from '../../domain/source-document';
import { extractFlyerEvents } from '../flyer/extract-flyer-events';
import { extractScheduleEvents } from '../schedule/extract-schedule-events';
import { extractScreenshotEvents } from '../screenshot/extract-screenshot-events';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { mapToSourceSpans } from './join-lines';
import { normalizeDocument } from './normalize-document';
import type { Page } from './page';

/** Returns `null` when `page` does not have the layout that the strategy reads. */
type LayoutStrategy = (page: Page, context: ExtractionContext) => ExtractedEvent[] | null;

/** Ordered from the most specific layout to the most general. */
const LAYOUT_STRATEGIES: LayoutStrategy[] = [extractScreenshotEvents, extractScheduleEvents, extractFlyerEvents];

/** Returns the events of the first strategy that recognizes the page. */
export function extractPhotoEvents(blocks: TextBlock[], context: ExtractionContext): ExtractedEvent[] {
  const page = normalizeDocument(blocks);
  for (const extractLayoutEvents of LAYOUT_STRATEGIES) {
    const events = extractLayoutEvents(page, context);
    if (events !== null) return restoreSourceSpans(events, page);
  }
  return [];
}

/** Replaces, in place, each span of a joined line with the spans of the lines that it was joined from. */
function restoreSourceSpans(events: ExtractedEvent[], { sourceMap }: Page): ExtractedEvent[] {
  if (sourceMap.size === 0) return events;
  for (const { fields } of events) {
    for (const name in fields) {
      const field = fields[name as DraftField];
      field.spans = mapToSourceSpans(sourceMap, field.spans);
    }
  }
  return events;
}
