import { distanceM } from '@wide-berth/core';

import { CAR, HGV, MOTORHOME, sketch } from '../sketch';
import { aRoad, ONE_WAY, street } from './support';

describe('limits near the route', () => {
  const sideRoad = (tags, { cellM = 50, nodes = {} } = {}) =>
    sketch(
      `
      A----B----C
           |
           D
           E
           F`,
      {
        cellM,
        nodes,
        ways: { ABC: aRoad('A47'), BD: street('Station Road'), DEF: street('Arch Lane', tags) },
      },
    );
  const nearby = (map, vehicle) => map.route('A', 'C', { vehicle }).nearbyLimits;

  test('carry the way from the wrong turn to a bridge that the vehicle would hit', async () => {
    const map = await sideRoad({ maxheight: `9'9"` });
    const [bridge, ...rest] = nearby(map, MOTORHOME);

    expect(rest).toEqual([]);
    expect(bridge).toMatchObject({
      osmWayId: map.wayId('DEF'),
      name: 'Arch Lane',
      limit: { dimension: 'height', signed: `9'9"` },
    });
    expect(distanceM(bridge.geometry[0], map.point('B'))).toBeLessThan(1);
    expect(distanceM(bridge.geometry.at(-1), map.point('D'))).toBeLessThan(1);
    expect(nearby(map, CAR)).toEqual([]);
  });

  test('end at a height barrier in mid-way', async () => {
    const nodes = { E: { barrier: 'height_restrictor', maxheight: '2.1' } };
    const map = await sideRoad({}, { nodes });
    const [{ lon, lat }] = nearby(map, MOTORHOME);
    expect(distanceM([lon, lat], map.point('E'))).toBeLessThan(1);
  });

  test('leave out a road that cannot be entered', async () => {
    const map = await sideRoad({ maxheight: '3', oneway: '-1' });
    expect(nearby(map, MOTORHOME)).toEqual([]);
  });

  test.each([
    [{ maxweight: '7.5' }, 150, 1],
    [{ maxweight: '7.5' }, 500, 0],
    [{ maxheight: '3' }, 500, 1],
    [{ maxheight: '3' }, 700, 0],
  ])('%j at twice %i m gives %i', async (tags, cellM, count) => {
    expect(nearby(await sideRoad(tags, { cellM }), HGV)).toHaveLength(count);
  });

  test('include a bridge beyond a weight limit', async () => {
    const map = await sketch('A---B---C---D---E', {
      ways: {
        AB: aRoad('A47'),
        BC: street('Town Street', { maxweight: '7.5' }),
        CD: street('Town End', { maxweight: '7.5' }),
        DE: street('Arch Lane', { maxheight: '3' }),
      },
    });
    const { nearbyLimits } = map.route('A', 'B', { vehicle: HGV });
    expect(nearbyLimits.map(({ osmWayId }) => map.wayName(osmWayId))).toEqual(['BC', 'DE']);
  });

  test('include one behind the start and one just past the destination', async () => {
    const low = { maxheight: '2.5' };
    const map = await sketch('A--x--1-----2--y--B', {
      ways: { AxyB: street('Mill Lane') },
      nodes: { x: low, y: low },
    });
    const route = map.route('1', '2', { vehicle: MOTORHOME });
    expect(route.restrictedCount).toBe(0);
    expect(route.nearbyLimits).toHaveLength(2);
  });
});

describe('the last choice before single track', () => {
  const lastChoiceM = async (sideTags) => {
    const map = await sketch(
      `
           P----Q    R
           |    |    |
      A----B----C----D----E----------F`,
      {
        ways: {
          ABCDE: aRoad('A838'),
          EF: aRoad('A838', { lanes: '1' }),
          BPQ: street('Back Lane'),
          QC: street('Side Road', sideTags),
          DR: street('The Close'),
        },
      },
    );
    return map.route('A', 'F', { vehicle: MOTORHOME }).segments.at(-1).lastChoiceM;
  };

  test('is the last through road, not a cul-de-sac', async () => {
    expect(await lastChoiceM({})).toBeCloseTo(200, 0);
  });

  test.each([{ maxheight: '2.5' }, { access: 'private' }, ONE_WAY])(
    'is not a road with %j',
    async (tags) => expect(await lastChoiceM(tags)).toBeCloseTo(300, 0),
  );
});
