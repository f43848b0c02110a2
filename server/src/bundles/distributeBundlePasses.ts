import type { InspectionEntry, PieceHistory } from './bundleHistory';
import { getStageInspections, isAwaitingInspection } from './pieceResults';

/** Such a pass identifies no piece. An alter or a reject does, through its ticket or printed label. */
function isBundlePass({ isBundleScan, result }: InspectionEntry): boolean {
  return isBundleScan && result === 'passed';
}

/**
 * Devices that scan one bundle's label start at the same piece, although they inspect different
 * garments. Returns the pieces with each bundle pass that shares its piece and stage moved to the
 * first piece that awaits inspection, so that as many pieces remain as garments do.
 */
export function distributeBundlePasses(storedPieces: PieceHistory[]): PieceHistory[] {
  if (storedPieces.every(({ inspections }) => inspections.length < 2)) return storedPieces;

  const pieces = storedPieces.map((piece) => ({ ...piece }));
  for (const piece of pieces) {
    for (const pass of piece.inspections.filter(isBundlePass)) {
      if (pass.isVoided || getStageInspections(piece, pass.dimensions).length < 2) continue;
      const target = pieces.find((candidate) => isAwaitingInspection(candidate, pass.dimensions));
      if (!target) continue;
      piece.inspections = piece.inspections.filter((inspection) => inspection !== pass);
      target.inspections = [...target.inspections, pass];
    }
  }
  return pieces;
}
