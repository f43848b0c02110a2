import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import { LANGUAGES, OUT_OF_TOLERANCE_CODE } from '@topstitch/domain';
import { expect, it } from 'vitest';
import { createFactory } from './createFactory';
import { resolveTimeZone } from './resolveTimeZone';
import { updateFactory } from './updateFactory';

const { createEmptyAdmin } = setUpAdminTests();

it('gives a new factory both inspection types, no modules and both flags off', async () => {
  const admin = await createEmptyAdmin();

  expect((await admin.loadCatalog()).factory).toMatchObject({
    inspectionTypes: ['inline', 'endline'],
    enabledModules: [],
    photoRequiredOnReject: false,
    labelPrintingEnabled: false,
  });
});

it('gives a new factory the built-in defect type in every language', async () => {
  const admin = await createEmptyAdmin();

  const { defectTypes } = await admin.loadCatalog();

  expect(defectTypes).toMatchObject([{ code: OUT_OF_TOLERANCE_CODE, name: 'Out of tolerance' }]);
  expect(new Set(['en', ...Object.keys(defectTypes[0].translations)])).toEqual(new Set(LANGUAGES));
});

it('refuses a code that exists in another letter case', async () => {
  const { database, factoryCode } = await createEmptyAdmin();

  const result = createFactory(database, {
    code: factoryCode.toUpperCase(),
    name: 'Copy',
    timeZone: 'UTC',
  });

  await expect(result).rejects.toThrow('already exists');
});

it('records the catalog version at which the photo rule began', async () => {
  const { database, factoryCode } = await createEmptyAdmin();
  await updateFactory(database, factoryCode, { photoRequiredOnReject: true });

  const factory = await updateFactory(database, factoryCode, {
    photoRequiredOnReject: true,
    name: 'Renamed',
  });

  expect(factory).toMatchObject({
    name: 'Renamed',
    catalogVersion: 3,
    photoRequiredSinceVersion: 2,
  });
});

it('keeps the catalog version when an update changes nothing', async () => {
  const { database, factoryCode } = await createEmptyAdmin();

  const factory = await updateFactory(database, factoryCode, {
    enabledModules: [],
    name: undefined,
  });

  expect(factory.catalogVersion).toBe(1);
});

it('corrects the letter case of a time zone', async () => {
  const { database } = await createEmptyAdmin();

  expect(await resolveTimeZone(database, 'asia/yangon')).toBe('Asia/Yangon');
});

it.each(['Dhaka', '+06:00', 'EST'])('refuses the time zone %s', async (timeZone) => {
  const { database } = await createEmptyAdmin();

  await expect(resolveTimeZone(database, timeZone)).rejects.toThrow('is not an IANA time zone');
});
