import fc from 'fast-check';
import { clipPolygon } from 'lineclip';

import { ringArea } from '../grid';
import { landWithin } from './coastline';

const BOX = [0, 0, 101, 101];
const areaOf = (rings) => rings.reduce((total, ring) => total - ringArea(ring), 0);

describe('land from a mapped coastline', () => {
  const northward = [
    [30, 200],
    [30, 50],
    [30, -100],
  ];

  it('lies to the left of the line', () => {
    expect(areaOf(landWithin(BOX, [northward]))).toBe(29.5 * 100);
    expect(areaOf(landWithin(BOX, [northward.toReversed()]))).toBe(70.5 * 100);
  });

  it('is not guessed where the line is absent, breaks off or contradicts itself', () => {
    expect(landWithin(BOX, [])).toBeNull();
    expect(landWithin(BOX, [northward.slice(0, 2)])).toBeNull();
    expect(landWithin(BOX, [northward, northward.map(([x, y]) => [x + 40, y])])).toBeNull();
  });

  it('matches the clipped island, however its shore is split into ways', () => {
    const radii = fc.array(fc.integer({ min: 100, max: 900 }), { minLength: 6, maxLength: 40 });
    const corner = fc.integer({ min: 0, max: 1500 });
    const side = fc.integer({ min: 200, max: 2500 });
    let decided = 0;
    fc.assert(
      fc.property(radii, corner, corner, side, (spokes, left, top, size) => {
        const island = spokes.map((radius, i) => {
          const angle = (2 * Math.PI * i) / spokes.length;
          return [1000 + radius * Math.cos(angle), 1000 - radius * Math.sin(angle)].map(Math.round);
        });
        const ways = island
          .map((point, i) => [point, island[(i + 1) % island.length]])
          .sort((a, b) => a[0][0] - b[0][0]);
        const land = landWithin([left, top, left + size, top + size], ways);
        const inner = [left + 0.5, top + 0.5, left + size - 0.5, top + size - 0.5];
        const expected = areaOf([clipPolygon(island, inner)]);
        if (land) decided++;
        // With no shore in the box, it is all sea or all land.
        expect(land ? areaOf(land) : expected < 1 ? 0 : (size - 1) ** 2).toBeCloseTo(expected, 3);
      }),
      { seed: 6, numRuns: 300 },
    );
    expect(decided).toBeGreaterThan(150);
  });
});
