import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { it } from './factoryFixtures';
import { buildInspection, buildMeasurement, buildReinspection, buildVoid } from './recordBuilders';
import { prepareRouteRequests, ROLES_BY_ROUTE } from './routeRequests';
import { describeResponse } from './TestClient';

const SEED = 7;
const ROUTES = Object.keys(ROLES_BY_ROUTE);
const BOUNDARY_TEXTS = [
  '',
  ' ',
  '\0',
  '-1',
  '1e999',
  '{"a",\\}',
  'x'.repeat(300),
  '𝄞'.repeat(128),
  '0000-01-01',
  '9999-12-31',
  '2025-02-30',
  '0000-01-01T00:00:00+23:59',
  '00000000-0000-0000-0000-000000000000',
  Buffer.from('["\\u0000",1e999]').toString('base64url'),
];
const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_TEXTS, '\ud800', undefined, -1, 0.5, 2 ** 31, 2 ** 53),
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid(),
);

/** Returns a copy of `body` with one field, at any depth, replaced by `value`. */
function replaceField(body, fieldIndex, value) {
  const listFields = (parent) =>
    Object.entries(parent).flatMap(([key, child]) => [
      { parent, key },
      ...(child && typeof child === 'object' ? listFields(child) : []),
    ]);
  const copy = structuredClone(body);
  const fields = listFields(copy);
  const { parent, key } = fields[fieldIndex % fields.length];
  parent[key] = value;
  return copy;
}

function checkMutatedBodies(buildBody, sendBody, numRuns) {
  const property = fc.asyncProperty(fc.nat(10_000), valueArbitrary, async (fieldIndex, value) => {
    const response = await sendBody(replaceField(buildBody(), fieldIndex, value));
    expect(response.statusCode).toBeLessThan(500);
  });
  return fc.assert(property, { seed: SEED, numRuns });
}

describe('malformed requests', () => {
  it('never fails on a batch with one arbitrary field', async ({ factory, inspectorClient }) => {
    function buildBatch() {
      const measurements = [buildMeasurement(factory.style.specs[0], '50')];
      const alter = buildInspection(factory, {
        result: 'altered',
        operation: 'Hem',
        catalogVersion: 1,
        measurements,
      });
      return { records: [alter, buildReinspection(alter), buildVoid(alter)] };
    }

    await checkMutatedBodies(
      buildBatch,
      (body) => inspectorClient.post('/inspections/batch', body),
      100,
    );
  });

  it('never fails on a record with one arbitrary field', async ({ factory, inspectorClient }) => {
    const overrides = { result: 'rejected', pieceId: null, operation: 'Hem', catalogVersion: 1 };

    await checkMutatedBodies(
      () => buildInspection(factory, overrides),
      (body) => inspectorClient.post('/inspections', body),
      400,
    );
  });

  it('never fails on a sign-in with one arbitrary field', async ({ factory, inspectorClient }) => {
    const credentials = { factoryCode: factory.code, userId: 'QC9', password: 'x', deviceId: 'x' };

    await checkMutatedBodies(
      () => credentials,
      (body) => inspectorClient.post('/auth/login', body),
      60,
    );
  });

  it('never fails on a target with one arbitrary field', async ({
    testServer,
    factory,
    supervisorClient,
  }) => {
    const buildRequest = await prepareRouteRequests(testServer, factory);
    const { payload } = buildRequest('PUT /targets', factory.supervisor);

    await checkMutatedBodies(
      () => payload,
      (body) => supervisorClient.put('/targets', body),
      150,
    );
  });

  it('never fails on a query with one boundary value', async ({
    testServer,
    factory,
    supervisorClient,
  }) => {
    const buildRequest = await prepareRouteRequests(testServer, factory);
    const requests = ROUTES.map((route) => buildRequest(route, factory.supervisor))
      .filter(({ query }) => query)
      .flatMap(({ url, query }) =>
        [...Object.keys(query), 'cursor', 'operation'].flatMap((key) =>
          BOUNDARY_TEXTS.map((text) => ({ url, query: { ...query, [key]: text } })),
        ),
      );

    for (const request of requests) {
      const { statusCode } = await supervisorClient.sendRequest(request);
      expect(statusCode, JSON.stringify(request)).toBeLessThan(500);
    }
  });

  it.for([
    ['/inspections', 'application/json', '{"recordType":', '400 invalid_request'],
    ['/inspections', 'application/json', '', '400 invalid_request'],
    ['/inspections', 'application/json', '{"__proto__":{"a":1}}', '400 invalid_request'],
    ['/inspections', 'text/plain', 'passed', '400 invalid_request'],
    ['/inspections', 'application/xml', '<record/>', '415 unsupported_media_type'],
    ['/photos', 'application/json', '{}', '415 unsupported_media_type'],
    ['/photos', 'multipart/form-data', 'no boundary', '400 invalid_request'],
    ['/photos', 'multipart/form-data; boundary=b', '--b\r\ntruncated', '400 invalid_request'],
    ['/photos/%ff', 'application/json', '{}', '400 invalid_request'],
    ['/missing', 'application/json', '{}', '404 not_found'],
  ])(
    'answers POST %s with %s body %j by %s',
    async ([url, contentType, payload, expected], { inspectorClient }) => {
      const headers = { 'content-type': contentType };

      const response = await inspectorClient.sendRequest({ method: 'POST', url, headers, payload });

      expect(describeResponse(response)).toBe(expected);
    },
  );
});
