import { isTemporalSpan } from '../../grammar/span';
import { estimateFontSize } from '../../layout/font-size';
import { isSameRow } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import { findLineAbove } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import { type RoleKind } from '../screen/line-roles';
import { getRole, hasAnyRole, type Screen } from '../screen/screen';
import { sliceTokens } from '../screen/slice-tokens';
import { findWidestLine, getMaxWidth, groupTextBlocks, splitParagraphs } from '../screen/text-blocks';
import { findSentDate, hasClock, resolveSentDay } from '../screen/timestamps';
import { isContentWord } from '../screen/token-kinds';
import { isLargeType } from '../screen/type-size';

interface Email {
  subject: PageLine | null;
  sentDay: number | null;
  bodyLines: PageLine[];
}

const ADDRESS_ROLES: RoleKind[] = ['mailRecipient', 'from', 'to'];
const MAX_SUBJECT_LINE_COUNT = 3;
const MIN_SUBJECT_SIZE_RATIO = 1.22;
/** Multiples of the median text height. */
const MAX_HEADER_INDENT = 6;
const MAX_HEADER_LINE_GAP = 1.2;

/** "From: 9am" and "To: Boston" label other things, so a lone address label needs a colon and no time. */
function isAddressLine(screen: Screen, line: PageLine): boolean {
  const role = getRole(screen, line);
  return (
    role === 'mailRecipient' ||
    ((role === 'from' || role === 'to') && /[:：]/.test(line.text) && !line.spans.some(isTemporalSpan))
  );
}

/** Without a "From:" label, the sender and the sent date are on the row above the recipient. */
function findHeaderStart(screen: Screen, addressIndex: number): number {
  const { lines } = screen;
  const sender = getRole(screen, lines[addressIndex]) === 'from' ? undefined : findLineAbove(lines, addressIndex);
  return sender ? lines.findIndex((line) => isSameRow(line, sender)) : addressIndex;
}

/** Returns the index after the run of header lines that starts at `startIndex`. */
function findHeaderEnd(screen: Screen, startIndex: number): number {
  const { lines, page } = screen;
  let bottom = lines[startIndex]?.bottom ?? 0;
  let endIndex = startIndex + 1;
  for (let line = lines[endIndex]; line; line = lines[++endIndex]) {
    const role = getRole(screen, line);
    const isHeaderLine = isAddressLine(screen, line) || role === 'subject' || role === 'sent' || role === 'start';
    const isBeside = line.top < bottom - line.textHeight / 2;
    if (!isBeside && !(isHeaderLine && line.top - bottom <= MAX_HEADER_LINE_GAP * page.medianTextHeight)) break;
    bottom = Math.max(bottom, line.bottom);
  }
  return endIndex;
}

/** Phones print the subject in larger type, either above the sender or below the recipient. */
function findSubjectLines(screen: Screen, linesAbove: PageLine[], linesBelow: PageLine[]): PageLine[] {
  const { page } = screen;
  const isText = (line: PageLine): boolean =>
    line.tokens.some(isContentWord) && !['mailControl', 'control', 'navigation'].includes(getRole(screen, line) ?? '');
  const blockAbove = groupTextBlocks(page, linesAbove.filter(isText)).pop();
  if (blockAbove) return blockAbove.slice(0, MAX_SUBJECT_LINE_COUNT);
  const bodyLine = findWidestLine(linesBelow.slice(1));
  const minFontSize = bodyLine ? MIN_SUBJECT_SIZE_RATIO * estimateFontSize(bodyLine) : Infinity;
  const isLarge = (line: PageLine): boolean => isLargeType(line, page) || estimateFontSize(line) >= minFontSize;
  const [block = []] = groupTextBlocks(
    page,
    linesBelow.slice(0, MAX_SUBJECT_LINE_COUNT),
    (line) => !isLarge(line) || screen.roles.has(line.lineIndex),
  );
  const [blockBelow = []] = splitParagraphs(block, getMaxWidth(linesBelow));
  return blockBelow.some(isLarge) && getRole(screen, blockBelow[0]) !== 'courtesy' ? blockBelow : [];
}

/** A desktop client shows its folders and its list of messages to the left of the open message. */
function cropToReadingPane(screen: Screen, addressLine: PageLine): Screen {
  const { lines, page } = screen;
  const minLeft = addressLine.left - MAX_HEADER_INDENT * page.medianTextHeight;
  const isOutside = (line: PageLine): boolean => line.left < minLeft;
  const hasGutter = lines.every((line) => !isOutside(line) || line.right < addressLine.left);
  return hasGutter && lines.some(isOutside)
    ? { ...screen, lines: lines.filter((line) => line.right >= addressLine.left) }
    : screen;
}

/** Returns `null` when `fullScreen` has no email header. */
export function readEmail(fullScreen: Screen, reference: Reference): Email | null {
  const addressLine =
    hasAnyRole(fullScreen, ADDRESS_ROLES) && fullScreen.lines.find((line) => isAddressLine(fullScreen, line));
  if (!addressLine) return null;
  const screen = cropToReadingPane(fullScreen, addressLine);
  const { lines, page, roles } = screen;
  const addressIndex = lines.indexOf(addressLine);
  const startIndex = findHeaderStart(screen, addressIndex);
  const endIndex = findHeaderEnd(screen, addressIndex);
  const header = lines.slice(startIndex, endIndex);
  const subjectLabel = header.find((line) => getRole(screen, line) === 'subject');
  const timestamp = header.find((line) => line !== subjectLabel && (findSentDate(line.spans) ?? hasClock(line)));
  const sentDay = timestamp ? resolveSentDay(timestamp.spans, reference) : null;
  if (sentDay !== null && sentDay > reference.today) return null;

  const subjectLines = subjectLabel ? [] : findSubjectLines(screen, lines.slice(0, startIndex), lines.slice(endIndex));
  const subjectIndex = (subjectLabel && roles.get(subjectLabel.lineIndex)?.endIndex) ?? 0;
  const bodyLines = lines.slice(endIndex).filter((line) => !subjectLines.includes(line));
  let subject = subjectLines.length > 1 ? joinLines(page, subjectLines) : (subjectLines[0] ?? null);
  if (subjectLabel?.tokens[subjectIndex]) subject = sliceTokens(subjectLabel, subjectIndex);
  return { subject, sentDay, bodyLines };
}
