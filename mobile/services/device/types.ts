/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export type SqlValue = string | number | null;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A value that `FormData` uploads as a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** Durable photo files, keyed by photo id. */
export interface PhotoStorage {
  /** Resolves once the file at `sourceUri` has moved out of purgeable storage. */
  savePhoto(photoId: string, sourceUri: string): Promise<void>;
  findPhotoUri(photoId: string): Promise<string | null>;
  findUploadFile(photoId: string): Promise<UploadFile | null>;
  listPhotoIds(): Promise<string[]>;
  /** Does nothing when the photo does not exist. */
  deletePhoto(photoId: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export type CaptureResult =
  { status: 'captured'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** Takes photos and compresses them. The URIs point into purgeable storage. */
export interface PhotoCamera {
  capturePhoto(): Promise<CaptureResult>;
  /** Returns the photo that was taken while Android had killed the app behind the camera. */
  recoverPendingPhotoUri(): Promise<string | null>;
}

/** `blocked` can be changed in the system settings only. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
}

export type Unsubscribe = () => void;

export interface DeviceEvents {
  /** `isConnected` reports a link such as Wi-Fi, not whether the server is reachable. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Listeners run newest first, until one returns true. */
  subscribeToBackButton(listener: () => boolean): Unsubscribe;
}

export interface RandomSource {
  createUuid(): string;
}

export interface FileSharer {
  /** Opens the system share sheet with the file. */
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
}
