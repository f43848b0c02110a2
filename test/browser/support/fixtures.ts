import { randomUUID } from 'node:crypto';
import { test as baseTest } from '@playwright/test';
import { createDemoFactory } from '../../../dev/demo/createDemoFactory';
import { DEMO_LOGINS } from '../../../dev/demo/demoLogins';
import type { DeviceSizeName } from '../../deviceSizes';
import { openDevice, type Device } from './Device';
import { findTimeZoneAtHour } from './findTimeZoneAtHour';
import { startBackend, type Backend } from './startBackend';

export { expect } from '@playwright/test';

interface TestFixtures {
  deviceSize: DeviceSizeName;
  /** A demo factory of this test's own, with no history, in the middle of its day shift. */
  factoryCode: string;
  /** Returns the rows that the server holds for this test's factory, oldest first. */
  selectRows: (table: 'inspections' | 'repairTickets' | 'defects') => Promise<object[]>;
  /** Opens the app on a new device and signs in. A null `login` stops at Sign-in. */
  openDevice: (login?: keyof typeof DEMO_LOGINS | null) => Promise<Device>;
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  deviceSize: ['phone', { option: true }],

  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  async factoryCode({ backend: { database } }, provide) {
    const code = `T${randomUUID().slice(0, 8)}`.toUpperCase();
    await createDemoFactory(database, { code, timeZone: findTimeZoneAtHour(16) });
    await provide(code);
  },

  selectRows: ({ backend: { database }, factoryCode }, provide) =>
    provide((table) =>
      database
        .selectFrom(table)
        .selectAll()
        .where(
          'factoryId',
          '=',
          database.selectFrom('factories').select('id').where('code', '=', factoryCode),
        )
        .orderBy('createdAt')
        .execute(),
    ),

  async openDevice({ browser, backend, factoryCode, deviceSize }, provide) {
    const devices: Device[] = [];
    await provide(async (login = 'inspector') => {
      const url = `${process.env.PREVIEW_URL}/?apiPort=${backend.apiPort}`;
      const device = await openDevice(browser, { url, factoryCode, deviceSize });
      devices.push(device);
      if (login) {
        await device.signIn(DEMO_LOGINS[login].userId);
        await device.waitUntilSynced();
      }
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
  },
});
