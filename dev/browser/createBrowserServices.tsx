import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedPhotoViewer } from '@/components/photos/PagedPhotoViewer';
import type { AppServices, RootViewProps } from '@/services/AppServices';
import { createPortableServices } from '@/services/createPortableServices';
import { deviceEvents } from '@/services/device/deviceEvents';
import { createDevicePhotoCamera } from '@/services/device/devicePhotoCamera';
import type { FileSharer, KeyValueStorage } from '@/services/device/types';
import { createBrowserPrintingServices } from '../printing/createBrowserPrintingServices';
import type { FakeLabelPrinter } from '../printing/FakeLabelPrinter';
import { browserPhotoStorage, fetchBlob } from './browserPhotoStorage';

const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

const fileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

/** react-native-web takes the layout direction from its own `dir` prop. */
function BrowserRootView({ direction, children }: RootViewProps): ReactElement {
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export function createBrowserServices(
  serverUrl: string,
): AppServices & { labelPrinter: FakeLabelPrinter } {
  const portableServices = createPortableServices(serverUrl);

  return {
    ...portableServices,
    ...createBrowserPrintingServices(),
    deviceEvents: { ...deviceEvents, subscribeToBackButton: () => () => undefined },
    async openDatabase() {
      const connection = await portableServices.openDatabase();
      // A browser has no shared memory, so SQLite needs this lock to use WAL as it does on a phone.
      await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
      return connection;
    },
    secureStorage,
    fileSharer,
    photoStorage: browserPhotoStorage,
    photoCamera: createDevicePhotoCamera({
      getFileBytes: async (uri) => (await fetchBlob(uri)).size,
      deleteFile: (uri) => URL.revokeObjectURL(uri),
    }),
    openSystemSettings: async () => alert("Allow the camera in the browser's site settings."),
    RootView: BrowserRootView,
    PhotoViewer: PagedPhotoViewer,
  };
}
