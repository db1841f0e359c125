import { MOTORHOME } from '../../../dev/support/sampleVehicles';
import { pointOn } from '../../test/drawnRoute';
import { LANE, limitOf, NOON, pointAt, routeAlong, SINGLE_TRACK } from '../../test/roads';
import { briefRoute, judgeRoute, mayAllowAccess, obstaclesAmong } from '.';

function brief(roads, passingPlacesAtM = []) {
  const drawn = routeAlong(roads);
  const passingPlaces = passingPlacesAtM.map((atM) => pointOn(drawn, atM));
  const route = judgeRoute({ ...drawn, passingPlaces }, MOTORHOME, NOON);
  return { route, ...briefRoute(route, MOTORHOME, NOON) };
}

describe('flagged stretches', () => {
  test('join like neighbours and keep the gravest reason', () => {
    const { stretches, mileage } = brief([
      [1000],
      [300, { widthM: 5 }],
      [200, { widthM: 3 }],
      [500, SINGLE_TRACK],
      [400, LANE],
      [100],
      [50, LANE],
    ]);
    expect(stretches).toMatchObject([
      {
        status: 'narrow',
        atM: 1000,
        lengthM: 1000,
        singleTrackM: 700,
        worstSegment: 2,
        verdict: { reason: 'cannot_pass' },
        mild: false,
      },
      { status: 'unknown', atM: 2000, lengthM: 400 },
      { status: 'unknown', atM: 2500, lengthM: 50 },
    ]);
    expect(mileage).toEqual({
      clear: 1100,
      narrow: 1000,
      singleTrack: 700,
      unknown: 450,
      restricted: 0,
    });
  });

  test('a one-lane stub is mild alone, and not when others adjoin it', () => {
    const { stretches } = brief([
      [60, SINGLE_TRACK],
      [500],
      [60, SINGLE_TRACK],
      [60, SINGLE_TRACK],
    ]);
    expect(stretches.map(({ mild }) => mild)).toEqual([true, false]);
  });

  test('what the vehicle cannot pass is placed exactly, and is asked about first', () => {
    const barrier = { limits: [limitOf('height', 2.1, { at: pointAt(70) })] };
    const { stretches } = brief([
      [100, { maxWeightT: 3 }],
      [100, barrier],
      [100, SINGLE_TRACK],
      [20, { widthM: 2.2 }],
    ]);
    expect(obstaclesAmong(stretches)).toMatchObject([
      { atM: 170, lengthM: 0, impassable: true },
      { atM: 300, status: 'narrow', impassable: true },
      { atM: 0, impassable: false },
    ]);
  });

  test('only a weight limit at an end of the trip may allow access', () => {
    const { route, stretches } = brief([
      [2000],
      [50, { maxWeightT: 3 }],
      [2000],
      [50, { maxWeightT: 3 }],
      [50, { maxHeightM: 3 }],
    ]);
    expect(stretches.map((stretch) => mayAllowAccess(stretch, route))).toEqual([
      false,
      true,
      false,
    ]);
  });
});

describe('the last mile', () => {
  test('runs from the last main road to the gate', () => {
    const ford = { features: [{ kind: 'ford' }] };
    const { lastMile } = brief(
      [
        [500, { ...SINGLE_TRACK, ...ford }],
        [5000],
        [1200, LANE],
        [650, SINGLE_TRACK],
        [20, { ...LANE, ...ford }],
      ],
      [200, 6800, 7000, 7200],
    );
    expect(lastMile).toMatchObject({
      atM: 5500,
      lengthM: 1870,
      roads: 'lanes',
      passingPlaceCount: 3,
      mileage: { singleTrack: 650, unknown: 1220 },
      hazards: [{ kind: 'ford', atM: 7350 }],
    });
  });

  test('looks back along a main road that the trip ends on, and is the whole trip with none', () => {
    expect(
      brief([[9000], [1500, { singleTrack: 'passing_places' }], [200]]).lastMile,
    ).toMatchObject({ roads: 'mainRoad', lengthM: 1700, mileage: { singleTrack: 1500 } });
    expect(brief([[500, { ...LANE, builtUp: true }]]).lastMile).toMatchObject({
      atM: 0,
      lengthM: 500,
      roads: 'streets',
    });
  });
});

describe('tightest points', () => {
  test('are the least spare in each dimension, as signed, among the limits that bind', () => {
    const { tightest } = brief([
      [100, { maxHeightM: 4.4, widthM: 7 }],
      [100, { limits: [limitOf('height', 3.505, { signed: `11'6"` })] }],
      [
        100,
        {
          limits: [
            limitOf('height', 3.2, { direction: 'backward' }),
            limitOf('weight', 7.5, { appliesTo: 'hgv' }),
          ],
        },
      ],
    ]);
    expect(Object.keys(tightest)).toEqual(['height']);
    expect(tightest.height).toMatchObject({ atM: 100, spare: 0.405, limit: { signed: `11'6"` } });
  });

  test('take in a road tighter than any sign, and a limit waived for access', () => {
    const waived = { limits: [limitOf('weight', 3, { exceptAccess: true })], forAccess: true };
    expect(
      brief([
        [100, { maxWidthM: 2.9 }],
        [100, { widthM: 2.5 }],
        [100, waived],
      ]).tightest,
    ).toMatchObject({
      width: { source: 'road', spare: 0.2 },
      weight: { source: 'access', spare: -0.5 },
    });
  });
});

describe('the longest gap between passing places', () => {
  const roads = [[5000], [1000, SINGLE_TRACK], [1000, SINGLE_TRACK], [5000]];

  test.each([
    [[5200, 5700, 6600], 900],
    [[5100, 5300], 1700],
    [[], 2000],
  ])('with places at %j is %d m', (places, lengthM) => {
    expect(brief(roads, places).passingGap).toMatchObject({ lengthM, mappedCount: places.length });
  });

  test('is absent without a real length of single track', () => {
    expect(
      brief([
        [900, LANE],
        [30, SINGLE_TRACK],
      ]).passingGap,
    ).toBeNull();
  });
});
