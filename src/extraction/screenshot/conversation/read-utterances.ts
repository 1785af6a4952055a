import type { Conversation, Message } from './conversation';
import { type Activity, findActivity, findServiceName, findShowName, isActivityNoun } from './find-activity';
import { parseParagraph } from './parse-paragraph';
import { type ProposedSpans, selectProposedSpans } from './select-proposed-spans';
import { isLowercaseWord } from '../../annotation/line-text';
import { definePhrases } from '../../grammar/phrase-set';
import { isTemporalSpan } from '../../grammar/span';
import { getTermText } from '../../grammar/terms';
import type { Token } from '../../grammar/token';
import type { PageLine } from '../../layout/page';
import { CONVERSATION_WORDS } from '../../locales/en/screenshot/activity-words';
import {
  ARRANGEMENT_WORDS,
  CANCELLATIONS,
  REJECTIONS,
  STANCE_CUES,
  TIME_QUESTIONS,
  VENUE_QUESTIONS,
  WITHDRAWALS,
} from '../../locales/en/screenshot/conversation-phrases';
import type { Clause } from '../../locales/en/sentence/read-clause';
import type { Statement } from '../../text/read-line';
import { isContentWord } from '../screen/token-kinds';

/** One clause of a message. */
export interface Utterance extends ProposedSpans {
  /** Position among the conversation's utterances. */
  index: number;
  message: Message;
  statement: Statement;
  clause: Clause;
  activity: Activity | null;
}

/** A plan can take its title from this many messages before its first day or time. */
const MAX_CONTEXT_MESSAGE_COUNT = 3;
const RELEVANT_PHRASES = definePhrases(
  ...[CANCELLATIONS, WITHDRAWALS, REJECTIONS, TIME_QUESTIONS, VENUE_QUESTIONS, ARRANGEMENT_WORDS].flatMap(
    ({ patterns }) => patterns,
  ),
);

export function isQuestion({ clause: { terms } }: Utterance): boolean {
  return getTermText(terms, terms.length - 1) === '?';
}

function hasTiming({ paragraphs }: Message): boolean {
  return paragraphs.some((lines) =>
    lines.some(({ spans }) => spans.some((span) => isTemporalSpan(span) || span.kind === 'date')),
  );
}

/** An activity or a proper name. The capital of a sentence's first word marks no name. */
function isTopicWord(token: Token, index: number, tokens: readonly Token[]): boolean {
  if (isActivityNoun(token.text)) return true;
  const next = tokens[index + 1];
  if (!token.isCapitalized || (index === 0 && next && isLowercaseWord(next) && !isContentWord(next))) return false;
  return isContentWord(token) && !CONVERSATION_WORDS.has(token.text);
}

/** Returns whether `line` can add to a plan, change it, or ask for its time or venue. */
function isRelevant({ tokens, spans }: PageLine): boolean {
  return (
    spans.some(({ kind, isLatent }) => !isLatent || kind !== 'weekdays') ||
    tokens.some(isTopicWord) ||
    RELEVANT_PHRASES.occursIn(tokens) ||
    STANCE_CUES.findFirstMatch(tokens) !== null
  );
}

/** Parses the messages from shortly before the first day or time. Earlier ones cannot describe a plan. */
export function readUtterances({ page, messages }: Conversation): Utterance[] {
  const firstIndex = messages.findIndex(hasTiming);
  if (firstIndex < 0) return [];
  const utterances: Utterance[] = [];
  let isTimeExpected = false;
  const { sentDay } = messages[firstIndex] as Message;
  const dayIndex = messages.findIndex((message) => message.sentDay === sentDay);
  for (const message of messages.slice(Math.max(dayIndex, firstIndex - MAX_CONTEXT_MESSAGE_COUNT))) {
    for (const lines of message.paragraphs) {
      if (!lines.some(isRelevant)) continue;
      const { statements, latentSpans } = parseParagraph(page, lines);
      for (const statement of statements) {
        const { clause } = statement;
        const { spans, stance } = selectProposedSpans(clause, latentSpans, isTimeExpected);
        isTimeExpected = TIME_QUESTIONS.occursIn(clause.terms);
        const { title, remainder } = clause.titleTerms;
        const activity =
          findShowName(clause.terms) ?? findServiceName(clause.terms) ?? findActivity(title) ?? findActivity(remainder);
        utterances.push({ index: utterances.length, message, statement, clause, spans, stance, activity });
      }
    }
  }
  return utterances;
}
