import type { Conversation } from './conversation';
import { findProperNameEnd, isDescriptiveTerm, isProperNameTerm } from './find-activity';
import type { Plan } from './plan';
import type { Utterance } from './read-utterances';
import { isAffirmative } from './select-proposed-spans';
import type { TextValue } from '../../assemble-event';
import { getTermText, type Term } from '../../grammar/terms';
import { CONVERSATION_WORDS } from '../../locales/en/screenshot/activity-words';
import {
  OWN_HOME,
  STANCE_CUES,
  VENUE_QUESTIONS,
  VENUE_SUGGESTIONS,
} from '../../locales/en/screenshot/conversation-phrases';
import { FIELD_LABELS } from '../../locales/en/screenshot/field-labels';
import { formatHomeName } from '../../locales/en/screenshot/title-templates';
import { isPlaceTerm } from '../../locales/en/sentence/place-names';
import { createTextValue } from '../../locales/en/sentence/read-clause';
import { addFeature, hasFeature, insertRanked, type Score } from '../../scoring';

const VENUE_WEIGHTS = {
  /** The sentence grammar found it after "at" or "in". */
  introduced: 3,
  labelled: 5,
  answersQuestion: 3,
  suggested: 2,
  venueNoun: 2.5,
  /** "Luca's", "The Anchor". */
  venueForm: 2,
  besideAddress: 3,
  besideTiming: 1,
  severalWords: 1,
  /** A sentence of a chat or a notification is only the name. */
  wholeSentence: 1,
  /** The business that signs an automated reminder. */
  businessSender: 2.5,
  replacement: 3,
  uncertain: -2,
  beforePlan: -1,
};

const MIN_VENUE_SCORE = 2;
const MIN_CONFIDENT_SCORE = 2.5;
const MAX_BUSINESS_TERM_COUNT = 6;

interface VenueCandidate extends Score<keyof typeof VENUE_WEIGHTS> {
  value: TextValue;
  utterance: Utterance;
}

/** Returns the name in "Oak Dental: your visit is on Friday" or "this is Ana from Oak Dental". */
function findBusinessName({ clause: { terms, lineText } }: Utterance): TextValue | null {
  const employerIndex =
    1 + terms.findIndex(({ text }, index) => text === 'from' && index > 0 && isProperNameTerm(terms[index - 1]));
  const employer = employerIndex > 0 ? terms.slice(employerIndex, findProperNameEnd(terms, employerIndex)) : [];
  if (employer.length > 1) return createTextValue(lineText, employer, 'businessSender');
  if (terms[0]?.start !== 0 || !isProperNameTerm(terms[0])) return null;
  const endIndex = terms.slice(0, MAX_BUSINESS_TERM_COUNT).findIndex(({ text }) => text === ':' || text === '-');
  if (endIndex < 2 || findProperNameEnd(terms, 0) < endIndex || terms[endIndex + 1]?.span) return null;
  return createTextValue(lineText, terms.slice(0, endIndex), 'businessSender');
}

function createCandidate(utterance: Utterance, value: TextValue): VenueCandidate {
  return { weights: VENUE_WEIGHTS, score: 0, features: [], value, utterance };
}

/** Includes a venue noun in lowercase: "Oak Hill car park". */
function findVenueNameEnd(terms: readonly Term[], startIndex: number): number {
  const nameEnd = findProperNameEnd(terms, startIndex);
  if (!isDescriptiveTerm(terms[nameEnd])) return nameEnd;
  const nextTerms = terms.slice(nameEnd, nameEnd + 2);
  return nameEnd + 1 + nextTerms.map(isPlaceTerm).lastIndexOf(true);
}

/** Scores a proper name that no preposition introduces, as in the answer to "where?". */
function scoreBareName(utterance: Utterance, previous: Utterance | undefined, next?: Utterance): VenueCandidate | null {
  const { terms, lineText, address } = utterance.clause;
  let startIndex = terms.findIndex((term) => isProperNameTerm(term) && !utterance.activity?.terms.includes(term));
  if (startIndex < 0 || STANCE_CUES.findMatch(terms, startIndex)) return null;
  const endIndex = findVenueNameEnd(terms, startIndex);
  const hasArticle = getTermText(terms, startIndex - 1) === 'the';
  const lead = terms.slice(0, hasArticle ? startIndex - 1 : startIndex);
  const isSuggested = VENUE_SUGGESTIONS.occursIn(lead.slice(-2));
  if ((!isSuggested && lead.some(isDescriptiveTerm)) || isDescriptiveTerm(terms[endIndex])) return null;
  // The first word of a sentence is capitalized anyway.
  if (getTermText(terms, endIndex) === ':' || (endIndex === 1 && CONVERSATION_WORDS.has(getTermText(terms, 1))))
    return null;
  if (hasArticle && terms[startIndex - 1]?.token.isCapitalized) startIndex--;
  const name = terms.slice(startIndex, endIndex);
  const candidate = createCandidate(utterance, createTextValue(lineText, name, 'properName'));
  if (isSuggested) addFeature(candidate, 'suggested');
  if (previous && VENUE_QUESTIONS.occursIn(previous.clause.terms)) addFeature(candidate, 'answersQuestion');
  if (name.slice(-2).some(isPlaceTerm)) addFeature(candidate, 'venueNoun');
  if (hasArticle || getTermText(terms, endIndex - 1) === "'s") addFeature(candidate, 'venueForm');
  else if (name.length > 1) addFeature(candidate, 'severalWords');
  if (address ?? next?.clause.terms[0]?.span?.kind === 'address') addFeature(candidate, 'besideAddress');
  return candidate;
}

/** Returns the name in "Clinic: Oak Dental". The sentence grammar has already removed the labels that it knows. */
function findLabelledName({ clause: { terms, lineText }, statement }: Utterance): TextValue | null {
  const label = FIELD_LABELS.findMatch(terms, 0);
  const hasLabel = label?.kind === 'venue' && getTermText(terms, label.endIndex) === ':';
  if (!hasLabel && statement.label !== 'location') return null;
  const startIndex = hasLabel ? label.endIndex + 1 : 0;
  let endIndex = findProperNameEnd(terms, startIndex);
  while (isDescriptiveTerm(terms[endIndex])) endIndex++;
  const name = terms.slice(startIndex, endIndex);
  return name.length > 0 ? createTextValue(lineText, name, 'labelled') : null;
}

function scoreVenue(utterance: Utterance, previous: Utterance | undefined, next?: Utterance): VenueCandidate | null {
  const labelledName = findLabelledName(utterance);
  const { venue } = utterance.clause;
  const value = labelledName ?? venue ?? findBusinessName(utterance);
  // In "booked Luca's on Mill Road", the preposition only introduces the venue's street.
  const bareName = value === venue ? scoreBareName(utterance, previous, next) : null;
  if (value === null || (bareName?.features.includes('suggested') && !value.text.includes(bareName.value.text)))
    return bareName;
  const candidate = createCandidate(utterance, value);
  if (labelledName) addFeature(candidate, 'labelled');
  else addFeature(candidate, venue ? 'introduced' : 'businessSender');
  if (value.reason) addFeature(candidate, 'uncertain');
  return candidate;
}

/** In the reader's calendar, the sender's "my place" needs the sender's name. */
function formatVenue({ value, utterance: { message, clause } }: VenueCandidate, { contact }: Conversation): string {
  const hostName = message.isOutgoing ? undefined : (message.senderName ?? contact?.text);
  const span = value.spans?.[0];
  if (!hostName || !span) return value.text;
  const terms = clause.terms.filter(({ start }) => start >= span.start && start < span.end);
  return OWN_HOME.findEnd(terms, 0) === terms.length ? formatHomeName(hostName) : value.text;
}

/** `utterances` are those about `plan`, in order. */
export function describeVenue(
  { anchors: [anchor] }: Plan,
  utterances: readonly Utterance[],
  conversation: Conversation,
): TextValue | null {
  const candidates: VenueCandidate[] = [];
  const hasAddress = utterances.some(({ clause }) => clause.address);
  utterances.forEach((utterance, index) => {
    const previous = index > 0 ? utterances[index - 1] : undefined;
    const candidate = isAffirmative(utterance.stance) ? scoreVenue(utterance, previous, utterances[index + 1]) : null;
    if (candidate === null) return;
    const isBeforePlan = utterance.index < anchor.index;
    if (hasFeature(candidate, 'severalWords') && utterance.clause.terms.every(isProperNameTerm)) {
      // A notification prints the business above a reminder that states only its address.
      const isSender = isBeforePlan && utterance.message === anchor.message;
      if (conversation.contact ?? (isSender && hasAddress)) addFeature(candidate, 'wholeSentence');
    }
    if (utterance.spans.length > 0) addFeature(candidate, 'besideTiming');
    if (isBeforePlan && utterance.message !== anchor.message) addFeature(candidate, 'beforePlan');
    if (candidate.score < MIN_VENUE_SCORE) return;
    if (candidates.length > 0 && utterance.stance !== 'neutral') addFeature(candidate, 'replacement');
    insertRanked(candidates, candidate);
  });
  const [best, ...rivals] = candidates;
  if (!best) return null;
  return {
    text: formatVenue(best, conversation),
    spans: best.value.spans,
    alternatives: rivals.map((rival) => formatVenue(rival, conversation)),
    reason: best.score < MIN_CONFIDENT_SCORE ? { code: 'location-ambiguous' } : null,
    trace: best.features,
  };
}
