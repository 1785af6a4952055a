import { formatHeading } from './format-heading';
import type { TitleCandidate } from './score-heading';
import { findEventName, findTitlePhrase } from './split-title-text';
import { FEATURES } from './title-features';
import { CUES, hasCue } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { COUPLE_CONNECTIVES, HONOREE_LINKS } from '../../locales/en/annotation/connective-words';
import { formatAppointmentTitle, formatHonoreeTitle, formatWeddingTitle } from '../../locales/en/flyer/title-templates';
import type { Flyer } from '../flyer';

/** Returns `null` unless `title` is two names. OCR often misses the ornate ampersand between them. */
function formatCouple(text: string, { phrases }: TitleCandidate): string | null {
  if (text.split(/\b/).some((word) => COUPLE_CONNECTIVES.has(word.trim().toLowerCase()))) return text;
  const isCouple = phrases.length === 2 && phrases.every(({ cues, wordCount }) => cues === 0 && wordCount === 1);
  return isCouple ? phrases.map((name) => formatHeading([name]).text).join(' & ') : null;
}

/** Returns the occasion in "a baby shower honoring" when that ends the line before `title`. */
function findOccasion({ phrases }: TitleCandidate, { lines }: Flyer): string | null {
  const line = lines[lines.indexOf((phrases[0] as Phrase).line) - 1];
  const phrase = line && hasCue(line, CUES.eventNoun) && findTitlePhrase(line);
  const name = phrase && findEventName(phrase);
  if (!name || name.endIndex === line.tokens.length) return null;
  return HONOREE_LINKS.findEnd(line.tokens, name.endIndex) === line.tokens.length ? formatHeading([name]).text : null;
}

/** A card's largest text names a provider, an honoree or a couple. Returns the titles that add its occasion. */
export function listOccasionTitles(text: string, title: TitleCandidate, flyer: Flyer): string[] {
  if (title.features & FEATURES.eventNoun) return [];
  if (hasCue(flyer, CUES.appointment))
    return [formatAppointmentTitle(title.features & FEATURES.boilerplate ? '' : text)];
  const occasion = findOccasion(title, flyer);
  if (occasion) return [formatHonoreeTitle(occasion, text), occasion];
  const couple = hasCue(flyer, CUES.wedding) ? formatCouple(text, title) : null;
  return couple ? [formatWeddingTitle(couple)] : [];
}
