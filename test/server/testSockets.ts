import type { ServerEvents } from '@topstitch/domain';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

interface TestSocket {
  socket: Socket<ServerEvents>;
  /** The line of each `dashboard:update` received so far. */
  updatedLineIds: string[];
}

/** Connects until the test ends. Rejects with the handshake's error. */
export function connectSocket(url: string, token: unknown): Promise<TestSocket> {
  const options = {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  };
  const socket: Socket<ServerEvents> = io(url, options);
  onTestFinished(() => void socket.close());
  const updatedLineIds: string[] = [];
  socket.on('dashboard:update', ({ lineId }) => updatedLineIds.push(lineId));

  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve({ socket, updatedLineIds }));
    socket.on('connect_error', reject);
  });
}

/** Retries `assertion` until it passes. The timeout only bounds a failing test. */
export function waitUntil(assertion: () => unknown): Promise<unknown> {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 100 });
}
