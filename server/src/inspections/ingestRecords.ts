import type { QualityRecord } from '@topstitch/domain';
import type { Database } from '../database/createDatabase';
import { runRetryingTransaction } from '../database/runRetryingTransaction';
import type { UploadContext } from './ingestTypes';
import { BatchEvaluator, type BatchEvaluation } from './rules/BatchEvaluator';
import { loadStoredState } from './storage/loadStoredState';
import { writeBatchChanges } from './storage/writeBatchChanges';

interface IngestOutcome extends Omit<BatchEvaluation, 'changes'> {
  changedLineIds: Set<string>;
}

/** A change concerns the bundle's line and every line on which the piece was inspected. */
function getChangedLineIds({ bundles, changes }: BatchEvaluation): Set<string> {
  const pieces = changes.pieceChanges.map(({ after }) => after);
  const bundleIds = new Set(pieces.map(({ bundleId }) => bundleId));
  return new Set([
    ...bundles.filter(({ id }) => bundleIds.has(id)).map(({ lineId }) => lineId),
    ...pieces.flatMap((piece) => piece.inspections.map(({ dimensions }) => dimensions.lineId)),
  ]);
}

/**
 * The one path by which records are stored. In one transaction it locks and reads what the records
 * refer to, decides each in memory, and writes the rows and roll-ups. A refused record fails alone.
 */
export async function ingestRecords(
  database: Database,
  { records, ...context }: UploadContext & { records: QualityRecord[] },
): Promise<IngestOutcome> {
  const factoryId = context.factoryCatalog.catalog.factory.id;
  const evaluation = await runRetryingTransaction(database, async (transaction) => {
    const state = await loadStoredState(transaction, factoryId, records);
    const batch = new BatchEvaluator(context, state).evaluateRecords(records);
    await writeBatchChanges(transaction, context, state, batch.changes);
    return batch;
  });

  const { errors, bundles } = evaluation;
  return { errors, bundles, changedLineIds: getChangedLineIds(evaluation) };
}
