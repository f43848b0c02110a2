import { useEffect, useState } from 'react';
import type { PermissionStatus } from '@/services/device/types';
import { useServices } from './useServices';

interface CameraPermissionState {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings when it can no longer be shown. */
  requestAccess: () => Promise<void>;
}

/** Checks again on each foreground, because the user may have changed the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraPermission, deviceEvents, openSystemSettings } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void => void cameraPermission.getStatus().then(setStatus);
    refreshStatus();
    return deviceEvents.subscribeToForeground(refreshStatus);
  }, [cameraPermission, deviceEvents]);

  return {
    status,
    async requestAccess() {
      if (status === 'blocked') await openSystemSettings();
      else setStatus(await cameraPermission.requestAccess());
    },
  };
}
