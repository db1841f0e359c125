import { drawnRoute, withCameras } from '../../../../core/test/drawnRoute';
import { limitOf } from '../../../../core/test/roads';
import { driveRoute } from '../../../../dev/support/driving';
import { openPhone } from '../../../test/tripHarness';
import { repeatInstruction, resumeTrip } from './driving';
import { selectGuidanceView, selectInterruptedCourse } from './selectors';
import { tripEnded } from './slice';

const COURSE_KEY = 'wideBerth/tripCourse/current';
const route = withCameras(
  drawnRoute([{ to: [0, 1000] }, { to: [1000, 1000], name: 'Mill Lane' }]),
  { a: 900 },
);
// Monday 07:00 to 19:00, in minutes of the week.
const daytimeLimit = limitOf('weight', 3, { hours: [[420, 1140]] });
const routeWithTimedLimit = drawnRoute([
  { to: [0, 1000] },
  { to: [1000, 1000], maxWeightT: 3, limits: [daytimeLimit] },
]);
const [MONDAY_6AM, MONDAY_8AM] = ['2027-01-04T06:00:00.000Z', '2027-01-04T08:00:00.000Z'];
const cameraAlerts = ({ speech }) => speech.spoken.filter((text) => text.includes('camera'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a trip keeps the screen awake, speaks, arrives, and then holds and stores nothing', async () => {
  const phone = await openPhone();
  await phone.start(route);
  expect(phone.wake.held).toBe(true);
  await phone.drive(driveRoute(route));
  expect(phone.states).toEqual(['navigating', 'ended']);
  expect(phone.speech.spoken.at(-1)).toBe('You have arrived at your destination.');
  expect(phone.wake.held).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
  expect(Object.keys(phone.storage.records).filter((key) => key.includes('trip'))).toEqual([]);
});

test('an ended trip hears no more fixes', async () => {
  const phone = await openPhone();
  await phone.start(route);
  phone.store.dispatch(tripEnded());
  await phone.wait(0);
  await phone.drive(driveRoute(route, 0, 100));
  expect(phone.store.getState().location.fix).toBeNull();
  expect(phone.wake.held).toBe(false);
});

test('fixes never rewrite the stored route', async () => {
  const phone = await openPhone();
  const writes = jest.spyOn(phone.storage, 'multiSet');
  await phone.start(route);
  await phone.drive(driveRoute(route, 0, 1900));
  const keys = writes.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
  expect(keys.filter((key) => key === COURSE_KEY)).toHaveLength(1);
  expect(keys.length).toBeLessThan(8);
});

test('muted, only a repeat that the driver asks for is spoken', async () => {
  const phone = await openPhone({ settings: { voiceOn: false } });
  await phone.start(route);
  await phone.drive(driveRoute(route, 0, 600));
  phone.store.dispatch(repeatInstruction());
  expect(phone.speech.spoken).toEqual(['In a quarter of a mile, turn right onto Mill Lane.']);
});

test('with camera alerts off, turns are spoken and cameras are not', async () => {
  const phone = await openPhone({ settings: { camerasOn: false } });
  await phone.start(route);
  await phone.drive(driveRoute(route));
  expect(phone.speech.spoken).toContain('Turn right.');
  expect(cameraAlerts(phone)).toEqual([]);
});

test('when speech fails, guidance carries on', async () => {
  const phone = await openPhone();
  phone.speech.broken = true;
  await phone.start(route);
  await phone.drive(driveRoute(route));
  expect(phone.states).toEqual(['navigating', 'ended']);
});

test('a timed limit that came into force after planning is announced', async () => {
  jest.setSystemTime(Date.parse(MONDAY_8AM));
  const phone = await openPhone();
  await phone.start(routeWithTimedLimit, { createdAt: MONDAY_6AM });
  await phone.drive(driveRoute(routeWithTimedLimit, 0, 990));
  expect(phone.speech.spoken.join(' ')).toMatch(/weight limit/i);
});

describe('after a restart', () => {
  async function killedAt(atM, driven = route) {
    const phone = await openPhone();
    await phone.start(driven);
    await phone.drive(driveRoute(driven, 0, atM));
    jest.clearAllTimers();
    return phone;
  }

  test('the trip carries on with no backend, and a camera is not alerted again', async () => {
    const before = await killedAt(600);
    const after = await openPhone({ records: before.storage.records });
    expect(after.trip().course.route.segments).toEqual(route.segments);
    after.store.dispatch(resumeTrip());
    expect(selectGuidanceView(after.store.getState()).atM).toBeGreaterThan(490);
    await after.drive(driveRoute(route, 700));
    expect([cameraAlerts(before).length, cameraAlerts(after).length]).toEqual([1, 0]);
    expect(after.states).toEqual(['navigating', 'ended']);
    expect(after.backend.calls).toEqual([]);
  });

  test('a timed limit that came into force meanwhile blocks the route', async () => {
    jest.setSystemTime(Date.parse(MONDAY_6AM));
    const before = await killedAt(100, routeWithTimedLimit);
    jest.setSystemTime(Date.parse(MONDAY_8AM));
    const after = await openPhone({ records: before.storage.records });
    after.store.dispatch(resumeTrip());
    expect([before, after].map(({ trip }) => trip().course.route.verdict)).toEqual([
      'ok',
      'blocked',
    ]);
  });

  test('a route of 8,000 roads fits the 2 MB that Android can read back', async () => {
    const roads = Array.from({ length: 8000 }, (_, i) => ({
      to: [0, 100 * (i + 1)],
      name: 'Great North Road',
      ref: 'A1',
    }));
    const { storage } = await killedAt(0, drawnRoute(roads));
    expect(storage.records[COURSE_KEY].length).toBeLessThan(2e6);
    expect(
      (await openPhone({ records: storage.records })).trip().course.route.segments,
    ).toHaveLength(8000);
  });

  test('a damaged trip is reported, and not offered', async () => {
    const { records } = (await killedAt(100)).storage;
    records[COURSE_KEY] = records[COURSE_KEY].replace(/"geometry":"[^"]+"/, '"geometry":""');
    const state = (await openPhone({ records })).store.getState();
    expect(selectInterruptedCourse(state)).toBeNull();
    expect(state.lifecycle.unreadable).toEqual([{ label: 'trip', cause: 'damaged' }]);
  });
});
