import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { waitUntil } from '@test/server/testSockets';
import { expect, onTestFinished } from 'vitest';
import { createServerServices } from './createServerServices';

function createClient(serverUrl, token) {
  const { realtimeClient, tokenHolder, syncApi } = createServerServices(serverUrl);
  const events = [];
  tokenHolder.token = token;
  realtimeClient.subscribe((event) => events.push(event));
  onTestFinished(() => realtimeClient.disconnect());
  return { realtimeClient, tokenHolder, syncApi, events };
}

it("reports a record on the user's line", async ({ testServer, factory }) => {
  const client = await testServer.signIn(factory.inspector);
  const { realtimeClient, events } = createClient(testServer.url, client.token);
  const { pieces } = await factory.createBundle('R1');
  const inspection = buildInspection(factory, { piece: pieces[0] });
  realtimeClient.connect();
  await waitUntil(() => expect(realtimeClient.isConnected()).toBe(true));

  await client.storeRecords(inspection);

  const expectedEvent = { type: 'dashboard:update', lineId: inspection.lineId };
  await waitUntil(() => expect(events).toContainEqual(expectedEvent));
});

it('connects with the next token after the server ends the session', async ({
  testServer,
  factory,
}) => {
  const client = await testServer.signIn(factory.inspector);
  const { realtimeClient, tokenHolder, syncApi } = createClient(testServer.url, client.token);
  realtimeClient.connect();
  await waitUntil(() => expect(realtimeClient.isConnected()).toBe(true));
  await syncApi.logOut();
  await waitUntil(() => expect(realtimeClient.isConnected()).toBe(false));

  tokenHolder.token = (await testServer.signIn(factory.inspector)).token;
  realtimeClient.connect();

  await waitUntil(() => expect(realtimeClient.isConnected()).toBe(true));
});
