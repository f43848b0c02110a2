import { getCodeKey, MAX_BUNDLE_QUANTITY, MAX_CODE_LENGTH } from '@topstitch/domain';
import { v7 as createTimeOrderedUuid } from 'uuid';
import { groupBy } from '../../collections';
import { getNameKey } from '../catalogKeys';
import { CellError } from '../cells/CellError';
import { parseBoolean } from '../cells/parseChoice';
import { createIntegerParser } from '../cells/parseNumber';
import { parseCode, parseSize, parseText } from '../cells/parseText';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  parseRows,
  removeDuplicateRows,
  requireValue,
} from '../imports/parseRows';
import type { RowRevision } from '../imports/saveCatalogRows';
import { getColumnCells, type Cell, type SheetRow } from '../spreadsheet/sheet';
import { loadBundles, type StoredBundle } from './bundleQueries';
import type { OperationList } from './OperationList';

const MAX_BUNDLE_CODE_LENGTH = MAX_CODE_LENGTH - '-001'.length;

export interface BundleRevision extends RowRevision<StoredBundle> {
  row: SheetRow;
}

interface BundleRow extends SheetRow {
  bundle: Omit<StoredBundle, 'id'>;
  /** True when the `archived` cell says no, rather than being empty or absent. */
  restoresArchived: boolean;
}

function parseBundleCode(cell: Cell): string {
  const code = parseCode(cell);
  if (code.length > MAX_BUNDLE_CODE_LENGTH) {
    throw new CellError(`gives piece codes over the limit of ${MAX_CODE_LENGTH} characters`);
  }
  return code;
}

/** Distinguishes the orders that have used one bundle code. */
function getOrderKey({ codeKey, styleId, color, size, groupCode }: BundleRow['bundle']): string {
  return [codeKey, styleId, ...[color, size, groupCode].map(getNameKey)].join('\n');
}

function parseBundleRows(context: ImportContext, operations: OperationList): BundleRow[] {
  const quantityRange = { min: 1, max: MAX_BUNDLE_QUANTITY };
  const rows = parseRows(context, {
    bundle: requireValue(parseBundleCode),
    style: requireValue(context.styles.parseId),
    color: requireValue(parseText),
    size: requireValue(parseSize),
    group: requireValue(parseText),
    line: requireValue(context.lines.parseId),
    quantity: requireValue(
      createIntegerParser(quantityRange, getColumnCells(context.sheet, 'quantity')),
    ),
    operation: requireValue(operations.parseOperation),
    archived: createOptionalParser(parseBoolean),
  }).map((row) => ({
    rowNumber: row.rowNumber,
    cells: row.cells,
    restoresArchived: row.archived === false,
    bundle: {
      factoryId: context.factory.id,
      code: row.bundle,
      codeKey: getCodeKey(row.bundle),
      styleId: row.style,
      color: row.color,
      size: row.size,
      groupCode: row.group,
      lineId: row.line,
      quantity: row.quantity,
      operation: row.operation,
      isArchived: row.archived ?? false,
    },
  }));
  // One file may archive a code's old order and start its new one.
  return removeDuplicateRows(context, rows, 'bundle', ({ bundle }) =>
    bundle.isArchived ? getOrderKey(bundle) : bundle.codeKey,
  );
}

/** Returns the bundle that `row` describes, among the unmatched `candidates` with its code. */
function findStoredBundle(
  row: BundleRow,
  candidates: readonly StoredBundle[],
): StoredBundle | undefined {
  const orderKey = getOrderKey(row.bundle);
  const active = candidates.find((bundle) => !bundle.isArchived);
  if (active && getOrderKey(active) === orderKey) return active;

  const archived = candidates.findLast((bundle) => getOrderKey(bundle) === orderKey);
  // Repeating an old archive file must not archive the new order that took the code.
  if (row.bundle.isArchived) return archived ?? active;
  return active ?? (row.restoresArchived ? archived : undefined);
}

/** Pairs the rows and the stored bundles of one code. */
function planCode(
  rows: readonly BundleRow[],
  storedBundles: readonly StoredBundle[],
): BundleRevision[] {
  const archivedOrderKeys = storedBundles.filter((bundle) => bundle.isArchived).map(getOrderKey);
  // Rows match in this order: those that archive a bundle now, active rows, then old archived rows.
  function getPriority({ bundle }: BundleRow): number {
    if (!bundle.isArchived) return 1;
    return archivedOrderKeys.includes(getOrderKey(bundle)) ? 2 : 0;
  }
  let candidates = storedBundles;

  return rows
    .toSorted((first, second) => getPriority(first) - getPriority(second))
    .map((row) => {
      const stored = findStoredBundle(row, candidates);
      candidates = candidates.filter((bundle) => bundle !== stored);
      return {
        row,
        stored,
        imported: { id: stored?.id ?? createTimeOrderedUuid(), ...row.bundle },
      };
    });
}

/** Returns a revision for each valid row of a bundles file. */
export async function planBundles(
  context: ImportContext,
  operations: OperationList,
): Promise<BundleRevision[]> {
  const rowsByCodeKey = groupBy(parseBundleRows(context, operations), (row) => row.bundle.codeKey);
  const storedBundles = await loadBundles(context, [...rowsByCodeKey.keys()]);
  const storedByCodeKey = groupBy(storedBundles, (bundle) => bundle.codeKey);
  return [...rowsByCodeKey].flatMap(([codeKey, rows]) =>
    planCode(rows, storedByCodeKey.get(codeKey) ?? []),
  );
}
