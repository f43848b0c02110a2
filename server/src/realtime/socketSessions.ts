import type { ServerEvents, User } from '@topstitch/domain';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { parseBearerToken } from '../auth/parseBearerToken';
import { findSession, findSessions, type Session } from '../auth/sessions';
import type { Database } from '../database/createDatabase';

type ClientEvents = Record<string, never>;
type SocketData = Pick<Session, 'tokenHash' | 'user'>;
export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
type SessionSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export function getFactoryRoom(factoryId: string): string {
  return `factory:${factoryId}`;
}

export function getLineRoom(factoryId: string, lineId: string): string {
  return `factory:${factoryId}:line:${lineId}`;
}

/** Puts the socket in exactly the rooms that the user's role and lines allow. */
export function assignRooms(socket: SessionSocket, { factoryId, role, lineIds }: User): void {
  const rooms =
    role === 'manager'
      ? [getFactoryRoom(factoryId)]
      : lineIds.map((lineId) => getLineRoom(factoryId, lineId));
  for (const room of socket.rooms) {
    if (room !== socket.id && !rooms.includes(room)) void socket.leave(room);
  }
  void socket.join(rooms);
}

/** Returns whether the handshake's token is valid, and stores its session on the socket. */
export async function authenticateSocket(
  database: Database,
  socket: SessionSocket,
  now: Date,
): Promise<boolean> {
  const { auth, headers } = socket.handshake;
  const token: unknown = auth.token ?? parseBearerToken(headers.authorization);
  const session = typeof token === 'string' && (await findSession(database, token, now));
  if (!session) return false;
  socket.data = { tokenHash: session.tokenHash, user: session.user };
  return true;
}

/**
 * Disconnects this instance's sockets whose sessions ended or expired, and applies changed roles
 * and lines to the rest. Polling covers changes from any process and misses none in an outage.
 */
export async function revalidateSockets(
  database: Database,
  socketServer: SocketServer,
  now: Date,
): Promise<void> {
  const sockets = [...socketServer.sockets.sockets.values()];
  if (sockets.length === 0) return;

  const tokenHashes = sockets.map((socket) => socket.data.tokenHash);
  const sessions = await findSessions(database, tokenHashes, now);
  const usersByTokenHash = new Map(sessions.map(({ tokenHash, user }) => [tokenHash, user]));
  for (const socket of sockets.filter(({ connected }) => connected)) {
    const user = usersByTokenHash.get(socket.data.tokenHash);
    if (user) assignRooms(socket, user);
    else socket.disconnect(true);
  }
}
