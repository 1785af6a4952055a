import { addUndatedRows } from './add-undated-rows';
import { addUnreadEntries } from './add-unread-entries';
import { isSecondaryDate, listDateNotes } from './classify-dates';
import { isEventList } from './is-event-list';
import { listMissedAnchors } from './missed-anchors';
import { isPeer } from './peers';
import { readBlocks } from './read-blocks';
import { readDateGroups } from './read-date-groups';
import { readDaySections } from './read-day-sections';
import { readRows } from './read-rows';
import { getReadingCost } from './reading-cost';
import { isDateAnchor, selectDayAnchors } from './select-anchors';
import { applySubheadings } from './subheadings';
import { groupRows } from '../../layout/grouping';
import { type Cell, excludeCells } from '../cells/cell';
import { flattenLists, getRatio } from '../collections';
import { isTitled, listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, hasCalendarDate } from '../timing/day-spans';

/** With one event among them, fewer days than this are the event and its deadlines. */
const MIN_DEADLINE_LIST_LENGTH = 4;
/** Blocks ignore what the entries have in common, so their reading must explain this much more. */
const MIN_BLOCK_ADVANTAGE = { alignedDates: 1.4, scatteredDates: 0.7 };

function createList(cells: readonly Cell[], entries: ScheduleEntry[]): Schedule {
  return { layout: 'list', entries, sharedCells: listSharedCells(cells, entries) };
}

/** Returns the best reading in which `dayCells` each start a row, a card or a section. */
function readRegularList(cells: readonly Cell[], dayCells: Cell[]): Schedule | null {
  const primaryDays = dayCells.filter((anchor) => !isSecondaryDate({ anchor, cells: [] }));
  if (dayCells.length < 2 || (primaryDays.length === 1 && dayCells.length < MIN_DEADLINE_LIST_LENGTH)) return null;
  const notes = primaryDays.length > 1 ? listDateNotes(dayCells, primaryDays) : [];
  const anchors = addUndatedRows(excludeCells(dayCells, notes), cells);

  const rows = readRows(cells, anchors, notes);
  const groups = readDateGroups(cells, rows, notes);
  const list = groups ? createList(cells, groups) : applySubheadings(createList(cells, rows));
  const cost = getReadingCost(list);
  const sessions = cost > 0 && readDaySections(cells, anchors);
  const sections = sessions && createList(excludeCells(cells, anchors), sessions);
  if (sections && getReadingCost(sections) <= cost) return sections;
  const missedAnchors = cost > 0 ? listMissedAnchors(list) : [];
  if (missedAnchors.length === 0) return list;
  const allCells = flattenLists(groupRows(cells.concat(missedAnchors)));
  const completed = createList(
    cells,
    readRows(allCells, flattenLists(groupRows(anchors.concat(missedAnchors))), notes),
  );
  return completed.entries.every(isTitled) && getReadingCost(completed) < cost ? completed : list;
}

function readBlockList(cells: readonly Cell[]): Schedule | null {
  const entries = cells.filter((cell) => cell.daySpans.some(hasCalendarDate)).length > 1 ? readBlocks(cells) : [];
  const isList = countDistinctDates(entries) > 1 && entries.some((entry) => isDateAnchor(entry.anchor));
  return isList ? createList(cells, entries) : null;
}

/** Reads lists, tables and cards: layouts in which each event, or each group of events, has a day of its own. */
export function readList(cells: readonly Cell[]): Schedule | null {
  const dayCells = selectDayAnchors(cells);
  const regularList = readRegularList(cells, dayCells);
  if (!regularList || !isEventList(regularList)) return readBlockList(cells);
  const list = addUnreadEntries(regularList);
  const isAligned = dayCells.every((cell, index) => index === 0 || isPeer(cell, dayCells[index - 1] as Cell));
  const maxCost = getReadingCost(list) - MIN_BLOCK_ADVANTAGE[isAligned ? 'alignedDates' : 'scatteredDates'];
  const blocks = maxCost >= 0 && readBlockList(cells);
  const explainsMore =
    blocks &&
    getReadingCost(blocks) <= maxCost &&
    getRatio(blocks.entries, isTitled) >= getRatio(list.entries, isTitled);
  return explainsMore ? blocks : list;
}
