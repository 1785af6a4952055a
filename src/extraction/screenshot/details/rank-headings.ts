import type { AnnotatedLine } from '../../annotation/annotated-line';
import type { Flyer } from '../../flyer/flyer';
import { rankTitles } from '../../flyer/title/rank-titles';
import type { TitleCandidate } from '../../flyer/title/score-heading';
import { estimateFontSize } from '../../layout/font-size';
import { getWidth } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import type { Content } from '../content/content';
import { isHeading, isLargeType } from '../screen/text-blocks';

/** Added to the flyer strategy's score. An app prints the title first, and the venue below the date. */
const POSITION_WEIGHTS = {
  largeTypeAboveDate: 1.5,
  bodyTypeBelowDate: -1.5,
};

/** Fraction of the font size of the title's largest line. */
const MAX_CAPTION_FONT_SIZE = 0.8;
/** Multiple of the median text height. Only a picture of a poster has such large type. */
const MIN_POSTER_TITLE_HEIGHT = 2.2;
/** Fraction of the page's width. */
const MIN_WRAPPED_TITLE_WIDTH = 0.55;

/** An app prints a category or a subtitle on its own line at the title's left margin. A poster centers its title. */
function isCaption(line: AnnotatedLine, largestLine: AnnotatedLine, page: Page): boolean {
  if (line === largestLine || Math.abs(line.left - largestLine.left) > line.textHeight / 2) return false;
  if (!isLargeType(line, page) && estimateFontSize(line) < MAX_CAPTION_FONT_SIZE * estimateFontSize(largestLine))
    return true;
  const upperLine = line.top < largestLine.top ? line : largestLine;
  return !isHeading(line, page) && getWidth(upperLine) < MIN_WRAPPED_TITLE_WIDTH * getWidth(page.bounds);
}

/** Returns the flyer strategy's title candidates, without captions and labelled fields, in an app's order of rank. */
export function rankHeadings({ fields }: Content, flyer: Flyer, dateLine: AnnotatedLine | undefined): TitleCandidate[] {
  const fieldLineIndexes = new Set(fields.flatMap(({ lines }) => lines.map(({ lineIndex }) => lineIndex)));
  const candidates = rankTitles(flyer);
  const minPosterHeight = MIN_POSTER_TITLE_HEIGHT * flyer.page.medianTextHeight;
  if (candidates[0]?.phrases.some(({ line }) => line.textHeight >= minPosterHeight)) return candidates;
  for (const candidate of candidates) {
    const phrases = candidate.phrases.filter(({ line }) => !fieldLineIndexes.has(line.lineIndex));
    const [largestLine] = phrases
      .map(({ line }) => line)
      .sort((first, second) => estimateFontSize(second) - estimateFontSize(first));
    candidate.phrases = largestLine ? phrases.filter(({ line }) => !isCaption(line, largestLine, flyer.page)) : [];
    if (!largestLine || !dateLine) continue;
    const isLarge = isLargeType(largestLine, flyer.page);
    if (isLarge && largestLine.top < dateLine.top) candidate.score += POSITION_WEIGHTS.largeTypeAboveDate;
    if (!isLarge && largestLine.top > dateLine.top) candidate.score += POSITION_WEIGHTS.bodyTypeBelowDate;
  }
  return candidates.filter(({ phrases }) => phrases.length > 0).sort((first, second) => second.score - first.score);
}
