import type { TextValue } from '../../assemble-event';
import type { TextValues } from '../../flyer/describe-lines';
import { findSpan, isDaySpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import { HOSPITALITY_PHRASES, PARTY_SIZE_PHRASES, TITLE_PREFIXES } from '../../locales/en/screenshot/booking-words';
import type { Content } from '../content/content';
import { readEventName } from '../content/event-names';
import { describeNoteFields, findField } from '../screen/labelled-fields';
import { createNameValue, joinValues } from '../screen/text-values';
import { getRole, type Screen } from '../screen/screen';
import { describeNotes } from '../../flyer/describe-notes';
import type { Flyer, FlyerLine } from '../../flyer/flyer';
import { describeLocation } from '../../flyer/location/describe-location';
import { describeTitle } from '../../flyer/title/describe-title';
import { rankHeadings } from './rank-headings';
import { isLargeType } from '../screen/text-blocks';
import { isClockSpan } from '../../flyer/field-spans';

/** A label or "Your tickets for" names the event. An email's subject does so unless its body has a heading. */
function findStatedTitle(content: Content, heading: PageLine | undefined): TextValue | null {
  const { screen, lines, fields, subject } = content;
  const labelledLines = findField(fields, 'title')?.values;
  if (labelledLines)
    return joinValues(
      labelledLines.map((line) => createNameValue(line, 'labelled')),
      ' ',
    );
  const introducedName = (subject ? [subject, ...lines] : lines)
    .filter(({ tokens }) => TITLE_PREFIXES.startsAt(tokens, 0))
    .map((line) => readEventName(line, 'introduced'))
    .find((name) => name !== null && /^[A-Z]/.test(name.text));
  if (introducedName) return introducedName;
  const hasHeading = heading !== undefined && isLargeType(heading, screen.page);
  return subject && !hasHeading ? readEventName(subject, 'subject') : null;
}

/** Returns the part of a labelled location that precedes its address. */
function findLabelledVenue({ fields }: Content): TextValue | null {
  for (const { kind, values } of fields) {
    const line = values[0];
    if (kind !== 'venue' || !line) continue;
    let endIndex = (findSpan(line.spans, 'address') ?? findSpan(line.spans, 'link'))?.startIndex ?? line.tokens.length;
    if (endIndex < line.tokens.length && line.tokens[endIndex - 1]?.kind === 'symbol') endIndex--;
    if (endIndex > 0) return createNameValue(line, 'labelled', 0, endIndex);
  }
  return null;
}

/** "Pacific Time (US and Canada)". */
function isZoneName(venue: TextValue | null, timingLines: readonly FlyerLine[]): boolean {
  const source = venue?.spans?.[0];
  return timingLines.some(({ lineIndex, spans, tokens }) => {
    const zone = findSpan(spans, 'timeZone');
    return zone !== undefined && lineIndex === source?.lineIndex && tokens[zone.endIndex]?.text === '[';
  });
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

/** Ranks the lines of `flyer` by their layout, and overrides the result with the values that `content` labels. */
export function describeDetails(content: Content, flyer: Flyer, timingLines: readonly FlyerLine[]): TextValues {
  const { screen, lines, fields } = content;
  const titles = rankHeadings(content, flyer, timingLines[0]);
  const titleLines = titles[0]?.phrases.map(({ line }) => line) ?? [];
  const statedTitle = findStatedTitle(content, titleLines[0]);
  const location = describeLocation(flyer, timingLines, titleLines);
  const title = overrideValue(statedTitle, describeTitle(titles, flyer, location.lines));
  const venue = overrideValue(
    findLabelledVenue(content),
    isZoneName(location.locationName, timingLines) ? null : location.locationName,
  );
  const isNamedAfterVenue =
    title !== null &&
    (venue === null || Boolean(venue.reason)) &&
    screen.lines.some(({ tokens }) => HOSPITALITY_PHRASES.occursIn(tokens));
  const noteLines = lines
    .filter((line) => isNoteLine(screen, line))
    .map((line) => createNameValue(line, 'detailLines'));
  const otherNotes = describeNotes(flyer, titleLines.concat(timingLines, location.lines));
  return {
    title,
    locationName: isNamedAfterVenue ? { text: title.text, spans: title.spans, trace: ['bookedBusiness'] } : venue,
    address: location.address,
    notes: joinValues([...noteLines, describeNoteFields(fields), otherNotes], '\n'),
  };
}
