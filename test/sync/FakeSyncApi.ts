import { randomUUID } from 'node:crypto';
import {
  ERROR_STATUS_BY_CODE,
  getCodeKey,
  SESSION_DURATION_MS,
  type BatchResponse,
  type BundleData,
  type ErrorCode,
  type FailedRecord,
  type LoginRequest,
  type LoginResponse,
  type QualityRecord,
  type ReferenceData,
  type User,
} from '@topstitch/domain';
import { ServerError, UnreachableError } from '@/services/api/apiErrors';
import type { SyncApi } from '@/services/api/syncApi';
import type { TokenHolder } from '@/services/api/TokenHolder';
import type { FakeServer } from './FakeServer';

type Method = keyof SyncApi;

export function createServerError(code: ErrorCode): ServerError {
  return new ServerError(ERROR_STATUS_BY_CODE[code], { code, message: code });
}

/** One device's connection to a `FakeServer`. It can be offline, delay, fail or drop a response. */
export class FakeSyncApi implements SyncApi {
  isOffline = false;
  /** The method of every request that the device attempted, in order. */
  readonly requestLog: Method[] = [];
  private readonly errorCodes = new Map<Method, ErrorCode>();
  private readonly barriersByMethod = new Map<Method, Promise<void>>();
  private readonly singleUseBarrierMethods = new Set<Method>();
  private readonly droppedMethods = new Set<Method>();

  constructor(
    readonly server: FakeServer,
    private readonly tokenHolder: TokenHolder,
  ) {}

  get storedRecords(): QualityRecord[] {
    return [...this.server.records.values()];
  }

  /** Answers each request of `method` with the error `code`, until the returned function is called. */
  failRequests(method: Method, code: ErrorCode): () => void {
    this.errorCodes.set(method, code);
    return () => this.errorCodes.delete(method);
  }

  /** Keeps each request of `method` from the server until the returned function is called. */
  delayRequests(method: Method): () => void {
    let releaseRequests: () => void;
    this.barriersByMethod.set(method, new Promise((resolve) => (releaseRequests = resolve)));
    return () => releaseRequests();
  }

  /** Like `delayRequests`, for one request only. */
  delayNextRequest(method: Method): () => void {
    this.singleUseBarrierMethods.add(method);
    return this.delayRequests(method);
  }

  /** The server handles the next request of `method`, but its response never arrives. */
  dropNextResponse(method: Method = 'uploadRecords'): void {
    this.droppedMethods.add(method);
  }

  countRequests(method: Method): number {
    return this.requestLog.filter((entry) => entry === method).length;
  }

  logIn({ factoryCode, userId, password }: LoginRequest): Promise<LoginResponse> {
    const { server } = this;
    return this.sendRequest('logIn', () => {
      const user = server.users.find(({ displayCode }) => displayCode === getCodeKey(userId));
      const isFactory = getCodeKey(factoryCode) === server.catalog.factory.code;
      if (!user || !isFactory || password !== server.password) {
        throw createServerError('invalid_credentials');
      }
      if (server.disabledUserIds.has(user.id)) throw createServerError('account_disabled');

      const token = randomUUID();
      server.userIdsByToken.set(token, user.id);
      const expiresAt = new Date(server.getTimeMs() + SESSION_DURATION_MS).toISOString();
      return { token, expiresAt, user, referenceData: server.getReferenceData(user, null) };
    });
  }

  async logOut(): Promise<void> {
    const token = this.tokenHolder.token ?? '';
    await this.sendAsUser('logOut', () => this.server.userIdsByToken.delete(token));
  }

  fetchReferenceData(cursor: string | null): Promise<ReferenceData> {
    return this.sendAsUser('fetchReferenceData', (user) =>
      this.server.getReferenceData(user, cursor),
    );
  }

  fetchBundleByCode(code: string): Promise<BundleData | null> {
    return this.sendAsUser('fetchBundleByCode', () => this.server.findBundleData(code));
  }

  fetchImageDataUri(imageUrl: string): Promise<string> {
    return this.sendAsUser('fetchImageDataUri', () => `data:image/png;base64,${btoa(imageUrl)}`);
  }

  async uploadPhoto(photoId: string): Promise<void> {
    await this.sendAsUser('uploadPhoto', () => this.server.photoIds.add(photoId));
  }

  uploadRecords(
    records: QualityRecord[],
    unavailablePhotoIds: string[] = [],
  ): Promise<BatchResponse> {
    return this.sendAsUser('uploadRecords', () =>
      this.server.storeBatch(records, unavailablePhotoIds),
    );
  }

  fetchFailedRecords(): Promise<FailedRecord[]> {
    return this.sendAsUser('fetchFailedRecords', () => [...this.server.failedRecords.values()]);
  }

  deleteFailedRecord(recordId: string): Promise<void> {
    return this.sendAsUser('deleteFailedRecord', ({ role }) => {
      if (role !== 'supervisor') throw createServerError('forbidden');
      if (!this.server.failedRecords.delete(recordId)) throw createServerError('not_found');
      this.server.deletedRecordIds.add(recordId);
    });
  }

  private sendAsUser<Result>(method: Method, handle: (user: User) => Result): Promise<Result> {
    const { token } = this.tokenHolder;
    return this.sendRequest(method, () => {
      const userId = this.server.userIdsByToken.get(token ?? '');
      const user = this.server.users.find(({ id }) => id === userId);
      if (user) return handle(user);
      this.tokenHolder.reportRejection(token);
      throw createServerError('unauthenticated');
    });
  }

  private async sendRequest<Result>(method: Method, handle: () => Result): Promise<Result> {
    this.requestLog.push(method);
    const barrier = this.barriersByMethod.get(method);
    if (this.singleUseBarrierMethods.delete(method)) this.barriersByMethod.delete(method);
    await barrier;
    if (this.isOffline) throw new UnreachableError(`${method} failed: the device is offline`);
    const errorCode = this.errorCodes.get(method);
    if (errorCode) throw createServerError(errorCode);

    const result = handle();
    if (this.droppedMethods.delete(method)) {
      throw new UnreachableError(`${method} lost its response`);
    }
    return result;
  }
}
