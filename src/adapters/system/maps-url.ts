import type { PhonePlatform } from '../../ports/system';

const URL_PREFIXES: Record<PhonePlatform, string> = {
  ios: 'https://maps.apple.com/?daddr=',
  android: 'geo:0,0?q=',
};

/** With the `u` flag, this range matches no half of a valid pair. `encodeURIComponent` throws on a match. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

export function buildMapsUrl(destination: string, platform: PhonePlatform): string {
  // A geo URI reads parenthesized text as a label, and `encodeURIComponent` leaves parentheses unescaped.
  const query = encodeURIComponent(destination.replace(LONE_SURROGATE, '').replace(/\s+/g, ' ').trim())
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return URL_PREFIXES[platform] + query;
}
