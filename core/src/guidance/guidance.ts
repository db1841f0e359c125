import { distanceM, type LatLon, toLonLat } from '../geo';
import type { Fix } from '../model';
import { cameraPrompts } from './cameras';
import { type Guide, nextStepIndex } from './guide';
import { leadsAt } from './leads';
import { pointOnLine } from './measuredLine';
import { canFollow, isUnderWay, type Motion, NO_MOTION, observe, reachM } from './motion';
import { OFF_ROUTE_M, ON_ROUTE_M } from './offRouteTimer';
import { type Progress, progressAtFix, progressByReckoning, progressFrom } from './progress';
import type { Prompt } from './prompt';
import { arrivalPrompt, joinPrompt, withDeparture } from './tripPrompts';
import { NOTHING_TOLD, type TurnMemory, turnPrompts } from './turnPrompts';
import {
  NO_WARNINGS_GIVEN,
  type WarningMemory,
  warningPrompts,
  wrongTurnPrompt,
} from './warningPrompts';
import { FIXES_TO_WARN, type WrongTurn, wrongTurnAtFix } from './wrongTurn';

const RECKON_AFTER_MS = 1900;
const SIGNAL_LOST_AFTER_MS = 10_000;

export interface GuidanceState {
  motion: Motion;
  progress: Progress;
  signalLost: boolean;
  wrongTurn: WrongTurn | null;
  said: {
    join: boolean;
    turns: TurnMemory;
    warnings: WarningMemory;
    /** The nearby limit last warned of, until the vehicle is back on its route. */
    approach: number | null;
    /** Kept for the whole trip, across routes. */
    cameras: string[];
  };
}

/** Time is counted from the last fix, since a phone's clock and its fixes' need not agree. */
export interface ClockTick {
  sinceLastFixMs: number;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  prompts: Prompt[];
}

export interface GuidanceStart {
  /** Where the route was planned from, which may be some way from a road. */
  origin: LatLon;
  /** For a trip that is being resumed. */
  atM?: number;
  alertedCameras?: string[];
  motion?: Motion;
}

export const startGuidance = (
  guide: Guide,
  { origin, atM = 0, alertedCameras = [], motion = NO_MOTION }: GuidanceStart,
): GuidanceState => ({
  motion,
  progress: progressFrom(atM, atM > 0 ? 0 : distanceM(toLonLat(origin), guide.line.points[0])),
  signalLost: false,
  wrongTurn: null,
  said: {
    join: false,
    turns: NOTHING_TOLD,
    warnings: NO_WARNINGS_GIVEN,
    approach: null,
    cameras: alertedCameras,
  },
});

/** Until a fix has been accepted, one far from the route position needs the previous one to agree. */
function isUnexpectedFirstFix(
  guide: Guide,
  { motion, progress }: GuidanceState,
  fix: Fix,
): boolean {
  if (motion.fix || (motion.heard && canFollow(motion.heard, fix))) return false;
  const fromExpectedM = distanceM(toLonLat(fix), pointOnLine(guide.line, progress.atM));
  return fromExpectedM > progress.joinGapM + reachM(1);
}

function locate(guide: Guide, state: GuidanceState, input: Fix | ClockTick): GuidanceState {
  const isTick = 'sinceLastFixMs' in input;
  if (!isTick && isUnexpectedFirstFix(guide, state, input)) {
    return { ...state, motion: { ...state.motion, heard: input } };
  }
  const motion = isTick ? state.motion : observe(state.motion, input);

  if (!isTick && motion.fix === input) {
    const gapS = (input.timeMs - (state.motion.fix ?? input).timeMs) / 1000;
    const progress = progressAtFix(guide, state.progress, motion, input, gapS);
    const wrongTurn = wrongTurnAtFix(guide, state.wrongTurn, progress, motion, input);
    return { ...state, motion, progress, wrongTurn, signalLost: false };
  }

  const nowMs = (motion.heard?.timeMs ?? 0) + (isTick ? input.sinceLastFixMs : 0);
  const blindMs = nowMs - (motion.fix?.timeMs ?? 0);
  const progress =
    blindMs > RECKON_AFTER_MS
      ? progressByReckoning(guide, state.progress, motion, nowMs)
      : state.progress;
  const signalLost = blindMs > SIGNAL_LOST_AFTER_MS;
  const unchanged = isTick && progress === state.progress && signalLost === state.signalLost;
  return unchanged ? state : { ...state, motion, progress, signalLost };
}

/** The previous state and a fix or clock tick give the next state and what to say. */
export function advanceGuidance(
  guide: Guide,
  previous: GuidanceState,
  input: Fix | ClockTick,
  { camerasOn }: { camerasOn: boolean },
): GuidanceUpdate {
  if (previous.progress.phase === 'arrived') return { state: previous, prompts: [] };
  const state = locate(guide, previous, input);
  if (state === previous) return { state, prompts: [] };
  const { motion, progress, wrongTurn } = state;
  if (progress.phase === 'arrived') return { state, prompts: [arrivalPrompt(guide)] };

  const said = { ...state.said };
  const prompts: Prompt[] = [];
  const say = <Memory>([memory, due]: [Memory, Prompt[]]): Memory => {
    prompts.push(...due);
    return memory;
  };

  if (wrongTurn && wrongTurn.fixes >= FIXES_TO_WARN && wrongTurn.approach !== said.approach) {
    const { obstacle } = guide.approaches[wrongTurn.approach];
    said.approach = say([wrongTurn.approach, [wrongTurnPrompt(obstacle)]]);
  }
  if (progress.phase === 'joining' && !said.join) said.join = say([true, [joinPrompt(guide)]]);
  const isBackAtEarlierStep =
    progress.matchedM < previous.progress.matchedM - OFF_ROUTE_M &&
    nextStepIndex(guide, progress.atM) < said.turns.step;
  if (progress.phase === 'offRoute' || isBackAtEarlierStep) {
    // Wherever the driver rejoins, what lies ahead is news again.
    said.turns = NOTHING_TOLD;
    said.warnings = NO_WARNINGS_GIVEN;
  }

  const { phase, astrayS, awayM, atM } = progress;
  if (motion.fix && phase === 'following' && astrayS === null && awayM <= ON_ROUTE_M) {
    const leads = leadsAt(guide, atM, motion.speedMps);
    const settingOff = said.turns.step < 0 && atM <= ON_ROUTE_M && !isUnderWay(motion);
    const [told, turns] = turnPrompts(guide, said.turns, atM, leads);
    said.turns = say([told, settingOff ? withDeparture(guide, turns) : turns]);
    said.warnings = say(warningPrompts(guide, said.warnings, atM, leads));
    if (camerasOn) said.cameras = say(cameraPrompts(guide.cameraSites, said.cameras, atM));
    if (!wrongTurn) said.approach = null;
  }
  return { state: { ...state, said }, prompts };
}
