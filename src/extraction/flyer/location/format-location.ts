import { isWrappedName } from './collect-venue';
import { hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { formatName } from '../../annotation/format-name';
import { getPhraseSpan, getPhraseText, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { hasCategory, type Token } from '../../grammar/token';
import { ADDRESS_CODES } from '../../locales/en/annotation/connective-words';

const MAX_REGION_CODE_LENGTH = 3;
/** "N. IST ST". */
const MISREAD_FIRST = / [Il](?=(?:ST|st) )/;
/** A British postcode whose district starts with a letter in place of 1: "SWIA 2AA". */
const MISREAD_POSTCODE = /( [A-Z]{1,2})[Il](?=[\dA-Z]? \d[A-Z]{2}$)/;

/** Joins wrapped lines with a space and separate names with a comma. A building code keeps its capitals. */
export function formatVenue(phrases: readonly Phrase[]): string {
  let venue = '';
  let name = '';
  for (let index = 0; index < phrases.length; index++) {
    const phrase = phrases[index] as Phrase;
    const next = phrases[index + 1];
    const isWrapped = next !== undefined && isWrappedName(phrase, next);
    const { start, end } = getPhraseSpan(phrase);
    name += phrase.line.text.slice(name === '' ? start : 0, isWrapped ? undefined : end);
    if (isWrapped) {
      name += ' ';
    } else {
      venue += (!hasCue(phrase, VENUE_NOUN_CUES) && hasRoom(phrase) ? name : formatName(name)) + (next ? ', ' : '');
      name = '';
    }
  }
  return venue;
}

/** A state, province or compass code. */
function isAddressCode(token: Token): boolean {
  return token.text.length <= MAX_REGION_CODE_LENGTH && (hasCategory(token, 'region') || ADDRESS_CODES.has(token.text));
}

function formatAddressLine(phrase: Phrase): string {
  const { tokens, text: lineText } = phrase.line;
  const codes: string[] = [];
  for (let index = phrase.startIndex + 1; index < phrase.endIndex; index++) {
    const token = tokens[index] as Token;
    if (isAddressCode(token)) codes.push(lineText.slice(token.start, token.start + token.text.length));
  }
  return formatName(
    getPhraseText(phrase)
      .replace(MISREAD_FIRST, ' 1')
      .replace(MISREAD_POSTCODE, (_, area: string) => `${area}1`),
    codes,
  );
}

export function formatAddress(phrases: readonly Phrase[]): string {
  return phrases.map(formatAddressLine).join(', ');
}
