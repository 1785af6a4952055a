import { mayBeRoleWord } from './role-words';
import { isNextLine } from './text-blocks';
import { isContentWord, MAX_ICON_LENGTH } from './token-kinds';
import { hasOpenEnding, isLowercaseWord } from '../../annotation/line-text';
import type { KindOf, PhraseMatch } from '../../grammar/phrase-table';
import { findSpan } from '../../grammar/span';
import { getTokenText, type Token } from '../../grammar/token';
import type { Page, PageLine } from '../../layout/page';
import { TITLE_PREFIXES } from '../../locales/en/screenshot/booking-words';
import { FIELD_LABELS } from '../../locales/en/screenshot/field-labels';
import {
  BOILERPLATE_OPENERS,
  CONFIRMATION_ENDINGS,
  LINE_PREFIX_ROLES,
  ONE_LETTER_WORDS,
  WHOLE_LINE_ROLES,
} from '../../locales/en/screenshot/line-roles';
import { SIGN_OFFS } from '../../locales/en/sentence/vocabulary/line-labels';

export type LabelKind = KindOf<typeof FIELD_LABELS>;
export type RoleKind =
  | LabelKind
  | 'signOff'
  | 'confirmedTitle'
  | 'question'
  | 'timestamp'
  | KindOf<typeof WHOLE_LINE_ROLES>
  | KindOf<typeof LINE_PREFIX_ROLES>;

/** The function of a line in an app's interface. For a label, `endIndex` is the first token of its value. */
export type LineRole = (PhraseMatch<LabelKind> & { isLabel: true }) | (PhraseMatch<RoleKind> & { isLabel: false });

const MINUTE_STEP = 5;
const SENTENCE_ROLES: RoleKind[] = ['confirmation', 'cancellation', 'smallPrint'];

/** OCR reads a check mark or a pin as symbols, or as a letter that is no word. */
function countIconTokens(tokens: readonly Token[]): number {
  const { kind, text } = tokens[0] as Token;
  if (kind === 'word') return tokens[1]?.isCapitalized && !ONE_LETTER_WORDS.has(text) ? 1 : 0;
  let tokenCount = 0;
  while (tokens[tokenCount]?.kind === 'symbol') tokenCount++;
  return tokenCount;
}

function findLabelRole({ tokens }: PageLine, startIndex: number): LineRole | null {
  const match = FIELD_LABELS.findMatch(tokens, startIndex);
  if (match === null) return null;
  const { kind, endIndex } = match;
  if (getTokenText(tokens, endIndex) === ':') return { kind, endIndex: endIndex + 1, isLabel: true };
  return endIndex === tokens.length || kind === 'reference' ? { kind, endIndex, isLabel: true } : null;
}

/** The phrase can follow a timestamp: "9:14 AM · Read". */
function findWholeLineRole({ tokens, spans }: PageLine, startIndex: number): PhraseMatch<RoleKind> | null {
  const time = spans[0];
  let index = time?.kind === 'time' && time.startIndex === 0 ? time.endIndex : startIndex;
  if (tokens[index]?.kind === 'symbol') index++;
  const match = WHOLE_LINE_ROLES.findMatch(tokens, index);
  if (match === null) return null;
  const allowsTimestamp = match.kind === 'receipt' || match.kind === 'presence';
  for (index = match.endIndex; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    if (allowsTimestamp ? isContentWord(token) : token.text.length > MAX_ICON_LENGTH) return null;
  }
  return allowsTimestamp || spans.every((span) => span.isLatent) ? match : null;
}

/** A heading can wrap inside its phrase: "Your booking has been" above "cancelled". */
function findPrefixRole(
  line: PageLine,
  startIndex: number,
  next: PageLine | undefined,
  page: Page,
): PhraseMatch<RoleKind> | null {
  const isWrapped = next && BOILERPLATE_OPENERS.startsAt(line.tokens, startIndex) && isNextLine(line, next, page);
  return LINE_PREFIX_ROLES.findMatch(isWrapped ? line.tokens.concat(next.tokens) : line.tokens, startIndex);
}

function findEndingRole({ tokens, text }: PageLine): LineRole | null {
  const endIndex = tokens.length;
  const lastToken = tokens[endIndex - 1] as Token;
  if (lastToken.text === ',')
    return SIGN_OFFS.findEnd(tokens, 0) === endIndex ? { kind: 'signOff', endIndex, isLabel: false } : null;
  if (mayBeRoleWord(lastToken) && CONFIRMATION_ENDINGS.startsAt(tokens, endIndex - 1))
    return { kind: 'confirmedTitle', endIndex, isLabel: false };
  return endIndex > 1 && text.includes('?') ? { kind: 'question', endIndex, isLabel: false } : null;
}

/** Apps print "Today 9:30" or "May 4, 9:32", whereas an event starts on a multiple of five minutes. */
function isTimestamp({ tokens, spans }: PageLine): boolean {
  const date = findSpan(spans, 'date');
  const time = findSpan(spans, 'time');
  if (!date || !time || Math.min(date.startIndex, time.startIndex) > 0) return false;
  if (time.value.minute % MINUTE_STEP !== 0) return true;
  return date.value.type === 'offset' && date.value.offset.amount <= 0 && time.endIndex === tokens.length;
}

/** Most cells of a table or grid are one number, date or time. "Today" can be a chat's separator instead. */
function isValueCell({ tokens, spans }: PageLine, isNumber: boolean): boolean {
  const span = spans.length > 0 ? spans[0] : undefined;
  if (span === undefined) return isNumber && tokens.length === 1;
  if (span.endIndex < tokens.length) return false;
  return isNumber || (span.startIndex === 0 && span.kind === 'date' && span.value.type !== 'offset');
}

export function findLineRole(line: PageLine, next: PageLine | undefined, page: Page): LineRole | null {
  const { tokens } = line;
  if (tokens.length === 0) return null;
  if (line.spans.length > 1 && isTimestamp(line)) return { kind: 'timestamp', endIndex: 0, isLabel: false };
  const first = tokens[0] as Token;
  const isNumber = first.kind === 'number';
  const startIndex =
    isNumber || (first.kind === 'word' && first.text.length > MAX_ICON_LENGTH) ? 0 : countIconTokens(tokens);
  if (!isNumber && !mayBeRoleWord(tokens[startIndex])) return tokens.length > 1 ? findEndingRole(line) : null;
  if (isValueCell(line, isNumber)) return null;
  const label = findLabelRole(line, startIndex);
  if (label) return label;
  const ending = findEndingRole(line);
  const match =
    ending?.kind === 'signOff'
      ? ending
      : (findWholeLineRole(line, startIndex) ?? findPrefixRole(line, startIndex, next, page) ?? ending);
  return match && { kind: match.kind, endIndex: match.endIndex, isLabel: false };
}

/** Returns whether `line` only introduces the name on the next line. */
export function isTitlePrefix({ tokens }: PageLine): boolean {
  return TITLE_PREFIXES.findEnd(tokens, 0) === tokens.length;
}

/** Returns the role of `line` when it continues the boilerplate on `upper`. */
export function findInheritedRole(
  line: PageLine,
  upper: PageLine,
  { kind, endIndex }: LineRole,
  page: Page,
): LineRole | null {
  if (!SENTENCE_ROLES.includes(kind) || !isNextLine(upper, line, page) || isTitlePrefix(upper)) return null;
  const isUnfinished = endIndex > upper.tokens.length || hasOpenEnding(upper);
  return isUnfinished || isLowercaseWord(line.tokens[0]) ? { kind, endIndex: 0, isLabel: false } : null;
}
