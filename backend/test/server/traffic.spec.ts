import { once } from 'node:events';
import { rmSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { judgeRoutes } from '@wide-berth/core';

import { eventually, type TestServer, useSmallMap } from './harness';
import { tripAcross, WAYS } from './smallMap';

const FLOWING = '1,2,120\n4,5,120\n2,6,120\n6,7,120\n7,4,120\n2,8,120\n8,4,120\n';
const mainRoadAt = (kmh) => `${FLOWING}2,3,${kmh}\n3,4,${kmh}\n`;
const AN_HOUR_AGO = new Date(Date.now() - 3_600_000);

const site = useSmallMap();
let server: TestServer;

async function bestRoute() {
  const { body } = await server.plan().expect(200);
  const [best] = judgeRoutes(body.candidates, tripAcross().vehicle, Date.now(), true);
  const delayS = best.trafficDurationS === null ? null : best.trafficDurationS - best.durationS;
  return { via: best.segments[1].osmWayId, delayS };
}
const untilBestRouteIs = (route) =>
  eventually(async () => expect(await bestRoute()).toEqual(route));
const untilHealthShows = (traffic) =>
  eventually(async () =>
    expect((await server.http.get('/health').expect(200)).body.traffic).toMatchObject(traffic),
  );
const NO_TRAFFIC_DATA = { via: WAYS.mainRoad, delayS: null };
const CLEAR_RUN = { via: WAYS.mainRoad, delayS: 0 };
const DIVERTED = { via: WAYS.bypass, delayS: 0 };

describe('a feed file', () => {
  const feed = () => join(site.folder, 'speeds.csv');
  beforeAll(async () => {
    server = await site.serve({ TRAFFIC_FEED: feed(), TRAFFIC_REFRESH_S: 0.05 });
  });
  beforeEach(async () => {
    writeFileSync(feed(), mainRoadAt(120));
    await untilBestRouteIs(CLEAR_RUN);
  });
  afterAll(() => server.close());

  it('adds a delay, and shows its age and reach in /health', async () => {
    writeFileSync(feed(), `${mainRoadAt(40)}998,999,10\n`);
    await untilHealthShows({ status: 'live', ageS: expect.any(Number), rows: 10, matchedRows: 9 });
    expect((await bestRoute()).delayS).toBeGreaterThan(60);
  });

  it.each([3, 0])('goes round by the wide road, not the lane, at %d km/h', async (kmh) => {
    writeFileSync(feed(), mainRoadAt(kmh));
    await untilBestRouteIs(DIVERTED);
  });

  it.each([
    ['missing', () => rmSync(feed()), { problem: 'The feed file is missing.' }],
    [
      'cut short',
      () => writeFileSync(feed(), `${FLOWING}2,3`),
      { problem: expect.stringMatching(/Line 8/) },
    ],
    ['stale', () => utimesSync(feed(), AN_HOUR_AGO, AN_HOUR_AGO), { status: 'stale' }],
    [
      'about the other direction',
      () => writeFileSync(feed(), '4,3,5\n3,2,5\n'),
      { matchedRows: 2 },
    ],
  ])('gives no traffic time when it is %s', async (_, spoil, health) => {
    spoil();
    await untilHealthShows(health);
    expect(await bestRoute()).toEqual(NO_TRAFFIC_DATA);
  });

  it('is matched to a newly imported map', async () => {
    writeFileSync(feed(), mainRoadAt(3));
    await untilBestRouteIs(DIVERTED);
    const { headers } = await server.plan();
    await site.importMap('Renamed Road');
    await eventually(async () =>
      expect((await server.plan()).headers['x-map-version']).not.toBe(headers['x-map-version']),
    );
    await untilBestRouteIs(DIVERTED);
  });
});

describe('a feed URL', () => {
  let answer: RequestListener = (_, response) => response.end(mainRoadAt(3));
  const vendor = createServer((request, response) => {
    const isKnown = request.headers.authorization === `Basic ${btoa('us:s3cret/key')}`;
    if (isKnown) answer(request, response);
    else response.writeHead(401).end();
  });
  const serve = async (settings = {}) => {
    const TRAFFIC_FEED = `http://us:s3cret%2Fkey@127.0.0.1:${(vendor.address() as AddressInfo).port}/`;
    server = await site.serve({ TRAFFIC_FEED, TRAFFIC_REFRESH_S: 0.05, ...settings });
  };
  beforeAll(() => once(vendor.listen(0, '127.0.0.1'), 'listening'));
  afterEach(() => server.close());
  afterAll(() => void vendor.close());

  it('is followed through faults, without its login reaching a log', async () => {
    await serve();
    await untilBestRouteIs(DIVERTED);

    answer = (_, response) => response.writeHead(500).end();
    await untilHealthShows({ problem: 'The feed answered 500.' });
    answer = (_, response) =>
      response.writeHead(200, { 'Content-Length': 999 }).write(FLOWING, () => response.destroy());
    await untilHealthShows({ problem: expect.stringContaining('cannot be read') });
    answer = (_, response) =>
      response.setHeader('Last-Modified', AN_HOUR_AGO.toUTCString()).end(mainRoadAt(3));
    await untilHealthShows({ status: 'stale' });
    expect(await bestRoute()).toEqual(NO_TRAFFIC_DATA);

    answer = (_, response) => response.end(mainRoadAt(120));
    await untilBestRouteIs(CLEAR_RUN);
    expect(server.logLines.join('')).not.toContain('s3cret');
  });

  it('expires when it keeps answering with the same undated speeds', async () => {
    answer = (_, response) => response.end(mainRoadAt(3));
    await serve({ TRAFFIC_MAX_AGE_S: 1 });
    await eventually(async () => {
      expect((await server.http.get('/health')).body.traffic.ageS).toBeGreaterThanOrEqual(2);
    });
    expect(await bestRoute()).toEqual(NO_TRAFFIC_DATA);
  });
});
