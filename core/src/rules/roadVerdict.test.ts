import fc from 'fast-check';

import { CAR, MOTORHOME } from '../../../dev/support/sampleVehicles';
import { LANE, roadWith, SINGLE_TRACK } from '../../test/roads';
import { isMildNarrow, judgeRoad } from '.';

test.each([
  [{}, 'clear', 'main_road'],
  [{ highwayClass: 'secondary_link' }, 'clear', 'main_road'],
  [{ highwayClass: 'tertiary' }, 'unknown', 'width_not_mapped'],
  [{ highwayClass: 'constructor' }, 'unknown', 'width_not_mapped'],
  [{ ...LANE, lanes: 2 }, 'unknown', 'width_not_mapped'],
  [{ ...LANE, maxWidthM: 2.5 }, 'clear', 'width_limit_only'],
  [{ ...LANE, widthM: 5.6 }, 'clear', 'room_to_pass'],
  [{ widthM: 5.599 }, 'narrow', 'slow_to_pass'],
  [{ widthM: 4.5 }, 'narrow', 'cannot_pass'],
  [{ widthM: 4.5, oneWay: 'forward' }, 'narrow', 'narrow_one_way'],
  [{ widthM: 2.2, oneWay: 'forward' }, 'narrow', 'narrower_than_vehicle'],
  [{ singleTrack: 'passing_places' }, 'narrow', 'single_track'],
  [{ ...SINGLE_TRACK, widthM: 7 }, 'narrow', 'single_track'],
  [{ ...SINGLE_TRACK, widthM: 5 }, 'narrow', 'single_track'],
  [{ estWidthM: 4 }, 'narrow', 'estimated_narrow'],
  [{ estWidthM: 4, oneWay: 'backward' }, 'clear', 'main_road'],
  [{ ...LANE, estWidthM: 8 }, 'unknown', 'width_not_mapped'],
  [{ widthM: 3, maxHeightM: 3 }, 'restricted', 'over_limit'],
  [{ bans: [{ appliesTo: 'motorhome' }] }, 'restricted', 'banned'],
  [{ highwayClass: 'ferry', maxWeightT: 3 }, 'restricted', 'over_limit'],
])('%j is %s for a 2.3 m motorhome: %s', (facts, status, reason) => {
  expect(judgeRoad(roadWith(facts), MOTORHOME)).toMatchObject({ segmentId: '1', status, reason });
});

test('a ferry has no width status', () => {
  expect(judgeRoad(roadWith({ highwayClass: 'ferry' }), MOTORHOME)).toBeNull();
});

test('a road exactly at the allowance is clear, though floating point says otherwise', () => {
  expect(judgeRoad(roadWith({ widthM: 4.64 }), { ...CAR, widthM: 1.82 }).status).toBe('clear');
});

describe('with only a class, a width and the three plain limits', () => {
  const MAIN = ['motorway', 'trunk', 'primary', 'secondary'];
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const mapped = (min, max) => fc.option(hundredths(min, max), { freq: 2 });
  const roads = fc.record({
    highwayClass: fc.constantFrom(...MAIN, 'tertiary', 'unclassified', 'residential', 'service'),
    widthM: mapped(200, 700),
    maxWidthM: mapped(180, 300),
    maxHeightM: mapped(200, 600),
    maxWeightT: mapped(300, 5000),
  });
  const vehicles = fc.record({
    kind: fc.constant('van'),
    widthM: hundredths(140, 260),
    heightM: hundredths(120, 500),
    weightT: hundredths(50, 4400),
  });

  test('the status follows the four rules in order', () => {
    const over = (size, limit) => limit !== null && size > limit;
    const expected = ({ highwayClass, widthM, maxWidthM, maxHeightM, maxWeightT }, vehicle) => {
      if (
        over(vehicle.widthM, maxWidthM) ||
        over(vehicle.heightM, maxHeightM) ||
        over(vehicle.weightT, maxWeightT)
      )
        return 'restricted';
      if (widthM !== null && widthM < vehicle.widthM * 2 + 1 - 1e-9) return 'narrow';
      return widthM === null && maxWidthM === null && !MAIN.includes(highwayClass)
        ? 'unknown'
        : 'clear';
    };
    fc.assert(
      fc.property(
        roads,
        vehicles,
        (road, vehicle) => judgeRoad(road, vehicle).status === expected(road, vehicle),
      ),
      { seed: 4, numRuns: 3000 },
    );
  });

  test('a bigger vehicle never gets a kinder status', () => {
    const gravity = (road, vehicle) =>
      ['clear', 'unknown', 'narrow', 'restricted'].indexOf(judgeRoad(road, vehicle).status);
    fc.assert(
      fc.property(
        roads,
        vehicles,
        fc.constantFrom('widthM', 'heightM', 'weightT'),
        (road, vehicle, measure) =>
          gravity(road, { ...vehicle, [measure]: vehicle[measure] + 0.2 }) >=
          gravity(road, vehicle),
      ),
      { seed: 5, numRuns: 1000 },
    );
  });
});

test.each([
  ['a roomy one-way street', { widthM: 3.5, oneWay: 'forward' }, 0, true],
  ['a tight one-way street', { widthM: 2.6, oneWay: 'forward' }, 0, false],
  ['a standard 5.5 m street', { widthM: 5.5 }, 0, true],
  ['a street 21 cm short', { widthM: 5.39 }, 0, false],
  ['a one-lane stub', SINGLE_TRACK, 99, true],
  ['100 m of one lane', SINGLE_TRACK, 100, false],
  ['a one-lane bridge', { ...SINGLE_TRACK, bridge: true }, 20, false],
  ['a one-lane stub that barely fits', { ...SINGLE_TRACK, widthM: 2.4 }, 20, false],
  ['a stub marked narrow', { singleTrack: 'marked_narrow' }, 20, false],
])('whether %s is mild', (_, facts, singleTrackM, mild) => {
  expect(isMildNarrow(roadWith(facts), MOTORHOME, singleTrackM)).toBe(mild);
});
