import { createTestServices } from '@test/app/createTestServices';
import { renderApp } from '@test/app/renderApp';
import { passPiece, pressButton, setOffline } from '@test/app/userActions';
import { buildInspection } from '@test/sync/recordBuilders';
import { TEST_USERS } from '@test/sync/testCatalog';
import { fireEvent, screen } from '@testing-library/react-native';

function openSyncStatus() {
  return pressButton(/^Sync Status ·/);
}

async function renderAsSupervisorWithFailedRecord() {
  const services = await renderApp({ user: TEST_USERS.supervisor });
  services.syncApi.server.storeRecords(buildInspection({ pieceCode: 'X-404' }));
  await openSyncStatus();
  return services;
}

it('says that nothing is waiting when everything has synced', async () => {
  await renderApp();

  await openSyncStatus();

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

it('lists a pending record, and sends it on Retry', async () => {
  const services = await renderApp();
  await setOffline(services, true);
  await passPiece('B1-001');
  await openSyncStatus();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/Rina Akter · Line 4 · \d/)).toBeOnTheScreen();

  services.syncApi.isOffline = false;
  await pressButton('Retry now');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  expect(screen.getByText('0 pending')).toBeOnTheScreen();
});

it('shows a message when a retry cannot reach the server', async () => {
  await setOffline(await renderApp(), true);
  await openSyncStatus();

  await pressButton('Sync now');

  expect(screen.getByText('The factory server cannot be reached')).toBeOnTheScreen();
});

it('hides a toast that is tapped', async () => {
  await setOffline(await renderApp(), true);
  await openSyncStatus();
  await pressButton('Sync now');

  fireEvent.press(screen.getByText('The factory server cannot be reached'));

  expect(screen.queryByText('The factory server cannot be reached')).toBeNull();
});

it('distinguishes a server error from being offline', async () => {
  const { syncApi } = await renderApp();
  syncApi.failRequests('uploadRecords', 'database_unavailable');
  await passPiece('B1-001');

  await openSyncStatus();

  expect(screen.getByText('Server problem')).toBeOnTheScreen();
});

it('announces a failed record and explains it, with no Delete for an inspector', async () => {
  const { syncApi } = await renderApp();
  syncApi.server.bundles.clear();
  await passPiece('B1-001');
  expect(screen.getByText('1 record did not sync')).toBeOnTheScreen();

  await pressButton('See why');

  expect(screen.getByText('1 failed')).toBeOnTheScreen();
  expect(screen.getByText(/^Code not registered/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

it("lets a supervisor delete another phone's failed record after confirming", async () => {
  const { syncApi } = await renderAsSupervisorWithFailedRecord();
  expect(screen.getByText(/Rina Akter · Line 4 · \d/)).toBeOnTheScreen();

  await pressButton('Delete the record of X-404');
  expect(syncApi.server.deletedRecordIds.size).toBe(0);
  await pressButton('Delete record');

  expect(syncApi.server.deletedRecordIds.size).toBe(1);
  expect(screen.queryByText('X-404')).toBeNull();
});

it('says that deleting needs a connection', async () => {
  const services = await renderAsSupervisorWithFailedRecord();
  await setOffline(services, true);

  await pressButton('Delete the record of X-404');
  await pressButton('Delete record');

  expect(screen.getByText('Deleting needs a connection.')).toBeOnTheScreen();
});

it('shows the progress of the download and warns of low storage', async () => {
  const services = createTestServices();
  services.syncApi.server.bundlesPerPage = 1;
  services.syncApi.failRequests('fetchReferenceData', 'internal_error');
  services.photoStorage.freeBytes = 1024;
  await renderApp({ services });

  await openSyncStatus();

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getAllByText('This phone is almost full')).not.toHaveLength(0);
});
