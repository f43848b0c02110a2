import { readFile } from 'node:fs/promises';
import { garmentSideSchema, translationsSchema, type Marker } from '@topstitch/domain';
import Papa from 'papaparse';
import { z } from 'zod';

export const GARMENT_TEMPLATE_NAMES = ['polo', 't-shirt', 'shirt', 'trousers'] as const;
export type GarmentTemplateName = (typeof GARMENT_TEMPLATE_NAMES)[number];

/** The images are square SVG documents. "Left" and "Right" in a label are the wearer's. */
interface GarmentTemplate {
  frontImage: Buffer;
  backImage: Buffer;
  markers: Omit<Marker, 'id' | 'isArchived'>[];
}

const markerRowSchema = z.object({
  template: z.enum(GARMENT_TEMPLATE_NAMES),
  side: garmentSideSchema,
  marker: z.string(),
  x: z.coerce.number(),
  y: z.coerce.number(),
});

function readAsset(relativePath: string): Promise<Buffer> {
  return readFile(new URL(relativePath, import.meta.url));
}

async function readCsvAsset<Row>(relativePath: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  const content = await readAsset(relativePath);
  const { data } = Papa.parse(content.toString(), { header: true, skipEmptyLines: true });
  return z.array(rowSchema).parse(data);
}

export async function loadGarmentTemplate(name: GarmentTemplateName): Promise<GarmentTemplate> {
  const [frontImage, backImage, markerRows, translationRows] = await Promise.all([
    readAsset(`flats/${name}-front.svg`),
    readAsset(`flats/${name}-back.svg`),
    readCsvAsset('markers.csv', markerRowSchema),
    readCsvAsset('marker-translations.csv', translationsSchema),
  ]);
  const translationsByLabel = new Map(translationRows.map(({ en, ...others }) => [en, others]));
  const markers = markerRows
    .filter((row) => row.template === name)
    .map(({ marker: label, side, x, y }) => ({
      label,
      translations: translationsByLabel.get(label) ?? {},
      side,
      x,
      y,
    }));

  return { frontImage, backImage, markers };
}
