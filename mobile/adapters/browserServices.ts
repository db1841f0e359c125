import type { Services } from '../src/services';
import { commonAdapters } from './commonAdapters';
import { browserFiles } from './files/browserFiles';
import { browserLocation } from './location/browserLocation';
import { createBrowserMap } from './map/browser';
import { browserSpeech } from './speech/browserSpeech';

export const browserServices = (backendUrl: string): Services => ({
  ...commonAdapters(backendUrl),
  files: browserFiles,
  location: browserLocation,
  map: createBrowserMap({ backendUrl, files: browserFiles }),
  speech: browserSpeech,
});
