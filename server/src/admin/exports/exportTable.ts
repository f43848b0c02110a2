import { LANGUAGES } from '@topstitch/domain';
import type { FactoryContext } from '../factories/loadFactoryContext';
import { getTranslationColumnName } from '../spreadsheet/headerSpellings';
import { TABLES, type TableName } from '../tables';
import type { ExportData } from './writeExport';

/** Returns a table in the form that `importTable` reads back without a change. */
export async function exportTable(
  context: FactoryContext,
  tableName: TableName,
): Promise<ExportData> {
  const { required, optional, importOnly = [], translated, exportRows } = TABLES[tableName];
  const columnNames = [
    ...[...required, ...optional].filter((name) => !importOnly.includes(name)),
    ...(translated
      ? LANGUAGES.map((language) => getTranslationColumnName(translated, language))
      : []),
  ];
  return { columnNames, rows: await exportRows(context) };
}
