import type { ServerServices } from '../api/createServerServices';
import type { Database } from '../database/Database';
import type { DeviceEvents, KeyValueStorage, PhotoStorage, RandomSource } from '../device/types';
import type { ServerClock } from './ServerClock';

/** What the data layer needs, with or without a session. */
export interface DeviceContext extends ServerServices {
  database: Database;
  clock: ServerClock;
  deviceId: string;
  secureStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
  deviceEvents: DeviceEvents;
  randomSource: RandomSource;
}

export interface SyncContext extends DeviceContext {
  factoryId: string;
  /**
   * Aborted when the session ends. Check it directly before each request: the token may by then
   * belong to a user of another factory.
   */
  signal: AbortSignal;
}
