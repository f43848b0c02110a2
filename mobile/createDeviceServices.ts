import { Linking } from 'react-native';
import { DevicePhotoViewer } from './components/photos/DevicePhotoViewer';
import { DeviceRootView } from './components/shell/DeviceRootView';
import type { AppServices } from './services/AppServices';
import { createPortableServices } from './services/createPortableServices';
import { deviceFileSharer } from './services/device/deviceFileSharer';
import { createDevicePhotoCamera } from './services/device/devicePhotoCamera';
import { createDevicePhotoStorage } from './services/device/devicePhotoStorage';
import { deviceSecureStorage } from './services/device/deviceSecureStorage';
import { deviceTemporaryFiles } from './services/device/deviceTemporaryFiles';
import { createDevicePrintingServices } from './services/printing/createDevicePrintingServices';

export function createDeviceServices(serverUrl: string): AppServices {
  return {
    ...createPortableServices(serverUrl),
    ...createDevicePrintingServices(),
    secureStorage: deviceSecureStorage,
    photoStorage: createDevicePhotoStorage(),
    photoCamera: createDevicePhotoCamera(deviceTemporaryFiles),
    fileSharer: deviceFileSharer,
    openSystemSettings: () => Linking.openSettings(),
    RootView: DeviceRootView,
    PhotoViewer: DevicePhotoViewer,
  };
}
