import { getCodeKey } from '@topstitch/domain';
import { sql } from 'kysely';
import { anyOf } from '../../database/sqlHelpers';
import type { Row } from '../../database/tables';
import type { FactoryContext } from '../factories/loadFactoryContext';

/** The columns that only imports change. */
export const BUNDLE_COLUMNS = [
  'id',
  'factoryId',
  'code',
  'codeKey',
  'styleId',
  'color',
  'size',
  'groupCode',
  'lineId',
  'quantity',
  'operation',
  'isArchived',
] as const;

export type StoredBundle = Pick<Row<'bundles'>, (typeof BUNDLE_COLUMNS)[number]>;

/** Returns the active and archived bundles with these codes, the oldest first. */
export function loadBundles(
  { database, factory }: FactoryContext,
  codes: readonly string[],
): Promise<StoredBundle[]> {
  return database
    .selectFrom('bundles')
    .select(BUNDLE_COLUMNS)
    .where('factoryId', '=', factory.id)
    .where('codeKey', '=', anyOf([...new Set(codes)].map(getCodeKey)))
    .orderBy('id')
    .execute();
}

/** Names the columns in SQL, because the camel case plugin would copy each of 100,000 rows. */
export async function loadPieces(
  { database }: FactoryContext,
  bundleIds: readonly string[],
): Promise<Row<'pieces'>[]> {
  const { rows } = await sql<Row<'pieces'>>`
    select id, factory_id as "factoryId", bundle_id as "bundleId", code, code_key as "codeKey",
      piece_number as "pieceNumber", operation, is_archived as "isArchived"
    from pieces
    where bundle_id = ${anyOf(bundleIds)}
  `.execute(database.withoutPlugins());
  return rows;
}

/** Blocks uploads for the bundles until the import ends. Ingest locks in the same order. */
export async function lockBundles(
  { database }: FactoryContext,
  bundleIds: readonly string[],
): Promise<void> {
  await database
    .selectFrom('bundles')
    .select('id')
    .where('id', '=', anyOf(bundleIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns the highest number of an inspected piece, by the id of each bundle that has one. */
export async function loadLastInspectedNumbers(
  { database }: FactoryContext,
  bundleIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('pieces')
    .innerJoin('inspections', 'inspections.pieceId', 'pieces.id')
    .select(({ fn }) => ['pieces.bundleId', fn.max('pieces.pieceNumber').as('pieceNumber')])
    .where('pieces.bundleId', '=', anyOf(bundleIds))
    .where('inspections.isVoided', '=', false)
    .groupBy('pieces.bundleId')
    .execute();
  return new Map(rows.map(({ bundleId, pieceNumber }) => [bundleId, pieceNumber]));
}

export async function loadCodesWithOpenTickets(
  { database }: FactoryContext,
  bundleIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('repairTickets')
    .innerJoin('bundles', 'bundles.id', 'repairTickets.bundleId')
    .select('bundles.code')
    .distinct()
    .where('bundles.id', '=', anyOf(bundleIds))
    .where('repairTickets.state', '=', 'open')
    .execute();
  return rows.map(({ code }) => code);
}
