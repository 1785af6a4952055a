import { hasUnroundedClock, isTimestampOf, removeTrailingClock } from './bubble-timestamps';
import type { ChatLayout } from './chat-layout';
import { findChatLayout, isOutgoing } from './is-chat';
import { isSenderHeader, isSenderLabel, readName } from './senders';
import { getLineSpan } from '../../annotation/line-text';
import { findSpan, isTemporalSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import type { ExtractedEvent } from '../../types';
import type { Message } from '../conversation/conversation';
import { extractConversationEvents } from '../conversation/extract-conversation-events';
import type { Screen } from '../screen/screen';
import { getMaxWidth, groupTextBlocks, splitParagraphs } from '../screen/text-blocks';
import { resolveSentDay } from '../screen/timestamps';
import { isContentWord } from '../screen/token-kinds';

/** Multiple of the median text height, from the top of the status bar. */
const MAX_TITLE_BAR_DEPTH = 6;

function listTitleBarLines({ page, hasStatusBar }: Screen, { textLines, separators }: ChatLayout): PageLine[] {
  if (!hasStatusBar) return [];
  const maxTop = Math.min(
    page.bounds.top + MAX_TITLE_BAR_DEPTH * page.medianTextHeight,
    separators[0]?.top ?? Infinity,
  );
  const index = textLines.findIndex(({ tokens }) => tokens.some(isContentWord));
  const line = textLines[index];
  if (line && line.top < maxTop && !line.spans.some(isTemporalSpan)) return textLines.slice(0, index + 1);
  return textLines.slice(0, Math.max(0, index)).filter(({ top }) => top < maxTop);
}

/** OCR joins a bubble's timestamp to its last line when the two are close. */
function removeInlineTimestamp(bubble: PageLine[], { timestamps, hasBubbleTimestamps }: ChatLayout): PageLine[] {
  const lastLine = bubble[bubble.length - 1];
  if (!lastLine || !(hasBubbleTimestamps || hasUnroundedClock(lastLine))) return bubble;
  const timestamp = timestamps.get(lastLine);
  const isInline = !timestamp || !isTimestampOf(timestamp, lastLine);
  // Closely stacked bubbles of one sender form one block.
  return bubble.map((line) => {
    const hasTimestamp = line === lastLine ? isInline : hasBubbleTimestamps && hasUnroundedClock(line);
    return hasTimestamp ? removeTrailingClock(line) : line;
  });
}

function readMessages(screen: Screen, layout: ChatLayout, lines: PageLine[], reference: Reference): Message[] {
  const { separators, hasSenderHeaders } = layout;
  const maxWidth = getMaxWidth(lines);
  let separatorCount = 0;
  let sentDay: number | null = null;
  return groupTextBlocks(screen.page, lines, hasSenderHeaders ? isSenderHeader : undefined).map((bubble) => {
    const firstLine = bubble[0] as PageLine;
    const secondLine = bubble[1];
    for (let next = separators[separatorCount]; next && next.top < firstLine.top; next = separators[++separatorCount])
      sentDay = resolveSentDay(next.spans, reference);
    const hasHeader = hasSenderHeaders && isSenderHeader(firstLine);
    const hasSender = hasHeader || (secondLine !== undefined && isSenderLabel(firstLine, secondLine));
    if (hasHeader && findSpan(firstLine.spans, 'date')) sentDay = resolveSentDay(firstLine.spans, reference);
    const textLines = hasSender ? bubble.slice(1) : bubble;
    return {
      paragraphs: splitParagraphs(hasHeader ? textLines : removeInlineTimestamp(textLines, layout), maxWidth),
      sentDay,
      senderName: hasSender ? readName(firstLine) : null,
      isOutgoing: isOutgoing(firstLine, screen),
    };
  });
}

/** Returns the plans that a chat agrees on, or `null` when `screen` is no chat. */
export function extractChatEvents(screen: Screen, reference: Reference): ExtractedEvent[] | null {
  const layout = findChatLayout(screen);
  if (layout === null) return null;
  const titleBarLines = listTitleBarLines(screen, layout);
  const contactLine = titleBarLines[titleBarLines.length - 1];
  const contactName = contactLine && readName(contactLine);
  const messages = readMessages(screen, layout, layout.textLines.slice(titleBarLines.length), reference);
  const contact = contactName ? { text: contactName, spans: [getLineSpan(contactLine)], trace: ['contact'] } : null;
  return extractConversationEvents({ page: screen.page, messages, contact, subject: null }, reference);
}
