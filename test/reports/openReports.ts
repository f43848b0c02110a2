import { act } from '@testing-library/react-native';
import type { User } from '@topstitch/domain';
import { createTestServices, type TestServices } from '@test/app/createTestServices';
import { renderApp } from '@test/app/renderApp';
import { advanceTime, openTab } from '@test/app/userActions';
import { buildTotals } from '@test/dashboard/figureBuilders';
import { TEST_LINES, TEST_USERS } from '@test/sync/testCatalog';
import type { FakeReportsApi } from './FakeReportsApi';

const REFETCH_TIMEOUT_MS = 4_000;

/** Opens the Reports tab. Unless `apiState` has other totals, 200 pieces have 14 defects. */
export async function openReports(
  apiState: Partial<FakeReportsApi> = {},
  user: User = TEST_USERS.manager,
): Promise<TestServices> {
  const services = createTestServices();
  const totals = buildTotals({
    passedCount: 188,
    defectiveCount: 9,
    rejectedCount: 3,
    defectCount: 14,
  });
  Object.assign(services.reportsApi, apiState, { figures: { totals, ...apiState.figures } });
  await renderApp({ user, services });
  await openTab('Reports');
  return services;
}

/** Announces a record from another device, and waits for the refetch. */
export async function emitDashboardUpdate({ realtimeClient }: TestServices): Promise<void> {
  act(() => realtimeClient.emitEvent({ type: 'dashboard:update', lineId: TEST_LINES.line4.id }));
  await advanceTime(REFETCH_TIMEOUT_MS);
}
