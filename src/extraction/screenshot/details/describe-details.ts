import { findHeading } from './find-heading';
import { describeUnnamedBooking, findStatedTitle } from './stated-titles';
import { type AnnotatedLine, endsWithCue } from '../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import type { TextValue } from '../../assemble-event';
import type { TextValues } from '../../flyer/describe-flyer';
import { describeNotes } from '../../flyer/describe-notes';
import type { Flyer } from '../../flyer/flyer';
import { describeLocation, type Location } from '../../flyer/location/describe-location';
import { findSpan, isDaySpan } from '../../grammar/span';
import { joinValues } from '../../join-values';
import type { PageLine } from '../../layout/page';
import { GUEST_WORDS, HOSPITALITY_PHRASES, PARTY_SIZE_PHRASES } from '../../locales/en/screenshot/booking-words';
import type { Content } from '../content/content';
import { describeNoteFields, findField } from '../screen/labelled-fields';
import { getRole, type Screen } from '../screen/screen';
import { createNameValue } from '../screen/text-values';
import { isLargeType } from '../screen/type-size';

/** Returns the part of a labelled location that precedes its address. */
function findLabelledVenue({ fields }: Content): TextValue | null {
  for (const { kind, values } of fields) {
    const line = values[0];
    // A hotel's "Room" is a room type, which has no number.
    const isVenue = kind === 'venue' || (kind === 'room' && line?.tokens.some((token) => token.kind === 'number'));
    if (!isVenue || !line || (line.tokens[0]?.kind === 'number' && findSpan(line.spans, 'address'))) continue;
    let endIndex = (findSpan(line.spans, 'address') ?? findSpan(line.spans, 'link'))?.startIndex ?? line.tokens.length;
    if (endIndex < line.tokens.length && line.tokens[endIndex - 1]?.kind === 'symbol') endIndex--;
    if (endIndex > 0) return createNameValue(line, 'labelled', 0, endIndex);
  }
  return null;
}

/** A flyer's "Oak Tennis Club" can be its sponsor. An app's page has none, so there it is the venue. */
function findVenueName({ lines }: Flyer, usedLines: readonly AnnotatedLine[]): TextValue | null {
  const line = lines.find(
    (other) =>
      endsWithCue(other, VENUE_NOUN_CUES) &&
      other.tokens.length > 1 &&
      other.tokens.every(({ isCapitalized }) => isCapitalized) &&
      other.top > (usedLines[0]?.top ?? Infinity) &&
      !usedLines.includes(other),
  );
  return line ? { ...createNameValue(line, 'weakVenueNoun'), reason: { code: 'location-ambiguous' } } : null;
}

/** Between the title and the date, a name with no sign of a venue is the host's. */
function isByline({ locationName, address, lines }: Location, dateLine: PageLine | undefined): boolean {
  return (
    Boolean(locationName?.reason) &&
    address.text === '' &&
    lines.every((line) => line.top < (dateLine?.top ?? 0) && !hasCue(line, VENUE_NOUN_CUES | CUES.onlineVenue))
  );
}

/** A video call has guests too, but no address. */
function isHospitalityBooking({ lines }: Screen, hasAddress: boolean): boolean {
  return lines.some(
    ({ tokens }) => HOSPITALITY_PHRASES.occursIn(tokens) || (hasAddress && GUEST_WORDS.occursIn(tokens)),
  );
}

function overrideValue(stated: TextValue | null, ranked: TextValue | null | undefined): TextValue | null {
  return stated ? { ...stated, alternatives: ranked ? [ranked.text] : [] } : (ranked ?? null);
}

/** The organizer, the instructor or the party size, in body type. */
export function isNoteLine(screen: Screen, line: PageLine): boolean {
  return (
    (getRole(screen, line) === 'organizer' || PARTY_SIZE_PHRASES.startsAt(line.tokens, 0)) &&
    !isLargeType(line, screen.page) &&
    !line.spans.some((span) => isDaySpan(span) || (!span.isLatent && isClockSpan(span)))
  );
}

/**
 * Ranks the lines of `flyer` by their layout, and overrides the result with the values that `content` labels.
 * `pageFlyer` also has the lines that only contribute notes.
 */
export function describeDetails(
  content: Content,
  flyer: Flyer,
  pageFlyer: Flyer,
  timingLines: readonly AnnotatedLine[],
): TextValues {
  const { screen, lines, fields } = content;
  const { title: heading, lines: titleLines } = findHeading(content, flyer, timingLines[0]);
  const statedTitle = findStatedTitle(content, titleLines[0]);
  const labelledIndexes = findField(fields, 'title')?.lines.map(({ lineIndex }) => lineIndex);
  const location = describeLocation(
    flyer,
    timingLines,
    labelledIndexes ? flyer.lines.filter(({ lineIndex }) => labelledIndexes.includes(lineIndex)) : titleLines,
  );
  // "You're all set for Dover" names the town of the address.
  const namesTown = heading && statedTitle && location.address.text.includes(`, ${statedTitle.text}`);
  const title = overrideValue(namesTown ? null : statedTitle, heading);
  const venue = overrideValue(
    findLabelledVenue(content),
    isByline(location, timingLines[0])
      ? null
      : (location.locationName ?? findVenueName(flyer, titleLines.concat(location.lines))),
  );
  const isNamedAfterVenue =
    title !== null &&
    (venue === null || Boolean(venue.reason)) &&
    isHospitalityBooking(screen, location.address.text !== '');
  const noteLines = lines
    .filter((line) => isNoteLine(screen, line))
    .map((line) => createNameValue(line, 'detailLines'));
  const otherNotes = describeNotes(pageFlyer, titleLines.concat(timingLines, location.lines));
  return {
    title: title ?? describeUnnamedBooking(content, venue),
    locationName: isNamedAfterVenue ? { text: title.text, spans: title.spans, trace: ['bookedBusiness'] } : venue,
    address: location.address,
    notes: joinValues([...noteLines, describeNoteFields(fields), otherNotes], '\n'),
  };
}
