import { randomBytes } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { cellBbox, cellsCovering, centreOf, MAX_REGIONS } from '@wide-berth/core';

import { createAppStore } from '..';
import { packRegion } from '../../../../core/test/regionArchive';
import { memoryServices } from '../../../test/memoryServices';
import { roadCell } from '../roadCells';
import { connectionChanged } from '../slices/lifecycle';
import { clearLocalData } from '../storage/clearLocalData';
import { restoreAndKeep } from '../storage/restoreAndKeep';
import { readKeptRoads } from './archives';
import {
  downloadCancelled,
  regionDeleted,
  regionOrdered,
  regionRequeued,
  regionsAged,
} from './slice';
import { SPARE_BYTES } from './transfer';

const BBOX = [-0.8, 52.6, -0.7, 52.7];
const [CELL] = cellsCovering(BBOX, 13);
const ORDER = { name: 'Oakham', bbox: BBOX, sizeBytes: 100_000 };
const DAY_MS = 86_400_000;

const edition = (name) => ({
  etag: `"${name}"`,
  bytes: packRegion(
    { bbox: BBOX, mapVersion: name, fetchedAt: '2027-01-01T00:00:00.000Z' },
    { tiles: [[CELL, randomBytes(100_000)]], roads: [[CELL, [{ name }]]] },
  ),
});

async function start(services = memoryServices({}, { region: edition('first') })) {
  const store = createAppStore(services);
  await restoreAndKeep(store, services.storage);
  const region = (index = 0) => store.getState().regions[index];
  return {
    ...services,
    ...store,
    services,
    region,
    until: (expected, index = 0) => waitFor(() => expect(region(index)).toMatchObject(expected)),
    keptRoad: async () => (await store.dispatch(readKeptRoads(CELL)))?.[0].name,
  };
}

async function withReadyRegion() {
  const app = await start();
  app.dispatch(regionOrdered(ORDER));
  await app.until({ status: 'ready' });
  return app;
}

/** Runs `happening` once, part-way through the next download. */
function partWay({ files }, happening) {
  const append = files.append.bind(files);
  return new Promise((done) =>
    jest.spyOn(files, 'append').mockImplementationOnce(async (name, bytes) => {
      const outcome = await happening();
      await append(name, bytes).finally(() => setTimeout(done, 0, outcome));
    }),
  );
}

const lastResume = ({ backend }) =>
  backend.calls.findLast(({ method }) => method === 'download').args[1];

test('a download waits out a lost signal, and resumes where it stopped', async () => {
  const app = await start();
  void partWay(app, () => {
    app.backend.fail('chunk', 'offline');
    app.dispatch(connectionChanged(false));
  });
  app.dispatch(regionOrdered(ORDER));
  await app.until({ status: 'queued' });

  app.backend.recover('chunk');
  app.dispatch(connectionChanged(true));
  await app.until({ status: 'ready' });
  expect(lastResume(app).offset).toBeGreaterThan(0);
  expect([...app.files.contents.values()]).toEqual([app.backend.records.region.bytes]);
});

test.each(['first', 'second'])('killed part-way, it ends with the whole %s map', async (name) => {
  const killed = await start();
  const stalled = partWay(killed, () => killed.backend.delayNext('chunk'));
  killed.dispatch(regionOrdered(ORDER));
  await stalled;
  if (name !== 'first') killed.backend.records.region = edition(name);

  const app = await start(killed.services);
  await app.until({ status: 'ready' });
  expect(lastResume(app).offset).toBeGreaterThan(0);
  expect(await app.keptRoad()).toBe(name);
  expect(await app.files.list()).toEqual([app.region().fileName]);
});

test.each(['before', 'during'])(
  'low storage %s a download says how much is needed',
  async (when) => {
    const app = await start();
    const shrink = () =>
      (app.files.capacityBytes = app.backend.records.region.bytes.length + SPARE_BYTES - 5000);
    if (when === 'before') shrink();
    else void partWay(app, shrink);
    app.dispatch(regionOrdered(ORDER));
    await app.until({ status: 'failed', fault: { cause: 'storage', neededBytes: 5000 } });

    app.files.capacityBytes += 5000;
    app.dispatch(regionRequeued(app.region().id));
    await app.until({ status: 'ready' });
  },
);

test('an update replaces the old copy only once it is whole', async () => {
  const app = await withReadyRegion();
  const second = (app.backend.records.region = edition('second'));
  second.bytes[50_000] ^= 1;
  app.dispatch(regionRequeued(app.region().id));
  await app.until({ status: 'failed', fault: { cause: 'damaged' } });
  expect(await app.keptRoad()).toBe('first');

  second.bytes[50_000] ^= 1;
  app.dispatch(regionRequeued(app.region().id));
  await app.until({ status: 'ready' });
  expect(await app.keptRoad()).toBe('second');
  expect(await app.files.list()).toHaveLength(1);
});

test('cancelling a first download leaves no region and no file', async () => {
  const app = await start();
  const cancelled = partWay(app, () => app.dispatch(downloadCancelled(app.region().id)));
  app.dispatch(regionOrdered(ORDER));
  await cancelled;
  expect(app.getState().regions).toEqual([]);
  expect(await app.files.list()).toEqual([]);
});

test('cancelling an update keeps the old copy and nothing else', async () => {
  const app = await withReadyRegion();
  const before = app.region();
  const cancelled = partWay(app, () => app.dispatch(downloadCancelled(before.id)));
  app.dispatch(regionRequeued(before.id));
  await cancelled;
  expect(app.region()).toEqual(before);
  expect(await app.files.list()).toEqual([before.fileName]);
});

test('clearing all data in mid-download leaves no file', async () => {
  const app = await start();
  const cleared = partWay(app, () => app.dispatch(clearLocalData()));
  app.dispatch(regionOrdered(ORDER));
  await cleared;
  expect([await app.files.list(), app.storage.records]).toEqual([[], {}]);
});

test('deleting a region leaves an overlapping one whole', async () => {
  const app = await withReadyRegion();
  app.dispatch(regionOrdered({ ...ORDER, name: 'Rutland' }));
  await app.until({ status: 'ready' }, 1);
  app.dispatch(regionDeleted(app.region(1).id));
  expect(await app.keptRoad()).toBe('first');
  expect(await app.files.list()).toEqual([app.region().fileName]);
});

test.each([
  ['cut short', (files, name) => files.contents.set(name, files.contents.get(name).slice(0, -1))],
  ['missing', (files, name) => files.contents.delete(name)],
])('a file that is %s is noticed at the next start', async (_, harm) => {
  const earlier = await withReadyRegion();
  harm(earlier.files, earlier.region().fileName);
  await (await start(earlier.services)).until({ status: 'failed', fault: { cause: 'damaged' } });
});

test('a corrupt tile that the map reports marks its region as damaged', async () => {
  const watchArchiveErrors = jest.fn();
  const app = await start({
    ...memoryServices({}, { region: edition('first') }),
    map: { watchArchiveErrors },
  });
  app.dispatch(regionOrdered(ORDER));
  await app.until({ status: 'ready' });

  const { fileName } = app.region();
  const [reportError] = watchArchiveErrors.mock.lastCall;
  app.files.contents.get(fileName)[50_000] ^= 1;
  reportError(fileName);
  await app.until({ status: 'failed', fault: { cause: 'damaged' } });
});

test('cancelling the replacement of a damaged copy leaves it marked as damaged', async () => {
  const app = await withReadyRegion();
  const { id, fileName } = app.region();
  app.files.contents.get(fileName)[50_000] ^= 1;
  app.backend.delayNext('download');
  app.dispatch(regionRequeued(id));
  app.dispatch(downloadCancelled(id));
  await app.until({ status: 'failed', fault: { cause: 'damaged' } });
});

test('a region is stale from 60 days, and still answers', async () => {
  const app = await withReadyRegion();
  app.dispatch(regionsAged(Date.now() + 59 * DAY_MS));
  expect(app.region().status).toBe('ready');
  app.dispatch(regionsAged(Date.now() + 60 * DAY_MS));
  expect([app.region().status, await app.keptRoad()]).toEqual(['stale', 'first']);
});

test('a region answers for a backend that does not', async () => {
  const app = await withReadyRegion();
  app.backend.delayNext('roads');
  const { data } = await app.dispatch(roadCell.initiate(CELL));
  expect(data.roads).toEqual([{ name: 'first' }]);
});

test('roads read from a region are fetched again on reconnecting', async () => {
  const app = await withReadyRegion();
  const liveRoad = { name: 'live', geometry: [centreOf(cellBbox(CELL))] };
  app.backend.records.roads = [liveRoad];
  app.dispatch(connectionChanged(false));
  await app.dispatch(roadCell.initiate(CELL));

  app.dispatch(connectionChanged(true));
  await waitFor(() => expect(roadCell.select(CELL)(app.getState()).data.roads).toEqual([liveRoad]));
});

test('an eleventh region is refused', async () => {
  const app = await start();
  app.dispatch(connectionChanged(false));
  for (let i = 0; i <= MAX_REGIONS; i++) app.dispatch(regionOrdered(ORDER));
  expect(app.getState().regions).toHaveLength(MAX_REGIONS);
});
