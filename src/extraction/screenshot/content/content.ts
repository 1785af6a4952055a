import { listDocumentDates } from './document-dates';
import { readEmail } from './read-email';
import { isDaySpan, isTemporalSpan } from '../../grammar/span';
import type { PageLine } from '../../layout/page';
import type { Reference } from '../../resolution/reference';
import type { ExtractionContext } from '../../types';
import { type LabelledField, readLabelledFields } from '../screen/labelled-fields';
import type { RoleKind } from '../screen/line-roles';
import { getRole, type Screen } from '../screen/screen';
import { createSentContext, resolveSentDay } from '../screen/timestamps';
import { QUOTE_ATTRIBUTIONS } from '../../locales/en/sentence/vocabulary/line-labels';
import { getMaxWidth, groupTextBlocks, splitParagraphs } from '../screen/text-blocks';

/** What a screen other than a chat says, without the text that its app adds. */
export interface Content {
  screen: Screen;
  lines: PageLine[];
  /** `lines`, grouped where their text wraps. */
  paragraphs: PageLine[][];
  fields: LabelledField[];
  isEmail: boolean;
  subject: PageLine | null;
  /** The epoch day on which the email was sent or the post was published. */
  sentDay: number | null;
  /** Its `now` is the start of `sentDay`. */
  context: ExtractionContext;
}

const CHROME_ROLES: (RoleKind | undefined)[] = ['mailControl', 'appControl', 'socialControl', 'control', 'smallPrint'];
const MIN_NAVIGATION_CONTROL_COUNT = 2;

/** Two known controls make a row a navigation bar, whatever its other items are. */
function isNavigationBar(screen: Screen, row: readonly PageLine[]): boolean {
  if (row.length <= MIN_NAVIGATION_CONTROL_COUNT || row.some(({ spans }) => spans.some(isTemporalSpan))) return false;
  return row.filter((line) => getRole(screen, line) === 'control').length >= MIN_NAVIGATION_CONTROL_COUNT;
}

/** After the first day, a signature, a quoted message or a list of other events ends the content. */
function listMainLines(screen: Screen, lines: readonly PageLine[]): PageLine[] {
  const navigationLines = new Set(screen.page.rows.filter((row) => isNavigationBar(screen, row)).flat());
  const mainLines: PageLine[] = [];
  let hasDay = false;
  for (const line of lines) {
    const role = getRole(screen, line);
    if (hasDay && (role === 'relatedHeading' || role === 'signOff' || QUOTE_ATTRIBUTIONS.occursIn(line.tokens))) break;
    if (CHROME_ROLES.includes(role) || navigationLines.has(line)) continue;
    hasDay ||= line.spans.some(isDaySpan);
    mainLines.push(line);
  }
  return mainLines;
}

export function readContent(screen: Screen, reference: Reference): Content {
  const email = readEmail(screen, reference);
  const mainLines = listMainLines(screen, email?.bodyLines ?? screen.lines);
  const documentDates = listDocumentDates(screen, mainLines, reference);
  const lines = mainLines.filter((line) => !documentDates.includes(line));
  const sentDay = email?.sentDay ?? (documentDates[0] ? resolveSentDay(documentDates[0].spans, reference) : null);
  const maxWidth = getMaxWidth(screen.lines);
  return {
    screen,
    lines,
    paragraphs: groupTextBlocks(screen.page, lines).flatMap((block) => splitParagraphs(block, maxWidth)),
    fields: readLabelledFields(screen, lines),
    isEmail: email !== null,
    subject: email?.subject ?? null,
    sentDay,
    context: sentDay === null ? reference.context : createSentContext(sentDay, reference),
  };
}
