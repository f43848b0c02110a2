import type { User } from '@topstitch/domain';
import { onTestFinished } from 'vitest';
import { createSyncTestServices, type SyncTestServices } from './createSyncTestServices';
import { FakeServer } from './FakeServer';
import { getTestCredentials, TEST_USERS } from './testCatalog';
import { TestDevice } from './TestDevice';

interface TestDeviceOptions {
  /** Null leaves the device signed out. */
  user?: User | null;
  server?: FakeServer;
}

/** Starts a signed-in and synced device for the current Vitest test. */
export async function createTestDevice({
  user = TEST_USERS.inspector,
  server = new FakeServer(),
}: TestDeviceOptions = {}): Promise<
  SyncTestServices & { device: TestDevice<SyncTestServices>; server: FakeServer }
> {
  const services = createSyncTestServices(server);
  const device = await TestDevice.start(services);
  onTestFinished(() => device.close());

  if (user) {
    const failure = await device.signIn(getTestCredentials(user));
    if (failure) throw new Error(`sign-in of ${user.displayCode} failed: ${failure}`);
    await device.syncNow();
  }
  return { ...services, device, server };
}
