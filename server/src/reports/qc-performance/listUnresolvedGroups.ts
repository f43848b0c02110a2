import type {
  UnresolvedGroup,
  UnresolvedGroupsPage,
  UnresolvedGroupsQuery,
} from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '../../collections';
import type { Database } from '../../database/createDatabase';
import { anyOf } from '../../database/sqlHelpers';
import { loadPage, type PageCursor } from '../pageCursor';
import type { ReportScope } from '../reportScope';
import { getCatalogRow, getLocationName } from './catalogNames';
import { buildOpenDefectsQuery } from './openDefects';

const MAX_GROUP_PHOTO_COUNT = 4;
const groupColumns = sql`style_id, defect_type_id, marker_id, measurement_point, line_id, operation`;

export type GroupListOptions = Pick<
  UnresolvedGroupsQuery,
  'defectTypeId' | 'sort' | 'cursor' | 'limit'
>;

type NameField = 'styleCode' | 'defectTypeName' | 'locationName' | 'lineName';
type GroupRow = Omit<UnresolvedGroup, NameField | 'photos'> & { rank: number };
type GroupCounts = Pick<UnresolvedGroupsPage, 'unresolvedGroupCount' | 'unresolvedPieceCount'>;
type PhotoRow = UnresolvedGroup['photos'][number] & { groupId: string };

async function loadGroupRows(
  database: Database,
  openDefects: RawBuilder<unknown>,
  page: { sort: GroupListOptions['sort']; cursor: PageCursor | null; rowLimit: number },
): Promise<GroupRow[]> {
  const { sort, cursor, rowLimit } = page;
  const isAfterCursor = cursor
    ? sql`(rank, oldest_reported_at, id) > (${cursor.rank}, ${cursor.time}, ${cursor.id})`
    : sql`true`;
  const { rows } = await sql<GroupRow>`
    with defect_groups as (
      select group_id as id, ${groupColumns},
        count(distinct piece_id) as piece_count,
        sum(count) as defect_count,
        sum(cardinality(photo_ids)) as photo_count,
        min(reported_at) as oldest_reported_at,
        ${sort === 'size' ? sql`-count(distinct piece_id)` : sql`0`} as rank
      from ${openDefects} open_defects
      group by group_id, ${groupColumns}
    )
    select * from defect_groups
    where ${isAfterCursor}
    order by rank, oldest_reported_at, id
    limit ${rowLimit}
  `.execute(database);
  return rows;
}

function countGroups(database: Database, openDefects: RawBuilder<unknown>): Promise<GroupCounts> {
  const buildDistinctCount = (columns: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*) from (select distinct ${columns} from ${openDefects} open_defects) keys)`;
  return database
    .selectNoFrom([
      // Counting `group_id` would compute a hash for every row.
      buildDistinctCount(groupColumns).as('unresolvedGroupCount'),
      buildDistinctCount(sql`piece_id`).as('unresolvedPieceCount'),
    ])
    .executeTakeFirstOrThrow();
}

async function loadPhotoRows(
  database: Database,
  openDefects: RawBuilder<unknown>,
  groups: GroupRow[],
): Promise<PhotoRow[]> {
  const { rows } = await sql<PhotoRow>`
    with group_photos as (
      select group_id, piece_id, photo.id, row_number() over (
        partition by group_id order by reported_at, inspection_id, position, photo.photo_index
      ) as photo_number
      from ${openDefects} open_defects, unnest(photo_ids) with ordinality photo (id, photo_index)
      where group_id = ${anyOf(groups.map((group) => group.id))}
        -- Implied by group_id, but rejects most rows before their hash is computed.
        and style_id = ${anyOf(groups.map((group) => group.styleId))}
    )
    select group_id, group_photos.id, pieces.code as piece_code
    from group_photos
    join pieces on pieces.id = group_photos.piece_id
    where photo_number <= ${MAX_GROUP_PHOTO_COUNT}
    order by photo_number
  `.execute(database);
  return rows;
}

export async function listUnresolvedGroups(
  database: Database,
  scope: ReportScope,
  options: GroupListOptions,
): Promise<UnresolvedGroupsPage> {
  const { sort, defectTypeId } = options;
  const openDefects = buildOpenDefectsQuery(scope, defectTypeId);
  const { rows, nextCursor } = await loadPage(
    options,
    (cursor, rowLimit) => loadGroupRows(database, openDefects, { sort, cursor, rowLimit }),
    ({ rank, oldestReportedAt, id }) => ({ rank, time: oldestReportedAt, id }),
  );
  const counts = await countGroups(database, openDefects);
  const photoRows = await loadPhotoRows(database, openDefects, rows);

  const { factoryCatalog } = scope;
  const photosByGroupId = groupBy(photoRows, (photo) => photo.groupId);
  const unresolvedGroups = rows.map(({ rank, ...row }) => ({
    ...row,
    styleCode: getCatalogRow(factoryCatalog.stylesById, row.styleId).code,
    defectTypeName: getCatalogRow(factoryCatalog.defectTypesById, row.defectTypeId).name,
    locationName: getLocationName(factoryCatalog, row),
    lineName: getCatalogRow(factoryCatalog.linesById, row.lineId).name,
    photos: photosByGroupId.get(row.id) ?? [],
  }));
  return { ...counts, unresolvedGroups, nextCursor };
}
