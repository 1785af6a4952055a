import { formatHeading } from './format-heading';
import type { TitleCandidate } from './score-heading';
import { FEATURES } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { countCharacters, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import type { Flyer } from '../flyer';

/** Two headings that share this fraction of the longer one's characters are one choice for the user. */
const MIN_DUPLICATE_OVERLAP = 0.88;
const MAX_FRAGMENT_LINK_SCORE = -1.5;
const MAX_FRAGMENT_LENGTH = 8;

function hasNumber({ line, startIndex }: Phrase): boolean {
  return line.tokens[startIndex]?.kind === 'number';
}

function isNearDuplicate(first: TitleCandidate, second: TitleCandidate): boolean {
  let sharedCount = 0;
  for (const phrase of first.phrases) if (second.phrases.includes(phrase)) sharedCount += countCharacters(phrase);
  return (
    sharedCount >= MIN_DUPLICATE_OVERLAP * Math.max(first.characterCount, second.characterCount) &&
    first.phrases.some(hasNumber) === second.phrases.some(hasNumber)
  );
}

/** A fragment starts or ends with a connective, or is a short part of `title` that breaks off inside its text. */
function isFragment({ phrases, features, characterCount, linkScore }: TitleCandidate, title: TitleCandidate): boolean {
  if (features & (FEATURES.openStart | FEATURES.openEnd)) return true;
  return (
    linkScore <= MAX_FRAGMENT_LINK_SCORE &&
    characterCount <= MAX_FRAGMENT_LENGTH &&
    title.phrases.includes(phrases[0] as Phrase)
  );
}

/** A name that is the venue by its position alone can be the title instead. */
function containsOtherField(
  { phrases }: TitleCandidate,
  title: TitleCandidate,
  usedLines: readonly AnnotatedLine[],
): boolean {
  for (const phrase of phrases) {
    const { line } = phrase;
    const isOtherField =
      usedLines.includes(line) &&
      (hasCue(line, VENUE_NOUN_CUES) || line.spans.length > 0 || phrase.wordCount === 0 || hasRoom(phrase));
    if (isOtherField && !title.phrases.some((part) => part.line === line)) return true;
  }
  return false;
}

/** Returns the texts of the best `candidates` that differ from the first, whose text is `titleText`. */
export function selectAlternatives(
  candidates: readonly TitleCandidate[],
  titleText: string,
  { lines }: Flyer,
  usedLines: readonly AnnotatedLine[],
): string[] {
  const title = candidates[0] as TitleCandidate;
  const selected = [title];
  const lowercaseTexts = [titleText.toLowerCase()];
  const texts: string[] = [];
  for (let index = 1; index < candidates.length && texts.length < MAX_ALTERNATIVE_COUNT; index++) {
    const candidate = candidates[index] as TitleCandidate;
    if (isFragment(candidate, title) || containsOtherField(candidate, title, usedLines)) continue;
    if (selected.some((other) => isNearDuplicate(candidate, other))) continue;
    const { text } = formatHeading(candidate.phrases, lines);
    const lowercaseText = text.toLowerCase();
    if (lowercaseTexts.includes(lowercaseText)) continue;
    selected.push(candidate);
    lowercaseTexts.push(lowercaseText);
    texts.push(text);
  }
  return texts;
}
