import { speak } from 'expo-speech';

export const LANGUAGE = 'en-GB';

export const say = (text: string, voice?: string): Promise<void> =>
  new Promise((resolve, reject) =>
    speak(text, {
      language: LANGUAGE,
      voice,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    }),
  );
