import { listFactories } from '@topstitch/server/admin/factories/findFactory';
import type { Database } from '@topstitch/server/database/createDatabase';
import { createDemoFactory } from './createDemoFactory';
import { DEMO_FACTORY_CODE } from './demoLogins';
import { importDemoUsers } from './importDemoUsers';
import { seedDemoHistory } from './seedDemoHistory';

interface DemoStorage {
  database: Database;
  photoDirectory: string;
}

/**
 * Creates the demo factory in the machine's time zone if it is missing, assigns the running shift
 * to its sign-in users, and extends its history to the current time.
 */
export async function ensureDemoFactory({ database, photoDirectory }: DemoStorage): Promise<void> {
  const factories = await listFactories(database);

  if (factories.some((factory) => factory.code === DEMO_FACTORY_CODE)) {
    await importDemoUsers(database, DEMO_FACTORY_CODE);
  } else {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await createDemoFactory(database, { code: DEMO_FACTORY_CODE, timeZone });
  }
  await seedDemoHistory(database, { code: DEMO_FACTORY_CODE, photoDirectory });
}
