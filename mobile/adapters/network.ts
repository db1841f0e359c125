import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../src/services/network';
import { HealthPoller } from './backend/HealthPoller';
import type { HttpClient } from './backend/HttpCall';

/** NetInfo reports whether there is a connection, and `/health` whether it reaches the backend. */
export function createNetwork(client: HttpClient): NetworkService {
  // NetInfo's own probe is off: on Android, every event overwrites its result with the system's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch(onChange) {
      let wasOnline: boolean | undefined;
      const setOnline = (isOnline: boolean): void => {
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        onChange(isOnline);
      };
      const poller = new HealthPoller(client, setOnline);
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
          poller.stop();
          setOnline(false);
        } else {
          void poller.pollNow();
        }
      });
      return () => {
        unsubscribe();
        poller.stop();
      };
    },
    // A refresh calls every NetInfo listener, even when the state is unchanged.
    recheck: () => void NetInfo.refresh(),
  };
}
