/** A scanner sends its keys faster than this. */
const SCANNER_KEY_TIMEOUT_MS = 120;

let lockCount = 0;
let scanDeadlineMs = 0;

/** Stops scanner inputs from taking the focus until the returned function is called. */
export function lockKeyboardFocus(): () => void {
  lockCount += 1;
  return () => {
    lockCount -= 1;
  };
}

/** Records whether a scanner is in the middle of a code, which a change of focus would split. */
export function setScanInProgress(isInProgress: boolean): void {
  scanDeadlineMs = isInProgress ? performance.now() + SCANNER_KEY_TIMEOUT_MS : 0;
}

export function isKeyboardFocusLocked(): boolean {
  return lockCount > 0 || performance.now() < scanDeadlineMs;
}
