import { formatHeading } from './format-heading';
import type { TitleCandidate } from './score-heading';
import { selectAlternatives } from './select-alternatives';
import { FEATURES, listFeatureNames } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import type { TextValue } from '../../assemble-event';
import { COUPLE_CONNECTIVES } from '../../locales/en/annotation/connective-words';
import { formatAppointmentTitle, formatWeddingTitle } from '../../locales/en/flyer/title-templates';
import type { Flyer } from '../flyer';

/** The scores by which a title must lead another heading, and another form of its own, to go unflagged. */
const MIN_RIVAL_MARGIN = 1.3;
const MIN_VARIANT_MARGIN = 0.4;

function isAmbiguous(title: TitleCandidate, candidates: readonly TitleCandidate[]): boolean {
  for (let index = 1; index < candidates.length; index++) {
    const { phrases, score } = candidates[index] as TitleCandidate;
    if (title.score - score >= MIN_RIVAL_MARGIN) return false;
    if (title.score - score < MIN_VARIANT_MARGIN || !phrases.some((phrase) => title.phrases.includes(phrase)))
      return true;
  }
  return false;
}

/** Returns `null` unless `title` is two names. OCR often misses the ornate ampersand between them. */
function formatCouple(text: string, { phrases }: TitleCandidate): string | null {
  if (text.split(/\b/).some((word) => COUPLE_CONNECTIVES.has(word.trim().toLowerCase()))) return text;
  const isCouple = phrases.length === 2 && phrases.every(({ cues, wordCount }) => cues === 0 && wordCount === 1);
  return isCouple ? phrases.map((name) => formatHeading([name]).text).join(' & ') : null;
}

/** A card's largest text names a provider or a couple, and its small print the occasion. */
function addOccasion(text: string, title: TitleCandidate, flyer: Flyer): string {
  if (title.features & FEATURES.eventNoun) return text;
  if (hasCue(flyer, CUES.appointment)) return formatAppointmentTitle(title.features & FEATURES.boilerplate ? '' : text);
  const couple = hasCue(flyer, CUES.wedding) ? formatCouple(text, title) : null;
  return couple ? formatWeddingTitle(couple) : text;
}

export function describeTitle(
  candidates: readonly TitleCandidate[],
  flyer: Flyer,
  locationLines: readonly AnnotatedLine[],
): TextValue | null {
  const title = candidates[0];
  if (!title) return null;
  const { text: heading, spans } = formatHeading(title.phrases);
  const text = addOccasion(heading, title, flyer);
  const alternatives = selectAlternatives(candidates, heading, locationLines);
  if (text !== heading) alternatives.unshift(heading);
  return {
    text,
    spans,
    alternatives,
    reason: isAmbiguous(title, candidates) ? { code: 'title-ambiguous' } : null,
    trace: listFeatureNames(title.features),
  };
}
