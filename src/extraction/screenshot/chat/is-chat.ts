import { type ChatLayout, readChatLayout } from './chat-layout';
import { isSenderHeader } from './senders';
import { findSpan } from '../../grammar/span';
import { getWidth } from '../../layout/geometry';
import type { PageLine } from '../../layout/page';
import type { RoleKind } from '../screen/line-roles';
import { countRole, getRole, hasAnyRole, type Screen } from '../screen/screen';
import { isSentence } from '../screen/text-blocks';
import { isHeading } from '../screen/type-size';

const CHAT_WEIGHTS = {
  composer: 3,
  receipt: 2,
  /** "Today" or "Yesterday", centered. */
  relativeSeparator: 2,
  /** A centered timestamp above a sentence at the left margin. */
  datedBubble: 3,
  /** A reply in the right half, and text at the left margin. */
  outgoingReply: 2,
  severalReplies: 1,
  senderHeaders: 2,
  bubbleTimestamps: 2,
  presence: 1,
  mailHeader: -3,
  appControl: -1,
  heading: -2,
};

const CHAT_INTERFACE_ROLES: RoleKind[] = ['composer', 'timestamp', 'receipt', 'relativeDay', 'presence'];
const MIN_CHAT_SCORE = 3;
const MAX_OPENING_LINE_COUNT = 3;
/** Fractions of the page's width. */
const MAX_INCOMING_INDENT = 0.15;
const MIN_OUTGOING_INDENT = 0.2;
const MIN_OUTGOING_ASYMMETRY = 0.12;

function isRelativeSeparator({ spans }: PageLine): boolean {
  const date = findSpan(spans, 'date')?.value;
  return date?.type === 'offset' && date.offset.amount <= 0;
}

export function isOutgoing(line: PageLine, { page: { bounds } }: Screen): boolean {
  const indent = (line.left - bounds.left) / getWidth(bounds);
  const rightMargin = (bounds.right - line.right) / getWidth(bounds);
  return indent >= MIN_OUTGOING_INDENT && indent - rightMargin >= MIN_OUTGOING_ASYMMETRY;
}

function isAboveBubble(separator: PageLine, textLines: readonly PageLine[], screen: Screen): boolean {
  if (getRole(screen, separator) !== 'timestamp') return false;
  const lines = textLines.filter(({ top }) => top > separator.top).slice(0, MAX_OPENING_LINE_COUNT);
  const { bounds } = screen.page;
  return isSentence(lines) && lines.some(({ left }) => left - bounds.left < MAX_INCOMING_INDENT * getWidth(bounds));
}

/** Returns the part of the chat score that does not depend on the layout. */
function scoreRoles(screen: Screen): number {
  const weights = CHAT_WEIGHTS;
  let score = 0;
  if (countRole(screen, 'receipt') > 0) score += weights.receipt;
  if (countRole(screen, 'presence') > 0) score += weights.presence;
  if (countRole(screen, 'mailRecipient') + countRole(screen, 'subject') > 0) score += weights.mailHeader;
  if (countRole(screen, 'appControl') > 0) score += weights.appControl;
  return score;
}

function hasHeading(lines: readonly PageLine[], { page }: Screen): boolean {
  for (const line of lines) if (isHeading(line, page)) return true;
  return false;
}

function isChat(screen: Screen, layout: ChatLayout, roleScore: number): boolean {
  const { textLines, separators, hasBubbleTimestamps, hasSenderHeaders, hasComposer } = layout;
  const weights = CHAT_WEIGHTS;
  let score = roleScore;
  if (hasHeading(textLines, screen)) score += weights.heading;
  if (hasComposer) score += weights.composer;
  if (separators.some(isRelativeSeparator)) score += weights.relativeSeparator;
  // The remaining weights are positive.
  if (score >= MIN_CHAT_SCORE) return true;
  const replies = textLines.filter((line) => getRole(screen, line) === 'reply' || getRole(screen, line) === 'question');
  if (separators.some((line) => isAboveBubble(line, textLines, screen))) score += weights.datedBubble;
  if (replies.some((line) => isOutgoing(line, screen))) score += weights.outgoingReply;
  if (replies.length > 1) score += weights.severalReplies;
  if (hasBubbleTimestamps && replies.length > 0) score += weights.bubbleTimestamps;
  if (hasSenderHeaders && textLines.filter(isSenderHeader).length > 1) score += weights.senderHeaders;
  return score >= MIN_CHAT_SCORE;
}

/** Returns `null` when `screen` is no chat. Replies and questions alone do not outweigh a heading or a mail header. */
export function findChatLayout(screen: Screen): ChatLayout | null {
  if (!screen.hasChatEvidence) return null;
  const roleScore = scoreRoles(screen);
  const isOutweighed = roleScore <= CHAT_WEIGHTS.mailHeader;
  if (!hasAnyRole(screen, CHAT_INTERFACE_ROLES) && (isOutweighed || hasHeading(screen.lines, screen))) return null;
  const layout = readChatLayout(screen);
  return isChat(screen, layout, roleScore) ? layout : null;
}
