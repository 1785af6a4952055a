import type { SqlReader, Transaction } from './sql';
import type { SqlValue } from '../ports/database';

type Encoding = 'boolean' | 'json';

/** Maps each property of a record to its column and, where SQLite lacks the property's type, an encoding. */
type ColumnMap<Entity> = Record<keyof Entity, { name: string; encoding?: Encoding }>;

type SqlRow = Record<string, SqlValue>;

interface Table<Entity> {
  /** `clause` follows `SELECT … FROM table`, and may contain joins. */
  selectRecords: (reader: SqlReader, clause: string, parameters?: SqlValue[]) => Promise<Entity[]>;
  /** Uses one statement, which can bind 32,766 values. */
  insertRecords: (transaction: Transaction, records: Entity[]) => Promise<void>;
  updateRecord: (transaction: Transaction, id: SqlValue, changes: Partial<Entity>) => Promise<void>;
}

function encodeValue(value: unknown, encoding?: Encoding): SqlValue {
  if (encoding === undefined || value === null) return value as SqlValue;
  return encoding === 'json' ? JSON.stringify(value) : Number(value);
}

function decodeValue(value: SqlValue, encoding?: Encoding): unknown {
  if (encoding === undefined || value === null) return value;
  return encoding === 'json' ? JSON.parse(String(value)) : value === 1;
}

/** Returns the statements of a table with an `id` column. Only `tableName` and `columns` are interpolated into SQL. */
export function defineTable<Entity>(tableName: string, columns: ColumnMap<Entity>): Table<Entity> {
  const properties = Object.keys(columns) as (keyof Entity)[];
  const columnNames = properties.map((property) => columns[property].name);
  const selectSql = `SELECT ${columnNames.map((name) => `${tableName}.${name}`).join(', ')} FROM ${tableName}`;
  const insertSql = `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES`;
  const rowPlaceholders = `(${columnNames.map(() => '?').join(', ')})`;

  function encodeProperties(record: Partial<Entity>, selectedProperties: (keyof Entity)[]): SqlValue[] {
    return selectedProperties.map((property) => encodeValue(record[property], columns[property].encoding));
  }

  function decodeRow(row: SqlRow): Entity {
    const record: Partial<Record<keyof Entity, unknown>> = {};
    for (const property of properties) {
      const { name, encoding } = columns[property];
      record[property] = decodeValue(row[name] ?? null, encoding);
    }
    return record as Entity;
  }

  return {
    async selectRecords(reader, clause, parameters) {
      return (await reader.queryRows<SqlRow>(`${selectSql} ${clause}`, parameters)).map(decodeRow);
    },
    async insertRecords(transaction, records) {
      if (records.length === 0) return;
      await transaction.executeSql(
        `${insertSql} ${records.map(() => rowPlaceholders).join(', ')}`,
        records.flatMap((record) => encodeProperties(record, properties)),
      );
    },
    async updateRecord(transaction, id, changes) {
      const changedProperties = properties.filter((property) => changes[property] !== undefined);
      if (changedProperties.length === 0) return;
      const assignments = changedProperties.map((property) => `${columns[property].name} = ?`).join(', ');
      await transaction.executeSql(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [
        ...encodeProperties(changes, changedProperties),
        id,
      ]);
    },
  };
}
