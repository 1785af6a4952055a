import {
  hasEventHeadNoun,
  hasEventSuffix,
  isBoilerplate,
  isConnective,
  isList,
  isSentence,
  isVenue,
} from './phrase-roles';
import { findIntroductionEnd, isNoise } from './split-title-text';
import { type FeatureMask, FEATURES } from './title-features';
import { endsWithCue } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';
import { isLowercaseWord } from '../../annotation/line-text';
import { hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { isDaySpan } from '../../grammar/span';
import type { Token } from '../../grammar/token';
import { getLineGap } from '../../layout/line-metrics';
import { DEPENDENT_OPENINGS, OPEN_ENDINGS } from '../../locales/en/annotation/connective-words';

/** Tokens of the line above that can follow its introduction. */
const MAX_INTRODUCTION_TAIL_COUNT = 3;
/** Multiple of the text height, between a name and the line that states its role. */
const MAX_ROLE_GAP = 0.8;
const MAX_NAME_WORD_COUNT = 4;

function detectContentFeatures(phrase: Phrase): FeatureMask {
  const { line, cues } = phrase;
  let features = 0;
  if (hasEventHeadNoun(phrase) || hasEventSuffix(phrase)) {
    features |= FEATURES.eventNoun;
  } else {
    if (cues & CUES.organization) features |= FEATURES.organization;
    if (isVenue(phrase)) features |= FEATURES.venue;
    if (hasCalendarWord(phrase)) features |= FEATURES.calendarWord;
    if (cues & CUES.person) features |= FEATURES.person;
    if (cues & CUES.credit) features |= FEATURES.credit;
    if (isNoise(line.tokens, phrase.startIndex, phrase.endIndex) && !isConnective(phrase)) features |= FEATURES.noise;
  }
  if (cues & CUES.edition && !(features & (FEATURES.organization | FEATURES.venue))) features |= FEATURES.edition;
  if (cues !== 0 && isBoilerplate(phrase)) {
    features |= FEATURES.boilerplate;
    if ((line.tokenCues[phrase.startIndex] ?? 0) & phrase.lastWordCues & CUES.promotion)
      features |= FEATURES.callToAction;
  }
  if (isSentence(phrase)) features |= FEATURES.sentence;
  if (phrase.lowercaseCount > 0) features |= FEATURES.lowercaseWord;
  if (isList(phrase)) features |= FEATURES.list;
  if (line.fieldSpans.length > 0) features |= FEATURES.sharesLineWithField;
  if (line.isRotated) features |= FEATURES.rotated;
  return features;
}

function detectStartFeatures({ line, startIndex }: Phrase, introductionEnd: number): FeatureMask {
  const { above } = line;
  const token = line.tokens[startIndex] as Token;
  let features = 0;
  if (isLowercaseWord(token)) features |= FEATURES.lowercaseStart;
  const followsText = startIndex > 0 || (above !== undefined && getLineGap(above, line) <= MAX_ROLE_GAP);
  if (token.kind === 'symbol' || (followsText && DEPENDENT_OPENINGS.has(token.text))) features |= FEATURES.openStart;
  if (startIndex > introductionEnd + 1 || startIndex < introductionEnd) return features;
  if (introductionEnd > 0) {
    if (line.cues & CUES.titleLabel) return features | FEATURES.labelled;
    // Lowercase words describe the event rather than name it.
    return isLowercaseWord(token) ? features : features | FEATURES.introduced;
  }
  if (!above || above.cues === 0) return features;
  if (endsWithCue(above, CUES.titleLabel)) return features | FEATURES.labelled;
  const isBelowIntroduction =
    findIntroductionEnd(above) >= Math.max(1, above.tokens.length - MAX_INTRODUCTION_TAIL_COUNT);
  if (isBelowIntroduction && !(above.cues & CUES.titleLabel)) features |= FEATURES.introduced;
  if (endsWithCue(above, CUES.credit) && getLineGap(above, line) <= MAX_ROLE_GAP) features |= FEATURES.credited;
  return features;
}

function detectEndFeatures(phrase: Phrase): FeatureMask {
  const { line, endIndex, cues, lastWordCues } = phrase;
  const { tokens, below } = line;
  const token = tokens[endIndex - 1] as Token;
  const nextText = endIndex < tokens.length ? tokens[endIndex]?.text : '';
  let features = 0;
  if (lastWordCues & CUES.eventNoun) features |= FEATURES.finalEventNoun;
  if (OPEN_ENDINGS.has(token.text) || nextText === '&' || isConnective(phrase)) features |= FEATURES.openEnd;
  if (nextText === '.') features |= FEATURES.fullStop;
  if (nextText === '?' && endIndex === tokens.length - 1) features |= FEATURES.question;
  if (nextText === '!') features |= FEATURES.exclamation;
  if (!below || endIndex < tokens.length - 1) return features;
  // The couple that invites to a wedding also names it.
  if ((below.tokenCues[0] ?? 0) & CUES.presenting && !(below.cues & CUES.wedding)) features |= FEATURES.presenter;
  const nextField = below.fieldSpans[0];
  if (nextField && isDaySpan(nextField)) features |= FEATURES.aboveDate;
  if (cues & CUES.eventNoun) return features;
  if (nextField?.kind === 'address') features |= FEATURES.aboveAddress;
  const isAboveAffiliation =
    below.cues & (CUES.person | CUES.organization) &&
    phrase.wordCount <= MAX_NAME_WORD_COUNT &&
    getLineGap(line, below) <= MAX_ROLE_GAP;
  return isAboveAffiliation ? features | FEATURES.aboveAffiliation : features;
}

/** Returns the features that `phrase` has as a heading of its own. `introductionEnd` is that of its line. */
export function detectFeatures(phrase: Phrase, introductionEnd: number): FeatureMask {
  const content =
    phrase.endIndex <= introductionEnd ? FEATURES.introduction | FEATURES.openEnd : detectContentFeatures(phrase);
  return content | detectStartFeatures(phrase, introductionEnd) | detectEndFeatures(phrase);
}
