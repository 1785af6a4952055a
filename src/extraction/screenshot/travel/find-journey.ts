import { findRoutes, isAirportRoute, type Route } from './find-routes';
import type { TravelMode } from '../../locales/en/screenshot/title-templates';
import { TRAVEL_MODES } from '../../locales/en/screenshot/travel-words';
import type { Content } from '../content/content';
import { findField } from '../screen/labelled-fields';
import { hasClock, hasDay } from '../screen/timestamps';

const JOURNEY_WEIGHTS = {
  departureLabel: 1.5,
  route: 1,
  airportCodes: 1,
  /** A word such as "flight" or "train". */
  mode: 1,
  seatOrReference: 0.5,
  severalTimes: 0.5,
};

const MIN_JOURNEY_SCORE = 2.5;
/** The departure and arrival in both directions. */
const MAX_DAY_LINES_PER_ROUTE = 4;

function findTravelMode({ screen }: Content): TravelMode {
  for (const { tokens } of screen.lines) {
    const match = TRAVEL_MODES.findFirstMatch(tokens);
    if (match) return match.kind;
  }
  return 'unknown';
}

/** Returns `null` unless `content` is a travel booking. */
export function findJourney(content: Content): { mode: TravelMode; routes: Route[] } | null {
  const { lines, fields } = content;
  const weights = JOURNEY_WEIGHTS;
  const mode = findTravelMode(content);
  let score = mode === 'unknown' ? 0 : weights.mode;
  if (findField(fields, 'departure')) score += weights.departureLabel;
  if (findField(fields, 'seat') ?? findField(fields, 'reference')) score += weights.seatOrReference;
  if (score === 0) return null;
  const routes = findRoutes(content, mode !== 'unknown');
  if (routes.length === 0 && mode === 'unknown' && !findField(fields, 'arrival')) return null;
  // A team's schedule can have a "Bus" or a "Departs" column.
  if (lines.filter(hasDay).length > MAX_DAY_LINES_PER_ROUTE * Math.max(1, routes.length)) return null;
  const hasAirportCodes = routes.some(isAirportRoute);
  if (routes.length > 0) score += weights.route;
  if (hasAirportCodes) score += weights.airportCodes;
  if (lines.filter(hasClock).length > 1) score += weights.severalTimes;
  return score < MIN_JOURNEY_SCORE ? null : { mode: mode === 'unknown' && hasAirportCodes ? 'flight' : mode, routes };
}
