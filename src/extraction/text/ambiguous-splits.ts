import { hasTitle, type StatementGroup } from './group-statements';
import type { Statement } from './read-line';
import { getTermText } from '../grammar/terms';
import { isEventNoun } from '../locales/en/lexicon/event-nouns';
import { INTENTIONS } from '../locales/en/sentence/vocabulary/timing-phrases';

const SENTENCE_END = /[.!?;]/;

/** Returns whether the speaker asks for an event or a reminder, which is rarely more than one. */
export function isRequest({ statements }: StatementGroup): boolean {
  return statements.some(({ clause }) => clause.titleTerms.feature !== 'stated' || INTENTIONS.occursIn(clause.terms));
}

function areInOneSentence(first: Statement, second: Statement): boolean {
  return !SENTENCE_END.test(second.line.text.slice(first.clause.timingSpans[0]?.end, second.clause.terms[0]?.start));
}

/** A second title that is a verb phrase, or "the reception" on the same day, more often continues the first event. */
function namesOwnEvent({ clause }: Statement, first: StatementGroup, second: StatementGroup): boolean {
  const { title } = clause.titleTerms;
  const head = title[0];
  if (head === undefined) return (first.time === undefined) === (second.time === undefined);
  if (second.day === first.day && getTermText(clause.terms, clause.terms.indexOf(head) - 1) === 'the') return false;
  return title.some(({ text }) => text === 'with' || isEventNoun(text));
}

/**
 * One request, a clause without its own title or day, or a dependent clause ("..., so I must pack on Monday") may
 * describe a single event by two dates or times.
 */
export function mayBeOneEvent(
  first: StatementGroup | undefined,
  second: StatementGroup | undefined,
  isPhoto = false,
): boolean {
  const firstAnchor = first?.anchors[0];
  const anchor = second?.anchors[0];
  if (!first || !second || !anchor || firstAnchor?.line !== anchor.line) return false;
  if (isRequest(first) || isRequest(second)) return true;
  // "30 minutes later" may count from the first event rather than from now.
  if (second.time?.kind === 'relativeTime') return true;
  if (!isPhoto && !namesOwnEvent(anchor, first, second)) return true;
  const hasOwnDay = second.day !== undefined && second.day !== first.day;
  if (anchor.isListed) return (!first.time && !hasOwnDay) || (!first.day && !second.time);
  return !hasTitle(anchor) || !hasOwnDay || (!isPhoto && areInOneSentence(firstAnchor, anchor));
}
