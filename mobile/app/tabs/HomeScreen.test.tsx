import { screen } from '@testing-library/react-native';
import { createTestServices } from '@test/app/createTestServices';
import { renderApp, restartApp } from '@test/app/renderApp';
import { openTab, pressButton } from '@test/app/userActions';
import { storeInspections } from '@test/dashboard/openDashboard';
import { TEST_SHIFTS, TEST_USERS } from '@test/sync/testCatalog';
import { UnreachableError } from '@/services/api/apiErrors';

async function openManagerHome() {
  const services = createTestServices();
  storeInspections(services, 4);
  await renderApp({ services, user: TEST_USERS.manager });
  return services;
}

it("opens a line's Dashboard from a manager's Home", async () => {
  await openManagerHome();

  await pressButton(/Line 4/);

  expect(screen.getByRole('button', { name: 'Line: Line 4' })).toBeOnTheScreen();
});

it("opens the whole factory's Dashboard from Home after a line was viewed", async () => {
  await openManagerHome();
  await pressButton(/Line 4/);
  await openTab('Home');

  await pressButton('Dashboard');

  expect(screen.getByRole('button', { name: 'Line: All lines' })).toBeOnTheScreen();
});

it("counts only the running shift on a manager's Home", async () => {
  const services = createTestServices();
  storeInspections(services, 4);
  storeInspections(services, 3, { shiftId: TEST_SHIFTS.night.id });

  await renderApp({ services, user: TEST_USERS.manager });

  expect(screen.getByText('Whole factory · Day')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Inspected 4')).toBeOnTheScreen();
});

it('shows a manager the cached factory figures after a restart offline', async () => {
  const services = await openManagerHome();
  services.dashboardApi.error = new UnreachableError();

  await restartApp(services);

  expect(await screen.findByText(/^No connection. These figures are from 10:42/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Inspected 4')).toBeOnTheScreen();
});
