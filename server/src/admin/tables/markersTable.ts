import { indexById, type GarmentSide } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { createChoiceParser, parseBoolean } from '../cells/parseChoice';
import { parseCoordinate } from '../cells/parseNumber';
import { parseText } from '../cells/parseText';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  parseRows,
  removeDuplicateRows,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows } from '../imports/saveCatalogRows';
import {
  createTranslationParsers,
  formatTranslations,
  mergeTranslations,
} from '../imports/translations';
import { createMarkerId } from '../styles/createMarkerId';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

const KEY_COLUMN_NAMES = ['style', 'marker', 'side'];

const parseSide = createChoiceParser<GarmentSide>({ front: ['F'], back: ['B', 'rear'] });

function toFileRow(marker: Row<'markers'>, { styles }: FactoryContext): FileRow {
  return {
    style: styles.getName(marker.styleId),
    marker: marker.label,
    x: marker.x,
    y: marker.y,
    side: marker.side,
    archived: marker.isArchived,
    ...formatTranslations('marker', marker.translations),
  };
}

async function importMarkers(context: ImportContext): Promise<void> {
  const factoryId = context.factory.id;
  const storedMarkers = indexById(await loadCatalogRows(context, 'markers'));

  /** A file without a side column moves a marker that exists only on the back. */
  function getStoredSide(styleId: string, label: string): GarmentSide {
    const isStored = (side: GarmentSide): boolean =>
      storedMarkers.has(createMarkerId({ factoryId, styleId, label, side }));
    return isStored('back') && !isStored('front') ? 'back' : 'front';
  }

  const parsedRows = parseRows(context, {
    style: requireValue(context.styles.parseId),
    marker: requireValue(parseText),
    x: requireValue(parseCoordinate),
    y: requireValue(parseCoordinate),
    side: createOptionalParser(parseSide),
    archived: createOptionalParser(parseBoolean),
    ...createTranslationParsers('marker'),
  }).map((row) => {
    const side =
      row.side === undefined ? getStoredSide(row.style, row.marker) : (row.side ?? 'front');
    const key = { factoryId, styleId: row.style, label: row.marker, side };
    return { ...row, key, id: createMarkerId(key) };
  });

  const revisions = removeDuplicateRows(context, parsedRows, 'marker', (row) => row.id).map(
    (row) => {
      const stored = storedMarkers.get(row.id);
      const imported = {
        ...row.key,
        id: row.id,
        x: row.x,
        y: row.y,
        translations: mergeTranslations(row, 'marker', stored?.translations),
        isArchived: mergeFlag(row.archived, stored?.isArchived),
      };
      return { stored, imported };
    },
  );

  await saveCatalogRows(context, 'markers', revisions);
  reportRevisions(context, revisions, KEY_COLUMN_NAMES, toFileRow);
}

async function exportMarkers(context: FactoryContext): Promise<FileRow[]> {
  const markers = await loadCatalogRows(context, 'markers');
  return sortFileRows(
    markers.map((marker) => toFileRow(marker, context)),
    KEY_COLUMN_NAMES,
  );
}

export const markersTable: TableDefinition = {
  required: ['style', 'marker', 'x', 'y'],
  optional: ['side', 'archived'],
  translated: 'marker',
  importRows: importMarkers,
  exportRows: exportMarkers,
};
