import { fileURLToPath } from 'node:url';
import { importTable } from '@topstitch/server/admin/imports/importTable';
import { formatCsvRows } from '@topstitch/server/admin/spreadsheet/writeCsv';
import type { TableName } from '@topstitch/server/admin/tables/index';
import type { Database } from '@topstitch/server/database/createDatabase';

export function getTablePath(table: TableName): string {
  return fileURLToPath(new URL(`tables/${table}.csv`, import.meta.url));
}

/** Imports `rows`, whose keys are the column names, or else the table's CSV file. */
export async function importDemoTable(
  database: Database,
  factoryCode: string,
  table: TableName,
  rows?: Record<string, string | number>[],
): Promise<void> {
  if (rows?.length === 0) return;
  const content =
    rows && formatCsvRows([Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))]);
  const filePath = getTablePath(table);
  await importTable(database, { factoryCode, table, filePath, content });
}
