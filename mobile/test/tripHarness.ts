import {
  judgeRoute,
  type PlannedRoute,
  type RoutePlan,
  type RoutesRequest,
} from '@wide-berth/core';

import { exactFix, type Pose } from '../../dev/support/driving';
import { CARAVAN } from '../../dev/support/sampleVehicles';
import { startI18n } from '../src/i18n';
import { createAppStore } from '../src/store';
import { restoreAndKeep } from '../src/store/storage/restoreAndKeep';
import { takeRoute } from '../src/store/trip/driving';
import { memoryServices } from './memoryServices';
import type { DeviceData } from './storedRecords';

/** The app's store with no screens, under Jest's fake timers. */
export async function openPhone(data: DeviceData = {}) {
  startI18n();
  const services = memoryServices(data);
  const store = createAppStore(services);
  await restoreAndKeep(store, services.storage);
  const trip = () => store.getState().trip;
  const states: unknown[] = [];
  store.subscribe(() => {
    if (states.at(-1) !== trip().session?.state) states.push(trip().session?.state);
  });
  const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

  return {
    ...services,
    store,
    trip,
    /** Each state that the trip has been in, in order. */
    states,
    wait,
    plans: () => services.backend.calls.map(({ args }) => (args[0] as RoutesRequest).plan),

    answerWith(...candidates: PlannedRoute[]) {
      services.backend.records.routes = { candidates, notices: [] };
    },

    async start(route: PlannedRoute, choices: Partial<RoutePlan> = {}) {
      const [[originLon, originLat], [destLon, destLat]] = [
        route.geometry[0],
        route.geometry.at(-1)!,
      ];
      const plan: RoutePlan = {
        ...{ id: 'plan', originLat, originLon, destLat, destLon, vehicleId: CARAVAN.id },
        ...{ includeWayIds: [], excludeWayIds: [], avoidNarrow: true, mode: 'pretrip' },
        createdAt: new Date().toISOString(),
        ...choices,
      };
      const judged = judgeRoute(route, CARAVAN, Date.now());
      store.dispatch(
        takeRoute({ route: judged, plan, vehicle: CARAVAN, destinationLabel: 'Wing Hall' }, []),
      );
      await wait(0);
    },

    async drive(poses: Iterable<Pose>) {
      for (const pose of poses) {
        services.location.moveTo(exactFix(pose, Date.now()));
        await wait(1);
      }
    },
  };
}
