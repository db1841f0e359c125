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

/** Google's engine also lists voices that are not installed. This one is its default for en-GB. */
const DEFAULT_GOOGLE_VOICE = `${LANGUAGE}-language`;

interface AndroidOutput {
  voice: string | undefined;
  silence: AudioPlayer;
}

/** expo-speech does not parse the region of "en-GB" on Android, so the voice is selected by name. */
async function findOfflineVoice(): Promise<string | undefined> {
  // Some engines throw when asked for their voices, and can still speak.
  const voices = await getAvailableVoicesAsync().catch(() => []);
  const identifiers = voices
    .filter(({ language, identifier }) => language === LANGUAGE && !identifier.includes('network'))
    .map(({ identifier }) => identifier);
  return identifiers.includes(DEFAULT_GOOGLE_VOICE) ? DEFAULT_GOOGLE_VOICE : identifiers[0];
}

async function prepareOutput(): Promise<AndroidOutput | null> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  if (Platform.OS !== 'android') return null;

  // Android ducks music only for an app that holds audio focus, which only a player asks for.
  const silence = createAudioPlayer(silenceClip);
  silence.loop = true;
  return { voice: await findOfflineVoice(), silence };
}

let output: AndroidOutput | null | undefined;
let latestUtterance = { cancelled: false };

export const phoneSpeech: SpeechService = {
  async speak(text) {
    const utterance = { cancelled: false };
    latestUtterance = utterance;
    if (output === undefined) output = await prepareOutput();
    try {
      await setIsAudioActiveAsync(true);
      output?.silence.play();
      if (!utterance.cancelled) await say(text, output?.voice);
    } finally {
      // Deactivating pauses the silence and ends ducking. It would cut off a later utterance.
      if (utterance === latestUtterance) await setIsAudioActiveAsync(false);
    }
  },

  async stop() {
    const utterance = latestUtterance;
    utterance.cancelled = true;
    await stop();
    // An engine that a phone call has interrupted may send no event, so `speak` never settles.
    if (utterance === latestUtterance) await setIsAudioActiveAsync(false);
  },
};
