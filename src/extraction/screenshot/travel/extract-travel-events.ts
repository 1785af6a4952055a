import { findJourney } from './find-journey';
import { isAirportRoute, type Route } from './find-routes';
import { getLineSpan } from '../../annotation/line-text';
import { assembleEvent, type TextValue } from '../../assemble-event';
import { flagField } from '../../extracted-field';
import { findSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import { formatTravelTitle, type TravelMode } from '../../locales/en/screenshot/title-templates';
import { resolveTimings } from '../../resolution/resolve-timings';
import type { ExtractedEvent } from '../../types';
import type { Content } from '../content/content';
import { convertToEndSpans } from '../details/labelled-timing';
import {
  describeNoteFields,
  findField,
  type LabelledField,
  listLabelledSpans,
  listSpans,
  removeFields,
} from '../screen/labelled-fields';
import type { LabelKind } from '../screen/line-roles';

/** One journey of an itinerary. */
interface Leg {
  route: Route | undefined;
  lines: PageLine[];
  fields: LabelledField[];
}

/** "Date" and "Return" head a leg. Other labels mark a time that is not its departure. */
const LEG_LABELS: LabelKind[] = ['start', 'checkOut', 'from', 'to'];
const MAX_LEG_COUNT = 12;
const FLIGHT_NUMBER = /\b(?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?\d{2,4}\b(?![:.])/;

/** A leg starts at its date or at its route, whichever the page prints first. */
function splitLegs({ lines, fields }: Content, routes: readonly Route[]): Leg[] {
  const dateLines = lines.filter(({ spans }) => findSpan(spans, 'date'));
  if (routes.length < 2 || routes.length > MAX_LEG_COUNT || dateLines.length !== routes.length) {
    // A heading names the cities, and a later line the airport to go to.
    const route = routes[0] && { ...routes[0], origin: (routes.find(isAirportRoute) ?? routes[0]).origin };
    return [{ route, lines, fields }];
  }
  const tops = routes.map(({ top }, index) => Math.min(top, dateLines[index]?.top ?? top));
  return routes.map((route, index) => {
    const isInLeg = (line: PageLine | undefined): boolean =>
      line !== undefined && line.bottom > (tops[index] ?? 0) && line.bottom <= (tops[index + 1] ?? Infinity);
    return { route, lines: lines.filter(isInLeg), fields: fields.filter((field) => isInLeg(field.lines[0])) };
  });
}

function describeTitle({ route, fields }: Leg, unlabelledLines: readonly PageLine[], mode: TravelMode): TextValue {
  const numberLine = (findField(fields, 'vehicle')?.values ?? unlabelledLines).find(
    ({ text, spans }) => mode === 'flight' && FLIGHT_NUMBER.test(text) && !findSpan(spans, 'date'),
  );
  const serviceNumber = numberLine && FLIGHT_NUMBER.exec(numberLine.text)?.[0];
  return {
    text: formatTravelTitle(mode, serviceNumber, route?.destination.text),
    spans: (numberLine ? [getLineSpan(numberLine)] : []).concat(route?.destination.spans ?? []),
    alternatives: [formatTravelTitle(mode, '', route?.destination.text)],
    reason: route || serviceNumber ? null : { code: 'title-ambiguous' },
    trace: ['travel', mode],
  };
}

function createLegEvents(leg: Leg, mode: TravelMode, { context }: Content): ExtractedEvent[] {
  const { route, lines, fields } = leg;
  const unlabelledLines = removeFields(lines, fields, ({ kind }) => !LEG_LABELS.includes(kind));
  const spans = listLabelledSpans(fields, 'departure').concat(listSpans(unlabelledLines));
  const [departure, nextTime] = spans.filter(
    ({ kind, isLatent }) => !isLatent && (kind === 'time' || kind === 'timeRange'),
  );
  const boarding = findSpan(listLabelledSpans(fields, 'admission'), 'time');
  const arrivalSpans = convertToEndSpans(listLabelledSpans(fields, 'arrival').concat(nextTime ?? []));
  const startSpans = [findSpan(spans, 'date'), departure ?? boarding].filter((span) => span !== undefined);
  const title = describeTitle(leg, unlabelledLines, mode);
  return resolveTimings([...startSpans, ...arrivalSpans], context, { isPhoto: true }).map((timing) => {
    if (!departure)
      timing.fields.start = flagField(timing.fields.start, { code: boarding ? 'time-approximate' : 'time-missing' });
    // An airline prints the arrival in the destination's zone, which the page does not name.
    if (mode === 'flight' && timing.fields.end.spans.length > 0)
      timing.fields.end = flagField(timing.fields.end, { code: 'time-zone-ambiguous' });
    return assembleEvent({ timing, title, locationName: route?.origin, notes: describeNoteFields(fields) });
  });
}

/** Reads a boarding pass, a rail ticket or an itinerary, with one event per leg. Returns `null` for other content. */
export function extractTravelEvents(content: Content): ExtractedEvent[] | null {
  const journey = findJourney(content);
  if (journey === null) return null;
  const events = splitLegs(content, journey.routes).flatMap((leg) => createLegEvents(leg, journey.mode, content));
  return events.length > 0 ? events : null;
}
