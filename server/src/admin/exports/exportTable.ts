import path from 'node:path';
import { LANGUAGES } from '@topstitch/domain';
import type { FactoryContext } from '../factories/loadFactoryContext';
import { getTranslationColumnName } from '../spreadsheet/headerSpellings';
import { TABLES, type TableName } from '../tables';
import type { ExportData } from './writeExport';

/**
 * Returns a table in the form that `importTable` reads back without a change. The images that it
 * names are written beside `outputPath`.
 */
export async function exportTable(
  context: FactoryContext,
  tableName: TableName,
  outputPath?: string,
): Promise<ExportData> {
  const { required, optional, importOnly = [], translated, exportRows } = TABLES[tableName];
  const columnNames = [
    ...[...required, ...optional].filter((name) => !importOnly.includes(name)),
    ...(translated
      ? LANGUAGES.map((language) => getTranslationColumnName(translated, language))
      : []),
  ];
  // A path without an extension can be a device, such as /dev/stdout.
  const outputDirectory =
    outputPath && path.extname(outputPath) ? path.dirname(outputPath) : undefined;
  return { columnNames, rows: await exportRows(context, outputDirectory) };
}
