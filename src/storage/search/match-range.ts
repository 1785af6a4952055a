import { listSpellings, TOKEN_PREFIX, type SearchTerm } from './search-text';
import { foldText, splitTokens } from '../../domain/text-folding';

/** UTF-16 range `[start, end)`. */
interface TextRange {
  start: number;
  end: number;
}

/** Index text of one line, with the offset in the folded line of each of its code units. */
interface MappedText {
  text: string;
  offsets: number[];
}

/** With `joinsWords`, tokens that no whitespace separates become one token. */
function mapIndexText(foldedLine: string, joinsWords: boolean): MappedText {
  const mapped: MappedText = { text: '', offsets: [] };
  let previousEnd = 0;
  for (const token of splitTokens(foldedLine)) {
    const start = foldedLine.indexOf(token, previousEnd);
    const isJoined = joinsWords && previousEnd > 0 && !/\s/.test(foldedLine.slice(previousEnd, start));
    const prefix = isJoined ? '' : TOKEN_PREFIX;
    mapped.text += prefix + token;
    for (let index = -prefix.length; index < token.length; index += 1) mapped.offsets.push(start + Math.max(index, 0));
    previousEnd = start + token.length;
  }
  return mapped;
}

function findFoldedRange(foldedLine: string, term: SearchTerm): TextRange | null {
  const joinedTerm = term.join('');
  if (![...joinedTerm].every((character) => foldedLine.includes(character))) return null;
  const isPunctuation = splitTokens(joinedTerm).length === 0;
  if (isPunctuation) {
    const start = foldedLine.indexOf(joinedTerm);
    return { start, end: start + joinedTerm.length };
  }
  for (const joinsWords of [false, true]) {
    const { text, offsets } = mapIndexText(foldedLine, joinsWords);
    const spelling = listSpellings(term).find((candidate) => text.includes(candidate));
    if (spelling === undefined) continue;
    const matchOffsets = offsets.slice(text.indexOf(spelling)).slice(0, spelling.length);
    return { start: Math.min(...matchOffsets), end: Math.max(...matchOffsets) + 1 };
  }
  return null;
}

/** Converts a range of `foldText(line)` to the range of `line` that produces it, with trailing combining marks. */
function getSourceRange(line: string, foldedRange: TextRange): TextRange {
  const range = { start: 0, end: 0 };
  let foldedOffset = 0;
  for (const character of line) {
    const foldedLength = foldText(character).length;
    if (foldedOffset >= foldedRange.end && foldedLength > 0) break;
    foldedOffset += foldedLength;
    range.end += character.length;
    if (foldedOffset <= foldedRange.start) range.start = range.end;
  }
  return range;
}

/** Returns the range of `line` that matches the first of `terms` that it contains. */
export function findMatchRange(line: string, terms: SearchTerm[]): TextRange | null {
  const foldedLine = foldText(line);
  for (const term of terms) {
    const foldedRange = findFoldedRange(foldedLine, term);
    if (foldedRange !== null) return getSourceRange(line, foldedRange);
  }
  return null;
}
