import { it } from '@test/server/factoryFixtures';
import { describeResponse } from '@test/server/TestClient';
import { updateRow } from '@test/server/updateRow';
import { describe, expect } from 'vitest';
import { endUserSessions } from './sessions';

describe('sessions', () => {
  it('ends only the session that signs out', async ({ testServer, factory, inspectorClient }) => {
    const otherDeviceClient = await testServer.signIn(factory.inspector);

    await inspectorClient.post('/auth/logout', {});

    expect((await inspectorClient.get('/reference-data')).statusCode).toBe(401);
    expect((await otherDeviceClient.get('/reference-data')).statusCode).toBe(200);
  });

  it("ends one user's sessions on request", async ({
    database,
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    await endUserSessions(database, factory.inspector.id);

    expect((await inspectorClient.get('/reference-data')).statusCode).toBe(401);
    expect((await supervisorClient.get('/reference-data')).statusCode).toBe(200);
  });

  it('refuses the session of a disabled user', async ({ database, factory, inspectorClient }) => {
    await updateRow(database, 'users', factory.inspector.id, { isDisabled: true });

    const response = await inspectorClient.get('/reference-data');

    expect(describeResponse(response)).toBe('401 unauthenticated');
  });
});
