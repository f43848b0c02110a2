import {
  batchRequestSchema,
  batchResponseSchema,
  qualityRecordSchema,
  recordResponseSchema,
  shortTextSchema,
  type QualityRecord,
} from '@topstitch/domain';
import { z } from 'zod';
import { requireUploader } from '../auth/requireRole';
import type { Session } from '../auth/sessions';
import { toBundleData } from '../bundles/toBundleData';
import { createValidationError } from '../http/createValidationError';
import type { RoutePlugin } from '../http/RouteDependencies';
import { describeAcceptedRecord } from './describeAcceptedRecord';
import { ingestRecords, toUploadResult, type IngestOutcome } from './ingestRecords';

const recordSchema = z.compile(qualityRecordSchema);
const identifiedSchema = z.object({ id: shortTextSchema });

export const inspectionRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, catalogCache, getCurrentTime, publishDashboardUpdate } = dependencies;
  server.addHook('onRequest', requireUploader);
  // These responses are built field by field and type-checked, so they skip runtime validation.
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));

  async function uploadRecords(
    session: Session,
    records: QualityRecord[],
    unavailablePhotoIds: string[] = [],
  ): Promise<IngestOutcome> {
    const outcome = await ingestRecords(database, {
      factoryCatalog: await catalogCache.getCatalog(session),
      uploaderId: session.user.id,
      deviceId: session.deviceId,
      allowedInspectorIds: session.allowedInspectorIds,
      receivedAt: getCurrentTime(),
      unavailablePhotoIds: new Set(unavailablePhotoIds),
      records,
    });
    publishDashboardUpdate(session.factory.id, outcome.changedLineIds);
    return outcome;
  }

  server.post(
    '/inspections',
    {
      schema: {
        summary: 'Upload one inspection, reinspection or void',
        body: recordSchema,
        response: { 200: recordResponseSchema },
      },
    },
    async ({ session, body: record }) => {
      const { errors, bundles } = await uploadRecords(session, [record]);
      const error = errors.get(record);
      if (error) throw error;

      const factoryCatalog = await catalogCache.getCatalog(session);
      return {
        record: describeAcceptedRecord(record, bundles, factoryCatalog),
        ...toBundleData(bundles),
      };
    },
  );

  server.post(
    '/inspections/batch',
    {
      schema: {
        summary: 'Upload records in order; a refused record fails alone',
        body: batchRequestSchema,
        response: { 200: batchResponseSchema },
      },
    },
    async ({ session, body }) => {
      const parseResults = body.records.map((record) => recordSchema.safeParse(record));
      const validRecords = parseResults.flatMap(({ data }) => data ?? []);
      const { errors, bundles } = await uploadRecords(
        session,
        validRecords,
        body.unavailablePhotoIds,
      );

      const results = parseResults.map(({ data: record, error }, index) => {
        if (record) return toUploadResult(record.id, errors.get(record));
        const id = identifiedSchema.safeParse(body.records[index]).data?.id ?? null;
        return toUploadResult(id, createValidationError('record', error.issues));
      });
      return { results, ...toBundleData(bundles) };
    },
  );
};
