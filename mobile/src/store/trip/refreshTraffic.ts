import {
  betterRoute,
  findClosureM,
  findDiversion,
  judgeRoute,
  judgeRoutes,
  partingPointM,
  plannedTimeLeftS,
  type RouteCandidate,
  type RoutePlan,
  travelTimeS,
  wholeMinutes,
} from '@wide-berth/core';

import type { AppThunk } from '../types';
import { createEnrouteRequest } from './createEnrouteRequest';
import { announce } from './driving';
import { fetchRouteTraffic, type RouteTraffic } from './fetchRouteTraffic';
import { guideFor } from './selectors';
import { type Course, planRequested, type TrafficProposal, trafficRefreshed } from './slice';

/** A driver who chose a slower route is offered another only once traffic has added this much. */
const MIN_NEW_DELAY_S = 60;

function findProposal(
  course: Course,
  plan: RoutePlan,
  atM: number,
  { rest, closedWayIds, alternatives: { candidates, notices } }: RouteTraffic,
): TrafficProposal | null {
  const { vehicle } = course;
  const guide = guideFor(course);
  const rankCandidates = (): RouteCandidate[] =>
    judgeRoutes(candidates, vehicle, Date.now(), plan.avoidNarrow);

  if (findClosureM(guide, atM, closedWayIds) !== null) {
    const route = findDiversion(course.route, rankCandidates(), closedWayIds, vehicle);
    if (!route) return null;
    return { reason: 'closure', route, plan, notices, untilM: partingPointM(guide, atM, route) };
  }

  if (!rest?.trafficDurationS) return null;
  if (rest.trafficDurationS - plannedTimeLeftS(guide, atM) <= MIN_NEW_DELAY_S) return null;
  const route = betterRoute(judgeRoute(rest, vehicle, Date.now()), rankCandidates());
  if (!route) return null;
  const savingS = rest.trafficDurationS - travelTimeS(route);
  const untilM = partingPointM(guide, atM, route);
  return { reason: 'faster', route, plan, notices, savingS, untilM };
}

/** Updates the time left from current traffic, and may offer another route. It never switches. */
export const refreshTraffic =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const { course, guidance } = getState().trip;
    const request = dispatch(createEnrouteRequest());
    if (!course || !guidance || !request) return;
    const guide = guideFor(course);
    const { atM } = guidance.progress;

    dispatch(planRequested(request.plan.id));
    const result = await fetchRouteTraffic(backend, request, guide, atM).catch(() => null);
    const previous = getState().trip;
    if (!result || !previous.traffic || previous.awaitedPlanId !== request.plan.id) return;

    const closureM = findClosureM(guide, atM, result.closedWayIds);
    const proposal = findProposal(course, request.plan, atM, result);
    const isNewClosure = closureM !== null && closureM !== previous.traffic.closureM;
    const isNewProposal = proposal !== null && proposal.untilM !== previous.offeredAtM;
    const wasDeclined = !isNewClosure && !isNewProposal && previous.proposal === null;

    if (isNewClosure) {
      dispatch(announce('warning', proposal ? 'closureWithDiversion' : 'closure'));
    } else if (isNewProposal && proposal.reason === 'faster') {
      dispatch(announce('status', 'faster', { minutes: wholeMinutes(proposal.savingS) }));
    }
    const times = result.rest && {
      live: result.rest.trafficDurationS !== null,
      factor: travelTimeS(result.rest) / Math.max(1, plannedTimeLeftS(guide, atM)),
      updatedAtMs: Date.now(),
    };
    const traffic = { ...previous.traffic, ...times, closureM };
    dispatch(trafficRefreshed({ traffic, proposal: wasDeclined ? null : proposal }));
  };
