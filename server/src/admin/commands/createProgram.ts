import { Command } from 'commander';
import { rotateSyncEpoch } from '../../reference-data/changeTracking';
import { addExportCommand } from './addExportCommand';
import { addFactoryCommands } from './addFactoryCommands';
import { addImportCommand } from './addImportCommand';
import { addLabelsCommand } from './addLabelsCommand';
import { addStyleCommands } from './addStyleCommands';
import { addUserCommands } from './addUserCommands';
import { runWithDatabase } from './runWithDatabase';

const HELP_TEXT = `
The tool works on the database in DATABASE_URL and needs no running server.
It exits with status 1 on any failure. docs/admin.md has a step-by-step guide.`;

/**
 * Every command loads this module's imports. The libraries for workbooks, images, PDFs and date
 * parsing are slow to load, so they are loaded with `import()` where they are used.
 */
export function createProgram(): Command {
  const program = new Command('npm run admin --')
    .description("Manages Topstitch's factories, users and reference data.")
    .showHelpAfterError('Add --help for usage.')
    .addHelpText('after', HELP_TEXT);

  addFactoryCommands(program);
  addImportCommand(program);
  addExportCommand(program);
  addUserCommands(program);
  addStyleCommands(program);
  addLabelsCommand(program);
  program
    .command('rotate-sync-epoch')
    .description('after restoring a backup, make every device resend its records')
    .action(async () => {
      const syncEpoch = await runWithDatabase(rotateSyncEpoch);
      console.log(
        `The sync epoch is now ${syncEpoch}. Devices resend their records at their next sync.`,
      );
    });
  return program;
}
