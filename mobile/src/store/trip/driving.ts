import {
  advanceGuidance,
  type ClockTick,
  type Fix,
  joinPrompt,
  judgeRoute,
  type PlanNotice,
  type PromptKind,
  repeatPrompt,
  startGuidance,
  travelTimeS,
} from '@wide-berth/core';
import { t } from 'i18next';

import type { navigation } from '../../i18n/en-GB/navigation';
import { newId } from '../../utils/newId';
import type { AppThunk } from '../types';
import { guideFor, selectGuidanceView, selectIsGuiding } from './selectors';
import {
  guidanceAdvanced,
  type Course,
  type PlannedCourse,
  promptsRaised,
  type Proposal,
  routeTaken,
  type Session,
} from './slice';

export const announce = (
  kind: PromptKind,
  topic: keyof typeof navigation.spoken,
  values: { minutes?: number } = {},
): ReturnType<typeof promptsRaised> =>
  promptsRaised([
    { kind, topic, text: t(`navigation:spoken.${topic}`, { minutes: 0, ...values }) },
  ]);

export const guideBy =
  (input: Fix | ClockTick): AppThunk =>
  (dispatch, getState) => {
    const { trip, settings } = getState();
    if (!trip.course || !trip.guidance) return;
    const { state, prompts } = advanceGuidance(
      guideFor(trip.course),
      trip.guidance,
      input,
      settings,
    );
    if (state !== trip.guidance) dispatch(guidanceAdvanced(state));
    if (prompts.length > 0) dispatch(promptsRaised(prompts));
  };

/** A timed limit may have come into force since the route was planned, or since the app was closed. */
function judgeCourseNow(planned: PlannedCourse, drivenM: number): Course {
  const { route, vehicle } = planned;
  const drivenMs = (travelTimeS(route) * 1000 * drivenM) / (route.distanceM || 1);
  const departureMs = Date.now() - drivenMs;
  return { ...planned, departureMs, route: judgeRoute(route, vehicle, departureMs) };
}

const beginGuiding =
  (planned: PlannedCourse, session: Session): AppThunk =>
  (dispatch, getState) => {
    const course = judgeCourseNow(planned, session.atM);
    const { trip, location } = getState();
    const motion = selectIsGuiding(getState()) ? trip.guidance?.motion : undefined;
    const guidance = startGuidance(guideFor(course), {
      origin: { lat: course.plan.originLat, lon: course.plan.originLon },
      atM: session.atM,
      alertedCameras: session.alertedCameras,
      motion,
    });
    dispatch(routeTaken({ course, session, guidance }));
    // A parked phone may send no new fix for a good while.
    const fix = motion?.fix ?? location.fix;
    if (fix) dispatch(guideBy(fix));
  };

/** Starts a trip, or changes the route of the one under way. */
export const takeRoute =
  (course: PlannedCourse, notices: readonly PlanNotice[]): AppThunk =>
  (dispatch, getState) => {
    const { session, guidance } = getState().trip;
    const ongoing = course.plan.mode === 'enroute' && selectIsGuiding(getState()) ? session : null;
    dispatch(
      beginGuiding(course, {
        id: ongoing?.id ?? newId(),
        candidateId: course.route.id,
        state: 'navigating',
        lastLat: course.plan.originLat,
        lastLon: course.plan.originLon,
        startedAt: ongoing?.startedAt ?? new Date().toISOString(),
        atM: 0,
        earlierM: ongoing ? ongoing.earlierM + (guidance?.progress.atM ?? 0) : 0,
        alertedCameras: ongoing?.alertedCameras ?? [],
      }),
    );
    if (notices.some(({ code }) => code === 'uturn_needed'))
      dispatch(announce('warning', 'turnRound'));
  };

export const resumeTrip = (): AppThunk => (dispatch, getState) => {
  const { course, session } = getState().trip;
  if (course && session) dispatch(beginGuiding(course, { ...session, state: 'navigating' }));
};

export const acceptProposal =
  (proposal: Proposal): AppThunk =>
  (dispatch, getState) => {
    const { course, proposal: standing } = getState().trip;
    // The need may have passed while the driver was deciding.
    if (!course || standing?.reason !== proposal.reason) return;
    dispatch(
      takeRoute({ ...course, route: proposal.route, plan: proposal.plan }, proposal.notices),
    );
  };

export const repeatInstruction = (): AppThunk => (dispatch, getState) => {
  const { course } = getState().trip;
  const view = selectGuidanceView(getState());
  if (!course || !view) return;
  const prompt = repeatPrompt(view.step, view.toStepM);
  if (view.phase === 'joining') prompt.text = joinPrompt(guideFor(course)).text;
  if (view.phase === 'offRoute') prompt.text = t('navigation:spoken.offRoute');
  dispatch(promptsRaised([prompt]));
};
