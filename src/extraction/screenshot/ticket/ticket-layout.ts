import { isDaySpan } from '../../grammar/span';
import { estimateFontSize } from '../../layout/font-size';
import { type Box, getBoundingBox, getCenterX, getWidth } from '../../layout/geometry';
import { joinLines } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { INCIDENTAL_DATE_CUES } from '../../locales/en/screenshot/line-roles';
import { TICKET_CONDITIONS } from '../../locales/en/screenshot/ticket-words';
import type { RoleKind } from '../screen/line-roles';
import { countRole, type Screen } from '../screen/screen';
import { findWidestLine } from '../screen/text-blocks';
import { hasDay } from '../screen/timestamps';

const STUB_ROLES: RoleKind[] = ['ticketTerm', 'admissionTerm', 'seat'];
const DOCUMENT_ROLES: RoleKind[] = [
  'title',
  'venue',
  'reference',
  'confirmation',
  'mailRecipient',
  'appControl',
  'navigation',
];
const TRAVEL_ROLES: RoleKind[] = ['departure', 'vehicle', 'from'];
const MIN_STUB_LINE_COUNT = 2;
const MAX_LINE_COUNT = 80;
/** The event's date and the purchase date. */
const MAX_DATE_LINE_COUNT = 2;
/** Fraction of the page's width. */
const MIN_DATE_WIDTH = 0.15;
/** Multiple of the font size. */
const MAX_SPACE_WIDTH = 0.8;

/** A mobile ticket or a printed confirmation labels its fields instead. */
export function isTicketStub(screen: Screen): boolean {
  const countRoles = (kinds: RoleKind[]): number => kinds.reduce((count, kind) => count + countRole(screen, kind), 0);
  if (screen.hasStatusBar || screen.lines.length > MAX_LINE_COUNT || countRoles(TRAVEL_ROLES) > 0) return false;
  if (countRoles(STUB_ROLES) < MIN_STUB_LINE_COUNT * (1 + countRoles(DOCUMENT_ROLES))) return false;
  // A timetable also has sections, blocks and groups.
  const dateLineCount = screen.lines.filter(hasDay).length;
  return countRole(screen, 'ticketTerm') > 0 || dateLineCount <= MAX_DATE_LINE_COUNT;
}

/** The counterfoils beside the column hold codes and prices. */
function isInColumn({ left, right }: Box, anchor: PageLine): boolean {
  const center = getCenterX(anchor);
  return (left < center && right > center) || Math.abs(left - anchor.left) < anchor.textHeight;
}

function isWordFragment({ tokens, isRotated }: PageLine): boolean {
  return (
    !isRotated &&
    tokens.every(({ kind, text }) => kind !== 'number' || /^\d{1,4}$/.test(text)) &&
    !TICKET_CONDITIONS.occursIn(tokens)
  );
}

function isWordSpace(line: PageLine, next: PageLine): boolean {
  const gap = next.left - line.right;
  if (gap > line.textHeight + next.textHeight || !isWordFragment(line) || !isWordFragment(next)) return false;
  return gap <= MAX_SPACE_WIDTH * Math.max(estimateFontSize(line), estimateFontSize(next));
}

/** A ticket printer's spaces are so wide that OCR returns the words of a name as separate lines. */
function joinColumnWords(page: Page, anchor: PageLine): PageLine[] {
  const lines: PageLine[] = [];
  for (const row of page.rows) {
    let startIndex = 0;
    row.forEach((line, index) => {
      const next = row[index + 1];
      if (next && isWordSpace(line, next)) return;
      const words = index > startIndex ? row.slice(startIndex, index + 1) : null;
      if (!line.isRotated && isInColumn(words ? getBoundingBox(words) : line, anchor))
        lines.push(words ? joinLines(page, words) : line);
      startIndex = index + 1;
    });
  }
  return lines;
}

function isSaleLine({ tokens, spans }: PageLine): boolean {
  const day = spans.find(isDaySpan);
  return day !== undefined && INCIDENTAL_DATE_CUES.occursIn(tokens.slice(0, day.startIndex));
}

/** The event's date is the widest, since a counterfoil abbreviates it. A date badge is beside the column instead. */
export function listColumnLines({ page, lines }: Screen): PageLine[] {
  const dateLine = findWidestLine(lines.filter((line) => hasDay(line) && !isSaleLine(line)));
  const isBadge = !dateLine || getWidth(dateLine) < MIN_DATE_WIDTH * getWidth(page.bounds);
  const anchor = isBadge ? findWidestLine(lines) : dateLine;
  return anchor ? joinColumnWords(page, anchor).filter((line) => !isSaleLine(line)) : [];
}
