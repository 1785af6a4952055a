export const ELLIPSIS = '…';

/** Shortens `text` to at most `maxLength` code units, an ellipsis included, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return prefix.trimEnd() + ELLIPSIS;
}
