import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { getAvailableVoicesAsync, stop } from 'expo-speech';
import { Platform } from 'react-native';

import silenceClip from '../../assets/audio/silence.wav';
import type { SpeechService } from '../../src/services/speech';
import { LANGUAGE, say } from './say';

interface AndroidOutput {
  voice: string | undefined;
  silence: AudioPlayer;
}

async function prepareOutput(): Promise<AndroidOutput | null> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  if (Platform.OS !== 'android') return null;

  // expo-speech does not parse the region of "en-GB" on Android, so the voice is picked by name.
  // Voices that need the network would fall silent where there is no signal.
  const voice = (await getAvailableVoicesAsync()).find(
    ({ language, identifier }) => language === LANGUAGE && !identifier.includes('network'),
  );
  // Android ducks music only for an app that holds audio focus, which only a player asks for.
  const silence = createAudioPlayer(silenceClip);
  silence.loop = true;
  return { voice: voice?.identifier, silence };
}

let output: AndroidOutput | null | undefined;
let latestRequest = 0;

export const phoneSpeech: SpeechService = {
  async speak(text) {
    const request = ++latestRequest;
    if (output === undefined) output = await prepareOutput();
    try {
      await setIsAudioActiveAsync(true);
      output?.silence.play();
      if (request === latestRequest) await say(text, output?.voice);
    } finally {
      // Pauses the silence and brings the music back up.
      await setIsAudioActiveAsync(false);
    }
  },

  stop() {
    latestRequest++;
    return stop();
  },
};
