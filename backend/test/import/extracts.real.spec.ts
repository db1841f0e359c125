import { join } from 'node:path';

import type { LonLat } from '@wide-berth/core';
import { planBetween } from '@wide-berth/dev/support/samplePlan';
import { CARAVAN } from '@wide-berth/dev/support/sampleVehicles';

import { importMap, startServer } from '../../src';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';

const TRIPS: [extract: string, from: LonLat, to: LonLat, aboutKm: number][] = [
  ['rutland-2022', [-0.7275, 52.6695], [-0.7225, 52.589], 10],
  ['newport-2023', [-3.0195, 51.5695], [-2.9595, 51.59], 6],
  ['london-central-2020', [-0.1318, 51.5163], [-0.1196, 51.5115], 2],
  ['highlands-hebrides-2024-roads', [-5.16, 57.897], [-4.747, 58.568], 108],
  ['yorkshire-2024-roads', [-1.55, 53.79], [-1.13, 53.52], 50],
  ['west-cornwall-2022-roads', [-5.535, 50.121], [-5.275, 50.1], 22],
  ['antrim-down-2024-roads', [-5.715, 54.328], [-5.61, 54.262], 11],
  ['oxford-2024-roads', [-1.265, 51.778], [-1.211, 51.76], 6],
];

let scratch: ScratchDatabase;
beforeAll(async () => (scratch = await createScratchDatabase()));
afterAll(() => scratch.drop());

const importExtracts = (...names: string[]) =>
  importMap({
    databaseUrl: scratch.url,
    files: names.map((name) => join(process.env.REAL_DATA_DIR!, 'maps', `${name}.osm.pbf`)),
  });

it.each(TRIPS)('%s imports and plans', async (extract, from, to, aboutKm) => {
  await importExtracts(extract);
  const server = await startServer({
    settings: { DATABASE_URL: scratch.url, PORT: 0, LOG_LEVEL: 'silent', PLAN_WORKERS: 1 },
  });
  try {
    const response = await fetch(`${server.url}/routes`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ plan: planBetween(from, to), vehicle: CARAVAN }),
    });
    const body = await response.json();
    expect(body).toHaveProperty('candidates');
    const shortestKm = Math.min(...body.candidates.map(({ distanceM }) => distanceM / 1000));
    expect(shortestKm).toBeGreaterThan(aboutKm / 1.5);
    expect(shortestKm).toBeLessThan(aboutKm * 1.5);
  } finally {
    await server.close();
  }
});

it('refuses Ireland', async () => {
  await expect(importExtracts('ireland-wexford-2024-roads')).rejects.toThrow('no UK roads');
});

it('gives the same map when a file is repeated, or comes with one of Ireland', async () => {
  const alone = await importExtracts('rutland-2022');
  const together = await importExtracts(
    'rutland-2022',
    'ireland-wexford-2024-roads',
    'rutland-2022',
  );
  expect(together.counts).toEqual(alone.counts);
  expect(together.flaws).toEqual(alone.flaws);
});

it('dates a file with no date of its own by its last edits', async () => {
  const { map } = await importExtracts('newport-2023');
  expect(map.fetchedAt).toMatch(/^2023-06/);
});
