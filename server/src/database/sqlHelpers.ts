import { sql, type RawBuilder } from 'kysely';
import type { Database } from './createDatabase';
import type { NewRow, Tables } from './tables';

export type Statement = RawBuilder<unknown>;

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
  const snakeCaseRows = rows.map((row) => {
    const snakeCaseRow: Record<string, unknown> = {};
    for (const { key, name } of columns) snakeCaseRow[name] = row[key];
    return snakeCaseRow;
  });
  const rowType = sql.table(toSnakeCase(table));
  return sql`json_populate_recordset(null::${rowType}, ${JSON.stringify(snakeCaseRows)})`;
}

/**
 * Builds a multi-row insert with one parameter, so the row count has no limit. Returns null for no
 * rows. Every row must have the keys of the first, and none can hold a Buffer.
 */
export function buildInsert<Table extends keyof Tables>(
  table: Table,
  rows: readonly NewRow<Table>[],
): Statement | null {
  if (!rows[0]) return null;
  const columns = sql.raw(Object.keys(rows[0]).map(toSnakeCase).join());
  return sql`
    insert into ${sql.table(toSnakeCase(table))} (${columns})
    select ${columns} from ${toRecordset(table, rows)}
  `;
}

/** Runs `buildInsert`, or nothing when `rows` is empty. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly NewRow<Table>[],
): Promise<void> {
  await buildInsert(table, rows)?.execute(database);
}
