import { countLabelsAbove, type Matrix } from './matrix';
import type { Session } from './session';
import { splitSlot } from './split-slot';
import type { Span } from '../../grammar/span';
import { getCenterY, getMedian } from '../../layout/geometry';
import { type Cell, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { flattenLists, getRatio } from '../collections';
import { TIME_SCALE_RULE_ID } from '../timing/resolve-entry';
import { convertToClock, estimateStartMinute, getMinutesBetween } from '../timing/time-order';

/** Maps y coordinates linearly to minutes of the day. */
interface TimeScale {
  firstMinute: number;
  /** The top of the text of an event that starts at `firstMinute`. */
  firstY: number;
  minutesPerPixel: number;
}

const MIN_LABEL_COUNT = 4;
/** Multiples of the text height. */
const MAX_ALIGNMENT_OFFSET = 0.35;
/** A label is centered on its rule or hangs under it, and the text of an event starts under the rule. */
const TEXT_OFFSET = 0.3;
const MIN_FITTING_LABEL_RATIO = 0.8;
/** Where this fraction of the blocks print their time, text without one is no event. */
const MIN_SELF_TIMED_RATIO = 0.6;
const STEP_MINUTES = { usual: 30, finest: 15 };
const MAX_ROUNDING_MINUTES = 10;

function fitTimeScale(labels: readonly Cell[]): TimeScale | null {
  const [first] = labels;
  if (!first || labels.length < MIN_LABEL_COUNT || labels.some((label) => label.timeSpans[0]?.kind !== 'time'))
    return null;
  let elapsedMinutes = 0;
  const points = labels.slice(1).map((label, index) => {
    elapsedMinutes += getMinutesBetween(labels[index]?.timeSpans[0], label.timeSpans[0]);
    return { minutes: elapsedMinutes, offsetY: getCenterY(label) - getCenterY(first) };
  });
  const minutesPerPixel = getMedian(points.map(({ minutes, offsetY }) => minutes / offsetY));
  const maxOffset = MAX_ALIGNMENT_OFFSET * first.textHeight;
  const fitRatio = getRatio(
    points,
    ({ minutes, offsetY }) => Math.abs(minutes / minutesPerPixel - offsetY) <= maxOffset,
  );
  if (fitRatio < MIN_FITTING_LABEL_RATIO || !Number.isFinite(minutesPerPixel)) return null;
  const firstY = first.top + TEXT_OFFSET * first.textHeight;
  return { firstMinute: estimateStartMinute(first.timeSpans[0]), firstY, minutesPerPixel };
}

function getStartMinute({ firstMinute, firstY, minutesPerPixel }: TimeScale, block: readonly Cell[] = []): number {
  const minute = firstMinute + ((block[0]?.top ?? NaN) - firstY) * minutesPerPixel;
  const roundTo = (step: number): number => Math.round(minute / step) * step;
  const usualMinute = roundTo(STEP_MINUTES.usual);
  return Math.abs(usualMinute - minute) <= MAX_ROUNDING_MINUTES ? usualMinute : roundTo(STEP_MINUTES.finest);
}

/** OCR does not report the height of a block, so an event has an end only where the next one starts within the hour. */
function createTimeSpan(labelSpan: Span, startMinute: number, nextMinute: number): Span {
  const start = convertToClock(startMinute);
  const span = { ...labelSpan, ruleId: TIME_SCALE_RULE_ID };
  return nextMinute > startMinute && nextMinute < startMinute + 60
    ? { ...span, kind: 'timeRange', value: { start, end: convertToClock(nextMinute) } }
    : { ...span, kind: 'time', value: start };
}

/**
 * Reads the week view of a calendar app, where the position of a block beside evenly spaced hours is its start.
 * `paragraphs` are those of each column. Returns `null` for other labels, and where a block is more than one paragraph.
 */
export function readTimeScale(
  { headers, labels, isLeftAligned }: Matrix,
  paragraphs: readonly Cell[][][],
): Session[] | null {
  const scale = isLeftAligned ? fitTimeScale(labels) : null;
  if (!scale) return null;
  const blocksByColumn = paragraphs.map((column) => column.flatMap(splitSlot));
  const timedBlocks = flattenLists(blocksByColumn).filter((block) => block.some(hasTime));
  if (getRatio(timedBlocks, (block) => !block.some(hasText)) > 0.5) return null;
  const isSelfTimed = timedBlocks.length >= MIN_SELF_TIMED_RATIO * flattenLists(blocksByColumn).length;
  const lastMinute = getStartMinute(scale, labels.slice(-1)) + 60;
  return blocksByColumn.flatMap((blocks, columnIndex) =>
    blocks.flatMap((cells, index): Session | [] => {
      const title = cells.find(hasText);
      const startMinute = getStartMinute(scale, cells);
      const header = headers[columnIndex] as Cell;
      if (cells.some(hasTime)) return { header, cells, timeSpans: listTimeSpans(cells), isAmbiguous: false };
      if (!title || isSelfTimed || startMinute >= lastMinute) return [];
      // All-day events stand above the first hour.
      if (startMinute < scale.firstMinute) return { header, cells, timeSpans: [], isAmbiguous: true };
      const label = labels[Math.max(0, countLabelsAbove(labels, title.bottom) - 1)];
      const timeSpans = [
        createTimeSpan(label?.timeSpans[0] as Span, startMinute, getStartMinute(scale, blocks[index + 1])),
      ];
      return { header, cells, timeSpans, isAmbiguous: false };
    }),
  );
}
