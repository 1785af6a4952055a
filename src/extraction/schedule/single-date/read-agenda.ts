import { CUES, hasCue } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { SCHEDULE_NOUNS } from '../../locales/en/schedule/heading-words';
import {
  type Cell,
  excludeCells,
  hasDate,
  hasDay,
  hasText,
  hasWord,
  isSessionTime,
  listTimeSpans,
} from '../cells/cell';
import { isDocumentDate } from '../cells/classify-dates';
import { getRatio } from '../collections';
import { groupRecords } from '../records/group-records';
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
/** Added to that fraction when a heading calls the page a schedule. */
const SCHEDULE_HEADING_BONUS = 0.1;
const MIN_SHOWING_COUNT = 3;
const MIN_PAUSE_MINUTES = 60;

export function isAgendaDay(cell: Cell): boolean {
  return hasDay(cell) && !isDocumentDate(cell) && !hasCue(cell, CUES.deadline);
}

function isAgenda({ entries, sharedCells }: Schedule, cells: readonly Cell[]): boolean {
  const hasHeading = sharedCells.some((cell) => !cell.isProse && hasWord(cell, SCHEDULE_NOUNS));
  const sessionLineCount = cells.length - sharedCells.length;
  const otherLineCount = sharedCells.filter((cell) => !cell.isProse).length;
  const lineRatio = sessionLineCount / (sessionLineCount + otherLineCount) + (hasHeading ? SCHEDULE_HEADING_BONUS : 0);
  const hasShowtimes = entries.some(({ anchor }) => anchor.timeSpans.filter(isClockSpan).length >= MIN_SHOWING_COUNT);
  return (
    (hasShowtimes && entries.length > 1) ||
    AGENDA_THRESHOLDS.some((threshold) => entries.length >= threshold.sessionCount && lineRatio >= threshold.lineRatio)
  );
}

/** The two parts of one event follow each other directly. Two events leave time between them. */
export function areSeparateHours([first, second, third]: readonly Cell[]): boolean {
  if (
    !first ||
    !second ||
    third ||
    [first, second].some((cell) => hasCue(cell, CUES.preliminaryActivity | CUES.laterActivity))
  )
    return false;
  const firstEnd = estimateStartMinute(first.timeSpans[0]) + getRangeMinutes(first.timeSpans[0]);
  return (
    getRangeMinutes(second.timeSpans[0]) > 0 && estimateStartMinute(second.timeSpans[0]) - firstEnd >= MIN_PAUSE_MINUTES
  );
}

/** A showing is a range of hours with no title, at most a remark in parentheses. */
function isShowing({ timeSpans, phrases, tokens }: Cell): boolean {
  const [span] = timeSpans;
  return (
    span?.kind === 'timeRange' && span.startIndex === 0 && (phrases.length === 0 || tokens[span.endIndex]?.text === '[')
  );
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
  const records = groupRecords(cells, anchors, barriers).flatMap(splitTracks);
  const hasTitles =
    getRatio(records, (record) => record.cells.some((cell) => hasText(cell) && !cell.isProse && !isShowing(cell))) >
    0.7;
  const entries = records.map(({ anchor, cells: recordCells }): ScheduleEntry => {
    const entryCells = hasTitles ? recordCells : [anchor];
    return { anchor, cells: entryCells, daySpans, timeSpans: listTimeSpans(entryCells), isAmbiguous };
  });
  const schedule: Schedule = {
    layout: 'agenda',
    entries,
    sharedCells: listSharedCells(cells, entries),
  };
  const isSchedule = hasTitles
    ? isAgenda(schedule, cells) || areSeparateHours(anchors)
    : day && anchors.length >= Math.max(MIN_SHOWING_COUNT, timeCells.length) && anchors.every(isShowing);
  return isSchedule ? schedule : null;
}
