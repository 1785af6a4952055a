import type { EventDraft } from '../../domain/event-draft';
import type { Scan } from '../../domain/scan';
import type { ScanPage, ScanPageRequest } from '../../domain/scan-summary';
import type { IncomingImage } from '../../ports/image-picker';

export type ScanInput = { source: 'photo'; image: IncomingImage } | { source: 'voice' | 'text'; text: string };

/** Every status except `created` leaves no row and no file. */
export type CreateScanResult =
  | { status: 'created'; scanId: string }
  | { status: 'text-too-long'; textLength: number }
  | { status: 'image-too-large' }
  | { status: 'image-undecodable' }
  | { status: 'storage-failed' };

export type ProcessScanResult =
  /** With `draftCount` 0 the scan's status is `empty`. */
  | { status: 'processed'; draftCount: number }
  /** A roster lists several people and `Settings.rosterName` is none of them. The scan stays in `processing`. */
  | { status: 'person-required'; personNames: string[] }
  /** The scan keeps its text and has no drafts. */
  | { status: 'too-many-events'; eventCount: number }
  | { status: 'text-too-long'; textLength: number }
  /** The recognizer rejected or timed out. The scan stays in `processing`, and `processScan` retries it. */
  | { status: 'recognition-failed' }
  | { status: 'storage-failed' };

export type ImportItemResult =
  | { scanId: string; result: ProcessScanResult }
  | { scanId: null; result: Exclude<CreateScanResult, { status: 'created' }> };

export interface ImportOptions {
  onProgress: (completedCount: number, totalCount: number) => void;
  /** Aborting resolves promptly, keeps the completed scans and deletes the others. */
  signal: AbortSignal;
}

export type ImportResult =
  /** `items` follows the order of the inputs. */
  { status: 'completed' | 'cancelled'; items: ImportItemResult[] } | { status: 'too-many-images'; imageCount: number };

export interface ScanDetail {
  scan: Scan;
  /** Excludes deleted drafts. */
  drafts: EventDraft[];
}

export interface ScanService {
  /**
   * Stores one scan for each input, releases the picker's and the share inbox's copies, then processes each scan.
   * A failed input does not stop the others.
   */
  importScans: (inputs: ScanInput[], options: ImportOptions) => Promise<ImportResult>;
  /** Recognizes and extracts a scan with status `processing`. Idempotent; concurrent calls share one run. */
  processScan: (scanId: string) => Promise<ProcessScanResult>;
  /** Answers `person-required` and stores `personName` in the settings. `null` keeps every person's events. */
  selectRosterPerson: (scanId: string, personName: string | null) => Promise<ProcessScanResult>;
  /** Returns new shared content for `importScans`. Content is returned again only after `storage-failed`. */
  takeSharedInputs: () => Promise<ScanInput[]>;
  listScans: (request: ScanPageRequest) => Promise<ScanPage>;
  /** Resolves to `true` when a scan has status `processing`, `review` or `partial`. */
  hasUnsavedScans: () => Promise<boolean>;
  getScanDetail: (scanId: string) => Promise<ScanDetail | null>;
  resolveImageUri: (path: string) => string;
}
