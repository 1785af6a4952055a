import { createFragment, createNoteFragment, type Fragment } from './fragment';
import { canWrap, hasUnusedWidth, type LineBreak, scoreLineBreak } from './score-line-break';
import { scoreSeparator, type Separator } from './score-separator';
import { type DividedText, splitPhrase } from './split-phrase';
import type { Phrase } from '../../../annotation/phrase';
import { getWidth } from '../../../layout/geometry';
import { LIST_HEADING_PHRASES } from '../../../locales/en/schedule/heading-words';
import { addFeature, clampScore } from '../../../scoring';
import { type Cell, matchesPhrase } from '../../cells/cell';
import type { ScheduleEntry } from '../../schedule-entry';

interface Wrap {
  ending: Fragment;
  opening: Fragment;
  lineBreak: LineBreak;
  /** The index of the upper line among the entry's lines with text. */
  lineIndex: number;
}

interface DividedEntry extends DividedText {
  wraps: Wrap[];
  /** The lines whose words were analyzed. */
  lines: Cell[];
}

/** Totals over all entries of a schedule, which share one template. */
interface ScheduleTotals {
  /** The number of other entries, plus `PEER_PRIOR_COUNT`. */
  peerCount: number;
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
/** Per fraction of the entries. */
const SEPARATED_VENUES_WEIGHT = -4;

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
function divideLine(entry: DividedEntry, cell: Cell, isSecondary: boolean): void {
  const { fragments, wraps, lines } = entry;
  const openingIndex = fragments.length;
  const previous = openingIndex > 0 ? fragments[openingIndex - 1] : undefined;
  const ending = previous && canWrap(previous.cell, cell) ? previous : undefined;
  if (isSecondary || (ending && continuesProse(ending.phrase, cell))) {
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
    wraps.push({ ending, opening, lineBreak: scoreLineBreak(ending, opening), lineIndex: lines.length - 1 });
  lines.push(cell);
}

function divideEntry({ cells }: ScheduleEntry, entryIndex: number): DividedEntry {
  const entry: DividedEntry = { fragments: [], boundaries: [], wraps: [], lines: [] };
  const firstPhrase = cells[0]?.phrases[0];
  const heading = entryIndex === 0 && firstPhrase && matchesPhrase(firstPhrase, LIST_HEADING_PHRASES) && cells[0];
  for (const cell of cells)
    if (cell.phrases.length > 0 && cell !== heading) divideLine(entry, cell, isSecondaryColumn(cell, cells));
  return entry;
}

function addToTotals(totals: ScheduleTotals, { boundaries, wraps, lines }: DividedEntry): void {
  const { maxWidths, wrapScoreSums, entryCountsByLineCount, entryCountsBySeparator } = totals;
  if (lines.length === 0) return;
  entryCountsByLineCount[lines.length] = (entryCountsByLineCount[lines.length] ?? 0) + 1;
  lines.forEach((line, index) => {
    maxWidths[index] = Math.max(maxWidths[index] ?? 0, getWidth(line));
  });
  for (const { lineIndex, lineBreak } of wraps)
    wrapScoreSums[lineIndex] = (wrapScoreSums[lineIndex] ?? 0) + clampScore(lineBreak.score, MAX_PEER_SCORE);
  if (boundaries.length === 0) return;
  for (const separator of new Set(boundaries.map((boundary) => boundary.separator)))
    entryCountsBySeparator.set(separator, (entryCountsBySeparator.get(separator) ?? 0) + 1);
}

function scoreWrap({ ending, opening, lineBreak, lineIndex }: Wrap, lineCount: number, totals: ScheduleTotals): number {
  const { peerCount, maxWidths, wrapScoreSums, entryCountsByLineCount } = totals;
  const peerScoreSum = (wrapScoreSums[lineIndex] ?? 0) - clampScore(lineBreak.score, MAX_PEER_SCORE);
  addFeature(lineBreak, 'peerScore', peerScoreSum / peerCount);
  addFeature(lineBreak, 'typicalLineCount', ((entryCountsByLineCount[lineCount] ?? 1) - 1) / peerCount);
  if (lineCount > entryCountsByLineCount.findIndex((entryCount) => entryCount > 0))
    addFeature(lineBreak, 'excessLines');
  if (hasUnusedWidth(ending.cell, opening.cell, Math.max(maxWidths[lineIndex] ?? 0, getWidth(opening.cell))))
    addFeature(lineBreak, 'unusedWidth');
  return lineBreak.score;
}

function scoreJoins({ boundaries, wraps, lines }: DividedEntry, totals: ScheduleTotals): void {
  for (const wrap of wraps) wrap.opening.joinScore = scoreWrap(wrap, lines.length, totals);
  for (const boundary of boundaries) {
    const peerRatio = ((totals.entryCountsBySeparator.get(boundary.separator) ?? 1) - 1) / totals.peerCount;
    boundary.right.joinScore = scoreSeparator(boundary, peerRatio).score;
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
    venue.joinScore += (SEPARATED_VENUES_WEIGHT * separatedCount) / fragmentLists.length;
}

/** Returns the fragments of each entry, each with its `joinScore`. */
export function linkFragments(entries: readonly ScheduleEntry[]): Fragment[][] {
  const dividedEntries = entries.map(divideEntry);
  const fragmentLists = dividedEntries.map((entry) => entry.fragments);
  if (dividedEntries.every(({ wraps, boundaries }) => wraps.length + boundaries.length === 0)) return fragmentLists;
  const totals: ScheduleTotals = {
    peerCount: entries.length - 1 + PEER_PRIOR_COUNT,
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
