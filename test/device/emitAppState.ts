import { AppState, type AppStateStatus } from 'react-native';

/** Calls every listener that Jest's mock of `AppState` has received. */
export function emitAppState(state: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}
