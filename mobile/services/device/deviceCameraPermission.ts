import { Camera, type PermissionResponse } from 'expo-camera';
import type { CameraPermission, PermissionStatus } from './types';

function getPermissionStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  return granted || canAskAgain ? status : 'blocked';
}

export const deviceCameraPermission: CameraPermission = {
  getStatus: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestAccess: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
