import { listDocumentDates } from './document-dates';
import { listMainLines } from './main-lines';
import { readEmail } from './read-email';
import { removeSlotPicker } from './slot-picker';
import type { PageLine } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import type { ExtractionContext } from '../../types';
import { type LabelledField, readLabelledFields } from '../screen/labelled-fields';
import type { RoleKind } from '../screen/line-roles';
import { countRole, getRole, hasAnyRole, type Screen } from '../screen/screen';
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

const APP_PAGE_ROLES: RoleKind[] = [
  'confirmation',
  'confirmedTitle',
  'appControl',
  'asideHeading',
  'navigation',
  'composer',
  'heading',
  'openingStatus',
  'reference',
  'transactionDate',
  'seat',
  'checkOut',
  'end',
];

export function readContent(screen: Screen, reference: Reference): Content {
  const email = readEmail(screen, reference);
  const mainLines = listMainLines(screen, email?.bodyLines ?? removeSlotPicker(screen));
  const documentDates = listDocumentDates(screen, mainLines, reference);
  const lines = documentDates.length > 0 ? mainLines.filter((line) => !documentDates.includes(line)) : mainLines;
  if (email?.subject && hasDay(email.subject) && !lines.some(hasDay)) lines.unshift(email.subject);
  const sentDay = email?.sentDay ?? (documentDates[0] ? resolveSentDay(documentDates[0].spans, reference) : null);
  return {
    screen,
    lines,
    fields: readLabelledFields(screen, lines),
    isCancelled:
      countRole(screen, 'cancellation') > 0 &&
      screen.page.rows.some((row) => row.length === 1 && getRole(screen, row[0]) === 'cancellation'),
    isAppPage: email !== null || hasAnyRole(screen, APP_PAGE_ROLES),
    isEmail: email !== null,
    subject: email?.subject ?? null,
    sentDay,
    context: sentDay === null ? reference.context : createSentContext(sentDay, reference),
  };
}
