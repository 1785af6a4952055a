import type { TitleCandidate } from './rank-titles';
import { convertCapitalsToTitleCase } from '../../domain/title-case';
import type { TextValue } from '../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../extracted-field';
import { formatTerms, getTermText, listSourceSpans } from '../grammar/terms';
import type { Title } from '../locales/en/lexicon/activity-words';
import type { Clause } from '../locales/en/sentence/read-clause';
import { NON_TITLE_STARTERS } from '../locales/en/sentence/vocabulary/clause-phrases';
import { INVITEE_LINK } from '../locales/en/sentence/vocabulary/command-phrases';

export interface TitleValue extends TextValue {
  /** The terms, or the text when a span hides some of its words. */
  content: Title;
}

/** With a smaller lead over the next candidate, the title is flagged. */
const DECISIVE_MARGIN = 1;
const MAX_CONFIDENT_TERM_COUNT = 16;
const LOWERCASE_A = 0x61;
const LOWERCASE_Z = 0x7a;
const CASE_OFFSET = 0x20;

function isLowercaseAt(text: string, offset: number): boolean {
  return offset < text.length && text.charCodeAt(offset) >= LOWERCASE_A && text.charCodeAt(offset) <= LOWERCASE_Z;
}

export function capitalizeTitle(text: string): string {
  if (!isLowercaseAt(text, 1) && !(/^[^A-Z]{2}/.test(text) && /[a-z]/.test(text)))
    return convertCapitalsToTitleCase(text);
  const code = text.charCodeAt(0);
  if (code < LOWERCASE_A) return text;
  return (code <= LOWERCASE_Z ? String.fromCharCode(code - CASE_OFFSET) : text.charAt(0).toUpperCase()) + text.slice(1);
}

/** Names an untitled event after its place: "I'll be in Denver on Friday". */
export function createPlaceTitle(venue: TextValue): TextValue {
  return { ...venue, text: capitalizeTitle(venue.text), reason: { code: 'title-ambiguous' } };
}

function formatTitle({ lineText, titleTerms: { title, invitees } }: Clause, suffix = ''): string {
  let text = formatTerms(lineText, title);
  if (title.length === 1 && title[0]?.span?.kind === 'quotation') text = text.slice(1, -1).trim();
  if (invitees.length > 0) text += ` ${INVITEE_LINK} ${formatTerms(lineText, invitees)}`;
  return capitalizeTitle(text + suffix);
}

/** Formats the best of `candidates`. A place in its clause stays in the title unless it is the event's `venue`. */
export function createTitle(candidates: readonly TitleCandidate[], venue: TextValue | null): TitleValue | null {
  const best = candidates[0];
  if (best === undefined) return null;
  const { clause } = best.statement;
  const { title } = clause.titleTerms;
  let text = formatTitle(clause);
  let isAmbiguous = title.length > MAX_CONFIDENT_TERM_COUNT || NON_TITLE_STARTERS.has(getTermText(title, 0));
  const alternatives: string[] = [];
  for (const rival of candidates) {
    if (rival.score <= 0 || alternatives.length === MAX_ALTERNATIVE_COUNT) break;
    if (rival === best) continue;
    isAmbiguous ||= best.score - rival.score < DECISIVE_MARGIN;
    alternatives.push(formatTitle(rival.statement.clause));
  }
  if (clause.venuePhrase !== '') {
    const textWithVenue = formatTitle(clause, ` ${clause.venuePhrase}`);
    alternatives.push(clause.venue === venue ? textWithVenue : text);
    if (clause.venue !== venue) text = textWithVenue;
  }
  return {
    text,
    reason: isAmbiguous ? { code: 'title-ambiguous' } : null,
    spans: listSourceSpans(title),
    alternatives,
    trace: best.features,
    content: title.some(({ span }) => span !== null) ? text : title,
  };
}
