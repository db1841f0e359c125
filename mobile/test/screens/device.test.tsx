import { screen } from '@testing-library/react-native';

import { launchApp, openTab, press, typeInto } from '../launchApp';
import { memoryServices } from '../memoryServices';

async function enterHgv(weight) {
  await press('HGV', 'radio');
  await typeInto('Width', '2,55');
  await typeInto('Height', `13'9"`);
  await typeInto('Weight', weight);
}

test('onboarding ends at the map even when location is refused', async () => {
  const services = memoryServices({ fresh: true });
  Object.assign(services.location, { permission: 'undetermined', answer: 'denied' });
  await launchApp(services);
  await press('I understand');
  await enterHgv('3');
  expect(await screen.findByText('3.5–44 t')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save vehicle' })).toBeDisabled();

  await typeInto('Weight', '32');
  await press('Save vehicle');
  await press('Allow location');
  await openTab('Vehicles');
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    /HGV.*2\.55 m.*13'9".*32 t/,
  );
});

test('a failed save is shown, and trying again keeps the vehicle', async () => {
  const services = memoryServices();
  await launchApp(services);
  await openTab('Vehicles');
  await press('Add vehicle');
  await enterHgv('18');
  services.storage.full = true;
  await press('Save vehicle');
  expect(await screen.findByText('Your last change is not saved')).toBeOnTheScreen();

  services.storage.full = false;
  await press('Try again');
  expect(Object.values(services.storage.records).join()).toContain('"weightT":18');
});

test('a damaged record is named at start-up', async () => {
  await launchApp(memoryServices({ records: { 'wideBerth/place/x': '{' } }));
  expect(await screen.findByText(/These are damaged: a place/)).toBeOnTheScreen();
});

test('the voice test says when there is no voice', async () => {
  const services = memoryServices();
  services.speech.broken = true;
  await launchApp(services);
  await openTab('Settings');
  await press(/Test the voice/);
  expect(await screen.findByText('The voice is not available')).toBeOnTheScreen();
});

test('a screen that crashes offers to start again', async () => {
  const services = memoryServices();
  const complaint = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const MapView = () => {
    if (broken) throw new Error('The map failed.');
    return null;
  };
  await launchApp({ ...services, map: { MapView } });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  broken = false;
  await press('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  complaint.mockRestore();
});
