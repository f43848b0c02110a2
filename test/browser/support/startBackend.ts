import type { Database } from '@topstitch/server/database/createDatabase';
import { startDevelopmentServer } from '../../../dev/server/startDevelopmentServer';
import { createTestStorage } from '../../server/createTestStorage';

export interface Backend {
  database: Database;
  photoDirectory: string;
  apiPort: number;
  close: () => Promise<void>;
}

/** Starts the real server on an empty database of its own. */
export async function startBackend(): Promise<Backend> {
  const { database, databaseUrl, photoDirectory, drop } = await createTestStorage();
  const server = await startDevelopmentServer({
    databaseUrl,
    photoDirectory,
    host: '127.0.0.1',
    port: 0,
  });

  async function close(): Promise<void> {
    await server.close();
    await drop();
  }
  return { database, photoDirectory, apiPort: server.port, close };
}
