import { findStackedRange, listBoundLines } from './labelled-timing';
import { isClockSpan, isSameTime, listFieldSpans } from '../../annotation/field-spans';
import type { SpanKind } from '../../grammar/categories';
import { findSpan, isDaySpan, type Span } from '../../grammar/span';
import { getAlignmentOffset } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { getLineGap, getRelativeDistance, getSizeDifference } from '../../layout/line-metrics';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { INCIDENTAL_DATE_CUES } from '../../locales/en/screenshot/line-roles';
import { getDateParts, getWeekday } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { isPartialDate } from '../../resolution/timing-parts';
import type { Content } from '../content/content';
import type { RoleKind } from '../screen/line-roles';
import { hasAnyRole } from '../screen/screen';
import { isSentence } from '../screen/text-blocks';
import { hasDateBadges, hasDay } from '../screen/timestamps';
import { measureFont } from '../screen/type-size';

const QUALIFIER_KINDS: SpanKind[] = ['recurrence', 'period', 'endDate'];
/** With one of these, the times under a page's one date are a running order rather than a list of sessions. */
const SINGLE_EVENT_ROLES: RoleKind[] = ['confirmation', 'appControl'];
/** More times with no day beside them can be an agenda, and more numbers a month grid. */
const MAX_TIME_LINE_COUNT = 1;
const MAX_NUMERIC_LINE_COUNT = 12;
/** A page with more is a list. The bound also keeps the comparisons linear. */
const MAX_DAY_LINE_COUNT = 16;
const MIN_CALENDAR_DAY_COUNT = 6;
/** Multiples of the text height. */
const MAX_PEER_OFFSET = 1;
const MAX_LABEL_GAP = 0.7;
const MAX_TIME_GAP = 1.6;
/** Doublings of the text height. */
const MAX_PEER_SIZE_DIFFERENCE = 0.45;

function findClockSpan({ spans }: PageLine): Span | undefined {
  return spans.find((span) => !span.isLatent && isClockSpan(span));
}

/** The cue precedes the date on its line or in its row, or ends a label above it. */
function hasIncidentalCue(line: PageLine, lines: readonly PageLine[]): boolean {
  const day = line.spans.find(isDaySpan) as Span;
  const cueIndex = INCIDENTAL_DATE_CUES.findStart(line.tokens);
  if (cueIndex >= 0) return cueIndex < day.startIndex;
  const label = lines[Math.max(0, lines.indexOf(line) - 1)] as PageLine;
  const labelCueIndex = label.spans.length === 0 ? INCIDENTAL_DATE_CUES.findStart(label.tokens) : -1;
  if (labelCueIndex < 0 || getLineGap(label, line) > MAX_LABEL_GAP) return false;
  return isSameRow(label, line) || INCIDENTAL_DATE_CUES.findEnd(label.tokens, labelCueIndex) === label.tokens.length;
}

/** A sentence only mentions a day, unless it starts with it. */
function isIncidental(line: PageLine, lines: readonly PageLine[]): boolean {
  const day = line.spans.find(isDaySpan) as Span;
  return day.kind === 'endDate' || (!startsWithDay(line) && isSentence([line])) || hasIncidentalCue(line, lines);
}

function startsWithDay({ spans }: PageLine): boolean {
  return (spans.find(isDaySpan)?.startIndex ?? 0) <= 1;
}

/** The dates of a list have one size and a similar form, and share a column or a row. */
function isPeer(line: PageLine, other: PageLine): boolean {
  return (
    (startsWithDay(line) === startsWithDay(other) || !findClockSpan(line) === !findClockSpan(other)) &&
    getSizeDifference(line, other) <= MAX_PEER_SIZE_DIFFERENCE &&
    (getAlignmentOffset(line, other) <= MAX_PEER_OFFSET * line.textHeight || isSameRow(line, other))
  );
}

/** Returns `dayLine` if it has a time, else a line beside or below it with a time and no day. */
function findTimeLine(dayLine: PageLine, lines: readonly PageLine[]): PageLine | undefined {
  if (findClockSpan(dayLine)) return dayLine;
  const index = lines.indexOf(dayLine);
  return [lines[index + 1], findLineBelow(lines, index)].find(
    (line) => line && getLineGap(dayLine, line) <= MAX_TIME_GAP && findClockSpan(line) && !hasDay(line),
  );
}

function resolveDay({ spans }: PageLine, reference: Reference): number {
  const date = findSpan(spans, 'date')?.value ?? findSpan(spans, 'dateRange')?.value.first;
  return date ? resolveDate(date, reference).epochDay : NaN;
}

function hasOtherTime(line: PageLine, other: PageLine): boolean {
  const time = findClockSpan(line);
  const otherTime = findClockSpan(other);
  return !!time && !!otherTime && !isSameTime(time, otherTime);
}

/** Returns the one of `dayLines` that is nearest to the largest text. A day without a month counts a page farther. */
function findHeadlineDay({ screen, lines }: Content, dayLines: readonly PageLine[]): PageLine {
  const headline = lines.reduce((largest, line) => (measureFont(line) > measureFont(largest) ? line : largest));
  const getDistance = (line: PageLine): number => {
    const date = findSpan(line.spans, 'date');
    return getRelativeDistance(screen.page, headline, line) + (date && isPartialDate(date.value) ? 1 : 0);
  };
  return dayLines.reduce((nearest, line) => (getDistance(line) < getDistance(nearest) ? line : nearest));
}

/** A "Date" label with several dates below it is the header of a column. */
function findLabelledDay({ lines, fields }: Content): PageLine | undefined {
  const [dayLine, otherDayLine] = listBoundLines(fields, 'start').filter(hasDay);
  if (!dayLine || otherDayLine) return undefined;
  const below = findLineBelow(lines, lines.indexOf(dayLine));
  const isColumn =
    below && hasDay(below) && !isIncidental(below, lines) && !fields.some((field) => field.lines.includes(below));
  return isColumn ? undefined : dayLine;
}

function isSingleEventPage({ screen, isEmail }: Content): boolean {
  return isEmail || hasAnyRole(screen, SINGLE_EVENT_ROLES);
}

function mayBeAgenda({ lines }: Content): boolean {
  let timeCount = 0;
  let numberCount = 0;
  lines.forEach((line, index) => {
    if (line.tokens[0]?.kind !== 'number') return;
    const previous = index > 0 ? lines[index - 1] : undefined;
    numberCount++;
    if (findClockSpan(line) && !hasDay(line) && !(previous && hasDay(previous))) timeCount++;
  });
  return timeCount > MAX_TIME_LINE_COUNT || numberCount > MAX_NUMERIC_LINE_COUNT;
}

/** Returns whether `line` restates `day` or qualifies it with a weekday, a month, a recurrence or an end. */
function agreesWithDay(line: PageLine, day: number, reference: Reference): boolean {
  const date = findSpan(line.spans, 'date')?.value;
  if (date === undefined) return line.spans.some(({ kind }) => QUALIFIER_KINDS.includes(kind));
  if (date.type === 'weekday') return Number.isNaN(day) || date.weekday === getWeekday(day);
  if (date.type === 'calendar' && date.month === null) return date.day === getDateParts(day).day;
  return resolveDay(line, reference) === day;
}

/** Adds to `dayLines` their times, unless `mainLine` shares one. */
function listOtherLines(lines: readonly PageLine[], dayLines: readonly PageLine[], mainLine: PageLine): PageLine[] {
  const mainTimeLine = findTimeLine(mainLine, lines);
  return dayLines.flatMap((line) => [line, findTimeLine(line, lines) ?? line]).filter((line) => line !== mainTimeLine);
}

/** Leaves out the weekdays and the "Today" button of a calendar or a date picker beside one event. */
function listDayLines(content: Content): PageLine[] {
  const dayLines = content.lines.filter((line) => hasDay(line) && listFieldSpans(line).some(isDaySpan));
  if (dayLines.length < MIN_CALENDAR_DAY_COUNT || !isSingleEventPage(content)) return dayLines;
  const dateLines = dayLines.filter(({ tokens }) => tokens.length > 1);
  const statesEvent = dateLines.some((line) => findSpan(line.spans, 'date') && findTimeLine(line, content.lines));
  return statesEvent ? dateLines : dayLines;
}

/** Returns the lines about other events and transactions, or `null` when `content` may have no one main event. */
export function listSecondaryLines(content: Content, reference: Reference): PageLine[] | null {
  const { lines, fields } = content;
  const dayLines = listDayLines(content);
  const labelledLine = findLabelledDay(content);
  if (dayLines.length > MAX_DAY_LINE_COUNT) return labelledLine && isSingleEventPage(content) ? [] : null;
  const mayBeList = !labelledLine && !isSingleEventPage(content);
  if (mayBeList && (dayLines.length < 2 || hasDateBadges(lines) || mayBeAgenda(content))) return null;
  if (dayLines.length < 2) return [];

  const endLines = listBoundLines(fields, 'end').concat(findStackedRange(lines)?.end ?? []);
  const startLines = dayLines.filter((line) => !endLines.includes(line));
  const eventLines = startLines.filter((line) => !isIncidental(line, lines));
  const mainLine = labelledLine ?? (eventLines.length > 1 ? findHeadlineDay(content, eventLines) : eventLines[0]);
  if (!mainLine) return null;
  const mainDay = resolveDay(mainLine, reference);
  // The one displayed date can be the document's own, with the event's in a sentence.
  if (!labelledLine && (mainDay <= reference.today || !findTimeLine(mainLine, lines)) && eventLines.length === 1)
    return startLines.filter((line) => hasIncidentalCue(line, lines));
  const otherDayLines = startLines.filter(
    (line) =>
      line !== mainLine &&
      (!agreesWithDay(line, mainDay, reference) || hasIncidentalCue(line, lines) || hasOtherTime(line, mainLine)),
  );
  // A schedule lists its past entries first.
  const rivals = otherDayLines.filter(
    (line) =>
      eventLines.includes(line) &&
      !(line.top > mainLine.top && resolveDay(line, reference) < Math.min(mainDay, reference.today)),
  );
  // Nothing else on a website tells one event's page from a poster whose dates are scattered.
  const isListEntry = (line: PageLine): boolean =>
    isPeer(mainLine, line) || (!isSingleEventPage(content) && rivals.length > 1 && !!findTimeLine(line, lines));
  const isDominant = rivals.length === 0 || (findTimeLine(mainLine, lines) && !rivals.some(isListEntry));
  return labelledLine || isDominant ? listOtherLines(lines, otherDayLines, mainLine) : null;
}
