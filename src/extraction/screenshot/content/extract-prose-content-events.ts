import type { Content } from './content';
import { extractListEvents } from './extract-list-events';
import { readEventName } from './read-event-name';
import { isLowercaseWord } from '../../annotation/line-text';
import { isDaySpan, isTimeSpan } from '../../grammar/span';
import { getWidth } from '../../layout/geometry';
import type { PageLine } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import type { ExtractedEvent } from '../../types';
import { extractConversationEvents } from '../conversation/extract-conversation-events';
import { findField } from '../screen/labelled-fields';
import { countRole } from '../screen/screen';
import { getMaxWidth, groupTextBlocks, isSentence, splitParagraphs } from '../screen/text-blocks';
import { hasDay } from '../screen/timestamps';
import { isHeading } from '../screen/type-size';

/** Multiple of the median text height that a line can fill before it wraps. */
const MIN_TEXT_WIDTH = 16;

/** Groups the lines of `content` where their text wraps. */
function listParagraphs({ screen, lines }: Content): PageLine[][] {
  const { bounds, medianTextHeight } = screen.page;
  const maxWidth = Math.max(getMaxWidth(screen.lines), Math.min(getWidth(bounds), MIN_TEXT_WIDTH * medianTextHeight));
  return groupTextBlocks(screen.page, lines).flatMap((block) => splitParagraphs(block, maxWidth));
}

/** A line that starts with its day and has no sentence before, on or after it. */
function isDisplayedDay({ spans }: PageLine, index: number, lines: readonly PageLine[]): boolean {
  const span = spans[0];
  return span?.startIndex === 0 && isDaySpan(span) && index > 0 && !isSentence(lines.slice(index - 1, index + 2));
}

/** "Projects are due Monday at 9." */
function isShortSentence(paragraph: readonly PageLine[]): boolean {
  return isLowercaseWord(paragraph[0]?.tokens[1]) && (paragraph[paragraph.length - 1] as PageLine).text.endsWith('.');
}

/** An event page can add a remark to its date and time: "(your local time)". */
function isTimingLine({ spans: [day, time] }: PageLine, index: number, lines: readonly PageLine[]): boolean {
  if (day?.startIndex !== 0 || !time || !isDaySpan(day) || !isTimeSpan(time)) return false;
  return index === 0 || !isSentence([lines[index - 1] as PageLine]);
}

/** Reads an email or a post that states its days in sentences. Returns `null` when a day has a line of its own. */
export function extractProseContentEvents(content: Content, reference: Reference): ExtractedEvent[] | null {
  const { screen, lines, fields, isEmail, subject, sentDay } = content;
  const { page, roles } = screen;
  if (lines.some(isDisplayedDay)) return null;
  if (!isEmail && countRole(screen, 'appControl') > 0 && lines.some(isTimingLine)) return null;
  const hasHeading = lines.some((line) => isHeading(line, page) && !roles.has(line.lineIndex));
  if ((hasHeading && !isEmail && sentDay === null && countRole(screen, 'courtesy') === 0) || findField(fields, 'start'))
    return null;
  const paragraphs = listParagraphs(content);
  const datedParagraphs = paragraphs.filter((paragraph) => paragraph[0] !== subject && paragraph.some(hasDay));
  if (!datedParagraphs.every((paragraph) => isSentence(paragraph) || (isEmail && isShortSentence(paragraph))))
    return null;
  const isLetter = isEmail || countRole(screen, 'signOff') + countRole(screen, 'confirmation') > 0;
  const listEvents = isLetter ? null : extractListEvents(content);
  if (listEvents) return listEvents;
  const messages = [{ paragraphs, sentDay, senderName: null, isOutgoing: false }];
  const subjectName = subject && readEventName(subject, 'subject');
  return extractConversationEvents({ page, messages, contact: null, subject: subjectName }, reference);
}
