import type { Conversation, Message } from './conversation';
import { type Activity, findActivity, findShowName } from './find-activity';
import { type ProposedSpans, selectProposedSpans } from './select-proposed-spans';
import { isTemporalSpan, type Span } from '../../grammar/span';
import { joinLines } from '../../layout/join-lines';
import type { PageLine } from '../../layout/page';
import type { Clause } from '../../locales/en/sentence/read-clause';
import { readLine, type Statement } from '../../text/read-line';
import { APOLOGIES, STANCE_CUES } from '../../locales/en/screenshot/conversation-phrases';
import { getTermText } from '../../grammar/terms';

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

export function isQuestion({ clause: { terms } }: Utterance): boolean {
  return getTermText(terms, terms.length - 1) === '?';
}

function hasTiming({ paragraphs }: Message): boolean {
  return paragraphs.some((lines) =>
    lines.some(({ spans }) => spans.some((span) => isTemporalSpan(span) || span.kind === 'date')),
  );
}

/** OCR reads an emoji at the end of a message as a digit, which after a date would be an hour. */
function removeTrailingEmoji(line: PageLine): PageLine {
  const { tokens } = line;
  const isEmoji = tokens.length > 2 && /^[089]$/.test(tokens[tokens.length - 1]?.text ?? '');
  return isEmoji && tokens[tokens.length - 2]?.kind === 'number' ? { ...line, tokens: tokens.slice(0, -1) } : line;
}

/** The sentence grammar reads "sorry" as a self-correction, which would put a counteroffer into the refusal. */
function removeApologies(line: PageLine): PageLine {
  const { tokens } = line;
  if (!APOLOGIES.occursIn(tokens)) return line;
  const hasRefusal = tokens.some((_token, index) => STANCE_CUES.findMatch(tokens, index)?.kind === 'refusal');
  return hasRefusal ? { ...line, tokens: tokens.filter((_token, index) => !APOLOGIES.startsAt(tokens, index)) } : line;
}

function indexLatentSpans({ spans }: PageLine): Map<number, Span> {
  const latentSpans = new Map<number, Span>();
  for (const span of spans) if (span.isLatent) latentSpans.set(span.start, span);
  return latentSpans;
}

/** Parses the messages from shortly before the first day or time. Earlier ones cannot describe a plan. */
export function readUtterances({ page, messages }: Conversation): Utterance[] {
  const firstIndex = messages.findIndex(hasTiming);
  if (firstIndex < 0) return [];
  const utterances: Utterance[] = [];
  for (const message of messages.slice(Math.max(0, firstIndex - MAX_CONTEXT_MESSAGE_COUNT))) {
    for (const lines of message.paragraphs) {
      const line = removeTrailingEmoji(lines.length === 1 ? (lines[0] as PageLine) : joinLines(page, lines));
      const latentSpans = indexLatentSpans(line);
      for (const statement of readLine(removeApologies(line), false)) {
        const { clause } = statement;
        const { spans, stance } = selectProposedSpans(clause, latentSpans);
        const { title, remainder } = clause.titleTerms;
        const activity = findShowName(clause.terms) ?? findActivity(title) ?? findActivity(remainder);
        utterances.push({ index: utterances.length, message, statement, clause, spans, stance, activity });
      }
    }
  }
  return utterances;
}
