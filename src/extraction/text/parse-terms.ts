import { applyCorrections } from './apply-corrections';
import { confirmSentenceSpans } from './confirm-sentence-spans';
import { createTerms, type Term } from './terms';
import { parseTokens } from '../grammar/parse-line';
import { getTokenText, type Token } from '../grammar/token';
import { FILLERS } from '../locales/en/sentence/speech-phrases';

function removeFillers(tokens: readonly Token[]): Token[] {
  let fillerEndIndex = 0;
  return tokens.filter((token, index) => {
    if (index >= fillerEndIndex && getTokenText(tokens, index - 1) !== 'let')
      fillerEndIndex = FILLERS.findEnd(tokens, index);
    const isStutter =
      token.senses.length === 0 &&
      token.kind === 'word' &&
      token.text === getTokenText(tokens, index + 1) &&
      token.text !== 'in' &&
      token.text !== 'on';
    return index >= fillerEndIndex && !isStutter;
  });
}

/** Returns what the speaker meant to say: the terms of `lineTokens` without fillers and retracted words. */
export function parseTerms(lineTokens: readonly Token[], lineIndex: number): Term[] {
  const tokens = removeFillers(lineTokens);
  const spans = parseTokens(tokens, lineIndex);
  confirmSentenceSpans(tokens, spans);
  return applyCorrections(createTerms(tokens, spans, lineIndex), spans);
}
