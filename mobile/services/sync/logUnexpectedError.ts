import { isApiError } from '../api/apiErrors';

/** Logs a failure that the network does not explain, such as a full disk. */
export function logUnexpectedError(error: unknown): void {
  if (!isApiError(error)) console.warn('A device operation failed', error);
}
