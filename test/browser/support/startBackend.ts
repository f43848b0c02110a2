import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Database } from '@topstitch/server/database/createDatabase';
import { startDevelopmentServer } from '../../../dev/server/startDevelopmentServer';
import { createTestDatabase } from '../../server/createTestDatabase';

export interface Backend {
  database: Database;
  photoDirectory: string;
  apiPort: number;
  close: () => Promise<void>;
}

/** Starts the real server on an empty database of its own. */
export async function startBackend(): Promise<Backend> {
  const { database, databaseUrl, drop } = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'topstitch-photos-'));
  const server = await startDevelopmentServer({
    databaseUrl,
    photoDirectory,
    host: '127.0.0.1',
    port: 0,
  });

  async function close(): Promise<void> {
    await server.close();
    await drop();
    await rm(photoDirectory, { recursive: true });
  }
  return { database, photoDirectory, apiPort: server.port, close };
}

/** Returns a fixed-offset time zone in which the current hour is `localHour`. */
export function findTimeZoneAtHour(localHour: number): string {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is the opposite of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
