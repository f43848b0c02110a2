import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/paths';
import packageJson from '../../package.json' with { type: 'json' };

const SOURCE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/src');
const NODE_ARGUMENTS = [
  ...packageJson.scripts.start.split(' ').filter((argument) => argument.startsWith('--max-')),
  `--import=${createRequire(import.meta.url).resolve('tsx')}`,
  path.join(SOURCE_DIRECTORY, 'main.ts'),
];
const LISTENING_PATTERN = /Server listening at (https?:\/\/[\d.:]+)/;
const MAX_OUTPUT_LENGTH = 100_000;

interface ServerProcess {
  url: string;
  processId: number | undefined;
  /** Returns the end of what the process has written to stdout and stderr. */
  getOutput: () => string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop: () => Promise<number | null>;
}

/**
 * Starts the production entry on a free loopback port. Rejects with its output if it exits. The
 * default `workingDirectory` keeps the developer's `.env` from being loaded.
 */
export function startServerProcess(
  variables: Record<string, string | undefined>,
  workingDirectory = SOURCE_DIRECTORY,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: workingDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...variables },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  let url: string | undefined;

  function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    function appendOutput(text: string): void {
      output = (output + text).slice(-MAX_OUTPUT_LENGTH);
      url ??= LISTENING_PATTERN.exec(output)?.[1];
      if (url) resolve({ url, processId: child.pid, getOutput: () => output, stop });
    }

    child.stdout.setEncoding('utf8').on('data', appendOutput);
    child.stderr.setEncoding('utf8').on('data', appendOutput);
    void exitCode.then((code) => reject(new Error(`server exited with code ${code}: ${output}`)));
  });
}
