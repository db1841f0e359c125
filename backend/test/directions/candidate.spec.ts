import { distanceM, offsetsAlong } from '@wide-berth/core';

import { MOTORHOME, sketch } from '../sketch';
import { aRoad, street } from './support';

const AWKWARD_NAME = 'Tŷ "Coch" \\ </script>';
const PASSING_PLACE = { highway: 'passing_place' };
const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

let map;
beforeAll(async () => {
  map = await sketch(
    `
    A--1---B------C
           |
           p
            q----r--2--s---D`,
    {
      ways: { ABC: aRoad('A47'), DsrqpB: street(AWKWARD_NAME) },
      nodes: { p: PASSING_PLACE, r: PASSING_PLACE, s: PASSING_PLACE },
    },
  );
});

test('segments cover the line from end to end, and add up', () => {
  const route = map.route('1', '2');
  const offsets = offsetsAlong(route.geometry);

  expect(route.segments).toMatchObject([
    { osmWayId: map.wayId('ABC'), ref: 'A47', direction: 'forward', range: [0, 1] },
    { name: AWKWARD_NAME, direction: 'backward', range: [1, route.geometry.length - 1] },
  ]);
  expect(route.segments[0].entryOffsetM).toBeCloseTo(60, 0);
  expect(distanceM(route.geometry[0], map.point('1'))).toBeLessThan(0.5);
  expect(distanceM(route.geometry.at(-1), map.point('2'))).toBeLessThan(0.5);
  for (const { range, lengthM } of route.segments) {
    expect(offsets[range[1]] - offsets[range[0]]).toBeCloseTo(lengthM, 0);
  }
  expect(total(route.segments, 'lengthM')).toBeCloseTo(route.distanceM, 6);
  expect(total(route.segments, 'durationS')).toBeCloseTo(route.durationS, 6);
  expect(total(route.steps, 'distanceM')).toBeCloseTo(route.distanceM, 6);
  expect(route.trafficDurationS).toBeNull();
});

test('both forms of geometry hold the same plan', () => {
  expect(map.plan('1', '2', { geometry: 'polyline6' })).toEqual(map.plan('1', '2'));
});

test('passing places are those driven past, in order', () => {
  const metres = (from, to) =>
    map.route(from, to, { vehicle: MOTORHOME }).passingPlaces.map(({ atM }) => Math.round(atM));
  expect(metres('1', '2')).toEqual([120, 248]);
  expect(metres('2', '1')).toEqual([60, 188]);
});

test('a trip of no length still sets off and arrives', () => {
  const route = map.route('1', '1');
  expect(route.distanceM).toBe(0);
  expect(route.geometry).toHaveLength(2);
  expect(route.steps.map((step) => step.maneuverType)).toEqual(['depart', 'arrive']);
});
