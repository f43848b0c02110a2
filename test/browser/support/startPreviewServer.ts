import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../../dev/expoEnvironment';
import { REPOSITORY_DIRECTORY } from '../../../dev/paths';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/browser/.output');

/** Builds the browser preview for production and serves it, unless `PREVIEW_URL` names one. */
export async function startPreviewServer(): Promise<{ url: string; close: () => void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };

  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: path.dirname(OUTPUT_DIRECTORY),
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    },
  );

  const server = createServer(sirv(OUTPUT_DIRECTORY, { maxAge: 3600, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
