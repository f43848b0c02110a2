import {
  indexById,
  type Catalog,
  type DefectType,
  type Factory,
  type Line,
  type Marker,
  type MeasurementSpec,
  type Shift,
  type Style,
  type User,
} from '@topstitch/domain';
import type { Database } from '../database/createDatabase';
import type { Row } from '../database/tables';
import {
  loadDefectTypes,
  loadFactoryLayout,
  loadMeasurementSpecs,
  loadStyles,
  loadTargets,
} from './catalogQueries';

/** One version of a factory's catalog, with its indexes and server-only settings. */
export interface FactoryCatalog {
  /** What devices receive. */
  catalog: Catalog;
  photoRequiredSinceVersion: number;
  usersById: Map<string, Pick<User, 'role' | 'lineIds'>>;
  linesById: Map<string, Line>;
  shiftsById: Map<string, Shift>;
  stylesById: Map<string, Style>;
  markersById: Map<string, Marker>;
  defectTypesById: Map<string, DefectType>;
  specsById: Map<string, MeasurementSpec>;
}

function toFactory(row: Row<'factories'>): Factory {
  return {
    id: row.id,
    code: row.code,
    name: row.name,
    timeZone: row.timeZone,
    photoRequiredOnReject: row.photoRequiredOnReject,
    labelPrintingEnabled: row.labelPrintingEnabled,
    enabledModules: row.enabledModules,
    inspectionTypes: row.inspectionTypes,
    operations: [...new Set([...row.operations, ...row.importedOperations])],
  };
}

async function readFactoryCatalog(snapshot: Database, factoryId: string): Promise<FactoryCatalog> {
  const factory = await snapshot
    .selectFrom('factories')
    .selectAll()
    .where('id', '=', factoryId)
    .executeTakeFirstOrThrow();
  const users = await snapshot
    .selectFrom('users')
    .select(['id', 'displayCode', 'name', 'role', 'lineIds'])
    .where('factoryId', '=', factoryId)
    .orderBy('codeKey')
    .execute();
  const catalog: Catalog = {
    factory: toFactory(factory),
    ...(await loadFactoryLayout(snapshot, factoryId)),
    styles: await loadStyles(snapshot, factoryId),
    defectTypes: await loadDefectTypes(snapshot, factoryId),
    measurementSpecs: await loadMeasurementSpecs(snapshot, factoryId),
    targets: await loadTargets(snapshot, factoryId),
    inspectors: users.map(({ id, displayCode, name }) => ({ id, displayCode, name })),
    catalogVersion: factory.catalogVersion,
  };

  return {
    catalog,
    photoRequiredSinceVersion: factory.photoRequiredSinceVersion,
    usersById: indexById(users),
    linesById: indexById(catalog.lines),
    shiftsById: indexById(catalog.shifts),
    stylesById: indexById(catalog.styles),
    markersById: indexById(catalog.styles.flatMap((style) => style.markers)),
    defectTypesById: indexById(catalog.defectTypes),
    specsById: indexById(catalog.measurementSpecs),
  };
}

/** Reads from one snapshot, so the rows match the version. `database` must not be a transaction. */
export function loadFactoryCatalog(database: Database, factoryId: string): Promise<FactoryCatalog> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readFactoryCatalog(snapshot, factoryId));
}
