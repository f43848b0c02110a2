import { execFileSync } from 'node:child_process';
import { OFFLINE_EXPO_ENVIRONMENT } from '../expoEnvironment';
import { MOBILE_DIRECTORY } from '../paths';

/** The release configuration requires an address. The reserved `.invalid` domain never resolves. */
const SERVER_URL = 'https://topstitch.invalid';

/** Runs a command of the expo package in mobile/ and returns its standard output. */
export function runExpoTool(tool: 'expo' | 'expo-modules-autolinking', args: string[]): string {
  return execFileSync('npx', ['--no', '--', tool, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: '1', TOPSTITCH_SERVER_URL: SERVER_URL },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
