import { randomUUID } from 'node:crypto';
import type { Dashboard, InspectionRecord, User } from '@topstitch/domain';
import { createTestServices, type TestServices } from '../app/createTestServices';
import { renderApp } from '../app/renderApp';
import { openTab } from '../app/userActions';
import { buildInspection } from '../sync/recordBuilders';
import { buildBundle, TEST_USERS } from '../sync/testCatalog';

interface DashboardOptions {
  user?: User;
  services?: TestServices;
  figures?: Partial<Dashboard>;
}

/** Stores inspections of `count` new pieces on the fake server, as another device would. */
export function storeInspections(
  { syncApi }: TestServices,
  count: number,
  overrides: Partial<InspectionRecord> = {},
): void {
  const bundleState = buildBundle(randomUUID(), { quantity: count });
  syncApi.server.storeBundles(bundleState);
  syncApi.server.storeRecords(
    ...bundleState.pieces.map(({ id, code }) =>
      buildInspection({ pieceId: id, pieceCode: code, ...overrides }),
    ),
  );
}

/** Mounts the app, by default for the supervisor, and opens the Dashboard. */
export async function openDashboard({
  user = TEST_USERS.supervisor,
  services = createTestServices(),
  figures = {},
}: DashboardOptions = {}): Promise<TestServices> {
  services.dashboardApi.dashboardOverrides = figures;
  await renderApp({ user, services });
  await openTab('Dashboard');
  return services;
}
