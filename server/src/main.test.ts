import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_PASSWORD } from '@test/server/createTestUser';
import { it } from '@test/server/factoryFixtures';
import { startServerProcess } from '@test/server/startServerProcess';
import { waitUntil } from '@test/server/testSockets';
import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';

async function startProcess({ databaseUrl, photoDirectory }) {
  const serverProcess = await startServerProcess({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    LOG_LEVEL: 'debug',
  });
  onTestFinished(async () => void (await serverProcess.stop()));
  return serverProcess;
}

function postLogin(url, factory) {
  return fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ factoryCode: factory.code, userId: 'QC1', password: TEST_PASSWORD }),
  });
}

describe('server process', () => {
  it('logs requests without passwords or tokens', async ({ testServer, factory }) => {
    const { url, stop, getOutput } = await startProcess(testServer);

    const { token } = await (await postLogin(url, factory)).json();
    await fetch(`${url}/failed-records`, { headers: { authorization: `Bearer ${token}` } });
    await stop();

    expect(getOutput()).toContain('"url":"/failed-records"');
    expect(getOutput()).not.toContain(TEST_PASSWORD);
    expect(getOutput()).not.toContain(token);
  });

  it('finishes a request in progress on SIGTERM', async ({ testServer, database, factory }) => {
    const { url, stop, getOutput } = await startProcess(testServer);
    const lockingTransaction = await database.startTransaction().execute();
    await sql`lock table login_attempts`.execute(lockingTransaction);
    const response = postLogin(url, factory);
    await waitUntil(() => expect(getOutput()).toContain('/auth/login'));

    const exitCode = stop();
    await waitUntil(() => expect(getOutput()).toContain('shutting down'));
    await lockingTransaction.commit().execute();

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('reads from .env the variables that the environment lacks', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'topstitch-environment-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(path.join(directory, '.env'), 'DATABASE_URL=invalid\nPORT=invalid\n');

    const startup = startServerProcess({ DATABASE_URL: undefined, PORT: '0' }, directory);

    await expect(startup).rejects.toThrow(/:\n {2}DATABASE_URL must start with postgres:\/\/\n$/);
  });

  it('exits with one message when the configuration is invalid', async () => {
    await expect(startServerProcess({ DATABASE_URL: '' })).rejects.toThrow(
      /code 1: The server cannot start\..*\n {2}DATABASE_URL is required[^\n]*\n$/,
    );
  });
});
