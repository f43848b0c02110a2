import { tmpdir } from 'node:os';
import { createTestDatabase } from '@test/server/createTestDatabase';
import { createTestFactory } from '@test/server/createTestFactory';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEMO_FACTORY_CODE } from '../demo/demoLogins';
import { seedDevelopmentDatabase } from './seedDevelopmentDatabase';

describe('seedDevelopmentDatabase', () => {
  it.each(['ACME', DEMO_FACTORY_CODE])(
    "adds no test login to a database that holds an admin's factory %s",
    async (code) => {
      const { database, drop } = await createTestDatabase();
      onTestFinished(drop);
      await createTestFactory(database, { code });
      const userQuery = database.selectFrom('users').selectAll().orderBy('id');
      const expectedUsers = await userQuery.execute();

      const isSeeded = await seedDevelopmentDatabase(database, tmpdir());

      expect(isSeeded).toBe(false);
      expect(await userQuery.execute()).toEqual(expectedUsers);
    },
  );
});
