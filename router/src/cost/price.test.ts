import { bindingSigns, tripWindow } from '@wide-berth/core';
import { CAR, CARAVAN, HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';
import { seededRandom } from '@wide-berth/dev/support/seededRandom';

import { randomMap } from '../../test/randomMap';
import { randomVehicle } from '../../test/randomTrip';
import { paceOf } from './bounds';
import { floorPrice } from './price';

const VEHICLE_COUNT = 100;

it.each([
  ['car', CAR],
  ['motorhome', MOTORHOME],
  ['van', { ...MOTORHOME, heightM: 2.4 }],
  ['caravan', CARAVAN],
  ['towing', { ...CARAVAN, widthM: 1.9 }],
  ['towing', { ...HGV, weightT: 7.5 }],
  ['lorry', { ...HGV, weightT: 18 }],
  ['artic', { ...HGV, heightM: 4 }],
  ['tallArtic', HGV],
])('assigns the pace %s by size', (expectedPace, vehicle) => {
  expect(paceOf(vehicle)).toBe(expectedPace);
});

it('counts a breach in a floor price only if every vehicle of the pace commits it', () => {
  const random = seededRandom('floor prices');
  const roads = randomMap(random, 16).ways.map(({ road }) => road);
  const run = { direction: 'forward', forAccess: true } as const;
  expect.hasAssertions();

  for (let count = 0; count < VEHICLE_COUNT; count++) {
    const vehicle = randomVehicle(random);
    const barredRoads = roads.filter((road) => floorPrice(road, 'forward', paceOf(vehicle)).breaks);
    for (const road of barredRoads) {
      const { breached, bans } = bindingSigns(road, vehicle, run, tripWindow(0, 0));
      expect(breached.length + bans.length).toBeGreaterThan(0);
    }
  }
});
