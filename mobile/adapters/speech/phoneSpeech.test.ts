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
  ],
}));

beforeEach(() => jest.clearAllMocks());

test('the voice is British, and on Android one that needs no signal', async () => {
  await phoneSpeech.speak('Turn left.');
  const voice = Platform.OS === 'android' ? 'en-gb-x-rjs-local' : undefined;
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
