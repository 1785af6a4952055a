import { CUES } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { AFFILIATION_SEPARATORS, GIVEN_NAMES, HONORIFICS } from '../../locales/en/schedule/speaker-words';

/** Initials are not counted. */
const MAX_NAME_WORD_COUNT = { plain: 3, withHonorific: 4 };
const NON_NAME_CUES = CUES.eventNoun | CUES.venueNoun | CUES.weakVenueNoun | CUES.organization;

/** Returns whether `phrase` is a person's name, alone or before an affiliation: "Dr. Ana Ruiz (City College)". */
export function isPersonName({ line: { tokens, tokenCues }, startIndex, endIndex, wordCount }: Phrase): boolean {
  const first = tokens[startIndex];
  if (wordCount < 2 || !first?.isCapitalized) return false;
  const hasHonorific = HONORIFICS.has(first.text);
  if (!hasHonorific && !GIVEN_NAMES.has(first.text)) return false;
  let nameWordCount = 1;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const token = tokens[index];
    if (!token || AFFILIATION_SEPARATORS.has(token.text)) break;
    if (token.text === '.' || token.text === '-') continue;
    if (!token.isCapitalized || (tokenCues[index] ?? 0) & NON_NAME_CUES) return false;
    if (token.text.length > 1) nameWordCount++;
  }
  return nameWordCount > 1 && nameWordCount <= MAX_NAME_WORD_COUNT[hasHonorific ? 'withHonorific' : 'plain'];
}
