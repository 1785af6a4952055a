import { hasSmallerFont } from '../../layout/font-size';
import { groupColumns, groupParagraphs } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { PERSON_COLUMN_WORDS } from '../../locales/en/schedule/column-headers';
import { type Cell, hasText, hasWord } from '../cells/cell';

/** A line this near to a name, in text heights, is the person's role rather than another person. */
const MAX_LABEL_LINE_GAP = { sameStyle: 0.15, subtitle: 0.45 };

export function isPersonHeader(cell: Cell): boolean {
  return cell.tokens.length <= 2 && hasWord(cell, PERSON_COLUMN_WORDS);
}

function continuesLabel(upper: Cell, lower: Cell): boolean {
  return (
    getLineGap(upper, lower) <=
    MAX_LABEL_LINE_GAP[hasSmallerFont(lower, upper) || !lower.tokens[0]?.isCapitalized ? 'subtitle' : 'sameStyle']
  );
}

function areEvenlySpaced(names: readonly Cell[]): boolean {
  const gaps = names.slice(1).map((name, index) => getLineGap(names[index] as Cell, name));
  return Math.max(...gaps) - Math.min(...gaps) <= MAX_LABEL_LINE_GAP.sameStyle;
}

/** Returns the people or activities in the first column of `cells`. */
export function selectNameLabels(cells: readonly Cell[]): Cell[] {
  const nameCells = cells.filter((cell) => hasText(cell) && !isPersonHeader(cell));
  const names = groupColumns(nameCells)[0] ?? [];
  const labels = groupParagraphs(names, continuesLabel);
  if (labels.some((lines) => lines.length > 2)) return names;
  // Among evenly spaced names, a narrow one only resembles a subtitle.
  if (labels.length < names.length && labels.length * 2 > names.length && areEvenlySpaced(names)) return names;
  return labels.flatMap(([first, second]) => (first ? { ...first, bottom: (second ?? first).bottom } : []));
}
