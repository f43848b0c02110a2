import { formatCsvRows } from '../spreadsheet/writeCsv';
import type { ImportReport } from './ImportReport';

function formatPasswords({ generatedPasswords }: ImportReport): string[] {
  if (generatedPasswords.length === 0) return [];
  const rows = generatedPasswords.map(({ userId, password }) => [userId, password]);
  return [
    '',
    'Generated passwords, shown only this once:',
    formatCsvRows([['user_id', 'password'], ...rows]).trimEnd(),
  ];
}

/** Returns the notes and counts, with each change for a dry run and new passwords for a real one. */
export function formatImportReport(
  tableName: string,
  report: ImportReport,
  isDryRun: boolean,
): string {
  const counts = `${tableName}: ${report.createdCount} created, ${report.updatedCount} updated, ${report.unchangedCount} unchanged`;
  if (!isDryRun) return [...report.notes, counts, ...formatPasswords(report)].join('\n');

  const changes = report.changes.map(({ action, description }) => `Would ${action} ${description}`);
  return [...changes, ...report.notes, `${counts} (dry run: nothing was stored)`].join('\n');
}
