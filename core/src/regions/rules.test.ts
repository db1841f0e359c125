import fc from 'fast-check';

import { boxAround, boxHolds, boxSize, type LonLat } from '../geo';
import { isRegionStale, isRegionTooLarge, regionsAlong } from '.';

const ukPoint = fc.tuple(
  fc.double({ min: -8, max: 1.7, noNaN: true }),
  fc.double({ min: 50, max: 60.8, noNaN: true }),
);

it('measures a box in kilometres', () => {
  const { widthKm, heightKm } = boxSize([-1, 52, 0, 53]);
  expect(widthKm).toBeCloseTo(67.9, 1);
  expect(heightKm).toBeCloseTo(111.3, 1);
});

it('allows 100 x 100 km anywhere in the UK, and no more either way', () => {
  fc.assert(
    fc.property(ukPoint, (centre) => {
      const tooLarge = (widthKm, heightKm) =>
        isRegionTooLarge(boxAround(centre, { widthKm, heightKm }));
      expect([tooLarge(100, 100), tooLarge(101, 5), tooLarge(5, 101)]).toEqual([false, true, true]);
    }),
    { seed: 1 },
  );
});

it('does not take a band round the world for a narrow box', () => {
  expect(isRegionTooLarge([-180, 52, 180, 52.1])).toBe(true);
});

it('calls a region stale after 60 days', () => {
  const downloadedAt = '2026-01-01T12:00:00Z';
  expect(isRegionStale(downloadedAt, Date.parse('2026-03-02T11:59:00Z'))).toBe(false);
  expect(isRegionStale(downloadedAt, Date.parse('2026-03-02T12:01:00Z'))).toBe(true);
});

describe('regionsAlong', () => {
  it('covers any journey with regions that are allowed', () => {
    fc.assert(
      fc.property(fc.array(ukPoint, { minLength: 2, maxLength: 5 }), (line) => {
        const boxes = regionsAlong(line);
        const [[aLon, aLat], [bLon, bLat]] = line;
        for (const point of [...line, [(aLon + bLon) / 2, (aLat + bLat) / 2] as LonLat]) {
          expect(boxes.some((box) => boxHolds(box, point))).toBe(true);
        }
        expect(boxes.filter(isRegionTooLarge)).toEqual([]);
      }),
      { seed: 2 },
    );
  });

  it('needs one region for a local trip and three for 250 km', () => {
    const northFor = (degrees): LonLat[] => [
      [-1, 52],
      [-1, 52 + degrees],
    ];
    expect(regionsAlong(northFor(0.2))).toHaveLength(1);
    expect(regionsAlong(northFor(2.25))).toHaveLength(3);
  });
});
