import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { decodeRoutes, distanceM, METRES_PER_MILE, offsetsAlong, sizeOf } from '@wide-berth/core';
import { MIDWEEK_NOON_MS, planBetween } from '@wide-berth/dev/support/samplePlan';
import { HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';
import { between, seededRandom } from '@wide-berth/dev/support/seededRandom';
import { openGraph, Planner } from '@wide-berth/router';

import { graphFromSources } from '../../src/import/graphFromElements';
import { openOsmFile } from '../../src/import/osm';

async function plannerOn(extract) {
  const file = await openOsmFile(join(process.env.REAL_DATA_DIR, 'maps', `${extract}.osm.pbf`));
  const planner = new Planner(openGraph(await graphFromSources([file])));
  return (from, to, vehicle) => {
    const options = { startMs: MIDWEEK_NOON_MS, geometry: 'polyline6' };
    const json = planner.plan({ plan: planBetween(from, to), vehicle }, options);
    return { json, ...decodeRoutes(JSON.parse(Buffer.from(json).toString())) };
  };
}

test('lorry trips across Newport are described soundly', async () => {
  const plan = await plannerOn('newport-2023');
  const random = seededRandom('directions');
  const somewhere = () => [between(random, -3.04, -2.94), between(random, 51.57, 51.59)];
  const routes = Array.from(
    { length: 40 },
    () => plan(somewhere(), somewhere(), HGV).candidates,
  ).flat();

  for (const { geometry, segments, steps, nearbyLimits, distanceM: totalM } of routes) {
    const offsets = offsetsAlong(geometry);
    for (const { range, lengthM } of segments) {
      expect(Math.abs(offsets[range[1]] - offsets[range[0]] - lengthM)).toBeLessThan(
        2 + lengthM / 500,
      );
    }
    expect(steps.at(-1).atM).toBe(totalM);
    for (const step of steps) {
      expect(step.instruction).not.toMatch(/undefined|null|NaN| {2}/);
      expect(step.exitM ?? 0).toBeLessThanOrEqual(step.distanceM + 0.1);
    }
    for (const {
      limit,
      geometry: [turning],
    } of nearbyLimits) {
      expect(limit.value).toBeLessThan(sizeOf(HGV, limit.dimension));
      expect(Math.min(...geometry.map((point) => distanceM(point, turning)))).toBeLessThan(1);
    }
  }
  expect(routes.flatMap((route) => route.nearbyLimits).length).toBeGreaterThan(0);
  expect(routes.flatMap((route) => route.cameras).length).toBeGreaterThan(0);
});

describe('in the Highlands', () => {
  const ULLAPOOL = [-5.16, 57.897];
  const DURNESS = [-4.746, 58.568];
  const PITLOCHRY = [-3.733, 56.704];
  let plan;
  beforeAll(async () => {
    plan = await plannerOn('highlands-hebrides-2024-roads');
  });

  test('Ullapool to Durness takes few words, and lists its passing places in order', () => {
    const [route] = plan(ULLAPOOL, DURNESS, MOTORHOME).candidates.sort(
      (a, b) => a.durationS - b.durationS,
    );
    const places = route.passingPlaces.map(({ atM }) => atM);
    expect(route.steps.length).toBeLessThan(15);
    expect(places.length).toBeGreaterThan(0);
    expect(places).toHaveLength(
      route.segments.reduce((sum, { passingPlaceCount = 0 }) => sum + passingPlaceCount, 0),
    );
    expect(places).toEqual(places.toSorted((a, b) => a - b));
  });

  test('a plan of about 300 miles is under 200 kB', () => {
    const { json, candidates } = plan(PITLOCHRY, DURNESS, MOTORHOME);
    const longestM = Math.max(...candidates.map((route) => route.distanceM));
    expect(longestM / METRES_PER_MILE).toBeGreaterThan(250);
    expect(gzipSync(json).length).toBeLessThan(200_000);
  });
});
