import { briefRoute } from '@wide-berth/core';
import { MIDWEEK_NOON_MS } from '@wide-berth/dev/support/samplePlan';

import { CARAVAN, sketch } from '../sketch';

const hundreds = (metres: number) => Math.round(metres / 100);

it('briefs the way from a main road to a campsite from what is mapped', async () => {
  const map = await sketch('A----B-C----D----E--F-----G--H--I-J', {
    cellM: 100,
    ways: {
      AB: { highway: 'primary' },
      BC: { highway: 'primary', maxheight: `11'6"` },
      CD: { highway: 'primary', maxheight: '4.4', maxweight: '7.5' },
      DE: { highway: 'unclassified' },
      EFGHIJ: { highway: 'unclassified', lanes: '1' },
    },
    nodes: {
      F: { highway: 'passing_place' },
      G: { highway: 'passing_place' },
      H: { highway: 'passing_place' },
      I: { ford: 'yes' },
    },
  });
  const route = map.route('A', 'J', { vehicle: CARAVAN });
  const { lastMile, tightest, passingGap } = briefRoute(route, CARAVAN, MIDWEEK_NOON_MS);

  expect(lastMile).toMatchObject({
    roads: 'lanes',
    passingPlaceCount: 3,
    hazards: [{ kind: 'ford' }],
  });
  expect(
    [lastMile.lengthM, lastMile.mileage.singleTrack, passingGap.lengthM].map(hundreds),
  ).toEqual([22, 17, 6]);
  expect(tightest).toMatchObject({
    height: { limit: { signed: `11'6"` }, spare: 0.805 },
    weight: { spare: 4 },
  });
  expect(tightest.width).toBeUndefined();
});
