import { hasClock, hasDay } from './timestamps';
import { isClockToken } from './token-kinds';
import { getHeight, getWidth } from '../../layout/geometry';
import type { Page, PageLine } from '../../layout/page';
import { parseEpochMinute } from '../../resolution/calendar-math';
import { resolveTimings } from '../../resolution/resolve-timings';
import type { ExtractionContext } from '../../types';

const NETWORK = /[345]G|LTE|\bWi-?Fi\b/;
const BATTERY = /\d ?%/;
const MAX_STATUS_BAR_LINE_COUNT = 8;
/** OCR reads the signal and battery icons as short strings. */
const MAX_ICON_TEXT_LENGTH = 7;
const MAX_ICON_TOKEN_LENGTH = 3;
/** Fraction of the page's width. */
const MAX_CLOCK_INDENT = 0.2;
const MIN_DESKTOP_CLOCK_INDENT = 0.5;
/** Multiples of the median text height. */
const MAX_CLOCK_HEIGHT_RATIO = 1.6;
const MIN_LOCK_SCREEN_CLOCK_HEIGHT = 2.5;
const MAX_CLOCK_AGE_MINUTES = 120;

function hasBatteryLevel({ text }: PageLine): boolean {
  return text.includes('%') && BATTERY.test(text);
}

function hasNetworkName({ text }: PageLine): boolean {
  return NETWORK.test(text);
}

/** A clock without AM or PM in the top left corner of a portrait page, with nothing but icons beside it. */
function isCornerClock(line: PageLine, row: readonly PageLine[], { bounds }: Page): boolean {
  const time = line.spans[0];
  return (
    isClockToken(line.tokens[0]) &&
    time?.kind === 'time' &&
    time.value.meridiem === null &&
    line.tokens.every(({ text }, index) => index === 0 || text.length <= MAX_ICON_TOKEN_LENGTH) &&
    line.left - bounds.left <= MAX_CLOCK_INDENT * getWidth(bounds) &&
    getHeight(bounds) > getWidth(bounds) / 2 &&
    row.every((other) => other === line || (other.text.length <= MAX_ICON_TEXT_LENGTH && !hasClock(other)))
  );
}

export function hasLockScreenClock({ lines, medianTextHeight }: Page): boolean {
  const minHeight = MIN_LOCK_SCREEN_CLOCK_HEIGHT * medianTextHeight;
  return lines
    .slice(0, MAX_STATUS_BAR_LINE_COUNT)
    .some(({ tokens, textHeight }) => textHeight >= minHeight && tokens.every(isClockToken));
}

/** A lock screen's status bar has no clock. */
function isPhoneStatusBar(row: readonly PageLine[], page: Page): boolean {
  const clockLine = row.find(hasClock);
  if (!clockLine)
    return row.some(hasBatteryLevel) && (hasLockScreenClock(page) || (row.length > 1 && row.some(hasNetworkName)));
  if (clockLine.textHeight > MAX_CLOCK_HEIGHT_RATIO * page.medianTextHeight) return false;
  return isCornerClock(clockLine, row, page) || row.some(hasBatteryLevel) || row.some(hasNetworkName);
}

/** A desktop's menu bar or taskbar ends with the date and time of the capture. `rows` are at an edge of the page. */
function findDesktopClock(
  rows: readonly PageLine[][],
  { bounds }: Page,
  context: ExtractionContext,
): PageLine[] | null {
  const minLeft = bounds.left + MIN_DESKTOP_CLOCK_INDENT * getWidth(bounds);
  const lines = rows.map((row) => row[row.length - 1] as PageLine).filter(({ left }) => left >= minLeft);
  if (!lines.some(hasClock) || !lines.some(hasDay)) return null;
  const clockSpans = lines.flatMap(({ spans }) => spans);
  const [timing] = resolveTimings(clockSpans, context);
  if (!timing || timing.allDay) return null;
  const ageMinutes = parseEpochMinute(context.now) - parseEpochMinute(timing.start);
  return ageMinutes >= 0 && ageMinutes <= MAX_CLOCK_AGE_MINUTES ? lines : null;
}

/** Returns the lines of `page` except those with which the operating system shows the current time. */
export function removeStatusBar(page: Page, context: ExtractionContext): PageLine[] {
  const { lines, rows, bounds } = page;
  const firstRow = rows[0];
  if (!firstRow) return lines;
  if (firstRow.length <= MAX_STATUS_BAR_LINE_COUNT && isPhoneStatusBar(firstRow, page))
    return lines.slice(firstRow.length);
  if (getWidth(bounds) < getHeight(bounds)) return lines;
  if (findDesktopClock([firstRow], page, context)) return lines.slice(firstRow.length);
  const clockLines = findDesktopClock(rows.slice(-2), page, context);
  return clockLines ? lines.filter((line) => !clockLines.includes(line)) : lines;
}
