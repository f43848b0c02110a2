import type { User } from '@topstitch/domain';
import { recordDeviceSignIn } from '@topstitch/server/auth/devices';
import { createSession } from '@topstitch/server/auth/sessions';
import { createServer, type ServerOptions } from '@topstitch/server/createServer';
import type { FastifyInstance } from 'fastify';
import type { TestDatabase } from './createTestDatabase';
import { createTestStorage } from './createTestStorage';
import { TestClient } from './TestClient';

export interface TestServer extends Omit<TestDatabase, 'drop'> {
  server: FastifyInstance;
  /** The loopback address on which the server listens. */
  url: string;
  photoDirectory: string;
  /** Fixes the server's clock at `time`, or returns to the system clock with null. */
  setCurrentTime: (time: string | null) => void;
  /** Creates a session at the server's current time, without the cost of a password check. */
  signIn: (user: Pick<User, 'id' | 'factoryId' | 'role'>, deviceId?: string) => Promise<TestClient>;
  close: () => Promise<void>;
}

/** Starts a server on its own database. Share one per test file, with a factory per test. */
export async function createTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const { drop, photoDirectory, ...testDatabase } = await createTestStorage();
  const { database, databaseUrl } = testDatabase;
  let fixedTime: string | null = null;
  const getCurrentTime = (): Date => new Date(fixedTime ?? Date.now());
  const server = await createServer({
    databaseUrl,
    photoDirectory,
    getCurrentTime,
    logger: { level: 'error' },
    ...options,
  });

  return {
    ...testDatabase,
    server,
    photoDirectory,
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    setCurrentTime(time) {
      fixedTime = time;
    },
    async signIn(user, deviceId) {
      const now = getCurrentTime();
      if (deviceId) await recordDeviceSignIn(database, user, deviceId, now);
      const session = { userId: user.id, deviceId: deviceId ?? null, now };
      const { token } = await createSession(database, session);
      return new TestClient(server, token);
    },
    async close() {
      await server.close();
      await drop();
    },
  };
}
