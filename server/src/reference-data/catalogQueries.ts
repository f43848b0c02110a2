import type { Catalog, Marker, Style, Target } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { groupBy, naturalCollator } from '../collections';

/** A device that stays offline needs no target that was replaced before this many days ago. */
const TARGET_HISTORY_DAYS = 7;

/** Sorts "Line 2" before "Line 10". */
function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => naturalCollator.compare(first.name, second.name));
}

export async function loadFactoryLayout(
  database: Database,
  factoryId: string,
): Promise<Pick<Catalog, 'floors' | 'lines' | 'shifts'>> {
  const floors = await database
    .selectFrom('floors')
    .select(['id', 'name'])
    .where('factoryId', '=', factoryId)
    .execute();
  const lines = await database
    .selectFrom('lines')
    .select(['id', 'floorId', 'name', 'isArchived'])
    .where('factoryId', '=', factoryId)
    .execute();
  const shifts = await database
    .selectFrom('shifts')
    .select(['id', 'name', 'isArchived', 'startTime as start', 'endTime as end'])
    .select(['breakStartTime as breakStart', 'breakEndTime as breakEnd'])
    .where('factoryId', '=', factoryId)
    .orderBy('startTime')
    .execute();
  return { floors: sortByName(floors), lines: sortByName(lines), shifts };
}

function getStyleImageUrl(imageId: string | null): string | null {
  return imageId === null ? null : `/style-images/${imageId}`;
}

export async function loadStyles(database: Database, factoryId: string): Promise<Style[]> {
  const styles = await database
    .selectFrom('styles')
    .leftJoin('styleImages as front', 'front.id', 'styles.imageId')
    .leftJoin('styleImages as back', 'back.id', 'styles.backImageId')
    .select(['styles.id', 'code', 'name', 'isArchived', 'imageId', 'backImageId'])
    .select([
      sql<number>`coalesce(front.width::float8 / front.height, 1)`.as('imageAspectRatio'),
      sql<number>`coalesce(back.width::float8 / back.height, 1)`.as('backImageAspectRatio'),
    ])
    .where('styles.factoryId', '=', factoryId)
    .orderBy('codeKey')
    .execute();
  const markers = await database
    .selectFrom('markers')
    .select(['id', 'styleId', 'label', 'translations', 'side', 'x', 'y', 'isArchived'])
    .where('factoryId', '=', factoryId)
    .orderBy('side', 'desc')
    .orderBy('y')
    .orderBy('x')
    .execute();
  const markersByStyleId = groupBy(markers, (marker) => marker.styleId);

  return styles.map(({ imageId, backImageId, ...style }) => ({
    ...style,
    imageUrl: getStyleImageUrl(imageId),
    backImageUrl: getStyleImageUrl(backImageId),
    markers: (markersByStyleId.get(style.id) ?? []).map(({ styleId, ...marker }): Marker => marker),
  }));
}

export function loadDefectTypes(
  database: Database,
  factoryId: string,
): Promise<Catalog['defectTypes']> {
  return database
    .selectFrom('defectTypes')
    .select(['id', 'code', 'name', 'translations', 'category', 'isArchived'])
    .where('factoryId', '=', factoryId)
    .orderBy('codeKey')
    .execute();
}

export function loadMeasurementSpecs(
  database: Database,
  factoryId: string,
): Promise<Catalog['measurementSpecs']> {
  return database
    .selectFrom('measurementSpecs')
    .select(['id', 'styleId', 'size', 'point', 'translations', 'isArchived'])
    .select(['target', 'toleranceMinus', 'tolerancePlus', 'unit'])
    .where('factoryId', '=', factoryId)
    .orderBy('styleId')
    .orderBy('chartPosition')
    .orderBy('size')
    .execute();
}

/** Returns the targets that apply on a recent or future date. */
export async function loadTargets(database: Database, factoryId: string): Promise<Target[]> {
  const { rows } = await sql<Target>`
    select line_id, shift_id, date, pieces
    from (
      select *, lead(date) over (partition by line_id, shift_id order by date) as replaced_on
      from targets
      where factory_id = ${factoryId}
    ) as targets
    where replaced_on is null or replaced_on > current_date - ${TARGET_HISTORY_DAYS}::integer
    order by date, line_id, shift_id
  `.execute(database);
  return rows;
}
