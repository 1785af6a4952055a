import { CUES, hasCue } from '../../annotation/cues';
import { groupParagraphs } from '../../layout/grouping';
import { getLineGap, isSameBlock } from '../../layout/line-metrics';
import { type Cell, hasDay, hasText, isSessionTime } from '../cells/cell';
import { isEventDate } from '../cells/classify-dates';
import { linkColumns } from '../records/link-columns';
import { listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { namesVenue } from '../text/venue-likelihood';

/** Multiple of the text height. */
const MAX_TITLE_GAP = 1.2;
/** Relative to its time. A smaller title labels an item of a running order, unless it has a venue of its own. */
const MIN_TITLE_HEIGHT_RATIO = 1.3;
const MIN_TITLE_WORD_COUNT = 2;
const SECONDARY_CUES = CUES.preliminaryActivity | CUES.laterActivity | CUES.openingHours | CUES.timingLabel;

/**
 * Returns the title above `column[timeIndex]`, the time, and any venue below it; or `null` if it is no event's time.
 */
function findEventCells(column: readonly Cell[], timeIndex: number): Cell[] | null {
  const time = column[timeIndex] as Cell;
  const title = column[timeIndex - 1];
  if (!title || title.isProse || title.fieldSpans.length > 0 || getLineGap(title, time) > MAX_TITLE_GAP) return null;
  const titleLines =
    groupParagraphs(column.slice(0, timeIndex).filter((cell) => cell.fieldSpans.length === 0)).pop() ?? [];
  const wordCount = titleLines.reduce((count, line) => count + line.tokens.length, 0);
  const isLabel = wordCount < MIN_TITLE_WORD_COUNT && time.timeSpans[0]?.kind !== 'timeRange';
  if (isLabel || namesVenue(title) || titleLines.some((line) => hasCue(line, SECONDARY_CUES))) return null;
  const below = column[timeIndex + 1];
  if (below && !below.isProse && namesVenue(below) && isSameBlock(time, below)) return [...titleLines, time, below];
  return title.textHeight >= MIN_TITLE_HEIGHT_RATIO * time.textHeight ? [...titleLines, time] : null;
}

/** Reads a poster of two events on one day, each with a displayed title above its time. */
export function readEventPair(cells: readonly Cell[]): Schedule | null {
  const timeCells = cells.filter(isSessionTime);
  if (timeCells.length !== 2 || timeCells.some((cell) => hasText(cell) || hasDay(cell))) return null;
  const [day, otherDay] = cells.filter(isEventDate);
  if (!day || otherDay) return null;
  const columns = linkColumns(cells);
  const entries = timeCells.flatMap((anchor): ScheduleEntry[] => {
    const column = columns.find((candidate) => candidate.includes(anchor)) ?? [];
    const eventCells = findEventCells(column, column.indexOf(anchor));
    return eventCells ? [{ anchor, cells: eventCells, daySpans: day.daySpans, timeSpans: anchor.timeSpans }] : [];
  });
  return entries.length === 2 ? { layout: 'agenda', entries, sharedCells: listSharedCells(cells, entries) } : null;
}
