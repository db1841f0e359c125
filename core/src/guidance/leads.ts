import { isLarge } from '../rules';
import { METRES_PER_MILE, METRES_PER_YARD } from '../units';
import { type Guide, segmentAt } from './guide';

/** Early prompts come at distances that are easy to say and to picture. */
const ROUND_DISTANCES_M = [
  200 * METRES_PER_YARD,
  300 * METRES_PER_YARD,
  METRES_PER_MILE / 4,
  METRES_PER_MILE / 2,
];
const NEAR_S = 18;
const NOW_S = 6;
const MIN_NOW_M = 45;
/** A large vehicle needs longer to slow down and to change lane. */
const LARGE_VEHICLE_FACTOR = 1.3;
const FAST_ROAD_MPS = 21;
/** About how long it takes to say the distance. */
const SPEECH_LAG_S = 1;

/** How far before a junction each of its prompts falls due. */
export interface Leads {
  farM: number;
  nearM: number;
  nowM: number;
  /** The speed that these allow for. */
  paceMps: number;
}

export function leadsAt(guide: Guide, atM: number, speedMps: number): Leads {
  const { lengthM, durationS } = segmentAt(guide, atM);
  // A vehicle that has just turned in will soon be back up to the road's speed.
  const paceMps = Math.max(speedMps, (0.7 * lengthM) / Math.max(1, durationS));
  const weightedMps = paceMps * (isLarge(guide.vehicle) ? LARGE_VEHICLE_FACTOR : 1);
  const roundM =
    ROUND_DISTANCES_M.find((metres) => metres >= weightedMps * NEAR_S) ?? METRES_PER_MILE / 2;
  const nearM = roundM + paceMps * SPEECH_LAG_S;
  return {
    farM: paceMps >= FAST_ROAD_MPS ? 2 * METRES_PER_MILE : nearM,
    nearM,
    nowM: Math.max(MIN_NOW_M, weightedMps * NOW_S),
    paceMps,
  };
}
