import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';

import type { Services } from '../src/services';
import { createHttpBackend } from './backend/httpBackend';
import { createNetwork } from './network';
import { screenWake } from './wake/screenWake';

/** The adapters that are the same on a phone and in a browser. */
export function commonAdapters(
  backendUrl: string,
): Pick<Services, 'backend' | 'network' | 'storage' | 'wake'> {
  const network = createNetwork({ backendUrl, fetch });
  return {
    backend: createHttpBackend({ backendUrl, fetch, onUnreachable: network.recheck }),
    network,
    storage: AsyncStorage,
    wake: screenWake,
  };
}
