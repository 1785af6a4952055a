import { describeTicketTitle } from './describe-ticket-title';
import { isTicketStub, listColumnLines } from './ticket-layout';
import { describeName, findNameEnd, isNameLine, isShortAddress } from './ticket-names';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { assembleEvent, type TextValue } from '../../assemble-event';
import { describeNotes } from '../../flyer/describe-notes';
import { createFlyer } from '../../flyer/flyer';
import { describeLocation } from '../../flyer/location/describe-location';
import { resolveSelection } from '../../flyer/timing/resolve-selection';
import { selectTiming } from '../../flyer/timing/select-timing';
import { findSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import { SUBTITLE_WORDS, VENUE_PREFIXES } from '../../locales/en/screenshot/ticket-words';
import type { Reference } from '../../resolution/reference';
import type { ExtractedEvent } from '../../types';
import type { Screen } from '../screen/screen';
import { createNameValue } from '../screen/text-values';

function hasAddress({ spans }: PageLine): boolean {
  return spans.some(({ kind }) => kind === 'address');
}

/** The performer comes first and the venue last, unless an address or a venue noun shows otherwise. */
function selectVenueLine(names: readonly AnnotatedLine[]): AnnotatedLine | undefined {
  if (names.length < 2) return undefined;
  const reversedNames = [...names].reverse();
  return (
    names.find(({ spans, below }) => findSpan(spans, 'address') ?? below?.fieldSpans[0]?.kind === 'address') ??
    reversedNames.find((line) => hasCue(line, CUES.venueNoun)) ??
    names.find(({ below }) => isShortAddress(below)) ??
    reversedNames.find((line) => line !== names[0] && !SUBTITLE_WORDS.occursIn(line.tokens))
  );
}

function describeVenue(line: AnnotatedLine, names: readonly AnnotatedLine[]): TextValue {
  const startIndex = VENUE_PREFIXES.findEnd(line.tokens, 0);
  if (startIndex > 0) return createNameValue(line, 'introduced', startIndex, findNameEnd(line));
  const reason = hasCue(line, CUES.venueNoun) ? null : ({ code: 'location-ambiguous' } as const);
  return { ...describeName(line, names, 'ticketVenue'), reason };
}

/** A ticket abbreviates the street after the venue to a number and a name: "THE LOFT * 12 GRAND". */
function findShortAddress(venueLine: AnnotatedLine | undefined): TextValue | null {
  if (!venueLine) return null;
  if (venueLine.below && isShortAddress(venueLine.below)) return createNameValue(venueLine.below, 'belowVenue');
  const startIndex = findNameEnd(venueLine) + 1;
  return venueLine.tokens[startIndex]?.kind === 'number' ? createNameValue(venueLine, 'afterVenue', startIndex) : null;
}

/** Reads a box-office ticket, whose event is the column above and below its date. Returns `null` for other pages. */
export function extractTicketStubEvents(screen: Screen, reference: Reference): ExtractedEvent[] | null {
  if (!isTicketStub(screen)) return null;
  const column = createFlyer(screen.page, listColumnLines(screen));
  const columnSelection = selectTiming(column, reference);
  const selection =
    columnSelection?.hasCalendarDate && columnSelection.timeSpans.length > 0
      ? columnSelection
      : selectTiming(createFlyer(screen.page, screen.lines), reference);
  if (!selection) return null;
  const names = column.lines.filter(isNameLine);
  const venueLine = selectVenueLine(names);
  const title = describeTicketTitle(names.filter((line) => line !== venueLine));
  const locationName = venueLine && describeVenue(venueLine, names);
  const fullAddress = describeLocation(createFlyer(screen.page, column.lines.filter(hasAddress)), [], []).address;
  const address = fullAddress.text ? fullAddress : findShortAddress(venueLine);
  const notes = describeNotes(column, names);
  return resolveSelection(selection, reference.context, title?.text).map((timing) =>
    assembleEvent({ timing, title, locationName, address, notes }),
  );
}
