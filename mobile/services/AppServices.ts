import type { ComponentType, PropsWithChildren } from 'react';
import type { ServerServices } from './api/createServerServices';
import type { DashboardApi } from './dashboard/dashboardApi';
import type {
  CameraPermission,
  DeviceEvents,
  FileSharer,
  KeyValueStorage,
  PhotoCamera,
  PhotoStorage,
  RandomSource,
  SqlConnection,
} from './device/types';
import type { PrintingServices } from './printing/types';
import type { ReportsApi } from './reports/reportsApi';

export interface PhotoViewerProps {
  images: { uri: string; headers?: Record<string, string> }[];
  imageIndex: number;
  onRequestClose: () => void;
  HeaderComponent: ComponentType<{ imageIndex: number }>;
  FooterComponent: ComponentType<{ imageIndex: number }>;
}

export type RootViewProps = PropsWithChildren<{ direction: 'ltr' | 'rtl' }>;

/** Everything the app needs from outside. Each entry point builds its own. */
export interface AppServices extends ServerServices, PrintingServices {
  dashboardApi: DashboardApi;
  reportsApi: ReportsApi;
  openDatabase: () => Promise<SqlConnection>;
  stateStorage: KeyValueStorage;
  /** Keys may contain only letters, digits, `.`, `-` and `_`; values stay under 2 KB. */
  secureStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoCamera: PhotoCamera;
  cameraPermission: CameraPermission;
  deviceEvents: DeviceEvents;
  randomSource: RandomSource;
  fileSharer: FileSharer;
  openSystemSettings: () => Promise<void>;
  /** Fills the window and sets the layout direction. */
  RootView: ComponentType<RootViewProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
}
