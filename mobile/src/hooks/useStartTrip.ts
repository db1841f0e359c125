import { CommonActions, useNavigation } from '@react-navigation/native';
import type { PlanNotice, RouteCandidate } from '@wide-berth/core';
import { useCallback, useRef } from 'react';

import { useStoreDispatch } from '../store/hooks';
import { takeRoute } from '../store/trip/driving';
import type { PlannedCourse } from '../store/trip/slice';
import { useLocationPermission } from './useLocation';

export interface TripChoice extends Omit<PlannedCourse, 'route'> {
  candidate: RouteCandidate;
  notices: readonly PlanNotice[];
}

/** Starts guiding along a candidate, or moves the trip under way onto it, and shows Navigation. */
export function useStartTrip(): (choice: TripChoice) => Promise<void> {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { requireForGuidance } = useLocationPermission();
  const isAsking = useRef(false);

  return useCallback(
    async ({ candidate: route, notices, plan, vehicle, destinationLabel }) => {
      if (isAsking.current) return;
      isAsking.current = true;
      const allowed = await requireForGuidance().finally(() => (isAsking.current = false));
      if (!allowed) return;
      dispatch(takeRoute({ route, plan, vehicle, destinationLabel }, notices));
      // The planning screens go, and a Navigation screen that is already there keeps its map.
      navigation.dispatch((state) => {
        const existing = state.routes.find(({ name }) => name === 'Navigation');
        const routes = [state.routes[0], existing ?? { key: plan.id, name: 'Navigation' }];
        return CommonActions.reset({ ...state, index: 1, routes });
      });
    },
    [dispatch, navigation, requireForGuidance],
  );
}
