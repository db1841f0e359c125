import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PlanNotice, RouteCandidate, RoutesRequest } from '@wide-berth/core';

import type { BackendFailure } from '../../services/backend';
import { tripEnded } from '../trip/slice';
import { avoidNarrowSwitched, journeyCleared, journeyReplaced } from './journey';

/** The judged answer to one request. */
export interface RouteOffer extends RoutesRequest {
  /** The choices that it answers. It is shown only while they stand. */
  choicesKey: string;
  candidates: RouteCandidate[];
  notices: PlanNotice[];
}

interface RouteOfferState {
  awaitedPlanId: string | null;
  failure: BackendFailure | null;
  offer: RouteOffer | null;
  /** Null leaves the first-ranked candidate selected. */
  selectedId: string | null;
}

const initialState: RouteOfferState = {
  awaitedPlanId: null,
  failure: null,
  offer: null,
  selectedId: null,
};

export const routeOfferSlice = createSlice({
  name: 'routeOffer',
  initialState,
  reducers: {
    routesRequested: (_, { payload }: PayloadAction<string>) => ({
      ...initialState,
      awaitedPlanId: payload,
    }),
    // Frozen first, so that the store does not walk every point of every route to freeze it.
    routesOffered: (state, { payload }: PayloadAction<RouteOffer>) =>
      payload.plan.id === state.awaitedPlanId
        ? { ...initialState, offer: Object.freeze(payload) }
        : state,
    routesFailed: (
      state,
      { payload }: PayloadAction<{ planId: string; failure: BackendFailure }>,
    ) =>
      payload.planId === state.awaitedPlanId
        ? { ...initialState, failure: payload.failure }
        : state,
    offerWithdrawn: () => initialState,
    candidateSelected(state, { payload }: PayloadAction<string>) {
      state.selectedId = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(avoidNarrowSwitched, (state) => {
        state.selectedId = null;
      })
      .addMatcher(isAnyOf(journeyCleared, journeyReplaced, tripEnded), () => initialState);
  },
});

export const { candidateSelected, offerWithdrawn, routesFailed, routesOffered, routesRequested } =
  routeOfferSlice.actions;
