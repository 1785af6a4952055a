import type { EventDraft } from '../../domain/event-draft';
import type { Settings } from '../../domain/settings';

type PreviewResult = { status: 'extracted'; drafts: EventDraft[] } | { status: 'text-too-long'; textLength: number };

export interface PreviewService {
  /** Returns the drafts that `text` would produce, without storing them. Runs on every keystroke. */
  previewEvents: (source: 'voice' | 'text', text: string, settings: Settings) => PreviewResult;
}
