import { CUES, hasCue } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { getTokenText } from '../../grammar/token';
import { groupColumns } from '../../layout/grouping';
import { SCHEDULE_NOUNS } from '../../locales/en/schedule/heading-words';
import {
  type Cell,
  excludeCells,
  getMaxTextHeight,
  hasDate,
  hasDay,
  hasWord,
  isSessionTime,
  isTitleCell,
  listTimeSpans,
} from '../cells/cell';
import { isDocumentDate } from '../cells/classify-dates';
import { flattenLists, getRatio, groupBy } from '../collections';
import { isOneColumn } from '../records/assign-rows';
import { type CellRecord, groupRecords } from '../records/group-records';
import { selectParallelCells } from '../records/peers';
import { splitTracks } from '../records/split-tracks';
import { listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { countDistinctDates } from '../timing/day-spans';
import { estimateStartMinute, getRangeMinutes } from '../timing/time-order';

/** The sessions that make a page an agenda, and the fraction of its lines that they must fill. */
const AGENDA_THRESHOLDS = [
  { sessionCount: 3, lineRatio: 0.8 },
  { sessionCount: 4, lineRatio: 0.7 },
  { sessionCount: 5, lineRatio: 0.55 },
  { sessionCount: 7, lineRatio: 0.4 },
];
/** Added to that fraction when a heading calls the page a schedule, and when each session is displayed as a card. */
const LINE_RATIO_BONUS = { heading: 0.1, cards: 0.4 };
/** Relative to the session's time. */
const MIN_CARD_TITLE_HEIGHT_RATIO = 1.15;
const MIN_CARD_LINE_COUNT = 3;
const MIN_REGULAR_RATIO = 0.7;
const SECONDARY_CUES = CUES.preliminaryActivity | CUES.laterActivity;
const MIN_SHOWING_COUNT = 3;
const MIN_PAUSE_MINUTES = 60;

export function isAgendaDay(cell: Cell): boolean {
  return hasDay(cell) && !isDocumentDate(cell) && !hasCue(cell, CUES.deadline);
}

/** The items of a running order are stacked single lines. Cards stand side by side, or have a headline or details. */
function areCards(entries: readonly ScheduleEntry[]): boolean {
  if (entries.some(({ cells }) => cells.length < 2 || cells.some((cell) => hasCue(cell, SECONDARY_CUES)))) return false;
  const isCard = ({ anchor, cells }: ScheduleEntry): boolean =>
    cells.length >= MIN_CARD_LINE_COUNT || getMaxTextHeight(cells) >= MIN_CARD_TITLE_HEIGHT_RATIO * anchor.textHeight;
  return !isOneColumn(entries.map((entry) => entry.anchor)) || getRatio(entries, isCard) > MIN_REGULAR_RATIO;
}

function isAgenda({ entries, sharedCells }: Schedule, cells: readonly Cell[]): boolean {
  const hasHeading = sharedCells.some((cell) => !cell.isProse && hasWord(cell, SCHEDULE_NOUNS));
  const sessionLineCount = cells.length - sharedCells.length;
  const otherLineCount = sharedCells.filter((cell) => !cell.isProse).length;
  const lineRatio =
    sessionLineCount / (sessionLineCount + otherLineCount) +
    (hasHeading ? LINE_RATIO_BONUS.heading : 0) +
    (areCards(entries) ? LINE_RATIO_BONUS.cards : 0);
  const hasShowtimes = entries.some(({ anchor }) => anchor.timeSpans.filter(isClockSpan).length >= MIN_SHOWING_COUNT);
  return (
    (hasShowtimes && entries.length > 1) ||
    AGENDA_THRESHOLDS.some((threshold) => entries.length >= threshold.sessionCount && lineRatio >= threshold.lineRatio)
  );
}

/** The two parts of one event follow each other directly. Two events leave time between them. */
function areSeparateHours([first, second, third]: readonly Cell[]): boolean {
  if (!first || !second || third || [first, second].some((cell) => hasCue(cell, SECONDARY_CUES))) return false;
  const firstEnd = estimateStartMinute(first.timeSpans[0]) + getRangeMinutes(first.timeSpans[0]);
  return (
    getRangeMinutes(second.timeSpans[0]) > 0 && estimateStartMinute(second.timeSpans[0]) - firstEnd >= MIN_PAUSE_MINUTES
  );
}

function hasOnlyRemark({ tokens, timeSpans: [time] }: Cell): boolean {
  return getTokenText(tokens, time?.startIndex === 0 ? time.endIndex : 0) === '[';
}

/** A showing is a time with no title, at most a remark in parentheses. */
function isShowing({ cells }: CellRecord): boolean {
  return cells.filter(isTitleCell).every(hasOnlyRemark);
}

/** Reads the sessions of one day. A flyer whose running order is a small part of it is not an agenda. */
export function readAgenda(cells: readonly Cell[]): Schedule | null {
  const timeCells = cells.filter(isSessionTime);
  const hasSeveralTimes =
    timeCells.length > 1 && listTimeSpans(timeCells).filter(isClockSpan).length >= MIN_SHOWING_COUNT;
  if (!hasSeveralTimes && !areSeparateHours(timeCells)) return null;
  const dayCells = cells.filter(isAgendaDay);
  const day = dayCells.find(hasDate) ?? dayCells[0];
  const daySpans = day?.daySpans ?? [];
  const barriers = day ? [day] : [];
  const anchors = selectParallelCells(excludeCells(timeCells, barriers));

  const isAmbiguous = countDistinctDates(dayCells) > 1 || daySpans.some((span) => span.kind === 'dateRange');
  const recordsByAnchor = groupBy(groupRecords(cells, anchors, barriers).flatMap(splitTracks), ({ anchor }) => anchor);
  const records = flattenLists(groupColumns(anchors)).flatMap((anchor) => recordsByAnchor.get(anchor) ?? []);
  const hasTitles = getRatio(records, isShowing) < 1 - MIN_REGULAR_RATIO;
  const entries = records.map(({ anchor, cells: recordCells }): ScheduleEntry => {
    const entryCells = hasTitles ? recordCells : [anchor];
    return { anchor, cells: entryCells, daySpans, timeSpans: listTimeSpans(entryCells), isAmbiguous };
  });
  const schedule: Schedule = {
    layout: 'agenda',
    entries,
    sharedCells: listSharedCells(cells, entries),
  };
  if (areSeparateHours(anchors) && (hasTitles || day)) return schedule;
  const isSchedule = hasTitles
    ? isAgenda(schedule, cells)
    : day && anchors.length >= Math.max(MIN_SHOWING_COUNT, timeCells.length) && getRatio(records, isShowing) > 0.5;
  return isSchedule ? schedule : null;
}
