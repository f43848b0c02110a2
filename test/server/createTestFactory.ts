import { randomUUID } from 'node:crypto';
import { getCodeKey, type User } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import type { NewRow } from '@topstitch/server/database/tables';
import { createTestBundle, type TestBundle } from './createTestBundle';
import { createTestCatalog, type TestCatalog } from './createTestCatalog';
import { createTestUser } from './createTestUser';

export interface TestFactory extends TestCatalog {
  id: string;
  code: string;
  /** Both inspectors work on line 1. */
  inspector: User;
  secondInspector: User;
  /** Supervises lines 1 and 2. */
  supervisor: User;
  manager: User;
  /** B1 on line 1, in size M, with the pieces B1-001 to B1-020. */
  bundle: TestBundle;
  /** Inserts another bundle, by default of 20 pieces on line 1. */
  createBundle: (code: string, overrides?: Partial<NewRow<'bundles'>>) => Promise<TestBundle>;
  /** Inserts another user, by default an inspector of line 1 on the day shift. */
  createUser: (displayCode: string, overrides?: Partial<User>) => Promise<User>;
}

/** Inserts a small factory with a unique code, by default in Asia/Dhaka (UTC+6). */
export async function createTestFactory(
  database: Database,
  factoryOverrides: Partial<NewRow<'factories'>> = {},
): Promise<TestFactory> {
  const { id = randomUUID(), code = `F-${id.slice(0, 8)}` } = factoryOverrides;
  const defaults = { name: 'Test Apparel', timeZone: 'Asia/Dhaka' };
  await database
    .insertInto('factories')
    .values({ ...defaults, id, code, codeKey: getCodeKey(code), ...factoryOverrides })
    .execute();
  const catalog = await createTestCatalog(database, id);
  const lineId = catalog.lines[0].id;
  const bundleDefaults = { factoryId: id, styleId: catalog.style.id, lineId };
  const userDefaults = { factoryId: id, lineIds: [lineId], shiftId: catalog.dayShift.id };

  const createBundle: TestFactory['createBundle'] = (bundleCode, overrides) =>
    createTestBundle(database, { ...bundleDefaults, code: bundleCode, ...overrides });
  const createUser: TestFactory['createUser'] = (displayCode, overrides) =>
    createTestUser(database, { ...userDefaults, displayCode, ...overrides });

  return {
    ...catalog,
    id,
    code,
    inspector: await createUser('QC1'),
    secondInspector: await createUser('QC2'),
    supervisor: await createUser('SUP1', {
      role: 'supervisor',
      lineIds: [lineId, catalog.lines[1].id],
    }),
    manager: await createUser('MGR1', { role: 'manager', lineIds: [], shiftId: null }),
    bundle: await createBundle('B1'),
    createBundle,
    createUser,
  };
}
