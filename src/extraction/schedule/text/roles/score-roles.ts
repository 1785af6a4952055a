import { addRoleFeature } from './role-weights';
import { scoreWording } from './score-wording';
import { hasFieldSpan } from '../../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../../annotation/cues';
import { estimateFontSize } from '../../../layout/font-size';
import { clampScore } from '../../../scoring';
import { type Cell, hasDay, hasTime } from '../../cells/cell';
import type { LayoutName, ScheduleEntry } from '../../schedule-entry';
import { endsWithCode, type Fragment, getFontSize, isAffiliation } from '../segments/fragment';
import { linkFragments } from '../segments/link-fragments';
import { groupSegments, type Segment } from '../segments/segment';

export interface ScoredEntry {
  entry: ScheduleEntry;
  segments: Segment[];
  /** The segments that can name something, which are the ones with role scores. */
  names: Segment[];
  /** The cells with an address, a price or another span that is no day or time. */
  fieldCells: Cell[];
}

const MAX_NOTE_SCORE = -4;
const MAX_PEER_SCORE = 4;
const MAX_PROSE_TITLE_LINE_COUNT = 3;
const MIN_STYLE_ENTRY_COUNT = 3;
const TIME_LABEL_CUES = CUES.preliminaryActivity | CUES.laterActivity | CUES.ending | CUES.timingLabel;

/** A paragraph can name only an entry that it opens. */
function canName({ cell, opening, fragments }: Segment, isFirst: boolean): boolean {
  if (fragments[0].isNote || (cell.isProse && !isFirst && fragments.length > MAX_PROSE_TITLE_LINE_COUNT)) return false;
  return opening.wordCount > 0 || cell.role === 'location' || fragments.some(({ phrase }) => phrase.wordCount > 0);
}

function isLowercaseText(fragments: readonly Fragment[]): boolean {
  return fragments.length > 0 && !fragments.some(({ cell, phrase }) => cell.tokens[phrase.startIndex]?.isCapitalized);
}

function hasOtherField({ fieldSpans, daySpans, timeSpans }: Cell): boolean {
  return fieldSpans.length > 0 && fieldSpans.length > daySpans.length + timeSpans.length;
}

export function hasAddress(cell: Cell | undefined): boolean {
  return cell !== undefined && hasFieldSpan(cell, 'address');
}

function addStyleFeatures(names: readonly Segment[], anchor: Cell): void {
  let maxFontSize = 0;
  for (const name of names) maxFontSize = Math.max(maxFontSize, getFontSize(name.fragments[0]));
  let anchorFontSize: number | undefined;
  for (const name of names) {
    const fontSize = getFontSize(name.fragments[0]);
    if (fontSize < maxFontSize) addRoleFeature(name, 'smallerFont', Math.min(1, Math.log2(maxFontSize / fontSize)));
    anchorFontSize ??= name.cell === anchor ? fontSize : estimateFontSize(anchor);
    if (name.cell !== anchor)
      addRoleFeature(name, 'sizeOverAnchor', clampScore(Math.log2(fontSize / anchorFontSize), 1));
  }
}

function addNeighborFeatures(name: Segment, index: number, names: readonly Segment[]): void {
  const previous = index > 0 ? names[index - 1] : undefined;
  const next = names[index + 1];
  if (previous) addRoleFeature(name, 'position', Math.log2(index + 1));
  if (previous?.fragments[0].isPerson && previous.fragments.length === 1)
    addRoleFeature(name, isAffiliation(name.fragments[0]) ? 'credentials' : 'afterPerson');
  if (next?.fragments[0].isPerson) addRoleFeature(name, 'beforePerson');
  if (previous?.isLocality || next?.isLocality) addRoleFeature(name, 'besideLocality');
}

function precedesTime({ cell, opening }: Segment, cells: readonly Cell[]): boolean {
  if (hasTime(cell)) return opening.startIndex < (cell.timeSpans[0]?.startIndex ?? 0);
  return cells.indexOf(cell) < cells.findIndex(hasTime);
}

function addPositionFeatures(name: Segment, names: readonly Segment[], { cells, anchor }: ScheduleEntry): void {
  const { cell } = name;
  if (hasDay(cell)) addRoleFeature(name, 'onDayLine');
  if (hasTime(cell)) {
    if (!precedesTime(name, cells)) addRoleFeature(name, 'afterTime');
    if (names[0]?.cell !== cell) addRoleFeature(name, hasCue(name, TIME_LABEL_CUES) ? 'timeLabel' : 'besideLaterTime');
  }
  if (
    name === names[0] &&
    endsWithCode(name.fragments[0]) &&
    !hasCue(name, VENUE_NOUN_CUES) &&
    precedesTime(name, cells)
  )
    addRoleFeature(name, 'leadingCode');
  if (cell.right < anchor.left && (anchor.phrases[0]?.wordCount ?? 0) > 1) addRoleFeature(name, 'besideAnchorText');
}

function addAddressFeatures(name: Segment, index: number, { entry: { cells }, names }: ScoredEntry): void {
  const { cell } = name;
  const cellIndex = cells.indexOf(cell);
  const isBeforeAddress = names[index + 1]?.cell !== cell && hasAddress(cells[cellIndex + name.fragments.length]);
  if (isBeforeAddress || hasAddress(cell) || (index === 0 && cellIndex > 0 && hasAddress(cells[cellIndex - 1])))
    addRoleFeature(name, 'besideAddress');
}

/** Appends each of `names` to the group of its position. Plain notes, which only some entries have, take no position. */
function addToPeerGroups(peerGroups: Segment[][], names: readonly Segment[]): void {
  let groupIndex = 0;
  for (const name of names)
    if (Math.max(name.titleScore, name.venueScore) > MAX_NOTE_SCORE) (peerGroups[groupIndex++] ??= []).push(name);
}

/** `peers` have the same position in their entries, and so tend to have the same role. */
function addPeerScores(peers: readonly Segment[]): void {
  let titleSum = 0;
  let venueSum = 0;
  for (const { titleScore, venueScore } of peers) {
    titleSum += clampScore(titleScore, MAX_PEER_SCORE);
    venueSum += clampScore(venueScore, MAX_PEER_SCORE);
  }
  for (const name of peers) {
    name.titleScore += (titleSum - clampScore(name.titleScore, MAX_PEER_SCORE)) / peers.length;
    name.venueScore += (venueSum - clampScore(name.venueScore, MAX_PEER_SCORE)) / peers.length;
  }
}

/** Divides the text of each entry into segments, and scores each segment as the title and as the venue. */
export function scoreRoles(entries: readonly ScheduleEntry[], layout: LayoutName): ScoredEntry[] {
  const fragmentLists = linkFragments(entries);
  const peerGroups: Segment[][] = [];
  const isGrid = layout !== 'list' && layout !== 'agenda';
  const isLowercaseStyle = entries.length >= MIN_STYLE_ENTRY_COUNT && fragmentLists.every(isLowercaseText);
  const scoredEntries = entries.map((entry, entryIndex) => {
    const segments = groupSegments(fragmentLists[entryIndex] ?? []);
    const names = segments.filter((segment) => canName(segment, segment === segments[0]));
    const fieldCells = entry.cells.filter(hasOtherField);
    const scoredEntry = { entry, segments, names, fieldCells };
    const statesAddress = fieldCells.length > 0 && fieldCells.some(hasAddress);
    for (let index = 0; index < names.length; index++) {
      const name = names[index] as Segment;
      scoreWording(name);
      if (isLowercaseStyle) addRoleFeature(name, 'lowercaseStyle');
      if (isGrid) addRoleFeature(name, 'inGrid');
      if (names.length > 1) addNeighborFeatures(name, index, names);
      addPositionFeatures(name, names, entry);
      if (statesAddress) addAddressFeatures(name, index, scoredEntry);
    }
    if (!isGrid && names.length > (names[0]?.cell === entry.anchor ? 1 : 0)) addStyleFeatures(names, entry.anchor);
    addToPeerGroups(peerGroups, names);
    return scoredEntry;
  });
  for (const peers of peerGroups) if (peers.length > 1) addPeerScores(peers);
  return scoredEntries;
}
