import { stop } from 'expo-speech';

import type { SpeechService } from '../../src/services/speech';
import { say } from './say';

export const browserSpeech: SpeechService = { speak: say, stop };
