import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../src/services/network';
import { TIMEOUT_MS } from './backend/HttpCall';

export function createNetwork(backendUrl: string): NetworkService {
  // The default probe asks Google. Ours asks the only host that matters to the app.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${backendUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: TIMEOUT_MS,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 60_000,
  });
  return {
    watch: (onChange) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) onChange(false);
        else if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
      }),
    recheck: () => void NetInfo.refresh(),
  };
}
