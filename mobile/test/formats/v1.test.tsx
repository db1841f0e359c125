import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { landmark } from '../../../dev/district/landmarks';
import { driveRoute, exactFix } from '../../../dev/support/driving';
import { createAppStore } from '../../src/store';
import { openArchive } from '../../src/store/regions/archives';
import { STORED_KINDS } from '../../src/store/storage/registry';
import { restoreAndKeep } from '../../src/store/storage/restoreAndKeep';
import { launchApp, press } from '../launchApp';
import { memoryServices } from '../memoryServices';
import fixtureRecords from './v1/records.json';

const getFixtureData = (kindName: string) =>
  Object.entries(fixtureRecords).find(([key]) => key.split('/')[1] === kindName)[1].data;

function createServicesWithFixtures() {
  const entries = Object.entries(fixtureRecords).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const services = memoryServices({ fresh: true, records: Object.fromEntries(entries) });
  const { fileName } = getFixtureData('region');
  const bytes = new Uint8Array(readFileSync(join(__dirname, 'v1', fileName)));
  services.files.contents.set(fileName, bytes);
  services.network.setOnline(false);
  services.backend.fail('roads', 'offline');
  return services;
}

async function restoreState() {
  const services = createServicesWithFixtures();
  const store = createAppStore(services);
  await restoreAndKeep(store, services.storage);
  return store.getState();
}

// Fields that restoring changes on purpose: a status by date, a state until resumed, an encoding.
const DERIVED_FIELDS = {
  region: { status: expect.stringMatching(/^(ready|stale)$/) },
  tripSession: { state: 'idle' },
  tripCourse: {
    route: {
      ...getFixtureData('tripCourse').route,
      geometry: expect.arrayContaining([[-2.883686, 52.53]]),
      segments: expect.arrayContaining([
        expect.objectContaining({ name: 'Squeeze Lane', singleTrack: 'one_lane' }),
      ]),
    },
  },
};

test.each(Object.keys(fixtureRecords).map((key) => key.split('/')[1]))(
  'a version 1 %s record is restored with every field',
  async (kindName) => {
    const kind = STORED_KINDS.find(({ name }) => name === kindName);
    const expected = { ...getFixtureData(kindName), ...DERIVED_FIELDS[kindName] };
    expect(kind.select(await restoreState())).toMatchObject([expected]);
  },
);

test('a version 1 region file passes checksum verification', async () => {
  const { files } = createServicesWithFixtures();
  const archive = await openArchive(files, getFixtureData('region').fileName);
  await expect(archive.verify(async () => {})).resolves.toBeUndefined();
});

test('a version 1 region supplies road statuses offline', async () => {
  const services = createServicesWithFixtures();
  services.location.moveTo(landmark('squeezeLane'));
  await launchApp(services);
  await press('End trip');
  expect(await screen.findAllByRole('button', { name: /^Way \d+, narrow/ })).not.toHaveLength(0);
});

test('a version 1 trip resumes offline and arrives', async () => {
  const { course, session } = (await restoreState()).trip;
  const services = createServicesWithFixtures();
  await launchApp(services);
  await press('Carry on');
  let timeMs = Date.now();
  await act(async () => {
    for (const pose of driveRoute(course.route, session.atM)) {
      services.location.moveTo(exactFix(pose, (timeMs += 1000)));
    }
  });
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});
