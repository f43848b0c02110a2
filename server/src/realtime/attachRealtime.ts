import { createAdapter } from '@socket.io/postgres-adapter';
import type { ErrorCode } from '@topstitch/domain';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { RouteDependencies } from '../http/RouteDependencies';
import { scheduleTask } from '../http/scheduleTask';
import { createAdapterPool } from './createAdapterPool';
import { KeyedThrottle } from './KeyedThrottle';
import {
  assignRooms,
  authenticateSocket,
  getFactoryRoom,
  getLineRoom,
  revalidateSockets,
  type SocketServer,
} from './socketSessions';

const UPDATE_INTERVAL_MS = 1_000;
const REVALIDATION_INTERVAL_MS = 1_000;
const ADAPTER_CLOSE_INTERVAL_MS = 50;
/** Clients send only the handshake. */
const MAX_MESSAGE_BYTES = 4_096;

interface RealtimeOptions extends Pick<RouteDependencies, 'database' | 'getCurrentTime'> {
  databaseUrl: string;
}

/** The client receives `code` as the message of its `connect_error`. */
function createHandshakeError(code: ErrorCode): Error {
  return new Error(code);
}

async function closeSocketServer(socketServer: SocketServer, adapterPool: pg.Pool): Promise<void> {
  await socketServer.close();
  // An adapter that is closed while it connects keeps that connection until it is closed again.
  const timer = setInterval(() => socketServer.sockets.adapter.close(), ADAPTER_CLOSE_INTERVAL_MS);
  await adapterPool.end();
  clearInterval(timer);
}

/** Serves Socket.IO on the server's port until it closes. Returns the event publisher. */
export function attachRealtime(
  server: FastifyInstance,
  { database, databaseUrl, getCurrentTime }: RealtimeOptions,
): RouteDependencies['publishDashboardUpdate'] {
  const throttle = new KeyedThrottle(UPDATE_INTERVAL_MS);
  const adapterPool = createAdapterPool(databaseUrl);
  const socketServer: SocketServer = new Server(server.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler(error) {
        // Each repeated `adapter.close()` publishes a message, which the ended pool refuses.
        if (adapterPool.ending) return;
        server.log.warn({ err: error }, 'Socket.IO adapter query failed');
      },
    }),
  });

  socketServer.use((socket, next) => {
    authenticateSocket(database, socket, getCurrentTime()).then(
      (isValid) => next(isValid ? undefined : createHandshakeError('unauthenticated')),
      () => next(createHandshakeError('database_unavailable')),
    );
  });
  socketServer.on('connection', (socket) => assignRooms(socket, socket.data.user));
  scheduleTask(server, 'socket revalidation', REVALIDATION_INTERVAL_MS, () =>
    revalidateSockets(database, socketServer, getCurrentTime()),
  );

  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect.
  server.addHook('preClose', async () => {
    socketServer.engine.close();
  });
  server.addHook('onClose', async () => {
    throttle.flushActions();
    await closeSocketServer(socketServer, adapterPool);
  });

  return (factoryId, lineIds) => {
    for (const lineId of lineIds) {
      const rooms = [getFactoryRoom(factoryId), getLineRoom(factoryId, lineId)];
      throttle.runAction(lineId, () => socketServer.to(rooms).emit('dashboard:update', { lineId }));
    }
  };
}
