import { loadEnvironmentFile } from '../config';
import {
  DatabaseConnectionError,
  getErrorCode,
  isDatabaseUnavailable,
} from '../database/databaseErrors';
import { AdminError } from './AdminError';
import { createProgram } from './commands/createProgram';

// A reader such as `head` may close the pipe before an export ends.
process.stdout.on('error', (error) => {
  if (getErrorCode(error) !== 'EPIPE') console.error(`Cannot write the output: ${error.message}`);
  process.exit(1);
});

try {
  loadEnvironmentFile();
  // npm runs scripts in the repository root. Relative paths mean the directory it was run from.
  const { npm_lifecycle_event: scriptName, INIT_CWD: initialDirectory } = process.env;
  if (scriptName === 'admin' && initialDirectory) process.chdir(initialDirectory);
  await createProgram().parseAsync();
} catch (error) {
  if (error instanceof AdminError || error instanceof DatabaseConnectionError) {
    console.error(error.message);
  } else if (isDatabaseUnavailable(error)) {
    console.error(`PostgreSQL became unavailable (${String(error)}). Run the command again.`);
  } else {
    console.error(error);
  }
  process.exitCode = 1;
}
