import type { Database } from '../../database/createDatabase';
import { loadFactoryContext } from '../factories/loadFactoryContext';
import { lockFactory } from '../factories/lockFactory';
import { readSheet } from '../spreadsheet/readSheet';
import { formatCell } from '../spreadsheet/sheet';
import { TABLES, type TableName } from '../tables';
import type { ImportOptions } from './ImportContext';
import { ImportReport } from './ImportReport';
import type { SheetContext } from './parseRows';

/** Thrown to roll back the transaction of a dry run. */
class DryRunRollback extends Error {}

function reportIgnoredColumns({ sheet, report }: SheetContext): void {
  const readIndexes = new Set(sheet.columnIndexByName.values());
  const headers = sheet.header.cells.filter(
    (cell, index) => cell !== '' && !readIndexes.has(index),
  );
  if (headers.length > 0) report.addNote(`Ignored columns: ${headers.map(formatCell).join(', ')}.`);
}

/**
 * Imports one file in one transaction. Throws an `AdminError` that lists every problem, in which
 * case nothing is stored.
 */
export async function importTable(
  database: Database,
  { factoryCode, table, ...options }: ImportOptions & { factoryCode: string; table: TableName },
): Promise<ImportReport> {
  const report = new ImportReport();
  const sheet = await readSheet(options, TABLES[table], report);
  options.onProgress?.('Checking rows', 0, sheet.rows.length);

  try {
    await database.transaction().execute(async (transaction) => {
      await lockFactory(transaction, factoryCode);
      const factoryContext = await loadFactoryContext(transaction, factoryCode);
      await TABLES[table].importRows({ ...factoryContext, sheet, report, options });
      if (options.isDryRun) throw new DryRunRollback();
    });
  } catch (error) {
    if (!(error instanceof DryRunRollback)) throw error;
  }
  reportIgnoredColumns({ sheet, report });
  return report;
}
