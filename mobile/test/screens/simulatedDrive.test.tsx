import { act, render, screen } from '@testing-library/react-native';

import { drawnRoute } from '../../../core/test/drawnRoute';
import { createSimulatedDrive } from '../../../dev/app/drive';
import { createApp } from '../../src/createApp';
import { press } from '../launchApp';
import { memoryServices } from '../memoryServices';
import { HERE, HOME } from '../planning';

async function wait(seconds: number) {
  for (let i = 0; i < seconds; i++) await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('the dev panel drives the route, strays from it, rejoins it and arrives', async () => {
  const route = drawnRoute([{ to: [0, 1000] }, { to: [500, 1000] }]);
  const services = memoryServices(
    { places: [HOME] },
    { routes: { candidates: [route], notices: [] } },
  );
  const { location, Panel } = createSimulatedDrive(HERE);
  const App = createApp({ ...services, location }, Panel);
  render(<App />);
  for (const button of ['Home', 'Start', 'Drive', 'Speed ×1']) await press(button);
  await wait(5);

  services.backend.fail('routes', 'offline');
  await press('Stray');
  await wait(5);
  expect(screen.getByText('Off route')).toBeOnTheScreen();

  await press('Rejoin');
  await wait(45);
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});
