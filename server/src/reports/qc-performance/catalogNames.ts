import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';

/** Catalog rows are never deleted, so every id in a stored record is in `rowsById`. */
export function getCatalogRow<Row>(rowsById: ReadonlyMap<string, Row>, id: string): Row {
  const row = rowsById.get(id);
  if (!row) throw new Error(`id ${id} is not in the factory's catalog`);
  return row;
}

/** Returns the label of the marker or, without one, the measurement point. */
export function getLocationName(
  { markersById }: FactoryCatalog,
  location: { markerId: string | null; measurementPoint: string | null },
): string | null {
  const { markerId, measurementPoint } = location;
  return markerId ? getCatalogRow(markersById, markerId).label : measurementPoint;
}
