import { randomUUID } from 'node:crypto';
import type { BatchResponse, QualityRecord } from '@topstitch/domain';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { buildPhotoForm, createTestImage } from './testImages';

type Response = Promise<LightMyRequestResponse>;

/** Sends requests with one session's token. */
export class TestClient {
  private readonly server: FastifyInstance;
  readonly token: string;

  constructor(server: FastifyInstance, token: string) {
    this.server = server;
    this.token = token;
  }

  sendRequest(options: InjectOptions): Response {
    const headers = { authorization: `Bearer ${this.token}`, ...options.headers };
    return this.server.inject({ ...options, headers });
  }

  get(url: string, query?: InjectOptions['query']): Response {
    return this.sendRequest({ method: 'GET', url, query });
  }

  post(url: string, payload?: InjectOptions['payload']): Response {
    return this.sendRequest({ method: 'POST', url, payload });
  }

  put(url: string, payload?: InjectOptions['payload']): Response {
    return this.sendRequest({ method: 'PUT', url, payload });
  }

  delete(url: string): Response {
    return this.sendRequest({ method: 'DELETE', url });
  }

  /** Uploads one batch and returns the response body, whatever each record's status. */
  async uploadBatch(records: unknown[], unavailablePhotoIds?: string[]): Promise<BatchResponse> {
    const response = await this.post('/inspections/batch', { records, unavailablePhotoIds });
    if (response.statusCode !== 200) throw new Error(`batch upload failed: ${response.body}`);
    return response.json<BatchResponse>();
  }

  /** Uploads one batch and throws unless every record is accepted. */
  async storeRecords(...records: QualityRecord[]): Promise<BatchResponse> {
    const body = await this.uploadBatch(records);
    const failure = body.results.find((result) => result.status !== 200);
    if (failure) throw new Error(`record was refused: ${JSON.stringify(failure)}`);
    return body;
  }

  /** Uploads a small JPEG and returns its id. */
  async storePhoto(id: string = randomUUID()): Promise<string> {
    const response = await this.post('/photos', buildPhotoForm(id, await createTestImage()));
    if (response.statusCode !== 200) throw new Error(`photo upload failed: ${response.body}`);
    return id;
  }
}

/** Returns `"<status>"` or `"<status> <error code>"`. */
export function describeResponse(response: LightMyRequestResponse): string {
  const { statusCode } = response;
  return statusCode < 400 ? `${statusCode}` : `${statusCode} ${response.json().error.code}`;
}
