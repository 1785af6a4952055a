import { formatHeading } from './format-heading';
import { listOccasionTitles } from './occasion-titles';
import type { TitleCandidate } from './score-heading';
import { selectAlternatives } from './select-alternatives';
import { listFeatureNames } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import type { TextValue } from '../../assemble-event';
import type { Flyer } from '../flyer';

/** The scores by which a title must lead another heading, and another form of its own, to go unflagged. */
const MIN_RIVAL_MARGIN = 1.3;
const MIN_VARIANT_MARGIN = 0.4;

function isAmbiguous(title: TitleCandidate, candidates: readonly TitleCandidate[]): boolean {
  return candidates.some(({ phrases, score }, index) => {
    if (index === 0 || title.score - score >= MIN_RIVAL_MARGIN) return false;
    return title.score - score < MIN_VARIANT_MARGIN || !phrases.some((phrase) => title.phrases.includes(phrase));
  });
}

export function describeTitle(
  candidates: readonly TitleCandidate[],
  flyer: Flyer,
  locationLines: readonly AnnotatedLine[],
): TextValue | null {
  const title = candidates[0];
  if (!title) return null;
  const { text: heading, spans } = formatHeading(title.phrases, flyer.lines);
  const texts = listOccasionTitles(heading, title, flyer).concat(
    heading,
    selectAlternatives(heading, candidates, flyer, locationLines),
  );
  return {
    text: texts[0] as string,
    spans,
    alternatives: texts.slice(1),
    reason: isAmbiguous(title, candidates) ? { code: 'title-ambiguous' } : null,
    trace: listFeatureNames(title.features),
  };
}
