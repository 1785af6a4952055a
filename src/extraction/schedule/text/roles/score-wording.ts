import { addRoleFeature } from './role-weights';
import { combineCues, CUES } from '../../../annotation/cues';
import { isLowercaseWord } from '../../../annotation/line-text';
import { hasCalendarWord, isFunctionWord } from '../../../annotation/phrase';
import { hasRoom } from '../../../annotation/rooms';
import { getTokenText, isAttached } from '../../../grammar/token';
import { ARTICLES, VENUE_PREPOSITIONS, WEAK_VENUE_PREPOSITIONS } from '../../../locales/en/annotation/connective-words';
import { NAMED_WEEKDAYS } from '../../../locales/en/rules/named-day-checks';
import { isGerund, isPlural, POSSESSIVE } from '../../../locales/en/schedule/segment-words';
import { endsWithCode, type Fragment, isAffiliation } from '../segments/fragment';
import type { Segment } from '../segments/segment';
import { isCourseCode, WORD_CLASSES, type WordClassMask } from '../segments/word-classes';

const TYPICAL_WORD_COUNT = 4;
const MIN_NAME_LENGTH = 3;
const MIN_LIST_LENGTH = 3;
const SENTENCE_MARKS = ['.', '!'];
const HANDLE = /^[@#]\w+$/;

/** Adds the features of the column header, label, preposition or mark that introduces `segment`. */
function addIntroductionFeatures(segment: Segment): void {
  const { role, text, tokens, tokenCues } = segment.cell;
  const { startIndex } = segment.opening;
  if (role === 'title' || role === 'opponent') addRoleFeature(segment, 'titleColumn');
  else if (role === 'location') addRoleFeature(segment, 'locationColumn');
  else if (role !== null && role !== 'timing' && role !== 'end') addRoleFeature(segment, 'categoryColumn');

  const firstText = getTokenText(tokens, startIndex);
  const previousText = getTokenText(tokens, startIndex - 1);
  if (startIndex === 1 && HANDLE.test(text)) addRoleFeature(segment, 'handle');
  else if (VENUE_PREPOSITIONS.has(firstText) || (startIndex > 0 && VENUE_PREPOSITIONS.has(previousText)))
    addRoleFeature(segment, 'afterAt');
  else if (WEAK_VENUE_PREPOSITIONS.has(firstText)) addRoleFeature(segment, 'afterIn');
  else if (isLowercaseWord(tokens[startIndex])) addRoleFeature(segment, 'startsLowercase');
  else if (ARTICLES.has(firstText)) addRoleFeature(segment, 'startsWithArticle');
  if (segment.cues & CUES.venueLabel && !segment.fragments[0].isDetail) addRoleFeature(segment, 'meetingPoint');
  if (startIndex === 0) return;

  const labelCues = combineCues(tokenCues, Math.max(0, startIndex - 2), startIndex);
  if (labelCues & CUES.titleLabel) addRoleFeature(segment, 'titleLabel');
  if (labelCues & CUES.venueLabel) addRoleFeature(segment, 'venueLabel');
  if (previousText === '"') addRoleFeature(segment, 'quoted');
  if (previousText === '[') addRoleFeature(segment, segment.cues & CUES.venueNoun ? 'bracketedVenue' : 'bracketed');
}

function addCueFeatures(segment: Segment, { phrase: { lastWordCues } }: Fragment): void {
  const { cues } = segment;
  if (cues & CUES.eventNoun) addRoleFeature(segment, lastWordCues & CUES.eventNoun ? 'endsWithEventNoun' : 'eventNoun');
  if (cues & CUES.venueNoun) addRoleFeature(segment, lastWordCues & CUES.venueNoun ? 'endsWithVenueNoun' : 'venueNoun');
  else if (lastWordCues & CUES.weakVenueNoun) addRoleFeature(segment, 'weakVenueNoun');
  if (lastWordCues & CUES.onlineVenue) addRoleFeature(segment, 'online');
  if (cues & (CUES.promotion | CUES.detail | CUES.credit | CUES.sentenceWord)) addRoleFeature(segment, 'promotion');
}

function namesRoom({ fragments }: Segment): boolean {
  for (const { venueLikelihood, phrase } of fragments) if (venueLikelihood > 0 && hasRoom(phrase)) return true;
  return false;
}

function addNameFeatures(segment: Segment, last: Fragment, classes: WordClassMask): void {
  const { cell, opening } = segment;
  const first = segment.fragments[0];
  if (classes & WORD_CLASSES.activity) addRoleFeature(segment, 'activityWord');
  if (classes & WORD_CLASSES.site) addRoleFeature(segment, 'siteWord');
  if (isCourseCode(cell.tokens, opening.startIndex)) {
    addRoleFeature(segment, 'courseCode');
  } else {
    if (namesRoom(segment)) addRoleFeature(segment, 'room');
    if (endsWithCode(last)) addRoleFeature(segment, 'code');
  }
  if (segment.isLocality) addRoleFeature(segment, 'locality');
  if (first.isPerson || first.lastWordClasses & WORD_CLASSES.givenName) addRoleFeature(segment, 'person');
  else if (first.classes & WORD_CLASSES.givenName) addRoleFeature(segment, 'givenName');
  if (first.isPerson && classes & WORD_CLASSES.honorific)
    addRoleFeature(segment, classes & WORD_CLASSES.clergy ? 'clergy' : 'honorific');
  if (first.isPerson && segment.fragments.some(isAffiliation)) addRoleFeature(segment, 'speaker');
  else if (isAffiliation(last)) addRoleFeature(segment, 'affiliation');
  if (first.isDetail) addRoleFeature(segment, 'detailPhrase');
}

function addSpanFeatures(segment: Segment): void {
  const { cell, opening } = segment;
  const { startIndex, endIndex, wordCount } = opening;
  for (const span of cell.spans)
    if (span.startIndex === startIndex && span.kind === 'duration') addRoleFeature(segment, 'duration');
  if (wordCount === 2 && NAMED_WEEKDAYS.startsAt(cell.tokens, startIndex)) addRoleFeature(segment, 'namedWeekday');
  if (wordCount !== 1) return;
  if (hasCalendarWord(opening)) addRoleFeature(segment, 'calendarWord');
  const field = cell.fieldSpans.find((span) => span.endIndex === startIndex || span.startIndex === endIndex);
  if (field && isAttached(cell.tokens, Math.max(startIndex, field.startIndex)))
    addRoleFeature(segment, 'fieldRemainder');
}

function addEndingFeatures(segment: Segment, { cell: { tokens }, phrase: { endIndex } }: Fragment): void {
  const lastText = getTokenText(tokens, endIndex - 1);
  if (lastText === POSSESSIVE) addRoleFeature(segment, 'endsWithPossessive');
  else if (isPlural(lastText)) addRoleFeature(segment, 'endsWithPlural');
  if (isGerund(lastText) || isGerund(getTokenText(segment.cell.tokens, segment.opening.startIndex)))
    addRoleFeature(segment, 'gerund');
  if (endIndex < tokens.length && SENTENCE_MARKS.includes(getTokenText(tokens, endIndex)))
    addRoleFeature(segment, 'endsSentence');
}

/** Adds the features that `segment` has by its own words. */
export function scoreWording(segment: Segment): void {
  const { cell, opening, fragments } = segment;
  let last = fragments[0];
  let classes = 0;
  let wordCount = 0;
  let functionWordCount = 0;
  let lowercaseCount = 0;
  let remarkCount = 0;
  let itemCount = 1;
  for (const fragment of fragments) {
    const { phrase } = fragment;
    if (phrase.wordCount > 0) last = fragment;
    classes |= fragment.classes;
    wordCount += phrase.wordCount;
    functionWordCount += phrase.functionWordCount;
    lowercaseCount += phrase.lowercaseCount;
    remarkCount += fragment.remarkCount;
    if (phrase !== opening && getTokenText(phrase.line.tokens, phrase.startIndex - 1) === ',') itemCount++;
  }
  const contentWordCount = wordCount - functionWordCount;
  const first = cell.tokens[opening.startIndex];
  addIntroductionFeatures(segment);
  if (segment.cues !== 0) addCueFeatures(segment, last);
  addNameFeatures(segment, last, classes);
  addEndingFeatures(segment, last);
  if (cell.spans.length > 0) addSpanFeatures(segment);
  if (cell.isProse && lowercaseCount > 0) addRoleFeature(segment, 'prose');
  if (remarkCount > 0) addRoleFeature(segment, 'remarkWords', remarkCount / contentWordCount);
  if (remarkCount === contentWordCount && wordCount > 0) addRoleFeature(segment, 'onlyRemarkWords');
  if (lowercaseCount > 0) addRoleFeature(segment, 'lowercaseWords', lowercaseCount / contentWordCount);
  if (lowercaseCount === 1 && wordCount === 1 && first?.kind === 'number') addRoleFeature(segment, 'amount');
  if (functionWordCount > 1 || (functionWordCount === 1 && !isFunctionWord(first)))
    addRoleFeature(segment, 'innerFunctionWord');
  if (itemCount >= MIN_LIST_LENGTH) addRoleFeature(segment, 'list');
  if (wordCount > TYPICAL_WORD_COUNT) addRoleFeature(segment, 'excessWords', Math.log2(wordCount / TYPICAL_WORD_COUNT));
  if (fragments.length === 1 && opening.endIndex - opening.startIndex === 1)
    addRoleFeature(segment, (first?.text.length ?? 0) < MIN_NAME_LENGTH ? 'tooShort' : 'oneWord');
}
