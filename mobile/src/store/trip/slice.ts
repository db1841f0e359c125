import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  GuidancePhase,
  GuidanceState,
  PlanNotice,
  Prompt,
  RouteCandidate,
  RoutePlan,
  TripSession,
  TripState,
  Vehicle,
} from '@wide-berth/core';

import type { BackendFailure } from '../../services/backend';

/** The session is saved whenever it changes, so it follows the vehicle only this closely. */
const CHECKPOINT_M = 500;

/** What is to be driven. It is stored whole. */
export interface PlannedCourse {
  route: RouteCandidate;
  plan: RoutePlan;
  vehicle: Vehicle;
  destinationLabel: string;
}

/** What is being driven. It changes only with the route. */
export interface Course extends PlannedCourse {
  /** The start of the period in which the route's timed limits were judged. */
  departureMs: number;
}

export interface Session extends TripSession {
  atM: number;
  /** Along routes since replaced. */
  earlierM: number;
  alertedCameras: string[];
}

interface ProposedRoute {
  route: RouteCandidate;
  plan: RoutePlan;
  notices: PlanNotice[];
}

export type TrafficProposal = ProposedRoute & {
  /** The offset at which the proposed route leaves the active one. */
  untilM: number;
} & ({ reason: 'faster'; savingS: number } | { reason: 'closure' });

/** A route that the driver is asked about, and that is never adopted unasked. */
export type Proposal = TrafficProposal | (ProposedRoute & { reason: 'blocked' });

export interface Traffic {
  /** False if there is no traffic data for the route, or it has expired. */
  live: boolean;
  /** The current time left divided by the planned time left. */
  factor: number;
  /** The offset of the next road that is reported closed. */
  closureM: number | null;
  updatedAtMs: number;
}

interface TripSlice {
  course: Course | null;
  /** `idle` is a trip found on the device at start-up; `ended` is one that has arrived. */
  session: Session | null;
  guidance: GuidanceState | null;
  /** The only plan whose reply is still wanted. */
  awaitedPlanId: string | null;
  replan: { attempts: number; failure: BackendFailure | null };
  proposal: Proposal | null;
  /** Where the last route that was offered turns off. */
  offeredAtM: number | null;
  traffic: Traffic | null;
}

const NOTHING_PENDING = {
  awaitedPlanId: null,
  replan: { attempts: 0, failure: null },
  proposal: null,
};

const initialState: TripSlice = {
  ...NOTHING_PENDING,
  course: null,
  session: null,
  guidance: null,
  offeredAtM: null,
  traffic: null,
};

const STATE_IN_PHASE: Record<GuidancePhase, TripState> = {
  joining: 'navigating',
  following: 'navigating',
  offRoute: 'offRoute',
  arrived: 'ended',
};

const getPlannedTraffic = ({ route, plan }: Course): Traffic => ({
  live: route.trafficDurationS !== null,
  factor: 1,
  closureM: null,
  updatedAtMs: Date.parse(plan.createdAt),
});

function followGuidance(state: TripSlice, session: Session, guidance: GuidanceState): void {
  const { progress, motion, said } = guidance;
  const next = STATE_IN_PHASE[progress.phase];
  if (next !== (session.state === 'rerouting' ? 'offRoute' : session.state)) {
    Object.assign(state, NOTHING_PENDING);
    session.state = next;
  }
  if (state.proposal && 'untilM' in state.proposal && progress.atM > state.proposal.untilM) {
    state.proposal = null;
  }

  const alerted = said.cameras.length > session.alertedCameras.length;
  if (motion.fix && (alerted || Math.abs(progress.atM - session.atM) >= CHECKPOINT_M)) {
    session.atM = progress.atM;
    session.alertedCameras = said.cameras;
    session.lastLat = motion.fix.lat;
    session.lastLon = motion.fix.lon;
  }
}

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    courseRestored(state, { payload }: PayloadAction<PlannedCourse>) {
      state.course = { ...payload, departureMs: Date.parse(payload.plan.createdAt) };
    },
    sessionRestored(state, { payload }: PayloadAction<Session>) {
      state.session = { ...payload, state: 'idle' };
    },
    routeTaken: (
      _,
      { payload }: PayloadAction<{ course: Course; session: Session; guidance: GuidanceState }>,
    ) => ({ ...initialState, ...payload, traffic: getPlannedTraffic(payload.course) }),
    guidanceAdvanced(state, { payload }: PayloadAction<GuidanceState>) {
      state.guidance = payload;
      if (state.session) followGuidance(state, state.session, payload);
    },
    planRequested(state, { payload }: PayloadAction<string>) {
      state.awaitedPlanId = payload;
      if (state.session?.state === 'offRoute') state.session.state = 'rerouting';
    },
    replanFellShort(state, { payload }: PayloadAction<BackendFailure | Proposal>) {
      const failed = typeof payload === 'string';
      state.replan = { attempts: state.replan.attempts + 1, failure: failed ? payload : null };
      if (!failed) state.proposal = payload;
      if (state.session) state.session.state = 'offRoute';
    },
    trafficRefreshed(
      state,
      { payload }: PayloadAction<{ traffic: Traffic; proposal: TrafficProposal | null }>,
    ) {
      Object.assign(state, payload);
      if (payload.proposal) state.offeredAtM = payload.proposal.untilM;
    },
    trafficExpired(state) {
      if (state.traffic) state.traffic.live = false;
      if (state.proposal?.reason === 'faster') state.proposal = null;
    },
    proposalDeclined(state) {
      state.proposal = null;
    },
    tripEnded: () => initialState,
  },
});

export const {
  guidanceAdvanced,
  courseRestored,
  planRequested,
  proposalDeclined,
  replanFellShort,
  routeTaken,
  sessionRestored,
  trafficExpired,
  trafficRefreshed,
  tripEnded,
} = tripSlice.actions;

export const promptsRaised = createAction<Prompt[]>('trip/promptsRaised');
