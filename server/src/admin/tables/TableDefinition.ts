import type { FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import type { ColumnLayout } from '../spreadsheet/sheet';
import type { FileRow } from './fileRows';

export interface TableDefinition extends ColumnLayout {
  /** Columns that an export leaves out. An import without them keeps the stored values. */
  importOnly?: readonly string[];
  /** Validates every row, calls `report.assertNoProblems`, then writes. */
  importRows: (context: ImportContext) => Promise<void>;
  /** `outputDirectory` receives the files that the rows name. Without it they name none. */
  exportRows: (
    context: FactoryContext,
    outputDirectory?: string,
  ) => Promise<FileRow[]> | AsyncIterable<FileRow>;
}
