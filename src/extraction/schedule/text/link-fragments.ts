import { clampScore } from './clamp-score';
import { createFragment, createNoteFragment, type Fragment, isAffiliation } from './fragment';
import { canWrap, hasUnusedWidth, type LineBreak, scoreLineBreak } from './is-wrapped-line';
import { type Boundary, scoreSeparator, type Separator } from './score-separator';
import { splitPhrase } from './split-phrase';
import type { Phrase } from '../../annotation/phrase';
import { getWidth } from '../../layout/geometry';
import { addFeature } from '../../scoring';
import type { Cell } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';

interface Wrap {
  ending: Fragment;
  opening: Fragment;
  lineBreak: LineBreak;
  /** The index of the upper line among the entry's lines with text. */
  lineIndex: number;
}

interface DividedEntry {
  fragments: Fragment[];
  boundaries: Boundary[];
  wraps: Wrap[];
  /** The lines whose words were analyzed. */
  lines: Cell[];
}

/** Totals over all entries of a schedule, which share one template. */
interface Template {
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

/** A title above a paragraph, or a venue below it, can be marked as prose with it. */
function continuesProse(ending: Phrase, lower: Cell): boolean {
  const opening = lower.phrases[0];
  if (!lower.isProse || !opening) return false;
  return !lower.tokens[0]?.isCapitalized || ending.lowercaseCount > 0 === opening.lowercaseCount > 0;
}

/** Appends the fragments of `cell`, which has text, to `entry`. */
function divideLine(entry: DividedEntry, cell: Cell): void {
  const { fragments, boundaries, wraps, lines } = entry;
  const openingIndex = fragments.length;
  const previous = openingIndex > 0 ? fragments[openingIndex - 1] : undefined;
  const ending = previous && canWrap(previous.cell, cell) ? previous : undefined;
  const isSecondary =
    cell.role === 'other' || (cell.role === 'category' && lines.some((line) => line.role === 'title'));
  if (isSecondary || (ending && continuesProse(ending.phrase, cell))) {
    for (const phrase of cell.phrases) fragments.push(createNoteFragment(cell, phrase, ending ? Infinity : -Infinity));
    return;
  }
  for (const phrase of cell.phrases) {
    if (cell.isProse) fragments.push(createFragment(cell, phrase));
    else splitPhrase(cell, phrase, fragments, boundaries);
  }
  const opening = fragments[openingIndex];
  if (ending && opening) {
    const lineBreak = scoreLineBreak(ending, opening);
    if (openingIndex > 1 && fragments[openingIndex - 2]?.isPerson && isAffiliation(ending))
      addFeature(lineBreak, 'afterCredentials');
    wraps.push({ ending, opening, lineBreak, lineIndex: lines.length - 1 });
  }
  lines.push(cell);
}

function divideEntry({ cells }: ScheduleEntry): DividedEntry {
  const entry: DividedEntry = { fragments: [], boundaries: [], wraps: [], lines: [] };
  for (const cell of cells) if (cell.phrases.length > 0) divideLine(entry, cell);
  return entry;
}

function addToTemplate(template: Template, { boundaries, wraps, lines }: DividedEntry): void {
  const { maxWidths, wrapScoreSums, entryCountsByLineCount, entryCountsBySeparator } = template;
  if (lines.length === 0) return;
  template.minLineCount = Math.min(template.minLineCount, lines.length);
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

function createTemplate(entries: readonly DividedEntry[]): Template {
  const template: Template = {
    peerCount: entries.length - 1 + PEER_PRIOR_COUNT,
    minLineCount: Infinity,
    entryCountsByLineCount: [],
    entryCountsBySeparator: new Map(),
    maxWidths: [],
    wrapScoreSums: [],
  };
  for (const entry of entries) addToTemplate(template, entry);
  return template;
}

function scoreWrap({ ending, opening, lineBreak, lineIndex }: Wrap, lineCount: number, template: Template): number {
  const { peerCount, maxWidths, wrapScoreSums, entryCountsByLineCount } = template;
  addFeature(
    lineBreak,
    'peerScore',
    ((wrapScoreSums[lineIndex] ?? 0) - clampScore(lineBreak.score, MAX_PEER_SCORE)) / peerCount,
  );
  addFeature(lineBreak, 'typicalLineCount', ((entryCountsByLineCount[lineCount] ?? 1) - 1) / peerCount);
  if (lineCount > template.minLineCount) addFeature(lineBreak, 'excessLines');
  if (hasUnusedWidth(ending.cell, opening.cell, Math.max(maxWidths[lineIndex] ?? 0, getWidth(opening.cell))))
    addFeature(lineBreak, 'unusedWidth');
  return lineBreak.score;
}

function scoreJoins({ boundaries, wraps, lines }: DividedEntry, template: Template): void {
  for (const wrap of wraps) wrap.opening.joinScore = scoreWrap(wrap, lines.length, template);
  for (const boundary of boundaries) {
    const peerRatio = ((template.entryCountsBySeparator.get(boundary.separator) ?? 1) - 1) / template.peerCount;
    boundary.right.joinScore = scoreSeparator(boundary, peerRatio).score;
  }
}

/** Returns the fragments of each entry, each with its `joinScore`. */
export function linkFragments(entries: readonly ScheduleEntry[]): Fragment[][] {
  const dividedEntries = entries.map(divideEntry);
  let template: Template | undefined;
  return dividedEntries.map((entry) => {
    if (entry.wraps.length + entry.boundaries.length > 0)
      scoreJoins(entry, (template ??= createTemplate(dividedEntries)));
    return entry.fragments;
  });
}
