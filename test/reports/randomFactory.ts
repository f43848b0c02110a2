import type { QualityRecord } from '@topstitch/domain';
import fc from 'fast-check';
import { createTestStyle, type TestStyle } from '@test/server/createTestCatalog';
import { createTestFactory, type TestFactory } from '@test/server/createTestFactory';
import type { TestServer } from '@test/server/createTestServer';
import type { TestClient } from '@test/server/TestClient';
import { splitIntoChunks } from '../../dev/splitIntoChunks';
import { actionArbitrary, buildPieceRecords } from './recordArbitraries';
import { replayRecords, type ReplayedInspection } from './replayRecords';

const PIECES_PER_STYLE = 90;
/** Small enough that the records of many pieces are split over two batches. */
const BATCH_SIZE = 17;

export interface RandomFactory {
  factory: TestFactory;
  specs: TestStyle['specs'][number][];
  clients: Record<'supervisor' | 'manager', TestClient>;
  records: QualityRecord[];
  inspections: ReplayedInspection[];
}

/** Creates a factory with two styles and uploads a random history for each of their pieces. */
export async function createRandomFactory(
  { database, signIn }: TestServer,
  seed: number,
): Promise<RandomFactory> {
  const factory = await createTestFactory(database);
  const styles = [factory.style, await createTestStyle(database, factory.id, 'TEE')];
  const inspectorClient = await signIn(factory.inspector);
  const photoIds = [await inspectorClient.storePhoto(), await inspectorClient.storePhoto()];
  const historyArbitrary = fc.array(actionArbitrary, { minLength: 1, maxLength: 8 });
  const histories = fc.sample(historyArbitrary, {
    seed,
    unbiased: true,
    numRuns: styles.length * PIECES_PER_STYLE,
  });

  const records: QualityRecord[] = [];
  const inspections: ReplayedInspection[] = [];
  for (const style of styles) {
    const bundle = await factory.createBundle(style.code, {
      styleId: style.id,
      quantity: PIECES_PER_STYLE,
    });
    for (const piece of bundle.pieces) {
      const pieceRecords = buildPieceRecords(
        { factory, style, piece, photoIds },
        histories.pop() ?? [],
      );
      records.push(...pieceRecords);
      inspections.push(...replayRecords(pieceRecords, style.id));
    }
  }
  for (const batch of splitIntoChunks(records, BATCH_SIZE)) {
    await inspectorClient.storeRecords(...batch);
  }

  const clients = {
    supervisor: await signIn(factory.supervisor),
    manager: await signIn(factory.manager),
  };
  return { factory, specs: styles.flatMap((style) => style.specs), clients, records, inspections };
}
