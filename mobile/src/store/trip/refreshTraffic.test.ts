import { drawnRoute } from '../../../../core/test/drawnRoute';
import { driveRoute } from '../../../../dev/support/driving';
import { openPhone } from '../../../test/tripHarness';
import { acceptProposal } from './driving';
import { selectGuidanceView, selectHasLiveTraffic } from './selectors';
import { proposalDeclined } from './slice';

const via = (osmWayId, trafficDurationS, facts = {}) => ({
  ...drawnRoute([{ to: [0, 2600] }, { to: [0, 10_400], osmWayId, ...facts }, { to: [0, 13_000] }]),
  id: `via ${osmWayId}`,
  trafficDurationS,
});
const minutesLeft = ({ store }) => Math.round(selectGuidanceView(store.getState()).leftS / 60);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function refreshedWith(...candidates) {
  const phone = await openPhone();
  await phone.start(via('2', 1200));
  await phone.drive(driveRoute(via('2', 1200), 0, 1));
  phone.answerWith(...candidates);
  await phone.wait(180);
  return phone;
}

test('the time left follows the traffic every three minutes', async () => {
  const phone = await refreshedWith(via('2', 1800));
  expect([phone.plans().length, minutesLeft(phone)]).toEqual([1, 30]);
  phone.answerWith(via('2', null));
  await phone.wait(180);
  expect([minutesLeft(phone), selectHasLiveTraffic(phone.store.getState())]).toEqual([17, false]);
});

test('a way round a jam is offered, and taken only when the driver says so', async () => {
  const phone = await refreshedWith(via('8', 1500), via('2', 2400));
  expect(phone.speech.spoken.at(-1)).toBe('There is a quicker route, which saves 15 minutes.');
  expect(phone.trip().course.route.id).toBe('via 2');
  phone.store.dispatch(acceptProposal(phone.trip().proposal));
  expect(phone.trip().course.route.id).toBe('via 8');
});

test('an offer that was declined is not made again', async () => {
  const phone = await refreshedWith(via('8', 1500), via('2', 2400));
  phone.store.dispatch(proposalDeclined());
  await phone.wait(180);
  expect([phone.plans().length, phone.trip().proposal]).toEqual([2, null]);
});

test('a jam never brings an offer of the lanes', async () => {
  const phone = await refreshedWith(via('8', 1300, { singleTrack: 'one_lane' }), via('2', 5400));
  expect([minutesLeft(phone), phone.trip().proposal]).toEqual([90, null]);
});

test('a route that has dropped out of the best three is asked for by its roads', async () => {
  const phone = await refreshedWith(via('8', 1500));
  expect(phone.plans().map(({ includeWayIds }) => includeWayIds)).toEqual([[], ['2']]);
  expect(minutesLeft(phone)).toBe(20);
});

test('after 15 minutes with no refresh, the time left is free-flow and not live', async () => {
  const phone = await refreshedWith(via('2', 1800));
  phone.backend.fail('routes', 'offline');
  await phone.wait(15 * 60 + 2);
  expect([minutesLeft(phone), selectHasLiveTraffic(phone.store.getState())]).toEqual([17, false]);
});

describe('when a road ahead is closed', () => {
  async function refreshWithClosure(...candidates) {
    const phone = await refreshedWith(via('2', 1200));
    phone.backend.records.routes = {
      candidates,
      notices: [{ code: 'road_closed', osmWayId: '2' }],
    };
    await phone.wait(180);
    return phone;
  }

  test('a slower diversion is offered, and not taken unasked', async () => {
    const phone = await refreshWithClosure(via('8', 1500));
    expect(phone.trip()).toMatchObject({
      course: { route: { id: 'via 2' } },
      proposal: { reason: 'closure', route: { id: 'via 8' } },
    });
  });

  test('a diversion under a low bridge is not offered', async () => {
    const phone = await refreshWithClosure(via('8', 1500, { maxHeightM: 2 }));
    expect(phone.trip().proposal).toBeNull();
  });

  test('the closure is announced once', async () => {
    const phone = await refreshWithClosure(via('2', 1200));
    await phone.wait(180);
    expect(phone.speech.spoken.filter((text) => text.includes('closed'))).toHaveLength(1);
  });
});
