import { includesAhead, type RoutesRequest } from '@wide-berth/core';

import { newId } from '../../utils/newId';
import type { AppThunk } from '../types';
import { guideFor } from './selectors';
import type { Course } from './slice';

type EnrouteRequest = RoutesRequest & Pick<Course, 'destinationLabel'>;

/** The trip's plan as it stands: from here, facing this way, without the roads already passed. */
export const createEnrouteRequest = (): AppThunk<EnrouteRequest | null> => (_, getState) => {
  const { course, guidance } = getState().trip;
  const here = guidance?.motion.fix;
  if (!course || !here) return null;
  const { plan, vehicle, destinationLabel } = course;
  const { headingDeg } = guidance.motion;
  return {
    vehicle,
    destinationLabel,
    plan: {
      ...plan,
      id: newId(),
      createdAt: new Date().toISOString(),
      mode: 'enroute',
      originLat: here.lat,
      originLon: here.lon,
      headingDeg: headingDeg === null ? undefined : Math.round(headingDeg) % 360,
      includeWayIds: includesAhead(guideFor(course), guidance.progress.atM, plan.includeWayIds),
    },
  };
};
