import { getBoundingBox, getCenterY, getHorizontalGap } from '../../layout/geometry';
import { groupRows, isSameRow } from '../../layout/grouping';
import { getSizeDifference } from '../../layout/line-metrics';
import { SESSION_KINDS } from '../../locales/en/schedule/entry-words';
import { type Cell, hasText, matchesPhrase } from '../cells/cell';
import { flattenLists, getRatio, groupBy } from '../collections';
import { isOneColumn } from '../records/assign-rows';
import { listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { getVenueLikelihood, namesVenue } from '../text/venue-likelihood';

const MAX_SUBHEADING_TOKEN_COUNT = 14;
/** Multiple of the text height. */
const MAX_SUBHEADING_GAP = 4;
/** Relative to the dates. Larger text is the headline of the page. */
const MAX_HEIGHT_RATIO = 1.9;
/** In doublings of the text height. */
const MAX_SIZE_DIFFERENCE = 0.55;
/** Bounds the lines above an entry that are tried as its subheading. */
const MAX_CANDIDATE_COUNT = 6;
const MIN_VENUE_LIKELIHOOD = 0.7;
const MAX_TITLED_RATIO = 0.4;

function isVenue(cell: Cell): boolean {
  return cell.role === null && namesVenue(cell);
}

function hasOwnTitle({ cells }: ScheduleEntry): boolean {
  return cells.some(
    ({ isProse, role, phrases }) =>
      !isProse &&
      role !== 'other' &&
      role !== 'location' &&
      role !== 'category' &&
      phrases.some(
        (phrase) =>
          phrase.wordCount > 0 &&
          getVenueLikelihood(phrase) < MIN_VENUE_LIKELIHOOD &&
          !matchesPhrase(phrase, SESSION_KINDS),
      ),
  );
}

/** A form can lie between a table and its heading. Its labels and values share a row, or recur above each table. */
function excludeFormFields(cells: readonly Cell[]): Cell[] {
  const loneCells = flattenLists(groupRows(cells).filter((row) => row.length === 1));
  const cellsByText = groupBy(loneCells, (cell) => cell.text);
  return loneCells.filter((cell) => cellsByText.get(cell.text)?.length === 1);
}

/** Returns whether the entries stand in several columns, or have other text between them. */
function hasSeveralGroups({ entries, sharedCells }: Schedule): boolean {
  const first = entries[0]?.anchor;
  const last = entries[entries.length - 1]?.anchor;
  if (!first || !last || sharedCells.length < 2) return false;
  for (const { top } of sharedCells) if (top > first.top && top < last.bottom) return true;
  return !isOneColumn(entries.map((entry) => entry.anchor));
}

/**
 * Where untitled dates are grouped under several headings of one size, adds to each entry the heading above or beside
 * it. Titled entries take such headings only if they are venues.
 */
export function applySubheadings(schedule: Schedule): Schedule {
  const { entries, sharedCells } = schedule;
  if (!hasSeveralGroups(schedule)) return schedule;
  const hasTitles = getRatio(entries, hasOwnTitle) > MAX_TITLED_RATIO;
  const isTable = entries[0]?.anchor.role !== null;
  const candidates = (isTable ? excludeFormFields(sharedCells) : sharedCells).filter(
    (cell) =>
      !cell.isProse &&
      cell.fieldSpans.length === 0 &&
      cell.tokens.length <= MAX_SUBHEADING_TOKEN_COUNT &&
      cell.tokens[0]?.kind !== 'symbol' &&
      hasText(cell),
  );
  if (hasTitles && candidates.filter(isVenue).length < 2) return schedule;
  const subheadings: Cell[] = [];
  let endIndex = 0;
  for (const entry of entries) {
    const box = getBoundingBox(entry.cells);
    while ((candidates[endIndex]?.top ?? Infinity) < getCenterY(entry.anchor)) endIndex++;
    const nearest = candidates
      .slice(Math.max(0, endIndex - MAX_CANDIDATE_COUNT), endIndex)
      .filter(
        (cell) =>
          getHorizontalGap(cell, box) < 0 ||
          (cell.right < box.left && (cell === subheadings[subheadings.length - 1] || isSameRow(cell, entry.anchor))),
      )
      .pop();
    if (!nearest || nearest.textHeight > MAX_HEIGHT_RATIO * entry.anchor.textHeight) return schedule;
    if (getSizeDifference(nearest, subheadings[0] ?? nearest) > MAX_SIZE_DIFFERENCE) return schedule;
    const isFirstUse = !subheadings.slice(-MAX_CANDIDATE_COUNT).includes(nearest);
    if (!isTable && isFirstUse && box.top - nearest.bottom > MAX_SUBHEADING_GAP * entry.anchor.textHeight)
      return schedule;
    subheadings.push(nearest);
  }
  if (new Set(subheadings).size < 2 || (hasTitles && !subheadings.every(isVenue))) return schedule;
  for (const subheading of subheadings) subheading.role = hasTitles ? 'location' : null;
  const headedEntries = entries.map((entry, index) => {
    const subheading = subheadings[index] as Cell;
    return { ...entry, cells: hasTitles ? [...entry.cells, subheading] : [subheading, ...entry.cells] };
  });
  return { ...schedule, entries: headedEntries, sharedCells: listSharedCells(sharedCells, headedEntries) };
}
