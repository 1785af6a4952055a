import { DateTime, IANAZone } from 'luxon';

import { MAX_TEXT_LENGTH } from '../src/domain/limits';
import { formatRecurrenceRule } from '../src/domain/recurrence';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { listDocumentLines, type SourceDocument } from '../src/domain/source-document';
import { extractEvents } from '../src/extraction/extract-events';
import type { ExtractedEvent, ExtractedField, ExtractionContext } from '../src/extraction/types';

type ExtractionRequest = SourceDocument & Omit<ExtractionContext, 'defaultDurationMinutes'>;

interface ExtractionResponse {
  events: object[];
  error?: string;
}

function parseRequest(line: string): ExtractionRequest {
  const request = JSON.parse(line.trim()) as ExtractionRequest | null;
  if (request === null || !['voice', 'text', 'photo'].includes(request.source))
    throw new TypeError('source must be "voice", "text" or "photo"');
  if (request.source === 'photo' && !Array.isArray(request.blocks)) throw new TypeError('blocks must be an array');
  if (request.source !== 'photo' && typeof request.text !== 'string') throw new TypeError('text must be a string');
  if (!DateTime.fromFormat(String(request.now), "yyyy-MM-dd'T'HH:mm", { zone: 'utc' }).isValid) {
    throw new TypeError(`now must have the format YYYY-MM-DDTHH:mm, received ${request.now}`);
  }
  if (!IANAZone.create(String(request.timeZone)).isValid)
    throw new TypeError(`timeZone must be an IANA zone, received ${request.timeZone}`);
  if (typeof request.locale !== 'string') throw new TypeError('locale must be a BCP 47 tag');
  return request;
}

function mapFields(event: ExtractedEvent, convertField: (field: ExtractedField<unknown>) => unknown): object {
  return Object.fromEntries(Object.entries(event.fields).map(([name, field]) => [name, convertField(field)]));
}

function formatTrace(event: ExtractedEvent, document: SourceDocument): object {
  const lines = listDocumentLines(document);
  return mapFields(event, ({ trace, spans, reason, alternatives }) => ({
    rules: trace,
    sourceText: spans.map(({ lineIndex, start, end }) => lines[lineIndex]?.text.slice(start, end)),
    reason: reason?.code,
    alternatives,
  }));
}

function formatEvent(event: ExtractedEvent): object {
  const { title, start, end, locationName, address, notes, recurrence, reminderMinutes, personName } = event;
  return {
    title,
    titleAlternatives: event.fields.title.alternatives,
    start,
    end,
    locationName,
    address,
    recurrence: recurrence && formatRecurrenceRule(recurrence),
    notes,
    reminderMinutes,
    personName: personName ?? undefined,
    confidence: mapFields(event, (field) => field.confidence),
  };
}

/** Returns the response to the JSON request in `line`. A malformed or oversized request yields an `error`. */
export function answerRequest(line: string, includesTrace: boolean): ExtractionResponse {
  let request: ExtractionRequest;
  try {
    request = parseRequest(line);
  } catch (error) {
    return { events: [], error: `Invalid request: ${(error as Error).message}` };
  }
  const { now, timeZone, locale } = request;
  const result = extractEvents(request, {
    now,
    timeZone,
    locale,
    defaultDurationMinutes: DEFAULT_SETTINGS.defaultDurationMinutes,
  });
  if (result.status === 'text-too-long') {
    return { events: [], error: `Text length ${result.textLength} exceeds the limit of ${MAX_TEXT_LENGTH} characters` };
  }
  return {
    events: result.events.map((event) => ({
      ...formatEvent(event),
      trace: includesTrace ? formatTrace(event, request) : undefined,
    })),
  };
}
