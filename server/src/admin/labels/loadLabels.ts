import { getCodeKey } from '@topstitch/domain';
import { groupBy } from '../../collections';
import { anyOf } from '../../database/sqlHelpers';
import { AdminError } from '../AdminError';
import { BUNDLE_COLUMNS, loadPieces, type StoredBundle } from '../bundles/bundleQueries';
import { getNameKey } from '../catalogKeys';
import type { FactoryContext } from '../factories/loadFactoryContext';
import { compareNaturally } from '../tables/fileRows';
import type { Label } from './drawLabel';

const MAX_LABEL_COUNT = 50_000;

/** A bundle is chosen when it meets every given criterion. */
export interface LabelSelection {
  bundleCodes: readonly string[];
  style?: string;
  line?: string;
  group?: string;
  only?: 'bundles' | 'pieces';
}

async function selectBundles(
  { database, factory, styles, lines }: FactoryContext,
  { bundleCodes, style, line, group }: LabelSelection,
): Promise<StoredBundle[]> {
  let query = database
    .selectFrom('bundles')
    .select(BUNDLE_COLUMNS)
    .where('factoryId', '=', factory.id)
    .where('isArchived', '=', false);
  if (bundleCodes.length > 0) {
    query = query.where('codeKey', '=', anyOf(bundleCodes.map(getCodeKey)));
  }
  if (style !== undefined) query = query.where('styleId', '=', styles.requireId('--style', style));
  if (line !== undefined) query = query.where('lineId', '=', lines.requireId('--line', line));
  const bundles = (await query.execute()).filter(
    ({ groupCode }) => group === undefined || getNameKey(groupCode) === getNameKey(group),
  );

  const codeKeys = new Set(bundles.map(({ codeKey }) => codeKey));
  const missingCodes = bundleCodes.filter((code) => !codeKeys.has(getCodeKey(code)));
  if (missingCodes.length > 0) {
    throw new AdminError(`No active bundle matches ${missingCodes.join(', ')}.`);
  }
  if (bundles.length === 0) throw new AdminError('No active bundle matches these options.');
  return bundles.sort((first, second) => compareNaturally(first.code, second.code));
}

/** Returns the label of each chosen bundle, followed by those of its pieces. */
export async function loadLabels(
  context: FactoryContext,
  selection: LabelSelection,
): Promise<Label[]> {
  const bundles = await selectBundles(context, selection);
  const hasBundleLabels = selection.only !== 'pieces';
  const pieceBundles = selection.only === 'bundles' ? [] : bundles;
  const labelCount = pieceBundles.reduce(
    (sum, { quantity }) => sum + quantity,
    hasBundleLabels ? bundles.length : 0,
  );
  if (labelCount > MAX_LABEL_COUNT) {
    throw new AdminError(
      `These bundles need ${labelCount.toLocaleString('en')} labels, and the limit is ${MAX_LABEL_COUNT.toLocaleString('en')}. Choose fewer bundles.`,
    );
  }

  const pieces = (
    await loadPieces(
      context,
      pieceBundles.map(({ id }) => id),
    )
  )
    .filter((piece) => !piece.isArchived)
    .sort((first, second) => first.pieceNumber - second.pieceNumber);
  const piecesByBundleId = groupBy(pieces, (piece) => piece.bundleId);

  return bundles.flatMap((bundle) => {
    const details = [
      context.styles.getName(bundle.styleId),
      bundle.color,
      bundle.size,
      bundle.groupCode,
    ];
    const bundleLabel = {
      code: bundle.code,
      heading: `Bundle of ${bundle.quantity}`,
      details,
      isBundle: true,
    };
    const pieceLabels = (piecesByBundleId.get(bundle.id) ?? []).map(({ code, pieceNumber }) => ({
      code,
      heading: `${pieceNumber} / ${bundle.quantity}`,
      // A factory's own piece code does not show which bundle the piece belongs to.
      details: code.startsWith(bundle.code) ? details : [...details, bundle.code],
      isBundle: false,
    }));
    return hasBundleLabels ? [bundleLabel, ...pieceLabels] : pieceLabels;
  });
}
