import { qualityRecordSchema, type QualityRecord } from '@topstitch/domain';
import type { StoredContent } from '../ingestTypes';
import { hashRecord } from './hashRecord';
import { getEffectiveTime } from './recordFields';

/** These fields affect how a record is accepted, but its row may lack the value that was sent. */
const IGNORED_FIELDS = {
  catalogVersion: null,
  isBundleScan: null,
  repairTicketId: null,
  replacedRecordId: null,
};

function hashStoredFields(record: QualityRecord, receivedAt: Date): string {
  const fields = { ...record, ...IGNORED_FIELDS, createdAt: getEffectiveTime(record, receivedAt) };
  if (fields.recordType !== 'inspection') return hashRecord(fields);

  const measurements = fields.measurements.toSorted((first, second) =>
    first.specId.localeCompare(second.specId),
  );
  return hashRecord({ ...fields, measurements });
}

/** Recognizes the `record` of a response, whose hash differs because it has the derived values. */
export function matchesStoredContent(record: QualityRecord, content: StoredContent): boolean {
  const storedRecord = qualityRecordSchema.safeParse(content).data;
  if (!storedRecord) return false;
  const receivedAt = new Date(content.receivedAt);
  return hashStoredFields(record, receivedAt) === hashStoredFields(storedRecord, receivedAt);
}
