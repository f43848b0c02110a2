import { render, screen } from '@testing-library/react-native';
import type { User } from '@topstitch/domain';
import { App } from '@/app/App';
import { createAppRuntime } from '@/store/createAppRuntime';
import { signIn } from '@/store/session/sessionThunks';
import { syncNow } from '@/store/sync/syncThunks';
import { getTestCredentials, TEST_USERS } from '../sync/testCatalog';
import { createTestServices, type TestServices } from './createTestServices';
import { advanceTime } from './userActions';

interface RenderOptions {
  /** Null opens Sign-in. */
  user?: User | null;
  services?: TestServices;
}

async function mountApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await screen.findByTestId('root-view');
  await advanceTime();
}

/** Mounts the whole app on a device where `user` has already signed in. */
export async function renderApp({
  user = TEST_USERS.inspector,
  services = createTestServices(),
}: RenderOptions = {}): Promise<TestServices> {
  const runtime = await createAppRuntime(services);
  if (user) {
    await runtime.store.dispatch(signIn(getTestCredentials(user)));
    await runtime.store.dispatch(syncNow());
    await runtime.flushState();
  }
  runtime.dispose();

  await mountApp(services);
  return services;
}

/** Kills the app and starts it again on the same device. */
export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await mountApp(services);
}
