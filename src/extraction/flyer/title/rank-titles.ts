import { CUES, hasCue } from '../cue-kinds';
import { type Flyer, type FlyerLine, getRelativeTop } from '../flyer';
import { groupHeading, type Heading } from './group-heading';
import { endsWithCue, getLastText, hasCalendarWord, type Phrase } from '../phrase';
import { rankCandidates, type Scored, sumWeights } from '../scoring';
import {
  findIntroductionEnd,
  findTitlePhrase,
  isBoilerplate,
  isList,
  isOrganization,
  isSentence,
  isVenue,
} from './title-phrases';
import type { Page } from '../../layout/page';

const TITLE_WEIGHTS = {
  size: 2.2,
  /** Doublings of the character count, up to `FULL_TITLE_LENGTH`. Logos and OCR noise are short. */
  length: 1.3,
  distanceFromTop: -2,
  footer: -1.5,
  eventNoun: 1.8,
  edition: 0.7,
  introduced: 1.8,
  labelled: 3,
  presenter: -3,
  credited: -3,
  organization: -2,
  venue: -1.5,
  aboveAddress: -1,
  person: -1.5,
  boilerplate: -4,
  sentence: -1,
  lowercaseStart: -1.2,
  /** Part of a line of running text. */
  embedded: -1.5,
  calendarWord: -1,
  question: -2,
  list: -1.5,
  sharesLineWithField: -1.5,
  rotated: -2,
};

const MAX_CANDIDATE_COUNT = 6;
const FULL_TITLE_LENGTH = 14;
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

function scoreHeading({ phrases, links }: Heading, seed: Phrase, page: Page): TitleCandidate {
  const first = phrases[0] ?? seed;
  const last = phrases[phrases.length - 1] ?? seed;
  let cues = 0;
  let length = 0;
  for (const { line, startIndex, endIndex, cues: phraseCues } of phrases) {
    cues |= phraseCues;
    length += (line.tokens[endIndex - 1]?.end ?? 0) - (line.tokens[startIndex]?.start ?? 0);
  }
  const eventNoun = (cues & CUES.eventNoun) !== 0;
  const distanceFromTop = getRelativeTop(page, first.line);
  const features = {
    size: Math.log2(seed.line.textHeight / page.medianTextHeight),
    length: Math.log2(Math.min(length, FULL_TITLE_LENGTH) / FULL_TITLE_LENGTH),
    distanceFromTop,
    footer: distanceFromTop > FOOTER_TOP,
    eventNoun,
    edition: (cues & CUES.edition) !== 0,
    introduced: isIntroduced(first),
    labelled: hasCue(first.line, CUES.titleLabel),
    presenter: isPresenter(last),
    credited: hasCue(first, CUES.credit) || endsWithCue(first.line.above, CUES.credit),
    organization: !eventNoun && phrases.some(isOrganization),
    venue: !eventNoun && isVenue(last),
    aboveAddress: !eventNoun && last.line.below?.fieldSpans[0]?.kind === 'address',
    person: (cues & CUES.person) !== 0,
    boilerplate: isBoilerplate(seed),
    sentence: isSentence(seed),
    question: getLastText(last.line) === '?',
    lowercaseStart: first.line.tokens[first.startIndex]?.kind === 'word' && first.lowercaseCount > 0 && first.line.tokens[first.startIndex]?.isCapitalized === false,
    embedded: first.startIndex > 1 && first.lowercaseCount > 0,
    calendarWord: !eventNoun && hasCalendarWord(seed),
    list: isList(seed),
    sharesLineWithField: seed.line.fieldSpans.length > 0,
    rotated: seed.line.isRotated,
  };
  return { phrases, links, features, score: sumWeights(TITLE_WEIGHTS, features) };
}

/** Returns the headings around the largest lines of `flyer`, the most likely title first. */
export function rankTitles({ page, lines }: Flyer): TitleCandidate[] {
  const candidates: TitleCandidate[] = [];
  const groupedLines = new Set<FlyerLine>();
  for (const line of [...lines].sort((first, second) => second.textHeight - first.textHeight)) {
    if (candidates.length >= MAX_CANDIDATE_COUNT + (hasCue(line, CUES.titleLabel) ? 1 : 0)) continue;
    const seed = groupedLines.has(line) ? null : findTitlePhrase(line);
    if (!seed || seed.wordCount === 0) continue;
    const heading = groupHeading(seed, lines, groupedLines);
    for (const phrase of heading.phrases) groupedLines.add(phrase.line);
    candidates.push(scoreHeading(heading, seed, page));
  }
  return rankCandidates(candidates);
}
