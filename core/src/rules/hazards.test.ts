import { CAR, CARAVAN, MOTORHOME } from '../../../dev/support/sampleVehicles';
import { limitOf, NOON, pointAt, roadWith, routeAlong } from '../../test/roads';
import { judgeRoute, roadHazards, routeHazards } from '.';

const railway = { features: [{ kind: 'unmeasured_bridge', under: 'railway' }] };
const noLorries = { features: [{ kind: 'advisory', appliesTo: 'hgv' }] };

test.each([
  ['15 cm under a bridge', { maxHeightM: 3.25 }, MOTORHOME, ['tight_fit']],
  ['16 cm under a bridge', { maxHeightM: 3.26 }, MOTORHOME, []],
  ['a breach, which is a status instead', { maxHeightM: 3 }, MOTORHOME, []],
  ['an exact weight', { maxWeightT: 3.5 }, MOTORHOME, []],
  ['a road 10 cm wider than the vehicle', { widthM: 2.4 }, MOTORHOME, ['tight_fit']],
  [
    'low headroom',
    { limits: [limitOf('height', null, { doubt: 'low' })] },
    MOTORHOME,
    ['low_unknown'],
  ],
  [
    'an unreadable limit',
    { limits: [limitOf('width', null, { doubt: 'unreadable' })] },
    CAR,
    ['unreadable_limit'],
  ],
  [
    'a length limit, with no length given',
    { limits: [limitOf('length', 10)] },
    CARAVAN,
    ['length_unchecked'],
  ],
  [
    'a limit waived for access',
    { limits: [limitOf('width', 2.286, { exceptAccess: true })] },
    CARAVAN,
    ['access_only'],
  ],
  ['advice to lorries, for a caravan', noLorries, CARAVAN, ['advisory']],
  ['advice to lorries, for a car', noLorries, CAR, []],
  ['an unmeasured bridge, when tall', railway, MOTORHOME, ['unmeasured_bridge']],
  ['an unmeasured bridge, in a car', railway, CAR, []],
  [
    'an unmeasured bridge over a trunk road',
    { ...railway, highwayClass: 'trunk_link' },
    MOTORHOME,
    [],
  ],
])('the hazards of %s', (_, facts, vehicle, kinds) => {
  expect(
    roadHazards(roadWith(facts), vehicle, { forAccess: true }).map(({ kind }) => kind),
  ).toEqual(kinds);
});

test('a route gives each hazard once, where it is met, and its counts ignore them', () => {
  const fords = [100, 110, 900].map((offsetM) => ({ kind: 'ford', at: pointAt(offsetM) }));
  const route = routeAlong([
    [200, { features: [{ kind: 'steep', percent: 12 }] }],
    [300, { features: [{ kind: 'steep', percent: 20 }] }],
    [
      500,
      {
        features: [...fords, { kind: 'hairpin', at: pointAt(450) }],
        direction: 'backward',
        entryOffsetM: 500,
      },
    ],
  ]);
  expect(routeHazards(route, CARAVAN, NOON)).toMatchObject([
    { kind: 'steep', atM: 0, lengthM: 500, percent: 20 },
    { kind: 'hairpin', atM: 550, lengthM: 0 },
    { kind: 'ford', atM: 890, lengthM: 10 },
  ]);
  expect(judgeRoute(route, CARAVAN, NOON).verdict).toBe('ok');
  expect(route.segments[0].features).toEqual([{ kind: 'steep', percent: 12 }]);
});
