import { act, screen } from '@testing-library/react-native';

import { LANE, routeAlong, SINGLE_TRACK } from '../../../core/test/roads';
import { CARAVAN, HGV } from '../../../dev/support/sampleVehicles';
import { launchApp, openTab, press } from '../launchApp';
import { memoryServices } from '../memoryServices';
import { asked, HOME, launchHere, routeCards } from '../planning';

const lanes = routeAlong(
  [
    [3000, { ...SINGLE_TRACK, name: 'Mill Lane' }],
    [2000, SINGLE_TRACK],
  ],
  10,
);
const mainRoad = routeAlong([[5000, { osmWayId: '606', ref: 'A606', maxHeightM: 4 }]], 19);

const launchWith = (candidates = [lanes, mainRoad], data = {}, notices = []) =>
  launchHere(data, { routes: { candidates, notices } });

test('the cards give the trade, and the switch re-sorts them without asking again', async () => {
  const services = await launchWith();
  await press('Home');
  const [first, second] = await routeCards();
  expect(first).toHaveTextContent(
    /19 min.*no traffic data.*OK.*Fewest narrow miles.*9 minutes more avoids 3\.1 miles of single track/,
  );
  expect(second).toHaveTextContent(/10 min.*Caution.*2 narrow0 unknown0 conflicts/);

  await press('Avoid narrow roads', 'switch');
  expect((await routeCards())[0]).toHaveTextContent(/^10 min/);
  expect(asked(services, 'routes')).toHaveLength(1);
  expect(JSON.stringify(asked(services, 'routes'))).not.toContain(CARAVAN.name);
});

test('every card gives its tightest points, selected or not', async () => {
  await launchWith();
  await press('Home');
  const [selected, other] = await routeCards();
  expect(selected).toHaveTextContent(/Tightest mapped: height 4\.0 m$/);
  expect(other).toHaveTextContent(/Height, width and weight limits not mapped$/);
});

test('a card names a serious hazard without changing its verdict', async () => {
  await launchWith([
    routeAlong([[4900], [100, { features: [{ kind: 'ford' }, { kind: 'hairpin' }] }]]),
  ]);
  await press('Home');
  expect((await routeCards())[0]).toHaveTextContent(/OK.*Watch for one ford0 narrow/);
});

test('a traffic delay is part of the time, and is named', async () => {
  await launchWith([{ ...mainRoad, trafficDurationS: 25 * 60 }]);
  await press('Home');
  expect((await routeCards())[0]).toHaveTextContent(/^25 min.*6 min delay/);
});

test('Start waits for a slow plan, and a timeout can be retried', async () => {
  const { backend } = await launchWith();
  const answer = backend.delayNext('routes');
  backend.fail('routes', 'timeout');
  await press('Home');
  expect(screen.getByText('Checking roads for your vehicle…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

  await act(async () => answer());
  expect(screen.getByText('That took too long')).toBeOnTheScreen();
  backend.recover('routes');
  await press('Try again');
  expect(await routeCards()).toHaveLength(2);
});

test('a refusal offers another destination', async () => {
  const { backend } = await launchWith();
  backend.fail('routes', 'outside_uk');
  await press('Home');
  expect(screen.getByText('Outside the UK')).toBeOnTheScreen();
  await press('Change destination');
  expect(screen.getByPlaceholderText('Place, postcode or campsite')).toBeOnTheScreen();
});

test('planning waits for a connection, and routes already found outlast it', async () => {
  const { network } = await launchWith();
  await act(async () => network.setOnline(false));
  await press('Home');
  expect(screen.getByText('Planning needs a connection')).toBeOnTheScreen();

  await act(async () => network.setOnline(true));
  await act(async () => network.setOnline(false));
  expect(await routeCards()).toHaveLength(2);
});

test('changing vehicle plans again, and a late reply for the old one is ignored', async () => {
  const { backend } = await launchWith([mainRoad], {
    vehicles: [CARAVAN, { ...HGV, active: false }],
  });
  const answerForCaravan = backend.delayNext('routes');
  await press('Home');
  await press(/Our caravan/);
  await press('Tipper');
  await act(async () => answerForCaravan());
  expect((await routeCards())[0]).toHaveTextContent(
    /Blocked.*Height limit 4\.0 m \(13'1"\) on the A606/,
  );
});

test.each([
  [
    { widthM: 2.2 },
    'Your vehicle may not fit',
    /Narrower than your vehicle.*stop at the last junction/,
  ],
  [
    { maxWeightT: 3 },
    'This route is blocked',
    /0\.5 t too heavy\. Check the sign for ‘except for access’/,
  ],
])('Start asks about a road with %j', async (facts, title, message) => {
  await launchWith([routeAlong([[4900], [100, { ...LANE, ...facts }]])]);
  await press('Home');
  await press('Start');
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByLabelText(title)).toHaveTextContent(message);
});

test('a route that still uses an excluded road is marked with it', async () => {
  const services = await launchWith([lanes]);
  await press('Home');
  await press(/Single track for 3\.1 mi/);
  await press('Exclude');
  expect((await routeCards())[0]).toHaveTextContent(/Uses a road you excluded: Mill Lane/);
  expect(asked(services, 'routes')[1].plan.excludeWayIds).toEqual(['1']);
});

test('a way in is asked for, less any road since avoided, and a dropped road is named', async () => {
  const road = (osmWayId, label) => ({ osmWayId, label, geometry: lanes.geometry });
  const wayIn = [road('7', 'Back Lane'), road('8', 'Ford Lane')];
  const services = await launchWith(
    [mainRoad],
    { places: [{ ...HOME, wayIn }], avoidedRoads: [wayIn[1]] },
    [{ code: 'include_dropped', osmWayId: '7', cause: 'barred' }],
  );
  await press('Home');
  expect(asked(services, 'routes')[0].plan).toMatchObject({
    includeWayIds: ['7'],
    excludeWayIds: ['8'],
  });
  expect(screen.getByText('Back Lane was left out')).toBeOnTheScreen();
});

test('an included road that is closed and bypassed is named', async () => {
  const wayIn = [{ osmWayId: '7', label: 'Back Lane', geometry: lanes.geometry }];
  await launchWith([mainRoad], { places: [{ ...HOME, wayIn }] }, [
    { code: 'road_closed', osmWayId: '7' },
  ]);
  await press('Home');
  expect(screen.getByText('Back Lane is reported closed.')).toBeOnTheScreen();
});

test('a road removed from the avoided list is no longer excluded', async () => {
  const avoidedRoads = ['Mill Lane', 'Ford Lane'].map((label, index) => ({
    osmWayId: String(index + 1),
    label,
    geometry: lanes.geometry,
  }));
  const services = await launchWith([mainRoad], { avoidedRoads });
  await openTab('Settings');
  await press(/Roads you always avoid/);
  await press('Stop avoiding Mill Lane');
  await press('Stop avoiding');
  await press('Back');
  await openTab('Map');
  await press('Home');
  expect(asked(services, 'routes')[0].plan.excludeWayIds).toEqual(['2']);
});

test('a last mile on a single-track main road names that road', async () => {
  await launchWith([
    routeAlong([
      [2100, { ref: 'A894' }],
      [1800, { ref: 'A838' }],
      [1100, { ref: 'A838', singleTrack: 'one_lane' }],
    ]),
  ]);
  await press('Home');
  expect(await screen.findByRole('button', { name: /^The last mile/ })).toHaveTextContent(
    /You arrive on the A838\. In the last 1\.8 miles: 0\.7 miles of single track, passing places not mapped\./,
  );
});

test('the gap between the road and the destination is stated', async () => {
  await launchWith([routeAlong([[4200]])]);
  await press('Home');
  expect(screen.getByText(/The road ends 0\.5 miles from your destination/)).toBeOnTheScreen();
});

test('with location refused, the driver is asked for a start', async () => {
  const services = memoryServices({ places: [HOME] });
  services.location.permission = 'denied';
  await launchApp(services);
  await press('Home');
  expect(screen.getByRole('button', { name: 'Choose a start' })).toBeOnTheScreen();
  expect(asked(services, 'routes')).toEqual([]);
});
