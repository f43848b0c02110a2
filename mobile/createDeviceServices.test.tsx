import { storedFiles } from '@test/app/fakeFileSystem';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { createDeviceServices } from './createDeviceServices';

jest.mock('expo-file-system', () => jest.requireActual('@test/app/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

const CAPTURE_URI = 'file:///cache/capture.jpg';
const services = createDeviceServices('https://localhost');

/** A 3000 x 4000 capture whose JPEG takes `0.4 * quality` bytes per pixel. */
function createManipulatorContext() {
  let size = { width: 3000, height: 4000 };
  const context = {
    release: () => undefined,
    resize({ width }) {
      size = { width, height: (width * size.height) / size.width };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: () => undefined,
      async saveAsync({ compress }) {
        const uri = `file:///cache/${size.width}x${size.height}-${compress}.jpg`;
        storedFiles.set(uri, new Uint8Array(size.width * size.height * 0.4 * compress));
        return { uri };
      },
    }),
  };
  return context;
}

beforeEach(() => {
  storedFiles.clear();
  storedFiles.set(CAPTURE_URI, new Uint8Array(8));
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: CAPTURE_URI }] });
});

describe('photoCamera', () => {
  it('compresses a capture to about 300 KB', async () => {
    const { uri } = await services.photoCamera.capturePhoto();

    expect(storedFiles.get(uri).length).toBeCloseTo(300_000, -5);
  });

  it('deletes the original and the intermediate files', async () => {
    const { uri } = await services.photoCamera.capturePhoto();

    expect([...storedFiles.keys()]).toEqual([uri]);
  });

  it('reports the storage permission of Android 9 as a denial', async () => {
    launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );

    expect(await services.photoCamera.capturePhoto()).toEqual({ status: 'denied' });
  });

  it('recovers the capture that was pending when the app was killed', async () => {
    getPendingResultAsync.mockResolvedValue({ assets: [{ uri: CAPTURE_URI }] });

    expect(await services.photoCamera.recoverPendingPhotoUri()).toMatch('1080x1440');
  });
});

describe('photoStorage', () => {
  it('moves a photo from the cache to the document directory', async () => {
    await services.photoStorage.savePhoto('first', CAPTURE_URI);

    expect([...storedFiles.keys()]).toEqual(['file:///documents/photos/first.jpg']);
    expect(await services.photoStorage.listPhotoIds()).toEqual(['first']);
  });

  it('finds no upload file for a missing photo', async () => {
    expect(await services.photoStorage.findUploadFile('missing')).toBeNull();
  });

  it('ignores the deletion of a missing photo', async () => {
    await expect(services.photoStorage.deletePhoto('missing')).resolves.toBeUndefined();
  });
});

it('reports a camera permission that cannot be requested again as blocked', async () => {
  jest
    .spyOn(Camera, 'getCameraPermissionsAsync')
    .mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  expect(await services.cameraPermission.getStatus()).toBe('blocked');
});

it('reports Wi-Fi without internet as connected', () => {
  const states = [];
  addNetworkStateListener.mockImplementation((listener) =>
    listener({ isConnected: true, isInternetReachable: false }),
  );

  services.deviceEvents.subscribeToNetwork((isConnected) => states.push(isConnected));

  expect(states).toEqual([true]);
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
