import { drawnRoute, withCameras } from '../../../../core/test/drawnRoute';
import { through } from '../../../../core/test/drives';
import { openPhone } from '../../../test/tripHarness';
import { connectionChanged } from '../slices/lifecycle';
import { acceptProposal } from './driving';
import { tripEnded } from './slice';

const route = drawnRoute([{ to: [0, 300] }, { to: [1000, 300] }]);
const detour = drawnRoute([{ to: [0, 3000], osmWayId: '7' }], [0, 400]);
const missTurn = through([
  [0, 0],
  [0, 520],
]);
const carryOn = (seconds) =>
  through([
    [0, 530],
    [0, 530 + 13 * seconds],
  ]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function underWay(driven = route) {
  const phone = await openPhone();
  phone.answerWith(detour);
  await phone.start(driven, { includeWayIds: ['1', '2'], excludeWayIds: ['9'] });
  return phone;
}

test('a missed turn re-plans from here, facing this way, without the roads already passed', async () => {
  const phone = await underWay();
  await phone.drive(missTurn);
  expect(phone.states).toEqual(['navigating', 'offRoute', 'rerouting', 'navigating']);
  expect(phone.plans()).toMatchObject([
    { mode: 'enroute', headingDeg: 0, includeWayIds: ['2'], excludeWayIds: ['9'] },
  ]);
  expect(phone.plans()[0].originLat).toBeGreaterThan(route.geometry[1][1]);
  expect(phone.trip().course.route.id).toBe(detour.id);
});

test('a camera that the new route also passes is not alerted again', async () => {
  const phone = await underWay(withCameras(route, { a: 500 }));
  phone.answerWith(withCameras(detour, { a: 600 }));
  await phone.drive([...missTurn, ...carryOn(60)]);
  expect(phone.speech.spoken.filter((text) => text.includes('camera'))).toHaveLength(1);
});

test('two minutes off route with no signal: the old route, one message and spaced retries', async () => {
  const phone = await underWay();
  phone.backend.fail('routes', 'offline');
  phone.store.dispatch(connectionChanged(false));
  await phone.drive([...missTurn, ...carryOn(120)]);
  expect(phone.trip()).toMatchObject({
    course: { route: { id: route.id } },
    session: { state: 'offRoute' },
  });
  expect(phone.speech.spoken.slice(-2)).toEqual([
    'Turn right.',
    "You are off the route. Can't recalculate without a connection.",
  ]);
  expect(phone.plans()).toHaveLength(5);

  phone.backend.recover('routes');
  phone.store.dispatch(connectionChanged(true));
  await phone.wait(1);
  expect(phone.trip().course.route.id).toBe(detour.id);
});

test('a newly blocked route is never adopted unasked', async () => {
  const phone = await underWay();
  phone.answerWith(drawnRoute([{ to: [0, 3000], osmWayId: '7', maxHeightM: 2 }], [0, 400]));
  await phone.drive([...missTurn, ...carryOn(20)]);
  expect(phone.trip()).toMatchObject({
    course: { route: { id: route.id } },
    proposal: { reason: 'blocked' },
  });
  expect(
    phone.speech.spoken.filter((text) => text.startsWith('Stop when it is safe')),
  ).toHaveLength(1);
  phone.store.dispatch(acceptProposal(phone.trip().proposal));
  expect(phone.trip().course.route.verdict).toBe('blocked');
});

describe('a late reply', () => {
  const rejoin = (phone) =>
    phone.drive(
      through([
        [0, 520],
        [200, 300],
        [400, 300],
      ]),
    );
  const chosen = drawnRoute([{ to: [0, 4000] }], [0, 500]);

  test.each([
    ['does not revive an ended trip', (phone) => phone.store.dispatch(tripEnded()), undefined],
    [
      'does not replace a newer route',
      (phone) => phone.start(chosen, { mode: 'enroute' }),
      chosen.id,
    ],
    ['is dropped once the driver has rejoined', rejoin, route.id],
  ])('%s', async (_, meanwhile, routeId) => {
    const phone = await underWay();
    const answer = phone.backend.delayNext('routes');
    await phone.drive(missTurn);
    expect(phone.trip().session.state).toBe('rerouting');
    await meanwhile(phone);
    answer();
    await phone.wait(0);
    expect(phone.trip().course?.route.id).toBe(routeId);
  });
});
