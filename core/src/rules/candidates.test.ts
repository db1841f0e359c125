import fc from 'fast-check';

import { CARAVAN } from '../../../dev/support/sampleVehicles';
import { LANE, NOON, routeAlong, SINGLE_TRACK } from '../../test/roads';
import { judgeRoute, judgeRoutes, rankCandidates, standingsOf } from '.';

const lanes = routeAlong(
  [
    [2000, SINGLE_TRACK],
    [3000, SINGLE_TRACK],
  ],
  10,
);
const mainRoad = routeAlong([[15_000]], 19);

test.each([
  [[{}, { highwayClass: 'ferry' }], 'ok', ['clear', null]],
  [[{}, LANE], 'caution', ['clear', 'unknown']],
  [[SINGLE_TRACK], 'caution', ['narrow']],
  [[SINGLE_TRACK, { maxHeightM: 2.5 }], 'blocked', ['narrow', 'restricted']],
])('a route along %j is %s', (roads, verdict, statuses) => {
  const route = routeAlong(roads.map((facts) => [100, facts]));
  expect(judgeRoute(route, CARAVAN, NOON)).toMatchObject({ verdict, statuses });
});

test('the slower wide route ranks first only while narrow roads are avoided', () => {
  const avoiding = judgeRoutes([lanes, mainRoad], CARAVAN, NOON, true);
  expect(avoiding).toMatchObject([
    { id: '19 min', rank: 1, narrowCount: 0 },
    { id: '10 min', rank: 2, narrowCount: 2 },
  ]);
  expect(rankCandidates(avoiding, false)).toMatchObject([
    { id: '10 min', rank: 1 },
    { id: '19 min', rank: 2 },
  ]);
});

test('ranking sorts by conflicts, then by width if asked, then by time with traffic', () => {
  const candidate = fc.record({
    restrictedCount: fc.nat(1),
    narrowCount: fc.nat(2),
    unknownCount: fc.nat(2),
    durationS: fc.nat(9),
    trafficDurationS: fc.option(fc.nat(9)),
  });
  fc.assert(
    fc.property(fc.array(candidate, { maxLength: 3 }), fc.boolean(), (candidates, avoidNarrow) => {
      const keys = rankCandidates(candidates, avoidNarrow).map((route) =>
        [
          route.restrictedCount,
          avoidNarrow && [route.narrowCount, route.unknownCount],
          route.trafficDurationS ?? route.durationS,
        ].join(),
      );
      expect(keys).toEqual([...keys].sort());
    }),
    { seed: 6, numRuns: 500 },
  );
});

describe('the trade between candidates', () => {
  const standings = (...routes) =>
    standingsOf(routes.map((route) => judgeRoute(route, CARAVAN, NOON)));

  test('is told from both sides', () => {
    const burden = { road: 'singleTrack', metres: 5000 };
    expect(standings(mainRoad, lanes)).toEqual([
      { trade: { kind: 'avoids', minutes: 9, burden }, quickest: false, fewestNarrowMiles: true },
      { trade: { kind: 'quicker', minutes: 9, burden }, quickest: true, fewestNarrowMiles: false },
    ]);
  });

  test('labels the fewest narrow miles, which need not be the fewest narrow segments', () => {
    const oneLongLane = routeAlong([[9000, SINGLE_TRACK]], 20);
    expect(standings(oneLongLane, lanes)).toMatchObject([
      { trade: { kind: 'adds', burden: { metres: 4000 } }, fewestNarrowMiles: false },
      { trade: { kind: 'best', burdens: [{ metres: 5000 }] }, fewestNarrowMiles: true },
    ]);
  });

  test('falls back on unknown widths, and then on time alone', () => {
    const shortCut = routeAlong([[800, LANE]], 17);
    expect(standings(mainRoad, shortCut)[0]).toMatchObject({
      trade: { kind: 'avoids', minutes: 2, burden: { road: 'unknown', metres: 800 } },
      fewestNarrowMiles: false,
    });
    expect(standings(mainRoad, routeAlong([[9000]], 12)).map(({ trade }) => trade)).toEqual([
      { kind: 'slower', minutes: 7 },
      { kind: 'best', burdens: [] },
    ]);
  });

  test('never sells single track as a way to avoid tight streets', () => {
    const streets = routeAlong([[20_000, { widthM: 5.5 }]], 5);
    expect(standings(streets, lanes)[1].trade).toMatchObject({
      kind: 'adds',
      burden: { road: 'singleTrack' },
    });
  });

  test('owns up when the way round is a longer lane of unknown width', () => {
    expect(standings(routeAlong([[8000, LANE]], 15), lanes)[0].trade).toMatchObject({
      kind: 'avoids',
      but: { road: 'unknown', metres: 8000 },
    });
  });

  test('names even a few metres of narrow road on a lone route', () => {
    expect(
      standings(
        routeAlong([
          [900, LANE],
          [6, { widthM: 5 }],
        ]),
      )[0].trade,
    ).toEqual({
      kind: 'best',
      burdens: [
        { road: 'narrow', metres: 6 },
        { road: 'unknown', metres: 900 },
      ],
    });
  });
});
