import { randomUUID } from 'node:crypto';
import { getCodeKey, getLookupKeys, type InspectionRecord } from '@topstitch/domain';
import type { BundleHistory, PieceHistory } from '../../bundles/bundleHistory';
import { isAwaitingInspection } from '../../bundles/pieceResults';
import { ApiError } from '../../http/ApiError';
import type { PieceChange, StoredState } from '../ingestTypes';

/** `after` is replaced as each record of the batch is applied. */
export interface TrackedPiece extends PieceChange {
  bundle: BundleHistory;
}

function indexByCodeKey<Item extends BundleHistory | PieceHistory>(
  items: Item[],
): Map<string, Item> {
  const activeItems = items.filter(({ isArchived }) => !isArchived);
  return new Map(activeItems.map((item) => [getCodeKey(item.code), item]));
}

/** The pieces of a batch's bundles, in memory, as its records change them. */
export class PieceRegistry {
  private readonly state: StoredState;
  private readonly piecesById = new Map<string, TrackedPiece>();
  private readonly pieceIdsByRecordId = new Map<string, string>();
  private readonly usedTicketIds: Set<string>;
  private bundlesByCodeKey?: Map<string, BundleHistory>;
  private piecesByCodeKey?: Map<string, PieceHistory>;

  constructor(state: StoredState) {
    this.state = state;
    this.usedTicketIds = new Set(state.usedTicketIds);
    for (const { id, pieceId } of state.records) this.linkRecord(id, pieceId);
    for (const bundle of state.bundles) {
      for (const piece of bundle.pieces) {
        this.piecesById.set(piece.id, { bundle, before: piece, after: piece });
        for (const { id } of piece.inspections) this.linkRecord(id, piece.id);
        for (const { id } of piece.reinspections) this.linkRecord(id, piece.id);
      }
    }
  }

  linkRecord(recordId: string, pieceId: string): void {
    this.pieceIdsByRecordId.set(recordId, pieceId);
  }

  findPieceOfRecord(recordId: string): TrackedPiece | undefined {
    const pieceId = this.pieceIdsByRecordId.get(recordId);
    return pieceId ? this.piecesById.get(pieceId) : undefined;
  }

  /**
   * `pieceId` takes precedence. `pieceCode` applies when the id is absent or unknown, as it is
   * once a bundle that a restore lost is imported again.
   */
  resolvePiece(record: InspectionRecord): TrackedPiece {
    const { pieceId, pieceCode } = record;
    if (pieceId && this.state.foreignPieceIds.includes(pieceId)) {
      throw new ApiError('piece_not_found', `pieceId ${pieceId} is not registered`);
    }
    const piece = (pieceId && this.piecesById.get(pieceId)) || this.findPieceByCode(record);
    if (!piece) throw new ApiError('piece_not_found', `pieceCode "${pieceCode}" is not registered`);
    return piece;
  }

  /** Prefers the id that the device gave its local ticket. A used id never fails the record. */
  allocateTicketId(record: InspectionRecord): string {
    const preferredId = record.repairTicketId ?? record.id;
    const ticketId = this.usedTicketIds.has(preferredId) ? randomUUID() : preferredId;
    this.usedTicketIds.add(ticketId);
    return ticketId;
  }

  getPieceChanges(): PieceChange[] {
    return [...this.piecesById.values()].filter(({ before, after }) => before !== after);
  }

  /** Returns the bundles of the given records as they are once the batch is written. */
  getBundlesOfRecords(recordIds: string[]): BundleHistory[] {
    const bundles = new Set(recordIds.flatMap((id) => this.findPieceOfRecord(id)?.bundle ?? []));
    return [...bundles].map((bundle) => {
      const pieces = bundle.pieces.map((piece) => this.piecesById.get(piece.id)?.after ?? piece);
      const isChanged = pieces.some((piece, index) => piece !== bundle.pieces[index]);
      return { ...bundle, pieces, version: bundle.version + Number(isChanged) };
    });
  }

  /** A bundle's code resolves to its first uninspected piece. */
  private findPieceByCode({
    pieceCode,
    type,
    operation,
  }: InspectionRecord): TrackedPiece | undefined {
    // Most batches have only records with piece ids and never need these indexes.
    this.bundlesByCodeKey ??= indexByCodeKey(this.state.bundles);
    this.piecesByCodeKey ??= indexByCodeKey(this.state.bundles.flatMap(({ pieces }) => pieces));

    for (const codeKey of getLookupKeys(pieceCode)) {
      const matchingPiece = this.piecesByCodeKey.get(codeKey);
      if (matchingPiece) return this.piecesById.get(matchingPiece.id);

      const bundle = this.bundlesByCodeKey.get(codeKey);
      if (!bundle) continue;
      const nextPiece = bundle.pieces
        .flatMap(({ id }) => this.piecesById.get(id) ?? [])
        .find(({ after }) =>
          isAwaitingInspection(after, { type, operation: operation ?? after.operation }),
        );
      if (nextPiece) return nextPiece;
      throw new ApiError('bundle_finished', `bundle "${bundle.code}" has no uninspected piece`);
    }
    return undefined;
  }
}
