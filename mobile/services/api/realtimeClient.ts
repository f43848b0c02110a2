import type { ServerEvents } from '@topstitch/domain';
import { io, type Socket } from 'socket.io-client';
import type { Unsubscribe } from '../device/types';
import { Emitter } from './Emitter';
import type { TokenHolder } from './TokenHolder';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export type RealtimeEvent =
  { type: 'connect' } | { type: 'disconnect' } | { type: 'dashboard:update'; lineId: string };

export interface RealtimeClient {
  /** Does nothing while the socket is connected or is reconnecting by itself. */
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  subscribe(listener: (event: RealtimeEvent) => void): Unsubscribe;
}

export function createRealtimeClient(serverUrl: string, tokenHolder: TokenHolder): RealtimeClient {
  const events = new Emitter<RealtimeEvent>();
  // socket.io reads the path of its URL as a namespace, so a base path goes in `path`.
  const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
  const socket: Socket<ServerEvents> = io(origin, {
    path: pathname,
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token: tokenHolder.token }),
  });
  socket.on('connect', () => events.emit({ type: 'connect' }));
  socket.on('disconnect', () => events.emit({ type: 'disconnect' }));
  socket.on('dashboard:update', ({ lineId }) => events.emit({ type: 'dashboard:update', lineId }));

  return {
    connect() {
      if (!socket.active) socket.connect();
    },
    disconnect() {
      socket.disconnect();
    },
    isConnected: () => socket.connected,
    subscribe: (listener) => events.subscribe(listener),
  };
}
