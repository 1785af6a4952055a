import type { SimulatedPhone } from './simulated-phone';
import { applyUnsavedEdits, type EventDraft } from '../../src/domain/event-draft';
import type { CalendarEntry } from '../../src/ports/calendar';
import { getDraft } from '../../src/storage/draft-repository';

type DraftValues = Partial<EventDraft>;

/** What the user may expect from the actions so far. An interrupted action leaves several values acceptable. */
export interface ExpectationModel {
  /** Makes `values` the only acceptable values of their fields. */
  requireValues: (draftId: string, values: DraftValues) => void;
  /** Makes `values` acceptable too. A field without a required value accepts any. */
  allowValues: (draftId: string, values: DraftValues) => void;
  allowAnyValue: (draftId: string, field: keyof EventDraft) => void;
  /** Drafts with an entry that the user has removed or separately edited in the calendar app. */
  exceptionDraftIds: Set<string>;
  /** Drafts for which an interrupted deletion may still complete. */
  deletableDraftIds: Set<string>;
  /** Copies of the entries that this app did not create. */
  foreignEntries: CalendarEntry[];
  /** Entries that the user has removed in the calendar app and can restore there. */
  removedEntries: CalendarEntry[];
  checkExpectations: (phone: SimulatedPhone) => Promise<void>;
}

const omitId = (entry: CalendarEntry) => ({ ...entry, id: undefined });

export function createExpectationModel(): ExpectationModel {
  const acceptableValues: Record<string, Record<string, unknown[]>> = {};
  const model: ExpectationModel = {
    exceptionDraftIds: new Set(),
    deletableDraftIds: new Set(),
    foreignEntries: [],
    removedEntries: [],
    requireValues(draftId, values) {
      for (const [field, value] of Object.entries(values)) (acceptableValues[draftId] ??= {})[field] = [value];
    },
    allowValues(draftId, values) {
      for (const [field, value] of Object.entries(values)) acceptableValues[draftId]?.[field]?.push(value);
    },
    allowAnyValue: (draftId, field) => delete acceptableValues[draftId]?.[field],
    async checkExpectations({ device }) {
      const unmarkedEntries = device.calendar.state.entries.filter(({ marker }) => marker === null);
      expect(unmarkedEntries.map(omitId)).toEqual(model.foreignEntries.map(omitId));

      for (const [draftId, fields] of Object.entries(acceptableValues)) {
        const draft = await getDraft(device.database, draftId);
        const isDeleted = draft === null || draft.status === 'deleted';
        if (isDeleted && model.deletableDraftIds.has(draftId)) continue;
        for (const [field, value] of Object.entries(isDeleted ? { status: 'deleted' } : applyUnsavedEdits(draft))) {
          if (fields[field] === undefined) continue;
          if (!fields[field].includes(value)) {
            throw new Error(`Violated "no committed change is lost": ${field} is ${value}, expected ${fields[field]}`);
          }
          fields[field] = [value];
        }
        model.deletableDraftIds.delete(draftId);
      }
    },
  };
  return model;
}
