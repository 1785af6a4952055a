import type { AnnotatedLine } from '../../annotation/annotated-line';
import type { TextValue } from '../../assemble-event';
import { getToken, getTokenText } from '../../grammar/token';
import { tokenizeLine } from '../../grammar/tokenize-line';
import { groupParagraphs } from '../../layout/grouping';
import { joinProseLines } from '../../layout/join-lines';
import { NOTICE_HEADINGS, READER_ADDRESSES } from '../../locales/en/flyer/notice-headings';
import { isEventNoun } from '../../locales/en/lexicon/event-nouns';
import { extractProseEvents } from '../../text/extract-text-events';
import type { ExtractionContext } from '../../types';
import type { Flyer } from '../flyer';

function isNoticeHeading({ spans = [] }: TextValue, lines: readonly AnnotatedLine[]): boolean {
  const [span] = spans;
  const tokens = lines.find(({ lineIndex }) => lineIndex === span?.lineIndex)?.tokens;
  if (!span || !tokens) return false;
  if (READER_ADDRESSES.startsAt(tokens, 0)) return true;
  return spans.length === 1 && getToken(tokens, NOTICE_HEADINGS.findEnd(tokens, 0) - 1)?.end === span.end;
}

function endsWithEventNoun(text: string): boolean {
  const tokens = tokenizeLine(text, false);
  return isEventNoun(getTokenText(tokens, tokens.length - 1));
}

/** Under a headline such as "Notice" or "Dear Residents", the sentence around `dateLine` names the event. */
export function applyNoticeTitle(
  title: TextValue,
  { page, lines }: Flyer,
  dateLine: AnnotatedLine | undefined,
  context: ExtractionContext,
): TextValue {
  if (!dateLine || !isNoticeHeading(title, lines)) return title;
  const bodyLines = lines.filter((line) => !title.spans?.some(({ lineIndex }) => lineIndex === line.lineIndex));
  const paragraph = groupParagraphs(bodyLines).find((group) => group.includes(dateLine));
  const [event] = paragraph ? extractProseEvents(joinProseLines(page, paragraph), context, { isPhoto: true }) : [];
  if (!event?.title || event.fields.title.reason) return title;
  const { alternatives = [] } = title;
  // "Public Hearing" is shorter than the sentence that contains it.
  const text = alternatives.find(endsWithEventNoun) ?? event.title;
  return {
    text,
    spans: event.fields.title.spans,
    alternatives: [title.text, event.title, ...alternatives].filter(
      (other, index, all) => other !== text && all.indexOf(other) === index,
    ),
    reason: { code: 'title-ambiguous' },
    trace: ['noticeSentence'],
  };
}
