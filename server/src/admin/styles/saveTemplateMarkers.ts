import { indexById } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { loadCatalogRows } from '../factories/loadFactoryContext';
import {
  loadGarmentTemplate,
  type GarmentTemplateName,
} from '../garment-templates/garmentTemplates';
import type { ImportContext } from '../imports/ImportContext';
import { saveCatalogRows, type RowRevision } from '../imports/saveCatalogRows';
import { createMarkerId } from './createMarkerId';
import { findStyleTemplate } from './styleImages';

async function createTemplateMarkers(
  style: Row<'styles'>,
  templateName: GarmentTemplateName,
): Promise<Row<'markers'>[]> {
  const { markers } = await loadGarmentTemplate(templateName);
  return markers.map((templateMarker) => {
    const marker = { ...templateMarker, factoryId: style.factoryId, styleId: style.id };
    return { ...marker, id: createMarkerId(marker), isArchived: false };
  });
}

/**
 * Gives each style that changed to a template that template's markers, and archives those of its
 * previous template. A style whose template is unchanged keeps the admin's edits to its markers.
 */
export async function saveTemplateMarkers(
  context: ImportContext,
  styleRevisions: readonly RowRevision<Row<'styles'>>[],
): Promise<void> {
  const storedMarkers = indexById(await loadCatalogRows(context, 'markers'));
  const markers = new Map<string, Row<'markers'>>();

  for (const { stored, imported } of styleRevisions) {
    const previousTemplate = stored && findStyleTemplate(stored);
    const template = findStyleTemplate(imported);
    if (!template || template === previousTemplate) continue;

    const previousMarkers = previousTemplate
      ? await createTemplateMarkers(imported, previousTemplate)
      : [];
    for (const { id } of previousMarkers) {
      const storedMarker = storedMarkers.get(id);
      if (storedMarker) markers.set(id, { ...storedMarker, isArchived: true });
    }
    for (const marker of await createTemplateMarkers(imported, template)) {
      markers.set(marker.id, marker);
    }
  }

  const revisions = [...markers].map(([id, imported]) => ({
    stored: storedMarkers.get(id),
    imported,
  }));
  await saveCatalogRows(context, 'markers', revisions);
}
