import { describeDetails, isNoteLine } from './describe-details';
import { findStatedInterval, isAllDayLabel, listTimeQualifiers } from './labelled-timing';
import { listSecondaryLines } from './main-event';
import { assembleEvent } from '../../assemble-event';
import { extractFlyerEvents } from '../../flyer/extract-flyer-events';
import { createFlyer, type Flyer } from '../../flyer/flyer';
import { resolveSelection } from '../../flyer/timing/resolve-selection';
import { selectTiming } from '../../flyer/timing/select-timing';
import { isTemporalSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import { createReference } from '../../resolution/reference';
import { resolveTimings } from '../../resolution/resolve-timings';
import type { ExtractedEvent } from '../../types';
import type { Content } from '../content/content';
import { extractListEvents } from '../content/extract-list-events';
import { isNoteField, listSpans, removeFields } from '../screen/labelled-fields';
import type { RoleKind } from '../screen/line-roles';
import type { Screen } from '../screen/screen';
import { hasClock } from '../screen/timestamps';

const BOILERPLATE_ROLES: RoleKind[] = ['confirmation', 'courtesy', 'heading', 'asideHeading', 'ticketTerm'];

/** The flyer strategy would take a label for a name. It needs one only to read a bare "7.30" as a time. */
function isBoilerplate({ roles, page }: Screen, line: PageLine, hasBareTime: boolean): boolean {
  const role = roles.get(line.lineIndex);
  if (role === undefined) return isAllDayLabel(line) && page.lines.filter(hasClock).length > 1;
  if (role.isLabel) return !(hasBareTime && role.kind === 'start') && role.endIndex === line.tokens.length;
  return BOILERPLATE_ROLES.includes(role.kind) && !line.spans.some(isTemporalSpan);
}

/** Leaves out boilerplate, and the labelled fields that are neither the event's name, timing nor location. */
function listEventLines({ screen, lines, fields }: Content): PageLine[] {
  const hasBareTime = fields.some(({ kind, values }) => kind === 'start' && !listSpans(values).some(isTemporalSpan));
  return removeFields(lines, fields, (field) => isNoteField(field) || field.kind === 'transactionDate').filter(
    (line) => !isNoteLine(screen, line) && !isBoilerplate(screen, line, hasBareTime),
  );
}

function removeLines(flyer: Flyer, otherLines: readonly PageLine[]): Flyer {
  if (otherLines.length === 0) return flyer;
  const otherIndexes = new Set(otherLines.map(({ lineIndex }) => lineIndex));
  return { ...flyer, lines: flyer.lines.filter(({ lineIndex }) => !otherIndexes.has(lineIndex)) };
}

/** Reads an event page, a booking or a mobile ticket, and passes a list or a flyer to its own strategy. */
export function extractDetailEvents(content: Content): ExtractedEvent[] {
  const { screen, fields, context } = content;
  const reference = createReference(context);
  const secondaryLines = content.isAppPage ? listSecondaryLines(content, reference) : null;
  const listEvents = secondaryLines ? null : extractListEvents(content);
  if (listEvents) return listEvents;
  if (!content.isAppPage) return extractFlyerEvents({ ...screen.page, lines: content.lines }, context);

  const pageFlyer = createFlyer(screen.page, listEventLines(content));
  const flyer = removeLines(pageFlyer, secondaryLines ?? []);
  const selection = selectTiming(flyer, reference);
  if (selection === null) return [];
  if (selection.timeSpans.length > 0) selection.timeSpans.push(...listTimeQualifiers(fields, flyer.lines));
  const { title, locationName, address, notes } = describeDetails(content, flyer, pageFlyer, selection.lines);
  const interval = findStatedInterval(content);
  const timings = interval
    ? resolveTimings(interval, context, { isPhoto: true })
    : resolveSelection(selection, context, title?.text);
  return timings.map((timing) => assembleEvent({ timing, title, locationName, address, notes }));
}
