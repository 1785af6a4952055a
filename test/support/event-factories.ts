import type { EventDraft } from '../../src/domain/event-draft';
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
