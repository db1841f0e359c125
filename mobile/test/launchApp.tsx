import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '../src/createApp';
import type { Services } from '../src/services';

const FRAME_MS = 16;

// A real timer or animation frame could update the screen between two `act` calls.
beforeEach(() => jest.useFakeTimers());

/** Lets queued promises and the next animation frame, and what they render, finish. */
const settle = () => act(() => jest.advanceTimersByTimeAsync(FRAME_MS));

/** Starts the whole app. Launching again on the same services, after `screen.unmount`, is a restart. */
export async function launchApp(services: Services) {
  const App = createApp(services);
  render(<App />);
  await settle();
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function openTab(name: string) {
  fireEvent.press(
    await screen.findByRole(/^(tab|button)$/, { name: new RegExp(`^${name}(, tab|$)`) }),
  );
  await settle();
}
