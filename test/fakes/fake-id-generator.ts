import type { IdGenerator } from '../../src/ports/system';

/** Knuth's multiplicative hash constant. */
const HASH_MULTIPLIER = 2_654_435_761;

/** Returns a deterministic sequence of UUIDs. Like random ones, they do not sort in creation order. */
export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      const hash = Math.imul(idCount, HASH_MULTIPLIER) >>> 0;
      return `${hash.toString(16).padStart(8, '0')}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
