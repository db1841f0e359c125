import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { phoneLocation } from './phoneLocation';

const mockRemoveWatcher = jest.fn();

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  enableNetworkProviderAsync: jest.fn(async () => {}),
  watchPositionAsync: jest.fn(async () => ({ remove: mockRemoveWatcher })),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

const [[, runTask]] = jest.mocked(defineTask).mock.calls;
const coords = { latitude: 52.67, longitude: -0.73, accuracy: 5, heading: -1, speed: -1 };
const onFix = jest.fn();

const startTracking = () => phoneLocation.track(onFix, { title: 'Guiding', body: '' });
const emitFromTask = (timestamp) => runTask({ data: { locations: [{ coords, timestamp }] } });
const emitFromWatcher = (timestamp) =>
  jest.mocked(Location.watchPositionAsync).mock.calls[0][1]({ coords, timestamp });
const getFixTimes = () => onFix.mock.calls.map(([{ timeMs }]) => timeMs);

beforeEach(() => jest.clearAllMocks());

describe('while tracking', () => {
  let stopTracking;
  beforeEach(async () => {
    stopTracking = await startTracking();
  });
  afterEach(() => stopTracking());

  test('missing readings become null', async () => {
    await emitFromTask(1000);
    expect(onFix.mock.calls).toEqual([
      [{ lat: 52.67, lon: -0.73, timeMs: 1000, accuracyM: 5, headingDeg: null, speedMps: null }],
    ]);
  });

  test('duplicate and out-of-order locations are dropped', async () => {
    emitFromWatcher(2000);
    for (const timestamp of [1000, 2000, 3000]) await emitFromTask(timestamp);
    expect(getFixTimes()).toEqual([2000, 3000]);
  });

  test('fixes continue after the clock is set back', () => {
    for (const timestamp of [3_600_000, 1000, 2000]) emitFromWatcher(timestamp);
    expect(getFixTimes()).toEqual([3_600_000, 1000, 2000]);
  });

  test('stopping removes the watcher and the task', () => {
    stopTracking();
    expect(mockRemoveWatcher).toHaveBeenCalledTimes(1);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

test('with location services off, the system is asked to enable them', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  const stopTracking = await startTracking();
  stopTracking();
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
});

test('a task that fails to start leaves no watcher running', async () => {
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Refused'));
  await expect(startTracking()).rejects.toThrow('Refused');
  expect(mockRemoveWatcher).toHaveBeenCalledTimes(1);
});

test('a task left over from a killed app stops itself', async () => {
  await emitFromTask(1000);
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
