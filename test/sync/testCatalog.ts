import { randomUUID } from 'node:crypto';
import {
  OUT_OF_TOLERANCE_CODE,
  type BundleState,
  type Bundle,
  type Catalog,
  type DefectType,
  type Marker,
  type MeasurementSpec,
  type Style,
  type User,
} from '@topstitch/domain';
import type { Credentials } from '@/services/session/authenticationTypes';

export const TEST_PASSWORD = 'test-password';
const FACTORY_ID = randomUUID();
const FLOOR = { id: randomUUID(), name: 'Floor 2' };

function buildRow<Fields>(fields: Fields): Fields & { id: string; isArchived: boolean } {
  return { id: randomUUID(), isArchived: false, ...fields };
}

export const TEST_LINES = {
  line4: buildRow({ floorId: FLOOR.id, name: 'Line 4' }),
  line2: buildRow({ floorId: FLOOR.id, name: 'Line 2' }),
};

export const TEST_SHIFTS = {
  day: buildRow({ name: 'Day', start: '08:00', end: '17:00', breakStart: null, breakEnd: null }),
  night: buildRow({
    name: 'Night',
    start: '18:00',
    end: '07:00',
    breakStart: null,
    breakEnd: null,
  }),
};

function buildUser(displayCode: string, name: string, overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    factoryId: FACTORY_ID,
    displayCode,
    name,
    role: 'inspector',
    lineIds: [TEST_LINES.line4.id],
    shiftId: TEST_SHIFTS.day.id,
    locale: null,
    ...overrides,
  };
}

export const TEST_USERS = {
  inspector: buildUser('QC-0412', 'Rina Akter'),
  secondInspector: buildUser('QC-0413', 'Salma Begum'),
  supervisor: buildUser('SV-04', 'Kamal Hossain', {
    role: 'supervisor',
    lineIds: [TEST_LINES.line4.id, TEST_LINES.line2.id],
  }),
  manager: buildUser('QA-01', 'Nadia Rahman', { role: 'manager', lineIds: [], shiftId: null }),
};

function buildMarker(label: string, side: Marker['side'], x: number, y: number): Marker {
  return buildRow({ label, translations: {}, side, x, y });
}

function buildStyle(code: string, name: string): Style {
  return buildRow({
    code,
    name,
    imageUrl: `/style-images/${code}-front`,
    imageAspectRatio: 1,
    backImageUrl: `/style-images/${code}-back`,
    backImageAspectRatio: 1,
    markers: [
      buildMarker('Collar', 'front', 0.5, 0.12),
      buildMarker('Front body', 'front', 0.5, 0.55),
      buildMarker('Left side seam', 'front', 0.72, 0.65),
      buildMarker('Back body', 'back', 0.5, 0.55),
    ],
  });
}

export const TEST_STYLES = {
  centimeter: buildStyle('TS-1180', 'Crew-neck T-shirt'),
  inch: buildStyle('PL-2207', 'Piqué polo'),
};

function buildSpec(
  style: Style,
  point: string,
  target: string,
  tolerance: string,
): MeasurementSpec {
  const unit = style === TEST_STYLES.inch ? 'in' : 'cm';
  return buildRow({
    styleId: style.id,
    size: 'M',
    point,
    translations: {},
    target,
    toleranceMinus: tolerance,
    tolerancePlus: tolerance,
    unit,
  } as const);
}

function buildDefectType(code: string, name: string, category: DefectType['category']): DefectType {
  return buildRow({ code, name, translations: {}, category });
}

export const TEST_DEFECT_TYPES = {
  skippedStitch: buildDefectType('SS', 'Skipped stitch', 'workmanship'),
  openSeam: buildDefectType('OS', 'Open seam', 'workmanship'),
  oilStain: buildDefectType('OIL', 'Oil stain', 'fabric'),
  hole: buildDefectType('HOLE', 'Hole', 'fabric'),
  outOfTolerance: buildDefectType(OUT_OF_TOLERANCE_CODE, 'Out of tolerance', 'measurement'),
};

export const TEST_CATALOG: Catalog = {
  factory: {
    id: FACTORY_ID,
    code: 'DEMO',
    name: 'Demo Apparel',
    timeZone: 'UTC',
    photoRequiredOnReject: false,
    labelPrintingEnabled: false,
    enabledModules: [],
    inspectionTypes: ['inline', 'endline'],
    operations: ['Final check', 'Collar attach'],
  },
  floors: [FLOOR],
  lines: Object.values(TEST_LINES),
  shifts: Object.values(TEST_SHIFTS),
  styles: Object.values(TEST_STYLES),
  defectTypes: Object.values(TEST_DEFECT_TYPES),
  measurementSpecs: [
    buildSpec(TEST_STYLES.centimeter, 'Chest width', '50', '1'),
    buildSpec(TEST_STYLES.centimeter, 'Body length', '70', '1.5'),
    buildSpec(TEST_STYLES.inch, 'Chest width', '21', '0.5'),
    buildSpec(TEST_STYLES.inch, 'Shoulder width', '17.75', '0.25'),
  ],
  targets: [],
  inspectors: Object.values(TEST_USERS).map(({ id, displayCode, name }) => ({
    id,
    displayCode,
    name,
  })),
  catalogVersion: 1,
};

/** Builds a bundle on Line 4 whose pieces are `<code>-001` upward. */
export function buildBundle(code: string, overrides: Partial<Bundle> = {}): BundleState {
  const bundle: Bundle = buildRow({
    code,
    styleId: TEST_STYLES.centimeter.id,
    color: 'White',
    size: 'M',
    groupCode: 'G-11',
    lineId: TEST_LINES.line4.id,
    quantity: 20,
    version: 1,
    ...overrides,
  });
  const pieces = Array.from({ length: bundle.quantity }, (_, index) => ({
    id: randomUUID(),
    code: `${code}-${String(index + 1).padStart(3, '0')}`,
    bundleId: bundle.id,
    pieceNumber: index + 1,
    operation: 'Final check',
    latestInspections: [],
    openRepairTicket: null,
  }));
  return { bundle, pieces };
}

export const TEST_BUNDLES = {
  B1: buildBundle('B1'),
  B2: buildBundle('B2', { styleId: TEST_STYLES.inch.id, color: 'Navy', groupCode: 'G-14' }),
};

export function getTestCredentials(user: User = TEST_USERS.inspector): Credentials {
  return {
    factoryCode: TEST_CATALOG.factory.code,
    userId: user.displayCode,
    password: TEST_PASSWORD,
  };
}
