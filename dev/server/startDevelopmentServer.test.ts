import { tmpdir } from 'node:os';
import { createTestDatabase } from '@test/server/createTestDatabase';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startDevelopmentServer } from './startDevelopmentServer';

const PREVIEW_ORIGIN = 'http://localhost:8082';

describe('startDevelopmentServer', () => {
  let testDatabase;
  let server;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    server = await startDevelopmentServer({
      databaseUrl: testDatabase.databaseUrl,
      photoDirectory: tmpdir(),
      host: '127.0.0.1',
      port: 0,
    });
  });

  afterAll(async () => {
    await server.close();
    await testDatabase.drop();
  });

  it('answers the preflight of an authenticated PUT', async () => {
    const response = await fetch(`http://127.0.0.1:${server.port}/targets`, {
      method: 'OPTIONS',
      headers: {
        origin: PREVIEW_ORIGIN,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });

    expect(response.headers.get('access-control-allow-methods')).toContain('PUT');
    expect(response.headers.get('access-control-allow-headers')).toBe('authorization');
  });

  it('lets the preview read a 401 response', async () => {
    const response = await fetch(`http://127.0.0.1:${server.port}/reference-data`, {
      headers: { origin: PREVIEW_ORIGIN },
    });

    expect(response.status).toBe(401);
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });
});
