import { atHour, type Spot } from './shapes';

export const SPOTS = {
  marketCross: [0, 0],
  highStreet: [-250, 0],
  widthLimit: [215, -250],
  northGate: [0, 700],
  westRoundabout: [-900, 0],
  eastRoundabout: [900, 0],
  fableRoundabout: [6000, -600],
  camera: [2200, 69],
  muchPretending: [6400, 3200],
  littleFigment: [2400, 3600],
  squeezeLane: [500, 1500],
  campsiteTurning: [3300, 3720],
  campsiteGate: [3300, 4250],
  upperWhimsy: [-2600, 2700],
  wanderingLane: [-1300, 1000],
  ford: [-300, 3300],
  longStory: [-4200, -100],
  weakBridge: [-3640, 1300],
  farmBridge: [0, -750],
  underbridgeFarm: [150, -1400],
  stationBridge: [1020, -700],
  unmeasuredBridge: [5750, -1500],
  netherFable: [2600, -2400],
} as const satisfies Record<string, Spot>;

const ROUNDABOUT_RADIUS_M = 28;

/** Where an arm meets a roundabout, by the hour hand of a clock. */
export const arm = (centre: Spot, hour: number): Spot => atHour(centre, ROUNDABOUT_RADIUS_M, hour);
