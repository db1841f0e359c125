import { act, screen, waitFor } from '@testing-library/react-native';

import { press, typeInto } from '../launchApp';
import { asked, launchHere } from '../planning';

const search = [
  { label: 'Oakham', address: 'Rutland', kind: 'settlement', lat: 52.67, lon: -0.72 },
  { label: 'Wing Hall', address: 'Wing, Rutland', kind: 'campsite', lat: 52.62, lon: -0.69 },
];

async function openSearch(button = 'Search') {
  const services = await launchHere({}, { search });
  await press(button);
  return services;
}

test('a slow reply never replaces the results for what is typed now', async () => {
  const services = await openSearch();
  const answerLate = services.backend.delayNext('search');
  await typeInto('Search', 'oak');
  await waitFor(() =>
    expect(asked(services, 'search')).toEqual([{ text: 'oak', near: { lat: 52.7, lon: -0.7 } }]),
  );
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await typeInto('Search', 'wing');
  expect(await screen.findByText('Wing Hall')).toBeOnTheScreen();
  await act(async () => answerLate());
  expect(screen.queryByText('Oakham')).toBeNull();
});

test('a failure can be retried, and a search with no match says so', async () => {
  const { backend } = await openSearch();
  backend.fail('search', 'busy');
  await typeInto('Search', 'paris');
  expect(await screen.findByText('Wide Berth is busy')).toBeOnTheScreen();
  backend.recover('search');
  await press('Try again');
  expect(await screen.findByText('No UK places match “paris”')).toBeOnTheScreen();
});

test('search needs a connection, and carries on when one returns', async () => {
  const { network } = await openSearch();
  await act(async () => network.setOnline(false));
  await typeInto('Search', 'wing');
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  await act(async () => network.setOnline(true));
  expect(await screen.findByText('Wing Hall')).toBeOnTheScreen();
});

test('an unset Work offers to set it, and then plans there', async () => {
  const services = await openSearch('Work');
  await typeInto('Search', 'oak');
  await press(/^Oakham/);
  await press('Work');
  expect(asked(services, 'routes')[0].plan).toMatchObject({ destLat: 52.67, destLon: -0.72 });
});

test('a destination is offered again as a recent one', async () => {
  await openSearch();
  await typeInto('Search', 'wing');
  await press(/^Wing Hall/);
  await press('To Wing Hall');
  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('Wing, Rutland')).toBeOnTheScreen();
});
