import { readLine, type Statement, type TokenizedLine } from './read-line';
import type { LocalDateTime } from '../../domain/time';
import { SALUTATIONS, SIGN_OFFS, type LineLabel } from '../locales/en/sentence/vocabulary/line-labels';
import { parseEpochDay } from '../resolution/calendar-math';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractionContext } from '../types';
import { hasTiming } from './list-anchors';

export interface Message {
  statements: Statement[];
  /** The time in an email's header, which anchors its relative dates. */
  sentAt: LocalDateTime | null;
}

const MAX_SALUTATION_TOKEN_COUNT = 6;
const HEADER_LABELS: (LineLabel | null)[] = ['sender', 'recipient', 'subject', 'sent', 'timing'];

function resolveSentTime(statements: Statement[], context: ExtractionContext): LocalDateTime | null {
  const spans = statements.flatMap(({ clause }) => clause.timingSpans);
  const [timing] = resolveTimings(spans, context, { earliestDay: parseEpochDay(context.now) - 364 });
  if (timing === undefined || timing.start > context.now) return null;
  return timing.allDay ? `${timing.start}T00:00` : timing.start;
}

/** Reads `lines`, leaving out the headers, salutation and signature of a pasted message. */
export function readMessage(lines: readonly TokenizedLine[], context: ExtractionContext): Message {
  const message: Message = { statements: [], sentAt: null };
  let section: 'header' | 'body' | 'signature' = 'body';
  let startsBlock = false;
  for (const line of lines) {
    const { tokens } = line;
    let statements = readLine(line, startsBlock);
    const label = statements[0]?.label ?? null;
    if (lines.length === 1 && label === null) return { statements, sentAt: null };

    const isDated = statements.some(hasTiming);
    startsBlock = statements.length === 0;

    if (!isDated && (label === 'sender' || label === 'recipient')) {
      section = 'header';
      continue;
    }
    if (section === 'header' && !HEADER_LABELS.includes(label)) section = 'body';
    if (label === 'sent' || (label === 'timing' && section === 'header')) {
      const sentAt = resolveSentTime(
        statements.filter((statement) => statement.label === label),
        context,
      );
      message.sentAt ??= sentAt;
      if (sentAt !== null || label === 'sent') statements = statements.filter((statement) => statement.label !== label);
    }

    if (isDated && section === 'signature') section = 'body';
    if (!isDated && tokens.length > 0 && SIGN_OFFS.findEnd(tokens, 0) === tokens.length) section = 'signature';
    const isSalutation = !isDated && tokens.length <= MAX_SALUTATION_TOKEN_COUNT && SALUTATIONS.startsAt(tokens, 0);
    if (section !== 'signature' && !isSalutation)
      for (const statement of statements) message.statements.push(statement);
  }
  return message;
}
