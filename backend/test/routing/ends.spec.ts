import { CARAVAN, sketch } from '../sketch';
import { LANE, ONE_WAY, PRIMARY, refusal } from './support';

describe('the ends of a trip', () => {
  it('starts and ends in mid-road', async () => {
    const map = await sketch(
      `
         x    y
      A----------B`,
      { ways: { AB: PRIMARY } },
    );
    expect(map.route('x', 'y').distanceM).toBeCloseTo(100, 0);
    expect(map.route('y', 'x').segments).toMatchObject([{ direction: 'backward' }]);
    expect([map.route('x', 'x').distanceM, map.route('A', 'A').distanceM]).toEqual([0, 0]);
  });

  it('goes round the block to a place behind it on a one-way street', async () => {
    const map = await sketch(
      `
      A--x--y--B
      D--------C`,
      { ways: { AB: ONE_WAY, BCDA: PRIMARY } },
    );
    expect(map.route('y', 'x').ways).toEqual(['AB', 'BCDA', 'AB']);
  });

  it('starts on the carriageway that matches the heading, though the other is nearer', async () => {
    const map = await sketch(
      `
      A------------------B

               x             E---F
      D------------------C`,
      { cellM: 6, ways: { ABE: ONE_WAY, ECD: ONE_WAY, DA: PRIMARY, EF: PRIMARY } },
    );
    expect(map.route('x', 'F', { headingDeg: 90 }).ways[0]).toBe('ABE');
    expect(map.route('x', 'F').ways[0]).toBe('ECD');
  });

  it('does not count a side road against a trip that only starts at its mouth', async () => {
    const map = await sketch(
      `
      A---B---C
          D`,
      { ways: { BD: { ...LANE, maxheight: '2' }, ABC: PRIMARY } },
    );
    expect(map.route('B', 'C', { vehicle: CARAVAN })).toMatchObject({
      verdict: 'ok',
      ways: ['ABC'],
    });
  });

  it('passes over an isolated scrap for the connected network nearby', async () => {
    const map = await sketch(
      `
      A----------------B

              S-x-T`,
      { ways: { AB: PRIMARY, ST: LANE } },
    );
    expect([map.route('A', 'x').ways, map.route('x', 'B').ways]).toEqual([['AB'], ['AB']]);
  });

  it('refuses an island with no ferry, and a pin far from any road', async () => {
    const map = await sketch(`A${'-'.repeat(40)}B C------------D    x`, {
      cellM: 1000,
      ways: { AB: PRIMARY, CD: PRIMARY },
    });
    expect(() => map.plan('A', 'C')).toThrow(refusal('no_route'));
    expect(() => map.plan('A', 'x')).toThrow(refusal('no_road_nearby'));
  });
});
