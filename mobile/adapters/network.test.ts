import { DeviceEventEmitter, NativeModules } from 'react-native';

import { HEALTHY_INTERVAL_MS, UNHEALTHY_INTERVAL_MS } from './backend/HealthPoller';
import { TIMEOUT_MS } from './backend/HttpCall';
import { createNetwork } from './network';

// Android adds `isInternetReachable`, the result of the system's own probe.
const CONNECTED = { type: 'cellular', isConnected: true, isInternetReachable: true };
const DISCONNECTED = { type: 'none', isConnected: false, isInternetReachable: false };

let stopWatching;

const respondOk = async () => ({ ok: true });
const refuseConnection = () => Promise.reject(new TypeError('Network request failed'));
const neverRespond = () => new Promise(() => {});

/** Runs NetInfo's own JavaScript over the preset's mock of its native module. */
async function watchNetwork(respond, nativeState = CONNECTED) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const fetch = jest.fn(respond);
  const network = createNetwork({ backendUrl: 'https://backend.test', fetch });
  const reports = [];
  stopWatching = network.watch((isOnline) => reports.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { network, fetch, reports };
}

async function emitNativeState(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(refuseConnection);
});

afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

test('probes the backend and no other host', async () => {
  const { fetch } = await watchNetwork(respondOk, { type: 'wifi', isConnected: true });
  expect(fetch.mock.calls.map(([url]) => url)).toContain('https://backend.test/health');
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test('follows airplane mode without delay', async () => {
  const { reports } = await watchNetwork(respondOk);
  await emitNativeState(DISCONNECTED);
  await emitNativeState(CONNECTED);
  expect(reports).toEqual([true, false, true]);
});

test('sends no request while disconnected', async () => {
  const { fetch } = await watchNetwork(respondOk, DISCONNECTED);
  await jest.advanceTimersByTimeAsync(HEALTHY_INTERVAL_MS);
  expect(fetch).not.toHaveBeenCalled();
});

test('stays offline when the system reaches the internet but not the backend', async () => {
  const { network, reports } = await watchNetwork(refuseConnection);
  network.recheck();
  await emitNativeState(CONNECTED);
  expect(reports).toEqual([false]);
});

test('stays online when the backend responds but the system probe fails', async () => {
  const { reports } = await watchNetwork(respondOk);
  await emitNativeState({ ...CONNECTED, isInternetReachable: false });
  expect(reports).toEqual([true]);
});

test('a recheck does not postpone the timeout on an unresponsive connection', async () => {
  const { network, reports } = await watchNetwork(neverRespond);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
  network.recheck();
  await jest.advanceTimersByTimeAsync(1);
  expect(reports).toEqual([false]);
});

test('returns online when the backend recovers', async () => {
  const { fetch, reports } = await watchNetwork(refuseConnection);
  fetch.mockImplementation(respondOk);
  await jest.advanceTimersByTimeAsync(UNHEALTHY_INTERVAL_MS);
  expect(reports).toEqual([false, true]);
});
