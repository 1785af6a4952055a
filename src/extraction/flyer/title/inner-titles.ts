import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { createPhrase, isFunctionWord, type Phrase } from '../../annotation/phrase';
import { getTokenText, hasCategory, isAttached } from '../../grammar/token';
import { NAME_CONNECTIVES, SUBTITLE_OPENINGS } from '../../locales/en/annotation/connective-words';

const NON_NAME_CUES = CUES.invitation | CUES.sentenceWord | CUES.promotion | CUES.credit;

function isNameToken({ tokens, tokenCues }: AnnotatedLine, index: number): boolean {
  const token = index < 0 ? undefined : tokens[index];
  if (!token || (tokenCues[index] ?? 0) & NON_NAME_CUES) return false;
  if (token.kind === 'symbol') return token.text === "'s" || (token.text === '-' && isAttached(tokens, index));
  return token.kind === 'number' || (token.isCapitalized && !isFunctionWord(token));
}

/** Returns the capitalized name that ends in an event noun inside running text: "at our Spring Book Fair". */
export function findEventName(line: AnnotatedLine): Phrase | null {
  if (!hasCue(line, CUES.eventNoun)) return null;
  const { tokens, tokenCues } = line;
  for (let endIndex = tokens.length; endIndex > 1; endIndex--) {
    if (((tokenCues[endIndex - 1] ?? 0) & CUES.eventNoun) === 0 || !tokens[endIndex - 1]?.isCapitalized) continue;
    let startIndex = endIndex - 1;
    for (;;) {
      const step = NAME_CONNECTIVES.has(getTokenText(tokens, startIndex - 1)) ? 2 : 1;
      if (!isNameToken(line, startIndex - step)) break;
      startIndex -= step;
    }
    if (endIndex - startIndex > 1)
      return createPhrase(line, startIndex, hasCategory(tokens[endIndex], 'year') ? endIndex + 1 : endIndex);
  }
  return null;
}

function isSubtitleBoundary({ tokens }: AnnotatedLine, index: number): boolean {
  const text = getTokenText(tokens, index);
  return text === '-' ? !isAttached(tokens, index) : SUBTITLE_OPENINGS.has(text);
}

/** Splits a heading at its first colon, dash, quotation mark or "with". Returns no part when it has none. */
export function splitSubtitle(phrases: readonly Phrase[]): Phrase[][] {
  for (const [phraseIndex, { line, startIndex, endIndex }] of phrases.entries()) {
    const firstIndex = phraseIndex > 0 ? 0 : startIndex + 1;
    const lastIndex = phraseIndex < phrases.length - 1 ? line.tokens.length : endIndex - 1;
    for (let index = firstIndex; index < lastIndex; index++) {
      if (!isSubtitleBoundary(line, index)) continue;
      const head = phrases.slice(0, phraseIndex).concat(createPhrase(line, startIndex, index) ?? []);
      const tail = [createPhrase(line, index + 1, endIndex) ?? [], phrases.slice(phraseIndex + 1)].flat();
      return (line.tokens[index]?.kind === 'word' ? [head] : [head, tail]).filter((part) => part.length > 0);
    }
  }
  return [];
}

/** Returns whether tokens `[startIndex, endIndex)` are a number other than a year, or one or two stray letters. */
function isNoise({ tokens }: AnnotatedLine, startIndex: number, endIndex: number): boolean {
  const token = tokens[startIndex];
  if (token?.kind === 'number') return !hasCategory(token, 'year') && !hasCategory(token, 'ordinal');
  return token !== undefined && endIndex - startIndex === 1 && token.text.length <= 2 && !isFunctionWord(token);
}

/** OCR reads icons as characters and damages years. Returns the heading without such a first or last word, if any. */
export function removeOuterNoise(phrases: readonly Phrase[]): Phrase[] {
  const first = phrases[0];
  const last = phrases[phrases.length - 1];
  if (!first || !last) return [];
  let lastWordIndex = last.endIndex - 1;
  while (lastWordIndex > last.startIndex && isAttached(last.line.tokens, lastWordIndex)) lastWordIndex--;
  if (isNoise(last.line, lastWordIndex, last.endIndex)) {
    return phrases.slice(0, -1).concat(createPhrase(last.line, last.startIndex, lastWordIndex) ?? []);
  }
  const nextIndex = first.startIndex + 1;
  if (isAttached(first.line.tokens, nextIndex) || !isNoise(first.line, first.startIndex, nextIndex)) return [];
  const remainder = createPhrase(first.line, nextIndex, first.endIndex);
  return remainder ? [remainder, ...phrases.slice(1)] : phrases.slice(1);
}
