import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { getErrorCode } from '@topstitch/server/database/databaseErrors';
import { z } from 'zod';
import { readVariable } from './readVariable';
import { SetupError } from './SetupError';

const POLL_INTERVAL_MS = 250;

const portSchema = z.coerce.number().int().min(1).max(65_535);

export interface DevelopmentPorts {
  api: number;
  metro: number;
  preview: number;
}

/** Reads the ports of `npm run dev`. Throws `SetupError` unless they are distinct and free. */
export async function resolvePorts(): Promise<DevelopmentPorts> {
  const api = await resolvePort('PORT', 3000);
  const metro = await resolvePort('METRO_PORT', 8081);
  const preview = await resolvePort('PREVIEW_PORT', 8082);
  if (api === metro || api === preview || metro === preview) {
    throw new SetupError(
      `PORT, METRO_PORT and PREVIEW_PORT must differ, received ${api}, ${metro} and ${preview}.`,
    );
  }
  return { api, metro, preview };
}

async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const value = readVariable(variableName) ?? defaultPort;
  const { data: port } = portSchema.safeParse(value);
  if (port === undefined) {
    throw new SetupError(`${variableName} must be between 1 and 65535, received "${value}".`);
  }
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    const code = getErrorCode(error);
    const state = code === 'EADDRINUSE' ? 'in use by another program' : `unavailable (${code})`;
    throw new SetupError(
      `Port ${port} is ${state}. Free it, or set ${variableName} to another port.`,
    );
  }
  await once(server.close(), 'close');
  return port;
}

/** Resolves once a local program accepts connections on `port`. It does not keep the process alive. */
export async function waitForPort(port: number): Promise<void> {
  for (;;) {
    const socket = connect(port, 'localhost');
    try {
      await once(socket, 'connect');
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    } finally {
      socket.destroy();
    }
  }
}
