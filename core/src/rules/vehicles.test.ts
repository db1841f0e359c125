import { CAR, CARAVAN, HGV, MOTORHOME } from '../../../dev/support/sampleVehicles';
import { roadWith } from '../../test/roads';
import { formatAllowedRange, isAllowed, isLarge, speedLimitFor, topSpeedMph } from '.';

const VAN = { ...CAR, kind: 'van', weightT: 3.5 };

describe('vehicle limits', () => {
  test.each([
    ['widthM', 'car', 1.4, 2.6],
    ['heightM', 'car', 1.2, 5],
    ['weightT', 'car', 0.5, 44],
    ['weightT', 'hgv', 3.5, 44],
    ['lengthM', 'hgv', 2, 25],
  ])('%s of a %s is allowed from %d to %d', (measure, kind, min, max) => {
    const values = [min - 0.01, min, max, max + 0.01, NaN];
    expect(values.filter((value) => isAllowed(measure, value, kind))).toEqual([min, max]);
  });

  test('ranges read as on the form', () => {
    expect(formatAllowedRange('widthM')).toBe('1.4–2.6 m');
    expect(formatAllowedRange('heightM')).toBe('1.2–5.0 m');
    expect(formatAllowedRange('weightT', 'hgv')).toBe('3.5–44 t');
  });
});

test('anything towing, a motorhome and a goods vehicle over 3.5 t are large', () => {
  const large = [
    { ...CARAVAN, towing: false },
    { ...CAR, towing: true },
    MOTORHOME,
    HGV,
    { ...VAN, weightT: 4 },
  ];
  expect(large.filter(isLarge)).toEqual(large);
  expect([CAR, VAN].filter(isLarge)).toEqual([]);
});

describe('speed limits', () => {
  test.each([
    ['a car', CAR, 'england', [60, 70, 70]],
    ['a light motorhome', { ...MOTORHOME, weightT: 3 }, 'england', [60, 70, 70]],
    ['a caravan', CARAVAN, 'england', [50, 60, 60]],
    ['a van with a trailer', { ...VAN, towing: true }, 'england', [50, 60, 60]],
    ['a van', VAN, 'scotland', [50, 60, 70]],
    ['a heavier motorhome', MOTORHOME, 'england', [50, 60, 70]],
    ['a 7.5 t lorry', { ...HGV, weightT: 7.5 }, 'scotland', [50, 60, 70]],
    ['a heavy lorry in Wales', HGV, 'wales', [50, 60, 60]],
    ['a heavy lorry in Scotland', HGV, 'scotland', [40, 50, 60]],
    [
      'a heavy lorry in Northern Ireland',
      { ...HGV, towing: true },
      'northern_ireland',
      [40, 50, 60],
    ],
    ['a heavy lorry in no known nation', HGV, undefined, [40, 50, 60]],
  ])('national limits for %s', (_, vehicle, nation, limits) => {
    const roads = [
      { speedLimitMph: 60 },
      { speedLimitMph: 70, dualCarriageway: true },
      { speedLimitMph: 70, highwayClass: 'motorway' },
    ];
    expect(roads.map((road) => speedLimitFor(roadWith({ ...road, nation }), vehicle))).toEqual(
      limits,
    );
  });

  test('a lower posted limit wins, by direction, and an unmapped one is not guessed', () => {
    const road = roadWith({ speedLimitMph: 30, backwardSpeedLimitMph: 40 });
    expect(speedLimitFor(road, CARAVAN)).toBe(30);
    expect(speedLimitFor(road, CARAVAN, 'backward')).toBe(40);
    expect(speedLimitFor(roadWith(), CARAVAN)).toBeNull();
  });

  test('a posted lorry limit overrides the class limit, for lorries only', () => {
    const a9 = roadWith({ speedLimitMph: 60, hgvSpeedLimitMph: 50, nation: 'scotland' });
    expect([speedLimitFor(a9, HGV), speedLimitFor(a9, CAR)]).toEqual([50, 60]);
  });

  test('lorries travel no faster than their limiter', () => {
    expect([HGV, CARAVAN, CAR].map(topSpeedMph)).toEqual([56, 60, 70]);
  });
});
