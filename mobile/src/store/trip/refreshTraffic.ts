import {
  betterRoute,
  isRestOfRoute,
  judgeRoute,
  judgeRoutes,
  MAX_INCLUDED_ROADS,
  partingPointM,
  type PlannedRoute,
  plannedTimeLeftS,
  roadsPinningRoute,
  type RoutesResponse,
  travelTimeS,
  wholeMinutes,
} from '@wide-berth/core';

import type { AppThunk } from '../types';
import { announce, enrouteRequest } from './driving';
import { guideFor } from './selectors';
import { planRequested, type Proposal, trafficRefreshed } from './slice';

/** Times the rest of the route in today's traffic, and may offer a quicker one. It never switches. */
export const refreshTraffic =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const { course, guidance } = getState().trip;
    const request = dispatch(enrouteRequest());
    if (!course || !guidance || !request) return;
    const { plan, vehicle } = request;
    const guide = guideFor(course);
    const { atM } = guidance.progress;

    const ask = (includeWayIds: string[]): Promise<RoutesResponse | null> =>
      backend.routes({ plan: { ...plan, includeWayIds }, vehicle }).catch(() => null);
    const restIn = (reply: RoutesResponse | null): PlannedRoute | undefined =>
      reply?.candidates.find((route) => isRestOfRoute(guide, atM, route));
    const isWanted = (): boolean => getState().trip.awaitedPlanId === plan.id;

    dispatch(planRequested(plan.id));
    const reply = await ask(plan.includeWayIds);
    if (!reply?.candidates.length || !isWanted()) return;
    // A jam can push the driver's own route out of the best three, so it is then asked for by name.
    const pins = [...plan.includeWayIds, ...roadsPinningRoute(guide, atM, reply.candidates[0])];
    const rest =
      restIn(reply) ?? restIn(await ask([...new Set(pins)].slice(0, MAX_INCLUDED_ROADS)));
    if (!rest || !isWanted()) return;

    const live = rest.trafficDurationS !== null;
    const ranked = live ? judgeRoutes(reply.candidates, vehicle, Date.now(), plan.avoidNarrow) : [];
    const route = betterRoute(judgeRoute(rest, vehicle, Date.now()), ranked);
    const plannedS = plannedTimeLeftS(guide, atM);
    const { offeredAtM, proposal: standing } = getState().trip;
    let proposal: Proposal | null = null;
    // A driver who chose a slower route, or has said no to this one, is not asked again.
    if (route && travelTimeS(rest) > plannedS + 60) {
      const savingS = travelTimeS(rest) - travelTimeS(route);
      const untilM = partingPointM(guide, atM, route);
      const isNews = untilM !== offeredAtM;
      if (isNews || standing) {
        proposal = { reason: 'faster', route, plan, notices: reply.notices, savingS, untilM };
      }
      if (isNews) dispatch(announce('status', 'faster', { minutes: wholeMinutes(savingS) }));
    }
    const factor = travelTimeS(rest) / Math.max(1, plannedS);
    dispatch(trafficRefreshed({ traffic: { factor, live }, proposal }));
  };
