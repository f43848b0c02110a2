import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions, PlaywrightTestConfig } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../../dev/paths';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return chromiumPath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
} satisfies LaunchOptions;

export const BROWSER_CONFIG: PlaywrightTestConfig = {
  globalSetup: path.join(import.meta.dirname, 'globalSetup.ts'),
  outputDir: path.join(REPOSITORY_DIRECTORY, '.output/playwright'),
  testMatch: '*.spec.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000 },
};
