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
import type { Schedule } from '../../schedule-entry';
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

/** Small print below the entries is a button or a footnote. */
function isHeading({ spans }: TextValue, sharedCells: readonly Cell[], anchor: Cell | undefined): boolean {
  const cell = sharedCells.find(({ lineIndex }) => lineIndex === spans?.[0]?.lineIndex);
  if (!cell || !anchor) return true;
  return cell.top < anchor.bottom || cell.textHeight > MIN_LOWER_HEADING_HEIGHT_RATIO * anchor.textHeight;
}

/** Replaces a heading that is not ranked, so that "Movies in the Park" yields no venue. */
function listTallestLine({ lines }: Flyer): AnnotatedLine[] {
  if (lines.length === 0) return [];
  return [lines.reduce((tallest, line) => (line.textHeight > tallest.textHeight ? line : tallest))];
}

/** Reads the headings and footnotes as a flyer whose dates stand where the first and last entries do. */
export function describeSharedText(
  page: Page,
  { entries, sharedCells }: Schedule,
  { needsTitle, needsLocation }: RequiredFields,
): TextValues {
  const anchors = entries.map((entry) => entry.anchor);
  const flyer = createFlyer(page, sharedCells);
  const titles = needsTitle ? rankTitles(flyer, 1 + MAX_ALTERNATIVE_COUNT) : [];
  const titleLines = titles[0]?.phrases.map(({ line }) => line) ?? listTallestLine(flyer);
  const location = needsLocation ? describeLocation(flyer, anchors, titleLines) : undefined;
  const { locationName, address, lines = [] } = location ?? {};
  const title = needsTitle ? describeTitle(titles, flyer, lines) : null;
  const venue = locationName && !sharedCells.some(hasAddress) ? confirmVenue(locationName, sharedCells) : locationName;
  return {
    title: title && isHeading(title, sharedCells, anchors[0]) ? title : null,
    locationName: venue,
    address: address?.text && venue?.text !== '' ? address : null,
    notes: describeNotes(flyer, titleLines.concat(lines)),
  };
}
