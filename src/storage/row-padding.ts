/** Fixed when the database is created. */
export const PAGE_BYTE_COUNT = 1024;

/**
 * Precedes the columns of a table that hold user text, and so moves them to overflow pages, which `secure_delete`
 * always erases. On a b-tree page, rebalancing can leave a stale copy of a row that outlives the row's deletion.
 */
export const PADDING_COLUMN = `padding BLOB NOT NULL DEFAULT (zeroblob(${PAGE_BYTE_COUNT}))`;
