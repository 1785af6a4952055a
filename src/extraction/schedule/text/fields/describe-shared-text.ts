import type { SourceSpan } from '../../../../domain/source-document';
import type { AnnotatedLine } from '../../../annotation/annotated-line';
import { CUES, hasCue } from '../../../annotation/cues';
import { createPhrase } from '../../../annotation/phrase';
import type { TextValue } from '../../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../../extracted-field';
import type { TextValues } from '../../../flyer/describe-flyer';
import { describeNotes } from '../../../flyer/describe-notes';
import { createFlyer, type Flyer } from '../../../flyer/flyer';
import { describeLocation } from '../../../flyer/location/describe-location';
import { describeTitle } from '../../../flyer/title/describe-title';
import { rankTitles } from '../../../flyer/title/rank-titles';
import type { Page } from '../../../layout/page';
import { SHARED_DETAIL_WORDS } from '../../../locales/en/schedule/heading-words';
import { type Cell, hasWord } from '../../cells/cell';
import { isTitled, type Schedule } from '../../schedule-entry';
import { hasAddress } from '../roles/score-roles';
import { scoreWording } from '../roles/score-wording';
import { createFragment } from '../segments/fragment';
import { createSegment } from '../segments/segment';

/** The fields that some entry can inherit. The others are not ranked. */
interface RequiredFields {
  needsTitle: boolean;
  needsLocation: boolean;
}

const MIN_LOWER_HEADING_HEIGHT_RATIO = 1.3;
/** The least `venueScore` of the wording of a shared venue, by whether its ranking flagged it. */
const MIN_VENUE_SCORES = { flagged: 1.5, confident: -0.5 };

function scoreVenueSpan({ lineIndex, start, end }: SourceSpan, sharedCells: readonly Cell[]): number {
  const cell = sharedCells.find((sharedCell) => sharedCell.lineIndex === lineIndex);
  if (!cell) return 0;
  const isLegend = cell.text.includes('=');
  if (isLegend || hasCue(cell, CUES.openingHours) || (cell.isProse && !hasWord(cell, SHARED_DETAIL_WORDS)))
    return -Infinity;
  const startIndex = cell.tokens.findIndex((token) => token.end > start);
  const endIndex = cell.tokens.findLastIndex((token) => token.start < end) + 1;
  const phrase = createPhrase(cell, startIndex, endIndex);
  if (!phrase) return -Infinity;
  const segment = createSegment(createFragment(cell, phrase));
  scoreWording(segment);
  return segment.venueScore;
}

/** A wrong shared venue affects every event, so its wording must confirm it. Otherwise it is only an alternative. */
function confirmVenue(venue: TextValue, sharedCells: readonly Cell[]): TextValue {
  const score = Math.max(...(venue.spans ?? []).map((span) => scoreVenueSpan(span, sharedCells)));
  if (score >= MIN_VENUE_SCORES[venue.reason ? 'flagged' : 'confident']) return venue;
  return { text: '', alternatives: [venue.text], reason: score >= 0 ? venue.reason : null };
}

/** Returns the first line of `value` if it stands below `anchor`. */
function findLowerCell(
  value: TextValue | null | undefined,
  sharedCells: readonly Cell[],
  anchor: Cell,
): Cell | undefined {
  return sharedCells.find(({ lineIndex, top }) => top >= anchor.bottom && lineIndex === value?.spans?.[0]?.lineIndex);
}

/** Small print below the entries is a button or a footnote. */
function isHeading(title: TextValue, sharedCells: readonly Cell[], anchor: Cell): boolean {
  const cell = findLowerCell(title, sharedCells, anchor);
  return !cell || cell.textHeight > MIN_LOWER_HEADING_HEIGHT_RATIO * anchor.textHeight;
}

/** Replaces a heading that is not ranked, so that "Movies in the Park" yields no venue. */
function listTallestLine({ lines }: Flyer): AnnotatedLine[] {
  if (lines.length === 0) return [];
  return [lines.reduce((tallest, line) => (line.textHeight > tallest.textHeight ? line : tallest))];
}

function canHaveDetail(cell: Cell): boolean {
  return cell.spans.length > 0 || hasCue(cell, CUES.detail);
}

/** Reads the headings and footnotes as a flyer whose dates stand where the first and last entries do. */
export function describeSharedText(
  page: Page,
  { entries, sharedCells }: Schedule,
  { needsTitle, needsLocation }: RequiredFields,
): TextValues {
  if (sharedCells.length === 0 || !(needsTitle || needsLocation || sharedCells.some(canHaveDetail)))
    return { title: null };
  const anchors = entries.map((entry) => entry.anchor);
  const firstAnchor = anchors[0] as Cell;
  const flyer = createFlyer(page, sharedCells);
  const titles = needsTitle ? rankTitles(flyer, 1 + MAX_ALTERNATIVE_COUNT) : [];
  const titleLines = titles[0]?.phrases.map(({ line }) => line) ?? listTallestLine(flyer);
  const location = needsLocation ? describeLocation(flyer, anchors, titleLines) : undefined;
  const { locationName, address, lines = [] } = location ?? {};
  const title = needsTitle ? describeTitle(titles, flyer, lines) : null;
  // Entries without text are the dates of a flyer, whose title and venue can follow them.
  const isFlyer = !entries.some(isTitled);
  const isVenueConfirmed =
    !locationName || (isFlyer && findLowerCell(locationName, sharedCells, firstAnchor)) || sharedCells.some(hasAddress);
  const venue = isVenueConfirmed ? locationName : confirmVenue(locationName, sharedCells);
  return {
    title: title && (isFlyer || isHeading(title, sharedCells, firstAnchor)) ? title : null,
    locationName: venue,
    address: address?.text && venue?.text !== '' ? address : null,
    notes: describeNotes(flyer, titleLines.concat(lines)),
  };
}
