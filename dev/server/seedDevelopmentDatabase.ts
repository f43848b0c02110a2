import type { Database } from '@topstitch/server/database/createDatabase';
import { DEMO_FACTORY_CODE, DEMO_LOGINS } from '../demo/demoLogins';
import { ensureDemoFactory } from '../demo/ensureDemoFactory';

/**
 * Creates or updates the demo factory and returns true. Returns false without writing when the
 * database holds another factory, because the test logins have a published password.
 */
export async function seedDevelopmentDatabase(
  database: Database,
  photoDirectory: string,
): Promise<boolean> {
  if (await hasOtherFactory(database)) return false;
  await ensureDemoFactory({ database, photoDirectory });
  return true;
}

/** An admin can also choose the code DEMO, so the demo factory must have a test login too. */
async function hasOtherFactory(database: Database): Promise<boolean> {
  const factoryIdsWithTestLogin = database
    .selectFrom('users')
    .select('factoryId')
    .where('displayCode', '=', DEMO_LOGINS.disabled.userId);
  const otherFactory = await database
    .selectFrom('factories')
    .select('id')
    .where((builder) =>
      builder('code', '!=', DEMO_FACTORY_CODE).or('id', 'not in', factoryIdsWithTestLogin),
    )
    .executeTakeFirst();
  return otherFactory !== undefined;
}
