import { createTestDatabase } from '@test/server/createTestDatabase';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { runRetryingTransaction } from './runRetryingTransaction';

it('completes both transactions of a deadlock', async () => {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  let attemptCount = 0;
  let releaseBarrier;
  const barrier = new Promise((resolve) => (releaseBarrier = resolve));
  const lockInOrder = (firstKey, secondKey) =>
    runRetryingTransaction(database, async (transaction) => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(transaction);
      attemptCount += 1;
      if (attemptCount === 2) releaseBarrier();
      await barrier;
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(transaction);
    });

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(attemptCount).toBe(3);
});
