import { sketch } from '../sketch';
import { aRoad, ONE_WAY, street } from './support';

const CAMERA = { highway: 'speed_camera', maxspeed: '40 mph' };
const count = (map, from, to) => map.route(from, to).cameras.length;

test('a camera on a two-way road checks both directions, wherever it points', async () => {
  const map = await sketch('A---1-c---------B', {
    ways: { AcB: aRoad('A47') },
    nodes: { c: { ...CAMERA, direction: '90' } },
  });
  const [camera] = map.route('A', 'B').cameras;
  expect(camera).toMatchObject({ id: String(map.nodeId('c')), limitMph: 40, direction: 90 });
  expect(camera.atM).toBeCloseTo(120, 0);
  expect(map.route('B', 'A').cameras[0].atM).toBeCloseTo(200, 0);
  expect(count(map, 'A', '1')).toBe(0);
});

test('a camera where two ways meet is met once', async () => {
  const map = await sketch('A-----c-----B', {
    ways: { Ac: aRoad('A47'), cB: aRoad('A47') },
    nodes: { c: CAMERA },
  });
  expect(count(map, 'A', 'B')).toBe(1);
});

test('an enforcement relation limits a camera to one direction', async () => {
  const map = await sketch('A-----c-----B', {
    ways: { AcB: aRoad('A47') },
    nodes: { c: CAMERA },
    relations: [
      { tags: { type: 'enforcement', enforcement: 'maxspeed' }, from: 'A', device: 'c', to: 'B' },
    ],
  });
  expect([count(map, 'A', 'B'), count(map, 'B', 'A')]).toEqual([1, 0]);
});

test.each([
  ['on one carriageway', 'c', [1, 0]],
  ['on its verge', 'v', [1, 0]],
  ['in the central reservation', 'm', [1, 1]],
])('a camera %s of a dual carriageway', async (_, node, counts) => {
  const map = await sketch(
    `
                        v
    A-------------------c-------------------B
                        m
    D---------------------------------------C`,
    {
      cellM: 6,
      ways: { AcB: aRoad('A40', ONE_WAY), CD: aRoad('A40', ONE_WAY) },
      nodes: { [node]: CAMERA },
    },
  );
  expect([count(map, 'A', 'B'), count(map, 'C', 'D')]).toEqual(counts);
});

test('a camera on a bridge does not check the road below', async () => {
  const map = await sketch(
    `
         N
    W----c----E
         S`,
    {
      ways: { WE: aRoad('A47'), NcS: street('Bridge Street', { bridge: 'yes', layer: '1' }) },
      nodes: { c: CAMERA },
    },
  );
  expect([count(map, 'W', 'E'), count(map, 'N', 'S')]).toEqual([0, 1]);
});
