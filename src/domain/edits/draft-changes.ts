import type { DraftFlags } from '../draft-flags';
import { applyUnsavedEdits, getEventContent, type EventContent, type EventDraft } from '../event-draft';
import { getStartDate } from '../event-timing';
import type { DraftField } from '../field-evidence';
import { alignStartToRecurrence, moveRecurrence } from '../recurrence-alignment';

const TIMING_PROPERTIES = ['allDay', 'start', 'end'];

/** Serializes a scalar or a `Recurrence` independently of its property order. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, typeof value === 'object' && value !== null ? Object.keys(value).sort() : null);
}

/**
 * Returns the content properties of `edited` that differ from `base`, or `null` when there are none.
 * `allDay`, `start` and `end` depend on each other, so the result has all three or none.
 */
export function diffEventContent(base: EventContent, edited: EventContent): Partial<EventContent> | null {
  const changedEntries = Object.entries(getEventContent(edited)).filter(
    ([property, value]) => serializeValue(value) !== serializeValue(base[property as keyof EventContent]),
  );
  if (changedEntries.length === 0) return null;
  const { allDay, start, end } = edited;
  const hasTimingChanged = changedEntries.some(([property]) => TIMING_PROPERTIES.includes(property));
  return { ...Object.fromEntries(changedEntries), ...(hasTimingChanged && { allDay, start, end }) };
}

/** Keeps the start of a series on its rule: an edited rule moves the start, and an edited start moves the rule. */
function applyContentChanges(content: EventContent, changes: Partial<EventContent>): EventContent {
  const edited = { ...getEventContent(content), ...changes };
  if (edited.recurrence === null) return edited;
  if ('recurrence' in changes) return alignStartToRecurrence(edited);
  if (edited.start === content.start) return edited;
  const previousDate = getStartDate(content, content.timeZone);
  return {
    ...edited,
    recurrence: moveRecurrence(edited.recurrence, previousDate, getStartDate(edited, edited.timeZone)),
  };
}

/** Sets the confidence and the reason of `field` to those in `flags`. Without `flags`, the field becomes certain. */
function setFieldFlag(draft: EventDraft, field: DraftField, flags?: DraftFlags): EventDraft {
  const confidence = flags?.confidence[field] ?? 1;
  if (draft.confidence[field] === confidence) return draft;
  const reason = flags?.evidence[field].reason ?? null;
  return {
    ...draft,
    confidence: { ...draft.confidence, [field]: confidence },
    evidence: { ...draft.evidence, [field]: { ...draft.evidence[field], reason } },
  };
}

/**
 * Returns `draft` after a user's edit. A saved event keeps its synchronized values and collects `unsavedEdits`.
 * Each field in `changes` loses its low-confidence flag, even when its value is unchanged. An undo passes
 * `restoredFlags`, from which each such field takes its flag instead.
 */
export function applyDraftChanges(
  draft: EventDraft,
  changes: Partial<EventContent>,
  restoredFlags?: DraftFlags,
): EventDraft {
  const editedFields = (Object.keys(draft.confidence) as DraftField[]).filter((field) => field in changes);
  const flaggedDraft = editedFields.reduce((result, field) => setFieldFlag(result, field, restoredFlags), draft);
  const editedContent = applyContentChanges(applyUnsavedEdits(draft), changes);
  return draft.status === 'saved'
    ? { ...flaggedDraft, unsavedEdits: diffEventContent(draft, editedContent) }
    : { ...flaggedDraft, ...editedContent };
}
