import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/topstitch_dev';
const ENV_FILE = new URL('../../.env', import.meta.url);

/** Returns DATABASE_URL from the environment, else from `envFile`, else the localhost default. */
export function getDevelopmentDatabaseUrl(envFile: URL | string = ENV_FILE): string {
  const fileVariables: NodeJS.Dict<string> = existsSync(envFile)
    ? parseEnv(readFileSync(envFile, 'utf8'))
    : {};
  return process.env.DATABASE_URL || fileVariables.DATABASE_URL || DEFAULT_DATABASE_URL;
}
