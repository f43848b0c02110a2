import { randomUUID } from 'node:crypto';
import { TokenHolder } from '@/services/api/TokenHolder';
import type { AppServices } from '@/services/AppServices';
import { FakeDeviceEvents } from './FakeDeviceEvents';
import { FakeRealtimeClient } from './FakeRealtimeClient';
import { FakeServer } from './FakeServer';
import { FakeSyncApi } from './FakeSyncApi';
import { InMemoryKeyValueStorage } from './InMemoryKeyValueStorage';
import { InMemoryPhotoStorage } from './InMemoryPhotoStorage';
import { InMemorySqlite } from './InMemorySqlite';

export interface InMemoryDevice extends Pick<AppServices, 'openDatabase' | 'randomSource'> {
  sqlite: InMemorySqlite;
  stateStorage: InMemoryKeyValueStorage;
  secureStorage: InMemoryKeyValueStorage;
  photoStorage: InMemoryPhotoStorage;
  deviceEvents: FakeDeviceEvents;
}

export interface SyncTestServices
  extends InMemoryDevice, Pick<AppServices, 'serverUrl' | 'tokenHolder'> {
  syncApi: FakeSyncApi;
  realtimeClient: FakeRealtimeClient;
}

export function createInMemoryDevice(photoContent?: Blob): InMemoryDevice {
  const sqlite = new InMemorySqlite();
  return {
    sqlite,
    openDatabase: () => sqlite.openConnection(),
    stateStorage: new InMemoryKeyValueStorage(),
    secureStorage: new InMemoryKeyValueStorage(),
    photoStorage: new InMemoryPhotoStorage(photoContent),
    deviceEvents: new FakeDeviceEvents(),
    randomSource: { createUuid: () => randomUUID() },
  };
}

/** The services of one device. A second runtime on the same services is a restart after a kill. */
export function createSyncTestServices(server = new FakeServer()): SyncTestServices {
  const tokenHolder = new TokenHolder();
  return {
    ...createInMemoryDevice(),
    serverUrl: 'http://localhost',
    tokenHolder,
    syncApi: new FakeSyncApi(server, tokenHolder),
    realtimeClient: new FakeRealtimeClient(),
  };
}
