import { CUES, hasCue } from './cue-kinds';
import { type FlyerLine, getLineGap, getSizeDifference } from './flyer';
import { getFirstText, getLastText, type Phrase } from './phrase';
import { sumWeights } from './scoring';
import {
  endsWithEventNoun,
  findTitlePhrase,
  isBoilerplate,
  isList,
  isOrganization,
  isSentence,
  isVenue,
} from './title-lines';
import { CONTINUATIONS, OPEN_ENDINGS } from '../locales/en/flyer/connective-words';

/** Two stacked lines belong to one heading when their weights sum to more than 0. */
const LINK_WEIGHTS = {
  stacked: 2.2,
  sizeDifference: -2.4,
  gap: -2.5,
  caseChange: -0.6,
  excessWord: -0.3,
  openEnding: 3,
  continuation: 1.5,
  /** "12th Annual" above the rest. */
  edition: 2.5,
  /** The lower line supplies the event noun that the upper one lacks. */
  completingNoun: 1.3,
  /** The lower line is one word, which seldom stands alone. */
  singleWord: 0.7,
  afterEventNoun: -1.5,
  afterSentenceEnd: -1,
  addsSentence: -1.5,
  addsOrganization: -1.5,
  addsVenue: -2.5,
  addsPerson: -2.5,
  addsList: -2.5,
  addsBoilerplate: -4,
  addsField: -5,
};

const MAX_HEADING_LINE_COUNT = 6;
const TYPICAL_WORD_COUNT = 7;
/** Multiple of the text height of the larger line. */
const TYPICAL_LINE_GAP = 0.35;

/** Stacked lines that read as one text. */
export interface Heading {
  /** Top to bottom. */
  phrases: Phrase[];
  /** The heading with its least certain boundary moved by one line, if a line is there. */
  variants: { phrases: Phrase[]; margin: number }[];
}

function isUppercase({ text }: FlyerLine): boolean {
  return text === text.toUpperCase();
}

function scoreLink(upper: Phrase, lower: Phrase, added: Phrase, wordCount: number): number {
  const lastText = getLastText(upper.line);
  const kept = added === upper ? lower : upper;
  return sumWeights(LINK_WEIGHTS, {
    stacked: true,
    sizeDifference: getSizeDifference(upper.line, lower.line),
    gap: Math.max(0, getLineGap(upper.line, lower.line) - TYPICAL_LINE_GAP),
    caseChange: added.wordCount > 0 && isUppercase(upper.line) !== isUppercase(lower.line),
    excessWord: Math.max(0, wordCount + added.wordCount - TYPICAL_WORD_COUNT),
    openEnding: OPEN_ENDINGS.has(lastText) || lastText === ':',
    continuation: CONTINUATIONS.has(getFirstText(lower.line)),
    edition: (upper.lastWordCues & CUES.edition) !== 0,
    completingNoun: endsWithEventNoun(lower) && lower.wordCount <= 3 && !endsWithEventNoun(upper),
    singleWord: lower.wordCount === 1,
    afterEventNoun: endsWithEventNoun(upper) && lower.wordCount > 0 && !endsWithEventNoun(lower),
    afterSentenceEnd: lastText === '!' || lastText === '?' || lastText === '.',
    addsSentence: isSentence(added) && !isSentence(kept),
    addsOrganization: isOrganization(added),
    addsVenue: isVenue(added),
    addsPerson: hasCue(added, CUES.person),
    addsList: isList(added),
    addsBoilerplate: isBoilerplate(added) !== isBoilerplate(kept) || hasCue(added, CUES.credit),
    addsField: added.line.fieldSpans.length > 0 || kept.line.fieldSpans.length > 0,
  });
}

/** A line that consists of "&" has no word, yet joins the lines around it. */
function findLinkedPhrase(line: FlyerLine | undefined): Phrase | null {
  if (line === undefined) return null;
  if (line.tokens.length > 1 || !CONTINUATIONS.has(getFirstText(line))) return findTitlePhrase(line);
  return { line, startIndex: 0, endIndex: 1, cues: 0, lastWordCues: 0, wordCount: 1, lowercaseCount: 0 };
}

/** Grows a heading from `seed` downward and then upward, over lines that are not in `groupedLines`. */
export function groupHeading(seed: Phrase, groupedLines: ReadonlySet<FlyerLine>): Heading {
  let phrases = [seed];
  let wordCount = seed.wordCount;
  const boundaries: { phrase: Phrase; isBelow: boolean; score: number }[] = [];
  for (const isBelow of [true, false]) {
    let edge = seed;
    while (phrases.length < MAX_HEADING_LINE_COUNT && (isBelow || !hasCue(edge.line, CUES.invitation))) {
      const phrase = findLinkedPhrase(isBelow ? edge.line.below : edge.line.above);
      if (!phrase || groupedLines.has(phrase.line) || (isBelow && hasCue(phrase.line, CUES.invitation))) break;
      const score = isBelow ? scoreLink(edge, phrase, phrase, wordCount) : scoreLink(phrase, edge, phrase, wordCount);
      boundaries.push({ phrase, isBelow, score });
      if (score <= 0) break;
      phrases = isBelow ? [...phrases, phrase] : [phrase, ...phrases];
      wordCount += phrase.wordCount;
      edge = phrase;
    }
  }
  const variants = boundaries.map(({ phrase, isBelow, score }) => {
    const index = phrases.indexOf(phrase);
    const margin = Math.abs(score);
    if (index < 0) return { margin, phrases: isBelow ? [...phrases, phrase] : [phrase, ...phrases] };
    return { margin, phrases: isBelow ? phrases.slice(0, index) : phrases.slice(index + 1) };
  });
  return { phrases, variants };
}
