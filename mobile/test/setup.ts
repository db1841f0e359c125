import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

// React Native's preset reports a font scale of 2, which would select the large-text layouts.
PixelRatio.getFontScale = () => 1;

// The query cache keeps replies for minutes, and its timers would hold Jest open as long.
const startTimer = setTimeout;
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = ((...args: Parameters<typeof setTimeout>) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
}) as typeof setTimeout;
afterAll(() => timers.forEach(clearTimeout));

configure({ asyncUtilTimeout: 15_000 });
