import { driveRoute, exactFix, poorReceiver, standStill } from '@wide-berth/dev/support/driving';
import { seededRandom } from '@wide-berth/dev/support/seededRandom';

import { drawnRoute, spot } from '../../test/drawnRoute';
import { drive, through } from '../../test/drives';
import { toLatLon } from '../geo';

const corner = drawnRoute([{ to: [0, 1000] }, { to: [1000, 1000], name: 'Mill Lane' }]);
const worstError = ({ moments }) =>
  Math.max(...moments.map(({ pose, view }) => Math.abs(pose.atM - view.atM)));
const secondsUntilOffRoute = ({ moments }) =>
  moments.findIndex(({ view }) => view.phase === 'offRoute');

describe('following', () => {
  const crossing = drawnRoute([
    { to: [0, 2250] },
    { to: [1250, 2250] },
    { to: [1250, 1000] },
    { to: [-1000, 1000] },
  ]);

  test('a point passed at 1 km and at 6 km is 1 km the first time', () => {
    const trip = drive(crossing);
    expect(trip.viewAt(1000).atM).toBeCloseTo(1000, -2);
    expect(trip.viewAt(6000).atM).toBeCloseTo(6000, -2);
    expect(trip.phases).toEqual(['following', 'arrived']);
  });

  test.each([1, 2, 3, 4, 5])('noise, dropouts and wild fixes lose nothing (seed %d)', (seed) => {
    const trip = drive(crossing, {
      poses: [...driveRoute(crossing), ...standStill({ at: spot(-1000, 1000), atM: 7000 }, 20)],
      receiver: poorReceiver(seededRandom(seed)),
    });
    expect(trip.phases).toEqual(['following', 'arrived']);
    expect(worstError(trip)).toBeLessThan(200);
  });

  test('out and back along one road keeps the two directions apart', () => {
    const outAndBack = drawnRoute([{ to: [0, 800] }, { to: [3, 0] }]);
    const trip = drive(outAndBack);
    expect(worstError(trip)).toBeLessThan(30);
    expect(trip.phases).toEqual(['following', 'arrived']);
  });

  test('a phone that gives no speed or heading is still guided', () => {
    const trip = drive(corner, {
      receiver: (pose, ms) => ({ ...exactFix(pose, ms), speedMps: null, headingDeg: null }),
    });
    expect(trip.said).toEqual(drive(corner).said);
    expect(trip.viewAt(500).speedMps).toBeCloseTo(13, 0);
  });

  test('ten minutes in a queue moves nothing and says nothing', () => {
    const poses = [...driveRoute(corner, 0, 500), ...standStill({ at: spot(0, 500) }, 600)];
    const trip = drive(corner, { poses, receiver: poorReceiver(seededRandom('queue')) });
    expect(trip.phases).toEqual(['following']);
    expect(Math.abs(trip.moments.at(-1).view.atM - 500)).toBeLessThan(30);
    expect(trip.about('step')).toEqual([]);
  });

  test('a minute in a tunnel, one wild fix, then good ones is still navigating', () => {
    const tunnel = drawnRoute([
      { to: [0, 300] },
      { to: [0, 1100], tunnel: true },
      { to: [0, 2000] },
    ]);
    const trip = drive(tunnel, {
      receiver: (pose, ms) => {
        if (pose.atM < 300 || pose.atM > 1113) return exactFix(pose, ms);
        return pose.atM < 1100 ? null : exactFix({ ...pose, at: spot(400, 900) }, ms);
      },
    });
    expect(trip.phases).toEqual(['following', 'arrived']);
    expect(trip.viewAt(1000)).toMatchObject({ signalLost: true, speedMps: null });
    expect(trip.viewAt(1000).atM).toBeCloseTo(1000, -2);
  });

  test('a wild fix that lands further along the route skips nothing', () => {
    const trip = drive(corner, {
      receiver: (pose, ms) => exactFix(ms === 20_000 ? { ...pose, at: spot(990, 1000) } : pose, ms),
    });
    expect(trip.said).toEqual(drive(corner).said);
  });

  test('a stray first fix does not skip a turn just after the start', () => {
    const drivesOut = drawnRoute([{ to: [0, 15] }, { to: [900, 15], name: 'Mill Lane' }]);
    const trip = drive(drivesOut, {
      receiver: (pose, ms) => exactFix(ms === 0 ? { ...pose, at: spot(20, 15) } : pose, ms),
    });
    expect(trip.said[0]).toBe('Head north and turn right onto Mill Lane.');
  });

  test('a wild first fix that lands further along the route changes no prompt', () => {
    const trip = drive(corner, {
      receiver: (pose, ms) => exactFix(ms === 0 ? { ...pose, at: spot(0, 980) } : pose, ms),
    });
    expect(trip.said).toEqual(drive(corner).said);
  });

  test('two unrelated wild fixes at the start change no prompt', () => {
    const wildPositions = [spot(-900, 0), spot(0, 980)];
    const trip = drive(corner, {
      receiver: (pose, ms) => exactFix({ ...pose, at: wildPositions[ms / 1000] ?? pose.at }, ms),
    });
    expect(trip.said).toEqual(drive(corner).said);
  });

  test('a wild fix after an inaccurate first fix changes no prompt', () => {
    const trip = drive(corner, {
      receiver: (pose, ms) => {
        if (ms === 0) return { ...exactFix(pose, ms), accuracyM: 120 };
        return exactFix(ms === 1000 ? { ...pose, at: spot(0, 980) } : pose, ms);
      },
    });
    expect(trip.said).toEqual(drive(corner).said);
  });

  test('a turn is still spoken after several wrong fixes beyond it', () => {
    const trip = drive(corner, {
      receiver: (pose, ms) => exactFix(ms < 3000 ? { ...pose, at: spot(300, 1000) } : pose, ms),
    });
    expect(trip.about('step 1 now')).toHaveLength(1);
  });

  test('a route taken while stationary 600 m along it starts from there', () => {
    const trip = drive(corner, { poses: standStill({ at: spot(0, 600) }, 2) });
    expect(trip.moments[1].view.atM).toBeCloseTo(600, -1);
  });

  test('with no signal it waits at a turn rather than guess that it was taken', () => {
    const trip = drive(corner, {
      receiver: (pose, ms) => (pose.atM < 900 ? exactFix(pose, ms) : null),
    });
    expect(trip.moments.at(-1).view).toMatchObject({ step: corner.steps[1], toStepM: 0 });
  });

  test('a ferry that sails well off the mapped line is still navigating', () => {
    const ferry = drawnRoute([
      { to: [0, 300] },
      { to: [0, 4300], highwayClass: 'ferry', speedMps: 6 },
      { to: [0, 5000] },
    ]);
    const poses = through(
      [
        [0, 0],
        [0, 300],
        [700, 2300],
        [0, 4300],
        [0, 5000],
      ],
      6,
    );
    expect(drive(ferry, { poses }).phases).toEqual(['following', 'arrived']);
  });

  test('time left falls with each road at its own pace, and counts its delay', () => {
    const jammed = drawnRoute([{ to: [0, 1300], delayS: 600 }, { to: [0, 2600] }]);
    const trip = drive({ ...jammed, trafficDurationS: 800 });
    expect(trip.viewAt(0).leftS).toBeCloseTo(800, 0);
    expect(trip.viewAt(1310).leftS).toBeCloseTo(100, -1);
  });
});

describe('leaving the route', () => {
  const beside = (eastM, seconds) =>
    through(
      [
        [eastM, 0],
        [eastM, 5 * seconds],
      ],
      5,
    );

  test('takes more than 50 m for more than 8 s', () => {
    expect(drive(corner, { poses: beside(49, 60) }).phases).toEqual(['following']);
    expect(secondsUntilOffRoute(drive(corner, { poses: beside(51, 60) }))).toBe(9);
  });

  test('coming back starts the count again', () => {
    const poses = beside(0, 60).map((pose, i) => (i % 8 < 6 ? beside(60, 60)[i] : pose));
    expect(drive(corner, { poses }).phases).toEqual(['following']);
  });

  test('one noisy fix just inside the limit does not restart the count', () => {
    const poses = beside(60, 60).with(4, beside(35, 60)[4]);
    const receiver = (pose, ms) => ({ ...exactFix(pose, ms), accuracyM: 10 });
    expect(secondsUntilOffRoute(drive(corner, { poses, receiver }))).toBe(9);
  });

  test('vague fixes and silence do not count', () => {
    const poses = beside(80, 60);
    const vague = (pose, ms) => ({ ...exactFix(pose, ms), accuracyM: 120 });
    const rare = (pose, ms) => (ms % 40_000 === 0 ? exactFix(pose, ms) : null);
    expect(drive(corner, { poses, receiver: vague }).phases).toEqual(['following']);
    expect(drive(corner, { poses, receiver: rare }).phases).toEqual(['following']);
  });

  test('60 m off for two minutes gives no turn prompts, and rejoining resumes them', () => {
    const poses = through(
      [
        [-60, 400],
        [-60, 1060],
        [300, 1060],
        [360, 1000],
        [1000, 1000],
      ],
      8,
    );
    const trip = drive(corner, { poses });
    expect(trip.phases).toEqual(['following', 'offRoute', 'following', 'arrived']);
    expect(trip.about('step').map(({ topic }) => topic)).toEqual(['step 2 near']);
  });

  test('driving the wrong way is off route, but reversing to a passing place is not', () => {
    const out = through([
      [0, 0],
      [0, 600],
    ]);
    const back = (speedMps) => [
      ...out,
      ...through(
        [
          [0, 600],
          [0, 300],
        ],
        speedMps,
      ),
    ];
    expect(drive(corner, { poses: back(12) }).phases).toEqual(['following', 'offRoute']);
    const reversed = drive(corner, { poses: back(2) });
    expect(reversed.phases).toEqual(['following']);
    expect(reversed.moments.at(-1).view.atM).toBeLessThan(340);
  });

  test('crossing the route is not rejoining it', () => {
    const poses = through([
      [-300, 500],
      [300, 500],
    ]);
    expect(drive(corner, { poses }).phases).toEqual(['following', 'offRoute']);
  });

  test('a short cut onto a later part of the route needs no new plan', () => {
    const loop = drawnRoute([{ to: [0, 2000] }, { to: [70, 2000] }, { to: [70, 0] }]);
    const poses = through([
      [0, 0],
      [0, 500],
      [70, 500],
      [70, 0],
    ]);
    expect(drive(loop, { poses }).phases).toEqual(['following', 'arrived']);
  });
});

describe('starting on a pitch 300 m from the road', () => {
  const origin = toLatLon(spot(-300, 0));
  const waiting = standStill({ at: spot(-300, 0) }, 120);

  test('says "Join the route" once, and never asks for a new plan', () => {
    const poses = [
      ...waiting,
      ...through(
        [
          [-300, 0],
          [0, 0],
        ],
        3,
      ),
      ...driveRoute(corner),
    ];
    const trip = drive(corner, { origin, poses });
    expect(trip.phases).toEqual(['joining', 'following', 'arrived']);
    expect(trip.about('join').map(({ text }) => text)).toEqual(['Join the route.']);
  });

  test('the map faces the start of the route until the vehicle moves', () => {
    expect(drive(corner, { origin, poses: waiting }).moments[0].view.headingDeg).toBeCloseTo(90, 0);
  });

  test('leaving by another gate goes off route', () => {
    const poses = [
      ...waiting,
      ...through([
        [-300, 0],
        [-900, 0],
      ]),
    ];
    expect(drive(corner, { origin, poses }).phases).toEqual(['joining', 'offRoute']);
  });
});

describe('arriving', () => {
  test('stopping just short, or turning in at the gate, is arriving', () => {
    const approach = [...driveRoute(corner, 0, 1955)];
    const stopped = [...approach, ...standStill(approach.at(-1), 10)];
    const turnedIn = [
      ...approach,
      ...through(
        [
          [950, 1000],
          [950, 900],
        ],
        4,
      ),
    ];
    expect(drive(corner, { poses: stopped }).phases).toEqual(['following', 'arrived']);
    expect(drive(corner, { poses: turnedIn }).phases).toEqual(['following', 'arrived']);
  });

  test('parking after a dropout is arriving, even beside an earlier part of the route', () => {
    const loop = drawnRoute([{ to: [0, 500] }, { to: [15, 500] }, { to: [15, 400] }]);
    const poses = [...driveRoute(loop), ...standStill({ at: spot(0, 400), atM: Infinity }, 5)];
    const receiver = (pose, ms) => (pose.atM > 560 && pose.atM < 620 ? null : exactFix(pose, ms));
    expect(drive(loop, { poses, receiver }).phases).toEqual(['following', 'arrived']);
  });

  test('passing the destination on the other carriageway is not', () => {
    const dual = drawnRoute([{ to: [0, 1000] }, { to: [15, 1000] }, { to: [15, 200] }]);
    expect(drive(dual).about('arrived')[0].atM).toBeGreaterThan(1780);
  });
});
