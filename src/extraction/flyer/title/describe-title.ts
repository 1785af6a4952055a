import { formatHeading } from './format-heading';
import type { TitleCandidate } from './score-heading';
import { selectAlternatives } from './select-alternatives';
import { FEATURES, listFeatureNames } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import type { TextValue } from '../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { COUPLE_CONNECTIVES } from '../../locales/en/annotation/connective-words';
import { formatAppointmentTitle, formatWeddingTitle } from '../../locales/en/flyer/title-templates';
import type { Flyer } from '../flyer';

/** A title that leads the next candidate by less than this score is flagged. */
const MIN_CONFIDENT_MARGIN = 0.7;

/** A card's largest text names a provider or a couple, and its small print the occasion. */
function addOccasion(text: string, title: TitleCandidate, flyer: Flyer): string {
  if (title.features & FEATURES.eventNoun) return text;
  if (hasCue(flyer, CUES.appointment)) return formatAppointmentTitle(title.features & FEATURES.boilerplate ? '' : text);
  const isWedding =
    hasCue(flyer, CUES.wedding) &&
    title.phrases.some(({ line }) => line.tokens.some((token) => COUPLE_CONNECTIVES.has(token.text)));
  return isWedding ? formatWeddingTitle(text) : text;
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
  const headings = text === heading ? [] : [heading];
  const isAmbiguous = title.score - (candidates[1]?.score ?? -Infinity) < MIN_CONFIDENT_MARGIN;
  return {
    text,
    spans,
    alternatives: headings.concat(
      selectAlternatives(candidates, heading, locationLines, MAX_ALTERNATIVE_COUNT - headings.length),
    ),
    reason: isAmbiguous ? { code: 'title-ambiguous' } : null,
    trace: ['prominence'].concat(listFeatureNames(title.features)),
  };
}
