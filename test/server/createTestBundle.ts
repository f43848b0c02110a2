import { randomUUID } from 'node:crypto';
import { getCodeKey } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import { insertRows } from '@topstitch/server/database/sqlHelpers';
import type { NewRow } from '@topstitch/server/database/tables';

export type TestPiece = NewRow<'pieces'>;
export type TestBundle = NewRow<'bundles'> & { pieces: TestPiece[] };
type TestBundleOptions = Partial<NewRow<'bundles'>> &
  Pick<NewRow<'bundles'>, 'factoryId' | 'code' | 'styleId' | 'lineId'>;

export function buildTestBundle(options: TestBundleOptions): TestBundle {
  const bundle = {
    id: randomUUID(),
    codeKey: getCodeKey(options.code),
    color: 'Navy',
    size: 'M',
    groupCode: 'G1',
    quantity: 20,
    operation: 'Final check',
    scopeLineIds: [options.lineId],
    ...options,
  };
  const pieces = Array.from({ length: bundle.quantity }, (_, index) => {
    const code = `${bundle.code}-${String(index + 1).padStart(3, '0')}`;
    return {
      id: randomUUID(),
      factoryId: bundle.factoryId,
      bundleId: bundle.id,
      code,
      codeKey: getCodeKey(code),
      pieceNumber: index + 1,
      operation: bundle.operation,
    };
  });
  return { ...bundle, pieces };
}

export async function insertTestBundles(database: Database, bundles: TestBundle[]): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const bundleRows = bundles.map(({ pieces, ...bundle }) => bundle);
    const pieceRows = bundles.flatMap((bundle) => bundle.pieces);
    await insertRows(transaction, 'bundles', bundleRows);
    await insertRows(transaction, 'pieces', pieceRows);
  });
}

/** Inserts a bundle with the pieces `<code>-001` upward. */
export async function createTestBundle(
  database: Database,
  options: TestBundleOptions,
): Promise<TestBundle> {
  const bundle = buildTestBundle(options);
  await insertTestBundles(database, [bundle]);
  return bundle;
}

export async function createTestBundles(
  database: Database,
  optionsList: TestBundleOptions[],
): Promise<TestBundle[]> {
  const bundles = optionsList.map(buildTestBundle);
  await insertTestBundles(database, bundles);
  return bundles;
}
