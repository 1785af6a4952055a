import type { EventContent, EventDraft } from '../../../domain/event-draft';
import type { LocalTime } from '../../../domain/time';

/** An edit of one draft, generalized to the drafts that have the same extraction error. */
export type Correction = (
  | { kind: 'text' | 'duration' }
  | { kind: 'year'; year: string }
  | { kind: 'time'; time: LocalTime }
  | { kind: 'meridiem'; meridiem: 'am' | 'pm' }
) & {
  /** Returns `null` when the correction does not apply to `draft`. */
  getChanges: (draft: EventDraft) => Partial<EventContent> | null;
};
