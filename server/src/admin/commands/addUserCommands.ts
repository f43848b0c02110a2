import type { Command } from 'commander';
import type { Database } from '../../database/createDatabase';
import { parseCode } from '../cells/parseText';
import { resetUserPassword, setUserDisabled, type Account } from '../users/manageUser';
import { createFactoryOption, createOptionParser } from './commandOptions';
import { runWithDatabase } from './runWithDatabase';

/** Adds a subcommand whose `run` changes one account and returns the message to print. */
function addAccountCommand(
  userCommand: Command,
  name: string,
  run: (database: Database, account: Account) => Promise<string>,
): Command {
  return userCommand
    .command(name)
    .argument('<user_id>', 'the ID that the user types at sign-in', createOptionParser(parseCode))
    .addOption(createFactoryOption())
    .action(async (userId: string, { factory: factoryCode }: { factory: string }) => {
      console.log(await runWithDatabase((database) => run(database, { factoryCode, userId })));
    });
}

export function addUserCommands(program: Command): void {
  const userCommand = program
    .command('user')
    .description('disable or enable a user, or reset a password; "import users" creates users');

  addAccountCommand(userCommand, 'disable', async (database, account) => {
    await setUserDisabled(database, account, true);
    return `${account.userId} is disabled and signed out.`;
  }).description('sign the user out and refuse their sign-in');

  addAccountCommand(userCommand, 'enable', async (database, account) => {
    await setUserDisabled(database, account, false);
    return `${account.userId} is enabled.`;
  }).description('let a disabled user sign in again');

  addAccountCommand(userCommand, 'reset-password', async (database, account) => {
    const password = await resetUserPassword(database, account);
    return `New password of ${account.userId}, shown only this once: ${password}`;
  }).description('sign the user out and print a new password');
}
