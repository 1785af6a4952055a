import { createFragment, type Fragment, isAffiliation } from './fragment';
import { canWrap, hasUnusedWidth, type LineBreak, scoreLineBreak } from './is-wrapped-line';
import { type Boundary, scoreSeparator, type Separator, splitPhrase } from './separators';
import { getWidth } from '../../layout/geometry';
import { addFeature } from '../../scoring';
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
  /** The number of lines with text other than prose. */
  lineCount: number;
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

function clampScore({ score }: LineBreak): number {
  return Math.max(-MAX_PEER_SCORE, Math.min(score, MAX_PEER_SCORE));
}

/** Divides the text of `entry` into fragments, and adds the entry to the totals of `template`. */
function divideEntry({ cells }: ScheduleEntry, template: Template): DividedEntry {
  const { maxWidths, wrapScoreSums, entryCountsByLineCount, entryCountsBySeparator } = template;
  const fragments: Fragment[] = [];
  const boundaries: Boundary[] = [];
  const wraps: Wrap[] = [];
  let lineCount = 0;
  let ending: Fragment | undefined;
  for (const cell of cells) {
    const openingIndex = fragments.length;
    for (const phrase of cell.phrases) {
      if (cell.isProse || cell.role === 'other') fragments.push(createFragment(cell, phrase));
      else splitPhrase(cell, phrase, fragments, boundaries);
    }
    const opening = fragments[openingIndex];
    if (!opening) continue;
    if (ending && canWrap(ending.cell, cell)) {
      if (cell.isProse) {
        opening.joinScore = Infinity;
      } else {
        const lineBreak = scoreLineBreak(ending, opening);
        if (openingIndex > 1 && fragments[openingIndex - 2]?.isPerson && isAffiliation(ending))
          addFeature(lineBreak, 'afterCredentials');
        wraps.push({ ending, opening, lineBreak, lineIndex: lineCount - 1 });
        wrapScoreSums[lineCount - 1] = (wrapScoreSums[lineCount - 1] ?? 0) + clampScore(lineBreak);
      }
    }
    ending = fragments[fragments.length - 1];
    if (cell.isProse) continue;
    maxWidths[lineCount] = Math.max(maxWidths[lineCount] ?? 0, getWidth(cell));
    lineCount++;
  }
  if (lineCount > 0) template.minLineCount = Math.min(template.minLineCount, lineCount);
  entryCountsByLineCount[lineCount] = (entryCountsByLineCount[lineCount] ?? 0) + 1;
  if (boundaries.length > 0) {
    for (const separator of new Set(boundaries.map((boundary) => boundary.separator)))
      entryCountsBySeparator.set(separator, (entryCountsBySeparator.get(separator) ?? 0) + 1);
  }
  return { fragments, boundaries, wraps, lineCount };
}

function scoreWrap({ ending, opening, lineBreak, lineIndex }: Wrap, lineCount: number, template: Template): number {
  const { peerCount, maxWidths, wrapScoreSums, entryCountsByLineCount } = template;
  addFeature(lineBreak, 'peerScore', ((wrapScoreSums[lineIndex] ?? 0) - clampScore(lineBreak)) / peerCount);
  addFeature(lineBreak, 'typicalLineCount', ((entryCountsByLineCount[lineCount] ?? 1) - 1) / peerCount);
  if (lineCount > template.minLineCount) addFeature(lineBreak, 'excessLines');
  if (hasUnusedWidth(ending.cell, opening.cell, Math.max(maxWidths[lineIndex] ?? 0, getWidth(opening.cell))))
    addFeature(lineBreak, 'unusedWidth');
  return lineBreak.score;
}

/** Returns the fragments of each entry, each with its `joinScore`. */
export function linkFragments(entries: readonly ScheduleEntry[]): Fragment[][] {
  const template: Template = {
    peerCount: entries.length - 1 + PEER_PRIOR_COUNT,
    minLineCount: Infinity,
    entryCountsByLineCount: [],
    entryCountsBySeparator: new Map(),
    maxWidths: [],
    wrapScoreSums: [],
  };
  const dividedEntries = entries.map((entry) => divideEntry(entry, template));
  return dividedEntries.map(({ fragments, boundaries, wraps, lineCount }) => {
    for (const wrap of wraps) wrap.opening.joinScore = scoreWrap(wrap, lineCount, template);
    for (const boundary of boundaries) {
      const peerRatio = ((template.entryCountsBySeparator.get(boundary.separator) ?? 1) - 1) / template.peerCount;
      boundary.right.joinScore = scoreSeparator(boundary, peerRatio).score;
    }
    return fragments;
  });
}
