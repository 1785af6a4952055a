import { type Heading, rankHeadings } from './rank-headings';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { formatName } from '../../annotation/format-name';
import type { TextValue } from '../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import type { Flyer } from '../../flyer/flyer';
import { describeTitle } from '../../flyer/title/describe-title';
import { readHeadingLines } from '../../flyer/title/format-heading';
import { rankTitles } from '../../flyer/title/rank-titles';
import type { PageLine } from '../../layout/page';
import type { Content } from '../content/content';
import { removeFields } from '../screen/labelled-fields';

interface RankedTitle {
  title: TextValue | null;
  lines: AnnotatedLine[];
}

const MIN_CONFIDENT_MARGIN = 0.7;
/** Multiple of the median text height. Only a picture of a poster has such large type. */
const MIN_POSTER_TITLE_HEIGHT = 2.2;

function findPosterTitle(flyer: Flyer): RankedTitle | null {
  const minHeight = MIN_POSTER_TITLE_HEIGHT * flyer.page.medianTextHeight;
  const isDisplayType = ({ textHeight }: PageLine): boolean => textHeight >= minHeight;
  if (!flyer.lines.some(isDisplayType)) return null;
  const candidates = rankTitles(flyer);
  const lines = candidates[0]?.phrases.map(({ line }) => line);
  return lines?.some(isDisplayType) ? { title: describeTitle(candidates, flyer, []), lines } : null;
}

function describeHeading(best: Heading, rivals: readonly Heading[]): TextValue {
  const isAmbiguous = best.score - Math.max(0, rivals[0]?.score ?? 0) < MIN_CONFIDENT_MARGIN;
  const { texts, spans } = readHeadingLines(best.phrases);
  return {
    text: formatName(texts.join(' ')),
    spans,
    alternatives: rivals.map(({ phrases }) => formatName(readHeadingLines(phrases).texts.join(' '))),
    reason: isAmbiguous ? { code: 'title-ambiguous' } : null,
    trace: best.features,
  };
}

/** Returns the unlabelled text of `flyer` that most likely names the event on `dateLine`. */
export function findHeading({ screen, fields }: Content, flyer: Flyer, dateLine: PageLine | undefined): RankedTitle {
  const posterTitle = findPosterTitle(flyer);
  if (posterTitle) return posterTitle;
  const lines = removeFields(flyer.lines, fields, () => true);
  const headings = dateLine ? rankHeadings(screen, lines, dateLine) : [];
  const best = headings[0];
  if (!best) return { title: null, lines: [] };
  return {
    title: describeHeading(best, headings.slice(1, 1 + MAX_ALTERNATIVE_COUNT)),
    lines: best.phrases.map(({ line }) => line),
  };
}
