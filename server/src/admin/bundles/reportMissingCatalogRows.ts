import { getCodeKey } from '@topstitch/domain';
import { groupBy } from '../../collections';
import { loadCatalogRows } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import { compareNaturally } from '../tables/fileRows';
import type { StoredBundle } from './bundleQueries';

async function reportArchivedLines(
  context: ImportContext,
  bundles: readonly StoredBundle[],
): Promise<void> {
  const lineIds = new Set(bundles.map(({ lineId }) => lineId));
  for (const line of await loadCatalogRows(context, 'lines')) {
    if (line.isArchived && lineIds.has(line.id)) {
      context.report.addNote(`The file puts bundles on ${line.name}, which is archived.`);
    }
  }
}

/** A cutting sheet's XXL does not match a chart's 2XL, and the app then has no points to measure. */
async function reportSizesWithoutSpecs(
  { database, factory, styles, report }: ImportContext,
  bundles: readonly StoredBundle[],
): Promise<void> {
  const specSizes = await database
    .selectFrom('measurementSpecs')
    .select(['styleId', 'size'])
    .distinct()
    .where('factoryId', '=', factory.id)
    .where('isArchived', '=', false)
    .execute();
  const specSizesByStyleId = groupBy(specSizes, ({ styleId }) => styleId);

  for (const [styleId, styleBundles] of groupBy(bundles, (bundle) => bundle.styleId)) {
    const chartSizes = specSizesByStyleId.get(styleId)?.map(({ size }) => size);
    if (!chartSizes) continue;
    for (const size of new Set(styleBundles.map((bundle) => bundle.size))) {
      if (chartSizes.map(getCodeKey).includes(getCodeKey(size))) continue;
      report.addNote(
        `${styles.getName(styleId)} has no measurement points for size ${size}, only for ${chartSizes.toSorted(compareNaturally).join(', ')}.`,
      );
    }
  }
}

/** Notes what the active `bundles` need from the catalog but do not find there. */
export async function reportMissingCatalogRows(
  context: ImportContext,
  bundles: readonly StoredBundle[],
): Promise<void> {
  const activeBundles = bundles.filter((bundle) => !bundle.isArchived);
  await reportArchivedLines(context, activeBundles);
  await reportSizesWithoutSpecs(context, activeBundles);
}
