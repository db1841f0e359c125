import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import supertest from 'supertest';

import { PlannerPool } from '../../src/routes/plannerPool';
import { startDatabaseProxy } from './databaseProxy';
import { BUILT, CAMERA_TILE, errorOf, eventually, useSmallMap } from './harness';
import { WHOLE_MAP } from './smallMap';

const site = useSmallMap();

describe('a lost database', () => {
  it('gives 503s, for a query under way too, and then recovers unaided', async () => {
    const proxy = await startDatabaseProxy(site.databaseUrl);
    const { http, plan } = await site.serve({ DATABASE_URL: proxy.url });
    const byBox = ['roads', 'cameras', 'regions/estimate', 'regions/download'];
    const paths = [
      '/health',
      '/search?q=middleton',
      CAMERA_TILE,
      ...byBox.map((name) => `/${name}?bbox=${WHOLE_MAP}`),
    ];

    const unlock = await site.lock('tile');
    const underWay = http.get(CAMERA_TILE).then(({ status }) => status);
    await site.untilQueriesWait(1);
    proxy.cut();
    await unlock();
    expect(await underWay).toBe(503);
    for (const path of paths) {
      const { body } = await http
        .get(path)
        .expect('Retry-After', '1')
        .expect('Cache-Control', 'no-store');
      expect(body).toEqual(errorOf(503, 'unavailable', /database/));
    }
    await plan().expect(200);

    proxy.restore();
    await eventually(() => http.get('/health').expect(200));
    for (const path of paths) await http.get(path).expect(200);
  });

  it('is noticed when its connections just fall silent', async () => {
    const proxy = await startDatabaseProxy(site.databaseUrl);
    const { http } = await site.serve({ DATABASE_URL: proxy.url });
    await http.get(CAMERA_TILE).expect(200);
    proxy.silence();
    await Promise.all([http.get(CAMERA_TILE).expect(503), http.get('/health').expect(503)]);
    await http.get(CAMERA_TILE).expect(200);
    await eventually(() => http.get('/health').expect(200));
  });

  it('does not stop the server from starting', async () => {
    const proxy = await startDatabaseProxy(site.databaseUrl);
    proxy.cut();
    const { plan } = await site.serve({ DATABASE_URL: proxy.url });
    await plan().expect(503);
    proxy.restore();
    await eventually(() => plan().expect(200));
  });
});

it('answers 503 for the plan on a worker that dies, and replaces the worker', async () => {
  const workers = [];
  const noteWorker = ({ worker }) => workers.push(worker);
  subscribe('worker_threads', noteWorker);
  const { plan } = await site.serve();
  unsubscribe('worker_threads', noteWorker);

  const handOver = PlannerPool.prototype.plan;
  jest.spyOn(PlannerPool.prototype, 'plan').mockImplementationOnce(function (...task) {
    void workers[0].terminate();
    return handOver.apply(this, task);
  });
  expect((await plan()).body).toEqual(errorOf(503, 'unavailable', /Planning failed/));
  await eventually(() => plan().expect(200));
});

describe('the built server', () => {
  const main = join(BUILT, 'main.js');

  it('on SIGTERM takes no new connection, finishes what it has, and exits cleanly', async () => {
    const env = {
      ...process.env,
      DATABASE_URL: site.databaseUrl,
      PORT: '0',
      PLAN_WORKERS: '1',
      LOG_LEVEL: 'info',
    };
    const child = spawn(process.execPath, [main], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exit = once(child, 'exit');
    let output = '';
    child.stdout.on('data', (text) => (output += text));
    try {
      await eventually(() => expect(output).toContain('A map is live'));
      const [url] = /http:[^"]+/.exec(output);
      const unlock = await site.lock('tile');
      const underWay = fetch(url + CAMERA_TILE);
      await site.untilQueriesWait(1);

      child.kill('SIGTERM');
      await eventually(() => expect(supertest(url).get('/health')).rejects.toThrow('ECONNREFUSED'));
      await unlock();
      expect((await underWay).status).toBe(200);
      expect(await exit).toEqual([0, null]);
    } finally {
      child.kill('SIGKILL');
    }
  });

  it('names faulty settings and exits', () => {
    const env = { ...process.env, DATABASE_URL: 'nonsense', PORT: '70000' };
    const { status, stderr } = spawnSync(process.execPath, [main], { env, encoding: 'utf8' });
    expect(status).toBe(1);
    expect(stderr).toMatch(/^Wide Berth cannot start.\nDATABASE_URL .*\nPORT .*\n$/);
  });
});

it('says so when its port is taken', async () => {
  const { url } = await site.serve();
  await expect(site.serve({ PORT: new URL(url).port })).rejects.toThrow(/PORT must name a free/);
});

it('serves HTTPS from a given certificate, and refuses one that it cannot use', async () => {
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(site.folder, name));
  const request =
    'req -x509 -newkey ed25519 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], {
    stdio: 'ignore',
  });

  const { url, http } = await site.serve({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  expect(url).toMatch(/^https:/);
  await http.get('/health').ca(readFileSync(cert)).expect(200);
  await expect(site.serve({ TLS_CERT_FILE: key, TLS_KEY_FILE: cert })).rejects.toThrow(/PEM pair/);
});
