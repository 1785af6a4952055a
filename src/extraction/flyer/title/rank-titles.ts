import { CUES, hasCue } from '../cue-kinds';
import { type Flyer, type FlyerLine, getRelativeDistance, getRelativeSize, getRelativeTop } from '../flyer';
import { findEventName } from './inner-titles';
import { groupHeading, type Heading } from './group-heading';
import { endsWithCue, getLastText, hasCalendarWord, type Phrase } from '../phrase';
import { rankCandidates, type Scored, sumWeights } from '../scoring';
import {
  endsOpen,
  getCharacterWidth,
  startsLowercase,
  findIntroductionEnd,
  findTitlePhrase,
  isBoilerplate,
  isList,
  isOrganization,
  isSentence,
  isVenue,
} from './title-phrases';
import { getCenterX, getWidth } from '../../layout/geometry';
import type { Page } from '../../layout/page';

const TITLE_WEIGHTS = {
  height: 1.5,
  characterWidth: 1,
  /** Doublings of the widest line, relative to the page. */
  width: 1.1,
  /** Doublings of the character count, up to `FULL_TITLE_LENGTH`. Logos and OCR noise are short. */
  length: 1.2,
  distanceFromTop: -2,
  footer: -1.5,
  eventNoun: 2,
  formatOnly: -1.3,
  edition: 0.7,
  introduced: 1.8,
  labelled: 3,
  presenter: -3,
  credited: -3,
  organization: -2,
  venue: -1.5,
  aboveAddress: -1,
  person: -1.5,
  boilerplate: -5,
  sentence: -1,
  /** The heading ends with a preposition or an article. */
  incomplete: -2,
  excessWord: -0.3,
  distanceFromTiming: -0.6,
  offCenter: -0.5,
  lowercaseStart: -1.2,
  /** Part of a line of running text. */
  embedded: -1.5,
  calendarWord: -1,
  question: -2,
  list: -1.5,
  sharesLineWithField: -1.5,
  rotated: -2,
};

const MAX_CANDIDATE_COUNT = 5;
/** A smaller line is still a candidate when it is the first line or has one of `TITLE_CUES`. */
const MAX_CUED_CANDIDATE_COUNT = 8;
const TITLE_CUES = CUES.titleLabel | CUES.eventNoun;
const FULL_TITLE_LENGTH = 14;
const MAX_TYPICAL_WORD_COUNT = 10;
const FOOTER_TOP = 0.85;

export interface TitleCandidate extends Heading, Scored {}

function isIntroduced({ line, startIndex }: Phrase): boolean {
  if (startIndex > 0 && hasCue(line, CUES.invitation)) return true;
  const { above } = line;
  return above !== undefined && findIntroductionEnd(above) >= Math.max(1, above.tokens.length - 3);
}

function isPresenter({ line: { below } }: Phrase): boolean {
  return below !== undefined && ((below.tokenCues[0] ?? 0) & CUES.presenting) !== 0;
}

function scoreHeading(
  { phrases, links }: Heading,
  seed: Phrase,
  page: Page,
  timingLine: FlyerLine | undefined,
): TitleCandidate {
  const first = phrases[0] ?? seed;
  const last = phrases[phrases.length - 1] ?? seed;
  let cues = 0;
  let length = 0;
  let width = 0;
  let wordCount = 0;
  for (const phrase of phrases) {
    const { tokens } = phrase.line;
    const phraseLength = (tokens[phrase.endIndex - 1]?.end ?? 0) - (tokens[phrase.startIndex]?.start ?? 0);
    cues |= phrase.cues;
    length += phraseLength;
    width = Math.max(width, phraseLength * getCharacterWidth(phrase.line));
    wordCount += phrase.wordCount;
  }
  const eventNoun = (cues & CUES.eventNoun) !== 0;
  const distanceFromTop = getRelativeTop(page, first.line);
  const features = {
    height: getRelativeSize(page, seed.line),
    characterWidth: Math.log2(getCharacterWidth(seed.line) / page.medianTextHeight),
    width: Math.log2(width / getWidth(page.bounds)),
    length: Math.log2(Math.min(length, FULL_TITLE_LENGTH) / FULL_TITLE_LENGTH),
    distanceFromTop,
    footer: distanceFromTop > FOOTER_TOP,
    eventNoun,
    formatOnly: phrases.length === 1 && seed.wordCount <= 2 && (seed.lastWordCues & CUES.format) !== 0,
    edition: (cues & CUES.edition) !== 0,
    introduced: isIntroduced(first),
    labelled: hasCue(first.line, CUES.titleLabel),
    presenter: isPresenter(last),
    credited: hasCue(first, CUES.credit) || endsWithCue(first.line.above, CUES.credit),
    organization: !eventNoun && phrases.some(isOrganization),
    venue: !eventNoun && isVenue(last),
    aboveAddress: !eventNoun && last.line.below?.fieldSpans[0]?.kind === 'address',
    person: (cues & CUES.person) !== 0,
    boilerplate: isBoilerplate(seed) || (!eventNoun && isBoilerplate(last)),
    sentence: isSentence(seed),
    question: getLastText(last.line) === '?',
    lowercaseStart: startsLowercase(first),
    embedded:
      first.startIndex > 1 && (first.lowercaseCount > 0 || !hasCue(first.line, CUES.invitation | CUES.titleLabel)),
    calendarWord: !eventNoun && hasCalendarWord(seed),
    list: isList(seed),
    incomplete: endsOpen(last),
    excessWord: Math.max(0, wordCount - MAX_TYPICAL_WORD_COUNT),
    distanceFromTiming: timingLine ? getRelativeDistance(page, last.line, timingLine) : 0,
    offCenter: Math.abs(getCenterX(seed.line) - getCenterX(page.bounds)) / getWidth(page.bounds),
    sharesLineWithField: seed.line.fieldSpans.length > 0,
    rotated: seed.line.isRotated,
  };
  return { phrases, links, features, score: sumWeights(TITLE_WEIGHTS, features) };
}

/** Returns the headings around the largest lines of `flyer`, the most likely title first. */
export function rankTitles({ page, lines }: Flyer, timingLine: FlyerLine | undefined): TitleCandidate[] {
  const candidates: TitleCandidate[] = [];
  const groupedLines = new Set<FlyerLine>();
  for (const line of [...lines].sort((first, second) => second.textHeight - first.textHeight)) {
    if (
      candidates.length >=
      (hasCue(line, TITLE_CUES) || line === lines[0] ? MAX_CUED_CANDIDATE_COUNT : MAX_CANDIDATE_COUNT)
    )
      continue;
    const phrase = groupedLines.has(line) ? null : findTitlePhrase(line);
    if (!phrase || phrase.wordCount === 0) continue;
    const eventName = candidates.length > 0 && isSentence(phrase) ? findEventName(line) : null;
    const seed = eventName ?? phrase;
    const heading = eventName ? { phrases: [eventName], links: [] } : groupHeading(seed, lines, groupedLines);
    for (const part of heading.phrases) groupedLines.add(part.line);
    candidates.push(scoreHeading(heading, seed, page, timingLine));
  }
  return rankCandidates(candidates);
}
