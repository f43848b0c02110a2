import type { Unsubscribe } from '../device/types';
import { Emitter } from './Emitter';

/** Holds the session token that the HTTP client and the socket send. */
export class TokenHolder {
  token: string | null = null;
  private readonly rejections = new Emitter();

  /** `sentToken` filters out a late 401 that answers a request of an earlier session. */
  reportRejection(sentToken: string | null): void {
    if (sentToken === this.token) this.rejections.emit();
  }

  /** Calls `listener` when the server answers 401 to the current token, or to its absence. */
  subscribeToRejection(listener: () => void): Unsubscribe {
    return this.rejections.subscribe(listener);
  }
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}
