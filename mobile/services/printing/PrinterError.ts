export type PrinterErrorCode =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'locationOff'
  | 'searchFailed'
  | 'unreachable'
  | 'unsupportedDevice'
  | 'connectionLost'
  | 'paperOut'
  | 'notReady'
  | 'unexpected';

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode, cause?: unknown) {
    super(`printer operation failed with code ${code}`, { cause });
    this.name = 'PrinterError';
    this.code = code;
  }
}

/** Returns a `PrinterError` unchanged, and wraps any other `error` with `defaultCode`. */
export function toPrinterError(
  error: unknown,
  defaultCode: PrinterErrorCode = 'unexpected',
): PrinterError {
  return error instanceof PrinterError ? error : new PrinterError(defaultCode, error);
}
