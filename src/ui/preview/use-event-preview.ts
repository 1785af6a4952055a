import { useEffect, useMemo, useState } from 'react';

import type { EventDraft } from '../../domain/event-draft';
import type { DraftField } from '../../domain/field-evidence';
import type { SourceSpan } from '../../domain/source-document';
import { useSettingsQuery } from '../state/queries';
import { useServices } from '../state/services-context';

/** Bounds the extraction time of one preview. */
export const MAX_PREVIEW_TEXT_LENGTH = 5000;
/** A longer text is extracted only after a pause in typing. */
const MAX_IMMEDIATE_TEXT_LENGTH = 1000;
const DEBOUNCE_MILLISECONDS = 500;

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
  const [previewedText, setPreviewedText] = useState('');
  const delayMilliseconds = text.length > MAX_IMMEDIATE_TEXT_LENGTH ? DEBOUNCE_MILLISECONDS : 0;
  useEffect(() => {
    const timer = setTimeout(
      () => setPreviewedText(text.length > MAX_PREVIEW_TEXT_LENGTH ? '' : text),
      delayMilliseconds,
    );
    return () => clearTimeout(timer);
  }, [text, delayMilliseconds]);

  const drafts = useMemo(() => {
    const result = settings && previewedText !== '' ? preview.previewEvents(source, previewedText, settings) : null;
    return result?.status === 'extracted' ? result.drafts : [];
  }, [preview, source, previewedText, settings]);
  // During the delay, the offsets of the spans do not match `text`.
  if (delayMilliseconds > 0 && previewedText !== text) return { drafts, spans: [] };
  const spans = drafts.flatMap(({ evidence }) => HIGHLIGHTED_FIELDS.flatMap((field) => evidence[field].spans));
  return { drafts, spans };
}
