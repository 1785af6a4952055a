import { isSecondaryDate } from './is-event-list';
import { isDocumentDate } from './select-anchors';
import { CUES, hasCue } from '../../annotation/cues';
import type { Span } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { groupParagraphs } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { CONJUNCTIONS } from '../../locales/en/schedule/timing-words';
import { type Cell, createCell, hasTime } from '../cells/cell';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { hasCalendarDate } from '../timing/day-spans';

/** Returns whether a conjunction and at most one more token join `previous` to `next`. */
function isConjoined({ tokens }: Cell, previous: Span | undefined, next: Span): boolean {
  if (!previous || next.startIndex - previous.endIndex > 2) return false;
  return [previous.endIndex, next.startIndex - 1].some((index) => CONJUNCTIONS.has(getTokenText(tokens, index)));
}

/** Reads "May 3 from 1 to 3 pm or May 9 at 6 pm". */
function listDatedShowings(cell: Cell): ScheduleEntry[] {
  const entries: ScheduleEntry[] = [];
  let previous: Span | undefined;
  for (const span of cell.fieldSpans) {
    if (cell.timeSpans.includes(span)) {
      entries[entries.length - 1]?.timeSpans.push(span);
    } else if (hasCalendarDate(span)) {
      if (entries.length > 0 && !isConjoined(cell, previous, span)) break;
      entries.push({ anchor: cell, cells: [], daySpans: [span], timeSpans: [] });
    }
    previous = span;
  }
  return entries.length > 1 && entries.every(hasTime) ? entries : [];
}

function hasConjoinedTimes(cell: Cell): boolean {
  const { timeSpans } = cell;
  return timeSpans.some(
    (span, index) => index > 0 && span.kind === timeSpans[0]?.kind && isConjoined(cell, timeSpans[index - 1], span),
  );
}

/** Reads one event whose showings share a line or a sentence: "2 pm and 7 pm", or two dates that each have a time. */
export function readInlineShowings(page: Page, cells: Cell[]): Schedule | null {
  const dayCells = cells.filter(
    (cell) =>
      cell.daySpans.some(hasCalendarDate) && !isDocumentDate(cell) && !isSecondaryDate({ anchor: cell, cells: [] }),
  );
  const [passage, otherPassage] = groupParagraphs(dayCells);
  const day = passage?.[0];
  if (!day || otherPassage) return null;
  const timeCell = cells.find(
    (cell) => hasConjoinedTimes(cell) && !hasCue(cell, CUES.openingHours | CUES.preliminaryActivity),
  );
  if (timeCell && day.daySpans.length === 1 && !cells.some((cell) => cell !== timeCell && hasTime(cell))) {
    const entry = { anchor: day, cells: [], daySpans: day.daySpans, timeSpans: timeCell.timeSpans };
    return { layout: 'list', entries: [entry], sharedCells: cells };
  }

  const lines = groupParagraphs(cells).find((paragraph) => paragraph.includes(day)) ?? passage;
  if (lines.flatMap((cell) => cell.timeSpans).length < 2) return null;
  const entries = listDatedShowings(createCell(joinLines(page, lines)));
  return entries.length > 0 ? { layout: 'list', entries, sharedCells: cells } : null;
}
