import { createSelector } from '@reduxjs/toolkit';
import {
  briefRoute,
  standingsOf,
  type RouteBriefing,
  type RouteCandidate,
  type Standing,
} from '@wide-berth/core';

import { selectCurrentOffer, selectRankedCandidates } from '../../store/planning/selectors';
import type { RouteOffer } from '../../store/slices/routeOffer';
import type { AppState } from '../../store/types';

/** A candidate with all that Route Options says of it. */
export interface BriefedRoute extends RouteBriefing, Standing {
  route: RouteCandidate;
  offer: RouteOffer;
}

const selectBriefedRoutes = createSelector([selectCurrentOffer], (offer): BriefedRoute[] => {
  if (!offer) return [];
  const standings = standingsOf(offer.candidates);
  return offer.candidates.map((route, index) => ({
    ...briefRoute(route, offer.vehicle, Date.parse(offer.plan.createdAt)),
    ...standings[index],
    route,
    offer,
  }));
});

/** The same objects in either order, so a re-sort redraws no card. */
export const selectRankedRoutes = createSelector(
  [selectBriefedRoutes, selectRankedCandidates],
  (briefed, ranked) => ranked.flatMap(({ id }) => briefed.filter(({ route }) => route.id === id)),
);

export function selectChosenRoute(state: AppState): BriefedRoute | undefined {
  const ranked = selectRankedRoutes(state);
  return ranked.find(({ route }) => route.id === state.routeOffer.selectedId) ?? ranked[0];
}
