import { isDeepStrictEqual } from 'node:util';
import { getCodeKey } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { createCatalogId, getNameKey } from '../catalogKeys';
import type { RowRevision } from '../imports/saveCatalogRows';
import { mergeTranslations } from '../imports/translations';
import type { SpecRow } from './parseSpecRows';

type Spec = Row<'measurementSpecs'>;

/** The values are part of the id, so a changed spec is a new row and old records keep theirs. */
function createSpecId(factoryId: string, row: SpecRow): string {
  const naturalKey = [row.styleId, getCodeKey(row.size), getNameKey(row.point)];
  const values = [row.target, row.toleranceMinus, row.tolerancePlus, row.unit];
  return createCatalogId(factoryId, 'measurement-spec', ...naturalKey, ...values);
}

/**
 * Returns the revisions of one style and size, whose active specs are `storedSpecs`. A file that
 * lists all of those points sets their order. Otherwise its new points go last.
 */
export function planSizeSpecs(
  factoryId: string,
  rows: readonly SpecRow[],
  storedSpecs: readonly Spec[],
): RowRevision<Spec>[] {
  const orderedSpecs = storedSpecs.toSorted(
    (first, second) => first.chartPosition - second.chartPosition,
  );
  const storedByPoint = new Map(orderedSpecs.map((spec) => [getNameKey(spec.point), spec]));
  const storedPoints = [...storedByPoint.keys()];
  const importedPoints = new Set(rows.map((row) => getNameKey(row.point)));
  const isReordered =
    storedPoints.every((point) => importedPoints.has(point)) &&
    !isDeepStrictEqual(storedPoints, [...importedPoints]);
  let lastPosition = orderedSpecs.at(-1)?.chartPosition ?? 0;

  function getChartPosition(rowIndex: number, stored: Spec | undefined): number {
    if (isReordered) return rowIndex + 1;
    if (stored) return stored.chartPosition;
    lastPosition += 1;
    return lastPosition;
  }

  return rows.flatMap((row, rowIndex): RowRevision<Spec>[] => {
    const stored = storedByPoint.get(getNameKey(row.point));
    if (row.archived) return stored ? [{ stored, imported: { ...stored, isArchived: true } }] : [];

    const imported = {
      id: createSpecId(factoryId, row),
      factoryId,
      styleId: row.styleId,
      size: row.size,
      point: row.point,
      translations: mergeTranslations(row, 'point', stored?.translations),
      chartPosition: getChartPosition(rowIndex, stored),
      target: row.target,
      toleranceMinus: row.toleranceMinus,
      tolerancePlus: row.tolerancePlus,
      unit: row.unit,
      isArchived: false,
    };
    const otherChanges = imported.chartPosition === stored?.chartPosition ? [] : ['new position'];
    return [{ stored, imported, otherChanges }];
  });
}
