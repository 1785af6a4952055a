import type { LabelKind } from './line-roles';
import type { Screen } from './screen';
import { getLineSpan, joinValues } from './text-values';
import type { TextValue } from '../../assemble-event';
import { getLineGap } from '../../flyer/flyer';
import { isTemporalSpan } from '../../grammar/span';
import { getAlignmentOffset } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { sliceLine } from '../../layout/join-lines';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';

export interface LabelledField {
  kind: LabelKind;
  /** The lines of the value, without the label. */
  values: PageLine[];
  /** The lines of the screen that the field occupies, the label first. */
  lines: PageLine[];
}

/** Multiples of the text height. */
const MAX_LABEL_GAP = 1.3;
const MAX_VALUE_LINE_GAP = 0.5;
const MAX_VALUE_LINE_COUNT = 3;

const TIMING_LABELS: LabelKind[] = ['start', 'end', 'checkIn', 'checkOut', 'departure', 'arrival'];
const OTHER_TIMING_LABELS: LabelKind[] = ['admission', 'transactionDate', 'duration', 'timeZone', 'sent'];
const NOTE_LABELS: LabelKind[] = ['admission', 'seat', 'reference', 'detail'];

/** A date belongs only to a label that announces one, so "Guests" does not take the date line below it. */
function acceptsValue({ roles }: Screen, kind: LabelKind, line: PageLine | undefined): line is PageLine {
  if (line === undefined || roles.get(line)?.isLabel || roles.get(line)?.kind === 'appControl') return false;
  return TIMING_LABELS.includes(kind) || OTHER_TIMING_LABELS.includes(kind) || !line.spans.some(isTemporalSpan);
}

/** The value is beside its label in a table, and below it on a card. */
function findValueLine(screen: Screen, lines: readonly PageLine[], index: number, kind: LabelKind): PageLine | null {
  const label = lines[index] as PageLine;
  const next = lines[index + 1];
  if (acceptsValue(screen, kind, next) && isSameRow(label, next)) return next;
  const below = findLineBelow(lines, index);
  return acceptsValue(screen, kind, below) && getLineGap(label, below) <= MAX_LABEL_GAP ? below : null;
}

function listContinuations(screen: Screen, lines: readonly PageLine[], index: number, kind: LabelKind): PageLine[] {
  const continuations: PageLine[] = [];
  for (let upperIndex = index; continuations.length < MAX_VALUE_LINE_COUNT - 1;) {
    const upper = lines[upperIndex] as PageLine;
    const lower = findLineBelow(lines, upperIndex);
    if (!acceptsValue(screen, kind, lower) || getLineGap(upper, lower) > MAX_VALUE_LINE_GAP) break;
    if (getAlignmentOffset(upper, lower) > upper.textHeight) break;
    continuations.push(lower);
    upperIndex = lines.indexOf(lower, upperIndex);
  }
  return continuations;
}

/** Pairs each label among `lines` with its value. */
export function readLabelledFields(screen: Screen, lines: readonly PageLine[]): LabelledField[] {
  const fields: LabelledField[] = [];
  lines.forEach((label, index) => {
    const role = screen.roles.get(label);
    if (!role?.isLabel) return;
    const { kind } = role;
    const inlineStart = label.tokens[role.endIndex]?.start;
    const valueLine = inlineStart === undefined ? findValueLine(screen, lines, index, kind) : label;
    if (valueLine === null) return;
    const isMultiline = kind === 'title' || kind === 'venue' || TIMING_LABELS.includes(kind);
    const rest = isMultiline ? listContinuations(screen, lines, lines.indexOf(valueLine, index), kind) : [];
    if (inlineStart === undefined) {
      fields.push({ kind, values: [valueLine, ...rest], lines: [label, valueLine, ...rest] });
    } else {
      const value = sliceLine(screen.page, label, inlineStart, label.text.length);
      fields.push({ kind, values: [value, ...rest], lines: [label, ...rest] });
    }
  });
  return fields;
}

export function findField(fields: readonly LabelledField[], kind: LabelKind): LabelledField | undefined {
  return fields.find((field) => field.kind === kind);
}

export function isNoteField({ kind }: LabelledField): boolean {
  return NOTE_LABELS.includes(kind);
}

/** Returns one line of notes per seat, reference or other detail: "Seat: 14C". */
export function describeNoteFields(fields: readonly LabelledField[]): TextValue | null {
  const notes = fields.filter(isNoteField).map(({ lines }) => ({
    text: lines.map(({ text }) => text.trim().replace(/:$/, '')).join(': '),
    spans: lines.map(getLineSpan),
    trace: ['labelledDetail'],
  }));
  return joinValues(notes, '\n');
}
