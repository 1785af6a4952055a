import type { TextLine } from '../../src/domain/source-document';
import { extractPhotoEvents } from '../../src/extraction/layout/extract-photo-events';
import type { ExtractedEvent } from '../../src/extraction/types';

/** The reference date is a Monday. */
export const SCREENSHOT_CONTEXT = {
  now: '2027-03-08T15:00',
  timeZone: 'America/New_York',
  locale: 'en-US',
  defaultDurationMinutes: 60,
};
export const STATUS_BAR = '3:00 || 5G 84%';

const SCREEN_WIDTH = 700;
const BUBBLE_WIDTH = 500;
const DEFAULT_TEXT_HEIGHT = 32;
const CHARACTER_WIDTH_RATIO = 0.46;
const LINE_PITCH_RATIO = 1.25;
const ROW_GAP = 30;

function wrapText(text: string, maxLength: number): string[] {
  return text.split('\n').flatMap((part) => part.match(new RegExp(`\\S.{0,${maxLength - 1}}(?= |$)|\\S+`, 'g')) ?? []);
}

/** `position` is 0 for the left margin, 0.5 for the center and 1 for the right margin. */
function typesetCell(cell: string, top: number, position: number, maxWidth: number): TextLine[] {
  const height = Number(/^\[(\d+)\] /.exec(cell)?.[1] ?? DEFAULT_TEXT_HEIGHT);
  const characterWidth = CHARACTER_WIDTH_RATIO * height;
  const texts = wrapText(cell.replace(/^\[\d+\] /, ''), Math.floor(maxWidth / characterWidth));
  const left = position * (SCREEN_WIDTH - characterWidth * Math.max(...texts.map((text) => text.length)));
  return texts.map((text, index) => ({
    text,
    frame: { left, top: top + index * LINE_PITCH_RATIO * height, width: characterWidth * text.length, height },
  }));
}

/**
 * Returns OCR lines for `rows`. '< ' starts a received bubble, '> ' a sent bubble and '= ' a centered row. '[50] ' sets
 * the text height, ' || ' separates columns, and long text wraps.
 */
export function typesetScreenshot(rows: string[]): TextLine[] {
  let top = 0;
  return rows.flatMap((row) => {
    const marker = /^[<=>] /.exec(row)?.[0] ?? '';
    const cells = row.slice(marker.length).split(' || ');
    const maxWidth = marker === '< ' || marker === '> ' ? BUBBLE_WIDTH : SCREEN_WIDTH;
    const lines = cells.flatMap((cell, index) => {
      const position = { '= ': 0.5, '> ': 1 }[marker] ?? index / Math.max(1, cells.length - 1);
      return typesetCell(cell, top, position, maxWidth);
    });
    top = ROW_GAP + Math.max(top, ...lines.map(({ frame }) => (frame ? frame.top + frame.height : 0)));
    return lines;
  });
}

export function extractScreenshotRows(rows: string[]): ExtractedEvent[] {
  return extractPhotoEvents([{ text: '', lines: typesetScreenshot(rows) }], SCREENSHOT_CONTEXT);
}

/** Returns the events in today's `messages` of a chat with Sam. */
export function extractChatMessages(messages: string[]): ExtractedEvent[] {
  return extractScreenshotRows([STATUS_BAR, '= Sam', '= [26] Today 9:12 AM', ...messages, 'iMessage']);
}
