import { act, render, screen } from '@testing-library/react-native';

import { drawnRoute, withCameras } from '../../../core/test/drawnRoute';
import { through } from '../../../core/test/drives';
import { listMap } from '../../../dev/app/listMap';
import { driveRoute, exactFix } from '../../../dev/support/driving';
import { press } from '../launchApp';
import { launchHere } from '../planning';

const lanes = [
  { turns: ['left', 'straight'], use: false },
  { turns: ['right'], use: true },
];
const route = withCameras(
  drawnRoute([
    { to: [0, 1000], name: 'High Street', speedLimitMph: 60 },
    { to: [100, 1000], ref: 'A606', step: { maneuverType: 'roundabout', exit: 3, lanes } },
    { to: [100, 1500] },
  ]),
  { a: 1200 },
);

async function setOff(settings = {}, candidate = route) {
  const services = await launchHere(
    { settings },
    { routes: { candidates: [candidate], notices: [] } },
  );
  await press('Home');
  await press('Start');
  let timeMs = Date.now();
  const drive = (poses) =>
    act(async () => {
      for (const pose of poses) services.location.moveTo(exactFix(pose, (timeMs += 1000)));
    });
  return { ...services, drive };
}

describe('on a trip', () => {
  afterEach(() => press('End trip'));

  test('a junction shows its exit, lanes and what follows, beside this vehicle’s limit', async () => {
    const { drive } = await setOff({ units: 'metric' });
    await drive(driveRoute(route, 0, 850));
    expect(screen.getByLabelText('Next turn')).toHaveTextContent(/1\d0 mTake the third exitA606/);
    for (const label of [
      /^Use lane 2 of 2/,
      'Then: Turn left',
      'Speed limit 50 mph',
      'Speed camera',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('Current road')).toHaveTextContent('High Street');

    await drive(driveRoute(route, 850));
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });

  describe('towards a bridge that is too low', () => {
    const blockedRoute = drawnRoute([
      { to: [0, 1000] },
      { to: [100, 1000], name: 'Mill Lane' },
      { to: [100, 1100], name: 'Arch Lane', maxHeightM: 2.5, lastChoiceM: 0 },
    ]);

    async function driveTo(atM) {
      const { drive } = await setOff({}, blockedRoute);
      await press('Start anyway');
      await drive(driveRoute(blockedRoute, 0, atM));
    }

    test('a turn before the last junction is still given', async () => {
      await driveTo(950);
      expect(screen.getByLabelText('Next turn')).toHaveTextContent(/Turn right.*Mill Lane/);
    });

    test('Stop replaces the turn at the last junction', async () => {
      await driveTo(1040);
      expect(screen.getByLabelText('Next turn')).toHaveTextContent(/Stop in \d+ yd/);
    });
  });

  test('fixes move the vehicle without redrawing the route', async () => {
    const { drive } = await setOff();
    const { ref } = screen.UNSAFE_getAllByType(listMap.MapView).at(-1).props;
    const setOverlays = jest.spyOn(ref.current, 'setOverlays');
    await drive(driveRoute(route, 0, 100));
    const overlayNames = setOverlays.mock.calls.flatMap(([changes]) => Object.keys(changes));
    expect(new Set(overlayNames)).toEqual(new Set(['position', 'driven']));
  });

  test('with camera alerts off there is no banner', async () => {
    const { drive } = await setOff({ camerasOn: false });
    await drive(driveRoute(route, 0, 850));
    expect(screen.queryByLabelText('Speed camera')).toBeNull();
  });

  test('remounting the app during a trip reopens Navigation', async () => {
    await setOff();
    const App = screen.UNSAFE_root.type;
    screen.unmount();
    render(<App />);
    expect(await screen.findByLabelText('Next turn')).toBeOnTheScreen();
  });

  test('offline, End trip asks before discarding the route', async () => {
    const { network } = await setOff();
    act(() => network.setOnline(false));
    await press('End trip');
    await press('Keep going');
    expect(screen.getByLabelText('Next turn')).toBeOnTheScreen();
    act(() => network.setOnline(true));
  });

  test('a closure offers a diversion, and Switch takes it', async () => {
    const { drive, backend } = await setOff();
    backend.records.routes = {
      candidates: [drawnRoute([{ to: [0, 500] }, { to: [900, 500], name: 'Mill Lane' }])],
      notices: [{ code: 'road_closed', osmWayId: '3' }],
    };
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 180_000);
    await drive(driveRoute(route, 0, 10));
    clock.mockRestore();
    expect(await screen.findByLabelText('Road reported closed')).toHaveTextContent(
      /In 0\.7 mi\. Way round: 2 min/,
    );

    await press('Switch');
    expect(screen.getByLabelText('Next turn')).toHaveTextContent(/Mill Lane/);
  });

  test('a re-plan that fails for another reason gives it on a second line', async () => {
    const { drive, backend } = await setOff();
    backend.fail('routes', 'no_road_nearby');
    await drive(
      through([
        [0, 0],
        [250, 0],
      ]),
    );
    expect(screen.getByText("Can't recalculate – no connection")).toBeOnTheScreen();
    expect(screen.getByText('The map has no road here.')).toBeOnTheScreen();
  });

  test('a blocked re-plan names the obstacle, and is taken only once confirmed', async () => {
    const { drive, backend } = await setOff();
    backend.records.routes.candidates = [
      drawnRoute([{ to: [900, 0], name: 'Arch Lane', maxHeightM: 2.5 }], [150, 0]),
    ];
    await drive(
      through([
        [0, 0],
        [250, 0],
      ]),
    );
    expect(screen.getByText('Stop when it is safe')).toBeOnTheScreen();
    expect(screen.getByText(/^Height limit 2.5 m.* on Arch Lane/)).toBeOnTheScreen();

    await press('Use it anyway');
    expect(screen.getByText(/0\sconflicts/, { includeHiddenElements: true })).toBeTruthy();
    await press('Start anyway');
    expect(screen.getByLabelText('Route warnings')).toHaveTextContent(/1\sconflict/);
  });
});
