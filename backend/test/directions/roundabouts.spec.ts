import { CARAVAN, sketch } from '../sketch';
import { aRoad, ONE_WAY, street, turnsOf } from './support';

describe('a roundabout with four exits, an entry-only arm and a stub into the island', () => {
  let map;
  beforeAll(async () => {
    map = await sketch(
      `
             N
        I    |    P
             |
             d
           c   e

      W---b  z--f----E

           h   g
             a
             |
             1
             |
             S`,
      {
        ways: {
          defgahbcd: { highway: 'primary', junction: 'roundabout' },
          Sa: aRoad('A21'),
          bW: street('West Street'),
          Ic: street('Entry Only', ONE_WAY),
          dN: aRoad('A21'),
          eP: street('Park Road'),
          fz: { highway: 'service' },
          fE: aRoad('A205', { 'destination:forward': 'Woolwich' }),
        },
      },
    );
  });

  test.each([
    ['W', 'At the roundabout, take the first exit onto West Street', -90],
    ['N', 'At the roundabout, take the second exit to stay on the A21', 0],
    ['E', 'At the roundabout, take the fourth exit onto the A205 towards Woolwich', 90],
  ])('to %s', (to, words, angle) => {
    expect(turnsOf(map, 'S', to)).toEqual([words]);
    expect(map.route('S', to).steps[1].exitAngleDeg).toBe(angle);
  });

  test('turns a caravan round by going all the way', () => {
    const { steps } = map.route('1', 'S', { vehicle: CARAVAN, headingDeg: 0 });
    expect(steps[1]).toMatchObject({ maneuverType: 'roundabout', exit: 5, exitAngleDeg: 180 });
    expect(steps[1].exitM).toBeGreaterThan(300);
  });

  test('gives no number to a driver who starts on it', () => {
    expect(turnsOf(map, 'h', 'P')).toEqual(['Leave the roundabout onto Park Road']);
  });

  test('is one segment across the point where its way closes', () => {
    expect(map.route('S', 'E').ways).toEqual(['Sa', 'defgahbcd', 'fE']);
  });
});

test('a road across the island is one step with no exit number', async () => {
  const map = await sketch(
    `
            N
            |
            b

    W----a-----c----E

            d`,
    {
      ways: {
        abcda: { highway: 'primary', junction: 'roundabout' },
        WacE: aRoad('A40', ONE_WAY),
        bN: street('North Way'),
      },
    },
  );
  expect(turnsOf(map, 'W', 'E')).toEqual([
    'At the roundabout, go straight on through the middle to stay on the A40',
  ]);
});

test('a mini-roundabout is a turn, and is spoken for straight on too', async () => {
  const map = await sketch(
    `
    W----X----E
         |
         |
         S`,
    {
      ways: { WXE: street('High Street'), XS: { highway: 'residential' } },
      nodes: { X: { highway: 'mini_roundabout' } },
    },
  );
  expect(turnsOf(map, 'W', 'S')).toEqual(['At the mini-roundabout, turn right']);
  expect(turnsOf(map, 'W', 'E')).toEqual(['At the mini-roundabout, go straight on']);
  expect(turnsOf(map, 'S', 'W')).toEqual(['At the mini-roundabout, turn left onto High Street']);
});
