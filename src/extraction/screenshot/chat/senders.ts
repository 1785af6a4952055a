import { hasOpenEnding } from '../../annotation/line-text';
import { findSpan, isTemporalSpan } from '../../grammar/span';
import type { Token } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { CONVERSATION_WORDS } from '../../locales/en/screenshot/activity-words';
import { isActivityNoun } from '../conversation/find-activity';
import { isContentWord } from '../screen/line-roles';
import { isNextLine } from '../screen/text-blocks';
import { findTimestampStart, hasClock, isClockToken, isTimestampLine } from '../screen/timestamps';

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
  return date.type === 'offset' ? date.offset.amount <= 0 : date.type === 'calendar' && date.weekday === null;
}

/** "Ana Ruiz 9:14 AM" above a message. */
export function isSenderHeader(line: PageLine): boolean {
  if (line.spans.length === 0 || !hasClock(line) || hasOpenEnding(line)) return false;
  const startIndex = findTimestampStart(line);
  return startIndex > 0 && isName(line.tokens.slice(0, startIndex)) && isSentTime(line, startIndex);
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

/** OCR can return a sender's name and the time beside it as two lines. */
export function joinSenderHeaders(page: Page, lines: readonly PageLine[]): PageLine[] {
  const joinedLines: PageLine[] = [];
  for (let index = 0, line = lines[0]; line; line = lines[++index]) {
    const next = lines[index + 1];
    const isSplit = next && isSameRow(line, next) && isAboveText(line, lines[index + 2], page) && isTimestampLine(next);
    const isHeader = isSplit && hasClock(next) && isName(line.tokens) && isSentTime(next, findTimestampStart(next));
    joinedLines.push(isHeader ? joinLines(page, [line, next]) : line);
    if (isHeader) index++;
  }
  return joinedLines;
}

export function countSenderHeaders(page: Page, lines: readonly PageLine[]): number {
  return lines.filter((line, index) => isSenderHeader(line) && isAboveText(line, lines[index + 1], page)).length;
}
