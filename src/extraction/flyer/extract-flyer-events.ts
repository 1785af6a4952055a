import { CUES, hasCue } from './cue-kinds';
import { describeFlyer } from './describe-lines';
import { createFlyer } from './flyer';
import { selectTiming, type TimingSelection } from './select-timing';
import type { ReasonCode } from '../../domain/field-evidence';
import { assembleEvent } from '../assemble-event';
import { flagField } from '../extracted-field';
import type { Span } from '../grammar/span';
import type { Page } from '../layout/page';
import type { ResolvedTiming } from '../resolution/describe-timing';
import { createReference } from '../resolution/reference';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractedEvent, ExtractionContext } from '../types';

function resolveSelection(selection: TimingSelection, context: ExtractionContext, title = ''): ResolvedTiming[] {
  const { daySpans, timeSpans, competingDay, competingTime } = selection;
  const resolveSpans = (spans: Span[]): ResolvedTiming[] => resolveTimings(spans, context, { isPhoto: true, title });
  const timings = resolveSpans(daySpans.concat(timeSpans));
  const flagTimings = (code: ReasonCode, competingSpans: Span[]): void => {
    const alternatives = resolveSpans(competingSpans).map(({ allDay, start, end }) => ({ allDay, start, end }));
    for (const { fields } of timings) fields.start = flagField(fields.start, { code }, alternatives);
  };
  if (competingDay) flagTimings('multiple-dates', [competingDay, ...timeSpans]);
  if (competingTime) flagTimings('multiple-times', [...daySpans, competingTime]);
  return timings;
}

/** Reads `page` as the announcement of one event: a flyer, poster, invitation or appointment card. */
export function extractFlyerEvents(page: Page, context: ExtractionContext): ExtractedEvent[] {
  const flyer = createFlyer(page, page.lines);
  const selection = hasCue(flyer, CUES.receipt) ? null : selectTiming(flyer, createReference(context));
  if (selection === null) return [];
  const { title, locationName, address, notes } = describeFlyer(flyer, selection.lines);
  return resolveSelection(selection, context, title?.text).map((timing) =>
    assembleEvent({ timing, title, locationName, address, notes }),
  );
}
