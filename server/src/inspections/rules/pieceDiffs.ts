import { isDeepStrictEqual } from 'node:util';
import type { InspectionResult } from '@topstitch/domain';
import type { InspectionEntry, PieceHistory } from '../../bundles/bundleHistory';
import { deriveTickets } from '../../bundles/deriveTickets';
import type { Row } from '../../database/tables';
import type { PieceChange } from '../ingestTypes';

export const INITIAL_DEFECT_STATUS = {
  passed: 'resolved',
  altered: 'open',
  rejected: 'rejected',
} as const satisfies Record<InspectionResult, Row<'defects'>['status']>;

const WITHDRAWN_TICKET_FIELDS = {
  state: 'withdrawn',
  reinspectionId: null,
  closedBy: null,
  closedAt: null,
} as const;

type DefectState = Pick<Row<'defects'>, 'status' | 'resolvedAt'>;
type TicketRow = Omit<Row<'repairTickets'>, 'factoryId'>;

/** An inspection with the state that all of its defects share. */
export interface InspectionState {
  inspection: InspectionEntry;
  defectState: DefectState;
}

function getDefectState(piece: PieceHistory, inspection: InspectionEntry): DefectState {
  if (inspection.isVoided) return { status: 'voided', resolvedAt: null };
  if (inspection.result === 'passed') {
    return { status: 'resolved', resolvedAt: inspection.createdAt };
  }

  const ticket = deriveTickets(piece).find(({ fields }) => fields.id === inspection.repairTicketId);
  if (!ticket) return { status: INITIAL_DEFECT_STATUS[inspection.result], resolvedAt: null };
  const { state, closedAt } = ticket.fields;
  return state === 'closed'
    ? { status: 'resolved', resolvedAt: closedAt }
    : { status: state, resolvedAt: null };
}

function getInspectionStates(piece: PieceHistory): InspectionState[] {
  return piece.inspections.map((inspection) => ({
    inspection,
    defectState: getDefectState(piece, inspection),
  }));
}

/** Records are only appended, so the entries past the stored ones are new. */
export function getNewInspections({ before, after }: PieceChange): InspectionState[] {
  return getInspectionStates(after).slice(before.inspections.length);
}

/** Returns the stored inspections that were voided, changed ticket or changed defect state. */
export function getChangedInspections({ before, after }: PieceChange): InspectionState[] {
  if (before.inspections.length === 0) return [];
  const storedStates = getInspectionStates(before);
  return getInspectionStates(after)
    .slice(0, storedStates.length)
    .filter((state, index) => !isDeepStrictEqual(state, storedStates[index]));
}

function getTicketRows(piece: PieceHistory): TicketRow[] {
  return deriveTickets(piece).map(({ fields, firstInspection }) => ({
    bundleId: piece.bundleId,
    ...fields,
    ...firstInspection.dimensions,
  }));
}

/** Returns the tickets that are new, changed or withdrawn. */
export function getChangedTickets({ before, after }: PieceChange): TicketRow[] {
  const storedRows = getTicketRows(before);
  const currentRows = getTicketRows(after);
  const withdrawnRows = storedRows
    .filter((stored) => !currentRows.some(({ id }) => id === stored.id))
    .map((stored) => ({ ...stored, ...WITHDRAWN_TICKET_FIELDS }));
  const changedRows = currentRows.filter(
    (current) => !storedRows.some((stored) => isDeepStrictEqual(stored, current)),
  );
  return [...withdrawnRows, ...changedRows];
}
