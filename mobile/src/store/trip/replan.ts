import { isNewlyBlocked, judgeRoutes } from '@wide-berth/core';
import { t } from 'i18next';

import { failureOf, isConnectionFailure } from '../../services/backend';
import { showToast } from '../../services/toasts';
import type { AppThunk } from '../types';
import { createEnrouteRequest } from './createEnrouteRequest';
import { announce, takeRoute } from './driving';
import { planRequested, replanFellShort } from './slice';

/** One try at a new route for a vehicle that has left its own. Each outcome is spoken only once. */
export const replan =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const request = dispatch(createEnrouteRequest());
    if (!request) return;
    const { plan, vehicle } = request;
    dispatch(planRequested(plan.id));
    const reply = await backend.routes({ plan, vehicle }).catch(failureOf);

    const { awaitedPlanId, course, proposal, replan: earlier } = getState().trip;
    if (awaitedPlanId !== plan.id || !course) return;
    if (typeof reply === 'string' || reply.candidates.length === 0) {
      const failure = typeof reply === 'string' ? reply : 'no_route';
      dispatch(replanFellShort(failure));
      if (earlier.attempts === 0) {
        dispatch(announce('warning', isConnectionFailure(failure) ? 'noConnection' : 'noRoute'));
      }
      return;
    }

    const { candidates, notices } = reply;
    const ranked = judgeRoutes(candidates, vehicle, Date.parse(plan.createdAt), plan.avoidNarrow);
    const route = ranked.find((next) => !isNewlyBlocked(course.route, next, vehicle));
    if (!route) {
      dispatch(replanFellShort({ reason: 'blocked', route: ranked[0], plan, notices }));
      if (!proposal) dispatch(announce('danger', 'blocked'));
      return;
    }
    dispatch(announce('turn', 'rerouted'));
    dispatch(takeRoute({ ...course, route, plan }, notices));
    if (notices.some(({ code }) => code === 'include_dropped')) {
      showToast('info', t('navigation:includeDropped'));
    }
  };
