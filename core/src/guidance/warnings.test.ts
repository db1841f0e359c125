import { poorReceiver } from '@wide-berth/dev/support/driving';
import { HGV } from '@wide-berth/dev/support/sampleVehicles';
import { seededRandom } from '@wide-berth/dev/support/seededRandom';

import { drawnRoute, pointOn, spot } from '../../test/drawnRoute';
import { drive, through } from '../../test/drives';
import { toLatLon } from '../geo';

const singleTrack = 'one_lane';
const lowBridge = { dimension: 'height', value: 3.2, signed: `10'6"` } as const;
const warningsOn = (roads, vehicle = undefined) =>
  drive(drawnRoute(roads), { vehicle }).about('warning');

describe('on the route', () => {
  test('single track is announced once for the whole stretch, before the turn into it', () => {
    const warnings = warningsOn([
      { to: [0, 1000] },
      { to: [1500, 1000], singleTrack },
      { to: [1600, 1000] },
      { to: [3200, 1000], singleTrack },
    ]);
    expect(warnings).toMatchObject([{ text: 'Single track for two miles after this turn.' }]);
    expect(warnings[0].atM).toBeLessThan(800);
  });

  test('a stretch well past its last junction is announced before that junction', () => {
    const [warning] = warningsOn([
      { to: [0, 3000] },
      { to: [0, 3800], singleTrack, lastChoiceM: 1300 },
    ]);
    expect(warning.atM).toBeLessThan(1500);
    expect(warning.text).toBe(
      'In one mile, single track for half a mile. The last turning is in a quarter of a mile.',
    );
  });

  test('beyond a remote junction, the first stretch speaks for the rest, and a ford is told again', () => {
    const warnings = warningsOn([
      { to: [0, 1000] },
      { to: [0, 1800], singleTrack },
      { to: [0, 6000] },
      { to: [0, 7600], singleTrack, lastChoiceM: 5000, features: [{ kind: 'ford' }] },
    ]);
    expect(warnings.map(({ text }) => text)).toEqual([
      'In a quarter of a mile, single track for half a mile, and later for one mile more.',
      'Ford in three miles. Check the depth. The last turning is in a quarter of a mile.',
      'In a quarter of a mile, single track for one mile.',
      'Ford in a quarter of a mile. Check the depth.',
    ]);
  });

  test.each([
    [{ features: [{ kind: 'ford' }] }, 'Ford in a quarter of a mile. Check the depth.'],
    [
      { features: [{ kind: 'tidal' }] },
      'Tidal road in a quarter of a mile. Check safe crossing times.',
    ],
    [
      { features: [{ kind: 'steep', percent: 20 }] },
      'Steep hill in a quarter of a mile, 20 per cent.',
    ],
    [
      { features: [{ kind: 'unmeasured_bridge', under: 'railway' }] },
      'Railway bridge in a quarter of a mile, height not mapped.',
    ],
    [{ maxHeightM: 4.3 }, 'Low bridge in a quarter of a mile, 4.3 metres. It will be a tight fit.'],
    [
      { maxWeightT: 7.5 },
      'Weight limit in a quarter of a mile, 7.5 tonnes. Your vehicle is over the limit.',
    ],
  ])('%j is spoken ahead', (facts, words) => {
    const warnings = warningsOn(
      [{ to: [0, 1000] }, { to: [0, 1050], ...facts }, { to: [0, 1500] }],
      HGV,
    );
    expect(warnings).toMatchObject([{ text: words }]);
  });

  test('an unmeasured road bridge is shown but never spoken', () => {
    const features = [{ kind: 'unmeasured_bridge', under: 'road' }];
    const trip = drive(drawnRoute([{ to: [0, 1000] }, { to: [0, 1050], features }]), {
      vehicle: HGV,
    });
    expect(trip.about('warning')).toEqual([]);
    expect(trip.viewAt(900).warning).toMatchObject({ hazard: features[0] });
  });

  test('a standard street, a short one-lane stub and an unknown lane are not announced', () => {
    expect(
      warningsOn([
        { to: [0, 500], widthM: 5.5 },
        { to: [0, 1500], highwayClass: 'unclassified' },
        { to: [0, 1550], singleTrack },
      ]),
    ).toEqual([]);
  });

  test('says to stop at the last junction before a bridge that is too low, and again if unheeded', () => {
    const route = drawnRoute([
      { to: [0, 1000] },
      { to: [300, 1000] },
      { to: [330, 1000], limits: [lowBridge], lastChoiceM: 300 },
    ]);
    const trip = drive(route, { vehicle: HGV });
    expect(trip.about('warning')).toMatchObject([
      {
        text: 'Low bridge after this turn, 10 foot 6. Your vehicle will not fit. Stop before the turn.',
      },
    ]);
    expect(trip.about('stop')).toMatchObject([
      { kind: 'danger', text: 'Low bridge ahead, 10 foot 6. Stop when it is safe.' },
    ]);
    expect(trip.about('stop')[0].atM).toBeLessThan(1000);
    expect(trip.about('step 1 now')).toEqual([]);
  });

  test('single track shows the way to the next passing place and back to the last', () => {
    const route = drawnRoute([{ to: [0, 500] }, { to: [0, 2500], singleTrack }, { to: [0, 3000] }]);
    const passingPlaces = [800, 1400].map((atM) => pointOn(route, atM));
    const trip = drive(
      { ...route, passingPlaces },
      {
        poses: through(
          [
            [0, 0],
            [0, 3000],
          ],
          10,
        ),
      },
    );
    const about = (metres) => expect.closeTo(metres, -1);
    expect([300, 600, 1000, 2000].map((atM) => trip.viewAt(atM).passingPlaces)).toEqual([
      null,
      { aheadM: about(200), behindM: null },
      { aheadM: about(400), behindM: about(200) },
      { aheadM: null, behindM: about(600) },
    ]);
  });
});

describe('the wrong-turn guard', () => {
  const bridge = { ...toLatLon(spot(0, 1400)), osmWayId: '9', name: null, limit: lowBridge };
  const route = {
    ...drawnRoute([{ to: [0, 1000] }, { to: [1000, 1000] }]),
    nearbyLimits: [{ ...bridge, geometry: [spot(0, 1000), spot(0, 1400)] }],
  };

  test('warns once, within 50 m of the missed turn and long before going off route', () => {
    const trip = drive(route, {
      vehicle: HGV,
      poses: through([
        [0, 0],
        [0, 1390],
      ]),
    });
    const warnings = trip.about('wrong turn');
    expect(warnings).toMatchObject([
      { text: 'Low bridge ahead, 10 foot 6. Stop when it is safe.' },
    ]);
    expect(warnings[0].atM).toBeLessThan(1050);
    expect(trip.viewAt(1300)).toMatchObject({ phase: 'offRoute', wrongTurn: { obstacle: bridge } });
  });

  test('is silent for a driver who strays another way', () => {
    const poses = through([
      [0, 0],
      [0, 1000],
      [-400, 1000],
    ]);
    expect(drive(route, { vehicle: HGV, poses }).about('wrong turn')).toEqual([]);
  });

  test('is not set off by noise at the junction', () => {
    const alarms = Array.from({ length: 50 }, (_, seed) =>
      drive(route, { vehicle: HGV, receiver: poorReceiver(seededRandom(seed)) }).about(
        'wrong turn',
      ),
    );
    expect(alarms.flat()).toEqual([]);
  });
});
