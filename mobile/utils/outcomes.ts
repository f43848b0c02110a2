import type {
  InspectionRecord,
  InspectionResult,
  LatestInspection,
  ReinspectionRecord,
} from '@topstitch/domain';

/** A piece's displayed outcome. */
export type Outcome = InspectionResult | 'repaired';

export function getRecordOutcome(record: InspectionRecord | ReinspectionRecord): Outcome {
  if (record.recordType === 'inspection') return record.result;
  return record.outcome === 'closed' ? 'repaired' : 'rejected';
}

export function getInspectionOutcome({ result, endedRepairTicket }: LatestInspection): Outcome {
  if (!endedRepairTicket) return result;
  return endedRepairTicket.state === 'closed' ? 'repaired' : 'rejected';
}
