import {
  batchResponseSchema,
  bundleDataSchema,
  failedRecordsResponseSchema,
  loginResponseSchema,
  photoUploadResponseSchema,
  referenceDataSchema,
  type BatchResponse,
  type BundleData,
  type FailedRecord,
  type LoginRequest,
  type LoginResponse,
  type QualityRecord,
  type ReferenceData,
} from '@topstitch/domain';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import type { UploadFile } from '../device/types';
import { ServerError } from './apiErrors';
import type { HttpClient } from './httpClient';

const PHOTO_TIMEOUT_MS = 120_000;
/** The inspector waits for a lookup, so it falls back to the cache quickly. */
const LOOKUP_TIMEOUT_MS = 2_500;

/** Every method rejects with a `ServerError` or an `UnreachableError`. */
export interface SyncApi {
  logIn(request: LoginRequest, timeoutMs?: number): Promise<LoginResponse>;
  logOut(): Promise<void>;
  fetchReferenceData(cursor: string | null): Promise<ReferenceData>;
  /** Resolves to null when `code` is not registered. */
  fetchBundleByCode(code: string): Promise<BundleData | null>;
  fetchImageDataUri(imageUrl: string): Promise<string>;
  uploadPhoto(photoId: string, file: UploadFile): Promise<void>;
  uploadRecords(records: QualityRecord[], unavailablePhotoIds?: string[]): Promise<BatchResponse>;
  fetchFailedRecords(): Promise<FailedRecord[]>;
  deleteFailedRecord(recordId: string): Promise<void>;
}

export function createSyncApi(httpClient: HttpClient): SyncApi {
  return {
    logIn: (request, timeoutMs) =>
      httpClient.postJson('/auth/login', request, loginResponseSchema, { timeoutMs }),

    async logOut() {
      await httpClient.postJson('/auth/logout', {}, z.unknown());
    },

    fetchReferenceData: (cursor) =>
      httpClient.getJson('/reference-data', referenceDataSchema, { params: { cursor } }),

    async fetchBundleByCode(code) {
      try {
        const options = { params: { code }, timeoutMs: LOOKUP_TIMEOUT_MS };
        return await httpClient.getJson('/scan-codes', bundleDataSchema, options);
      } catch (error) {
        if (error instanceof ServerError && error.status === 404) return null;
        throw error;
      }
    },

    async fetchImageDataUri(imageUrl) {
      const { bytes, contentType } = await httpClient.getBytes(imageUrl, 'image/');
      return `data:${contentType};base64,${fromByteArray(bytes)}`;
    },

    async uploadPhoto(photoId, file) {
      const form = new FormData();
      form.append('id', photoId);
      // React Native's FormData also takes `{ uri, name, type }`, which the DOM typings omit.
      form.append('file', file as Blob);
      const options = { timeoutMs: PHOTO_TIMEOUT_MS };
      await httpClient.postJson('/photos', form, photoUploadResponseSchema, options);
    },

    uploadRecords: (records, unavailablePhotoIds) =>
      httpClient.postJson(
        '/inspections/batch',
        { records, unavailablePhotoIds },
        batchResponseSchema,
      ),

    async fetchFailedRecords() {
      const response = await httpClient.getJson('/failed-records', failedRecordsResponseSchema);
      return response.failedRecords;
    },

    deleteFailedRecord: (recordId) => httpClient.deleteResource(`/failed-records/${recordId}`),
  };
}
