import type { Database } from '../../database/createDatabase';
import { loadFactoryContext } from '../factories/loadFactoryContext';
import { lockFactory } from '../factories/lockFactory';
import { readSheet } from '../spreadsheet/readSheet';
import { TABLES, type TableName } from '../tables';
import type { ImportOptions } from './ImportContext';
import { ImportReport } from './ImportReport';
import { reportIgnoredColumns } from './reportIgnoredColumns';

/** Thrown to roll back the transaction of a dry run. */
class DryRunRollback extends Error {}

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
