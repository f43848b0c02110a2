import { createTestFactory } from '@test/server/createTestFactory';
import { createTestServer } from '@test/server/createTestServer';
import { expect, it } from 'vitest';

it('answers the health check', async () => {
  const testServer = await createTestServer();
  const factory = await createTestFactory(testServer.database);
  const client = await testServer.signIn(factory.inspector, 'device');

  const response = await client.get('/health');

  expect(response.statusCode).toBe(200);
  await testServer.close();
});
