import { type OsmElements, sourceOf } from '../../src/import/osm';
import { Drawing } from '../sketch/drawing';
import { readAll, readDrawing } from './support';

const ROAD = { highway: 'secondary' };

describe('missing members', () => {
  it('keeps both ends of a road that lacks a node, and does not join them', async () => {
    const { ways, flaws, drawing } = await readDrawing(
      'A-B-C-D-E',
      { ways: { ABCDE: ROAD } },
      { without: 'C' },
    );
    expect(ways.map(({ nodeIds }) => nodeIds)).toEqual(
      ['AB', 'DE'].map((run) => [...run].map((name) => drawing.nodeId(name))),
    );
    expect(flaws.incompleteRoads).toBe(1);
  });

  it('counts a restriction with no via, and an unreadable limit', async () => {
    const { flaws, restrictions } = await readDrawing('A-B-C', {
      ways: { AB: ROAD, BC: { ...ROAD, maxheight: 'ask the farmer' } },
      relations: [
        { tags: { type: 'restriction', restriction: 'no_straight_on' }, from: 'AB', to: 'BC' },
      ],
    });
    expect(restrictions).toEqual([]);
    expect(flaws).toMatchObject({ unusableRestrictions: 1, unreadableLimits: 1 });
  });
});

it('leaves out a restriction whose members would pair up by the million', async () => {
  const tags = { type: 'restriction', restriction: 'no_entry' };
  const { flaws, restrictions } = await readDrawing('A-B-C', {
    ways: { AB: ROAD, BC: ROAD },
    relations: [{ tags, from: Array(5000).fill('AB'), via: 'B', to: Array(5000).fill('BC') }],
  });
  expect([restrictions.length, flaws.unusableRestrictions]).toEqual([0, 1]);
});

describe('several files', () => {
  const elements = (maxheight: string) =>
    new Drawing('A-B-C', {
      ways: { ABC: { ...ROAD, maxheight } },
      nodes: { B: { highway: 'speed_camera' } },
    }).elements();
  const dated = (content: OsmElements, year: number) => sourceOf(content, new Date(`${year}`));

  it('uses the newest copy of what they share, once, in either order', async () => {
    const files = [dated(elements('4.5'), 2020), dated(elements('3.5'), 2024)];
    for (const order of [files, files.toReversed()]) {
      const { ways, cameras, features } = await readAll(...order);
      expect(ways).toMatchObject([
        { road: { maxHeightM: 3.5, fetchedAt: '2024-01-01T00:00:00.000Z' } },
      ]);
      expect(cameras).toHaveLength(1);
      expect(features.map(({ element }) => element)).toEqual(['node', 'way']);
    }
  });

  it('completes a road from nodes in another file', async () => {
    const { nodes, ways } = elements('4.5');
    const map = await readAll(
      dated({ nodes: nodes.slice(2), ways }, 2024),
      dated({ nodes: nodes.slice(0, 2), ways: [] }, 2024),
    );
    expect(map.ways[0].geometry).toHaveLength(3);
    expect(map.flaws.incompleteRoads).toBe(0);
  });
});

describe('coverage', () => {
  const roadAt = (id: number, lon: number, lat: number) =>
    sourceOf(
      {
        nodes: [0, 1].map((i) => ({ id: id + i, lon, lat: lat + i / 1000, tags: {} })),
        ways: [{ id, nodeIds: [id, id + 1], tags: ROAD }],
      },
      new Date(),
    );
  const strabane = roadAt(10, -7.463, 54.827);
  const lifford = roadAt(20, -7.49, 54.835);
  const dublin = roadAt(30, -6.26, 53.35);

  it('keeps roads just over the Irish border, and drops those further off', async () => {
    const { ways } = await readAll(strabane, lifford, dublin);
    expect(ways.map(({ road }) => road.osmWayId).sort()).toEqual(['10', '20']);
  });

  it('refuses a map with no road in the UK itself', async () => {
    await expect(readAll(lifford, dublin)).rejects.toThrow('no UK roads');
  });
});

it('marks the sections of an average-speed zone', async () => {
  const { ways } = await readDrawing('A-B-C', {
    ways: { AB: ROAD, BC: ROAD },
    relations: [{ tags: { type: 'enforcement', enforcement: 'average_speed' }, section: 'BC' }],
  });
  expect(ways.map(({ road }) => road.averageSpeedZone)).toEqual([undefined, true]);
});

describe('multipolygons', () => {
  const PICTURE = `
    A-------B   I-J   X
    |  E-F  |   |/    |
    |  |/   |   K     Y
    |  G    |
    D-------C`;
  async function ringSizes(outer: string[], without = '') {
    const { features, flaws } = await readDrawing(
      PICTURE,
      {
        ways: { XY: ROAD, AB: {}, DCB: {}, DA: {}, EFGE: {}, IJKI: {} },
        relations: [{ tags: { type: 'multipolygon', natural: 'water' }, outer, inner: 'EFGE' }],
      },
      { without },
    );
    const polygons = features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
    );
    return {
      rings: polygons.map((rings) => rings.map(({ length }) => length)),
      incomplete: flaws.incompleteAreas,
    };
  }

  it('joins ways in any order and direction, and puts each hole in its own ring', async () => {
    expect(await ringSizes(['DA', 'IJKI', 'DCB', 'AB'])).toEqual({
      rings: [[4], [5, 4]],
      incomplete: 0,
    });
  });

  it('never closes a ring across a gap', async () => {
    expect(await ringSizes(['DA', 'DCB'])).toEqual({ rings: [], incomplete: 1 });
    expect(await ringSizes(['DA', 'DCB', 'AB'], 'C')).toEqual({ rings: [], incomplete: 1 });
  });
});
