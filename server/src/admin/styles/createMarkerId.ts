import type { Row } from '../../database/tables';
import { createCatalogId, getNameKey } from '../catalogKeys';

export function createMarkerId(
  marker: Pick<Row<'markers'>, 'factoryId' | 'styleId' | 'side' | 'label'>,
): string {
  const { factoryId, styleId, side, label } = marker;
  return createCatalogId(factoryId, 'marker', styleId, side, getNameKey(label));
}
