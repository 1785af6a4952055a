import type { TextValue } from '../../assemble-event';
import { isTemporalSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import type { PageLine } from '../../layout/page';
import { TITLE_PREFIXES, TITLE_SUFFIXES } from '../../locales/en/screenshot/booking-words';
import { LINE_PREFIX_ROLES, WHOLE_LINE_ROLES } from '../../locales/en/screenshot/line-roles';
import { TIMING_PREPOSITIONS } from '../../locales/en/sentence/vocabulary/clause-phrases';
import { createNameValue } from '../screen/text-values';
import { isContentWord } from '../screen/token-kinds';

const SENTENCE_ENDS = ['.', '!', '?', 'is'];

function findNameStart({ tokens }: PageLine): number {
  let startIndex = 0;
  while (TITLE_PREFIXES.startsAt(tokens, startIndex)) startIndex = TITLE_PREFIXES.findEnd(tokens, startIndex);
  return getTokenText(tokens, startIndex) === 'your' ? startIndex + 1 : startIndex;
}

function findNameEnd({ tokens, spans }: PageLine, startIndex: number): number {
  const timing = spans.find((span) => span.startIndex > startIndex && isTemporalSpan(span) && span.kind !== 'dayPart');
  let endIndex = startIndex;
  while (endIndex < (timing?.startIndex ?? tokens.length) && !TITLE_SUFFIXES.startsAt(tokens, endIndex)) endIndex++;
  const isTrailingWord = (text: string): boolean => TIMING_PREPOSITIONS.has(text) || SENTENCE_ENDS.includes(text);
  while (endIndex > startIndex && isTrailingWord(getTokenText(tokens, endIndex - 1))) endIndex--;
  return endIndex;
}

/** Returns the name in "Fwd: Your tickets for NAME on May 5", or `null` when `line` is only boilerplate. */
export function readEventName(line: PageLine, feature: string): TextValue | null {
  const startIndex = findNameStart(line);
  const endIndex = findNameEnd(line, startIndex);
  const name = line.tokens.slice(startIndex, endIndex);
  const isBoilerplate =
    LINE_PREFIX_ROLES.findMatch(name, 0) !== null || WHOLE_LINE_ROLES.findMatch(name, 0)?.endIndex === name.length;
  return name.some(isContentWord) && !isBoilerplate ? createNameValue(line, feature, startIndex, endIndex) : null;
}
