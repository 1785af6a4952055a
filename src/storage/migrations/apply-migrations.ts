import type { Database } from '../../ports/database';
import { refreshStaleScans } from '../derived-data';
import { executeAtomically } from '../sql';

/** Runs the scripts after `schemaVersion`. Each commits together with its version number. */
export async function applyMigrations(
  database: Database,
  migrations: readonly string[],
  schemaVersion: number,
): Promise<void> {
  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await executeAtomically(database, async () => {
      await database.executeScript(`${script}; PRAGMA user_version = ${index + 1}`);
      // Derived data can be computed only on the current schema.
      if (index === migrations.length - 1) await refreshStaleScans(database);
    });
  }
}
