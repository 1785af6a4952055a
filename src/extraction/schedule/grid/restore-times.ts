import type { Axis } from './axis';
import type { Span } from '../../grammar/span';
import { type Cell, hasTime } from '../cells/cell';
import { getLowerMedian } from '../collections';
import { convertToClock, estimateStartMinute, getMinutesBetween, getRangeMinutes } from '../timing/time-order';

export const RESTORED_TIME_RULE_ID = 'restored-period';

/** Multiple of the usual distance between labels. */
const MIN_GAP_SPACING = 1.7;
const PERIOD_MINUTES = { min: 30, max: 120 };

/** Returns the period between those of `previous` and `next`, if their times leave room for one. */
function interpolatePeriod(previous: Span, next: Span | undefined): Span | undefined {
  const intervalMinutes = getMinutesBetween(previous, next);
  const previousMinutes = getRangeMinutes(previous) || intervalMinutes / 2;
  const minutes = intervalMinutes - previousMinutes;
  if (!Number.isInteger(minutes) || minutes < PERIOD_MINUTES.min || minutes > PERIOD_MINUTES.max) return undefined;
  const startMinute = estimateStartMinute(previous) + previousMinutes;
  const start = convertToClock(startMinute);
  const span = { ...previous, ruleId: RESTORED_TIME_RULE_ID };
  return previous.kind === 'time'
    ? { ...span, kind: 'time', value: start }
    : { ...span, kind: 'timeRange', value: { start, end: convertToClock(startMinute + minutes) } };
}

/** Adds each period whose label OCR has missed or misread. A misread time still has a digit, unlike "Lunch". */
export function restoreTimes(labels: Cell[], { getCenter, moveCell }: Axis): Cell[] {
  if (labels.filter(hasTime).length * 2 <= labels.length) return labels;
  const spacings = labels.slice(1).map((label, index) => getCenter(label) - getCenter(labels[index] as Cell));
  const minGap = MIN_GAP_SPACING * getLowerMedian(spacings);
  const restoreLabel = (cell: Cell, previous: Cell | undefined, next: Cell | undefined): Cell | undefined => {
    const span = previous?.timeSpans[0] && interpolatePeriod(previous.timeSpans[0], next?.timeSpans[0]);
    return span && { ...cell, timeSpans: [span] };
  };
  return labels.flatMap((label, index) => {
    const next = labels[index + 1];
    if (!hasTime(label) && /\d/.test(label.text)) return restoreLabel(label, labels[index - 1], next) ?? label;
    const spacing = spacings[index] ?? 0;
    const missedLabel = spacing >= minGap && restoreLabel(moveCell(label, spacing / 2), label, next);
    return missedLabel ? [label, missedLabel] : label;
  });
}
