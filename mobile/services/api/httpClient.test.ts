import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSyncTestServices } from '@test/sync/createSyncTestServices';
import { buildInspection } from '@test/sync/recordBuilders';
import { getTestCredentials } from '@test/sync/testCatalog';
import { TestDevice } from '@test/sync/TestDevice';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { ServerError, UnreachableError } from './apiErrors';
import { createServerServices } from './createServerServices';

async function connectToServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createServerServices(`http://127.0.0.1:${server.address().port}/`);
}

function createHtmlHandler(status) {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>');
}

function createErrorHandler(status, code) {
  return (_request, response) =>
    response.writeHead(status).end(JSON.stringify({ error: { code, message: code } }));
}

it('sends the token', async () => {
  const { httpClient, tokenHolder } = await connectToServer((request, response) => {
    response.end(JSON.stringify(request.headers.authorization));
  });
  tokenHolder.token = 'token-1';

  expect(await httpClient.getJson('/echo', z.string())).toBe('Bearer token-1');
});

it('keeps query text intact', async () => {
  const { httpClient } = await connectToServer((request, response) => {
    response.end(JSON.stringify(new URL(request.url, 'http://localhost').searchParams.get('code')));
  });

  const code = await httpClient.getJson('/echo', z.string(), { params: { code: 'A&B +#১' } });

  expect(code).toBe('A&B +#১');
});

it.each([200, 401, 403, 413, 502])(
  'keeps a record pending when a captive portal or proxy answers %i with HTML',
  async (status) => {
    const portal = await connectToServer(createHtmlHandler(status));
    const services = createSyncTestServices();
    services.syncApi.uploadRecords = portal.syncApi.uploadRecords;
    const device = await TestDevice.start(services);
    onTestFinished(() => device.close());
    await device.signIn(getTestCredentials());

    await device.saveRecords(buildInspection());
    await device.syncNow();

    expect(device.summary).toMatchObject({ pendingCount: 1, failedCount: 0 });
  },
);

it.each([
  ['fetchImageDataUri', 200],
  ['deleteFailedRecord', 200],
  ['fetchBundleByCode', 404],
])('rejects %s as unreachable when an HTML page has status %i', async (method, status) => {
  const { syncApi } = await connectToServer(createHtmlHandler(status));

  await expect(syncApi[method]('id-1')).rejects.toThrow(UnreachableError);
});

it('returns an image as a data URI', async () => {
  const { syncApi } = await connectToServer((_request, response) =>
    response.writeHead(200, { 'Content-Type': 'image/png' }).end(Buffer.from([0, 255, 128])),
  );

  expect(await syncApi.fetchImageDataUri('/image')).toBe('data:image/png;base64,AP+A');
});

it('reads the error code of a refused download', async () => {
  const { httpClient } = await connectToServer(createErrorHandler(403, 'forbidden'));

  await expect(httpClient.getBytes('/export', 'application/')).rejects.toMatchObject({
    status: 403,
    code: 'forbidden',
  });
});

it('reports a timeout as unreachable', async () => {
  const { httpClient } = await connectToServer(() => undefined);

  await expect(httpClient.getJson('/slow', z.unknown(), { timeoutMs: 20 })).rejects.toThrow(
    UnreachableError,
  );
});

it.each([
  ['reports a 401 for the current token', 'token-1', 1],
  ['ignores a 401 for a token that was replaced during the request', 'token-2', 0],
])('%s', async (_name, currentToken, expectedRejectionCount) => {
  const { syncApi, tokenHolder } = await connectToServer(
    createErrorHandler(401, 'unauthenticated'),
  );
  let rejectionCount = 0;
  tokenHolder.subscribeToRejection(() => (rejectionCount += 1));
  tokenHolder.token = 'token-1';

  const request = syncApi.fetchFailedRecords();
  tokenHolder.token = currentToken;

  await expect(request).rejects.toThrow(ServerError);
  expect(rejectionCount).toBe(expectedRejectionCount);
});
