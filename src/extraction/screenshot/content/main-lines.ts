import { isTemporalSpan, isTimeSpan } from '../../grammar/span';
import { findLineRight } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { COMMENT_WORDS } from '../../locales/en/screenshot/line-roles';
import { QUOTE_ATTRIBUTIONS } from '../../locales/en/sentence/vocabulary/line-labels';
import type { RoleKind } from '../screen/line-roles';
import { countRole, getRole, type Screen } from '../screen/screen';
import { isSentence } from '../screen/text-blocks';
import { hasDay } from '../screen/timestamps';

const CHROME_ROLES = new Set<RoleKind | undefined>([
  'mailControl',
  'appControl',
  'socialControl',
  'navigation',
  'smallPrint',
  'openingStatus',
]);
/** Multiple of the median text height by which a section's text can start left of its heading. */
const MAX_SECTION_OUTDENT = 2;

/** In a table, "Home" is a cell rather than a control. */
function listControls(screen: Screen, row: PageLine[]): PageLine[] {
  const isTableRow = row.some((line) => line.spans.some(isTemporalSpan) || getRole(screen, line) === 'start');
  return isTableRow ? [] : row.filter((line) => getRole(screen, line) === 'control');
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

/**
 * Leaves out controls, small print and asides. After the first day, a signature or a quoted message ends the content,
 * and after a post's text, so do the buttons above its comments.
 */
export function listMainLines(screen: Screen, lines: readonly PageLine[]): PageLine[] {
  const controls = countRole(screen, 'control') > 0 ? screen.page.rows.flatMap((row) => listControls(screen, row)) : [];
  // A feed repeats its buttons after each post. Comments have one heading, or "Reply" buttons.
  const startsComments = ({ tokens }: PageLine): boolean =>
    countRole(screen, 'socialControl') === 1 ? COMMENT_WORDS.occursIn(tokens) : countRole(screen, 'mailControl') > 0;
  const mainLines: PageLine[] = [];
  let followsDay = false;
  let followsPost = false;
  for (const line of lines) {
    const role = getRole(screen, line);
    if (followsDay && (role === 'signOff' || QUOTE_ATTRIBUTIONS.occursIn(line.tokens))) break;
    if (followsPost && (role === 'socialControl' ? startsComments(line) : isJobTitleLine(line))) break;
    if (CHROME_ROLES.has(role) || controls.includes(line)) continue;
    followsDay ||= hasDay(line);
    followsPost ||= hasDay(line) && isSentence([line]);
    mainLines.push(line);
  }
  return countRole(screen, 'asideHeading') > 0 ? removeAsides(screen, mainLines) : mainLines;
}
