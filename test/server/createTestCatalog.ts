import { randomUUID } from 'node:crypto';
import { OUT_OF_TOLERANCE_CODE, type DefectCategory } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import { insertRows } from '@topstitch/server/database/sqlHelpers';
import type { NewRow } from '@topstitch/server/database/tables';
import { incrementCatalogVersion } from '@topstitch/server/reference-data/changeTracking';

type Pair<Item> = [Item, Item];
type Triple<Item> = [Item, Item, Item];

export interface TestStyle extends NewRow<'styles'> {
  /** Collar (front) and Back hem (back). */
  markers: Pair<NewRow<'markers'>>;
  /** For size M: Chest, 50 ± 1 cm, and Sleeve, 38 −0 / +0.6 cm. */
  specs: Pair<NewRow<'measurementSpecs'>>;
}

export interface TestCatalog {
  floors: Pair<NewRow<'floors'>>;
  /** Lines 1 and 2 are on the first floor, line 3 on the second. */
  lines: Triple<NewRow<'lines'>>;
  /** 08:00 to 17:00, with a break from 13:00 to 14:00. */
  dayShift: NewRow<'shifts'>;
  /** 18:00 to 07:00. */
  nightShift: NewRow<'shifts'>;
  style: TestStyle;
  /** A workmanship type, a fabric type and the built-in measurement type. */
  defectTypes: Triple<NewRow<'defectTypes'>>;
}

export async function createTestStyle(
  database: Database,
  factoryId: string,
  code: string,
): Promise<TestStyle> {
  const style = { id: randomUUID(), factoryId, code, codeKey: code, name: `Style ${code}` };
  const owner = { factoryId, styleId: style.id };
  const markers: TestStyle['markers'] = [
    { ...owner, id: randomUUID(), label: 'Collar', side: 'front', x: 0.5, y: 0.1 },
    { ...owner, id: randomUUID(), label: 'Back hem', side: 'back', x: 0.5, y: 0.9 },
  ];
  const chest = { point: 'Chest', target: '50', toleranceMinus: '1', tolerancePlus: '1' };
  const sleeve = { point: 'Sleeve', target: '38', toleranceMinus: '0', tolerancePlus: '0.6' };
  const specs: TestStyle['specs'] = [
    { ...owner, ...chest, id: randomUUID(), size: 'M', unit: 'cm', chartPosition: 0 },
    { ...owner, ...sleeve, id: randomUUID(), size: 'M', unit: 'cm', chartPosition: 1 },
  ];
  await insertRows(database, 'styles', [style]);
  await insertRows(database, 'markers', markers);
  await insertRows(database, 'measurementSpecs', specs);
  await incrementCatalogVersion(database, factoryId);
  return { ...style, markers, specs };
}

export async function createTestCatalog(
  database: Database,
  factoryId: string,
): Promise<TestCatalog> {
  const buildRow = (name: string): NewRow<'floors'> => ({ id: randomUUID(), factoryId, name });
  const buildDefectType = (
    code: string,
    name: string,
    category: DefectCategory,
  ): NewRow<'defectTypes'> => ({ ...buildRow(name), code, codeKey: code, category });

  const floors: TestCatalog['floors'] = [buildRow('Floor 1'), buildRow('Floor 2')];
  const lines: TestCatalog['lines'] = [
    { ...buildRow('Line 1'), floorId: floors[0].id },
    { ...buildRow('Line 2'), floorId: floors[0].id },
    { ...buildRow('Line 3'), floorId: floors[1].id },
  ];
  const dayBreak = { breakStartTime: '13:00', breakEndTime: '14:00' };
  const dayShift = { ...buildRow('Day'), startTime: '08:00', endTime: '17:00', ...dayBreak };
  const nightShift = { ...buildRow('Night'), startTime: '18:00', endTime: '07:00' };
  const defectTypes: TestCatalog['defectTypes'] = [
    buildDefectType('BS', 'Broken stitch', 'workmanship'),
    buildDefectType('FH', 'Fabric hole', 'fabric'),
    buildDefectType(OUT_OF_TOLERANCE_CODE, 'Out of tolerance', 'measurement'),
  ];
  await insertRows(database, 'floors', floors);
  await insertRows(database, 'lines', lines);
  await insertRows(database, 'shifts', [dayShift, nightShift]);
  await insertRows(database, 'defectTypes', defectTypes);
  const style = await createTestStyle(database, factoryId, 'POLO');
  return { floors, lines, dayShift, nightShift, style, defectTypes };
}
