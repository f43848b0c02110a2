import { randomUUID } from 'node:crypto';
import type { ReinspectionRecord } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import { SeededRandom } from '../SeededRandom';
import { getRepairDelayMs } from './getRepairDelayMs';
import type { HistoryContext } from './historyContext';
import {
  getInspectorCode,
  LINE_PROFILES,
  SHIFT_NAMES,
  type LineProfile,
  type LocatedDefect,
} from './lineProfiles';
import { registerPicture } from './registerPicture';

const FAILED_REPAIR_PROBABILITY = 0.025;

interface OpenTicket extends LocatedDefect {
  inspectionId: string;
  inspectorId: string;
  createdAt: string;
  pieceCode: string;
  color: string;
}

/** Loads the tickets that the history opened on `line`, each with its first defect. */
function loadOpenTickets(
  database: Database,
  factoryId: string,
  line: LineProfile,
): Promise<OpenTicket[]> {
  const inspectorCodes = SHIFT_NAMES.map((shiftName) => getInspectorCode(line, shiftName));
  return database
    .selectFrom('repairTickets as ticket')
    .innerJoin('users', 'users.id', 'ticket.inspectorId')
    .innerJoin('pieces', 'pieces.id', 'ticket.pieceId')
    .innerJoin('bundles', 'bundles.id', 'ticket.bundleId')
    .innerJoin('defects', (join) =>
      join
        .onRef('defects.factoryId', '=', 'ticket.factoryId')
        .onRef('defects.inspectionId', '=', 'ticket.inspectionId')
        .on('defects.position', '=', 0),
    )
    .innerJoin('defectTypes', 'defectTypes.id', 'defects.defectTypeId')
    .innerJoin('markers', 'markers.id', 'defects.markerId')
    .select(['ticket.inspectionId', 'ticket.inspectorId', 'ticket.createdAt', 'bundles.color'])
    .select([
      'pieces.code as pieceCode',
      'defectTypes.name as defectName',
      'markers.label as markerLabel',
    ])
    .where('ticket.factoryId', '=', factoryId)
    .where('ticket.state', '=', 'open')
    .where('users.displayCode', 'in', inspectorCodes)
    .execute();
}

function buildReinspection(
  context: HistoryContext,
  ticket: OpenTicket,
  timeMs: number,
): ReinspectionRecord {
  const { pieceCode, inspectionId, inspectorId, defectName, color } = ticket;
  const hasFailed = new SeededRandom(`${pieceCode}/outcome`).nextBoolean(FAILED_REPAIR_PROBABILITY);
  const photoIds = hasFailed
    ? registerPicture(context, { defectName, color, variant: 'repair' })
    : [];

  return {
    recordType: 'reinspection',
    // A stable id would be a retry if a user has reopened the ticket by voiding its reinspection.
    id: randomUUID(),
    pieceCode,
    inspectionId,
    inspectorId,
    createdAt: new Date(timeMs).toISOString(),
    outcome: photoIds.length > 0 ? 'rejected' : 'closed',
    photoIds,
  };
}

/** Builds a reinspection for each open ticket of the history whose repair delay has elapsed. */
export async function buildDueReinspections(
  database: Database,
  context: HistoryContext,
): Promise<ReinspectionRecord[]> {
  const records = [];
  for (const line of LINE_PROFILES) {
    for (const ticket of await loadOpenTickets(database, context.catalog.factory.id, line)) {
      const timeMs =
        Date.parse(ticket.createdAt) + getRepairDelayMs(ticket.pieceCode, line, ticket);
      if (timeMs <= context.nowMs) records.push(buildReinspection(context, ticket, timeMs));
    }
  }
  return records;
}
