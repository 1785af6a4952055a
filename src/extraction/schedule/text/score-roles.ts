import { linkFragments } from './link-fragments';
import { addRoleFeature } from './role-weights';
import { scoreWording } from './score-wording';
import { groupSegments, type Segment } from './segments';
import { CUES, hasCue } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { isUppercase } from '../../annotation/line-text';
import { estimateFontSize } from '../../layout/font-size';
import { type Cell, hasDay, hasTime } from '../cells/cell';
import type { LayoutName, ScheduleEntry } from '../schedule-entry';

export interface ScoredEntry {
  entry: ScheduleEntry;
  segments: Segment[];
  /** The segments that can name something, which are the ones with role scores. */
  names: Segment[];
}

/** Names before the first date or time of an entry, and after each one, are numbered separately. */
const MAX_ZONE_NAME_COUNT = 8;
/** Added to the number of peers, so that few peers are weak evidence. */
const PEER_PRIOR_COUNT = 1;
const TIME_LABEL_CUES = CUES.preliminaryActivity | CUES.laterActivity | CUES.ending | CUES.timingLabel;

function canName({ cell: { role }, fragments }: Segment): boolean {
  if (role === 'other' || role === 'person') return false;
  return role === 'location' || fragments.some(({ phrase }) => phrase.wordCount > 0);
}

function hasAddress(cell: Cell | undefined): boolean {
  return cell !== undefined && cell.fieldSpans.some((span) => span.kind === 'address');
}

function addStyleFeatures(names: readonly Segment[], anchor: Cell): void {
  const fontSizes = names.map(({ cell }) => estimateFontSize(cell));
  const maxFontSize = Math.max(...fontSizes);
  const anchorFontSize = estimateFontSize(anchor);
  const hasMixedCase = names.length > 1 && names.some(({ cell }) => !isUppercase(cell));
  names.forEach((name, index) => {
    const fontSize = fontSizes[index] ?? maxFontSize;
    if (fontSize < maxFontSize) addRoleFeature(name, 'smallerFont', Math.min(1, Math.log2(maxFontSize / fontSize)));
    if (name.cell !== anchor)
      addRoleFeature(name, 'sizeOverAnchor', Math.max(-1, Math.min(1, Math.log2(fontSize / anchorFontSize))));
    if (hasMixedCase && isUppercase(name.cell)) addRoleFeature(name, 'capitals');
  });
}

function addNeighborFeatures(name: Segment, index: number, names: readonly Segment[]): void {
  const previous = index > 0 ? names[index - 1] : undefined;
  const next = names[index + 1];
  if (previous) addRoleFeature(name, 'position', Math.log2(index + 1));
  else addRoleFeature(name, next ? 'firstName' : 'onlyName');
  if (previous?.fragments[0].isPerson && previous.fragments.length === 1) addRoleFeature(name, 'afterPerson');
  if (names.length > 2) addRoleFeature(name, 'nameCount', Math.log2(names.length / 2));
  if (next?.fragments[0].isPerson) addRoleFeature(name, 'beforePerson');
  if (previous?.isLocality || next?.isLocality) addRoleFeature(name, 'besideLocality');
}

/** Adds the features of each name's position in its entry, and appends the name to its slot in `slots`. */
function addPositionFeatures({ entry: { cells, anchor }, names }: ScoredEntry, slots: Map<number, Segment[]>): void {
  let cellIndex = 0;
  let timingCount = 0;
  let slotIndex = -1;
  names.forEach((name, index) => {
    const { cell, opening } = name;
    for (let other = cells[cellIndex]; other && other !== cell; other = cells[++cellIndex])
      if (hasDay(other) || hasTime(other)) timingCount++;
    const precedingSpan = cell.fieldSpans.findLast((span) => span.startIndex < opening.startIndex);
    const zoneIndex = index === 0 ? 0 : timingCount + (precedingSpan ? 1 : 0);
    if (index === 0) timingCount = precedingSpan ? -1 : 0;
    slotIndex = Math.max(slotIndex + 1, Math.min(zoneIndex, 1) * MAX_ZONE_NAME_COUNT);
    const slot = slots.get(slotIndex);
    if (slot) slot.push(name);
    else slots.set(slotIndex, [name]);

    addNeighborFeatures(name, index, names);
    if (hasDay(cell)) addRoleFeature(name, 'onDayLine');
    if (precedingSpan && isClockSpan(precedingSpan)) addRoleFeature(name, 'afterTime');
    if (hasTime(cell) && names[0]?.cell !== cell)
      addRoleFeature(name, hasCue(name, TIME_LABEL_CUES) ? 'timeLabel' : 'besideLaterTime');
    if (cell.bottom < anchor.top + anchor.textHeight / 2) addRoleFeature(name, 'beforeTiming');
    if (cell.right < anchor.left && (anchor.phrases[0]?.wordCount ?? 0) > 1) addRoleFeature(name, 'besideAnchorText');
    const isBeforeAddress = names[index + 1]?.cell !== cell && hasAddress(cells[cellIndex + name.fragments.length]);
    if (isBeforeAddress || hasAddress(cell) || (index === 0 && cellIndex > 0 && hasAddress(cells[cellIndex - 1])))
      addRoleFeature(name, 'besideAddress');
  });
}

/** The names of one slot have the same position in their entries, and so tend to have the same role. */
function addPeerFeatures(slot: readonly Segment[]): void {
  const lineCounts = new Map<string, number>();
  let titleSum = 0;
  let venueSum = 0;
  for (const { cell } of slot) lineCounts.set(cell.text, (lineCounts.get(cell.text) ?? 0) + 1);
  for (const name of slot) {
    if (lineCounts.get(name.cell.text) !== 1) addRoleFeature(name, 'repeated');
    titleSum += name.titleScore;
    venueSum += name.venueScore;
  }
  const peerCount = slot.length - 1 + PEER_PRIOR_COUNT;
  for (const name of slot) {
    const { titleScore, venueScore } = name;
    addRoleFeature(name, 'peerTitleScore', (titleSum - titleScore) / peerCount);
    addRoleFeature(name, 'peerVenueScore', (venueSum - venueScore) / peerCount);
  }
}

/** Divides the text of each entry into segments, and scores each segment as the title and as the venue. */
export function scoreRoles(entries: readonly ScheduleEntry[], layout: LayoutName): ScoredEntry[] {
  const fragmentLists = linkFragments(entries);
  const slots = new Map<number, Segment[]>();
  const isGrid = layout !== 'list' && layout !== 'agenda';
  const scoredEntries = entries.map((entry, index) => {
    const segments = groupSegments(fragmentLists[index] ?? []);
    const names = segments.filter(canName);
    const scoredEntry = { entry, segments, names };
    if (names.length === 0) return scoredEntry;
    for (const name of names) {
      scoreWording(name);
      if (isGrid) addRoleFeature(name, 'inGrid');
    }
    if (names.length > 1 || !isGrid) addStyleFeatures(names, entry.anchor);
    addPositionFeatures(scoredEntry, slots);
    return scoredEntry;
  });
  for (const slot of slots.values()) if (slot.length > 1) addPeerFeatures(slot);
  return scoredEntries;
}
