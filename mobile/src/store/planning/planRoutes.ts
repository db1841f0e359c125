import { judgeRoutes, type PickedRoad, type RoutePlan, type RoutesRequest } from '@wide-berth/core';
import { t } from 'i18next';

import { failureOf } from '../../services/backend';
import { newId } from '../../utils/newId';
import { journeyReplaced } from '../slices/journey';
import { selectFix } from '../slices/location';
import { routesFailed, routesOffered, routesRequested } from '../slices/routeOffer';
import { selectActiveVehicle } from '../slices/vehicles';
import { createEnrouteRequest } from '../trip/createEnrouteRequest';
import type { AppThunk } from '../types';
import {
  selectAvoidNarrow,
  selectChoicesKey,
  selectRoadChoices,
  selectVehicleSize,
} from './selectors';

export type PlanMode = RoutePlan['mode'];

/** Null until there is a vehicle, a start and a destination. */
const routesRequest =
  (mode: PlanMode): AppThunk<RoutesRequest | null> =>
  (dispatch, getState) => {
    const state = getState();
    const vehicle = selectVehicleSize(state);
    const vehicleId = selectActiveVehicle(state)?.id;
    if (!vehicle || !vehicleId) return null;
    const choices = {
      ...selectRoadChoices(state),
      avoidNarrow: selectAvoidNarrow(state),
      vehicleId,
    };
    if (mode === 'enroute') {
      const trip = dispatch(createEnrouteRequest());
      return trip && { plan: { ...trip.plan, ...choices }, vehicle };
    }
    const origin = state.journey.start ?? selectFix(state);
    const { destination } = state.journey;
    if (!origin || !destination) return null;
    const plan: RoutePlan = {
      ...choices,
      id: newId(),
      originLat: origin.lat,
      originLon: origin.lon,
      destLat: destination.lat,
      destLon: destination.lon,
      createdAt: new Date().toISOString(),
      mode,
    };
    return { plan, vehicle };
  };

/** Asks the backend for routes, and judges them on the device. */
export const planRoutes =
  (mode: PlanMode, signal?: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const request = dispatch(routesRequest(mode));
    if (!request) return;
    const { plan, vehicle } = request;
    const choicesKey = selectChoicesKey(getState());
    dispatch(routesRequested(plan.id));
    try {
      const { candidates: routes, notices } = await backend.routes(request, signal);
      const candidates = judgeRoutes(routes, vehicle, Date.parse(plan.createdAt), plan.avoidNarrow);
      dispatch(
        candidates.length > 0
          ? routesOffered({ ...request, choicesKey, candidates, notices })
          : routesFailed({ planId: plan.id, failure: 'no_route' }),
      );
    } catch (error) {
      if (!signal?.aborted) dispatch(routesFailed({ planId: plan.id, failure: failureOf(error) }));
    }
  };

/** Makes the trip under way the journey being planned, without the roads that it has passed. */
export const reopenTrip = (): AppThunk => (dispatch, getState) => {
  const trip = dispatch(createEnrouteRequest());
  if (!trip) return;
  const { plan, destinationLabel: label } = trip;
  const { journey, avoidedRoads } = getState();
  // A trip that has outlived a restart knows its roads only by id.
  const roadWithId = (osmWayId: string): PickedRoad =>
    [...journey.included, ...journey.excluded].find((road) => road.osmWayId === osmWayId) ?? {
      osmWayId,
      label: t('routes:chosen.earlier'),
      geometry: [],
    };
  dispatch(
    journeyReplaced({
      start: null,
      destination: { label, address: '', lat: plan.destLat, lon: plan.destLon },
      included: plan.includeWayIds.map(roadWithId),
      excluded: plan.excludeWayIds
        .filter((wayId) => !avoidedRoads.some(({ osmWayId }) => osmWayId === wayId))
        .map(roadWithId),
      avoidNarrow: plan.avoidNarrow,
      avoid: plan.avoid ?? [],
    }),
  );
};
