import { TEST_PASSWORD } from '@test/server/createTestUser';
import { it } from '@test/server/factoryFixtures';
import { describeResponse, TestClient } from '@test/server/TestClient';
import { updateRow } from '@test/server/updateRow';
import { loginResponseSchema } from '@topstitch/domain';
import { describe, expect } from 'vitest';

function postLogin(testServer, factory, overrides = {}) {
  const payload = {
    factoryCode: factory.code,
    userId: 'QC1',
    password: TEST_PASSWORD,
    ...overrides,
  };
  return testServer.server.inject({ method: 'POST', url: '/auth/login', payload });
}

async function failSignIns(testServer, factory, attemptCount, userId = 'QC1') {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await postLogin(testServer, factory, { userId, password: 'wrong' });
  }
}

describe('POST /auth/login', () => {
  it('returns the profile, a 12-hour session and reference data', async ({
    testServer,
    factory,
  }) => {
    testServer.setCurrentTime('2025-07-13T02:00:00.000Z');

    const body = loginResponseSchema.parse((await postLogin(testServer, factory)).json());

    expect(body).toMatchObject({
      user: factory.inspector,
      expiresAt: '2025-07-13T14:00:00.000Z',
      referenceData: { factory: { id: factory.id }, bundles: [{ code: 'B1' }] },
    });
  });

  it('returns a token that authenticates requests', async ({ testServer, factory }) => {
    const { token } = (await postLogin(testServer, factory)).json();

    const response = await new TestClient(testServer.server, token).get('/reference-data');

    expect(describeResponse(response)).toBe('200');
  });

  it('accepts a null deviceId', async ({ testServer, factory }) => {
    const response = await postLogin(testServer, factory, { deviceId: null });

    expect(describeResponse(response)).toBe('200');
  });

  it('ignores letter case and surrounding whitespace in the codes', async ({
    testServer,
    factory,
  }) => {
    const response = await postLogin(testServer, factory, {
      factoryCode: factory.code.toLowerCase(),
      userId: ' qc1 ',
    });

    expect(describeResponse(response)).toBe('200');
  });

  it('stores only a hash of the token', async ({ testServer, database, factory }) => {
    const { token } = (await postLogin(testServer, factory)).json();

    const sessions = await database.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  it('returns the same error for a wrong password, user or factory', async ({
    testServer,
    factory,
  }) => {
    const wrongFields = [{ password: 'wrong' }, { userId: 'wrong' }, { factoryCode: 'wrong' }];

    const responses = await Promise.all(
      wrongFields.map((fields) => postLogin(testServer, factory, fields)),
    );

    expect(describeResponse(responses[0])).toBe('401 invalid_credentials');
    expect(new Set(responses.map(({ body }) => body)).size).toBe(1);
  });

  it.for([
    [{ isDisabled: true }, TEST_PASSWORD, '403 account_disabled'],
    [{ isDisabled: true }, 'wrong', '401 invalid_credentials'],
    [{ isArchived: true }, TEST_PASSWORD, '401 invalid_credentials'],
  ])(
    'answers an account with %j and password %s by %s',
    async ([changes, password, expected], { testServer, database, factory }) => {
      await updateRow(database, 'users', factory.inspector.id, changes);

      const response = await postLogin(testServer, factory, { password });

      expect(describeResponse(response)).toBe(expected);
    },
  );

  it('registers the inspector on the device', async ({ testServer, factory, storedRows }) => {
    await postLogin(testServer, factory, { deviceId: 'tablet' });

    expect(await storedRows.listRows('deviceInspectors')).toMatchObject([
      { deviceId: 'tablet', inspectorId: factory.inspector.id },
    ]);
  });
});

describe('sign-in throttle', () => {
  it.for(['QC1', 'UNKNOWN'])(
    'refuses %s after 10 failures',
    async (userId, { testServer, factory }) => {
      await failSignIns(testServer, factory, 10, userId);

      const response = await postLogin(testServer, factory, { userId: userId.toLowerCase() });

      expect(describeResponse(response)).toBe('429 too_many_attempts');
    },
  );

  it('does not throttle other accounts at the same address', async ({ testServer, factory }) => {
    await failSignIns(testServer, factory, 10);

    const response = await postLogin(testServer, factory, { userId: 'QC2' });

    expect(describeResponse(response)).toBe('200');
  });

  it('ends after 5 minutes', async ({ testServer, factory }) => {
    testServer.setCurrentTime('2025-07-13T02:00:00Z');
    await failSignIns(testServer, factory, 10);
    testServer.setCurrentTime('2025-07-13T02:05:00Z');

    const response = await postLogin(testServer, factory);

    expect(describeResponse(response)).toBe('200');
  });

  it('restarts the count after a successful sign-in', async ({ testServer, factory }) => {
    await failSignIns(testServer, factory, 9);
    await postLogin(testServer, factory);
    await failSignIns(testServer, factory, 1);

    const response = await postLogin(testServer, factory);

    expect(describeResponse(response)).toBe('200');
  });
});
