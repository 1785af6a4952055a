import { listDocumentDates } from './document-dates';
import { readEmail } from './read-email';
import { isTemporalSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import { QUOTE_ATTRIBUTIONS } from '../../locales/en/sentence/vocabulary/line-labels';
import type { Reference } from '../../resolution/reference';
import type { ExtractionContext } from '../../types';
import { type LabelledField, readLabelledFields } from '../screen/labelled-fields';
import type { RoleKind } from '../screen/line-roles';
import { countRole, getRole, type Screen } from '../screen/screen';
import { createSentContext, hasDay, resolveSentDay } from '../screen/timestamps';

/** What a screen other than a chat says, without the text that its app adds. */
export interface Content {
  screen: Screen;
  lines: PageLine[];
  fields: LabelledField[];
  /** A heading or a badge says so. A tab or a table cell does not count. */
  isCancelled: boolean;
  /** An app or a site has laid the text out. Otherwise the screen can show a picture of a flyer or a schedule. */
  isAppPage: boolean;
  isEmail: boolean;
  subject: PageLine | null;
  /** The epoch day on which the email was sent or the post was published. */
  sentDay: number | null;
  /** Its `now` is the start of `sentDay`. */
  context: ExtractionContext;
}

const CHROME_ROLES = new Set<RoleKind | undefined>([
  'mailControl',
  'appControl',
  'socialControl',
  'smallPrint',
  'openingStatus',
]);
const APP_PAGE_ROLES: RoleKind[] = [
  'confirmation',
  'confirmedTitle',
  'appControl',
  'relatedHeading',
  'heading',
  'openingStatus',
  'reference',
  'transactionDate',
  'seat',
  'checkOut',
  'end',
];
const MIN_NAVIGATION_CONTROL_COUNT = 2;

/** Two controls make a row a navigation bar, whatever its other items are. In a table's row, "Home" is a cell. */
function listControls(screen: Screen, row: PageLine[]): PageLine[] {
  const controls = row.filter((line) => getRole(screen, line) === 'control');
  if (controls.length === 0 || row.some((line) => line.spans.some(isTemporalSpan) || getRole(screen, line) === 'start'))
    return [];
  return controls.length >= MIN_NAVIGATION_CONTROL_COUNT ? row : controls;
}

/** After the first day, a signature, a quoted message or a list of other events ends the content. */
function listMainLines(screen: Screen, lines: readonly PageLine[]): PageLine[] {
  const controlRows = countRole(screen, 'control') > 0 ? screen.page.rows : [];
  const controls = new Set(controlRows.flatMap((row) => listControls(screen, row)));
  const mainLines: PageLine[] = [];
  let followsDay = false;
  for (const line of lines) {
    const role = getRole(screen, line);
    if (followsDay && (role === 'relatedHeading' || role === 'signOff' || QUOTE_ATTRIBUTIONS.occursIn(line.tokens)))
      break;
    if (CHROME_ROLES.has(role) || controls.has(line)) continue;
    followsDay ||= hasDay(line);
    mainLines.push(line);
  }
  return mainLines;
}

export function readContent(screen: Screen, reference: Reference): Content {
  const email = readEmail(screen, reference);
  const mainLines = listMainLines(screen, email?.bodyLines ?? screen.lines);
  const documentDates = listDocumentDates(screen, mainLines, reference);
  const excludedLines = new Set(documentDates);
  const lines = mainLines.filter((line) => !excludedLines.has(line));
  if (email?.subject && hasDay(email.subject) && !lines.some(hasDay)) lines.unshift(email.subject);
  const sentDay = email?.sentDay ?? (documentDates[0] ? resolveSentDay(documentDates[0].spans, reference) : null);
  return {
    screen,
    lines,
    fields: readLabelledFields(screen, lines),
    isCancelled: screen.page.rows.some((row) => row.length === 1 && getRole(screen, row[0]) === 'cancellation'),
    isAppPage: email !== null || APP_PAGE_ROLES.some((kind) => countRole(screen, kind) > 0),
    isEmail: email !== null,
    subject: email?.subject ?? null,
    sentDay,
    context: sentDay === null ? reference.context : createSentContext(sentDay, reference),
  };
}
