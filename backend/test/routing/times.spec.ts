import { MPS_PER_MPH } from '@wide-berth/core';

import { CAR, CARAVAN, HGV, sketch, type SketchRoute } from '../sketch';
import { LANE, PRIMARY, refusal } from './support';

const mphOf = ({ distanceM, durationS }: SketchRoute) => distanceM / durationS / MPS_PER_MPH;

describe('travel times', () => {
  it.each([
    [{ highway: 'motorway' }, CAR, 60, 70],
    [{ highway: 'motorway' }, CARAVAN, 50, 60],
    [{ highway: 'motorway' }, HGV, 50, 56],
    [PRIMARY, CARAVAN, 40, 50],
    [{ ...PRIMARY, maxspeed: '30 mph' }, CAR, 22, 30],
    [{ ...PRIMARY, lanes: '1' }, CARAVAN, 22, 32],
    [LANE, CARAVAN, 15, 25],
  ])('are believable on %j', async (tags, vehicle, leastMph, mostMph) => {
    const map = await sketch('A----B', { cellM: 1000, ways: { AB: tags } });
    const mph = mphOf(map.route('A', 'B', { vehicle }));
    expect(mph).toBeGreaterThan(leastMph);
    expect(mph).toBeLessThan(mostMph);
  });

  it('allow for bends', async () => {
    const map = await sketch(
      `
      A     C     E     G
         B     D     F

      X-----------------Y`,
      { ways: { ABCDEFG: PRIMARY, XY: PRIMARY } },
    );
    expect(mphOf(map.route('A', 'G'))).toBeLessThan(0.7 * mphOf(map.route('X', 'Y')));
  });
});

describe('ferries', () => {
  const crossing = (ferry: Record<string, string>) =>
    sketch('A-B--M--C-D', {
      cellM: 500,
      ways: {
        AB: PRIMARY,
        BM: { route: 'ferry', ...ferry },
        MC: { route: 'ferry', ...ferry },
        CD: PRIMARY,
      },
    });

  it('take their mapped time and one wait', async () => {
    const route = (await crossing({ motorcar: 'yes', duration: '00:10' })).route('A', 'D');
    const minutes = route.segments.map(({ durationS }) => Math.round(durationS / 60));
    expect(minutes.slice(1, 3)).toEqual([15 + 10, 10]);
    expect(route.steps.map(({ maneuverType }) => maneuverType).slice(1, 3)).toEqual([
      'ferry_board',
      'ferry_leave',
    ]);
  });

  it('are never used if they carry only people', async () => {
    const map = await crossing({ foot: 'yes', motor_vehicle: 'no' });
    expect(() => map.plan('A', 'D')).toThrow(refusal('no_route'));
  });
});
