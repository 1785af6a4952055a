import { useDeferredValue, useMemo } from 'react';

import type { EventDraft } from '../../domain/event-draft';
import type { DraftField } from '../../domain/field-evidence';
import type { SourceSpan } from '../../domain/source-document';
import { useSettingsQuery } from '../state/queries';
import { useServices } from '../state/services-context';

/** Bounds the extraction time of one keystroke. */
export const MAX_PREVIEW_TEXT_LENGTH = 5000;

const HIGHLIGHTED_FIELDS: DraftField[] = ['start', 'end', 'locationName', 'address', 'recurrence', 'reminderMinutes'];

interface EventPreview {
  drafts: EventDraft[];
  /** The recognized phrases. */
  spans: SourceSpan[];
}

/** The preview is empty for a `text` longer than `MAX_PREVIEW_TEXT_LENGTH`. */
export function useEventPreview(source: 'voice' | 'text', text: string): EventPreview {
  const { preview } = useServices();
  const { data: settings } = useSettingsQuery();
  const deferredText = useDeferredValue(text.length > MAX_PREVIEW_TEXT_LENGTH ? '' : text);
  return useMemo(() => {
    const result = settings && deferredText !== '' ? preview.previewEvents(source, deferredText, settings) : null;
    const drafts = result?.status === 'extracted' ? result.drafts : [];
    const spans = drafts.flatMap(({ evidence }) => HIGHLIGHTED_FIELDS.flatMap((field) => evidence[field].spans));
    return { drafts, spans };
  }, [preview, source, deferredText, settings]);
}
