import type { RepairTicket } from '@topstitch/domain';
import { listPiecesInRepair } from '../database/bundleQueries';
import { listLocalRepairCandidates } from '../database/recordQueries';
import type { SqlConnection } from '../device/types';
import { resolvePieces, type ResolvedPiece } from './loadPieceStates';

export interface OpenRepair extends Omit<ResolvedPiece, 'state'> {
  ticket: RepairTicket;
}

/** Returns the line's open tickets, including those of unacknowledged records, oldest first. */
export async function loadOpenRepairs(
  sql: SqlConnection,
  factoryId: string,
  lineId: string,
): Promise<OpenRepair[]> {
  const candidates = await resolvePieces(sql, factoryId, [
    ...(await listPiecesInRepair(sql, lineId)),
    ...(await listLocalRepairCandidates(sql, factoryId)),
  ]);

  const repairsByTicketId = new Map<string, OpenRepair>();
  for (const { state, ...candidate } of candidates) {
    const ticket = state.openRepairTicket;
    if (ticket?.lineId === lineId) repairsByTicketId.set(ticket.id, { ...candidate, ticket });
  }
  return [...repairsByTicketId.values()].sort(
    (first, second) => Date.parse(first.ticket.createdAt) - Date.parse(second.ticket.createdAt),
  );
}
