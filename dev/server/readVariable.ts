import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE = new URL('../../.env', import.meta.url);

/** Returns the variable `name` from the environment, else from `envFile`. Empty counts as unset. */
export function readVariable(name: string, envFile: URL | string = ENV_FILE): string | undefined {
  const content = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';
  const fileVariables = parseEnv(content) as NodeJS.Dict<string>;
  return process.env[name] || fileVariables[name] || undefined;
}
