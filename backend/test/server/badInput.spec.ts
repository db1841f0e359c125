import fc from 'fast-check';

import { CAMERA_TILE, errorOf, type TestServer, useSmallMap } from './harness';
import { tripAcross, WAYS, WHOLE_MAP } from './smallMap';

const site = useSmallMap();
let server: TestServer;
beforeAll(async () => void (server = await site.serve({ TRUSTED_PROXIES: 'loopback' })));

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 30 }),
  fc.string({ maxLength: 300, size: 'max' }),
  fc.constantFrom('', 'NaN', '1e999', '-0', '0x10', '\0', "';--", '__proto__', 'constructor'),
);
const near = (middle) => fc.double({ min: middle - 0.06, max: middle + 0.06, noNaN: true });
const edge = (middle) =>
  fc.oneof(near(middle), near(middle), fc.constantFrom(-180, -90, 0, 90, 180));
const box = fc.oneof(
  text,
  fc.array(fc.double(), { maxLength: 5 }).map(String),
  fc.tuple(edge(-0.8), edge(52.55), edge(-0.7), edge(52.65)).map(String),
  fc.tuple(near(-0.76), near(52.6)).map(([lon, lat]) => `${[lon, lat, lon + 1e-12, lat + 1e-12]}`),
);
const gridNumber = fc
  .oneof(fc.nat(22), fc.bigInt(), text)
  .map((value) => encodeURIComponent(`${value}`));
const anything = fc.oneof(
  fc.jsonValue(),
  text,
  fc.constantFrom({ constructor: 1 }, { toString: null }, [[]], JSON.parse('{"__proto__":{}}')),
);
const spoilt = (sound, ...optional) =>
  fc
    .dictionary(fc.constantFrom(...Object.keys(sound), ...optional, 'constructor'), anything, {
      maxKeys: 1,
    })
    .map((spoiling) => ({ ...sound, ...spoiling }));

function neverFails<Input>(
  inputs: fc.Arbitrary<Input>,
  ask: (input: Input) => PromiseLike<{ status; body }>,
  numRuns = 150,
) {
  const property = fc.asyncProperty(inputs, async (input) => {
    const { status, body } = await ask(input);
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(body).toEqual(errorOf(status, expect.any(String)));
  });
  return fc.assert(property, { seed: 8, numRuns });
}

it.each(['/roads', '/cameras', '/regions/estimate', '/regions/download', '/search', '/health'])(
  '%s never fails on any query',
  (path) =>
    neverFails(
      fc.record(
        { bbox: box, detail: fc.oneof(fc.constant('overview'), text), q: text, near: box },
        { requiredKeys: ['bbox', 'q'] },
      ),
      (query) => server.http.get(`${path}?${new URLSearchParams(query)}`),
    ),
);

it('/tiles never fails on any path', () =>
  neverFails(fc.tuple(gridNumber, gridNumber, gridNumber), (parts) =>
    server.http.get(`/tiles/${parts.join('/')}.mvt`),
  ));

it('/routes never fails on any body', () => {
  const { plan, vehicle } = tripAcross();
  const nearlyRight = fc.record({
    plan: spoilt(plan, 'headingDeg', 'avoid'),
    vehicle: spoilt(vehicle, 'lengthM'),
  });
  return neverFails(
    fc.oneof(anything, spoilt({ plan, vehicle }), nearlyRight, nearlyRight),
    (body) => server.http.post('/routes').type('json').send(JSON.stringify(body)),
  );
});

it('/routes never fails on any well-formed trip', () => {
  const ways = fc.array(fc.constantFrom(...Object.values(WAYS), '106', '0', '-1', '9'.repeat(19)));
  const [lon, lat] = [-0.76, 52.6].map((middle) => fc.oneof(near(middle), fc.constant(middle)));
  const plan = fc.record(
    {
      originLat: lat,
      originLon: lon,
      destLat: lat,
      destLon: lon,
      includeWayIds: ways,
      excludeWayIds: ways,
      headingDeg: fc.nat(360),
      mode: fc.constant('enroute' as const),
      id: text,
    },
    { requiredKeys: [] },
  );
  return neverFails(plan, (changes) => server.plan(tripAcross(changes)));
});

describe('request headers', () => {
  const RUN_COUNT = 60;
  const headerValue = (...examples: string[]) =>
    fc.oneof(fc.string(), fc.constantFrom(...examples));
  const headers = fc.record(
    {
      'Accept-Encoding': headerValue('identity;q=0', '*;q=0', 'gzip;q=NaN', 'br, deflate'),
      'Content-Encoding': headerValue('gzip', 'identity'),
      'Content-Type': headerValue('application/json; charset=', 'application/json; charset=utf-16'),
      'If-None-Match': headerValue('*', 'W/'),
      'If-Range': headerValue('Thu, 01 Jan 1970 00:00:00 GMT'),
      Origin: headerValue('null'),
      Range: headerValue('bytes=5-2', 'bytes=-0', 'bytes=0-1,5-9', 'bytes=1e99-', 'items=0-1'),
      'X-Forwarded-For': headerValue(',', 'unknown', '::ffff:203.0.113.1', '2001:db8::1%eth0'),
    },
    { requiredKeys: [] },
  );

  it.each([CAMERA_TILE, `/roads?bbox=${WHOLE_MAP}`, `/regions/download?bbox=${WHOLE_MAP}`])(
    'never fail GET %s',
    (path) => neverFails(headers, (values) => server.http.get(path).set(values), RUN_COUNT),
  );

  it('never fail POST /routes', () =>
    neverFails(
      headers,
      (values) =>
        server.http.post('/routes').type('json').set(values).send(JSON.stringify(tripAcross())),
      RUN_COUNT,
    ));
});
