import { sql, type RawBuilder } from 'kysely';
import type { Database } from './createDatabase';
import type { NewRow, Tables } from './tables';

export type Statement = RawBuilder<unknown>;

/** For `where(column, '=', anyOf(values))`. Unlike `in`, it is one parameter and may be empty. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** Sends valid uuids as one parameter. They need no escaping, which is slow in pg's array encoder. */
export function toUuidArray(ids: readonly string[]): RawBuilder<string[]> {
  return sql`${`{${ids.join()}}`}::uuid[]`;
}

const snakeCaseNames = new Map<string, string>();

function toSnakeCase(key: string): string {
  let name = snakeCaseNames.get(key);
  if (!name) {
    name = key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    snakeCaseNames.set(key, name);
  }
  return name;
}

/** Returns, by column name, the values of `keys` in which `row` differs from `baseRow`. */
function getDifferingColumns<PartialRow>(
  keys: (keyof PartialRow & string)[],
  row: PartialRow,
  baseRow?: PartialRow,
): object {
  const columns: Record<string, unknown> = {};
  for (const key of keys) {
    if (row[key] !== baseRow?.[key]) columns[toSnakeCase(key)] = row[key] ?? null;
  }
  return columns;
}

/**
 * Returns `rows` as a relation with the column types of `table`, sent as JSON. A value that equals
 * the first row's, as most of a batch's do, is not sent again.
 */
export function toRecordset<PartialRow extends object>(
  table: keyof Tables,
  rows: readonly PartialRow[],
): RawBuilder<PartialRow> {
  const firstRow = rows[0] ?? ({} as PartialRow);
  const keys = Object.keys(firstRow) as (keyof PartialRow & string)[];
  const baseJson = JSON.stringify(getDifferingColumns(keys, firstRow));
  const rowsJson = JSON.stringify(rows.map((row) => getDifferingColumns(keys, row, firstRow)));
  return sql`json_populate_recordset(
    json_populate_record(null::${sql.table(toSnakeCase(table))}, ${baseJson}), ${rowsJson}
  )`;
}

/**
 * Builds a multi-row insert with two parameters, so the row count has no limit. Returns null for no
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
