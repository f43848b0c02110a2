import { randomUUID } from 'node:crypto';
import type { Role, User } from '@topstitch/domain';
import type { TestFactory } from './createTestFactory';
import type { TestServer } from './createTestServer';
import { buildInspection } from './recordBuilders';
import { buildPhotoForm, createTestImage } from './testImages';

const ALL_ROLES: Role[] = ['inspector', 'supervisor', 'manager'];
const RECORDING_ROLES: Role[] = ['inspector', 'supervisor'];
const REPORT_ROLES: Role[] = ['supervisor', 'manager'];

/** Every route that requires a token, with the roles that may call it. */
export const ROLES_BY_ROUTE = {
  'POST /auth/logout': ALL_ROLES,
  'GET /reference-data': ALL_ROLES,
  'GET /scan-codes': ALL_ROLES,
  'GET /style-images/{id}': ALL_ROLES,
  'GET /photos/{id}': ALL_ROLES,
  'POST /photos': RECORDING_ROLES,
  'POST /inspections': RECORDING_ROLES,
  'POST /inspections/batch': RECORDING_ROLES,
  'GET /failed-records': ['supervisor'],
  'DELETE /failed-records/{id}': ['supervisor'],
  'PUT /targets': ['supervisor'],
  'GET /dashboard': REPORT_ROLES,
  'GET /reports/production-summary': REPORT_ROLES,
  'GET /reports/production-summary/export': REPORT_ROLES,
  'GET /reports/qc-performance': REPORT_ROLES,
  'GET /reports/qc-performance/export': REPORT_ROLES,
  'GET /reports/unresolved-groups': REPORT_ROLES,
  'GET /reports/unresolved-pieces': REPORT_ROLES,
  'GET /reports/rejects': REPORT_ROLES,
} satisfies Record<string, Role[]>;

type Route = keyof typeof ROLES_BY_ROUTE;

interface RouteArguments {
  query?: Record<string, string>;
  payload?: object;
}

type RouteRequest = RouteArguments & { method: string; url: string };

/** Stores a bundle, a style image, a photo and a failed record of line 1. They share one id. */
async function createResources(testServer: TestServer, factory: TestFactory): Promise<string> {
  const id = randomUUID();
  const client = await testServer.signIn(factory.inspector);
  const image = {
    contentType: 'image/jpeg',
    content: await createTestImage(),
    width: 4,
    height: 3,
  };
  await testServer.database
    .insertInto('styleImages')
    .values({ id, factoryId: factory.id, ...image })
    .execute();
  await factory.createBundle(id);
  await client.storePhoto(id);
  await client.uploadBatch([buildInspection(factory, { id, pieceId: null, pieceCode: 'UNKNOWN' })]);
  return id;
}

/** Returns a function that builds a valid request for line 1 of `factory`, as `user` sends it. */
export async function prepareRouteRequests(
  testServer: TestServer,
  factory: TestFactory,
): Promise<(route: Route, user: User) => RouteRequest> {
  const id = await createResources(testServer, factory);
  const image = await createTestImage();
  const lineId = factory.lines[0].id;
  const date = '2025-07-13';
  const filters = { startDate: date, endDate: date, lineId };
  const group = {
    styleId: factory.style.id,
    operation: 'Hem',
    defectTypeId: factory.defectTypes[0].id,
  };

  return (route, user) => {
    const record = buildInspection(factory, { inspectorId: user.id });
    const argumentsByRoute: Record<Route, RouteArguments> = {
      'POST /auth/logout': {},
      'GET /reference-data': { query: {} },
      'GET /scan-codes': { query: { code: id } },
      'GET /style-images/{id}': {},
      'GET /photos/{id}': { query: { size: 'thumbnail' } },
      'POST /photos': { payload: buildPhotoForm(randomUUID(), image) },
      'POST /inspections': { payload: record },
      'POST /inspections/batch': { payload: { records: [record] } },
      'GET /failed-records': {},
      'DELETE /failed-records/{id}': {},
      'PUT /targets': { payload: { lineId, shiftId: factory.dayShift.id, date, pieces: 500 } },
      'GET /dashboard': { query: { lineId, date } },
      'GET /reports/production-summary': { query: { ...filters, groupBy: 'line' } },
      'GET /reports/production-summary/export': { query: { ...filters, groupBy: 'line' } },
      'GET /reports/qc-performance': { query: filters },
      'GET /reports/qc-performance/export': { query: filters },
      'GET /reports/unresolved-groups': { query: filters },
      'GET /reports/unresolved-pieces': { query: { ...filters, ...group } },
      'GET /reports/rejects': { query: filters },
    };
    const [method = '', path = ''] = route.split(' ');
    const { query, payload } = argumentsByRoute[route];
    return { method, url: path.replace('{id}', id), query, payload };
  };
}
