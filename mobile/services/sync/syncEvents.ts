import type { Catalog, User } from '@topstitch/domain';
import type { DownloadProgress } from '../database/downloadStates';
import type { RecordCounts } from '../database/recordQueries';

export interface SyncSummary extends RecordCounts {
  /** When the server last acknowledged a record, or answered a pull with nothing pending. */
  lastSyncAt: string | null;
  /** False from a request that our server did not answer until one that it does. */
  isOnline: boolean;
  /** Why the last upload stopped although the server was reachable. */
  uploadProblem: 'server' | 'device' | null;
  download: DownloadProgress | null;
  isStorageLow: boolean;
}

export interface ReferenceUpdate {
  user: User;
  /** Null when the catalog is unchanged. */
  catalog: Catalog | null;
  utcOffsetMinutes: number;
}

export type SyncEvent =
  | { type: 'summaryChanged'; changes: Partial<SyncSummary> }
  | { type: 'referenceUpdated'; update: ReferenceUpdate }
  | { type: 'localDataChanged' }
  | { type: 'imageStored'; url: string };
