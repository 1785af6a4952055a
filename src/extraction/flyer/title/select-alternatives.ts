import { formatHeading } from './format-heading';
import { isNearDuplicate, type TitleCandidate } from './score-heading';
import { FEATURES } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import type { Flyer } from '../flyer';

const MAX_FRAGMENT_LINK_SCORE = -1.5;
const MAX_FRAGMENT_LENGTH = 8;

/** A fragment has an open start or end, ends with a line of stray digits, or is a short part of `title`. */
function isFragment({ phrases, features, characterCount, linkScore }: TitleCandidate, title: TitleCandidate): boolean {
  if (features & (FEATURES.openStart | FEATURES.openEnd)) return true;
  const last = phrases[phrases.length - 1] as Phrase;
  if (features & FEATURES.noise && last.wordCount === 0 && last.startIndex === 0) return true;
  return (
    linkScore <= MAX_FRAGMENT_LINK_SCORE &&
    characterCount <= MAX_FRAGMENT_LENGTH &&
    title.phrases.includes(phrases[0] as Phrase)
  );
}

/** A name that is the venue by its position alone can be the title instead. */
function isLocation({ line }: Phrase, title: TitleCandidate, locationLines: readonly AnnotatedLine[]): boolean {
  const isCued = hasCue(line, VENUE_NOUN_CUES) || line.spans.length > 0;
  return isCued && locationLines.includes(line) && !title.phrases.some((part) => part.line === line);
}

/** Returns the texts of the best `candidates` that differ from the first, whose text is `titleText`. */
export function selectAlternatives(
  titleText: string,
  candidates: readonly TitleCandidate[],
  { lines }: Flyer,
  locationLines: readonly AnnotatedLine[],
): string[] {
  const title = candidates[0] as TitleCandidate;
  const selected = [title];
  const texts: string[] = [];
  for (let index = 1; index < candidates.length && texts.length < MAX_ALTERNATIVE_COUNT; index++) {
    const candidate = candidates[index] as TitleCandidate;
    if (isFragment(candidate, title) || candidate.phrases.some((phrase) => isLocation(phrase, title, locationLines)))
      continue;
    if (selected.some((other) => isNearDuplicate(candidate, other))) continue;
    selected.push(candidate);
    const { text } = formatHeading(candidate.phrases, lines);
    if (text !== titleText && !texts.includes(text)) texts.push(text);
  }
  return texts;
}
