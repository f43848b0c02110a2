import { notificationAsync } from 'expo-haptics';
import { playHaptic } from './playHaptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

it.each([
  ['saved', 'success'],
  ['warning', 'warning'],
  ['error', 'error'],
])("plays %s as the system's %s pattern", (kind, expectedPattern) => {
  playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedPattern);
});
