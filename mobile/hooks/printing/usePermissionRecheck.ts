import { useEffect } from 'react';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { selectPrinting, setPermissionDenied } from '@/store/printing/printingSlice';

/** Restores printing when a denied permission has been granted in the system settings. */
export function usePermissionRecheck(): void {
  const dispatch = useAppDispatch();
  const { labelPrinter, deviceEvents } = useServices();
  const { isPermissionDenied } = useAppSelector(selectPrinting);

  useEffect(() => {
    if (!isPermissionDenied) return;
    async function recheckPermission(): Promise<void> {
      if (await labelPrinter.hasPermission()) dispatch(setPermissionDenied(false));
    }
    void recheckPermission();
    return deviceEvents.subscribeToForeground(() => void recheckPermission());
  }, [isPermissionDenied, labelPrinter, deviceEvents, dispatch]);
}
