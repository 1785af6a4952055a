import { typesetFlyer } from './typeset-flyer';
import type { TextBlock } from '../../src/domain/source-document';
import { extractFlyerEvents } from '../../src/extraction/flyer/extract-flyer-events';
import { normalizeDocument } from '../../src/extraction/layout/normalize-document';
import type { ExtractedEvent } from '../../src/extraction/types';

const CONTEXT = { now: '2027-03-01T10:00', timeZone: 'America/New_York', locale: 'en-US', defaultDurationMinutes: 60 };

export const TITLE = ['[110] Spring Gala', ''];
export const TIMING = ['', 'March 20, 7-9pm'];

export function extractBlocks(blocks: TextBlock[]): ExtractedEvent[] {
  return extractFlyerEvents(normalizeDocument(blocks), CONTEXT);
}

/** `rows` have the syntax of `typesetFlyer`. */
export function extractRows(rows: string[]): ExtractedEvent[] {
  return extractBlocks(typesetFlyer(rows));
}
