import { act, fireEvent, screen } from '@testing-library/react-native';
import { UK_BBOX } from '@wide-berth/core';

import { spot } from '../../../core/test/drawnRoute';
import { LANE, limitOf, roadWith } from '../../../core/test/roads';
import { listMap } from '../../../dev/app/listMap';
import { CAR, CARAVAN } from '../../../dev/support/sampleVehicles';
import { launchApp, openTab, press } from '../launchApp';
import { memoryServices } from '../memoryServices';
import { asked, HERE, launchHere } from '../planning';

const weekdays = [0, 1, 2, 3, 4].map((day) => [day * 1440 + 420, day * 1440 + 1140]);
const roads = [
  {
    name: 'Mill Lane',
    widthM: 5,
    limits: [
      limitOf('height', 3.505, { signed: `11'6"` }),
      limitOf('weight', 7.5, { appliesTo: 'hgv', hours: weekdays, exceptAccess: true }),
    ],
  },
  { osmWayId: '2', name: 'Back Lane' },
].map((facts) => ({ ...roadWith({ ...LANE, ...facts }), geometry: [spot(0, 0), spot(100, 0)] }));

test('changing vehicle recolours the roads without loading them again', async () => {
  const services = await launchHere({ vehicles: [CARAVAN, { ...CAR, active: false }] }, { roads });
  expect(await screen.findByRole('button', { name: 'Way 1, narrow' })).toBeOnTheScreen();
  const loads = asked(services, 'roads').length;

  await press('Vehicle: Our caravan');
  await press('Hatchback');
  expect(screen.getByRole('button', { name: 'Way 1, clear' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Way 2, unknown' })).toBeOnTheScreen();
  expect(asked(services, 'roads')).toHaveLength(loads);
});

test('the map says so whenever road colours are missing', async () => {
  const services = memoryServices({}, { roads });
  const { backend, location } = services;
  await launchApp(services);
  expect(screen.getByText('Zoom in to see road colours')).toBeOnTheScreen();

  const answer = backend.delayNext('roads');
  backend.fail('roads', 'timeout');
  await act(async () => location.moveTo(HERE));
  expect(await screen.findByText('Loading road colours…')).toBeOnTheScreen();
  await act(async () => answer());
  backend.recover('roads');
  await press(/Some road colours did not load/);
  expect(await screen.findByRole('button', { name: 'Way 1, narrow' })).toBeOnTheScreen();
});

test('the legend says loading until the map has drawn the roads', async () => {
  const services = memoryServices({}, { roads });
  let finishDrawing;
  const MapView = ({ onRoadsDrawn, ...props }) => {
    const deferReport = (drawnRoads) => (finishDrawing = () => onRoadsDrawn(drawnRoads));
    return <listMap.MapView {...props} onRoadsDrawn={deferReport} />;
  };
  services.location.moveTo(HERE);
  await launchApp({ ...services, map: { ...listMap, MapView } });

  await screen.findByRole('button', { name: 'Way 1, narrow' });
  expect(screen.getByText('Loading road colours…')).toBeOnTheScreen();
  act(() => finishDrawing());
  expect(screen.queryByText('Loading road colours…')).toBeNull();
});

test('the map says that road colours are missing while Road Detail hides the legend', async () => {
  await launchHere({}, { roads });
  await press('Way 1, narrow');
  const { onViewportChange } = screen.UNSAFE_getByType(listMap.MapView).props;
  act(() => onViewportChange({ centre: [-2, 54], zoom: 5, bbox: UK_BBOX }));
  expect(screen.getByText('Zoom in to see road colours')).toBeOnTheScreen();
});

test('rotating to landscape centres the inspected road beside the panel', async () => {
  await launchHere({}, { roads });
  await press('Way 1, narrow');
  const mapView = screen.UNSAFE_getByType(listMap.MapView);
  const moveTo = jest.spyOn(mapView.props.ref.current, 'moveTo');
  fireEvent(mapView, 'layout', { nativeEvent: { layout: { width: 844, height: 390 } } });
  expect(moveTo).toHaveBeenCalledWith(roads[0].geometry[0], { insets: { left: 380, bottom: 0 } });
});

test('Road Detail gives the reason, the limits as signed and the date of the map', async () => {
  await launchHere({}, { roads });
  await press('Way 1, narrow');
  for (const words of [
    'Narrow · Slow to pass',
    /leaves 40 cm in all/,
    `11'6"`,
    'unknown',
    'For HGVs only. Mon–Fri 07:00–19:00. Except for access.',
    /To scale: your 2\.3 m vehicle meeting another on a 5\.0 m road/,
    /Map of 1 January 2027/,
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('of including and excluding a road, the later choice wins', async () => {
  const services = await launchHere({}, { roads });
  for (const [road, choice] of [
    [/^Way 1, narrow/, 'Include in route'],
    [/^Way 1, narrow/, 'Exclude'],
    [/^Way 2, unknown/, 'Exclude'],
    [/^Way 2, unknown/, 'Include in route'],
  ]) {
    await press(road);
    await press(choice);
  }
  expect(screen.getByText('1 road included · 1 road excluded')).toBeOnTheScreen();
  await press('Home');
  expect(asked(services, 'routes')[0].plan).toMatchObject({
    includeWayIds: ['2'],
    excludeWayIds: ['1'],
  });
});

test('the location prompt can be dismissed, and Recentre still links to Settings', async () => {
  const services = memoryServices();
  Object.assign(services.location, { permission: 'denied', answer: 'denied' });
  await launchApp(services);
  await press('Dismiss');
  expect(screen.queryByText('Open settings')).toBeNull();

  await press('Recentre');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('tapping an avoided road in Settings moves the map to it', async () => {
  const avoidedRoads = [{ osmWayId: '1', label: 'Mill Lane', geometry: roads[0].geometry }];
  await launchApp(memoryServices({ avoidedRoads }, { roads }));
  await openTab('Settings');
  await press(/Roads you always avoid/);
  await press(/A stretch of/);
  expect(await screen.findByRole('button', { name: /^Way 1, narrow/ })).toBeOnTheScreen();
});
