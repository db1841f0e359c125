import { CARAVAN } from '@wide-berth/dev/support/sampleVehicles';

import { drawnRoute } from '../../test/drawnRoute';
import { judgeRoute } from '../rules';
import { prepareGuide } from './guide';
import {
  betterRoute,
  includesAhead,
  isNewlyBlocked,
  isRestOfRoute,
  retryGapMs,
} from './replanning';

const judged = (roads) => judgeRoute(drawnRoute(roads), CARAVAN, 0);
const route = judged([1, 2, 3, 4, 5].map((km) => ({ to: [0, km * 1000] })));
const guide = prepareGuide(route, CARAVAN, 0);

test('with two roads included, leaving the route after the first carries only the second', () => {
  expect(includesAhead(guide, 500, ['2', '4'])).toEqual(['2', '4']);
  expect(includesAhead(guide, 2500, ['2', '4'])).toEqual(['4']);
});

test('missing the turn into an included road keeps it', () => {
  expect(includesAhead(guide, 1020, ['2', '4'])).toEqual(['2', '4']);
});

test('retries spread out, up to a minute', () => {
  expect([1, 2, 3, 4, 5, 50].map(retryGapMs)).toEqual([
    5000, 10_000, 20_000, 40_000, 60_000, 60_000,
  ]);
});

test('only an obstacle that the driver has not accepted makes a route newly blocked', () => {
  const under = (osmWayId) => judged([{ to: [0, 500], osmWayId, maxHeightM: 2 }]);
  expect(isNewlyBlocked(route, under('7'), CARAVAN)).toBe(true);
  expect(isNewlyBlocked(under('7'), under('7'), CARAVAN)).toBe(false);
  expect(isNewlyBlocked(under('7'), under('8'), CARAVAN)).toBe(true);
  expect(isNewlyBlocked(route, judged([{ to: [0, 500], widthM: 2.2 }]), CARAVAN)).toBe(true);
});

test('the rest of a route is known again by its roads', () => {
  const over = (...ids) =>
    judged(ids.map((osmWayId, i) => ({ osmWayId, to: [0, 1000 * (i + 1)] })));
  expect(isRestOfRoute(guide, 2500, over('3', '4', '5'))).toBe(true);
  expect(isRestOfRoute(guide, 2500, over('3', '8', '5'))).toBe(false);
});

test('a route is better only if it saves real time and is no narrower', () => {
  const timed = (trafficDurationS, facts = {}) => ({
    ...judged([{ to: [0, 5000], ...facts }]),
    trafficDurationS,
  });
  const rivals = [
    timed(600, { singleTrack: 'one_lane' }),
    timed(600, { highwayClass: 'unclassified' }),
    timed(600, { maxHeightM: 2 }),
    timed(1750),
    timed(1500),
  ];
  expect(betterRoute(timed(1800), rivals)).toBe(rivals[4]);
});
