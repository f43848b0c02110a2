import path from 'node:path';
import { concurrently } from 'concurrently';
import { OFFLINE_EXPO_ENVIRONMENT } from '../expoEnvironment';
import { REPOSITORY_DIRECTORY } from '../paths';
import type { DevelopmentPorts } from './ports';

interface BundlerOptions {
  ports: DevelopmentPorts;
  hasFakePrinter: boolean;
}

/**
 * Runs Metro for the development build and for the browser preview, until one of them exits or
 * this process receives a signal. Resolves to whether both exited without an error.
 */
export function runBundlers({ ports, hasFakePrinter }: BundlerOptions): Promise<boolean> {
  const env = {
    ...OFFLINE_EXPO_ENVIRONMENT,
    BROWSER: 'none',
    EXPO_PUBLIC_API_PORT: String(ports.api),
    EXPO_PUBLIC_FAKE_PRINTER: String(hasFakePrinter),
  };
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --dev-client --port ${ports.metro}`,
        cwd: path.join(REPOSITORY_DIRECTORY, 'dev/phone'),
        env,
      },
      {
        name: 'preview',
        command: `expo start --web --port ${ports.preview}`,
        cwd: path.join(REPOSITORY_DIRECTORY, 'dev/browser'),
        env,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  return result.then(
    () => true,
    () => false,
  );
}
