import { DevicePhotoViewer } from '@/components/photos/DevicePhotoViewer';
import { DeviceRootView } from '@/components/shell/DeviceRootView';
import type { AppServices } from '@/services/AppServices';
import { FakeDashboardApi } from '../dashboard/FakeDashboardApi';
import { createTestPrintingServices } from '../printing/createTestPrintingServices';
import { FakeReportsApi } from '../reports/FakeReportsApi';
import { createSyncTestServices } from '../sync/createSyncTestServices';
import { FakeCamera, FakeFileSharer } from './deviceFakes';

export type TestServices = ReturnType<typeof createTestServices>;

/** Builds the fakes of one device. They hold its storage, so they outlive a restart of the app. */
export function createTestServices() {
  const syncServices = createSyncTestServices();
  const camera = new FakeCamera();

  return {
    ...syncServices,
    ...createTestPrintingServices(),
    dashboardApi: new FakeDashboardApi(() => syncServices.syncApi.storedRecords),
    reportsApi: new FakeReportsApi(),
    photoCamera: camera,
    cameraPermission: camera,
    fileSharer: new FakeFileSharer(),
    openSystemSettings: jest.fn(async () => undefined),
    RootView: DeviceRootView,
    PhotoViewer: DevicePhotoViewer,
  } satisfies AppServices;
}
