import { isWrappedName } from './collect-venue';
import { VENUE_NOUN_CUES } from './location-lines';
import { hasCue } from '../../annotation/cues';
import { formatName } from '../../annotation/format-name';
import { getPhraseSpan, getPhraseText, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { hasCategory } from '../../grammar/token';
import { ADDRESS_CODES } from '../../locales/en/annotation/connective-words';

const MAX_REGION_CODE_LENGTH = 3;

/** Joins wrapped lines with a space and separate names with a comma. A building code keeps its capitals. */
export function formatVenue(phrases: readonly Phrase[]): string {
  const names: string[] = [];
  let name = '';
  phrases.forEach((phrase, index) => {
    const next = phrases[index + 1];
    const isWrapped = next !== undefined && isWrappedName(phrase, next);
    const { start, end } = getPhraseSpan(phrase);
    name += phrase.line.text.slice(name === '' ? start : 0, isWrapped ? undefined : end);
    if (isWrapped) {
      name += ' ';
    } else {
      names.push(!hasCue(phrase, VENUE_NOUN_CUES) && hasRoom(phrase) ? name : formatName(name));
      name = '';
    }
  });
  return names.join(', ');
}

/** A state, province or compass code keeps its capitals. */
function formatAddressLine(phrase: Phrase): string {
  const { line, startIndex, endIndex } = phrase;
  const printedText = getPhraseText(phrase);
  let text = formatName(printedText);
  if (text === printedText) return text;
  const offset = getPhraseSpan(phrase).start;
  for (const token of line.tokens.slice(startIndex + 1, endIndex)) {
    const isCode = hasCategory(token, 'region') || ADDRESS_CODES.has(token.text);
    if (!isCode || token.text.length > MAX_REGION_CODE_LENGTH) continue;
    text =
      text.slice(0, token.start - offset) + line.text.slice(token.start, token.end) + text.slice(token.end - offset);
  }
  return text;
}

export function formatAddress(phrases: readonly Phrase[]): string {
  return phrases.map(formatAddressLine).join(', ');
}
