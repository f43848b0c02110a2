import { createTestServer } from '@test/server/createTestServer';
import { LANGUAGES, OUT_OF_TOLERANCE_CODE } from '@topstitch/domain';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createDemoFactory } from './createDemoFactory';
import { DEMO_FACTORY_CODE, DEMO_LOGINS, DEMO_PASSWORD, DEMO_SAMPLE_CODES } from './demoLogins';

let testServer;

beforeAll(async () => {
  vi.setSystemTime('2027-03-10T21:00:00+06:00');
  testServer = await createTestServer();
  await createDemoFactory(testServer.database, {
    code: DEMO_FACTORY_CODE,
    timeZone: 'Asia/Dhaka',
  });
});
afterAll(() => testServer.close());

function signIn({ userId }) {
  const payload = { factoryCode: DEMO_FACTORY_CODE, userId, password: DEMO_PASSWORD };
  return testServer.server.inject({ method: 'POST', url: '/auth/login', payload });
}

it.each(['inspector', 'supervisor', 'manager'])(
  'signs in the %s on the running shift',
  async (role) => {
    const { user, referenceData } = (await signIn(DEMO_LOGINS[role])).json();

    const shift = referenceData.shifts.find(({ id }) => id === user.shiftId);
    expect(user.role).toBe(role);
    expect(shift.name).toBe('Night');
  },
);

it('refuses the disabled account', async () => {
  const response = await signIn(DEMO_LOGINS.disabled);

  expect(response.statusCode).toBe(403);
});

it("sends every sample code to the inspector's device", async () => {
  const { bundles, pieces } = (await signIn(DEMO_LOGINS.inspector)).json().referenceData;

  const codes = [...bundles, ...pieces].map(({ code }) => code);
  expect(codes).toEqual(expect.arrayContaining(DEMO_SAMPLE_CODES.map(({ code }) => code)));
});

it('translates its defect types and measurement points into every other language', async () => {
  const { defectTypes, measurementSpecs } = (await signIn(DEMO_LOGINS.inspector)).json()
    .referenceData;

  const importedDefectTypes = defectTypes.filter(({ code }) => code !== OUT_OF_TOLERANCE_CODE);
  const translationCounts = [...importedDefectTypes, ...measurementSpecs].map(
    ({ translations }) => Object.keys(translations).length,
  );
  expect(new Set(translationCounts)).toEqual(new Set([LANGUAGES.length - 1]));
});
