import { endsWithEventNoun, isBoilerplate, isConnective, isList, isOrganization, isSentence, isVenue } from './title-phrases';
import { CONTINUATIONS, OPEN_ENDINGS } from '../../locales/en/flyer/connective-words';
import { CUES, hasCue } from '../cue-kinds';
import { type FlyerLine, getLineGap, getSizeDifference } from '../flyer';
import { getFirstText, getLastText, hasCalendarWord, type Phrase } from '../phrase';
import { sumWeights } from '../scoring';
import { getAlignmentOffset } from '../../layout/geometry';

const LINK_WEIGHTS = {
  stacked: 2.2,
  sizeDifference: -2.4,
  gap: -2.5,
  misaligned: -1,
  caseChange: -0.6,
  excessWord: -0.3,
  openEnding: 3,
  continuation: 1.5,
  /** The added line is only "of the" or "&", which designers set small. */
  connective: 2.5,
  /** "12th Annual" above the rest. */
  edition: 2.5,
  /** The lower line supplies the event noun that the upper one lacks. */
  completingNoun: 1.3,
  /** The heading so far is one word, which seldom stands alone. */
  singleWord: 1,
  afterEventNoun: -1.5,
  afterSentenceEnd: -1,
  addsSentence: -1.5,
  addsOrganization: -1.5,
  addsVenue: -2.5,
  addsPerson: -2.5,
  addsList: -2.5,
  addsParenthesis: -2.5,
  addsCalendarWord: -1.5,
  /** Digits without a word, other than a year or an ordinal. */
  addsNumber: -2,
  addsBoilerplate: -4,
  addsField: -5,
};

const TYPICAL_WORD_COUNT = 7;
const MAX_COMPLETING_WORD_COUNT = 3;
/** Multiples of the text height of the larger line. */
const TYPICAL_LINE_GAP = 0.35;
const MAX_ALIGNMENT_OFFSET = 1;
const EDITION_NUMBER = /^(?:(?:19|20)\d\d|\d+[a-z]{2})$/;

function isUppercase({ text }: FlyerLine): boolean {
  return text === text.toUpperCase();
}

/**
 * Returns a positive score when `added`, which is `upper` or `lower`, belongs to the heading that has the other line
 * and `wordCount` words.
 */
export function scoreLink(upper: Phrase, lower: Phrase, added: Phrase, wordCount: number): number {
  const lastText = getLastText(upper.line);
  const kept = added === upper ? lower : upper;
  return sumWeights(LINK_WEIGHTS, {
    stacked: true,
    sizeDifference: isConnective(kept) ? 0 : getSizeDifference(upper.line, lower.line),
    gap: Math.max(0, getLineGap(upper.line, lower.line) - TYPICAL_LINE_GAP),
    misaligned: getAlignmentOffset(upper.line, lower.line) > MAX_ALIGNMENT_OFFSET * kept.line.textHeight,
    caseChange: added.wordCount > 0 && isUppercase(upper.line) !== isUppercase(lower.line),
    excessWord: Math.max(0, wordCount + added.wordCount - TYPICAL_WORD_COUNT),
    openEnding: OPEN_ENDINGS.has(lastText) || lastText === ':',
    continuation: CONTINUATIONS.has(getFirstText(lower.line)),
    connective: added === lower && isConnective(added),
    edition: (upper.lastWordCues & CUES.edition) !== 0,
    completingNoun: endsWithEventNoun(lower) && lower.wordCount <= MAX_COMPLETING_WORD_COUNT && !endsWithEventNoun(upper),
    singleWord: wordCount === 1 || added.wordCount === 1,
    afterEventNoun: endsWithEventNoun(upper) && lower.wordCount > 0 && !endsWithEventNoun(lower),
    afterSentenceEnd: lastText === '!' || lastText === '?' || lastText === '.',
    addsSentence: isSentence(added) !== isSentence(kept),
    addsOrganization: isOrganization(added),
    addsVenue: isVenue(added),
    addsPerson: hasCue(added, CUES.person),
    addsList: isList(added),
    addsParenthesis: getFirstText(lower.line) === '[',
    addsCalendarWord: added.endIndex > 1 && hasCalendarWord(added),
    addsNumber: added.wordCount === 0 && !EDITION_NUMBER.test(getFirstText(added.line)),
    addsBoilerplate: isBoilerplate(added) !== isBoilerplate(kept) || hasCue(added, CUES.credit),
    addsField: added.line.fieldSpans.length > 0 || kept.line.fieldSpans.length > 0,
  });
}
