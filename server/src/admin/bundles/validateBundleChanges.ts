import { AdminError } from '../AdminError';
import { getNameKey } from '../catalogKeys';
import type { ImportContext } from '../imports/ImportContext';
import { reportCellProblem } from '../imports/parseRows';
import { loadCodesWithOpenTickets, loadLastInspectedNumbers } from './bundleQueries';
import type { BundleRevision } from './planBundles';

/** Bounds the memory of one import, whose rows could otherwise ask for 500 million pieces. */
const MAX_PIECE_COUNT = 2_000_000;

function assertPieceCount(revisions: readonly BundleRevision[]): void {
  const pieceCount = revisions.reduce((sum, { imported }) => sum + imported.quantity, 0);
  if (pieceCount > MAX_PIECE_COUNT) {
    throw new AdminError(
      `The new and changed bundles have ${pieceCount.toLocaleString('en')} pieces, and the limit is ${MAX_PIECE_COUNT.toLocaleString('en')}. Split the file into several files.`,
    );
  }
}

function validateInspectedBundle(
  context: ImportContext,
  { row, stored, imported }: BundleRevision,
  lastInspectedNumber: number,
): void {
  if (!stored) return;
  const fixedValues = [
    ['style', context.styles.getName(stored.styleId), context.styles.getName(imported.styleId)],
    ['color', stored.color, imported.color],
    ['size', stored.size, imported.size],
  ] as const;
  for (const [columnName, storedValue, importedValue] of fixedValues) {
    if (getNameKey(storedValue) === getNameKey(importedValue)) continue;
    const message = `cannot replace "${storedValue}", because bundle ${stored.code} has inspections. To reuse its code, archive the bundle first`;
    reportCellProblem(context, row, columnName, message);
  }
  if (imported.quantity < Math.min(stored.quantity, lastInspectedNumber)) {
    const message = `would remove piece ${lastInspectedNumber} of bundle ${stored.code}, which has inspections`;
    reportCellProblem(context, row, 'quantity', message);
  }
}

/** Checks changed bundles against their inspections. The caller holds the bundles' locks. */
export async function validateBundleChanges(
  context: ImportContext,
  revisions: readonly BundleRevision[],
): Promise<void> {
  assertPieceCount(revisions);
  const updates = revisions.filter(({ stored }) => stored);
  const lastInspectedNumbers = await loadLastInspectedNumbers(
    context,
    updates.map(({ imported }) => imported.id),
  );
  for (const revision of updates) {
    const lastInspectedNumber = lastInspectedNumbers.get(revision.imported.id);
    if (lastInspectedNumber) validateInspectedBundle(context, revision, lastInspectedNumber);
  }

  const archivedIds = updates.flatMap(({ imported }) => (imported.isArchived ? imported.id : []));
  for (const code of await loadCodesWithOpenTickets(context, archivedIds)) {
    context.report.addNote(
      `Bundle ${code} is archived with open repairs, which a scan no longer finds.`,
    );
  }
}
