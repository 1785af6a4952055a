import { hasDetachedClock, isClockLine, isTimeAnswer, isTimestampOf, isWrappedTime } from './bubble-timestamps';
import { joinSenderHeaders } from './senders';
import { isLowercaseWord } from '../../annotation/line-text';
import { hasSmallerFont } from '../../layout/font-size';
import { getCenterX, getHeight, getWidth } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import type { Page, PageLine } from '../../layout/page';
import { countRole, getRole, type Screen } from '../screen/screen';
import { findWidestLine, isNextLine } from '../screen/text-blocks';
import { isTimestampLine } from '../screen/timestamps';

/** The lines of a screen, classified as if it were a chat. */
export interface ChatLayout {
  /** The contact's name, the senders and the messages. */
  textLines: PageLine[];
  /** The centered dates between messages. */
  separators: PageLine[];
  /** For a text line, the timestamp that follows it on a line of its own. */
  timestamps: Map<PageLine, PageLine>;
  /** The app prints a time inside every bubble. */
  hasBubbleTimestamps: boolean;
  /** The app prints a name and a time above every message, and draws no bubbles. */
  hasSenderHeaders: boolean;
  hasComposer: boolean;
}

/** Fractions of the page's width and height. */
const MAX_SEPARATOR_OFFSET = 0.13;
const MIN_SEPARATOR_INDENT = 0.2;
const MIN_COMPOSER_TOP = 0.4;
const MAX_COMPOSER_INDENT = 0.5;
const MAX_ICON_LENGTH = 3;
const MIN_BUBBLE_TIMESTAMP_COUNT = 2;
const MIN_BUBBLE_TIMESTAMPS_PER_LINE = 0.18;

/** A time alone is a separator only away from the text above it. Otherwise it is that text's timestamp. */
function isSeparator(line: PageLine, previous: PageLine | undefined, { bounds }: Page): boolean {
  if (!isTimestampLine(line)) return false;
  const pageWidth = getWidth(bounds);
  return (
    Math.abs(getCenterX(line) - getCenterX(bounds)) <= MAX_SEPARATOR_OFFSET * pageWidth &&
    line.left - bounds.left >= MIN_SEPARATOR_INDENT * pageWidth &&
    !(isClockLine(line) && previous && isTimestampOf(line, previous))
  );
}

/** A "Message" button or tab has neighbors. The composer's placeholder is alone in its row. */
function findComposerIndex(screen: Screen): number {
  if (countRole(screen, 'composer') === 0) return -1;
  const { lines, page } = screen;
  const minTop = page.bounds.top + MIN_COMPOSER_TOP * getHeight(page.bounds);
  const maxLeft = page.bounds.left + MAX_COMPOSER_INDENT * getWidth(page.bounds);
  return lines.findIndex((line, index) => {
    if (line.top < minTop || line.left > maxLeft || getRole(screen, line) !== 'composer') return false;
    const neighbors = lines.slice(Math.max(0, index - 1), index + 2);
    return !neighbors.some((other) => other !== line && isSameRow(line, other) && other.text.length > MAX_ICON_LENGTH);
  });
}

/** An avatar's initial, or a misread icon. */
function isIcon({ text, tokens }: PageLine): boolean {
  return text.length === 1 && tokens[0]?.kind !== 'number';
}

/** A message can wrap before a receipt's words: "will be" above "delivered today". */
function isChrome(screen: Screen, line: PageLine, previous: PageLine | undefined): boolean {
  const role = getRole(screen, line);
  if (role !== 'receipt') return role === 'composer' || role === 'presence';
  return !(previous && isLowercaseWord(line.tokens[0]) && isNextLine(previous, line, screen.page));
}

/** A time on its own line is a timestamp, unless it is a whole message or the wrapped end of one. */
function splitTimestamps(
  lines: readonly PageLine[],
  hasBubbleTimestamps: boolean,
): Pick<ChatLayout, 'textLines' | 'timestamps'> {
  const timestamps = new Map<PageLine, PageLine>();
  let bodyLine: PageLine | undefined;
  const textLines = lines.filter((line, index) => {
    if (!isClockLine(line)) return true;
    bodyLine ??= findWidestLine(lines) ?? line;
    const previous = index > 0 ? lines[index - 1] : undefined;
    const next = lines[index + 1];
    const isTimestamp =
      !(next && isSameRow(line, next)) &&
      !(previous && isWrappedTime(previous, line)) &&
      (hasBubbleTimestamps || (hasSmallerFont(line, bodyLine) && !(previous && isTimeAnswer(previous, line))));
    if (isTimestamp && previous) timestamps.set(previous, line);
    return !isTimestamp;
  });
  return { textLines, timestamps };
}

export function readChatLayout(screen: Screen): ChatLayout {
  const { page } = screen;
  const separators: PageLine[] = [];
  const lines: PageLine[] = [];
  const composerIndex = findComposerIndex(screen);
  let previous: PageLine | undefined;
  // The keyboard and its suggestions are below the composer.
  for (const line of composerIndex < 0 ? screen.lines : screen.lines.slice(0, composerIndex)) {
    if (isIcon(line) || isChrome(screen, line, previous)) continue;
    (isSeparator(line, previous, page) ? separators : lines).push(line);
    previous = line;
  }
  const headerCount = joinSenderHeaders(page, lines);
  const clockCount = lines.filter(hasDetachedClock).length;
  const hasSenderHeaders = headerCount > 0 && 2 * headerCount >= clockCount;
  const minClockCount = Math.max(MIN_BUBBLE_TIMESTAMP_COUNT, MIN_BUBBLE_TIMESTAMPS_PER_LINE * lines.length);
  const hasBubbleTimestamps = !hasSenderHeaders && clockCount >= minClockCount;
  const { textLines, timestamps } = splitTimestamps(lines, hasBubbleTimestamps);
  return { textLines, separators, timestamps, hasBubbleTimestamps, hasSenderHeaders, hasComposer: composerIndex >= 0 };
}
