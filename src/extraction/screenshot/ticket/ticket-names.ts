import type { AnnotatedLine } from '../../annotation/annotated-line';
import type { TextValue } from '../../assemble-event';
import { isAttached } from '../../grammar/token';
import type { PageLine } from '../../layout/page';
import { LINE_PREFIX_ROLES } from '../../locales/en/screenshot/line-roles';
import { PRESENTER_WORDS, SUPPORT_PREFIXES, TICKET_CONDITIONS } from '../../locales/en/screenshot/ticket-words';
import { createNameValue } from '../screen/text-values';
import { isContentWord } from '../screen/token-kinds';

const MIN_NAME_LENGTH = 3;
/** A price, a radio station or a serial number. */
const CODE_NUMBER = /\.|\d{6}/;
const HOUSE_NUMBER = /^[1-9]\d{2,3}$/;
const SEGMENT_SEPARATORS = ['*', '•'];

/** Returns the index at which a separator, an address, a time or a price ends the name on `line`. */
export function findNameEnd({ tokens, fieldSpans }: AnnotatedLine): number {
  const separatorIndex = tokens.findIndex(
    ({ kind, text }, index) => kind === 'symbol' && index > 0 && SEGMENT_SEPARATORS.includes(text),
  );
  let endIndex = Math.min(separatorIndex < 0 ? tokens.length : separatorIndex, fieldSpans[0]?.startIndex ?? Infinity);
  while (endIndex > 0 && tokens[endIndex - 1]?.kind === 'symbol' && tokens[endIndex - 1]?.text !== "'s") endIndex--;
  return endIndex;
}

/** An event code mixes letters and digits. */
function isCode({ tokens }: PageLine): boolean {
  return tokens.some(
    ({ kind, text }, index) =>
      kind === 'number' &&
      (CODE_NUMBER.test(text) || (text.length > 1 && isAttached(tokens, index) && tokens[index - 1]?.kind === 'word')),
  );
}

/** A ticket omits the street's suffix: "801 Red River". */
export function isShortAddress(line: PageLine | undefined): boolean {
  const [number, word] = line?.tokens ?? [];
  return (
    number?.kind === 'number' &&
    HOUSE_NUMBER.test(number.text) &&
    word?.isCapitalized === true &&
    word.start > number.end
  );
}

export function isNameLine(line: AnnotatedLine): boolean {
  const tokens = line.tokens.slice(0, findNameEnd(line));
  const isPresenter = PRESENTER_WORDS.occursIn(line.tokens) || PRESENTER_WORDS.startsAt(line.below?.tokens ?? [], 0);
  return (
    tokens.some((token) => isContentWord(token) && token.text.length >= MIN_NAME_LENGTH) &&
    LINE_PREFIX_ROLES.findMatch(tokens, 0)?.kind !== 'ticketTerm' &&
    !isPresenter &&
    !line.spans.some((span) => span.kind === 'address' && span.startIndex === 0 && span.endIndex >= tokens.length) &&
    !isCode(line) &&
    !isShortAddress(line) &&
    !TICKET_CONDITIONS.occursIn(tokens) &&
    !SUPPORT_PREFIXES.startsAt(tokens, 0)
  );
}

/** The other `names` become the alternatives. */
export function describeName(line: AnnotatedLine, names: readonly AnnotatedLine[], feature: string): TextValue {
  const createValue = (name: AnnotatedLine): TextValue => {
    const startIndex = name.tokens.findIndex(({ kind }) => kind !== 'symbol');
    return createNameValue(name, feature, startIndex, findNameEnd(name));
  };
  const alternatives = names.filter((other) => other !== line).map((other) => createValue(other).text);
  const value = createValue(line);
  // A name can wrap.
  if (line.below && names.includes(line.below))
    alternatives.splice(1, 0, `${value.text} ${createValue(line.below).text}`);
  return { ...value, alternatives };
}
