import { setImmediate } from 'node:timers/promises';
import {
  deleteFailedRecord,
  listFailedRecords,
} from '@topstitch/server/failed-records/failedRecordQueries';
import type { TestPiece } from '../../server/createTestBundle';
import type { TestFactory } from '../../server/createTestFactory';
import { createConnectedDevice, getFactoryCredentials } from './createConnectedDevice';
import { createFactoryWithPieces } from './createFactoryWithPieces';
import { findDeviceViolations, findServerViolations } from './findViolations';
import { registerFaults } from './registerFaults';
import { RestartableServer } from './RestartableServer';
import { SeededRandom } from '../../../dev/demo/SeededRandom';
import { SimulatedInspector } from './SimulatedInspector';

const DEVICE_COUNT = 4;
const FAULT_PROBABILITY = 0.08;
/** All devices pick from this many consecutive pieces, so that they often conflict. */
const ACTIVE_PIECE_COUNT = 60;
/** The run has this many rounds, each followed by one fault. */
const ROUND_COUNT = 100;
/** How often the run yields to the event loop. A longer run therefore uploads larger batches. */
const YIELD_COUNT = 1_000;
const BACKUP_ROUND = 30;
const RESTORE_ROUND = 60;
const MAX_FINAL_SYNC_COUNT = 20;

interface Simulation {
  server: RestartableServer;
  factory: TestFactory;
  pieces: TestPiece[];
  inspectors: SimulatedInspector[];
  random: SeededRandom;
  /** Separate from `random`, whose number of draws depends on the timing of requests. */
  roundRandom: SeededRandom;
  recordCount: number;
}

/**
 * Drives the app's data layer against the real server until `recordCount` records are saved, and
 * returns the broken invariants. `seed` fixes each round's fault. The records also depend on the
 * timing of requests.
 */
export async function runSimulation({
  seed,
  recordCount,
}: {
  seed: number;
  recordCount: number;
}): Promise<{ savedCount: number; violations: string[] }> {
  const random = new SeededRandom(`records-${seed}`);
  const faultRandom = new SeededRandom(`faults-${seed}`);
  let faultProbability = 0;
  const server = await RestartableServer.start(async (instance) =>
    registerFaults(instance, faultRandom, () => faultProbability),
  );
  const inspectors: SimulatedInspector[] = [];

  try {
    const { factory, pieces } = await server.queryDatabase((database) =>
      createFactoryWithPieces(database, {
        pieceCount: recordCount / 4 + ACTIVE_PIECE_COUNT,
        otherLineInterval: 4,
      }),
    );
    while (inspectors.length < DEVICE_COUNT) {
      const device = await createConnectedDevice(server.url);
      inspectors.push(new SimulatedInspector(device, factory, random));
      await device.signIn(getFactoryCredentials(factory, factory.secondInspector));
      await device.signOut();
      await device.signIn(getFactoryCredentials(factory));
    }
    const roundRandom = new SeededRandom(`rounds-${seed}`);
    const simulation = { server, factory, pieces, inspectors, random, roundRandom, recordCount };

    faultProbability = FAULT_PROBABILITY;
    for (let round = 1; round <= ROUND_COUNT; round += 1) await runRound(simulation, round);
    faultProbability = 0;
    await syncUntilConverged(simulation);

    const savedRecords = inspectors.flatMap((inspector) => inspector.savedRecords);
    const violationLists = await Promise.all([
      server.queryDatabase((database) => findServerViolations(database, savedRecords)),
      ...inspectors.map(({ device }) => findDeviceViolations(device)),
    ]);
    return { savedCount: savedRecords.length, violations: violationLists.flat() };
  } finally {
    for (const { device } of inspectors) device.close();
    await server.close();
  }
}

async function runRound(simulation: Simulation, round: number): Promise<void> {
  const { server, inspectors, random, recordCount } = simulation;
  while (getProgress(simulation) < round / ROUND_COUNT) {
    await random.pickItem(inspectors).inspectPiece(pickPieceCode(simulation));
    if (random.nextBoolean(YIELD_COUNT / recordCount)) await setImmediate();
  }
  // One device finishes syncing; the others have requests in flight during the fault.
  await random.pickItem(inspectors).device.syncNow();
  for (const { device } of inspectors) device.services.deviceEvents.emitForeground();

  if (round === BACKUP_ROUND) await server.createBackup();
  else if (round === RESTORE_ROUND) await server.restoreBackup();
  else await injectFault(simulation);
}

async function injectFault(simulation: Simulation): Promise<void> {
  const { server, inspectors, roundRandom } = simulation;
  const inspector = roundRandom.pickItem(inspectors);
  const faults: (() => unknown)[] = [
    () => inspector.setOffline(true),
    () => inspectors.forEach((entry) => entry.setOffline(false)),
    () => inspector.killAppWhileSaving(pickPieceCode(simulation), { wipesState: false }),
    () => inspector.killAppWhileSaving(pickPieceCode(simulation), { wipesState: true }),
    () => inspector.device.signOut(),
    () => (roundRandom.nextBoolean(0.3) ? server.restart() : expireSessions(server)),
  ];
  await roundRandom.pickItem(faults)();
}

async function expireSessions(server: RestartableServer): Promise<void> {
  const expiresAt = new Date(0).toISOString();
  await server.queryDatabase((database) =>
    database.updateTable('sessions').set({ expiresAt }).execute(),
  );
}

function getProgress({ inspectors, recordCount }: Simulation): number {
  return inspectors.reduce((sum, { savedRecords }) => sum + savedRecords.length, 0) / recordCount;
}

function pickPieceCode(simulation: Simulation): string {
  const { pieces, random } = simulation;
  const firstIndex = Math.floor(getProgress(simulation) * (pieces.length - ACTIVE_PIECE_COUNT));
  return random.pickItem(pieces.slice(firstIndex, firstIndex + ACTIVE_PIECE_COUNT)).code;
}

/** Deletes, as a supervisor, the records that conflicted with those of another device. */
async function deleteConflictingRecords({ server, factory }: Simulation): Promise<void> {
  await server.queryDatabase(async (database) => {
    for (const { id, error } of await listFailedRecords(database, factory.supervisor)) {
      if (['supervisor_required', 'result_conflict'].includes(error.code)) {
        await deleteFailedRecord(database, factory.supervisor, id);
      }
    }
  });
}

/** After a restore, a record can wait for one of another device, so this takes several passes. */
async function syncUntilConverged(simulation: Simulation): Promise<void> {
  const { inspectors, factory } = simulation;
  for (const inspector of inspectors) {
    const { device } = inspector;
    inspector.setOffline(false);
    await device.syncNow();
    if (device.state.session.status !== 'authenticated') {
      await device.signIn(getFactoryCredentials(factory));
    }
  }
  for (let syncCount = 0; syncCount < MAX_FINAL_SYNC_COUNT; syncCount += 1) {
    const hasConverged = inspectors.every(
      ({ device: { summary } }) => summary.pendingCount + summary.failedCount === 0,
    );
    await Promise.all(inspectors.map(({ device }) => device.syncNow()));
    if (hasConverged) return;
    await deleteConflictingRecords(simulation);
  }
}
