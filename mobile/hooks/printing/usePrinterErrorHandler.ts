import { useAppDispatch } from '@/hooks/useAppDispatch';
import { toPrinterError, type PrinterErrorCode } from '@/services/printing/PrinterError';
import { setPermissionDenied } from '@/store/printing/printingSlice';

/** Returns a function that gives an error's code and hides printing if permission was denied. */
export function usePrinterErrorHandler(): (error: unknown) => PrinterErrorCode {
  const dispatch = useAppDispatch();
  return (error) => {
    const { code } = toPrinterError(error);
    if (code === 'permissionDenied') dispatch(setPermissionDenied(true));
    return code;
  };
}
