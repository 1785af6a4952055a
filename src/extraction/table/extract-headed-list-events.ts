import type { TextLine } from '../../domain/source-document';
import { parseTokens } from '../grammar/parse-line';
import { hasCategory, type Token } from '../grammar/token';
import { tokenizeLine } from '../grammar/tokenize-line';
import { extractPhotoEvents } from '../layout/extract-photo-events';
import type { ExtractedEvent, ExtractionContext } from '../types';

const MIN_ITEM_COUNT = 2;
const MAX_HEADING_TOKEN_COUNT = 8;

/** Returns the category of the token that starts each item under `tokens`, or `null` if they name no month or week. */
function findItemCategory(tokens: readonly Token[]): 'day' | 'weekday' | null {
  const [span, otherSpan] = tokens.length <= MAX_HEADING_TOKEN_COUNT ? parseTokens(tokens, 0) : [];
  if (span === undefined || otherSpan !== undefined) return null;
  if (span.kind === 'period') return span.startIndex === 0 && span.value.month !== null ? 'day' : null;
  return span.kind === 'dateRange' ? 'weekday' : null;
}

function isHeadedList(lines: readonly TextLine[]): boolean {
  let itemCategory: 'day' | 'weekday' | null = null;
  let itemCount = 0;
  for (const { text } of lines) {
    const tokens = tokenizeLine(text, false);
    const start = tokens.find(({ kind }) => kind !== 'symbol');
    const hasOwnMonth = tokens.some((token) => hasCategory(token, 'month') || hasCategory(token, 'numericDate'));
    if (itemCategory === null) itemCategory = findItemCategory(tokens);
    else if (hasCategory(start, itemCategory) && !hasOwnMonth && ++itemCount >= MIN_ITEM_COUNT) return true;
  }
  return false;
}

/**
 * Reads lines that a heading dates, as a photo of them would be read: day numbers under "January", or weekdays under
 * "Week of Jan 18". Returns `null` for any other text.
 */
export function extractHeadedListEvents(lines: TextLine[], context: ExtractionContext): ExtractedEvent[] | null {
  if (lines.length <= MIN_ITEM_COUNT || !isHeadedList(lines)) return null;
  const events = extractPhotoEvents([{ text: '', lines }], context);
  return events.length >= MIN_ITEM_COUNT ? events : null;
}
