import type {
  CameraPermission,
  CaptureResult,
  FileSharer,
  PermissionStatus,
  PhotoCamera,
} from '@/services/device/types';

export class FakeCamera implements CameraPermission, PhotoCamera {
  permissionStatus: PermissionStatus = 'granted';
  /** When true, a capture never returns, and its photo is left for the next start-up. */
  killsApp = false;
  private pendingPhotoUri: string | null = null;
  private captureCount = 0;

  async getStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestAccess(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permissionStatus;
  }

  async capturePhoto(): Promise<CaptureResult> {
    if ((await this.requestAccess()) !== 'granted') return { status: 'denied' };
    this.captureCount += 1;
    const uri = `file:///cache/capture-${this.captureCount}.jpg`;
    if (!this.killsApp) return { status: 'captured', uri };
    this.pendingPhotoUri = uri;
    return new Promise(() => undefined);
  }

  async recoverPendingPhotoUri(): Promise<string | null> {
    return this.pendingPhotoUri;
  }
}

type SharedFile = Parameters<FileSharer['shareFile']>[0];

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
