import type { ScanSource, ScanStatus } from './scan';
import type { Instant } from './time';

export const SCAN_PAGE_SIZE = 20;

/** An excerpt of a scan's text, divided around the first match of a search query. */
export interface SearchSnippet {
  before: string;
  match: string;
  after: string;
}

/** One row of the history list. */
export interface ScanSummary {
  id: string;
  source: ScanSource;
  status: ScanStatus;
  createdAt: Instant;
  thumbnailPath: string | null;
  firstEventTitle: string | null;
  eventCount: number;
  savedCount: number;
  /** Set in search results only. */
  snippet: SearchSnippet | null;
}

export interface ScanPageRequest {
  /** Literal search text. A blank value matches every scan. */
  query: string;
  /** Restricts the page to scans with status `processing`, `review` or `partial`. */
  isUnsavedOnly: boolean;
  /** `nextCursor` of the previous page, or `null` for the first page. */
  cursor: number | null;
}

/** Scans in reverse order of creation. */
export interface ScanPage {
  scans: ScanSummary[];
  nextCursor: number | null;
}
