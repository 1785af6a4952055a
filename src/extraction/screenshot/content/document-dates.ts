import { findSpan, isTimeSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import { resolveTimings } from '../../resolution/resolve-timings';
import { countRole, type Screen } from '../screen/screen';
import { hasLockScreenClock } from '../screen/status-bar';
import { isSentence } from '../screen/text-blocks';
import { findSentDate, hasDay, isTimestampLine, resolveSentDay } from '../screen/timestamps';
import { isLargeType } from '../screen/type-size';

const MAX_DOCUMENT_AGE_DAYS = 60;
/** A page with more dates is a list, whose first entries can be past. */
const MAX_DATE_LINE_COUNT = 3;
const MAX_LOCK_SCREEN_DATE_INDEX = 5;

function hasCalendarDate({ spans }: PageLine): boolean {
  return findSpan(spans, 'date')?.value.type === 'calendar';
}

/** Today's date is a document's only when the page has another date, and its time has passed. */
function isRecentDate(line: PageLine, dateLines: readonly PageLine[], reference: Reference): boolean {
  const { spans } = line;
  const date = findSentDate(spans);
  if (!date || date.type === 'weekday') return false;
  const age = reference.today - resolveSentDay(spans, reference);
  if (age !== 0) return age > 0 && age <= MAX_DOCUMENT_AGE_DAYS;
  const isOtherDay = (other: PageLine): boolean =>
    findSentDate(other.spans)?.type !== 'weekday' && resolveSentDay(other.spans, reference) !== reference.today;
  if (!hasCalendarDate(line) || !dateLines.some(isOtherDay)) return false;
  return (
    !spans.some(isTimeSpan) ||
    resolveTimings(spans, reference.context).some(({ start }) => start <= reference.context.now)
  );
}

/** Returns today's date, the large clock and the notifications' times on a lock screen, or no lines. */
function listLockScreenLines({ lines, page }: Screen, reference: Reference): PageLine[] {
  const date = hasLockScreenClock(page) && lines.slice(0, MAX_LOCK_SCREEN_DATE_INDEX).find(hasCalendarDate);
  return date && resolveSentDay(date.spans, reference) === reference.today
    ? [date, ...lines.filter(isTimestampLine)]
    : [];
}

/** Returns those of `lines` that say when a post, a note or a booking was made. */
export function listDocumentDates(screen: Screen, lines: readonly PageLine[], reference: Reference): PageLine[] {
  const lockScreenLines = listLockScreenLines(screen, reference);
  if (lockScreenLines.length > 0) return lockScreenLines;
  const dateLines = lines.filter((line) => hasDay(line) || findSentDate(line.spans));
  const isFeed = countRole(screen, 'socialControl') > 0;
  if (dateLines.length < 2 && !isFeed) return [];
  const displayedDates = dateLines.filter((line) => !isSentence([line]));
  if (displayedDates.length > MAX_DATE_LINE_COUNT) return [];
  return displayedDates.filter((line) => !isLargeType(line, screen.page) && isRecentDate(line, dateLines, reference));
}
