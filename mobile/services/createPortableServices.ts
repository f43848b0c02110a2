import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createServerServices, type ServerServices } from './api/createServerServices';
import type { AppServices } from './AppServices';
import { createDashboardApi } from './dashboard/dashboardApi';
import { deviceCameraPermission } from './device/deviceCameraPermission';
import { deviceEvents } from './device/deviceEvents';
import { createDatabaseOpener } from './device/deviceDatabase';
import { createReportsApi } from './reports/reportsApi';

type PortableServices = ServerServices &
  Pick<
    AppServices,
    | 'dashboardApi'
    | 'reportsApi'
    | 'openDatabase'
    | 'stateStorage'
    | 'cameraPermission'
    | 'deviceEvents'
    | 'randomSource'
  >;

/** Builds the services whose libraries run on every Expo platform. */
export function createPortableServices(serverUrl: string): PortableServices {
  const { httpClient, ...serverServices } = createServerServices(serverUrl);

  return {
    ...serverServices,
    dashboardApi: createDashboardApi(httpClient),
    reportsApi: createReportsApi(httpClient),
    openDatabase: createDatabaseOpener(),
    stateStorage: AsyncStorage,
    cameraPermission: deviceCameraPermission,
    deviceEvents,
    randomSource: { createUuid: randomUUID },
  };
}
