import type { Marker, MarkerDefectCount, Style } from '@topstitch/domain';

type Ranked<Row> = Row & { defectCount: number };

function rankByDefectCount<Row extends { id: string }>(
  rows: readonly Row[],
  counts: readonly MarkerDefectCount[],
  idField: 'styleId' | 'markerId',
): Ranked<Row>[] {
  const countsById = new Map<string, number>();
  for (const entry of counts) {
    countsById.set(entry[idField], (countsById.get(entry[idField]) ?? 0) + entry.count);
  }
  return rows
    .map((row) => ({ ...row, defectCount: countsById.get(row.id) ?? 0 }))
    .filter((row) => row.defectCount > 0)
    .sort((first, second) => second.defectCount - first.defectCount);
}

/** Returns the styles that have defects, the one with the most first. */
export function rankStylesByDefectCount(
  styles: readonly Style[],
  counts: readonly MarkerDefectCount[],
): Ranked<Style>[] {
  return rankByDefectCount(styles, counts, 'styleId');
}

/** Returns the markers that have defects, the one with the most first. */
export function rankMarkersByDefectCount(
  markers: readonly Marker[],
  counts: readonly MarkerDefectCount[],
): Ranked<Marker>[] {
  return rankByDefectCount(markers, counts, 'markerId');
}
