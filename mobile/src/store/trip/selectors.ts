import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  getFreeFlowTimeLeftS,
  type Guide,
  guidanceView,
  type GuidanceView,
  prepareGuide,
} from '@wide-berth/core';

import type { AppState } from '../types';
import type { Course } from './slice';

export const guideFor = lruMemoize(({ route, vehicle, departureMs }: Course): Guide =>
  prepareGuide(route, vehicle, departureMs),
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
    const guide = guideFor(course);
    const view = guidanceView(guide, guidance);
    const leftS = traffic?.live
      ? view.leftS * traffic.factor
      : getFreeFlowTimeLeftS(guide, view.atM);
    return { ...view, leftS };
  },
);

export const selectHasLiveTraffic = ({ trip }: AppState): boolean => trip.traffic?.live ?? false;

export const selectClosureM = ({ trip }: AppState): number | null => trip.traffic?.closureM ?? null;
