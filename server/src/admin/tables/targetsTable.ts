import { MAX_TARGET_PIECES } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { parseBoolean } from '../cells/parseChoice';
import { createIntegerParser } from '../cells/parseNumber';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  parseRows,
  removeDuplicateRows,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows } from '../imports/saveCatalogRows';
import { getColumnCells } from '../spreadsheet/sheet';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

function toFileRow(target: Row<'targets'>, { lines, shifts }: FactoryContext): FileRow {
  return {
    line: lines.getName(target.lineId),
    shift: shifts.getName(target.shiftId),
    date: target.date,
    pieces: target.pieces,
  };
}

function getTargetKey(lineId: string, shiftId: string, date: string): string {
  return `${lineId} ${shiftId} ${date}`;
}

async function importTargets(context: ImportContext): Promise<void> {
  const { createDateParser } = await import('../cells/parseDate');
  const { sheet, options } = context;
  const pieceRange = { min: 0, max: MAX_TARGET_PIECES };
  const parsedRows = parseRows(context, {
    line: requireValue(context.lines.parseId),
    shift: requireValue(context.shifts.parseId),
    date: requireValue(createDateParser(getColumnCells(sheet, 'date'), options.dateOrder)),
    pieces: requireValue(createIntegerParser(pieceRange, getColumnCells(sheet, 'pieces'))),
    archived: createOptionalParser(parseBoolean),
  }).map((row) => ({ ...row, key: getTargetKey(row.line, row.shift, row.date) }));
  const storedTargets = new Map(
    (await loadCatalogRows(context, 'targets')).map((target) => [
      getTargetKey(target.lineId, target.shiftId, target.date),
      target,
    ]),
  );

  const revisions = removeDuplicateRows(context, parsedRows, 'date', (row) => row.key).map(
    (row) => ({
      stored: storedTargets.get(row.key),
      imported: {
        factoryId: context.factory.id,
        lineId: row.line,
        shiftId: row.shift,
        date: row.date,
        // Zero pieces means no target from this date on.
        pieces: row.archived ? 0 : row.pieces,
      },
    }),
  );

  await saveCatalogRows(context, 'targets', revisions, ['lineId', 'shiftId', 'date']);
  reportRevisions(context, revisions, ['line', 'shift', 'date'], toFileRow);
}

async function exportTargets(context: FactoryContext): Promise<FileRow[]> {
  const targets = await loadCatalogRows(context, 'targets');
  const rows = targets.map((target) => toFileRow(target, context));
  return sortFileRows(rows, ['date', 'line', 'shift']);
}

export const targetsTable: TableDefinition = {
  required: ['line', 'shift', 'date', 'pieces'],
  optional: ['archived'],
  importOnly: ['archived'],
  importRows: importTargets,
  exportRows: exportTargets,
};
