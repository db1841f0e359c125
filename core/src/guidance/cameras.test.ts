import { driveRoute } from '@wide-berth/dev/support/driving';

import { drawnRoute, withCameras } from '../../test/drawnRoute';
import { drive, through } from '../../test/drives';

const road = drawnRoute([{ to: [0, 3000] }]);

test('the alert comes once, 400 m ahead along the route rather than as the crow flies', () => {
  const hairpin = drawnRoute([{ to: [0, 1000] }, { to: [100, 1000] }, { to: [100, 0] }]);
  const trip = drive(withCameras(hairpin, { a: 2000 }));
  const [alert, ...others] = trip.about('camera');
  expect(alert.text).toBe('Speed camera ahead. The limit is 30.');
  expect(2000 - alert.atM).toBeGreaterThan(385);
  expect(2000 - alert.atM).toBeLessThanOrEqual(400);
  expect(others).toEqual([]);
  expect([1550, 1650, 2050].map((atM) => !!trip.viewAt(atM).camera)).toEqual([false, true, false]);
});

test('backing up and passing it again gives no second alert', () => {
  const poses = [
    ...driveRoute(road, 0, 700),
    ...through(
      [
        [0, 700],
        [0, 500],
      ],
      2,
    ),
    ...driveRoute(road, 500),
  ];
  expect(drive(withCameras(road, { a: 1000 }), { poses }).about('camera')).toHaveLength(1);
});

test('a camera listed twice, or one for each lane, gives one alert', () => {
  const { cameras } = withCameras(road, { a: 1000, b: 1010 });
  expect(drive({ ...road, cameras: [cameras[0], ...cameras] }).about('camera')).toHaveLength(1);
});

test('a camera met again after a re-plan is not alerted again', () => {
  const trip = drive(withCameras(road, { a: 500, b: 2000 }), { alertedCameras: ['a'] });
  expect(trip.about('camera').map(({ topic }) => topic)).toEqual(['camera b']);
});

test('with camera alerts off there are none', () => {
  expect(drive(withCameras(road, { a: 1000 }), { camerasOn: false }).about('camera')).toEqual([]);
});

test('an average-speed zone gives one alert, with this vehicle’s limit, and a banner to its end', () => {
  const zone = { averageSpeedZone: true, speedLimitMph: 60 } as const;
  const route = drawnRoute([
    { to: [0, 1000] },
    { to: [0, 2000], ...zone },
    { to: [0, 2040] },
    { to: [0, 4000], ...zone },
    { to: [0, 5000] },
  ]);
  const trip = drive(withCameras(route, { entry: 1000, exit: 4000 }));
  expect(trip.about('camera')).toMatchObject([
    { text: 'Average speed check ahead. The limit is 50.' },
  ]);
  expect([2020, 3950, 4050].map((atM) => trip.viewAt(atM).camera?.kind)).toEqual([
    'zone',
    'zone',
    undefined,
  ]);
});
