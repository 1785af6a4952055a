import { findTrailingClock, hasDetachedClock, isSmallType } from './bubble-timestamps';
import { getCenterX, getHeight, getWidth } from '../../layout/geometry';
import { isParagraphContinuation, isSameRow } from '../../layout/grouping';
import type { Page, PageLine } from '../../layout/page';
import type { RoleKind } from '../screen/line-roles';
import { getRole, type Screen } from '../screen/screen';
import { isTimestampLine } from '../screen/timestamps';
import { joinLines } from '../../layout/join-lines';
import { isSenderHeader } from './senders';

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

const CHROME_ROLES: (RoleKind | undefined)[] = ['composer', 'receipt', 'presence'];
/** Fractions of the page's width and height. */
const MAX_SEPARATOR_OFFSET = 0.13;
const MIN_SEPARATOR_INDENT = 0.2;
const MIN_COMPOSER_TOP = 0.4;
const MAX_COMPOSER_INDENT = 0.5;
const MAX_ICON_LENGTH = 3;
const MIN_BUBBLE_TIMESTAMP_COUNT = 2;
const MIN_BUBBLE_TIMESTAMPS_PER_LINE = 0.18;

function isSeparator(line: PageLine, { bounds }: Page): boolean {
  const pageWidth = getWidth(bounds);
  return (
    Math.abs(getCenterX(line) - getCenterX(bounds)) <= MAX_SEPARATOR_OFFSET * pageWidth &&
    line.left - bounds.left >= MIN_SEPARATOR_INDENT * pageWidth &&
    isTimestampLine(line) &&
    findTrailingClock(line) !== 0
  );
}

/** A "Message" button or tab has neighbors. The composer's placeholder is alone in its row. */
function findComposerIndex(screen: Screen): number {
  const { lines, page } = screen;
  const minTop = page.bounds.top + MIN_COMPOSER_TOP * getHeight(page.bounds);
  const maxLeft = page.bounds.left + MAX_COMPOSER_INDENT * getWidth(page.bounds);
  return lines.findIndex((line, index) => {
    if (line.top < minTop || line.left > maxLeft || getRole(screen, line) !== 'composer') return false;
    const neighbors = lines.slice(Math.max(0, index - 1), index + 2);
    return !neighbors.some((other) => other !== line && isSameRow(line, other) && other.text.length > MAX_ICON_LENGTH);
  });
}

function getMeanCharacterWidth(lines: readonly PageLine[]): number {
  return lines.reduce((sum, line) => sum + getWidth(line), 0) / lines.reduce((sum, { text }) => sum + text.length, 0);
}

/** An avatar's initial, or a misread icon. */
function isIcon({ text, tokens }: PageLine): boolean {
  return text.length === 1 && tokens[0]?.kind !== 'number';
}

function isAboveText(line: PageLine, next: PageLine | undefined): boolean {
  return next !== undefined && isParagraphContinuation(line, next);
}

/** OCR can return a sender's name and the time beside it as two lines. */
function joinSenderHeaders(page: Page, lines: readonly PageLine[]): PageLine[] {
  const joinedLines: PageLine[] = [];
  for (let index = 0, line = lines[0]; line; line = lines[++index]) {
    const next = lines[index + 1];
    const isSplit = next && isSameRow(line, next) && isAboveText(line, lines[index + 2]) && isTimestampLine(next);
    const header = isSplit ? joinLines(page, [line, next]) : null;
    if (header && isSenderHeader(header)) index++;
    joinedLines.push(header && isSenderHeader(header) ? header : line);
  }
  return joinedLines;
}

export function readChatLayout(screen: Screen): ChatLayout {
  const separators: PageLine[] = [];
  const otherLines: PageLine[] = [];
  const composerIndex = findComposerIndex(screen);
  // The keyboard and its suggestions are below the composer.
  for (const line of composerIndex < 0 ? screen.lines : screen.lines.slice(0, composerIndex)) {
    if (isIcon(line) || CHROME_ROLES.includes(getRole(screen, line))) continue;
    (isSeparator(line, screen.page) ? separators : otherLines).push(line);
  }
  const lines = joinSenderHeaders(screen.page, otherLines);
  const clockCount = lines.filter(hasDetachedClock).length;
  const headerCount = lines.filter((line, index) => isAboveText(line, lines[index + 1]) && isSenderHeader(line)).length;
  const hasSenderHeaders = headerCount > 0 && 2 * headerCount >= clockCount;
  const hasBubbleTimestamps =
    !hasSenderHeaders &&
    clockCount >= Math.max(MIN_BUBBLE_TIMESTAMP_COUNT, MIN_BUBBLE_TIMESTAMPS_PER_LINE * lines.length);
  const characterWidth = getMeanCharacterWidth(lines);
  const layout: ChatLayout = {
    textLines: [],
    separators,
    timestamps: new Map(),
    hasBubbleTimestamps,
    hasSenderHeaders,
    hasComposer: composerIndex >= 0,
  };
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    const isLoneClock = findTrailingClock(line) === 0 && !(next && isSameRow(line, next));
    const previous = index > 0 ? lines[index - 1] : undefined;
    if (!isLoneClock || !(hasBubbleTimestamps || isSmallType(line, characterWidth))) layout.textLines.push(line);
    else if (previous) layout.timestamps.set(previous, line);
  });
  return layout;
}
