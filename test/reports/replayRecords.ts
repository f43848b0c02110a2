import {
  HOUR_MS,
  type InspectionRecord,
  type QualityRecord,
  type ReinspectionRecord,
} from '@topstitch/domain';

const DHAKA_OFFSET_HOURS = 6;
/** The test factory's night shift ends at 07:00 and its day shift starts at 08:00. */
const PRODUCTION_DAY_START_HOURS = 7.5;

interface ReplayedTicket {
  alters: InspectionRecord[];
  reinspection?: ReinspectionRecord;
}

export interface ReplayedInspection extends InspectionRecord {
  styleId: string;
  productionDate: string;
  /** The factory's date and hour, `YYYY-MM-DDTHH`. */
  localHour: string;
  ticket?: ReplayedTicket;
}

function addHours(time: string, hours: number): string {
  return new Date(Date.parse(time) + hours * HOUR_MS).toISOString();
}

/** Returns one piece's inspections with their tickets, as if no voided record had been sent. */
export function replayRecords(records: QualityRecord[], styleId: string): ReplayedInspection[] {
  const voidedIds = records.flatMap((record) =>
    record.recordType === 'void' ? record.voidedRecordId : [],
  );
  const inspections: ReplayedInspection[] = [];

  for (const record of records.filter(({ id }) => !voidedIds.includes(id))) {
    if (record.recordType === 'reinspection') {
      const ticket = inspections.find(({ id }) => id === record.inspectionId)?.ticket;
      if (ticket) ticket.reinspection ??= record;
    }
    if (record.recordType !== 'inspection') continue;

    const openTicket = inspections.find(({ ticket }) => ticket && !ticket.reinspection)?.ticket;
    const ticket: ReplayedTicket | undefined =
      record.result === 'altered' ? (openTicket ?? { alters: [] }) : undefined;
    ticket?.alters.push(record);
    const localTime = addHours(record.createdAt, DHAKA_OFFSET_HOURS);
    const productionDate = addHours(localTime, -PRODUCTION_DAY_START_HOURS).slice(0, 10);
    inspections.push({
      ...record,
      styleId,
      productionDate,
      localHour: localTime.slice(0, 13),
      ticket,
    });
  }
  return inspections;
}
