import { CamerasService } from '../../src/cameras/cameras.service';
import { startDatabaseProxy } from './databaseProxy';
import { CAMERA_TILE, errorOf, useSmallMap } from './harness';
import { tripAcross } from './smallMap';

const BOX = '-0.79123,52.59123,-0.72987,52.61987';
const PERSONAL = /secret|middlet|52\.\d{4}|0\.7\d{3}|8157|5367|203\.0\.113|127\.0\.0\.1/i;

const site = useSmallMap();

async function fingerprintOfEveryTable() {
  const { pool } = site.database;
  const tables = await pool.query(
    'SELECT relid::regclass AS name FROM pg_stat_user_tables ORDER BY 1',
  );
  const digests = tables.rows.map(({ name }) =>
    pool.query(`SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${name} t`),
  );
  return (await Promise.all(digests)).map(({ rows }, i) => [tables.rows[i].name, rows[0].md5]);
}

it('keeps searches, positions and addresses out of every log line and table', async () => {
  const before = await fingerprintOfEveryTable();
  const proxy = await startDatabaseProxy(site.databaseUrl);
  const server = await site.serve({ DATABASE_URL: proxy.url, TRUSTED_PROXIES: 'loopback' });
  const { http, plan, logLines } = server;
  logLines.length = 0;

  const askEverything = async () => {
    const requests = [
      plan(),
      plan(tripAcross({ id: 'secret', destLat: 52.1234, destLon: -7 })),
      plan(tripAcross({ mode: 'secret' as never })),
      http.post('/routes').type('json').send('{"secret": 52.60123,'),
      ...['roads', 'cameras', 'regions/estimate', 'regions/download'].map((name) =>
        http.get(`/${name}?bbox=${BOX}`),
      ),
      ...[
        CAMERA_TILE,
        '/search?q=middleton+secret',
        `/search?q=${'secret'.repeat(99)}`,
        '/secret/52.60123',
        '/tiles/%secret/1/1.mvt',
      ].map((path) => http.get(path)),
    ];
    const headers = { 'X-Forwarded-For': '203.0.113.7', 'User-Agent': 'secret', Referer: 'secret' };
    return (await Promise.all(requests.map((request) => request.set(headers)))).map(
      ({ status }) => status,
    );
  };

  const statuses = await askEverything();
  const bug = jest.spyOn(CamerasService.prototype, 'within');
  bug.mockRejectedValueOnce(new TypeError(`Cannot read secret\n    at ${BOX}`));
  expect((await http.get(`/cameras?bbox=${BOX}`)).body).toEqual(
    errorOf(500, 'internal', /^Something/),
  );
  proxy.cut();
  statuses.push(...(await askEverything()));
  await server.close();

  expect(new Set(statuses)).toEqual(new Set([200, 400, 404, 422, 503]));
  expect(logLines.length).toBeGreaterThan(statuses.length);
  expect(logLines.join('')).toContain('"error":"TypeError"');
  expect(logLines.filter((line) => PERSONAL.test(line))).toEqual([]);
  expect(before.length).toBeGreaterThan(4);
  expect(await fingerprintOfEveryTable()).toEqual(before);
});
