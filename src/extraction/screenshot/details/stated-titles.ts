import type { TextValue } from '../../assemble-event';
import { joinValues } from '../../join-values';
import type { PageLine } from '../../layout/page';
import { BOOKING_NOUNS, TITLE_PREFIXES, TITLE_SUFFIXES } from '../../locales/en/screenshot/booking-words';
import { formatTitleWithPerson } from '../../locales/en/screenshot/title-templates';
import { capitalizeTitle } from '../../text/create-title';
import type { Content } from '../content/content';
import { readEventName } from '../content/read-event-name';
import { findField } from '../screen/labelled-fields';
import { getRole } from '../screen/screen';
import { createNameValue } from '../screen/text-values';
import { isLargeType } from '../screen/type-size';

/** "Your tickets for NAME" on any line, or "NAME is confirmed" in the heading. */
function findIntroducedName({ lines, subject }: Content, heading: PageLine | undefined): TextValue | null {
  for (const line of subject ? [subject, ...lines] : lines) {
    const name = TITLE_PREFIXES.startsAt(line.tokens, 0) ? readEventName(line, 'introduced') : null;
    if (name && /^[A-Z]/.test(name.text)) return name;
  }
  return heading && TITLE_SUFFIXES.occursIn(heading.tokens) ? readEventName(heading, 'confirmed') : null;
}

/** Returns the title that a label or a phrase marks. An email's subject is one unless `heading` is in large type. */
export function findStatedTitle(content: Content, heading: PageLine | undefined): TextValue | null {
  const { screen, fields, subject } = content;
  const hasHeading = heading !== undefined && isLargeType(heading, screen.page);
  const field = findField(fields, 'title') ?? (hasHeading ? undefined : findField(fields, 'category'));
  const labelledValues = field?.values.map((line) => createNameValue(line, 'labelled')) ?? [];
  const usesSubject = subject !== null && !hasHeading;
  const title =
    joinValues(labelledValues, ' ') ??
    findIntroducedName(content, heading) ??
    (usesSubject ? readEventName(subject, 'subject') : null);
  return title && { ...title, text: capitalizeTitle(title.text) };
}

/** Titles a confirmation that names no event: "Appointment with Dr. Rao", else its venue, else "Appointment". */
export function describeUnnamedBooking({ screen, fields }: Content, venue: TextValue | null): TextValue | null {
  const heading = screen.lines.find(
    (line) =>
      ['confirmation', 'heading'].includes(getRole(screen, line) ?? '') &&
      line.tokens.some(({ text }) => BOOKING_NOUNS.has(text)),
  );
  const provider = findField(fields, 'provider')?.values[0];
  if (!heading || (venue && !provider))
    return venue && { ...venue, alternatives: [], reason: { code: 'title-ambiguous' } };
  const index = heading.tokens.findIndex(({ text }) => BOOKING_NOUNS.has(text));
  const noun = createNameValue(heading, 'bookingNoun', index, index + 1);
  const text = capitalizeTitle(noun.text);
  return provider
    ? { ...noun, text: formatTitleWithPerson(text, createNameValue(provider, 'labelled').text) }
    : { ...noun, text, reason: { code: 'title-ambiguous' } };
}
