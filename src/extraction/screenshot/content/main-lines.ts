import { isTemporalSpan, isTimeSpan } from '../../grammar/span';
import { getBoundingBox, getHeight, getWidth } from '../../layout/geometry';
import { groupColumns, isSameRow } from '../../layout/grouping';
import { findLineRight } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { COMMENT_WORDS } from '../../locales/en/screenshot/line-roles';
import { QUOTE_ATTRIBUTIONS } from '../../locales/en/sentence/vocabulary/line-labels';
import type { RoleKind } from '../screen/line-roles';
import { countRole, getRole, type Screen } from '../screen/screen';
import { isSentence } from '../screen/text-blocks';
import { hasDay } from '../screen/timestamps';

const CHROME_ROLES = new Set<RoleKind>([
  'mailControl',
  'appControl',
  'socialControl',
  'navigation',
  'smallPrint',
  'openingStatus',
]);
/** Multiple of the median text height by which a section's text can start left of its heading. */
const MAX_SECTION_OUTDENT = 2;
const MAX_COLUMN_COUNT = 8;
const LINK_ROLES: (RoleKind | undefined)[] = ['navigation', 'control', 'mailControl'];
const MIN_SIDEBAR_LINK_COUNT = 3;
/** Fraction of the page's width. */
const MAX_SIDEBAR_WIDTH = 0.26;

/** In a table, "Home" is a cell rather than a control. */
function isTableCell(screen: Screen, lines: readonly PageLine[], index: number): boolean {
  const cell = lines[index] as PageLine;
  const endIndex = Math.min(lines.length, index + MAX_COLUMN_COUNT);
  for (let otherIndex = Math.max(0, index - MAX_COLUMN_COUNT); otherIndex < endIndex; otherIndex++) {
    const other = lines[otherIndex] as PageLine;
    if (other.bottom <= cell.top || other.top >= cell.bottom || !isSameRow(cell, other)) continue;
    if (other.spans.some(isTemporalSpan) || getRole(screen, other) === 'start') return true;
  }
  return false;
}

/** "Ana Ruiz | Partner" starts a signature that has no sign-off. */
function isJobTitleLine({ text, tokens, spans }: PageLine): boolean {
  return spans.length === 0 && text.charAt(tokens[2]?.start ?? 0) === '|' && tokens[1]?.isCapitalized === true;
}

/** A date without a time can be that of a newsletter. */
function statesEvent(lines: readonly PageLine[]): boolean {
  return (
    lines.some(hasDay) && lines.some(({ spans }) => spans.some((span) => isTimeSpan(span) || span.kind === 'dateRange'))
  );
}

/** Removes each aside's heading, and the lines below it up to the next column, if the rest of the page states an event. */
function removeAsides(screen: Screen, lines: PageLine[]): PageLine[] {
  let mainLines = lines;
  for (const heading of lines) {
    if (getRole(screen, heading) !== 'asideHeading') continue;
    const minLeft = heading.left - MAX_SECTION_OUTDENT * screen.page.medianTextHeight;
    const maxRight = findLineRight(lines, lines.indexOf(heading))?.left ?? Infinity;
    const otherLines = mainLines.filter(
      (line) => line.bottom <= heading.top || line.left < minLeft || line.right > maxRight,
    );
    if (statesEvent(otherLines)) mainLines = otherLines;
  }
  return mainLines;
}

/** Removes a narrow left column with several links, if the rest of the page states an event. */
function removeSidebar(screen: Screen, lines: readonly PageLine[]): readonly PageLine[] {
  const { bounds, medianTextHeight } = screen.page;
  if (getWidth(bounds) < getHeight(bounds) || countRole(screen, 'navigation') === 0) return lines;
  const [column = []] = groupColumns(
    lines.filter(({ top }) => top > bounds.top + medianTextHeight),
    medianTextHeight,
  );
  const { right } = getBoundingBox(column);
  if (right - bounds.left > MAX_SIDEBAR_WIDTH * getWidth(bounds)) return lines;
  if (column.filter((line) => LINK_ROLES.includes(getRole(screen, line))).length < MIN_SIDEBAR_LINK_COUNT) return lines;
  const otherLines = lines.filter(({ left }) => left > right);
  return statesEvent(otherLines) ? otherLines : lines;
}

/**
 * Leaves out controls, small print and asides. After the first day, a signature or a quoted message ends the content,
 * and after a post's text, so do the buttons above its comments.
 */
export function listMainLines(screen: Screen, screenLines: readonly PageLine[]): PageLine[] {
  const lines = removeSidebar(screen, screenLines);
  // A feed repeats its buttons after each post. Comments have one heading, or "Reply" buttons.
  const startsComments = ({ tokens }: PageLine): boolean =>
    countRole(screen, 'socialControl') === 1 ? COMMENT_WORDS.occursIn(tokens) : countRole(screen, 'mailControl') > 0;
  const mainLines: PageLine[] = [];
  let followsDay = false;
  let followsPost = false;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as PageLine;
    const role = getRole(screen, line);
    if (followsDay && (role === 'signOff' || QUOTE_ATTRIBUTIONS.startsAt(line.tokens, line.tokens.length - 2))) break;
    if (followsPost && (role === 'socialControl' ? startsComments(line) : isJobTitleLine(line))) break;
    if (role && (role === 'control' ? !isTableCell(screen, lines, index) : CHROME_ROLES.has(role))) continue;
    if (!followsPost && hasDay(line)) {
      followsDay = true;
      followsPost = isSentence([line]);
    }
    mainLines.push(line);
  }
  return countRole(screen, 'asideHeading') > 0 ? removeAsides(screen, mainLines) : mainLines;
}
