import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_PHOTO_DIRECTORY } from '@topstitch/server/config';
import { DatabaseConnectionError } from '@topstitch/server/database/databaseErrors';
import { getDevelopmentDatabaseUrl } from './server/databaseUrl';
import { findLanAddress } from './server/findLanAddress';
import { formatStartupSummary } from './server/formatStartupSummary';
import { openDevelopmentDatabase } from './server/openDevelopmentDatabase';
import { resolvePorts, waitForPort } from './server/ports';
import { readVariable } from './server/readVariable';
import { runBundlers } from './server/runBundlers';
import { seedDevelopmentDatabase } from './server/seedDevelopmentDatabase';
import { SetupError } from './server/SetupError';
import { startDevelopmentServer } from './server/startDevelopmentServer';

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { 'fake-printer': { type: 'boolean' } } });
  const ports = await resolvePorts();
  const databaseUrl = getDevelopmentDatabaseUrl();
  const photoDirectory = path.resolve(readVariable('PHOTO_DIRECTORY') ?? DEFAULT_PHOTO_DIRECTORY);

  const database = await openDevelopmentDatabase(databaseUrl);
  console.log(
    'Preparing the development database. The first run also generates two weeks of history.',
  );
  const isSeeded = await seedDevelopmentDatabase(database, photoDirectory).finally(() =>
    database.destroy(),
  );

  const server = await startDevelopmentServer({
    databaseUrl,
    photoDirectory,
    host: '0.0.0.0',
    port: ports.api,
  });
  void waitForPort(ports.preview).then(() =>
    console.log(formatStartupSummary({ ports, lanAddress: findLanAddress(), isSeeded })),
  );

  const hasSucceeded = await runBundlers({
    ports,
    hasFakePrinter: values['fake-printer'] ?? false,
  });
  await server.close();
  process.exitCode = hasSucceeded ? 0 : 1;
}

try {
  await startDevelopment();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof DatabaseConnectionError)) throw error;
  console.error(`${error.message}\nSet variables in the environment or in .env; see .env.example.`);
  process.exitCode = 1;
}
