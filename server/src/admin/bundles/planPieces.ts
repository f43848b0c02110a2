import { getCodeKey, MAX_BUNDLE_QUANTITY } from '@topstitch/domain';
import { CellError } from '../cells/CellError';
import { parseBoolean } from '../cells/parseChoice';
import { createIntegerParser } from '../cells/parseNumber';
import { normalizeCode, parseCode } from '../cells/parseText';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  mergeValue,
  parseRows,
  removeDuplicateRows,
  reportCellProblem,
  requireValue,
} from '../imports/parseRows';
import { formatCell, getColumnCells, type Cell } from '../spreadsheet/sheet';
import { loadBundles, loadPieces, type StoredBundle } from './bundleQueries';
import type { OperationList } from './OperationList';
import type { PieceRevision } from './savePieces';

function getPieceKey(bundleId: string, pieceNumber: number): string {
  return `${bundleId} ${pieceNumber}`;
}

function createBundleParser(bundles: readonly StoredBundle[]): (cell: Cell) => StoredBundle {
  const bundlesByCodeKey = new Map(bundles.map((bundle) => [bundle.codeKey, bundle]));
  return (cell) => {
    const bundle = bundlesByCodeKey.get(getCodeKey(parseCode(cell)));
    if (bundle) return bundle;
    throw new CellError(
      'is not an active bundle of this factory. Import it in the bundles table first',
    );
  };
}

/** Returns the active bundles that a pieces file names. */
export async function loadNamedBundles(context: ImportContext): Promise<StoredBundle[]> {
  const codes = new Set(getColumnCells(context.sheet, 'bundle').map(formatCell));
  const bundles = await loadBundles(context, [...codes].map(normalizeCode));
  return bundles.filter((bundle) => !bundle.isArchived);
}

/** Returns a revision for each valid row of a pieces file. */
export async function planPieces(
  context: ImportContext,
  bundles: readonly StoredBundle[],
  operations: OperationList,
): Promise<PieceRevision[]> {
  const numberRange = { min: 1, max: MAX_BUNDLE_QUANTITY };
  const parsedRows = parseRows(context, {
    piece: requireValue(parseCode),
    bundle: requireValue(createBundleParser(bundles)),
    piece_number: requireValue(
      createIntegerParser(numberRange, getColumnCells(context.sheet, 'piece_number')),
    ),
    operation: createOptionalParser(operations.parseOperation),
    archived: createOptionalParser(parseBoolean),
  });
  const rows = removeDuplicateRows(context, parsedRows, 'piece_number', (row) =>
    getPieceKey(row.bundle.id, row.piece_number),
  );
  const pieces = await loadPieces(
    context,
    bundles.map(({ id }) => id),
  );
  const piecesByKey = new Map(
    pieces.map((piece) => [getPieceKey(piece.bundleId, piece.pieceNumber), piece]),
  );

  return rows.flatMap((row) => {
    const { bundle } = row;
    const stored = piecesByKey.get(getPieceKey(bundle.id, row.piece_number));
    if (!stored || row.piece_number > bundle.quantity) {
      const message = `is above the quantity of bundle ${bundle.code}, which is ${bundle.quantity}`;
      reportCellProblem(context, row, 'piece_number', message);
      return [];
    }
    const imported = {
      ...stored,
      code: row.piece,
      codeKey: getCodeKey(row.piece),
      operation: mergeValue(row.operation, stored.operation) ?? bundle.operation,
      isArchived: mergeFlag(row.archived, stored.isArchived),
    };
    return [{ row, stored, imported }];
  });
}
