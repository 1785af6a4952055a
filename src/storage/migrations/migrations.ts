import { INITIAL_SCHEMA } from './001-initial-schema';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
