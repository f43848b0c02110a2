import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '@test/app/createTestServices';
import { restartApp } from '@test/app/renderApp';
import { advanceTime, openTab, pressButton } from '@test/app/userActions';
import { openDashboard, storeInspections } from '@test/dashboard/openDashboard';
import { TEST_LINES, TEST_USERS } from '@test/sync/testCatalog';
import { ServerError, UnreachableError } from '@/services/api/apiErrors';

async function emitEvent(services, event) {
  act(() => services.realtimeClient.emitEvent(event));
  await advanceTime(1500);
}

it("shows another device's inspection after dashboard:update", async () => {
  const services = await openDashboard();
  expect(screen.getByText('Nothing inspected yet')).toBeOnTheScreen();
  storeInspections(services, 1);

  await emitEvent(services, { type: 'dashboard:update', lineId: TEST_LINES.line4.id });

  expect(screen.getByLabelText(/^Passed · 1 /)).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('shows "Last updated" while the socket is down and refetches when it reconnects', async () => {
  const services = await openDashboard();
  await emitEvent(services, { type: 'disconnect' });
  expect(screen.getByText('Last updated 10:42')).toBeOnTheScreen();
  storeInspections(services, 3);

  await emitEvent(services, { type: 'connect' });

  expect(screen.getByLabelText(/^Passed · 3 /)).toBeOnTheScreen();
});

it('refetches on returning from another tab', async () => {
  const services = await openDashboard();
  await openTab('Home');
  storeInspections(services, 2);

  await openTab('Dashboard');

  expect(screen.getByLabelText(/^Passed · 2 /)).toBeOnTheScreen();
});

it('shows the cached figures and their time after a restart offline', async () => {
  const services = createTestServices();
  storeInspections(services, 4);
  await openDashboard({ services });
  services.dashboardApi.error = new UnreachableError();
  jest.setSystemTime(new Date('2026-07-13T11:30:00Z'));

  await restartApp(services);
  await openTab('Dashboard');

  expect(screen.getByLabelText(/^Passed · 4 /)).toBeOnTheScreen();
  expect(screen.getByText('Last updated 10:42')).toBeOnTheScreen();
});

it("does not show one user's cached figures to the next user of the device", async () => {
  const services = await openDashboard();
  const nextUser = { ...TEST_USERS.secondInspector, role: 'supervisor' };
  services.syncApi.server.updateUser(nextUser.id, nextUser);
  services.dashboardApi.error = new UnreachableError();
  screen.unmount();

  await openDashboard({ services, user: nextUser });

  expect(screen.getByText('No saved figures yet')).toBeOnTheScreen();
});

it('loads the figures on retry after a server error', async () => {
  const services = createTestServices();
  services.dashboardApi.error = new ServerError(500, { code: 'internal_error', message: '' });
  await openDashboard({ services });
  services.dashboardApi.error = null;

  await pressButton('Try again');

  expect(screen.getByText('Live')).toBeOnTheScreen();
});
