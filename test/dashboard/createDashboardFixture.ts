import { randomUUID } from 'node:crypto';
import {
  MAX_BATCH_SIZE,
  type Dashboard,
  type DashboardQuery,
  type InspectionRecord,
  type Target,
} from '@topstitch/domain';
import type { LightMyRequestResponse } from 'fastify';
import { splitIntoChunks } from '../../dev/splitIntoChunks';
import { createTestFactory, type TestFactory } from '../server/createTestFactory';
import type { TestServer } from '../server/createTestServer';
import { buildInspection } from '../server/recordBuilders';
import type { TestClient } from '../server/TestClient';

export const TEST_DATE = '2026-07-13';

export interface DashboardFixture {
  factory: TestFactory;
  inspector: TestClient;
  supervisor: TestClient;
  manager: TestClient;
  /** Stores inspections of `count` new pieces, by default passes on line 1 at the current time. */
  storeInspections: (
    count: number,
    overrides?: Partial<InspectionRecord>,
  ) => Promise<InspectionRecord[]>;
  /** Sets a target as the supervisor, by default for line 1's day shift on `TEST_DATE`. */
  putTarget: (target: Partial<Target>) => Promise<LightMyRequestResponse>;
  /** Reads the dashboard as the manager, by default for the day shift. */
  getDashboard: (query?: DashboardQuery) => Promise<Dashboard>;
}

/** Creates a factory and fixes the server's clock, by default at noon of `TEST_DATE` in Dhaka. */
export async function createDashboardFixture(
  testServer: TestServer,
  { currentTime = `${TEST_DATE}T12:00:00+06:00`, timeZone = 'Asia/Dhaka' } = {},
): Promise<DashboardFixture> {
  testServer.setCurrentTime(currentTime);
  const factory = await createTestFactory(testServer.database, { timeZone });
  const inspector = await testServer.signIn(factory.inspector, 'device-1');
  const supervisor = await testServer.signIn(factory.supervisor);
  const manager = await testServer.signIn(factory.manager);
  const shiftId = factory.dayShift.id;

  return {
    factory,
    inspector,
    supervisor,
    manager,
    async storeInspections(count, overrides) {
      const { pieces } = await factory.createBundle(randomUUID(), { quantity: count });
      const records = pieces.map((piece) =>
        buildInspection(factory, { piece, createdAt: currentTime, ...overrides }),
      );
      for (const batch of splitIntoChunks(records, MAX_BATCH_SIZE)) {
        await inspector.storeRecords(...batch);
      }
      return records;
    },
    putTarget: (target) =>
      supervisor.put('/targets', {
        lineId: factory.lines[0].id,
        shiftId,
        date: TEST_DATE,
        ...target,
      }),
    getDashboard: async (query) =>
      (await manager.get('/dashboard', { shiftId, ...query })).json<Dashboard>(),
  };
}
