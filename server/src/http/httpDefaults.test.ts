import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { expect } from 'vitest';

it.for(['/reference-data', '/dashboard', '/unknown'])(
  'forbids caching the response to %s',
  async (url, { supervisorClient }) => {
    const { headers } = await supervisorClient.get(url);

    expect(headers['cache-control']).toBe('no-store');
  },
);

it('lets a photo be cached', async ({ inspectorClient }) => {
  const photoId = await inspectorClient.storePhoto();

  const { headers } = await inspectorClient.get(`/photos/${photoId}`);

  expect(headers['cache-control']).toMatch(/^private, max-age=/);
});

it('accepts a JSON content type with no body', async ({ inspectorClient }) => {
  const headers = { 'content-type': 'application/json' };

  const response = await inspectorClient.sendRequest({
    method: 'POST',
    url: '/auth/logout',
    headers,
  });

  expect(response.statusCode).toBe(204);
});

it.for([
  ['/dashboard', ['date', 'shiftId', 'lineId', 'type']],
  ['/reports/production-summary', ['groupBy', 'floorId', 'styleId', 'operation']],
  ['/reports/qc-performance', ['defectTypeId', 'sort', 'cursor', 'limit']],
])('ignores on %s the empty parameters %j', async ([url, names], { testServer, factory }) => {
  const createdAt = '2026-07-13T04:00:00Z';
  testServer.setCurrentTime(createdAt);
  const client = await testServer.signIn(factory.supervisor);
  await client.storeRecords(
    buildInspection(factory, { inspectorId: factory.supervisor.id, createdAt }),
  );
  const range = { startDate: '2026-07-13', endDate: '2026-07-13' };
  const emptyValues = Object.fromEntries(names.map((name) => [name, '']));

  const response = await client.get(url, { ...range, ...emptyValues });

  expect(response.json()).toMatchObject({ totals: { inspectedCount: 1 } });
});
