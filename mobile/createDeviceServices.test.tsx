import { storedFiles } from '@test/app/fakeFileSystem';
import { Camera } from 'expo-camera';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDeviceServices } from './createDeviceServices';

jest.mock('expo-file-system', () => jest.requireActual('@test/app/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

let services;

beforeEach(() => {
  services = createDeviceServices('https://localhost');
});

it('gives a remounted app the same database connection', async () => {
  const firstConnection = await services.openDatabase();

  expect(await services.openDatabase()).toBe(firstConnection);
});

it('opens the database on a retry after a failure', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(services.openDatabase()).rejects.toThrow('disk I/O error');

  await expect(services.openDatabase()).resolves.toBeDefined();
});

it('reports a camera permission that cannot be requested again as blocked', async () => {
  jest
    .spyOn(Camera, 'getCameraPermissionsAsync')
    .mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  expect(await services.cameraPermission.getStatus()).toBe('blocked');
});

it('shares the new bytes when a file name is used again', async () => {
  const file = { name: 'report.xlsx', mimeType: 'application/zip' };
  await services.fileSharer.shareFile({ ...file, bytes: Uint8Array.of(1) });

  await services.fileSharer.shareFile({ ...file, bytes: Uint8Array.of(2) });

  expect(storedFiles.get(shareAsync.mock.lastCall[0])).toEqual(Uint8Array.of(2));
});

it('reads back a value from secure storage', async () => {
  await services.secureStorage.setItem('token', 'secret');

  expect(await services.secureStorage.getItem('token')).toBe('secret');
});
