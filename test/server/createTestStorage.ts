import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';

/** Creates a database and a photo directory for one server. `drop` removes both. */
export async function createTestStorage(): Promise<TestDatabase & { photoDirectory: string }> {
  const testDatabase = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'topstitch-photos-'));

  async function drop(): Promise<void> {
    await testDatabase.drop();
    await rm(photoDirectory, { recursive: true });
  }
  return { ...testDatabase, photoDirectory, drop };
}
