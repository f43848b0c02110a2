import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { connectSocket, waitUntil } from '@test/server/testSockets';
import { updateRow } from '@test/server/updateRow';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished } from 'vitest';
import { endUserSessions } from '../auth/sessions';
import { createServer } from '../createServer';

async function connectUser(testServer, user, url = testServer.url) {
  return connectSocket(url, (await testServer.signIn(user)).token);
}

async function startSecondInstance({ databaseUrl, photoDirectory }) {
  const server = await createServer({ databaseUrl, photoDirectory });
  onTestFinished(() => server.close());
  return { server, url: await server.listen({ host: '127.0.0.1', port: 0 }) };
}

async function inspectOnLine(testServer, factory, { id: lineId }) {
  const { pieces } = await factory.createBundle(lineId, { lineId });
  const client = await testServer.signIn(factory.inspector);
  await client.storeRecords(buildInspection(factory, { piece: pieces[0], lineId }));
}

describe('handshake', () => {
  it.for([
    ['auth.token', (token) => ({ auth: { token } })],
    [
      'an Authorization header',
      (token) => ({ extraHeaders: { authorization: `Bearer ${token}` } }),
    ],
  ])(
    'accepts %s on the default transports',
    async ([, buildOptions], { testServer, supervisorClient }) => {
      const socket = io(testServer.url, {
        forceNew: true,
        ...buildOptions(supervisorClient.token),
      });
      onTestFinished(() => void socket.close());

      await waitUntil(() => expect(socket.connected).toBe(true));
    },
  );

  it.for([undefined, 'unknown', { token: 1 }])(
    'refuses the token %j',
    async (token, { testServer }) => {
      await expect(connectSocket(testServer.url, token)).rejects.toThrow('unauthenticated');
    },
  );

  it('refuses an expired token', async ({ testServer, supervisorClient }) => {
    testServer.setCurrentTime('2999-01-01T00:00:00Z');

    await expect(connectSocket(testServer.url, supervisorClient.token)).rejects.toThrow(
      'unauthenticated',
    );
  });
});

describe('dashboard:update', () => {
  it.for([
    ['inspector', [0]],
    ['supervisor', [1, 0]],
    ['manager', [2, 1, 0]],
  ])(
    'reaches the %s for the line indexes %j only',
    async ([role, lineIndexes], { testServer, factory, otherFactory }) => {
      const { updatedLineIds } = await connectUser(testServer, factory[role]);

      await inspectOnLine(testServer, otherFactory, otherFactory.lines[0]);
      for (const line of factory.lines.toReversed()) await inspectOnLine(testServer, factory, line);

      const expectedLineIds = lineIndexes.map((index) => factory.lines[index].id);
      await waitUntil(() => expect(updatedLineIds.toSorted()).toEqual(expectedLineIds.toSorted()));
    },
  );

  it('reaches a socket on another instance', async ({ testServer, factory, inspectorClient }) => {
    const { url } = await startSecondInstance(testServer);
    const { updatedLineIds } = await connectUser(testServer, factory.supervisor, url);

    // The new instance starts to listen for events in the background.
    await waitUntil(async () => {
      await inspectorClient.storeRecords(buildInspection(factory));
      expect(updatedLineIds).toContain(factory.lines[0].id);
    });
  });

  it("follows a change of the user's lines", async ({
    testServer,
    database,
    factory,
    inspectorClient,
  }) => {
    const { updatedLineIds } = await connectUser(testServer, factory.supervisor);
    const [, oldLine, newLine] = factory.lines;
    const lineIds = [newLine.id];
    await updateRow(database, 'users', factory.supervisor.id, { lineIds });
    const waitForNewLineEvent = () => {
      updatedLineIds.length = 0;
      return waitUntil(async () => {
        await inspectorClient.storeRecords(buildInspection(factory, { lineId: newLine.id }));
        expect(updatedLineIds).toContain(newLine.id);
      });
    };
    await waitForNewLineEvent();

    await Promise.all([waitForNewLineEvent(), inspectOnLine(testServer, factory, oldLine)]);

    expect(updatedLineIds).not.toContain(oldLine.id);
  });
});

describe('disconnection', () => {
  it("disconnects a user's sockets on every instance when their sessions end", async ({
    testServer,
    database,
    factory,
  }) => {
    const { url } = await startSecondInstance(testServer);
    const connections = [
      await connectUser(testServer, factory.supervisor),
      await connectUser(testServer, factory.supervisor, url),
      await connectUser(testServer, factory.manager),
    ];

    await endUserSessions(database, factory.supervisor.id);

    await waitUntil(() =>
      expect(connections.map(({ socket }) => socket.connected)).toEqual([false, false, true]),
    );
  });

  it('disconnects a socket whose session expires', async ({ testServer, factory }) => {
    const { socket } = await connectUser(testServer, factory.manager);

    testServer.setCurrentTime('2999-01-01T00:00:00Z');

    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  it('closes with the reason after which a client reconnects', async ({ testServer, factory }) => {
    const { server, url } = await startSecondInstance(testServer);
    const { socket } = await connectUser(testServer, factory.manager, url);
    const reason = new Promise((resolve) => socket.on('disconnect', resolve));

    await server.close();

    expect(await reason).toBe('transport close');
  });
});
