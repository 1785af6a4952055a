const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_BIT_COUNT = 16;

/**
 * Returns the distinct hashes of the trigrams of `text`, separated by spaces. The result is both the content of an
 * FTS5 row and an FTS5 expression that requires every hash. Changing the hash function requires a migration.
 *
 * FTS5's own trigram tokenizer is unsuitable: even with `secure-delete`, a deleted term remains as a page's key.
 */
export function hashTrigrams(text: string): string {
  const hashes = new Set<number>();
  for (let start = 0; start + 3 <= text.length; start += 1) {
    let hash = 0;
    for (let index = start; index < start + 3; index += 1)
      hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
    hashes.add(hash >>> (32 - HASH_BIT_COUNT));
  }
  return [...hashes].join(' ');
}
