import { decodeRoutes } from '@wide-berth/core';

import { errorOf, type TestServer, useSmallMap } from './harness';
import { tripAcross, WAYS } from './smallMap';

const site = useSmallMap();
let server: TestServer;
beforeAll(async () => void (server = await site.serve()));

const waysOf = (route) => route.segments.map(({ osmWayId }) => osmWayId);

it('plans a trip, with no traffic time when there is no feed', async () => {
  const { body, headers } = await server.plan().expect(200).expect('Content-Type', /json/);
  expect(headers['x-map-version']).toMatch(/^\w+$/);
  expect(body.candidates.map(waysOf)).toContainEqual(['101', WAYS.mainRoad, '103']);
  for (const route of body.candidates) {
    expect(route).toMatchObject({ planId: 'plan', trafficDurationS: null });
    expect(route.steps.at(-1).maneuverType).toBe('arrive');
  }
});

it('gives the same routes as polylines', async () => {
  const [plain, encoded] = await Promise.all([
    server.plan(),
    server.plan(tripAcross(), '?geometry=polyline6'),
  ]);
  expect(typeof encoded.body.candidates[0].geometry).toBe('string');
  expect(decodeRoutes(encoded.body)).toEqual(plain.body);
});

it('passes included and excluded roads to the router', async () => {
  const including = await server.plan(tripAcross({ includeWayIds: [WAYS.bypass] }));
  expect(waysOf(including.body.candidates[0])).toContain(WAYS.bypass);
  const excluding = await server.plan(tripAcross({ excludeWayIds: [WAYS.mainRoad] }));
  expect(excluding.body.candidates.flatMap(waysOf)).not.toContain(WAYS.mainRoad);
});

it('takes null for an optional field', async () => {
  const { body } = await server.plan(
    tripAcross({ headingDeg: null, avoid: null }, { lengthM: null }),
  );
  expect(body).toEqual((await server.plan()).body);
});

it.each(['gzip', 'br'])('compresses a plan with %s', async (encoding) => {
  const { body, headers } = await server.plan().set('Accept-Encoding', encoding);
  expect(headers['content-encoding']).toBe(encoding);
  expect(body.candidates).not.toHaveLength(0);
});

it.each([
  ['Dublin', { originLat: 53.35, originLon: -6.26 }, 'outside_uk', /start/],
  ['Douglas', { destLat: 54.15, destLon: -4.48 }, 'outside_uk', /destination/],
  ['St Helier', { destLat: 49.19, destLon: -2.11 }, 'outside_uk', /destination/],
  ['Dundalk', { destLat: 54.0, destLon: -6.4 }, 'outside_uk', /destination/],
  ['Newry, off this map', { destLat: 54.18, destLon: -6.34 }, 'no_road_nearby', /./],
])('refuses %s', async (_, plan, code, message) => {
  const { body } = await server.plan(tripAcross(plan)).expect(422);
  expect(body).toEqual(errorOf(422, code, message));
});

const ids = (count) => Array.from({ length: count }, (_, i) => String(1_000_000_000 + i));

it('takes the longest lists that the app can make', async () => {
  const { body } = await server.plan(
    tripAcross({ includeWayIds: ids(20), excludeWayIds: ids(520).slice(20) }),
  );
  expect(body.notices.filter(({ code }) => code === 'include_dropped')).toHaveLength(20);
});

it.each([
  [tripAcross({}, { widthM: 3.1 }), /vehicle.widthM must be a number, 1.4–2.6 m/],
  [tripAcross({}, { kind: 'hgv', weightT: 3 }), /vehicle.weightT .* 3.5–44 t/],
  [tripAcross({}, { heightM: '2.7' as never }), /vehicle.heightM/],
  [tripAcross({}, { kind: 'tank' as never }), /vehicle.kind/],
  [tripAcross({ originLat: 91 }), /plan.originLat/],
  [tripAcross({ headingDeg: -1 }), /plan.headingDeg/],
  [tripAcross({ includeWayIds: ids(21) }), /plan.includeWayIds .* 20/],
  [tripAcross({ excludeWayIds: ids(501) }), /plan.excludeWayIds .* 500/],
  [tripAcross({ excludeWayIds: ['A1'] }), /plan.excludeWayIds/],
  [tripAcross({ avoid: ['hills' as never] }), /plan.avoid/],
  [{ plan: tripAcross().plan }, /vehicle/],
  [{ ...tripAcross(), plan: [tripAcross().plan] }, /plan/],
  [[], /./],
  [JSON.parse(`${'{"plan":'.repeat(20)}1${'}'.repeat(20)}`), /nests more than 8/],
])('names the fault in malformed request %#', async (request, message) => {
  expect((await server.plan(request).expect(400)).body).toEqual(errorOf(400, 'malformed', message));
});

it.each([
  ['{"plan":', 'application/json', 400, 'malformed'],
  ['', 'application/json', 400, 'malformed'],
  ['plan=1', 'application/x-www-form-urlencoded', 400, 'malformed'],
  ['['.repeat(15_000) + ']'.repeat(15_000), 'application/json', 400, 'malformed'],
  [`{"plan":"${'x'.repeat(40_000)}"}`, 'application/json', 413, 'too_large'],
  ['{}', 'application/json; charset=latin1', 415, 'unsupported_body'],
])('answers unreadable body %# in the one error shape', async (text, type, status, code) => {
  const { body } = await server.http.post('/routes').type(type).send(text).expect(status);
  expect(body).toEqual(errorOf(status, code));
});
