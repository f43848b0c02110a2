import { garmentSideSchema } from '@topstitch/domain';
import type { FactoryContext } from '../factories/loadFactoryContext';
import { renderStylePreview } from './renderStylePreview';

/** Returns a PNG of the style's front, and of its back when that has an image or a marker. */
export async function createStylePreview(
  { database, styles }: FactoryContext,
  styleCode: string,
): Promise<Buffer> {
  const styleId = styles.requireId('The code', styleCode);
  const style = await database
    .selectFrom('styles')
    .leftJoin('styleImages as front', 'front.id', 'styles.imageId')
    .leftJoin('styleImages as back', 'back.id', 'styles.backImageId')
    .select(['styles.code', 'styles.name', 'front.content as front', 'back.content as back'])
    .where('styles.id', '=', styleId)
    .executeTakeFirstOrThrow();
  const markers = await database
    .selectFrom('markers')
    .select(['label', 'side', 'x', 'y'])
    .where('styleId', '=', styleId)
    .where('isArchived', '=', false)
    .execute();

  const panels = garmentSideSchema.options
    .map((side) => ({
      side,
      title: `${style.code} (${side}): ${style.name}`,
      image: style[side],
      markers: markers.filter((marker) => marker.side === side),
    }))
    .filter((panel) => panel.side === 'front' || panel.image || panel.markers.length > 0);
  return renderStylePreview(panels);
}
