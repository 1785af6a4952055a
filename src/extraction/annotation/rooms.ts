import type { Phrase } from './phrase';
import { hasCategory, isAttached, type Token } from '../grammar/token';

const MAX_ROOM_CODE_WORD_COUNT = 4;
const ROOM_NUMBER = /^(?:\d{3,4}|\d\.\d\d)$/;

export function isRoomNumber(token: Token | undefined): boolean {
  if (token?.kind !== 'number' || token.text.length <= 2) return false;
  return !hasCategory(token, 'year') && ROOM_NUMBER.test(token.text);
}

/** The number in "G01". */
function isLetteredRoomNumber(tokens: readonly Token[], index: number): boolean {
  const letter = tokens[index - 1] as Token;
  return (
    tokens[index]?.kind === 'number' && letter.text.length === 1 && letter.isCapitalized && isAttached(tokens, index)
  );
}

/** Returns whether `phrase` names a room: "Room 12", or a building with a number, as in "Baird 210". */
export function hasRoom({ line, startIndex, endIndex, wordCount, lowercaseCount }: Phrase): boolean {
  if (endIndex - startIndex === wordCount && line.spans.length === 0) return false;
  for (const span of line.spans) {
    if (span.kind === 'room' && span.startIndex >= startIndex && span.startIndex < endIndex) return true;
  }
  if (wordCount > MAX_ROOM_CODE_WORD_COUNT || lowercaseCount > 1 || line.tokens[startIndex]?.kind !== 'word')
    return false;
  for (let index = startIndex + 1; index < endIndex; index++) {
    if (isRoomNumber(line.tokens[index]) || (index > startIndex + 1 && isLetteredRoomNumber(line.tokens, index)))
      return true;
  }
  return false;
}
