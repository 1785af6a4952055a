import type { EventDraft } from '../../src/domain/event-draft';
import { convertToEventTiming } from '../../src/domain/event-timing';
import type { DraftEvidence, DraftField } from '../../src/domain/field-evidence';
import type { Scan } from '../../src/domain/scan';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createBlankDraft } from '../../src/services/drafts/draft-factory';

const CURRENT_TIME = '2027-03-03T15:00:00.000Z';
const TIME_ZONE = 'America/New_York';

export function createTestScan(overrides: Partial<Scan> = {}): Scan {
  return {
    id: 'scan',
    source: 'text',
    status: 'review',
    createdAt: CURRENT_TIME,
    timeZone: TIME_ZONE,
    referenceTime: '2027-03-03T10:00',
    imagePath: null,
    thumbnailPath: null,
    imageSize: null,
    blocks: [],
    transcript: null,
    rawText: '',
    ...overrides,
  };
}

/** Defaults to Wednesday 3 March 2027, 11:00 to 12:00 in New York. */
export function createTestDraft(overrides: Partial<EventDraft> = {}): EventDraft {
  const origin = { id: 'draft', scanId: 'scan', timeZone: TIME_ZONE };
  return { ...createBlankDraft(origin, CURRENT_TIME, DEFAULT_SETTINGS), title: 'Dentist', ...overrides };
}

/** Returns draft overrides with the given evidence. A field with a reason gets a low confidence. */
export function createEvidence(overrides: { [Field in DraftField]?: Partial<DraftEvidence[Field]> }) {
  const { evidence, confidence } = createTestDraft();
  for (const field of Object.keys(overrides) as DraftField[]) {
    Object.assign(evidence, { [field]: { ...evidence[field], ...overrides[field] } });
    confidence[field] = overrides[field]?.reason ? 0.5 : 0.9;
  }
  return { evidence, confidence };
}

/** Arguments are wall-clock values in the fake clock's zone. Dates without a time make an all-day timing. */
export function createTiming(start: string, end: string) {
  return convertToEventTiming({ allDay: !start.includes('T'), start, end }, 'America/New_York');
}

/** Wednesday 10 March 2027, 15:00 to 16:00 in New York: one week after the fake clock's default time. */
export const DEFAULT_TIMING = { allDay: false, start: '2027-03-10T20:00:00.000Z', end: '2027-03-10T21:00:00.000Z' };

/** Returns `DEFAULT_TIMING`, `hourCount` hours later. */
export function shiftDefaultTiming(hourCount: number) {
  const shiftInstant = (instant: string) => new Date(Date.parse(instant) + hourCount * 3_600_000).toISOString();
  return { allDay: false, start: shiftInstant(DEFAULT_TIMING.start), end: shiftInstant(DEFAULT_TIMING.end) };
}
