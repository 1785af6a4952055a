import { describeFlyer } from './describe-flyer';
import { extractUndatedEvents } from './extract-undated-events';
import { createFlyer } from './flyer';
import { assembleEvent } from '../assemble-event';
import { resolveSelection } from './timing/resolve-selection';
import { selectTiming } from './timing/select-timing';
import type { Page } from '../layout/page';
import { createReference } from '../resolution/reference';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { applyNoticeTitle } from './title/notice-title';

/** Reads `page` as the announcement of one event: a flyer, poster, invitation or appointment card. */
export function extractFlyerEvents(page: Page, context: ExtractionContext): ExtractedEvent[] {
  const flyer = createFlyer(page, page.lines);
  const reference = createReference(context);
  const selection = selectTiming(flyer, reference);
  if (selection === null) return extractUndatedEvents(flyer, reference.today);
  const { title: heading, locationName, address, notes } = describeFlyer(flyer, selection.lines);
  const title = heading && applyNoticeTitle(heading, flyer, selection.lines[0], context);
  return resolveSelection(selection, context, title?.text).map((timing) =>
    assembleEvent({ timing, title, locationName, address, notes }),
  );
}
