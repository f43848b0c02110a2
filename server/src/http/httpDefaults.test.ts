import { it } from '@test/server/factoryFixtures';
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
