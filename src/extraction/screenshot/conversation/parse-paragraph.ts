import type { Span } from '../../grammar/span';
import { getToken, getTokenText, type Token } from '../../grammar/token';
import { joinFragments } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { APOLOGIES, STANCE_CUES } from '../../locales/en/screenshot/conversation-phrases';
import { readLine, type Statement } from '../../text/read-line';

interface ParsedParagraph {
  statements: Statement[];
  /** Keyed by character offset in the paragraph. */
  latentSpans: Map<number, Span>;
}

const EMOJI_DIGITS = ['0', '8'];

function shiftTokens(tokens: readonly Token[], offset: number): Token[] {
  return tokens.map(({ kind, text, hash, start, end, isCapitalized, senses, categoryBits }) => {
    return { kind, text, hash, start: start + offset, end: end + offset, isCapitalized, senses, categoryBits };
  });
}

/** OCR reads a round emoji at the end of a message as a digit, which after a date would be an hour. */
function endsWithEmoji(tokens: readonly Token[]): boolean {
  return (
    getToken(tokens, tokens.length - 2)?.kind === 'number' &&
    EMOJI_DIGITS.includes(getTokenText(tokens, tokens.length - 1))
  );
}

/** The sentence grammar reads "sorry" as a self-correction, which would put a counteroffer into the refusal. */
function removeApologies(tokens: Token[]): Token[] {
  if (!APOLOGIES.occursIn(tokens)) return tokens;
  const hasRefusal = tokens.some((_token, index) => STANCE_CUES.findMatch(tokens, index)?.kind === 'refusal');
  return hasRefusal ? tokens.filter((_token, index) => !APOLOGIES.startsAt(tokens, index)) : tokens;
}

/** In a chat, "30 minutes earlier" can move a plan and never sets a reminder. */
function convertLeadTime(span: Span): Span {
  if (span.kind !== 'leadTime') return span;
  return { ...span, kind: 'duration', value: { amount: span.value, unit: 'minute' }, isLatent: true };
}

/** Passes wrapped `lines` to the sentence grammar as one line, without tokenizing them again. */
export function parseParagraph({ sourceMap }: Page, lines: readonly PageLine[]): ParsedParagraph {
  const { text, lineIndex } = lines.length === 1 ? (lines[0] as PageLine) : joinFragments(sourceMap, lines);
  let { tokens } = lines[0] as PageLine;
  const latentSpans = new Map<number, Span>();
  let offset = 0;
  for (const line of lines) {
    if (offset > 0) tokens = tokens.concat(shiftTokens(line.tokens, offset));
    for (const lineSpan of line.spans) {
      const span = convertLeadTime(lineSpan);
      if (!span.isLatent) continue;
      const start = span.start + offset;
      latentSpans.set(start, lines.length === 1 ? span : { ...span, lineIndex, start, end: span.end + offset });
    }
    offset += line.text.length + 1;
  }
  if (endsWithEmoji(tokens)) tokens = tokens.slice(0, -1);
  return { statements: readLine({ text, lineIndex, tokens: removeApologies(tokens) }, false), latentSpans };
}
