import { randomUUID } from 'node:crypto';
import {
  applyRecords,
  ERROR_STATUS_BY_CODE,
  getCodeKey,
  getLookupKeys,
  getRecordPhotoIds,
  type BatchResponse,
  type BundleData,
  type BundleState,
  type Catalog,
  type ErrorCode,
  type Factory,
  type FailedRecord,
  type Piece,
  type QualityRecord,
  type ReferenceData,
  type UploadResult,
  type User,
} from '@topstitch/domain';
import { TEST_BUNDLES, TEST_CATALOG, TEST_PASSWORD, TEST_USERS } from './testCatalog';

interface Cursor {
  syncEpoch: string;
  catalogVersion: number;
  bundleVersion: number;
}

/** The data of one factory, in memory. Several devices can share it. */
export class FakeServer {
  catalog = TEST_CATALOG;
  users: User[] = Object.values(TEST_USERS);
  password = TEST_PASSWORD;
  syncEpoch: string = randomUUID();
  /** Server time minus `Date.now()`. */
  clockOffsetMs = 0;
  utcOffsetMinutes = 0;
  bundlesPerPage = 100;
  readonly disabledUserIds = new Set<string>();
  readonly userIdsByToken = new Map<string, string>();
  readonly records = new Map<string, QualityRecord>();
  readonly photoIds = new Set<string>();
  readonly failedRecords = new Map<string, FailedRecord>();
  readonly deletedRecordIds = new Set<string>();
  /** In version order. Versions come from one counter, which doubles as the change cursor. */
  readonly bundles = new Map<string, BundleState>();
  private lastVersion = 0;

  constructor() {
    this.storeBundles(...Object.values(TEST_BUNDLES));
  }

  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  updateCatalog(changes: Partial<Catalog>): void {
    this.catalog = { ...this.catalog, ...changes, catalogVersion: this.catalog.catalogVersion + 1 };
  }

  updateFactory(changes: Partial<Factory>): void {
    this.updateCatalog({ factory: { ...this.catalog.factory, ...changes } });
  }

  updateUser(userId: string, changes: Partial<User>): void {
    this.users = this.users.map((user) => (user.id === userId ? { ...user, ...changes } : user));
  }

  /** Adds or replaces bundles, as an import does. */
  storeBundles(...bundleStates: BundleState[]): void {
    for (const { bundle, pieces } of bundleStates) {
      this.lastVersion += 1;
      this.bundles.delete(bundle.id);
      this.bundles.set(bundle.id, { bundle: { ...bundle, version: this.lastVersion }, pieces });
    }
  }

  /** Goes back to before the first record, and rotates the sync epoch. */
  restoreEmptyBackup(): void {
    this.records.clear();
    this.photoIds.clear();
    this.bundles.clear();
    this.lastVersion = 0;
    this.storeBundles(...Object.values(TEST_BUNDLES));
    this.syncEpoch = randomUUID();
  }

  findBundleData(scannedText: string): BundleData | null {
    const keys = getLookupKeys(scannedText);
    const match = [...this.bundles.values()].find(
      ({ bundle, pieces }) =>
        !bundle.isArchived &&
        [bundle, ...pieces].some(({ code }) => keys.includes(getCodeKey(code))),
    );
    return match ? flattenBundles([match]) : null;
  }

  getReferenceData(user: User, cursorText: string | null): ReferenceData {
    const { syncEpoch, catalog } = this;
    const sentCursor = cursorText ? (JSON.parse(cursorText) as Cursor) : null;
    const cursor = sentCursor?.syncEpoch === syncEpoch ? sentCursor : null;
    const changedBundles = [...this.bundles.values()].filter(
      ({ bundle }) =>
        bundle.version > (cursor?.bundleVersion ?? 0) && user.lineIds.includes(bundle.lineId),
    );
    const page = changedBundles.slice(0, this.bundlesPerPage);
    const bundleVersion = page.at(-1)?.bundle.version ?? this.lastVersion;
    const { catalogVersion } = catalog;

    return {
      ...(cursor?.catalogVersion === catalogVersion ? {} : catalog),
      ...flattenBundles(page),
      user,
      catalogVersion,
      syncEpoch,
      cursor: JSON.stringify({ syncEpoch, catalogVersion, bundleVersion }),
      hasMore: changedBundles.length > page.length,
      startsFullDownload: cursor === null,
      totalBundleCount: cursor === null ? changedBundles.length : null,
      serverTime: new Date(this.getTimeMs()).toISOString(),
      utcOffsetMinutes: this.utcOffsetMinutes,
    };
  }

  /** Ingests `records`. A test can call it to act as another device. */
  storeRecords(...records: QualityRecord[]): BatchResponse {
    return this.storeBatch(records, []);
  }

  storeBatch(records: QualityRecord[], unavailablePhotoIds: string[]): BatchResponse {
    const bundleIds = new Set<string>();
    const results = records.map((record) => {
      const piece = this.findPiece(record);
      const result = this.storeRecord(record, piece, unavailablePhotoIds);
      if (piece && result.status === 200) bundleIds.add(piece.bundleId);
      return result;
    });
    return {
      results,
      ...flattenBundles([...bundleIds].flatMap((id) => this.bundles.get(id) ?? [])),
    };
  }

  private storeRecord(
    record: QualityRecord,
    piece: Piece | undefined,
    unavailablePhotoIds: string[],
  ): UploadResult {
    const { id } = record;
    const bundleState = piece && this.bundles.get(piece.bundleId);
    if (this.records.has(id)) return { id, status: 200 };
    if (this.deletedRecordIds.has(id)) return this.refuseRecord(record, 'record_deleted');
    if (!bundleState) return this.refuseRecord(record, 'piece_not_found');
    const missingPhotoIds = getRecordPhotoIds(record).filter(
      (photoId) => !this.photoIds.has(photoId),
    );
    if (missingPhotoIds.some((photoId) => !unavailablePhotoIds.includes(photoId))) {
      return this.refuseRecord(record, 'photo_not_found');
    }

    this.records.set(id, record);
    this.failedRecords.delete(id);
    const pieces = bundleState.pieces.map((entry) =>
      entry.id === piece.id ? applyRecords(entry, [record]) : entry,
    );
    this.storeBundles({ ...bundleState, pieces });
    return { id, status: 200 };
  }

  private refuseRecord(record: QualityRecord, code: ErrorCode): UploadResult {
    const { id } = record;
    const error = { code, message: code };
    const status = ERROR_STATUS_BY_CODE[code];
    const lineId = record.recordType === 'inspection' ? record.lineId : null;
    if (status === 422) {
      this.failedRecords.set(id, { id, lineId, record, error, failedAt: record.createdAt });
    }
    return { id, status, error };
  }

  private findPiece({ pieceId, pieceCode }: QualityRecord): Piece | undefined {
    const codeKey = getCodeKey(pieceCode);
    return [...this.bundles.values()]
      .flatMap(({ pieces }) => pieces)
      .find(({ id, code }) => (pieceId ? id === pieceId : getCodeKey(code) === codeKey));
  }
}

function flattenBundles(bundleStates: BundleState[]): BundleData {
  const data: BundleData = {
    bundles: bundleStates.map(({ bundle }) => bundle),
    pieces: [],
    repairTickets: [],
  };
  for (const { openRepairTicket, ...piece } of bundleStates.flatMap(({ pieces }) => pieces)) {
    data.pieces.push(piece);
    if (openRepairTicket) data.repairTickets.push(openRepairTicket);
  }
  return data;
}
