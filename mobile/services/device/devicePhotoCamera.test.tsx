import { storedFiles } from '@test/app/fakeFileSystem';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createDevicePhotoCamera } from './devicePhotoCamera';
import { deviceTemporaryFiles } from './deviceTemporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('@test/app/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');

const CAPTURE_URI = 'file:///cache/capture.jpg';
const photoCamera = createDevicePhotoCamera(deviceTemporaryFiles);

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

it('compresses a capture to about 300 KB', async () => {
  const { uri } = await photoCamera.capturePhoto();

  expect(storedFiles.get(uri).length).toBeCloseTo(300_000, -5);
});

it('deletes the original and the intermediate files', async () => {
  const { uri } = await photoCamera.capturePhoto();

  expect([...storedFiles.keys()]).toEqual([uri]);
});

it('reports the storage permission of Android 9 as a denial', async () => {
  launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await photoCamera.capturePhoto()).toEqual({ status: 'denied' });
});

it('recovers the capture that was pending when Android destroyed the activity', async () => {
  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: CAPTURE_URI }] });

  expect(await photoCamera.recoverPendingPhotoUri()).toMatch('1080x1440');
});

it('recovers nothing when no capture is pending', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await photoCamera.recoverPendingPhotoUri()).toBeNull();
});

it('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoCamera.capturePhoto()).toEqual({ status: 'denied' });
});

it('reports a cancelled capture', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoCamera.capturePhoto()).toEqual({ status: 'cancelled' });
});
