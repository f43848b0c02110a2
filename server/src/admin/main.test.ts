import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import { expect, it } from 'vitest';
import { findFactory } from './factories/findFactory';

const { createAdmin, getDatabaseUrl, signInInspector } = setUpAdminTests();
const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs `npm run admin` from the admin's own directory, as a scheduled job would. */
function runCommand(admin, commandLine, databaseUrl = getDatabaseUrl()) {
  return spawnSync(
    'npm',
    ['--prefix', REPOSITORY_DIRECTORY, 'run', 'admin', '--', ...commandLine.split(' ')],
    {
      cwd: admin.directory,
      env: { ...process.env, DATABASE_URL: databaseUrl, npm_config_update_notifier: 'false' },
      encoding: 'utf8',
    },
  );
}

it('creates a factory from its options', async () => {
  const admin = await createAdmin();

  const { status } = runCommand(
    admin,
    'factory create --code ACME --name Acme --time-zone Asia/Dhaka --label-printing true --photo-required-on-reject false --modules audits,packaging --inspection-types end-line',
  );

  expect(status).toBe(0);
  expect(await findFactory(admin.database, 'acme')).toMatchObject({
    labelPrintingEnabled: true,
    photoRequiredOnReject: false,
    enabledModules: ['audits', 'packaging'],
    inspectionTypes: ['endline'],
  });
});

it("imports a redirected export, with npm's banner, by a path relative to the caller", async () => {
  const admin = await createAdmin();
  const { stdout: csv } = runCommand(admin, `export lines --factory ${admin.factoryCode}`);
  const fileName = path.basename(await admin.writeTemporaryFile('csv', csv));

  const { status, stdout } = runCommand(
    admin,
    `import lines ${fileName} --factory ${admin.factoryCode}`,
  );

  expect(stdout).toContain('lines: 0 created, 0 updated, 2 unchanged');
  expect(status).toBe(0);
});

it('exits with status 1 and no stack trace when an import fails', async () => {
  const admin = await createAdmin();

  const { status, stderr } = runCommand(
    admin,
    `import lines missing.csv --factory ${admin.factoryCode}`,
  );

  expect(stderr).toContain('Cannot read missing.csv: the file does not exist.');
  expect(stderr).not.toContain('    at ');
  expect(status).toBe(1);
});

it('says how to set a missing DATABASE_URL', async () => {
  const { status, stderr } = runCommand(await createAdmin(), 'factory list', '');

  expect(stderr).toContain('DATABASE_URL is not set');
  expect(status).toBe(1);
});

it('makes devices start a full download after rotate-sync-epoch', async () => {
  const admin = await createAdmin();
  const client = await signInInspector(admin);
  const { cursor } = (await client.get('/reference-data')).json();

  runCommand(admin, 'rotate-sync-epoch');

  expect((await client.get('/reference-data', { cursor })).json().startsFullDownload).toBe(true);
});
