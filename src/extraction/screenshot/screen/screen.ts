import { findInheritedRole, findLineRole, type LineRole, type RoleKind } from './line-roles';
import { findNavigationBar } from './navigation-bar';
import { removeStatusBar } from './status-bar';
import { hasDay } from './timestamps';
import { isHeading, isLargeType } from './type-size';
import { getCenterX } from '../../layout/geometry';
import type { Page, PageLine } from '../../layout/page';
import { CONDITIONS } from '../../locales/en/screenshot/conversation-phrases';
import type { ExtractionContext } from '../../types';

export interface Screen {
  page: Page;
  /** The lines outside the status bar, in reading order. */
  lines: PageLine[];
  hasStatusBar: boolean;
  /** When `false`, the page is a screenshot only if it has the layout of a chat. */
  isConfirmed: boolean;
  hasChatEvidence: boolean;
  /** Keyed by `lineIndex`. */
  roles: Map<number, LineRole>;
  roleCounts: Map<RoleKind, number>;
}

/** Evidence per line that a page is a screenshot or a ticket. Roles that flyers and schedules share weigh least. */
const EVIDENCE_WEIGHTS: Partial<Record<RoleKind, number>> = {
  confirmation: 3,
  cancellation: 3,
  mailRecipient: 3,
  asideHeading: 2.5,
  navigation: 2,
  composer: 2,
  ticketTerm: 2,
  end: 2,
  confirmedTitle: 1.5,
  mailControl: 1.5,
  appControl: 1.5,
  transactionDate: 1.5,
  checkIn: 1.5,
  checkOut: 1.5,
  departure: 1.5,
  from: 1.5,
  subject: 1.5,
  timestamp: 1.5,
  admissionTerm: 1,
  arrival: 1,
  reference: 1,
  seat: 1,
  to: 1,
  sent: 1,
  socialControl: 1,
  nonEventHeading: 1,
  signOff: 1,
  heading: 1,
  courtesy: 1,
  smallPrint: 1,
  vehicle: 0.5,
  control: 0.5,
  start: 0.5,
  organizer: 0.5,
  venue: 0.5,
};

/** This evidence only warrants an analysis of the layout, which decides whether the page is a chat. */
const CHAT_EVIDENCE_WEIGHTS: Partial<Record<RoleKind, number>> = {
  composer: 3,
  receipt: 3,
  timestamp: 3,
  relativeDay: 1.5,
  reply: 1.5,
  question: 1.5,
  presence: 1,
};

const MIN_EVIDENCE = 3;
const NAVIGATION_ROLE: LineRole = { kind: 'navigation', endIndex: 0, isLabel: false };

/** "Upcoming Events" above every date, and not over a right sidebar, heads the page's own list. */
function headsPage(line: PageLine, { lines, bounds }: Page): boolean {
  return line.left < getCenterX(bounds) && lines.indexOf(line) < lines.findIndex(hasDay);
}

/** A title can consist of a label's or a control's words, and a flyer can say "Event cancelled if it rains". */
function isFalseMatch({ kind, isLabel }: LineRole, line: PageLine, page: Page): boolean {
  // "History" is also a cell of a timetable, and "Discussion" an item of an agenda.
  if (kind === 'asideHeading') return (line.tokens.length === 1 && !isLargeType(line, page)) || headsPage(line, page);
  if (kind === 'cancellation') return CONDITIONS.occursIn(line.tokens);
  return (isLabel || kind === 'control' || kind === 'navigation' || kind === 'smallPrint') && isHeading(line, page);
}

/** Returns `null` when `page` shows too little of a phone's, an app's or a ticket's fixed text. */
export function readScreen(page: Page, context: ExtractionContext): Screen | null {
  const roles = new Map<number, LineRole>();
  const roleCounts = new Map<RoleKind, number>();
  let evidence = 0;
  let chatEvidence = 0;
  let controlText = '';
  let upperRole: LineRole | null = null;
  for (let index = 0, line = page.lines[0]; line; line = page.lines[++index]) {
    const inheritedRole: LineRole | null =
      upperRole && findInheritedRole(line, page.lines[index - 1] as PageLine, upperRole, page);
    const role = (upperRole = inheritedRole ?? findLineRole(line, page.lines[index + 1], page));
    if (role === null || isFalseMatch(role, line, page)) continue;
    roles.set(line.lineIndex, role);
    if (inheritedRole) continue;
    roleCounts.set(role.kind, (roleCounts.get(role.kind) ?? 0) + 1);
    // A table repeats "Home" or "Register" down a column.
    if (role.kind === 'control' && line.text === controlText) continue;
    if (role.kind === 'control') controlText = line.text;
    evidence += EVIDENCE_WEIGHTS[role.kind] ?? 0;
    chatEvidence += CHAT_EVIDENCE_WEIGHTS[role.kind] ?? 0;
  }
  const lines = removeStatusBar(page, context);
  const hasStatusBar = lines.length < page.lines.length;
  const navigationBar = findNavigationBar(page);
  const isConfirmed = hasStatusBar || navigationBar !== null || evidence >= MIN_EVIDENCE;
  if (!isConfirmed && chatEvidence < MIN_EVIDENCE) return null;
  for (const { lineIndex } of navigationBar ?? []) roles.set(lineIndex, NAVIGATION_ROLE);
  if (navigationBar) roleCounts.set('navigation', navigationBar.length);
  return { page, lines, hasStatusBar, isConfirmed, hasChatEvidence: chatEvidence > 0, roles, roleCounts };
}

export function getRole({ roles }: Screen, line: PageLine | undefined): RoleKind | undefined {
  return line && roles.get(line.lineIndex)?.kind;
}

export function hasAnyRole({ roleCounts }: Screen, kinds: readonly RoleKind[]): boolean {
  for (const kind of kinds) if (roleCounts.has(kind)) return true;
  return false;
}

export function countRole({ roleCounts }: Screen, kind: RoleKind): number {
  return roleCounts.get(kind) ?? 0;
}
