import { INSPECTOR_PASSWORD, setUpAdminTests } from '@test/admin/setUpAdminTests';
import { describe, expect, it } from 'vitest';
import { formatImportReport } from '../imports/formatImportReport';
import { resetUserPassword, setUserDisabled } from './manageUser';

const { createAdmin, signInInspector, getLoginStatus } = setUpAdminTests();
const USER_LINES = ['user_id,name,role,lines', 'QC1,Rina,inspector,L1'];

async function createSignedInUser() {
  const admin = await createAdmin();
  const client = await signInInspector(admin);
  const getSessionStatus = async () => (await client.get('/reference-data')).statusCode;
  return { admin, getSessionStatus, account: { factoryCode: admin.factoryCode, userId: 'qc1' } };
}

describe('importing users', () => {
  it('generates a password that signs in', async () => {
    const admin = await createAdmin();

    const { generatedPasswords } = await admin.importCsv('users', USER_LINES);

    expect(await getLoginStatus(admin, 'QC1', generatedPasswords[0].password)).toBe(200);
  });

  it('prints no password in a dry run', async () => {
    const admin = await createAdmin();

    const report = await admin.importCsv('users', USER_LINES, { isDryRun: true });

    expect(formatImportReport('users', report, true)).not.toContain('password');
  });

  it("reads an HR sheet's header and value spellings", async () => {
    const admin = await createAdmin();

    await admin.importCsv('users', [
      'Employee ID;Full name;Designation;Line;Language;Password',
      '007;Farid;Line Supervisor;l2, L1;Bangla;secret-1',
    ]);

    expect(await admin.exportLines('users')).toEqual([
      '007,Farid,supervisor,L2|L1,,bn,false,false',
    ]);
  });

  it('reads lines that are stacked in one cell', async () => {
    const admin = await createAdmin();

    await admin.importCsv('users', ['user_id,name,role,lines', 'QC1,Rina,inspector,"L1\nL2"']);

    expect(await admin.exportLines('users')).toEqual(['QC1,Rina,inspector,L1|L2,,,false,false']);
  });

  it.each(['', INSPECTOR_PASSWORD])(
    'keeps the session and password for the cell %j',
    async (cell) => {
      const { admin, getSessionStatus } = await createSignedInUser();

      const report = await admin.importCsv('users', [
        'user_id,name,role,password',
        `QC1,Rina,inspector,${cell}`,
      ]);

      expect(report).toMatchObject({ unchangedCount: 1, generatedPasswords: [] });
      expect(await getSessionStatus()).toBe(200);
    },
  );

  it.each([
    ['password', 'another-password'],
    ['disabled', 'yes'],
    ['archived', 'yes'],
  ])('ends the session when %s becomes %s', async (columnName, cell) => {
    const { admin, getSessionStatus } = await createSignedInUser();

    await admin.importCsv('users', [
      `user_id,name,role,${columnName}`,
      `QC1,Rina,inspector,${cell}`,
    ]);

    expect(await getSessionStatus()).toBe(401);
  });

  it('leaves an invalid password out of the message', async () => {
    const admin = await createAdmin();

    const result = admin.importCsv('users', [
      'user_id,name,role,password',
      'QC1,Rina,manager,top\tsecret',
    ]);

    await expect(result).rejects.toThrow('Row 2, column password: the cell contains');
  });

  it('leaves the rest of an unquoted password out of the message', async () => {
    const admin = await createAdmin();

    const error = await admin
      .importCsv('users', ['user_id,name,role,password', 'QC1,Rina,manager,top,secret'])
      .catch((thrownError) => thrownError);

    expect(error.message).toContain("Row 2, column 5: the cell is beyond the header's 4 columns");
  });
});

describe('user commands', () => {
  it('disables a user, whom a later import does not enable', async () => {
    const { admin, account, getSessionStatus } = await createSignedInUser();

    await setUserDisabled(admin.database, account, true);
    await admin.importCsv('users', USER_LINES);

    expect(await getSessionStatus()).toBe(401);
    expect(await getLoginStatus(admin, 'QC1', INSPECTOR_PASSWORD)).toBe(403);
  });

  it('enables a user without restoring the old session', async () => {
    const { admin, account, getSessionStatus } = await createSignedInUser();
    await setUserDisabled(admin.database, account, true);

    await setUserDisabled(admin.database, account, false);

    expect(await getSessionStatus()).toBe(401);
    expect(await getLoginStatus(admin, 'QC1', INSPECTOR_PASSWORD)).toBe(200);
  });

  it('replaces the password and ends the session', async () => {
    const { admin, account, getSessionStatus } = await createSignedInUser();

    const password = await resetUserPassword(admin.database, account);

    expect(await getSessionStatus()).toBe(401);
    expect(await getLoginStatus(admin, 'QC1', INSPECTOR_PASSWORD)).toBe(401);
    expect(await getLoginStatus(admin, 'QC1', password)).toBe(200);
  });

  it('names an unknown user', async () => {
    const { database, factoryCode } = await createAdmin();

    await expect(resetUserPassword(database, { factoryCode, userId: 'QC9' })).rejects.toThrow(
      'has no user "QC9"',
    );
  });
});
