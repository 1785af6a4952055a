import { wrap } from 'comlink';

import type { SqlValue } from '../../src/ports/database';
import type { BrowserDatabase } from '../workers/sqlite.worker';

/** Runs SQLite in a worker, persisted in the origin private file system. */
export function createBrowserDatabase(): BrowserDatabase {
  const worker = wrap<BrowserDatabase>(new Worker('/vendor/sqlite.worker.js', { type: 'module' }));
  return {
    executeSql: (sql, parameters) => worker.executeSql(sql, parameters),
    executeScript: (sql) => worker.executeScript(sql),
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) => worker.queryRows(sql, parameters) as Promise<Row[]>,
    importFile: (content) => worker.importFile(content),
  };
}
