import type {
  InspectionResult,
  InspectionType,
  LatestInspection,
  PieceState,
  QualityRecord,
} from '@topstitch/domain';
import type { TestFactory } from '../../server/createTestFactory';
import { buildDefect } from '../../server/recordBuilders';
import { buildInspection, buildReinspection, buildVoid } from '../recordBuilders';
import type { SeededRandom } from '../../../dev/demo/SeededRandom';

const RESULTS: InspectionResult[] = [
  'passed',
  'passed',
  'passed',
  'altered',
  'altered',
  'rejected',
];
const INSPECTION_TYPES: InspectionType[] = ['inline', 'endline'];

interface ScannedPiece extends Pick<QualityRecord, 'pieceCode' | 'pieceId' | 'inspectorId'> {
  state: PieceState;
  photoIds: string[];
}

/** Returns what an inspector might save for the piece: a result, a Close, an Undo or a change. */
export function buildRandomRecords(
  factory: TestFactory,
  random: SeededRandom,
  { state, photoIds, ...base }: ScannedPiece,
): QualityRecord[] {
  const ticket = state.openRepairTicket;
  if (ticket) {
    const alter = { ...base, id: ticket.inspectionId };
    if (random.nextBoolean(0.15)) return [buildVoid(alter)];
    return [
      buildReinspection(alter, {
        outcome: random.nextBoolean(0.8) ? 'closed' : 'rejected',
        photoIds,
      }),
    ];
  }

  const type = random.pickItem(INSPECTION_TYPES);
  const result = random.pickItem(RESULTS);
  const inspection = buildInspection({
    ...base,
    lineId: factory.lines[0].id,
    shiftId: factory.dayShift.id,
    type,
    result,
    photoIds,
    defects:
      result === 'passed' ? [] : [buildDefect(factory, { count: 1 + random.nextInteger(3) })],
  });
  const previous = state.latestInspections.find((entry) => entry.type === type);
  if (!previous) return [inspection];
  if (isOtherUsersReject(previous, base.inspectorId)) return [];

  const reinspectionId = previous.endedRepairTicket?.reinspectionId;
  const undo = buildVoid({ ...base, id: reinspectionId ?? previous.id });
  if (reinspectionId || random.nextBoolean(0.3)) return [undo];
  return [undo, { ...inspection, replacedRecordId: previous.id }];
}

function isOtherUsersReject(
  { result, inspectorId, endedRepairTicket: ticket }: LatestInspection,
  userId: string,
): boolean {
  if (ticket) return ticket.state === 'rejected' && ticket.closedBy !== userId;
  return result === 'rejected' && inspectorId !== userId;
}
