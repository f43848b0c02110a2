import { indexById } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { createCatalogId, getNameKey } from '../catalogKeys';
import { CellError } from '../cells/CellError';
import { parseBoolean } from '../cells/parseChoice';
import { parseText } from '../cells/parseText';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  parseRows,
  removeDuplicateRows,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows } from '../imports/saveCatalogRows';
import type { Cell } from '../spreadsheet/sheet';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

/** Separates the line names in the users table. */
export const LINE_SEPARATOR = '|';

function parseLineName(cell: Cell): string {
  const name = parseText(cell);
  if (name.includes(LINE_SEPARATOR)) {
    throw new CellError(`must not contain ${LINE_SEPARATOR}, which separates a user's lines`);
  }
  return name;
}

function toFileRow(line: Row<'lines'>, floorName: string): FileRow {
  return { floor: floorName, line: line.name, archived: line.isArchived };
}

async function importLines(context: ImportContext): Promise<void> {
  const factoryId = context.factory.id;
  const parsedRows = parseRows(context, {
    floor: requireValue(parseText),
    line: requireValue(parseLineName),
    archived: createOptionalParser(parseBoolean),
  });
  const rows = removeDuplicateRows(context, parsedRows, 'line', (row) => getNameKey(row.line));
  const storedLines = indexById(await loadCatalogRows(context, 'lines'));
  const newFloors = new Map<string, Row<'floors'>>();

  const revisions = rows.map((row) => {
    const floorId = createCatalogId(factoryId, 'floor', getNameKey(row.floor));
    if (!context.floors.findId(row.floor) && !newFloors.has(floorId)) {
      newFloors.set(floorId, { id: floorId, factoryId, name: row.floor });
    }
    const id = createCatalogId(factoryId, 'line', getNameKey(row.line));
    const stored = storedLines.get(id);
    const isArchived = mergeFlag(row.archived, stored?.isArchived);
    return { stored, imported: { id, factoryId, floorId, name: row.line, isArchived } };
  });

  const floorRevisions = [...newFloors.values()].map((imported) => ({
    stored: undefined,
    imported,
  }));
  await saveCatalogRows(context, 'floors', floorRevisions);
  await saveCatalogRows(context, 'lines', revisions);
  reportRevisions(context, revisions, ['line'], (line) =>
    toFileRow(line, newFloors.get(line.floorId)?.name ?? context.floors.getName(line.floorId)),
  );
}

async function exportLines(context: FactoryContext): Promise<FileRow[]> {
  const lines = await loadCatalogRows(context, 'lines');
  const rows = lines.map((line) => toFileRow(line, context.floors.getName(line.floorId)));
  return sortFileRows(rows, ['floor', 'line']);
}

export const linesTable: TableDefinition = {
  required: ['floor', 'line'],
  optional: ['archived'],
  spellings: { line: ['name'] },
  importRows: importLines,
  exportRows: exportLines,
};
