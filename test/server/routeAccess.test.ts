import { describe, expect } from 'vitest';
import { it } from './factoryFixtures';
import {
  buildDefect,
  buildInspection,
  buildMeasurement,
  buildReinspection,
  buildVoid,
} from './recordBuilders';
import { prepareRouteRequests, ROLES_BY_ROUTE } from './routeRequests';
import { describeResponse, TestClient } from './TestClient';

const ROUTES = Object.keys(ROLES_BY_ROUTE);
const FIGURE_ROUTES = ROUTES.filter((route) => /dashboard|reports|targets/.test(route));

function mapRoutes(routes, getValue) {
  return Object.fromEntries(routes.map((route) => [route, getValue(route)]));
}

/** Calls every route for line 1 of `factory`, each with a new client, and returns the statuses. */
async function callRoutes(testServer, factory, user, createClient = () => testServer.signIn(user)) {
  const buildRequest = await prepareRouteRequests(testServer, factory);
  const statuses = {};
  for (const route of ROUTES) {
    const client = await createClient();
    statuses[route] = (await client.sendRequest(buildRequest(route, user))).statusCode;
  }
  return statuses;
}

describe('route access', () => {
  it('covers every route of the OpenAPI document', async ({ testServer }) => {
    const { paths } = (await testServer.server.inject('/openapi.json')).json();

    const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(documentedRoutes.sort()).toEqual([...ROUTES, 'GET /health', 'POST /auth/login'].sort());
  });

  it('answers 401 with no token', async ({ testServer, factory }) => {
    const client = { sendRequest: (request) => testServer.server.inject(request) };

    const statuses = await callRoutes(testServer, factory, factory.supervisor, () => client);

    expect(statuses).toEqual(mapRoutes(ROUTES, () => 401));
  });

  it('answers 401 to an unknown token', async ({ testServer, factory }) => {
    const client = new TestClient(testServer.server, 'unknown');

    const statuses = await callRoutes(testServer, factory, factory.supervisor, () => client);

    expect(statuses).toEqual(mapRoutes(ROUTES, () => 401));
  });

  it('answers 401 to an expired token', async ({ testServer, factory }) => {
    testServer.setCurrentTime('2025-07-13T04:00:00Z');
    const client = await testServer.signIn(factory.supervisor);
    testServer.setCurrentTime('2025-07-13T16:00:00Z');

    const statuses = await callRoutes(testServer, factory, factory.supervisor, () => client);

    expect(statuses).toEqual(mapRoutes(ROUTES, () => 401));
  });

  it.for(['inspector', 'supervisor', 'manager'])(
    'opens exactly its routes to the role %s',
    async (role, { testServer, factory }) => {
      const statuses = await callRoutes(testServer, factory, factory[role]);

      expect(
        mapRoutes(ROUTES, (route) => (statuses[route] < 300 ? 'allowed' : statuses[route])),
      ).toEqual(
        mapRoutes(ROUTES, (route) => (ROLES_BY_ROUTE[route].includes(role) ? 'allowed' : 403)),
      );
    },
  );

  it("refuses a line's figures and failed records to another line's supervisor", async ({
    testServer,
    factory,
  }) => {
    const supervisor = await factory.createUser('SUP3', {
      role: 'supervisor',
      lineIds: [factory.lines[2].id],
    });

    const statuses = await callRoutes(testServer, factory, supervisor);

    expect(statuses).toMatchObject({
      ...mapRoutes(FIGURE_ROUTES, () => 403),
      'DELETE /failed-records/{id}': 404,
    });
  });

  it("refuses a factory's resources to another factory's supervisor", async ({
    testServer,
    factory,
    otherFactory,
  }) => {
    const statuses = await callRoutes(testServer, factory, otherFactory.supervisor);

    expect(statuses).toMatchObject({
      ...mapRoutes(FIGURE_ROUTES, () => 403),
      'GET /scan-codes': 404,
      'GET /style-images/{id}': 404,
      'GET /photos/{id}': 404,
      'POST /inspections': 422,
      'DELETE /failed-records/{id}': 404,
    });
  });

  it("shows another factory's manager none of a factory's records", async ({
    testServer,
    factory,
    otherFactory,
    inspectorClient,
  }) => {
    const createdAt = '2025-07-13T04:00:00Z';
    testServer.setCurrentTime(createdAt);
    const buildRequest = await prepareRouteRequests(testServer, factory);
    const client = await testServer.signIn(otherFactory.manager);
    const jsonRoutes = FIGURE_ROUTES.filter((route) => !/export|targets/.test(route));
    const fetchResponseBodies = () =>
      Promise.all(
        jsonRoutes.map(
          async (route) =>
            (await client.sendRequest(buildRequest(route, otherFactory.manager))).body,
        ),
      );
    const bodiesBefore = await fetchResponseBodies();

    await inspectorClient.storeRecords(
      buildInspection(factory, { result: 'altered', operation: 'Hem', createdAt }),
      buildInspection(factory, { result: 'rejected', createdAt }),
    );

    expect(await fetchResponseBodies()).toEqual(bodiesBefore);
  });
});

describe("another factory's ids inside a record", () => {
  it.for([
    ['pieceId', '422 piece_not_found', (other) => ({ pieceId: other.bundle.pieces[0].id })],
    ['inspectorId', '403 inspector_not_allowed', (other) => ({ inspectorId: other.inspector.id })],
    ['lineId', '422 reference_not_found', (other) => ({ lineId: other.lines[0].id })],
    ['shiftId', '422 reference_not_found', (other) => ({ shiftId: other.dayShift.id })],
    [
      'specId',
      '422 reference_not_found',
      (other) => ({ measurements: [buildMeasurement(other.style.specs[0], '50')] }),
    ],
  ])(
    'refuses its %s with %s',
    async ([, expected, getOverrides], { testServer, factory, otherFactory, inspectorClient }) => {
      await testServer.signIn(otherFactory.inspector, 'device-1');

      const response = await inspectorClient.post(
        '/inspections',
        buildInspection(factory, getOverrides(otherFactory)),
      );

      expect(describeResponse(response)).toBe(expected);
    },
  );

  it.for([
    ['defectTypeId', (other) => other.defectTypes[0].id],
    ['markerId', (other) => other.style.markers[0].id],
    ['measurementSpecId', (other) => other.style.specs[0].id],
  ])(
    'refuses a defect with its %s',
    async ([field, getId], { factory, otherFactory, inspectorClient }) => {
      const defects = [buildDefect(factory, { [field]: getId(otherFactory) })];

      const response = await inspectorClient.post(
        '/inspections',
        buildInspection(factory, { defects }),
      );

      expect(describeResponse(response)).toBe('422 reference_not_found');
    },
  );

  it('refuses its photo and record ids and returns none of its bundles', async ({
    testServer,
    factory,
    otherFactory,
    inspectorClient,
  }) => {
    const otherClient = await testServer.signIn(otherFactory.inspector);
    const otherAlter = buildInspection(otherFactory, { result: 'altered' });
    await otherClient.storeRecords(otherAlter);
    const inspectorId = factory.inspector.id;

    const { results, bundles } = await inspectorClient.uploadBatch([
      buildInspection(factory, { photoIds: [await otherClient.storePhoto()] }),
      buildInspection(factory, { id: otherAlter.id }),
      buildReinspection(otherAlter, { inspectorId }),
      buildVoid(otherAlter, { inspectorId }),
    ]);

    expect(results.map(({ error }) => error.code)).toEqual([
      'photo_not_found',
      'record_conflict',
      'record_not_found',
      'record_not_found',
    ]);
    expect(bundles).toEqual([]);
  });
});
