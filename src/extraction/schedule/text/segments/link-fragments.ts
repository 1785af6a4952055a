import { createFragment, createNoteFragment, type Fragment } from './fragment';
import { canWrap, hasUnusedWidth, scoreLineBreak } from './score-line-break';
import { scoreSeparator, type Separator } from './score-separator';
import { type DividedText, splitPhrase } from './split-phrase';
import type { Phrase } from '../../../annotation/phrase';
import { getWidth } from '../../../layout/geometry';
import { LIST_HEADING_PHRASES } from '../../../locales/en/schedule/heading-words';
import { clampScore } from '../../../scoring';
import { type Cell, matchesPhrase } from '../../cells/cell';
import type { ScheduleEntry } from '../../schedule-entry';

interface Wrap {
  ending: Fragment;
  opening: Fragment;
  /** The score by the two lines alone. */
  score: number;
  /** The index of the upper line among the entry's lines with text. */
  lineIndex: number;
}

interface DividedEntry extends DividedText {
  wraps: Wrap[];
  /** The number of lines whose words were analyzed. */
  lineCount: number;
}

/** Totals over all entries of a schedule, which share one template. */
interface ScheduleTotals {
  /** The number of other entries, plus `PEER_PRIOR_COUNT`. */
  peerCount: number;
  minLineCount: number;
  entryCountsByLineCount: number[];
  entryCountsBySeparator: Map<Separator, number>;
  /** By line index. */
  maxWidths: number[];
  wrapScoreSums: number[];
}

/** Added to the number of peers, so that few peers are weak evidence. */
const PEER_PRIOR_COUNT = 0.5;
const MAX_PEER_SCORE = 4;
/** After the first line of an entry, a phrase with this many lowercase words is not divided. */
const MIN_SENTENCE_LOWERCASE_COUNT = 3;

/** The log-odds that a comparison with the other entries adds to a join. */
const PEER_WEIGHTS = {
  /** The first word of the lower line would have fitted on the upper line. */
  unusedWidth: -2.7,
  /** The entry has more lines than the shortest entry. */
  excessLines: 1.3,
  /** Per fraction of the other entries that have as many lines. */
  typicalLineCount: -2,
  /** Per mean score of the other entries' line breaks at the same index. */
  peerScore: 0.5,
  /** Per fraction of the entries whose venue is separate. */
  separatedVenues: -4,
};

/** A title above a paragraph, or a venue below it, can be marked as prose with it. */
function continuesProse(ending: Phrase, lower: Cell): boolean {
  const opening = lower.phrases[0];
  if (!lower.isProse || !opening) return false;
  return !lower.tokens[0]?.isCapitalized || ending.lowercaseCount > 0 === opening.lowercaseCount > 0;
}

function isSecondaryColumn({ role }: Cell, cells: readonly Cell[]): boolean {
  return role === 'other' || role === 'person' || (role === 'category' && cells.some((cell) => cell.role === 'title'));
}

/** Appends the fragments of `cell`, which has text, to `entry`. */
function divideLine(entry: DividedEntry, cell: Cell, { cells, anchor }: ScheduleEntry): void {
  const { fragments, wraps } = entry;
  const openingIndex = fragments.length;
  const previous = openingIndex > 0 ? fragments[openingIndex - 1] : undefined;
  const ending = previous && canWrap(previous.cell, cell) ? previous : undefined;
  if (isSecondaryColumn(cell, cells) || (ending && continuesProse(ending.phrase, cell))) {
    for (const phrase of cell.phrases) fragments.push(createNoteFragment(cell, phrase, ending ? Infinity : -Infinity));
    return;
  }
  for (const phrase of cell.phrases) {
    if (cell.isProse || (previous && phrase.lowercaseCount >= MIN_SENTENCE_LOWERCASE_COUNT))
      fragments.push(createFragment(cell, phrase));
    else splitPhrase(cell, phrase, entry);
  }
  const opening = fragments[openingIndex];
  if (ending && opening)
    wraps.push({
      ending,
      opening,
      score: scoreLineBreak(ending, opening, anchor.textHeight),
      lineIndex: entry.lineCount - 1,
    });
  entry.lineCount++;
}

function divideEntry(source: ScheduleEntry, entryIndex: number): DividedEntry {
  const { cells } = source;
  const entry: DividedEntry = { fragments: [], boundaries: [], wraps: [], lineCount: 0 };
  const firstPhrase = entryIndex === 0 && cells[0]?.phrases[0];
  const heading = firstPhrase && matchesPhrase(firstPhrase, LIST_HEADING_PHRASES) && cells[0];
  for (const cell of cells) if (cell.phrases.length > 0 && cell !== heading) divideLine(entry, cell, source);
  return entry;
}

function addToTotals(totals: ScheduleTotals, { fragments, boundaries, wraps, lineCount }: DividedEntry): void {
  const { maxWidths, wrapScoreSums, entryCountsByLineCount, entryCountsBySeparator } = totals;
  if (lineCount === 0) return;
  entryCountsByLineCount[lineCount] = (entryCountsByLineCount[lineCount] ?? 0) + 1;
  if (lineCount < totals.minLineCount) totals.minLineCount = lineCount;
  let line: Cell | undefined;
  let lineIndex = 0;
  for (const { cell, isNote } of fragments) {
    if (isNote || cell === line) continue;
    line = cell;
    maxWidths[lineIndex] = Math.max(maxWidths[lineIndex] ?? 0, getWidth(line));
    lineIndex++;
  }
  for (const { lineIndex, score } of wraps)
    wrapScoreSums[lineIndex] = (wrapScoreSums[lineIndex] ?? 0) + clampScore(score, MAX_PEER_SCORE);
  if (boundaries.length === 0) return;
  for (const separator of new Set(boundaries.map((boundary) => boundary.separator)))
    entryCountsBySeparator.set(separator, (entryCountsBySeparator.get(separator) ?? 0) + 1);
}

function scoreWrap({ ending, opening, score, lineIndex }: Wrap, lineCount: number, totals: ScheduleTotals): number {
  const { peerCount, maxWidths, wrapScoreSums, entryCountsByLineCount } = totals;
  const peerScoreSum = (wrapScoreSums[lineIndex] ?? 0) - clampScore(score, MAX_PEER_SCORE);
  const equalCount = (entryCountsByLineCount[lineCount] ?? 1) - 1;
  let sum = score + (PEER_WEIGHTS.peerScore * peerScoreSum + PEER_WEIGHTS.typicalLineCount * equalCount) / peerCount;
  if (lineCount > totals.minLineCount) sum += PEER_WEIGHTS.excessLines;
  const columnWidth = Math.max(maxWidths[lineIndex] ?? 0, getWidth(opening.cell));
  return hasUnusedWidth(ending.cell, opening.cell, columnWidth) ? sum + PEER_WEIGHTS.unusedWidth : sum;
}

function scoreJoins({ boundaries, wraps, lineCount }: DividedEntry, totals: ScheduleTotals): void {
  for (const wrap of wraps) wrap.opening.joinScore = scoreWrap(wrap, lineCount, totals);
  for (const boundary of boundaries) {
    const peerRatio = ((totals.entryCountsBySeparator.get(boundary.separator) ?? 1) - 1) / totals.peerCount;
    boundary.right.joinScore = scoreSeparator(boundary, peerRatio);
  }
}

/** Where the other entries have a title and a venue, an entry whose text is all joined probably has both too. */
function separateVenues(fragmentLists: readonly Fragment[][]): void {
  const joinedVenues: Fragment[] = [];
  let separatedCount = 0;
  for (const fragments of fragmentLists) {
    const venue = fragments.find(({ venueLikelihood }, index) => venueLikelihood > 0 && index > 0);
    if (!venue) continue;
    if (fragments.every(({ joinScore }, index) => joinScore > 0 || index === 0)) joinedVenues.push(venue);
    else separatedCount++;
  }
  for (const venue of joinedVenues)
    venue.joinScore += (PEER_WEIGHTS.separatedVenues * separatedCount) / fragmentLists.length;
}

/** Returns the fragments of each entry, each with its `joinScore`. */
export function linkFragments(entries: readonly ScheduleEntry[]): Fragment[][] {
  const dividedEntries = entries.map(divideEntry);
  const fragmentLists = dividedEntries.map((entry) => entry.fragments);
  if (dividedEntries.every(({ wraps, boundaries }) => wraps.length + boundaries.length === 0)) return fragmentLists;
  const totals: ScheduleTotals = {
    peerCount: entries.length - 1 + PEER_PRIOR_COUNT,
    minLineCount: Infinity,
    entryCountsByLineCount: [],
    entryCountsBySeparator: new Map(),
    maxWidths: [],
    wrapScoreSums: [],
  };
  for (const entry of dividedEntries) addToTotals(totals, entry);
  for (const entry of dividedEntries) scoreJoins(entry, totals);
  separateVenues(fragmentLists);
  return fragmentLists;
}
