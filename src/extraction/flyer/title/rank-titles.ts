import { groupHeading } from './group-heading';
import { findEventName } from './inner-titles';
import { scoreHeading, scoreProminence, type TitleCandidate } from './score-heading';
import { findTitlePhrase, isSentence } from './title-phrases';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { getWidth } from '../../layout/geometry';
import { insertRanked } from '../../scoring';
import type { Flyer } from '../flyer';

/** The title and its rivals. A line that cannot outscore all of them is not grouped. */
const RETAINED_CANDIDATE_COUNT = 3;
const MAX_SEED_COUNT = 24;
const TITLE_CUES = CUES.titleLabel | CUES.eventNoun | CUES.invitation;
/** The score that wording can add to a line's prominence, with and without `TITLE_CUES` nearby. */
const MAX_CUED_BONUS = 3;
const MAX_PLAIN_BONUS = 0.3;
const MAX_RIVAL_MARGIN = 8;

function getMaxBonus(line: AnnotatedLine, isFirstLine: boolean): number {
  if (hasCue(line, CUES.titleLabel)) return Infinity;
  const isCued = hasCue(line, TITLE_CUES) || hasCue(line.above, TITLE_CUES) || hasCue(line.below, CUES.eventNoun);
  return isCued || isFirstLine ? MAX_CUED_BONUS : MAX_PLAIN_BONUS;
}

/** Returns the headings around the largest lines of `flyer`, the most likely title first. */
export function rankTitles({ page, lines }: Flyer): TitleCandidate[] {
  const candidates: TitleCandidate[] = [];
  const groupedLines: AnnotatedLine[] = [];
  let minScore = -Infinity;
  const seedLines = lines.filter((line) => line.fieldSpans.length < 2 || hasCue(line, TITLE_CUES));
  for (const line of seedLines.sort((first, second) => second.textHeight - first.textHeight).slice(0, MAX_SEED_COUNT)) {
    if (
      groupedLines.includes(line) ||
      scoreProminence(line, page, getWidth(line)) + getMaxBonus(line, line === lines[0]) < minScore
    )
      continue;
    const phrase = findTitlePhrase(line);
    if (!phrase || phrase.wordCount === 0) continue;
    const eventName = candidates.length > 0 && isSentence(phrase) ? findEventName(line) : null;
    const heading = eventName ? { phrases: [eventName], links: [] } : groupHeading(phrase, lines, groupedLines);
    for (const part of heading.phrases) groupedLines.push(part.line);
    insertRanked(candidates, scoreHeading(heading, eventName ?? phrase, page));
    minScore = (candidates[0]?.score ?? 0) - MAX_RIVAL_MARGIN;
    if (candidates.length >= RETAINED_CANDIDATE_COUNT) {
      minScore = Math.max(minScore, candidates[RETAINED_CANDIDATE_COUNT - 1]?.score ?? minScore);
    }
  }
  return candidates;
}
