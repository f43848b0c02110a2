import { createTestDevice } from '@test/sync/createTestDevice';
import { getTestCredentials } from '@test/sync/testCatalog';
import { HOUR_MS } from '@topstitch/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("follows the server's time, also after an offline restart", async () => {
  const { device, server, syncApi } = await createTestDevice({ user: null });
  server.clockOffsetMs = -30 * HOUR_MS;
  await device.signIn(getTestCredentials());
  syncApi.isOffline = true;

  await device.restart(() => vi.setSystemTime(Date.now() + HOUR_MS));

  expect(device.runtime.clock.getTimeMs()).toBe(server.getTimeMs());
  expect(device.user).not.toBeNull();
});

it('never goes back to before the last contact', async () => {
  const { device } = await createTestDevice();
  const lastContactMs = Date.now();

  vi.setSystemTime(0);

  expect(device.runtime.clock.getTimeMs()).toBe(lastContactMs);
});

it('is not moved by a slow response', async () => {
  const { device } = await createTestDevice();
  const sentAtMs = Date.now();
  vi.setSystemTime(sentAtMs + 9_000);

  device.runtime.clock.recordContact(new Date(sentAtMs + 100).toISOString(), sentAtMs);

  expect(device.runtime.clock.getTimeMs()).toBe(Date.now());
});

it("follows the server's time when the device clock is set back during the request", async () => {
  const { device } = await createTestDevice();
  const sentAtMs = Date.now();
  vi.setSystemTime(sentAtMs - HOUR_MS);

  device.runtime.clock.recordContact(new Date(sentAtMs).toISOString(), sentAtMs);
  vi.setSystemTime(Date.now() + 1_000);

  expect(device.runtime.clock.getTimeMs()).toBe(sentAtMs + 1_000);
});
