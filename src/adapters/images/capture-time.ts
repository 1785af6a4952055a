import { DateTime } from 'luxon';

import type { LocalDateTime } from '../../domain/time';

/** EXIF data precedes the pixels, and a JPEG segment holds at most 64 KiB. */
export const METADATA_BYTE_COUNT = 65_536;

const EXIF_TIMESTAMP = /(20\d\d):(\d\d):(\d\d) (\d\d:\d\d):\d\d/g;

/**
 * Returns the latest valid EXIF timestamp in `metadataText`. A photo's timestamps are equal, whereas the earliest
 * timestamp of a designed flyer can be that of a stock photo or template.
 */
export function findCaptureTime(metadataText: string): LocalDateTime | null {
  const timestamps = Array.from(
    metadataText.matchAll(EXIF_TIMESTAMP),
    ([, year, month, day, time]) => `${year}-${month}-${day}T${time}`,
  );
  const validTimestamps = timestamps.filter((timestamp) => DateTime.fromISO(timestamp, { zone: 'utc' }).isValid);
  return validTimestamps.sort().pop() ?? null;
}
