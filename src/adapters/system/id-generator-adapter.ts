import type * as ExpoCrypto from 'expo-crypto';

import type { IdGenerator } from '../../ports/system';

export function createIdGeneratorAdapter(library: Pick<typeof ExpoCrypto, 'randomUUID'>): IdGenerator {
  return { createId: () => library.randomUUID() };
}
