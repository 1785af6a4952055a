import type { LocalTime } from '../../../domain/edits/timing-edits';
import type { EventContent, EventDraft } from '../../../domain/event-draft';

/** An edit of one draft, generalized to the drafts that have the same mistake. */
export type Correction = (
  | { kind: 'text' | 'duration' }
  | { kind: 'year'; year: string }
  | { kind: 'time'; time: LocalTime }
  | { kind: 'meridiem'; meridiem: 'am' | 'pm' }
) & {
  /** Returns `null` when the correction does not apply to `draft`. */
  getChanges: (draft: EventDraft) => Partial<EventContent> | null;
};
