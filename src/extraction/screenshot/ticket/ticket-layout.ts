import { estimateFontSize } from '../../layout/font-size';
import { getCenterX } from '../../layout/geometry';
import { groupColumns } from '../../layout/grouping';
import { joinLines } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { TICKET_CONDITIONS } from '../../locales/en/screenshot/ticket-words';
import type { RoleKind } from '../screen/line-roles';
import { countRole, type Screen } from '../screen/screen';
import { hasDay } from '../screen/timestamps';

const STUB_ROLES: RoleKind[] = ['ticketTerm', 'admissionTerm', 'seat'];
const DOCUMENT_ROLES: RoleKind[] = ['title', 'venue', 'reference', 'confirmation', 'mailRecipient', 'appControl'];
const TRAVEL_ROLES: RoleKind[] = ['departure', 'vehicle', 'from'];
const MIN_STUB_LINE_COUNT = 2;
const MAX_LINE_COUNT = 80;
/** The event's date and the purchase date. */
const MAX_DATE_LINE_COUNT = 2;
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
function isInColumn(line: PageLine, dateLine: PageLine): boolean {
  const center = getCenterX(dateLine);
  const isAligned =
    (line.left < center && line.right > center) || Math.abs(line.left - dateLine.left) < line.textHeight;
  return isAligned && !line.isRotated;
}

function isWordFragment({ tokens, isRotated }: PageLine): boolean {
  return (
    !isRotated &&
    tokens.every(({ kind, text }) => kind !== 'number' || /^\d{1,4}$/.test(text)) &&
    !TICKET_CONDITIONS.occursIn(tokens)
  );
}

/** A ticket printer's spaces are so wide that OCR returns the words of a name as separate lines. */
function joinWideWords(page: Page): PageLine[] {
  return page.rows.flatMap((row) => {
    const fragments = row.filter(isWordFragment);
    const names = groupColumns(fragments, MAX_SPACE_WIDTH * Math.max(0, ...fragments.map(estimateFontSize))).map(
      (words) =>
        words.length > 1
          ? joinLines(
              page,
              row.filter((line) => words.includes(line)),
            )
          : words,
    );
    return row.filter((line) => !fragments.includes(line)).concat(...names);
  });
}

export function listColumnLines(page: Page, dateLine: PageLine): PageLine[] {
  return joinWideWords(page).filter((line) => isInColumn(line, dateLine));
}
