import { sql, type RawBuilder } from 'kysely';
import { toRecordset } from '../../database/sqlHelpers';
import type { Row, Tables } from '../../database/tables';
import type { ImportContext } from './ImportContext';

const BATCH_ROW_COUNT = 10_000;

interface UpsertOptions {
  keyColumns?: string[];
  /** Columns that an existing row keeps. */
  insertOnlyColumns?: string[];
}

function joinColumns(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(column)));
}

/** Calls `saveBatch` on consecutive slices of `rows`, and reports the progress. */
export async function saveInBatches<SavedRow>(
  { options }: ImportContext,
  rows: readonly SavedRow[],
  saveBatch: (batch: SavedRow[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    await saveBatch(batch);
    options.onProgress?.('Saving rows', start + batch.length, rows.length);
  }
}

/** Inserts or updates `rows` in order. All must have the properties of the first. */
export async function upsertRows<Table extends keyof Tables>(
  context: ImportContext,
  table: Table,
  rows: readonly Partial<Row<Table>>[],
  { keyColumns = ['id'], insertOnlyColumns = [] }: UpsertOptions = {},
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns
    .filter((column) => !keyColumns.includes(column) && !insertOnlyColumns.includes(column))
    .map((column) => sql`${sql.ref(column)} = ${sql.ref(`excluded.${column}`)}`);

  await saveInBatches(context, rows, (batch) =>
    sql`
      insert into ${sql.table(table)} (${joinColumns(columns)})
      select ${joinColumns(columns)} from ${toRecordset(table, batch)}
      on conflict (${joinColumns(keyColumns)}) do update set ${sql.join(assignments)}
    `.execute(context.database),
  );
}
