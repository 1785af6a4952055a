import type { SqlReader, Transaction } from './sql';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

/** A setting without a row has its value from `DEFAULT_SETTINGS`. */
export async function getSettings(reader: SqlReader): Promise<Settings> {
  const rows = await reader.queryRows<{ name: string; value: string }>('SELECT name, value FROM settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value) as unknown])),
  };
}

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.executeSql('REPLACE INTO settings (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}
