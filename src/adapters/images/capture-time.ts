import { DateTime } from 'luxon';

import type { LocalDateTime } from '../../domain/time';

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
