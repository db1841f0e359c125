import type { Services } from '../src/services';
import { commonAdapters } from './commonAdapters';
import { phoneFiles } from './files/phoneFiles';
import { phoneLocation } from './location/phoneLocation';
import { createPhoneMap } from './map/phone';
import { phoneSpeech } from './speech/phoneSpeech';

export const phoneServices = (backendUrl: string): Services => ({
  ...commonAdapters(backendUrl),
  files: phoneFiles,
  location: phoneLocation,
  map: createPhoneMap({ backendUrl, files: phoneFiles }),
  speech: phoneSpeech,
});
