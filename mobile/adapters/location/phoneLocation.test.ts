import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { phoneLocation } from './phoneLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

const [[, runTask]] = jest.mocked(defineTask).mock.calls;
const coords = { latitude: 52.67, longitude: -0.73, accuracy: 5, heading: -1, speed: -1 };
const deliver = () => runTask({ data: { locations: [{ coords, timestamp: 1000 }] } });

beforeEach(() => jest.clearAllMocks());

test('a trip hears the background task until it stops, with missing readings as null', async () => {
  const onFix = jest.fn();
  const stop = await phoneLocation.track(onFix, { title: 'Guiding', body: '' });
  await deliver();
  stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  await deliver();
  expect(onFix.mock.calls).toEqual([
    [{ lat: 52.67, lon: -0.73, timeMs: 1000, accuracyM: 5, headingDeg: null, speedMps: null }],
  ]);
});

test('a task left over from a killed app stops itself', async () => {
  await deliver();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'denied', ios: { accuracy: 'reduced' } }, 'denied'],
])('%j is %s', async (response, permission) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await phoneLocation.getPermission()).toBe(permission);
});
