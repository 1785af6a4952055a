import type { Flyer, FlyerLine } from '../../flyer/flyer';
import { rankTitles } from '../../flyer/title/rank-titles';
import type { TitleCandidate } from '../../flyer/title/score-heading';
import type { Page } from '../../layout/page';
import type { Content } from '../content/content';
import { isHeading, isLargeType } from '../screen/text-blocks';
import { getCharacterWidth } from '../../flyer/title/title-phrases';
import { getWidth } from '../../layout/geometry';

/** Added to the flyer strategy's score. An app prints the title first, and the venue below the date. */
const POSITION_WEIGHTS = {
  largeTypeAboveDate: 1.5,
  bodyTypeBelowDate: -1.5,
};

/** Fraction of the glyph area of the title's largest line. */
const MAX_CAPTION_GLYPH_AREA = 0.6;
/** Fraction of the page's width. */
const MIN_WRAPPED_TITLE_WIDTH = 0.55;

/** Text height varies with ascenders and descenders, and character width with the letters. Their product is steadier. */
function getGlyphArea(line: FlyerLine): number {
  return line.textHeight * getCharacterWidth(line);
}

/** An app prints a category or a subtitle on its own line at the title's left margin. A poster centers its title. */
function isCaption(line: FlyerLine, largestLine: FlyerLine, page: Page): boolean {
  if (line === largestLine || Math.abs(line.left - largestLine.left) > line.textHeight / 2) return false;
  if (getGlyphArea(line) < MAX_CAPTION_GLYPH_AREA * getGlyphArea(largestLine)) return true;
  const upperLine = line.top < largestLine.top ? line : largestLine;
  return !isHeading(line, page) && getWidth(upperLine) < MIN_WRAPPED_TITLE_WIDTH * getWidth(page.bounds);
}

/** Returns the flyer strategy's title candidates, without captions and labelled fields, in an app's order of rank. */
export function rankHeadings({ fields }: Content, flyer: Flyer, dateLine: FlyerLine | undefined): TitleCandidate[] {
  const fieldLineIndexes = new Set(fields.flatMap(({ lines }) => lines.map(({ lineIndex }) => lineIndex)));
  const candidates = rankTitles(flyer);
  for (const candidate of candidates) {
    const phrases = candidate.phrases.filter(({ line }) => !fieldLineIndexes.has(line.lineIndex));
    const [largestLine] = phrases
      .map(({ line }) => line)
      .sort((first, second) => getGlyphArea(second) - getGlyphArea(first));
    candidate.phrases = largestLine ? phrases.filter(({ line }) => !isCaption(line, largestLine, flyer.page)) : [];
    if (!largestLine || !dateLine) continue;
    const isLarge = isLargeType(largestLine, flyer.page);
    if (isLarge && largestLine.top < dateLine.top) candidate.score += POSITION_WEIGHTS.largeTypeAboveDate;
    if (!isLarge && largestLine.top > dateLine.top) candidate.score += POSITION_WEIGHTS.bodyTypeBelowDate;
  }
  return candidates.filter(({ phrases }) => phrases.length > 0).sort((first, second) => second.score - first.score);
}
