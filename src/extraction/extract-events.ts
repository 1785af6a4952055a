import { extractPhotoEvents } from './layout/extract-photo-events';
import { extractTableEvents } from './table/extract-table-events';
import { extractTextEvents } from './text/extract-text-events';
import type { ExtractionContext, ExtractionResult } from './types';
import { MAX_TEXT_LENGTH } from '../domain/limits';
import { listDocumentLines, type SourceDocument } from '../domain/source-document';
import { extractHeadedListEvents } from './table/extract-headed-list-events';

function getTextLength(document: SourceDocument): number {
  if (document.source !== 'photo') return document.text.length;
  let textLength = 0;
  for (const block of document.blocks) {
    for (const line of block.lines) textLength += line.text.length;
  }
  return textLength;
}

/** Returns the events that `document` describes. It is pure, and linear in the length of the text. */
export function extractEvents(document: SourceDocument, context: ExtractionContext): ExtractionResult {
  const textLength = getTextLength(document);
  if (textLength > MAX_TEXT_LENGTH) return { status: 'text-too-long', textLength };
  if (document.source === 'photo') return { status: 'extracted', events: extractPhotoEvents(document.blocks, context) };
  const lines = listDocumentLines(document);
  const events =
    extractTableEvents(lines, context) ?? extractHeadedListEvents(lines, context) ?? extractTextEvents(lines, context);
  return { status: 'extracted', events };
}
