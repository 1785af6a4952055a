// The format of the FTS5 tokens. A change to this file requires a migration.

const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_BIT_COUNT = 16;
const HASH_PREFIX = 'h';

/** The number of consecutive scan sequences in one partition of `archive_search`. */
export const PARTITION_SCAN_COUNT = 256;

/**
 * Returns the distinct hashes of the trigrams of `text`, as FTS5 tokens such as `h4711`.
 * FTS5's own trigram tokenizer is unsuitable: even with `secure-delete`, a deleted token remains as a page's key.
 */
export function hashTrigrams(text: string): string[] {
  const hashes = new Set<number>();
  for (let start = 0; start + 3 <= text.length; start += 1) {
    let hash = 0;
    for (let index = start; index < start + 3; index += 1)
      hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
    hashes.add(hash >>> (32 - HASH_BIT_COUNT));
  }
  return Array.from(hashes, (hash) => HASH_PREFIX + hash);
}

/** Returns SQL that turns each `h4711` in `hashesSql` into `3h4711`, where 3 is the partition of `sequenceSql`. */
export function addPartitionPrefix(hashesSql: string, sequenceSql: string): string {
  return `replace(${hashesSql}, '${HASH_PREFIX}', (${sequenceSql} / ${PARTITION_SCAN_COUNT}) || '${HASH_PREFIX}')`;
}
