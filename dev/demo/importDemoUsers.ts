import { readFile } from 'node:fs/promises';
import type { Database } from '@topstitch/server/database/createDatabase';
import Papa from 'papaparse';
import { DEMO_PASSWORD } from './demoLogins';
import { getRunningShiftName } from './history/scheduleHistory';
import { getTablePath, importDemoTable } from './importDemoTable';
import { loadDemoCatalog } from './loadDemoCatalog';

/** Imports the users with the shared password. A user with no shift gets the running one. */
export async function importDemoUsers(database: Database, factoryCode: string): Promise<void> {
  const catalog = await loadDemoCatalog(database, factoryCode);
  const runningShiftName = getRunningShiftName(catalog, Date.now());
  const content = await readFile(getTablePath('users'), 'utf8');
  const { data } = Papa.parse<Record<string, string>>(content, {
    header: true,
    skipEmptyLines: true,
  });
  const rows = data.map((row) => ({
    ...row,
    shift: row.shift || runningShiftName,
    password: DEMO_PASSWORD,
  }));
  await importDemoTable(database, factoryCode, 'users', rows);
}
