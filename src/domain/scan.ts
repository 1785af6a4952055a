import type { SourceDocument, TextBlock } from './source-document';
import type { Instant, LocalDateTime } from './time';

export type ScanSource = SourceDocument['source'];

export type ScanStatus = 'processing' | 'review' | 'partial' | 'saved' | 'empty';

export interface ImageSize {
  width: number;
  height: number;
}

/** One imported photo, dictation or text. Its events are the `EventDraft` records with its id. */
export interface Scan {
  id: string;
  source: ScanSource;
  /** Relative to the document directory, like `thumbnailPath`. */
  imagePath: string | null;
  thumbnailPath: string | null;
  /** Pixel size of the stored image, which is the coordinate space of `blocks`. */
  imageSize: ImageSize | null;
  blocks: TextBlock[];
  /** The dictated or typed text. */
  transcript: string | null;
  rawText: string;
  createdAt: Instant;
  /** The device's IANA zone at `createdAt`. */
  timeZone: string;
  /** Anchor of relative dates: the image's capture time, else the local value of `createdAt`. */
  referenceTime: LocalDateTime;
  status: ScanStatus;
}

/** `eventCount` and `savedCount` exclude deleted drafts. */
export function deriveScanStatus(eventCount: number, savedCount: number): ScanStatus {
  if (eventCount === 0) return 'empty';
  if (savedCount === 0) return 'review';
  return savedCount === eventCount ? 'saved' : 'partial';
}

export function getSourceDocument({ source, blocks, rawText }: Scan): SourceDocument {
  return source === 'photo' ? { source, blocks } : { source, text: rawText };
}

/** A `capturedAt` after `scanTime` comes from a wrong camera clock or another zone, and is ignored. */
export function selectReferenceTime(scanTime: LocalDateTime, capturedAt: LocalDateTime | null): LocalDateTime {
  return capturedAt !== null && capturedAt < scanTime ? capturedAt : scanTime;
}
