import { isHeading } from './type-size';
import { getHeight, getWidth } from '../../layout/geometry';
import type { Page, PageLine } from '../../layout/page';
import { SITE_SECTIONS } from '../../locales/en/screenshot/line-roles';

/** A browser's tabs and address bar can precede the page. */
const MAX_ROW_INDEX = 2;
const MIN_LINK_COUNT = 3;
const MAX_LINK_TOKEN_COUNT = 4;

function isLink(line: PageLine, page: Page): boolean {
  return line.tokens.length <= MAX_LINK_TOKEN_COUNT && line.spans.length === 0 && !isHeading(line, page);
}

/** Returns the links beside a web site's logo. Unlike a table's header, they have no columns below them. */
export function findNavigationBar(page: Page): PageLine[] | null {
  const { rows, bounds } = page;
  if (getWidth(bounds) < getHeight(bounds)) return null;
  for (let index = 0; index <= MAX_ROW_INDEX && index + 2 < rows.length; index++) {
    const row = rows[index] as PageLine[];
    if (
      row.length > MIN_LINK_COUNT &&
      row.some(({ tokens }) => SITE_SECTIONS.occursIn(tokens)) &&
      row.every((line, columnIndex) => columnIndex === 0 || isLink(line, page)) &&
      rows.slice(index + 1, index + 3).every(({ length }) => length < row.length - 1)
    )
      return row.slice(1);
  }
  return null;
}
