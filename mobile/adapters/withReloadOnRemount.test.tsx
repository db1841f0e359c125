import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { withReloadOnRemount } from './withReloadOnRemount';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test('the app reloads on its second mount, and not on its first', () => {
  const App = withReloadOnRemount(() => null);
  render(<App />).unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  render(<App />);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
