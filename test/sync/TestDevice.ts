import { randomUUID } from 'node:crypto';
import type { PieceWithState, QualityRecord, User } from '@topstitch/domain';
import type { ServerServices } from '@/services/api/createServerServices';
import type { AppServices } from '@/services/AppServices';
import type { SqlConnection } from '@/services/device/types';
import type { Credentials, SignInFailure } from '@/services/session/authenticationTypes';
import type { LookupResult } from '@/services/sync/lookUpCode';
import type { SyncSummary } from '@/services/sync/syncEvents';
import { createAppRuntime } from '@/store/createAppRuntime';
import { selectUser } from '@/store/session/sessionSlice';
import { signIn, signOut } from '@/store/session/sessionThunks';
import { selectSyncSummary } from '@/store/sync/syncSlice';
import { lookUpCode, saveRecords, syncNow } from '@/store/sync/syncThunks';
import type { AppDispatch, AppRuntime, RootState } from '@/store/types';
import type { InMemoryDevice } from './createSyncTestServices';

type DataServices = InMemoryDevice & ServerServices;

/** The app's real runtime without its screens. */
export class TestDevice<Services extends DataServices = DataServices> {
  private constructor(
    readonly services: Services,
    public runtime: AppRuntime,
  ) {}

  static async start<Services extends DataServices>(
    services: Services,
  ): Promise<TestDevice<Services>> {
    return new TestDevice(services, await createHeadlessRuntime(services));
  }

  get dispatch(): AppDispatch {
    return this.runtime.store.dispatch;
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get summary(): SyncSummary {
    return selectSyncSummary(this.state);
  }

  get user(): User | null {
    return selectUser(this.state);
  }

  signIn(credentials: Credentials): Promise<SignInFailure | null> {
    return this.dispatch(signIn(credentials));
  }

  signOut(): Promise<void> {
    return this.dispatch(signOut());
  }

  saveRecords(...records: QualityRecord[]): Promise<void> {
    return this.dispatch(saveRecords(records));
  }

  async syncNow(): Promise<void> {
    await this.dispatch(syncNow());
  }

  lookUpCode(scannedText: string): Promise<LookupResult> {
    return this.dispatch(lookUpCode(scannedText));
  }

  async lookUpPiece(pieceCode: string): Promise<PieceWithState | undefined> {
    const result = await this.lookUpCode(pieceCode);
    if (result.kind !== 'piece') return undefined;
    return result.bundleState.pieces.find(({ id }) => id === result.pieceId);
  }

  /** Stores a photo file and returns its id. */
  async takePhoto(): Promise<string> {
    const photoId = randomUUID();
    await this.services.photoStorage.savePhoto(photoId, `file:///${photoId}.jpg`);
    return photoId;
  }

  readDatabase<Result>(read: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.runtime.device.database.runRead(read);
  }

  /** Kills the app without a flush, runs `whileKilled`, and starts the app again. */
  async restart(whileKilled?: () => void): Promise<void> {
    this.runtime.dispose();
    this.services.sqlite.killConnection();
    this.services.tokenHolder.token = null;
    whileKilled?.();
    this.runtime = await createHeadlessRuntime(this.services);
  }

  close(): void {
    this.runtime.dispose();
    this.services.sqlite.close();
  }
}

function createHeadlessRuntime(services: DataServices): Promise<AppRuntime> {
  // Only screens use the other services: the camera, the printer and the report clients.
  return createAppRuntime(services as DataServices & AppServices);
}
