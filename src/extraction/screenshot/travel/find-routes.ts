import type { TextValue } from '../../assemble-event';
import { isTemporalSpan } from '../../grammar/span';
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
import { isContentWord } from '../screen/line-roles';
import { createNameValue } from '../screen/text-values';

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

function isAirportCode({ text, tokens }: PageLine): boolean {
  return (
    AIRPORT_CODE.test(text.trim()) &&
    tokens.every((token) => isContentWord(token) && !NON_AIRPORT_CODES.has(token.text))
  );
}

/** Returns the city printed above or below the code at `index`, else the code. */
function describeAirport({ lines, screen }: Content, index: number): TextValue {
  const code = lines[index] as PageLine;
  const city = [findLineAbove(lines, index), findLineBelow(lines, index)].find(
    (line) =>
      line &&
      !screen.roles.has(line) &&
      isStationName(line.tokens) &&
      Math.max(getLineGap(line, code), getLineGap(code, line)) <= MAX_CITY_GAP,
  );
  return createNameValue(city ?? code, 'airport');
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
  const index = tokens.findIndex((_token, tokenIndex) => ROUTE_SEPARATORS.startsAt(tokens, tokenIndex));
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
  return [
    {
      origin: createNameValue(origin, 'labelled'),
      destination: createNameValue(destination, 'labelled'),
      top: origin.top,
    },
  ];
}

/** Returns the origin and destination pairs of `content`, top to bottom. */
export function findRoutes(content: Content): Route[] {
  const routes = content.lines.flatMap((line, index) => readCodePair(content, index) ?? readRouteLine(line) ?? []);
  return routes.length > 0 ? routes : readLabelledRoute(content);
}
