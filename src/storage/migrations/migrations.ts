import { SCAN_SCHEMA } from './001-initial-schema/scan-schema';
import { SEARCH_SCHEMA } from './001-initial-schema/search-schema';
import { SYNC_SCHEMA } from './001-initial-schema/sync-schema';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [SCAN_SCHEMA + SEARCH_SCHEMA + SYNC_SCHEMA];
