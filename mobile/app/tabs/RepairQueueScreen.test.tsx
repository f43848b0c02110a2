import { screen } from '@testing-library/react-native';
import { createTestServices } from '@test/app/createTestServices';
import { renderApp } from '@test/app/renderApp';
import { openTab, pressButton } from '@test/app/userActions';
import { buildInspection } from '@test/sync/recordBuilders';

it('offers the label of a piece that is rejected from the queue', async () => {
  const services = createTestServices();
  services.syncApi.server.updateFactory({ labelPrintingEnabled: true });
  services.syncApi.server.storeRecords(buildInspection({ result: 'altered' }));
  await renderApp({ services });
  await openTab('Repairs');

  await pressButton(/^B1-001/, 'Reject', 'Take a photo', 'Save');

  expect(screen.getByText('Nothing is in repair')).toBeOnTheScreen();
  expect(screen.getByText('Reject label')).toBeOnTheScreen();
});
