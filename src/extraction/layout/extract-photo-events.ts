import type { TextBlock } from '../../domain/source-document';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { normalizeDocument } from './normalize-document';
import type { Page } from './page';

/** Returns `null` when `page` does not have the layout that the strategy reads. */
type LayoutStrategy = (page: Page, context: ExtractionContext) => ExtractedEvent[] | null;

/** Ordered from the most specific layout to the most general. */
const LAYOUT_STRATEGIES: LayoutStrategy[] = [];

/** Returns the events of the first strategy that recognizes the page. */
export function extractPhotoEvents(blocks: TextBlock[], context: ExtractionContext): ExtractedEvent[] {
  const page = normalizeDocument(blocks);
  for (const extractLayoutEvents of LAYOUT_STRATEGIES) {
    const events = extractLayoutEvents(page, context);
    if (events !== null) return events;
  }
  return [];
}
