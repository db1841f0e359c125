import { CAR, HGV, sketch } from '../sketch';
import { PRIMARY } from './support';

/** A railway bridge with no mapped height crosses BC. The detour BEFC is 6 cells longer. */
const buildBridgeMap = (cellM: number) =>
  sketch(
    `
           R
    A-B----+----C-D
      |    S    |
      |         |
      E---------F`,
    {
      cellM,
      ways: {
        AB: PRIMARY,
        BC: PRIMARY,
        CD: PRIMARY,
        BEFC: PRIMARY,
        RS: { railway: 'rail', bridge: 'yes', layer: '1' },
      },
    },
  );

const planSecondWays = async (cellM: number, vehicle) =>
  (await buildBridgeMap(cellM)).plan('A', 'D', { vehicle }).candidates.map(({ ways }) => ways[1]);

it('offers a tall vehicle a 120 m detour round an unmeasured bridge', async () => {
  expect(await planSecondWays(20, HGV)).toContain('BEFC');
});

it('ranks an unmeasured bridge ahead of a 3 km detour', async () => {
  expect((await planSecondWays(500, HGV))[0]).toBe('BC');
});

it('routes a car under an unmeasured bridge', async () => {
  expect((await planSecondWays(20, CAR))[0]).toBe('BC');
});
