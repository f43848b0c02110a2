import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer, type ServerOptions } from '@topstitch/server/createServer';
import { createDatabase, type Database } from '@topstitch/server/database/createDatabase';
import { rotateSyncEpoch } from '@topstitch/server/reference-data/changeTracking';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { createTestDatabase, runMaintenanceStatement } from '../../server/createTestDatabase';

/** The real server on its own database. It keeps its address across a restart or a restore. */
export class RestartableServer {
  url = 'http://127.0.0.1:0';
  private instance: FastifyInstance | undefined;

  private constructor(
    private readonly databaseName: string,
    private readonly temporaryDirectory: string,
    private readonly options: ServerOptions,
  ) {}

  static async start(
    registerPlugins?: ServerOptions['registerPlugins'],
  ): Promise<RestartableServer> {
    const { database, databaseName, databaseUrl } = await createTestDatabase();
    await database.destroy();
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'topstitch-simulation-'));
    const photoDirectory = path.join(temporaryDirectory, 'photos');
    await mkdir(photoDirectory);

    const options = { databaseUrl, photoDirectory, registerPlugins };
    const server = new RestartableServer(databaseName, temporaryDirectory, options);
    await server.restart();
    return server;
  }

  /** Connects only for `operation`, because PostgreSQL cannot copy a database that is in use. */
  async queryDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    const database = createDatabase(this.options.databaseUrl);
    try {
      return await operation(database);
    } finally {
      await database.destroy();
    }
  }

  async restart(whileStopped?: () => Promise<void>): Promise<void> {
    await this.instance?.close();
    await whileStopped?.();
    const { hostname, port } = new URL(this.url);
    this.instance = await createServer(this.options);
    this.url = await this.instance.listen({ host: hostname, port: Number(port) });
  }

  createBackup(): Promise<void> {
    return this.restart(async () => {
      await copyDatabase(this.databaseName, this.backupName);
      await cp(this.options.photoDirectory, this.backupDirectory, { recursive: true });
    });
  }

  /** Goes back to the backup's rows and photos, and rotates the sync epoch as the admin must. */
  restoreBackup(): Promise<void> {
    return this.restart(async () => {
      await copyDatabase(this.backupName, this.databaseName);
      await rm(this.options.photoDirectory, { recursive: true });
      await cp(this.backupDirectory, this.options.photoDirectory, { recursive: true });
      await this.queryDatabase(rotateSyncEpoch);
    });
  }

  async close(): Promise<void> {
    await this.instance?.close();
    await dropDatabase(this.databaseName);
    await dropDatabase(this.backupName);
    await rm(this.temporaryDirectory, { recursive: true });
  }

  private get backupName(): string {
    return `${this.databaseName}_backup`;
  }

  private get backupDirectory(): string {
    return path.join(this.temporaryDirectory, 'backup');
  }
}

function dropDatabase(name: string): Promise<void> {
  return runMaintenanceStatement(sql`drop database if exists ${sql.id(name)} with (force)`);
}

async function copyDatabase(sourceName: string, targetName: string): Promise<void> {
  await dropDatabase(targetName);
  await runMaintenanceStatement(
    sql`create database ${sql.id(targetName)} template ${sql.id(sourceName)}`,
  );
}
