import type { Conversation } from './conversation';
import { isDescriptiveTerm } from './find-activity';
import type { Plan } from './plan';
import type { Utterance } from './read-utterances';
import { isAffirmative } from './select-proposed-spans';
import { repairGlyphs } from '../../annotation/format-name';
import type { TextValue } from '../../assemble-event';
import { getTermText, type Term } from '../../grammar/terms';
import { NAME_CONNECTORS } from '../../locales/en/screenshot/activity-words';
import {
  formatMeetingTitle,
  formatTitleWithPerson,
  formatTitleWithVenue,
} from '../../locales/en/screenshot/title-templates';
import { createTextValue } from '../../locales/en/sentence/read-clause';
import { addFeature, hasFeature, insertRanked, type Score } from '../../scoring';
import { capitalizeTitle } from '../../text/create-title';

const TITLE_WEIGHTS = {
  activity: 5,
  genericActivity: 2,
  /** The few words beside the day or time, when they contain no known activity. */
  nounPhrase: 2,
  subject: 5.5,
  /** The subject contains the activity that the body names. */
  confirmedSubject: 4,
  /** "The performance" refers back to the subject or an earlier name. */
  backReference: -3,
  besideTiming: 2,
  sameMessage: 1,
  laterMessage: -1.5,
  /** Per utterance from the first day or time. */
  distance: -0.3,
  declinedOrRecalled: -4,
};

const MIN_TITLE_SCORE = 1;
const MIN_CONFIDENT_SCORE = 4;
const MAX_NOUN_PHRASE_TERM_COUNT = 6;

interface TitleCandidate extends Score<keyof typeof TITLE_WEIGHTS> {
  value: TextValue;
}

function isNounPhrase(terms: readonly Term[]): boolean {
  return (
    terms.length <= MAX_NOUN_PHRASE_TERM_COUNT &&
    terms.some(isDescriptiveTerm) &&
    !NAME_CONNECTORS.has(getTermText(terms, terms.length - 1)) &&
    terms.every((term) => isDescriptiveTerm(term) || term.token.kind === 'number' || NAME_CONNECTORS.has(term.text))
  );
}

function scoreUtterance(utterance: Utterance, anchor: Utterance): TitleCandidate | null {
  const { activity, clause, stance } = utterance;
  const { title } = clause.titleTerms;
  const isWholeTitle = (utterance === anchor || utterance.index === anchor.index - 1) && isNounPhrase(title);
  const terms = isWholeTitle && (!activity || title.includes(activity.terms[0] as Term)) ? title : activity?.terms;
  if (terms === undefined) return null;
  const value = createTextValue(clause.lineText, terms, 'activity');
  const candidate: TitleCandidate = { weights: TITLE_WEIGHTS, score: 0, features: [], value };
  if (activity === null) addFeature(candidate, 'nounPhrase');
  else addFeature(candidate, activity.isGeneric ? 'genericActivity' : 'activity');
  if (terms.length === 1 && getTermText(clause.terms, clause.terms.indexOf(terms[0] as Term) - 1) === 'the')
    addFeature(candidate, 'backReference');
  if (utterance === anchor) addFeature(candidate, 'besideTiming');
  if (utterance.message === anchor.message) addFeature(candidate, 'sameMessage');
  else if (utterance.index > anchor.index) addFeature(candidate, 'laterMessage');
  if (utterance !== anchor) addFeature(candidate, 'distance', Math.abs(utterance.index - anchor.index));
  if (!isAffirmative(stance)) addFeature(candidate, 'declinedOrRecalled');
  return candidate;
}

function scoreSubject(value: TextValue, best: TitleCandidate | undefined): TitleCandidate {
  const candidate: TitleCandidate = { weights: TITLE_WEIGHTS, score: 0, features: [], value };
  addFeature(candidate, 'subject');
  if (best && value.text.toLowerCase().includes(best.value.text.toLowerCase()))
    addFeature(candidate, 'confirmedSubject');
  return candidate;
}

function describeUntitledPlan(venue: TextValue | null, contact: TextValue | null): TextValue | null {
  const meeting = contact && { ...contact, text: formatMeetingTitle(contact.text) };
  const value = venue ?? meeting;
  const alternatives = meeting ? [meeting.text] : [];
  return value && { ...value, text: capitalizeTitle(value.text), alternatives, reason: { code: 'title-ambiguous' } };
}

/** `utterances` are those about `plan`, in order. */
export function describeTitle(
  plan: Plan,
  utterances: readonly Utterance[],
  venue: TextValue | null,
  { contact, subject }: Conversation,
): TextValue | null {
  const candidates: TitleCandidate[] = [];
  for (const utterance of utterances) {
    const candidate = scoreUtterance(utterance, plan.anchors[0]);
    if (!candidate || (hasFeature(candidate, 'nounPhrase') && venue?.text.includes(candidate.value.text))) continue;
    if (candidate.score >= MIN_TITLE_SCORE) insertRanked(candidates, candidate);
  }
  if (subject) insertRanked(candidates, scoreSubject(subject, candidates[0]));
  const [best, ...rivals] = candidates;
  if (!best) return describeUntitledPlan(venue, contact);

  const isBare = hasFeature(best, 'genericActivity') && !best.value.text.includes(' ');
  const name = capitalizeTitle(repairGlyphs(best.value.text));
  const rival = rivals.find(({ score }) => score >= MIN_CONFIDENT_SCORE);
  const titles = rival ? [name, capitalizeTitle(rival.value.text)] : [name];
  if (venue && !name.includes(venue.text))
    titles.splice(isBare ? 0 : titles.length, 0, formatTitleWithVenue(name, venue.text));
  if (contact && !name.includes(' ')) titles.push(formatTitleWithPerson(name, contact.text));
  return {
    text: titles[0] ?? name,
    spans: best.value.spans,
    alternatives: titles.slice(1),
    reason: best.score < MIN_CONFIDENT_SCORE ? { code: 'title-ambiguous' } : null,
    trace: best.features,
  };
}
