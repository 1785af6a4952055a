import { isTicketStub, listColumnLines } from './ticket-layout';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { assembleEvent, type TextValue } from '../../assemble-event';
import { describeNotes } from '../../flyer/describe-notes';
import { createFlyer } from '../../flyer/flyer';
import { describeLocation } from '../../flyer/location/describe-location';
import { resolveSelection } from '../../flyer/timing/resolve-selection';
import { selectTiming } from '../../flyer/timing/select-timing';
import { findSpan } from '../../grammar/span';
import { hasCategory, isAttached } from '../../grammar/token';
import { joinValues } from '../../join-values';
import type { PageLine } from '../../layout/page';
import { LINE_PREFIX_ROLES } from '../../locales/en/screenshot/line-roles';
import {
  OPPONENT_LINKS,
  PRESENTER_WORDS,
  SUBTITLE_WORDS,
  SUPPORT_PREFIXES,
  TICKET_CONDITIONS,
} from '../../locales/en/screenshot/ticket-words';
import type { Reference } from '../../resolution/reference';
import type { ExtractedEvent } from '../../types';
import { isContentWord } from '../screen/line-roles';
import type { Screen } from '../screen/screen';
import { createNameValue } from '../screen/text-values';

const MIN_NAME_LENGTH = 3;
const SEGMENT_SEPARATORS = ['*', '•'];

/** Returns the index at which a separator, an address, a time or a price ends the name on `line`. */
function findNameEnd({ tokens, fieldSpans }: AnnotatedLine): number {
  const separatorIndex = tokens.findIndex(({ text }, index) => index > 0 && SEGMENT_SEPARATORS.includes(text));
  let endIndex = Math.min(separatorIndex < 0 ? tokens.length : separatorIndex, fieldSpans[0]?.startIndex ?? Infinity);
  while (endIndex > 0 && tokens[endIndex - 1]?.kind === 'symbol' && tokens[endIndex - 1]?.text !== "'s") endIndex--;
  return endIndex;
}

/** An event code mixes letters and digits; a price or a radio station starts with a decimal. */
function isCode({ tokens }: PageLine): boolean {
  return tokens.some(
    ({ kind, text }, index) =>
      kind === 'number' &&
      (text.includes('.') || (text.length > 1 && isAttached(tokens, index) && tokens[index - 1]?.kind === 'word')),
  );
}

function isAddressLine({ tokens, spans }: PageLine): boolean {
  return hasCategory(tokens[0], 'digits') || spans.some(({ kind }) => kind === 'address');
}

function isNameLine(line: AnnotatedLine): boolean {
  const tokens = line.tokens.slice(0, findNameEnd(line));
  const isPresenter = PRESENTER_WORDS.occursIn(line.tokens) || PRESENTER_WORDS.startsAt(line.below?.tokens ?? [], 0);
  return (
    tokens.some((token) => isContentWord(token) && token.text.length >= MIN_NAME_LENGTH) &&
    LINE_PREFIX_ROLES.findMatch(tokens, 0)?.kind !== 'ticketTerm' &&
    !isPresenter &&
    !line.spans.some((span) => span.kind === 'address' && span.startIndex === 0 && span.endIndex >= tokens.length) &&
    !isCode(line) &&
    !TICKET_CONDITIONS.occursIn(tokens) &&
    !SUPPORT_PREFIXES.startsAt(tokens, 0)
  );
}

/** The performer comes first and the venue last, unless an address or a venue noun shows otherwise. */
function selectVenueLine(names: readonly AnnotatedLine[]): AnnotatedLine | undefined {
  if (names.length < 2) return undefined;
  const reversedNames = [...names].reverse();
  return (
    names.find(({ spans, below }) => findSpan(spans, 'address') ?? below?.fieldSpans[0]?.kind === 'address') ??
    reversedNames.find((line) => hasCue(line, CUES.venueNoun)) ??
    reversedNames.find((line) => line !== names[0] && !SUBTITLE_WORDS.occursIn(line.tokens))
  );
}

/** A ticket abbreviates the street after the venue to a number and a name: "THE LOFT * 12 GRAND". */
function findShortAddress(venueLine: AnnotatedLine | undefined): TextValue | null {
  if (!venueLine) return null;
  const startIndex = findNameEnd(venueLine) + 1;
  return venueLine.tokens[startIndex]?.kind === 'number' ? createNameValue(venueLine, 'afterVenue', startIndex) : null;
}

function describeName(
  line: AnnotatedLine | undefined,
  names: readonly AnnotatedLine[],
  feature: string,
): TextValue | null {
  const createValue = (name: AnnotatedLine): TextValue =>
    createNameValue(
      name,
      feature,
      name.tokens.findIndex(({ kind }) => kind !== 'symbol'),
      findNameEnd(name),
    );
  const alternatives = names.filter((other) => other !== line).map((other) => createValue(other).text);
  return line ? { ...createValue(line), alternatives } : null;
}

/** The title is the first of `names`, or the two teams around "vs". */
function describeTitle(names: readonly AnnotatedLine[]): TextValue | null {
  const [first, second] = names;
  if (first && second) {
    const lines = first.below && first.below === second.above ? [first, first.below, second] : [first, second];
    const isMatch = lines.some(
      ({ tokens }) => OPPONENT_LINKS.startsAt(tokens, 0) || OPPONENT_LINKS.startsAt(tokens, tokens.length - 1),
    );
    if (isMatch)
      return joinValues(
        lines.map((line) => createNameValue(line, 'opponents')),
        ' ',
      );
  }
  const title = describeName(first, names, 'firstTicketName');
  return title && { ...title, reason: second ? { code: 'title-ambiguous' } : null };
}

/** Reads a box-office ticket, whose event is the column above and below its date. Returns `null` for other pages. */
export function extractTicketStubEvents(screen: Screen, reference: Reference): ExtractedEvent[] | null {
  if (!isTicketStub(screen)) return null;
  const selection = selectTiming(createFlyer(screen.page, screen.lines), reference);
  const dateLine = selection?.lines[0];
  if (!selection || !dateLine) return null;
  const column = createFlyer(screen.page, listColumnLines(screen.page, dateLine));
  const { address } = describeLocation(createFlyer(screen.page, column.lines.filter(isAddressLine)), [], []);
  const names = column.lines.filter(isNameLine);
  const venueLine = selectVenueLine(names);
  const title = describeTitle(names.filter((line) => line !== venueLine));
  const locationName = describeName(venueLine, names, 'ticketVenue');
  if (locationName && !hasCue(venueLine, CUES.venueNoun)) locationName.reason = { code: 'location-ambiguous' };
  const notes = describeNotes(column, names);
  return resolveSelection(selectTiming(column, reference) ?? selection, reference.context, title?.text).map((timing) =>
    assembleEvent({
      timing,
      title,
      locationName,
      address: address.text ? address : findShortAddress(venueLine),
      notes,
    }),
  );
}
