import { screen } from '@testing-library/react-native';
import { TEST_USERS } from '../sync/testCatalog';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import {
  addDefect,
  passPiece,
  pressButton,
  pressControl,
  scanCode,
  setOffline,
} from './userActions';

it.each([
  ['inspector', ['Home', 'Scan', 'Repairs']],
  ['supervisor', ['Home', 'Repairs', 'Scan', 'Dashboard', 'Reports']],
  ['manager', ['Home', 'Dashboard', 'Reports']],
])('shows the tabs of the role %s', async (role, expectedTabs) => {
  await renderApp({ user: TEST_USERS[role] });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedTabs,
  );
});

it('tells an inspector with no line why a scan opens nothing', async () => {
  const services = createTestServices();
  services.syncApi.server.updateUser(TEST_USERS.inspector.id, { lineIds: [] });
  await renderApp({ services });

  await scanCode('B1-001');

  expect(screen.getByRole('heading', { name: 'No line or shift yet' })).toBeOnTheScreen();
});

describe('modules', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.syncApi.server.updateFactory({ enabledModules: ['audits'] });
    await renderApp({ services });
  });

  it('opens an enabled module under its name', async () => {
    await pressButton('Audits');

    expect(screen.getByRole('heading', { name: 'Audits' })).toBeOnTheScreen();
    expect(screen.getByText('Opened in module')).toBeOnTheScreen();
  });

  it('hides a disabled module', () => {
    expect(screen.queryByText('Packaging')).toBeNull();
  });
});

describe('a crash in a screen', () => {
  let services;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const PhotoViewer = () => {
      throw new Error('simulated render failure');
    };
    services = await renderApp({ services: { ...createTestServices(), PhotoViewer } });
    await setOffline(services, true);
    await passPiece('B1-001');
    await scanCode('B1-002');
    await pressButton('Alter');
    await addDefect();
    await pressButton('Add a photo', 'Skipped stitch', 'View photo');
  });

  it('keeps syncing behind the recovery screen', async () => {
    await setOffline(services, false);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.syncApi.storedRecords).toHaveLength(1);
  });

  it('reopens on the draft', async () => {
    await pressButton('Reopen Topstitch');

    expect(await screen.findByText('Collar · 1 photo')).toBeOnTheScreen();
  });
});

describe('language', () => {
  it("starts from the user's profile", async () => {
    const services = createTestServices();
    services.syncApi.server.updateUser(TEST_USERS.inspector.id, { locale: 'zh' });

    await renderApp({ services });

    expect(screen.getByRole('tab', { name: '首页' })).toBeOnTheScreen();
  });

  it('keeps the choice made on Sign-in for that user', async () => {
    const services = await renderApp({ user: null });
    await pressButton('English');
    await pressControl('radio', '简体中文');
    screen.unmount();

    await renderApp({ services });

    expect(screen.getByRole('tab', { name: '首页' })).toBeOnTheScreen();
  });

  it("does not apply one user's choice to the next user", async () => {
    const services = await renderApp();
    await pressButton('Settings', 'Language');
    await pressControl('radio', '简体中文');
    screen.unmount();

    await renderApp({ services, user: TEST_USERS.secondInspector });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
