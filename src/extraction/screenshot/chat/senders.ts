import { hasOpenEnding } from '../../annotation/line-text';
import { findSpan, isTemporalSpan } from '../../grammar/span';
import type { Token } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { CONVERSATION_WORDS } from '../../locales/en/screenshot/activity-words';
import { TIMING_PREPOSITIONS } from '../../locales/en/sentence/vocabulary/clause-phrases';
import { isActivityNoun } from '../conversation/find-activity';
import { isNextLine } from '../screen/text-blocks';
import { findTimestampStart, hasClock, isTimestampLine } from '../screen/timestamps';
import { isClockToken, isContentWord } from '../screen/token-kinds';

const MAX_NAME_TOKEN_COUNT = 4;

function isName(tokens: readonly Token[]): boolean {
  return (
    tokens.length <= MAX_NAME_TOKEN_COUNT &&
    tokens.some(isContentWord) &&
    tokens.every(({ text }) => !'?!,:'.includes(text) && !CONVERSATION_WORDS.has(text) && !isActivityNoun(text))
  );
}

/** The day of the timestamp at `startIndex`, if it has one, is today, yesterday or a calendar date. */
function isSentTime({ tokens, spans }: PageLine, startIndex: number): boolean {
  const date = findSpan(spans, 'date')?.value;
  if (date === undefined) return isClockToken(tokens[startIndex]);
  // "Dr. Rao on 5/4 at 2:20 PM" is part of a message.
  if (tokens.slice(0, startIndex + 1).some(({ text }) => TIMING_PREPOSITIONS.has(text))) return false;
  return date.type === 'offset' ? date.offset.amount <= 0 : date.type === 'calendar' && date.weekday === null;
}

/** "Ana Ruiz 9:14 AM" above a message. */
export function isSenderHeader(line: PageLine): boolean {
  const startIndex = findTimestampStart(line);
  if (startIndex <= 0 || startIndex > MAX_NAME_TOKEN_COUNT || !hasClock(line) || hasOpenEnding(line)) return false;
  return isName(line.tokens.slice(0, startIndex)) && isSentTime(line, startIndex);
}

/** A name on the first line of a group chat's bubble. A name above an address is a venue. */
export function isSenderLabel({ tokens, spans }: PageLine, nextLine: PageLine): boolean {
  return (
    tokens.every(({ kind, isCapitalized }) => kind !== 'word' || isCapitalized) &&
    isName(tokens) &&
    !spans.some(isTemporalSpan) &&
    findSpan(nextLine.spans, 'address')?.startIndex !== 0
  );
}

/** Returns the words that start `line`, without a nickname's suffix or the chevron that follows a contact. */
export function readName({ text, tokens }: PageLine): string | null {
  const startIndex = tokens.findIndex(({ kind }) => kind !== 'symbol');
  let endIndex = startIndex;
  for (let token = tokens[endIndex]; token && isContentWord(token); token = tokens[endIndex]) endIndex++;
  return endIndex > startIndex ? text.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end) : null;
}

function isAboveText(line: PageLine, next: PageLine | undefined, page: Page): boolean {
  return next !== undefined && isNextLine(line, next, page);
}

/** OCR can return a sender's name and the time beside it as two lines. Joins them in place, and counts all headers. */
export function joinSenderHeaders(page: Page, lines: PageLine[]): number {
  let headerCount = 0;
  for (let index = 0; index < lines.length; index++) {
    let line = lines[index] as PageLine;
    if (findTimestampStart(line) < 0 || !hasClock(line)) continue;
    const name = index > 0 ? lines[index - 1] : undefined;
    const isSplit = name && isSameRow(name, line) && isAboveText(name, lines[index + 1], page) && isTimestampLine(line);
    if (isSplit && isName(name.tokens) && isSentTime(line, findTimestampStart(line)))
      lines.splice(--index, 2, (line = joinLines(page, [name, line])));
    if (isSenderHeader(line) && isAboveText(line, lines[index + 1], page)) headerCount++;
  }
  return headerCount;
}
