import type { Database } from '@topstitch/server/database/createDatabase';
import { sql } from 'kysely';
import { createTestBundles, type TestPiece } from '../../server/createTestBundle';
import { createTestFactory, type TestFactory } from '../../server/createTestFactory';

const BUNDLE_QUANTITY = 20;

/** Each `otherLineInterval`th bundle is on another line, so the inspectors do not download it. */
export async function createFactoryWithPieces(
  database: Database,
  { pieceCount, otherLineInterval = Infinity }: { pieceCount: number; otherLineInterval?: number },
): Promise<{ factory: TestFactory; pieces: TestPiece[] }> {
  const factory = await createTestFactory(database);
  const bundles = await createTestBundles(
    database,
    Array.from({ length: Math.ceil(pieceCount / BUNDLE_QUANTITY) }, (_, index) => ({
      factoryId: factory.id,
      styleId: factory.style.id,
      lineId: factory.lines[(index + 1) % otherLineInterval === 0 ? 1 : 0].id,
      code: `S${index + 1}`,
      quantity: BUNDLE_QUANTITY,
    })),
  );
  await sql`analyze bundles, pieces`.execute(database);
  return { factory, pieces: bundles.flatMap((bundle) => bundle.pieces) };
}
