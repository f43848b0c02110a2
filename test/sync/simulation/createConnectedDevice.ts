import type { User } from '@topstitch/domain';
import { z } from 'zod';
import { createServerServices, type ServerServices } from '@/services/api/createServerServices';
import type { SyncApi } from '@/services/api/syncApi';
import type { Credentials } from '@/services/session/authenticationTypes';
import type { TestFactory } from '../../server/createTestFactory';
import { TEST_PASSWORD } from '../../server/createTestUser';
import { createTestImage } from '../../server/testImages';
import { createInMemoryDevice, type InMemoryDevice } from '../createSyncTestServices';
import { TestDevice } from '../TestDevice';

export type ConnectedDevice = TestDevice<
  InMemoryDevice & ServerServices & { network: { isOffline: boolean } }
>;

/** Starts a device whose real HTTP and socket clients talk to `serverUrl`. */
export async function createConnectedDevice(serverUrl: string): Promise<ConnectedDevice> {
  const photo = new Blob([new Uint8Array(await createTestImage())], { type: 'image/jpeg' });
  const serverServices = createServerServices(serverUrl);
  const network = { isOffline: false };
  const sendAbortedRequest = (): Promise<never> =>
    serverServices.httpClient.getJson('/health', z.never(), { signal: AbortSignal.abort() });
  const syncApi = new Proxy(serverServices.syncApi, {
    get: (target, method: keyof SyncApi) =>
      network.isOffline ? sendAbortedRequest : target[method],
  });
  return TestDevice.start({ ...createInMemoryDevice(photo), ...serverServices, syncApi, network });
}

export function getFactoryCredentials(
  factory: TestFactory,
  user: User = factory.inspector,
): Credentials {
  return { factoryCode: factory.code, userId: user.displayCode, password: TEST_PASSWORD };
}
