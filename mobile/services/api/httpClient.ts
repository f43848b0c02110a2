import { errorResponseSchema } from '@topstitch/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { ServerError, UnreachableError } from './apiErrors';
import { getAuthorizationHeaders, type TokenHolder } from './TokenHolder';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestOptions {
  /** Query parameters. Null and undefined values are omitted. */
  params?: object;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Every method rejects with a `ServerError` or an `UnreachableError`. */
export interface HttpClient {
  getJson<T>(path: string, schema: ZodType<T>, options?: RequestOptions): Promise<T>;
  /** `body` is sent as JSON, or as multipart when it is a `FormData`. */
  postJson<T>(
    path: string,
    body: unknown,
    schema: ZodType<T>,
    options?: RequestOptions,
  ): Promise<T>;
  putJson<T>(path: string, body: unknown, schema: ZodType<T>, options?: RequestOptions): Promise<T>;
  deleteResource(path: string): Promise<void>;
  /** A response whose Content-Type does not start with `contentTypePrefix` is not our server's. */
  getBytes(
    path: string,
    contentTypePrefix: string,
    options?: RequestOptions,
  ): Promise<{ bytes: Uint8Array; contentType: string }>;
}

export function createHttpClient(serverUrl: string, tokenHolder: TokenHolder): HttpClient {
  const instance = axios.create({
    baseURL: serverUrl,
    // Excludes `fetch`, because Expo's implementation rejects `{ uri, name, type }` form parts.
    adapter: ['xhr', 'http'],
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  async function sendRequest(
    config: AxiosRequestConfig,
    { timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: RequestOptions = {},
  ): Promise<AxiosResponse<unknown>> {
    const { token } = tokenHolder;
    const headers = getAuthorizationHeaders(token);
    const response = await instance
      .request<unknown>({ ...config, ...options, headers, timeout: timeoutMs })
      .catch((cause: unknown) => {
        throw new UnreachableError(`${config.method} ${config.url} got no response`, { cause });
      });
    if (response.status >= 200 && response.status < 300) return response;

    const { error } = parseBody(response, errorResponseSchema);
    if (error.code === 'unauthenticated') tokenHolder.reportRejection(token);
    throw new ServerError(response.status, error);
  }

  return {
    getJson: async (url, schema, options) =>
      parseBody(await sendRequest({ method: 'GET', url }, options), schema),
    postJson: async (url, data, schema, options) =>
      parseBody(await sendRequest({ method: 'POST', url, data }, options), schema),
    putJson: async (url, data, schema, options) =>
      parseBody(await sendRequest({ method: 'PUT', url, data }, options), schema),

    async deleteResource(url) {
      const response = await sendRequest({ method: 'DELETE', url });
      if (response.status !== 204) throw createUnexpectedResponseError(response);
    },

    async getBytes(url, contentTypePrefix, options) {
      const response = await sendRequest(
        { method: 'GET', url, responseType: 'arraybuffer' },
        options,
      );
      const contentType = String(response.headers['content-type']);
      if (!contentType.startsWith(contentTypePrefix)) throw createUnexpectedResponseError(response);
      return { bytes: new Uint8Array(response.data as ArrayBuffer), contentType };
    },
  };
}

function parseBody<T>(response: AxiosResponse<unknown>, schema: ZodType<T>): T {
  try {
    if (response.config.responseType !== 'arraybuffer') return schema.parse(response.data);
    return schema.parse(JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer)));
  } catch (cause) {
    throw createUnexpectedResponseError(response, cause);
  }
}

function createUnexpectedResponseError(
  { config, status }: AxiosResponse<unknown>,
  cause?: unknown,
): UnreachableError {
  return new UnreachableError(`${config.url} returned status ${status} with an unexpected body`, {
    cause,
  });
}
