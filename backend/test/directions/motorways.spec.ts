import { sketch } from '../sketch';
import { aRoad, ONE_WAY, turnsOf } from './support';

const motorway = (ref, tags = {}) => ({ highway: 'motorway', ref, ...ONE_WAY, ...tags });
const slip = (tags) => ({ highway: 'motorway_link', ...ONE_WAY, ...tags });

let map;
beforeAll(async () => {
  map = await sketch(
    `
    P                         T
    |                         |
    Q                         U                     L
    |                         |
    | A--------B------C-------|------------D
    |                         |
    R                         V                     M`,
    {
      cellM: 40,
      ways: {
        PQR: aRoad('A48'),
        TUV: aRoad('A449'),
        ABC: motorway('M4', { 'turn:lanes': 'slight_left|through|through' }),
        CD: motorway('M4', { 'turn:lanes': 'slight_left|through|through' }),
        DL: motorway('M48', { destination: 'Chepstow' }),
        DM: motorway('M4'),
        QB: slip({ destination: 'London;Bristol' }),
        CU: slip({ destination: 'Monmouth' }),
      },
      nodes: {
        C: { highway: 'motorway_junction', ref: '24' },
        D: { highway: 'motorway_junction', ref: '23' },
      },
    },
  );
});

test('on at one junction and off at the next', () => {
  expect(turnsOf(map, 'P', 'T')).toEqual([
    'Take the slip road on the left onto the M4 towards London and Bristol',
    'Join the M4',
    'At junction 24, take the exit on the left for the A449 towards Monmouth',
    'At the end of the road, turn left onto the A449',
  ]);
});

test('an exit is passed in silence, but a split needs a side', () => {
  expect(turnsOf(map, 'A', 'M')).toEqual(['At junction 23, keep right to stay on the M4']);
  expect(turnsOf(map, 'A', 'L')).toEqual([
    'At junction 23, keep left for the M48 towards Chepstow',
  ]);
});

test.each([
  ['T', [true, false, false]],
  ['L', [true, false, false]],
  ['M', [false, true, true]],
])('lanes to %s', (to, use) => {
  expect(map.route('A', to).steps[1].lanes.map((lane) => lane.use)).toEqual(use);
});

test('"keep left" marks the left lanes, even when that branch is the straighter', async () => {
  const split = await sketch(
    `
    A--------B--------------------C
                                  D`,
    {
      ways: {
        AB: motorway('A1(M)', { 'turn:lanes': 'slight_left|through|through' }),
        BC: motorway('A1(M)'),
        BD: motorway('M1'),
      },
    },
  );
  const { turn, lanes } = split.route('A', 'C').steps[1];
  expect([turn, lanes.map((lane) => lane.use)]).toEqual(['slight_left', [true, false, false]]);
});
