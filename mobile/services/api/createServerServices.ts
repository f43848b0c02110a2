import { createHttpClient, type HttpClient } from './httpClient';
import { createRealtimeClient, type RealtimeClient } from './realtimeClient';
import { createSyncApi, type SyncApi } from './syncApi';
import { TokenHolder } from './TokenHolder';

export interface ServerServices {
  /** Has no trailing slash. */
  serverUrl: string;
  tokenHolder: TokenHolder;
  syncApi: SyncApi;
  realtimeClient: RealtimeClient;
}

/** Also returns the `httpClient`, from which the other API clients are built. */
export function createServerServices(url: string): ServerServices & { httpClient: HttpClient } {
  const serverUrl = url.replace(/\/+$/, '');
  const tokenHolder = new TokenHolder();
  const httpClient = createHttpClient(serverUrl, tokenHolder);

  return {
    serverUrl,
    tokenHolder,
    httpClient,
    syncApi: createSyncApi(httpClient),
    realtimeClient: createRealtimeClient(serverUrl, tokenHolder),
  };
}
