import type { LabelKind } from './line-roles';
import { countRole, type Screen } from './screen';
import { sliceTokens } from './slice-tokens';
import { isNextLine } from './text-blocks';
import { hasDay } from './timestamps';
import { isClockSpan, listFieldSpans } from '../../annotation/field-spans';
import { getLineSpan } from '../../annotation/line-text';
import type { TextValue } from '../../assemble-event';
import { isTemporalSpan, type Span } from '../../grammar/span';
import { joinValues } from '../../join-values';
import { isSameRow } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { BOOKING_DATE_LABELS } from '../../locales/en/screenshot/booking-words';

export interface LabelledField {
  kind: LabelKind;
  /** The lines of the value, without the label. */
  values: PageLine[];
  /** The lines of the screen that the field occupies, the label first. */
  lines: PageLine[];
}

/** Multiple of the text height. */
const MAX_LABEL_GAP = 1.6;
/** "Notes", "Tickets" and "Calendar" are also the titles of screens. */
const MAX_DETAIL_LABEL_GAP = 0.9;
const MAX_VALUE_LINE_COUNT = 3;

const TIMING_LABELS: LabelKind[] = ['start', 'end', 'checkIn', 'checkOut', 'departure', 'arrival'];
const OTHER_TIMING_LABELS: LabelKind[] = ['admission', 'transactionDate', 'duration', 'timeZone', 'sent'];
/** Their value is a location or a timing. */
const ENDPOINT_LABELS: LabelKind[] = ['departure', 'arrival', 'from', 'to'];
const NOTE_LABELS: LabelKind[] = ['seat', 'reference', 'provider', 'detail'];

/** Only a label that announces a date or time takes one, so "Guests" does not take the date line below it. */
function acceptsValue({ roles }: Screen, kind: LabelKind, line: PageLine | undefined): line is PageLine {
  const role = line && roles.get(line.lineIndex);
  if (line === undefined || role?.isLabel || role?.kind === 'appControl') return false;
  if (ENDPOINT_LABELS.includes(kind)) return true;
  if (!TIMING_LABELS.includes(kind) && !OTHER_TIMING_LABELS.includes(kind))
    return !listFieldSpans(line).some(isTemporalSpan);
  return line.spans.some((span) => isTemporalSpan(span) || (span.isLatent && span.startIndex === 0));
}

/** A card or a table's header puts each label above its value, which shows in a label directly before "Time". */
function hasStackedFields({ roles }: Screen, lines: readonly PageLine[]): boolean {
  return lines.some((line, index) => {
    if (index === 0 || line.spans.length > 0 || roles.get(line.lineIndex)?.kind !== 'start') return false;
    const previous = lines[index - 1] as PageLine;
    const role = roles.get(previous.lineIndex);
    return role?.isLabel && role.endIndex === previous.tokens.length && isSameRow(previous, line);
  });
}

/** The value is beside its label in a table, and below it on a card. */
function findValueLine(
  screen: Screen,
  lines: readonly PageLine[],
  index: number,
  kind: LabelKind,
  isStacked: boolean,
): PageLine | null {
  const label = lines[index] as PageLine;
  const next = lines[index + 1];
  if (!isStacked && acceptsValue(screen, kind, next) && isSameRow(label, next)) {
    // A table centers its label beside a venue and its address.
    const above = kind === 'venue' && index > 0 ? lines[index - 1] : undefined;
    const isFirst = above && above.bottom > label.top && isNextLine(above, next, screen.page);
    return isFirst && acceptsValue(screen, kind, above) ? above : next;
  }
  const below = findLineBelow(lines, index);
  const maxGap = kind === 'detail' ? MAX_DETAIL_LABEL_GAP : MAX_LABEL_GAP;
  if (!below || getLineGap(label, below) > maxGap) return null;
  // A rental prints the location between "Pick-up" and its date.
  const skipsLine = (kind === 'checkIn' || kind === 'checkOut') && below.spans.length === 0;
  const value = skipsLine ? findLineBelow(lines, lines.indexOf(below, index)) : below;
  return acceptsValue(screen, kind, value) ? value : null;
}

function listContinuations(screen: Screen, lines: readonly PageLine[], index: number, kind: LabelKind): PageLine[] {
  const continuations: PageLine[] = [];
  for (let upperIndex = index; continuations.length < MAX_VALUE_LINE_COUNT - 1;) {
    const upper = lines[upperIndex] as PageLine;
    const lower = findLineBelow(lines, upperIndex);
    if (!acceptsValue(screen, kind, lower) || !isNextLine(upper, lower, screen.page)) break;
    upperIndex = lines.indexOf(lower, upperIndex);
    const previous = lines[upperIndex - 1] as PageLine;
    if (isSameRow(previous, lower) && screen.roles.get(previous.lineIndex)?.isLabel) break;
    continuations.push(lower);
  }
  return continuations;
}

/** "From" and "To" with timings are an event's bounds. So are an arrival and a later departure. */
function markEndpoints(fields: readonly LabelledField[]): void {
  const [first, second] = fields.filter(
    ({ kind, values }) => ENDPOINT_LABELS.includes(kind) && listSpans(values).some(isTemporalSpan),
  );
  if (!first || !second) return;
  if ((first.kind === 'from' && second.kind === 'to') || (first.kind === 'arrival' && second.kind === 'departure')) {
    first.kind = 'start';
    second.kind = 'end';
  }
}

/** "Booking date" is the event's, unless another field states its day. */
function markBookingDate(fields: readonly LabelledField[]): void {
  const dayFields = fields.filter(({ kind, values }) => TIMING_LABELS.includes(kind) && values.some(hasDay));
  const field = dayFields.find(({ lines }) => BOOKING_DATE_LABELS.occursIn((lines[0] as PageLine).tokens));
  if (field && dayFields.length > 1) field.kind = 'transactionDate';
}

/** A garage lists the drop-off first. A check-in time with no check-out precedes the start that another field states. */
function markCheckIn(fields: readonly LabelledField[]): void {
  const checkIn = findField(fields, 'checkIn');
  const checkOut = checkIn && findField(fields, 'checkOut');
  if (checkOut && fields.indexOf(checkOut) < fields.indexOf(checkIn)) [checkOut.kind, checkIn.kind] = ['start', 'end'];
  if (!checkIn || checkOut || checkIn.values.some(hasDay)) return;
  if (listLabelledSpans(fields, 'start', 'departure').some(isClockSpan)) checkIn.kind = 'admission';
}

/** Pairs each label among `lines` with its value. */
export function readLabelledFields(screen: Screen, lines: readonly PageLine[]): LabelledField[] {
  const fields: LabelledField[] = [];
  const isStacked = countRole(screen, 'start') > 0 && hasStackedFields(screen, lines);
  lines.forEach((label, index) => {
    const role = screen.roles.get(label.lineIndex);
    if (!role?.isLabel) return;
    const { kind } = role;
    const isInline = role.endIndex < label.tokens.length;
    const valueLine = isInline
      ? label
      : findValueLine(screen, lines, index, kind, isStacked && (kind === 'title' || kind === 'venue'));
    if (valueLine === null) return;
    const isMultiline = kind === 'title' || kind === 'venue' || TIMING_LABELS.includes(kind);
    const rest = isMultiline
      ? listContinuations(screen, lines, lines.indexOf(valueLine, Math.max(0, index - 1)), kind)
      : [];
    const thirdCell = lines[index + 2];
    const hasTimeCell =
      valueLine === lines[index + 1] && TIMING_LABELS.includes(kind) && acceptsValue(screen, kind, thirdCell);
    if (hasTimeCell && isSameRow(label, thirdCell)) rest.unshift(thirdCell);
    if (isInline) fields.push({ kind, values: [sliceTokens(label, role.endIndex), ...rest], lines: [label, ...rest] });
    else fields.push({ kind, values: [valueLine, ...rest], lines: [label, valueLine, ...rest] });
  });
  if (fields.length < 2) return fields;
  markEndpoints(fields);
  markBookingDate(fields);
  markCheckIn(fields);
  return fields;
}

export function findField(fields: readonly LabelledField[], kind: LabelKind): LabelledField | undefined {
  for (const field of fields) if (field.kind === kind) return field;
  return undefined;
}

/** Returns `lines` without the labels and values of the `fields` that satisfy `isRemoved`. */
export function removeFields<Line extends PageLine>(
  lines: Line[],
  fields: readonly LabelledField[],
  isRemoved: (field: LabelledField) => boolean,
): Line[] {
  const lineIndexes = new Set<number>();
  for (const field of fields) if (isRemoved(field)) for (const { lineIndex } of field.lines) lineIndexes.add(lineIndex);
  return lineIndexes.size > 0 ? lines.filter(({ lineIndex }) => !lineIndexes.has(lineIndex)) : lines;
}

export function listSpans(lines: readonly PageLine[] = []): Span[] {
  const spans: Span[] = [];
  for (const line of lines) for (const span of line.spans) spans.push(span);
  return spans;
}

/** Returns the spans in the values of the `fields` that have one of `kinds`. */
export function listLabelledSpans(fields: readonly LabelledField[], ...kinds: LabelKind[]): Span[] {
  const lines: PageLine[] = [];
  for (const { kind, values } of fields) if (kinds.includes(kind)) lines.push(...values);
  return listSpans(lines);
}

/** "Doors: 7 PM / Show: 8 PM" also states the start. */
export function isNoteField({ kind, values }: LabelledField): boolean {
  return kind === 'admission' ? listSpans(values).filter(isClockSpan).length < 2 : NOTE_LABELS.includes(kind);
}

function removeTrailingColon(text: string): string {
  return text.endsWith(':') ? text.slice(0, -1) : text;
}

/** Returns one line of notes per seat, reference or other detail: "Seat: 14C". */
export function describeNoteFields(fields: readonly LabelledField[]): TextValue | null {
  const notes = fields.filter(isNoteField).map(({ lines }) => ({
    text: lines.map(({ text }) => removeTrailingColon(text.trim())).join(': '),
    spans: lines.map(getLineSpan),
    trace: ['labelledDetail'],
  }));
  return joinValues(notes, '\n');
}
