import { VectorTile } from '@mapbox/vector-tile';
import { cellBbox, cellsCovering } from '@wide-berth/core';
import { PbfReader } from 'pbf';

import { CAMERA_TILE, errorOf, type TestServer, useSmallMap } from './harness';
import { WAYS, WHOLE_MAP } from './smallMap';

const site = useSmallMap();
let server: TestServer;
beforeAll(async () => void (server = await site.serve()));

const get = (path) => server.http.get(path);
const wayIdsAt = async (path) =>
  (await get(path).expect(200)).body.map(({ osmWayId }) => osmWayId).sort();

describe('/roads', () => {
  it('gives each road once, and leaves missing widths null', async () => {
    const { body } = await get(`/roads?bbox=${WHOLE_MAP}`).expect(200);
    const widths = Object.fromEntries(body.map(({ osmWayId, widthM }) => [osmWayId, widthM]));
    expect(body).toHaveLength(6);
    expect(widths).toMatchObject({ [WAYS.mainRoad]: 7.3, [WAYS.lane]: null });
  });

  it('leaves out the roads of a cell that lie outside the box', async () => {
    expect(await wayIdsAt('/roads?bbox=-0.725,52.599,-0.721,52.601')).toEqual(['103']);
  });

  it('gives every road when asked cell by cell', async () => {
    const paths = cellsCovering(WHOLE_MAP, 13).map((cell) => `/roads?bbox=${cellBbox(cell)}`);
    const byCell = new Set((await Promise.all(paths.map(wayIdsAt))).flat());
    expect([...byCell].sort()).toEqual(await wayIdsAt(`/roads?bbox=${WHOLE_MAP}`));
  });

  it('allows a larger box for an overview, which has no plain streets', async () => {
    const county = '/roads?bbox=-1.5,52.2,0,53';
    expect((await get(county)).body).toEqual(errorOf(422, 'area_too_large', /40 × 40 km/));
    expect(await wayIdsAt(`${county}&detail=overview`)).toEqual([
      '101',
      '102',
      '103',
      '104',
      '105',
    ]);
    expect((await get('/roads?bbox=-6,50,1,58&detail=overview')).body.code).toBe('area_too_large');
  });
});

it('/cameras gives the cameras in a box', async () => {
  expect((await get(`/cameras?bbox=${WHOLE_MAP}`)).body).toEqual([
    { id: expect.any(String), lat: 52.6, lon: -0.76, limitMph: 50, direction: null },
  ]);
  expect((await get('/cameras?bbox=-0.75,52.5,-0.7,52.7')).body).toEqual([]);
});

describe.each(['/roads', '/cameras', '/regions/estimate', '/regions/download'])('%s', (path) => {
  it('refuses a box only when it lies wholly outside the UK', async () => {
    for (const abroad of ['-6.3,53.3,-6.2,53.4', '-4.6,54.1,-4.4,54.2', '2.3,48.8,2.4,48.9']) {
      expect((await get(`${path}?bbox=${abroad}`)).body).toEqual(errorOf(422, 'outside_uk'));
    }
    await get(`${path}?bbox=-6.45,54.0,-6.3,54.2`).expect(200);
  });

  it('refuses a malformed box', async () => {
    const boxes = [
      '',
      '1,2,3',
      'a,b,c,d',
      '0,53,-1,52',
      '-1,52,0,91',
      '-1,,0,53',
      '-1,52&bbox=0,53',
    ];
    for (const query of ['', ...boxes.map((box) => `?bbox=${box}`)]) {
      expect((await get(path + query)).body).toEqual(errorOf(400, 'malformed', /west,south/));
    }
  });
});

describe('/tiles', () => {
  it.each(['gzip', 'identity'])(
    'serves a vector tile to a client that takes %s',
    async (encoding) => {
      const { body, headers } = await get(CAMERA_TILE)
        .set('Accept-Encoding', encoding)
        .responseType('blob');
      expect(headers['content-encoding'] ?? 'identity').toBe(encoding);
      expect(new VectorTile(new PbfReader(body)).layers.road.length).toBeGreaterThan(0);
    },
  );

  it.each([
    [CAMERA_TILE, 200],
    ['/tiles/14/0/0.mvt', 204],
  ])('lets %s be cached and checked', async (path, status) => {
    const { headers } = await get(path)
      .expect(status)
      .expect('Cache-Control', /public, max-age=\d\d/);
    await get(path).set('If-None-Match', headers.etag).expect(304);
  });

  it.each(['23/0/0', '2/4/0', '2/0/-1', '1.5/0/0', 'a/b/c', '%E0/0/0'])(
    'refuses %s',
    async (tile) => {
      expect((await get(`/tiles/${tile}.mvt`)).body).toEqual(errorOf(400, 'malformed'));
    },
  );
});

it('/health names the map', async () => {
  const { body, headers } = await get('/health').expect(200);
  expect(body).toMatchObject({
    status: 'ok',
    map: { version: headers['x-map-version'] },
    traffic: { status: 'off', ageS: null },
  });
});

it('answers an unknown path and an oversized URL in the one error shape', async () => {
  expect((await get(`/search?q=${'a'.repeat(20_000)}`)).body).toEqual(
    errorOf(400, 'malformed', /16 kB/),
  );
  expect((await get('/api/roads')).body).toEqual(errorOf(404, 'not_found'));
});

it('lets a web page resume a download and read the headers that the app needs', async () => {
  const origin = { Origin: 'https://app.example.org' };
  const { headers } = await get('/health').set(origin).expect('Access-Control-Allow-Origin', '*');
  expect(headers['access-control-expose-headers'].split(',')).toEqual(
    expect.arrayContaining(['X-Map-Version', 'ETag', 'Content-Range', 'Retry-After']),
  );
  await server.http
    .options('/regions/download')
    .set({ ...origin, 'Access-Control-Request-Headers': 'if-range,range' })
    .expect('Access-Control-Allow-Headers', 'if-range,range');
});

it('describes every endpoint in OpenAPI', async () => {
  const { paths, components } = (await get('/openapi.json').expect(200)).body;
  expect(Object.keys(paths).sort()).toEqual([
    '/cameras',
    '/health',
    '/regions/download',
    '/regions/estimate',
    '/roads',
    '/routes',
    '/search',
    '/tiles/{z}/{x}/{y}.mvt',
  ]);
  expect(paths['/roads'].get.parameters.map(({ name }) => name).sort()).toEqual(['bbox', 'detail']);
  expect(components.schemas.VehicleDto).toMatchObject({
    properties: { widthM: { type: 'number', minimum: 1.4, maximum: 2.6 } },
    required: ['kind', 'widthM', 'heightM', 'weightT', 'towing'],
  });
});
