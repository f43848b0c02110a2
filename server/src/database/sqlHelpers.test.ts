import { createTestDatabase } from '@test/server/createTestDatabase';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { toRecordset } from './sqlHelpers';

it("keeps a recordset row's null or absent value where the first row has a value", async () => {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const recordset = toRecordset('voids', [
    { deviceId: 'D1' },
    { deviceId: null },
    {},
    { deviceId: 'D1' },
  ]);

  const { rows } = await sql`select device_id from ${recordset}`.execute(database);

  expect(rows.map(({ deviceId }) => deviceId)).toEqual(['D1', null, null, 'D1']);
});
