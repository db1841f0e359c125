import { setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { phoneSpeech } from './phoneSpeech';

jest.mock('../../assets/audio/silence.wav', () => 1);
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ play() {} }),
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn((_, { onDone }) => onDone()),
  stop: async () => {},
  getAvailableVoicesAsync: async () => [
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    { identifier: 'en-gb-x-rjs-network', language: 'en-GB' },
    { identifier: 'en-gb-x-rjs-local', language: 'en-GB' },
    { identifier: 'en-GB-language', language: 'en-GB' },
  ],
}));

beforeEach(() => jest.clearAllMocks());

test('the voice is British, and on Android the engine’s offline default', async () => {
  await phoneSpeech.speak('Turn left.');
  const voice = Platform.OS === 'android' ? 'en-GB-language' : undefined;
  expect(speak).toHaveBeenCalledWith(
    'Turn left.',
    expect.objectContaining({ language: 'en-GB', voice }),
  );
});

test('music comes back up even when speech fails', async () => {
  jest.mocked(speak).mockImplementationOnce((_, { onError }) => onError(new Error('No voice')));
  await expect(phoneSpeech.speak('Turn left.')).rejects.toThrow('No voice');
  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [false]]);
});

test('a prompt that is stopped while the audio session opens is never begun', async () => {
  await Promise.all([phoneSpeech.speak('Ford ahead.'), phoneSpeech.stop()]);
  expect(speak).not.toHaveBeenCalled();
});

/** Starts an utterance for which the engine sends no event, and returns its callbacks. */
const startPendingUtterance = () =>
  new Promise((resolve) => {
    jest.mocked(speak).mockImplementationOnce((_, callbacks) => resolve(callbacks));
    void phoneSpeech.speak('Turn left.');
  });

test('stop ends ducking even if the engine sends no event', async () => {
  await startPendingUtterance();
  await phoneSpeech.stop();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('a late event for one utterance leaves the audio session active for the next', async () => {
  const { onStopped } = await startPendingUtterance();
  await startPendingUtterance();
  onStopped();
  await new Promise(setImmediate);
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});
