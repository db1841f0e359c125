import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { type Guide, guidanceView, type GuidanceView, prepareGuide } from '@wide-berth/core';

import type { AppState } from '../types';
import type { Course } from './slice';

export const guideFor = lruMemoize(({ route, vehicle, plan }: Course): Guide =>
  prepareGuide(route, vehicle, Date.parse(plan.createdAt)),
);

export const selectIsGuiding = ({ trip: { session } }: AppState): boolean =>
  session !== null && session.state !== 'idle' && session.state !== 'ended';

/** A trip that was cut short when the app last closed. */
export const selectInterruptedCourse = ({ trip: { course, session } }: AppState): Course | null =>
  session?.state === 'idle' ? course : null;

export const selectGuidanceView = createSelector(
  [
    ({ trip }: AppState) => trip.course,
    ({ trip }: AppState) => trip.guidance,
    ({ trip }: AppState) => trip.traffic,
  ],
  (course, guidance, traffic): GuidanceView | null => {
    if (!course || !guidance) return null;
    const view = guidanceView(guideFor(course), guidance);
    return { ...view, leftS: view.leftS * (traffic?.factor ?? 1) };
  },
);

export const selectHasLiveTraffic = ({ trip: { traffic, course } }: AppState): boolean =>
  traffic?.live ?? course?.route.trafficDurationS != null;
