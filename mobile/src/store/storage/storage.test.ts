import { createAppStore } from '..';
import { CAR, CARAVAN, HGV } from '../../../../dev/support/sampleVehicles';
import { memoryServices } from '../../../test/memoryServices';
import { saveRetried } from '../slices/lifecycle';
import { placeDeleted, placeSaved } from '../slices/places';
import { settingsChanged } from '../slices/settings';
import { vehicleDeleted, vehicleSaved } from '../slices/vehicles';
import { clearLocalData } from './clearLocalData';
import { restoreAndKeep } from './restoreAndKeep';

const CAMPSITE = { kind: 'saved', label: 'Campsite', address: 'Rutland', lat: 52.6, lon: -0.7 };

const written = () => new Promise((resolve) => setTimeout(resolve));

async function start(services) {
  await written();
  const store = createAppStore(services);
  await restoreAndKeep(store, services.storage);
  return store;
}

test('what was saved returns after a restart, and what was deleted does not', async () => {
  const services = memoryServices();
  const store = await start(services);
  store.dispatch(vehicleSaved(HGV));
  store.dispatch(settingsChanged({ units: 'metric' }));
  store.dispatch(placeSaved({ ...CAMPSITE, kind: 'home' }));
  store.dispatch(placeSaved({ ...CAMPSITE, kind: 'home', label: 'New home', lat: 53 }));
  store.dispatch(placeDeleted(store.dispatch(placeSaved(CAMPSITE)).payload.id));

  const { vehicles, places, settings } = (await start(services)).getState();
  expect(vehicles).toEqual([{ ...CARAVAN, active: false }, HGV]);
  expect(places.map(({ label }) => label)).toEqual(['New home']);
  expect(settings.units).toBe('metric');
});

test('the last vehicle cannot be deleted, and one is always active', async () => {
  const store = await start(memoryServices({ vehicles: [CARAVAN, { ...CAR, active: false }] }));
  store.dispatch(vehicleDeleted(CARAVAN.id));
  store.dispatch(vehicleDeleted(CAR.id));
  expect(store.getState().vehicles).toEqual([CAR]);
});

test.each([
  ['{"version":1,"data":{"id":"x","wid', 'damaged'],
  ['{"version":1,"data":{"id":"x","widthM":"wide"}}', 'damaged'],
  ['null', 'damaged'],
  ['{"version":2,"data":{}}', 'newer'],
])('the record %s is reported as %s and kept, and the others open', async (text, cause) => {
  const services = memoryServices({ records: { 'wideBerth/vehicle/x': text } });
  const store = await start(services);
  expect(store.getState().vehicles).toEqual([CARAVAN]);
  expect(store.getState().lifecycle.unreadable).toEqual([{ label: 'vehicle', cause }]);

  store.dispatch(vehicleSaved(HGV));
  await written();
  expect(services.storage.records['wideBerth/vehicle/x']).toBe(text);
});

test('settings from a newer version are set aside before they are replaced', async () => {
  const newer = '{"version":9,"data":{"units":"furlongs"}}';
  const services = memoryServices({ records: { 'wideBerth/settings/current': newer } });
  (await start(services)).dispatch(settingsChanged({ voiceOn: false }));

  expect((await start(services)).getState().settings.voiceOn).toBe(false);
  expect(Object.values(services.storage.records)).toContain(newer);
});

test('a failed write is reported, and is written on the next try', async () => {
  const services = memoryServices();
  const store = await start(services);
  services.storage.full = true;
  store.dispatch(placeSaved(CAMPSITE));
  await written();
  expect(store.getState().lifecycle.saveFailed).toBe(true);

  services.storage.full = false;
  store.dispatch(saveRetried());
  expect((await start(services)).getState().places).toMatchObject([CAMPSITE]);
  expect(store.getState().lifecycle.saveFailed).toBe(false);
});

test('clearing leaves no record and no file', async () => {
  const services = memoryServices({ records: { 'wideBerth/place/x': 'damaged' } });
  const store = await start(services);
  await services.files.append('region', new Uint8Array(8));
  store.dispatch(placeSaved(CAMPSITE));

  await store.dispatch(clearLocalData());
  await written();
  expect(services.storage.records).toEqual({});
  expect(await services.files.list()).toEqual([]);
  expect(store.getState()).toMatchObject({
    vehicles: [],
    places: [],
    lifecycle: { onboarded: false },
  });
});
