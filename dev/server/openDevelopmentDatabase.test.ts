import { createTestDatabase, runMaintenanceStatement } from '@test/server/createTestDatabase';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getDevelopmentDatabaseUrl } from './databaseUrl';
import { openDevelopmentDatabase } from './openDevelopmentDatabase';

describe('openDevelopmentDatabase', () => {
  it('creates and migrates a missing database', async () => {
    const { databaseName, databaseUrl, drop } = await createTestDatabase();
    await drop();

    const database = await openDevelopmentDatabase(databaseUrl);
    onTestFinished(async () => {
      await database.destroy();
      await runMaintenanceStatement(sql`drop database ${sql.id(databaseName)} with (force)`);
    });

    expect(await database.selectFrom('factories').selectAll().execute()).toEqual([]);
  });

  it('reports a refused login', async () => {
    const url = new URL(getDevelopmentDatabaseUrl());
    url.username = 'topstitch_missing_user';

    await expect(openDevelopmentDatabase(url.href)).rejects.toThrow(
      'refused the login of user "topstitch_missing_user"',
    );
  });
});
