import { addUndatedRows } from './add-undated-rows';
import { addUnreadEntries } from './add-unread-entries';
import { isEventList } from './is-event-list';
import { listMissedAnchors } from './missed-anchors';
import { listTermFooters } from './period-headings';
import { readBlocks } from './read-blocks';
import { readDateGroups } from './read-date-groups';
import { readDaySections } from './read-day-sections';
import { readRows, readTimeline } from './read-rows';
import { getReadingCost } from './reading-cost';
import { selectDayAnchors } from './select-anchors';
import { applySubheadings } from './subheadings';
import { getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import { groupRows } from '../../layout/grouping';
import { type Cell, excludeCells, hasDate, hasDay, isSessionTime } from '../cells/cell';
import { isDateAnchor, listDateNotes } from '../cells/classify-dates';
import { flattenLists, getRatio } from '../collections';
import { isPeer } from '../records/peers';
import { isTitled, listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { countDistinctDates } from '../timing/day-spans';

/** Times per day. */
const MIN_SECTION_TIME_RATIO = 1.5;
/** Blocks ignore what the entries have in common, so their reading must explain this much more. */
const MIN_BLOCK_ADVANTAGE = { alignedDates: 1.4, scatteredDates: 0.7 };

interface Reading extends Schedule {
  cost: number;
}

function createList(cells: readonly Cell[], entries: ScheduleEntry[]): Schedule {
  return { layout: 'list', entries, sharedCells: listSharedCells(cells, entries) };
}

function createReading(schedule: Schedule): Reading {
  const { layout, entries, sharedCells } = schedule;
  return { layout, entries, sharedCells, cost: getReadingCost(schedule) };
}

function readSections(cells: readonly Cell[], anchors: readonly Cell[], timeCells: readonly Cell[]): Reading | null {
  const sessions = readDaySections(cells, anchors, timeCells);
  return sessions && createReading(createList(excludeCells(cells, anchors), sessions));
}

function mergeInReadingOrder(first: readonly Cell[], second: readonly Cell[]): Cell[] {
  return flattenLists(groupRows(first.concat(second)));
}

function isZigzag(anchors: readonly Cell[]): boolean {
  return anchors.slice(1).every((anchor, index) => {
    const previous = anchors[index] as Cell;
    return getHorizontalGap(previous, anchor) > 0 && getVerticalGap(previous, anchor) > 0;
  });
}

/** Returns the best reading in which `dayAnchors` each start a row, a card or a section. */
function readRegularList(cells: Cell[], dayCells: readonly Cell[], dayAnchors: Cell[]): Reading | null {
  if (dayAnchors.length < 2) return null;
  const notes = listDateNotes(dayAnchors).concat(listTermFooters(dayAnchors, dayCells));
  const anchors = addUndatedRows(notes.length > 0 ? excludeCells(dayAnchors, notes) : dayAnchors, cells, dayCells);
  const timeCells = cells.filter(isSessionTime);

  // The likelier reading comes first, because a good one ends the search.
  const hasManyTimes = timeCells.length >= MIN_SECTION_TIME_RATIO * anchors.length;
  let sections = hasManyTimes ? readSections(cells, anchors, timeCells) : null;
  // Reading the days as rows leaves each further session of a day unexplained.
  if (sections && sections.cost <= (sections.entries.length - anchors.length) / 2) return sections;

  const rows = readRows(cells, anchors, notes);
  const groups = readDateGroups(cells, rows, notes);
  const list = createReading(groups ? createList(cells, groups) : applySubheadings(createList(cells, rows)));
  if (list.cost === 0) return list;
  const timeline =
    !rows.every(isTitled) && isZigzag(anchors) && createReading(createList(cells, readTimeline(cells, anchors)));
  if (timeline && timeline.cost === 0 && timeline.entries.every(isTitled)) return timeline;
  if (!hasManyTimes) sections = readSections(cells, anchors, timeCells);
  if (sections && sections.cost <= list.cost) return sections;

  const missedAnchors = listMissedAnchors(list);
  if (missedAnchors.length === 0) return list;
  const allRows = readRows(
    mergeInReadingOrder(cells, missedAnchors),
    mergeInReadingOrder(anchors, missedAnchors),
    notes,
  );
  const completedList = createReading(createList(cells, allRows));
  return allRows.every(isTitled) && completedList.cost < list.cost ? completedList : list;
}

function readBlockList(cells: readonly Cell[], dayCells: readonly Cell[]): Reading | null {
  const entries = dayCells.filter(hasDate).length > 1 ? readBlocks(cells) : [];
  const isList = countDistinctDates(entries) > 1 && entries.some((entry) => isDateAnchor(entry.anchor));
  return isList ? createReading(createList(cells, entries)) : null;
}

/** Reads lists, tables and cards: layouts in which each event, or each group of events, has a day of its own. */
export function readList(cells: Cell[]): Schedule | null {
  const dayCells = cells.filter(hasDay);
  if (dayCells.length < 2) return null;
  const anchors = selectDayAnchors(cells, dayCells);
  const regularList = readRegularList(cells, dayCells, anchors);
  if (!regularList || !isEventList(regularList)) return readBlockList(cells, dayCells);
  if (regularList.cost < MIN_BLOCK_ADVANTAGE.scatteredDates) return regularList;

  const extendedList = addUnreadEntries(regularList);
  const list = extendedList === regularList ? regularList : createReading(extendedList);
  const isAligned = anchors.every((cell, index) => index === 0 || isPeer(cell, anchors[index - 1] as Cell));
  const maxCost = list.cost - MIN_BLOCK_ADVANTAGE[isAligned ? 'alignedDates' : 'scatteredDates'];
  const blocks = maxCost >= 0 && readBlockList(cells, dayCells);
  const explainsMore =
    blocks && blocks.cost <= maxCost && getRatio(blocks.entries, isTitled) >= getRatio(list.entries, isTitled);
  return explainsMore ? blocks : list;
}
