import type { EventDraft } from '../../domain/event-draft';

export interface ExportService {
  /** Opens the share sheet with one iCalendar file that holds `drafts`. Rejects when sharing fails. */
  shareEvents: (drafts: EventDraft[]) => Promise<void>;
}
