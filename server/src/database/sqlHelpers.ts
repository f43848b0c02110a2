import { sql, type InsertQueryBuilder, type InsertResult, type RawBuilder } from 'kysely';
import type { Database } from './createDatabase';
import type { NewRow, Tables } from './tables';

/** For `where(column, '=', anyOf(values))`. Unlike `in`, it is one parameter and may be empty. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

function toSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns `rows` as a relation with the column types of `table`, sent as one JSON parameter. */
export function toRecordset<PartialRow extends object>(
  table: keyof Tables,
  rows: readonly PartialRow[],
): RawBuilder<PartialRow> {
  const keys = Object.keys(rows[0] ?? {}) as (keyof PartialRow & string)[];
  const columns = keys.map((key) => ({ key, name: toSnakeCase(key) }));
  const snakeCaseRows = rows.map((row) =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]])),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(snakeCaseRows)})`;
}

/**
 * Builds a multi-row insert with one parameter, so the row count has no limit. `rows` must not be
 * empty, must all have the keys of the first row, and cannot hold a Buffer.
 */
export function buildBulkInsert<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly NewRow<Table>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const selection = sql.join(columns.map((column) => sql.ref(column)));
  return database
    .insertInto(table)
    .columns(columns)
    .expression(sql`select ${selection} from ${toRecordset(table, rows)}`);
}

/** Runs `buildBulkInsert`, or nothing when `rows` is empty. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly NewRow<Table>[],
): Promise<void> {
  if (rows.length > 0) await buildBulkInsert(database, table, rows).execute();
}

/** Returns the `doUpdateSet` assignments that overwrite `columns` with the proposed row's values. */
export function takeExcluded(columns: string[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
}
