import { setTimeout } from 'node:timers/promises';
import type { QualityRecord } from '@topstitch/domain';
import { hasSavedRecord } from '@/store/sync/syncThunks';
import type { TestFactory } from '../../server/createTestFactory';
import { buildRandomRecords } from './buildRandomRecords';
import { getFactoryCredentials, type ConnectedDevice } from './createConnectedDevice';
import type { SeededRandom } from '../../../dev/demo/SeededRandom';

const PHOTO_PROBABILITY = 0.03;
const SIGN_IN_RETRY_DELAY_MS = 20;
/** A save takes fewer microtasks than this, so kills fall before, inside and after it. */
const MAX_MICROTASKS_BEFORE_KILL = 60;

/** Simulates the users of one shared device. */
export class SimulatedInspector {
  readonly savedRecords: QualityRecord[] = [];

  constructor(
    readonly device: ConnectedDevice,
    private readonly factory: TestFactory,
    private readonly random: SeededRandom,
  ) {}

  async inspectPiece(pieceCode: string): Promise<void> {
    const records = await this.scanPiece(pieceCode);
    if (records.length === 0 || !this.device.user) return;
    await this.device.saveRecords(...records);
    this.savedRecords.push(...records);
  }

  /** Kills the app during a save, which must then be stored whole or not at all. */
  async killAppWhileSaving(
    pieceCode: string,
    { wipesState }: { wipesState: boolean },
  ): Promise<void> {
    const { device } = this;
    const records = await this.scanPiece(pieceCode);
    let isReportedSaved = false;
    if (device.user) void device.saveRecords(...records).then(() => (isReportedSaved = true));
    for (let count = this.random.nextInteger(MAX_MICROTASKS_BEFORE_KILL); count > 0; count -= 1) {
      await Promise.resolve();
    }
    await device.restart(() => wipesState && device.services.stateStorage.values.clear());

    const storedFlags = await Promise.all(
      records.map(({ id }) => device.dispatch(hasSavedRecord(id))),
    );
    if (isReportedSaved || storedFlags.includes(true)) this.savedRecords.push(...records);
  }

  setOffline(isOffline: boolean): void {
    this.device.services.network.isOffline = isOffline;
    this.device.services.deviceEvents.emitNetworkChange(!isOffline);
  }

  private async scanPiece(pieceCode: string): Promise<QualityRecord[]> {
    const { device, factory, random } = this;
    while (!device.user) {
      const user = random.pickItem([factory.inspector, factory.secondInspector]);
      if (await device.signIn(getFactoryCredentials(factory, user))) {
        await setTimeout(SIGN_IN_RETRY_DELAY_MS);
      }
    }
    const { user } = device;
    const result = await device.lookUpCode(pieceCode);
    if (device.state.session.status === 'needsPassword' && device.summary.isOnline) {
      await device.signIn(getFactoryCredentials(factory, user));
    }

    const piece =
      result.kind === 'piece'
        ? result.bundleState.pieces.find(({ id }) => id === result.pieceId)
        : undefined;
    const state = result.kind === 'unknownOffline' ? result.pieceState : piece;
    if (!state) throw new Error(`lookup of ${pieceCode} returned ${result.kind}`);
    const photoIds = random.nextBoolean(PHOTO_PROBABILITY) ? [await device.takePhoto()] : [];
    return buildRandomRecords(factory, random, {
      pieceCode,
      pieceId: piece?.id ?? null,
      inspectorId: user.id,
      state,
      photoIds,
    });
  }
}
