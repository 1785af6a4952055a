import type { TextValue } from '../../assemble-event';
import { findSpan, isTemporalSpan } from '../../grammar/span';
import { getTokenText, type Token } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { findLineAbove, findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import {
  NON_AIRPORT_CODES,
  NON_ORIGIN_WORDS,
  ROUTE_SEPARATORS,
  TRAVEL_MODES,
} from '../../locales/en/screenshot/travel-words';
import type { Content } from '../content/content';
import { findField } from '../screen/labelled-fields';
import { createNameValue } from '../screen/text-values';
import { hasDay } from '../screen/timestamps';
import { isContentWord } from '../screen/token-kinds';

export interface Route {
  origin: TextValue;
  destination: TextValue;
  /** The top of the first line that names the route. */
  top: number;
}

const AIRPORT_CODE = /^[A-Z]{3}$/;
const MAX_STATION_TOKEN_COUNT = 7;
/** Multiple of the text height of the code. */
const MAX_CITY_GAP = 0.9;

function isStationName(tokens: readonly Token[]): boolean {
  return (
    tokens.length <= MAX_STATION_TOKEN_COUNT &&
    tokens.some(isContentWord) &&
    tokens.every(
      ({ kind, isCapitalized }, index) =>
        (kind === 'symbol' || isCapitalized) && !TRAVEL_MODES.findMatch(tokens, index),
    )
  );
}

function isAirportCode({ text, tokens, spans }: PageLine): boolean {
  return (
    tokens.length === 1 &&
    !spans.some(isTemporalSpan) &&
    AIRPORT_CODE.test(text.trim()) &&
    tokens.every((token) => (isContentWord(token) || token.senses.length === 0) && !NON_AIRPORT_CODES.has(token.text))
  );
}

/** Returns the city printed above or below the code at `index`, else the code. */
function describeAirport({ lines, screen }: Content, index: number): TextValue {
  const code = lines[index] as PageLine;
  const city = [findLineAbove(lines, index), findLineBelow(lines, index)].find(
    (line) =>
      line &&
      !screen.roles.has(line.lineIndex) &&
      isStationName(line.tokens) &&
      Math.max(getLineGap(line, code), getLineGap(code, line)) <= MAX_CITY_GAP,
  );
  return city ? createNameValue(city, 'airport') : { ...createNameValue(code, 'airport'), text: code.text.trim() };
}

export function isAirportRoute({ origin }: Route): boolean {
  return origin.trace?.[0] === 'airport';
}

/** "BOS" and "CLT" side by side. An icon or a duration can stand between them. */
function readCodePair(content: Content, index: number): Route | null {
  const { lines } = content;
  const origin = lines[index] as PageLine;
  if (!isAirportCode(origin)) return null;
  const offset = lines.slice(index + 1, index + 3).findIndex((line) => isAirportCode(line) && isSameRow(origin, line));
  if (offset < 0) return null;
  return {
    origin: describeAirport(content, index),
    destination: describeAirport(content, index + 1 + offset),
    top: origin.top,
  };
}

/** "York to Leeds". */
function readRouteLine(line: PageLine): Route | null {
  const { tokens } = line;
  const index = ROUTE_SEPARATORS.findStart(tokens);
  if (index <= 0 || NON_ORIGIN_WORDS.has(getTokenText(tokens, index - 1)) || line.spans.some(isTemporalSpan))
    return null;
  const endIndex = ROUTE_SEPARATORS.findEnd(tokens, index);
  if (!isStationName(tokens.slice(0, index)) || !isStationName(tokens.slice(endIndex))) return null;
  return {
    origin: createNameValue(line, 'route', 0, index),
    destination: createNameValue(line, 'route', endIndex),
    top: line.top,
  };
}

function readLabelledRoute({ fields }: Content): Route[] {
  const origin = findField(fields, 'from')?.values[0];
  const destination = findField(fields, 'to')?.values[0];
  if (!origin || !destination) return [];
  const { top } = origin;
  return [{ origin: createNameValue(origin, 'labelled'), destination: createNameValue(destination, 'labelled'), top }];
}

/** Returns the station that follows the time at the start of `line`, on that line or on the `next` one of its row. */
function readStop(line: PageLine, next: PageLine | undefined): TextValue | null {
  const time = findSpan(line.spans, 'time');
  if (time?.startIndex !== 0) return null;
  if (time.endIndex < line.tokens.length)
    return isStationName(line.tokens.slice(time.endIndex)) ? createNameValue(line, 'stop', time.endIndex) : null;
  return next && isSameRow(line, next) && isStationName(next.tokens) ? createNameValue(next, 'stop') : null;
}

/** "08:30 York" above "10:52 Leeds". */
function readStopPairs(lines: readonly PageLine[]): Route[] {
  const routes: Route[] = [];
  let start: Omit<Route, 'destination'> | null = null;
  for (const [index, line] of lines.entries()) {
    const stop = readStop(line, lines[index + 1]);
    if (!stop) continue;
    if (start) routes.push({ ...start, destination: stop });
    start = start ? null : { origin: stop, top: line.top };
  }
  // An agenda has more times than two per day.
  return start === null && routes.length <= lines.filter(hasDay).length ? routes : [];
}

/** Returns the origin and destination pairs of `content`, top to bottom. With `hasMode`, the page names a vehicle. */
export function findRoutes(content: Content, hasMode: boolean): Route[] {
  const routes: Route[] = [];
  content.lines.forEach((line, index) => {
    const route = readCodePair(content, index) ?? readRouteLine(line);
    if (route) routes.push(route);
  });
  if (routes.length === 0) routes.push(...readLabelledRoute(content));
  return routes.length === 0 && hasMode && content.isAppPage ? readStopPairs(content.lines) : routes;
}
