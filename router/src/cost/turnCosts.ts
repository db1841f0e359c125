import { inForceDuring, inGroup, thousandths } from '@wide-berth/core';

import type { TurnScope } from '../graph/input';
import { Mark, type RoadGraph } from '../graph/layout';
import { armCountOf, headPointOf } from '../graph/read';
import { BEARING_STEPS, STEPS_PER_DEGREE } from '../graph/turns';
import type { Pace } from './bounds';
import type { Terms } from './price';

export const FERRY_WAIT_S = 15 * 60;
export const UTURN_S = 30;
export const UTURN_PENALTY_S = { turningPlace: 60, junctionOrEnd: 120, midRoad: 400 };

const STRAIGHT_UNDER_DEG = 35;
const SQUARE_TURN_S = 3;
const CROSSING_TRAFFIC_S = 3;
const SHARP_FROM_DEG = 120;
const HAIRPIN_DEG = 160;

/** By `turnSteps` plus 128. */
export interface TurnTable {
  seconds: Float64Array;
  /** For the shunting, or the swing across the road, that a sharp turn asks of a long vehicle. */
  penalty: Float64Array;
}

function turnTable(slowness: number, hairpinPenaltyS: number): TurnTable {
  const degrees = Float64Array.from(
    { length: BEARING_STEPS },
    (_, index) => (index - BEARING_STEPS / 2) / STEPS_PER_DEGREE,
  );
  return {
    seconds: degrees.map((angle) => {
      if (Math.abs(angle) < STRAIGHT_UNDER_DEG) return 0;
      const crossingS = angle > 0 ? CROSSING_TRAFFIC_S : 0;
      return slowness * ((SQUARE_TURN_S * Math.abs(angle)) / 90 + crossingS);
    }),
    penalty: degrees.map((angle) => {
      const sharpness = (Math.abs(angle) - SHARP_FROM_DEG) / (HAIRPIN_DEG - SHARP_FROM_DEG);
      return hairpinPenaltyS * Math.min(1, Math.max(0, sharpness));
    }),
  };
}

export const TURN_TABLES: Record<Pace, TurnTable> = {
  car: turnTable(1, 20),
  van: turnTable(1.2, 150),
  motorhome: turnTable(1.2, 150),
  towing: turnTable(1.5, 300),
  caravan: turnTable(1.5, 300),
  lorry: turnTable(1.5, 300),
  artic: turnTable(1.8, 400),
  tallArtic: turnTable(1.8, 400),
};

/** What turning round at the end of an arc costs beyond its time: least where there is most room. */
export function uturnPenaltyS(graph: RoadGraph, arc: number): number {
  if (graph.pointMarks[headPointOf(graph, arc)] & (Mark.turningCircle | Mark.miniRoundabout)) {
    return UTURN_PENALTY_S.turningPlace;
  }
  const arms = armCountOf(graph, graph.arcHead[arc]);
  return arms === 2 ? UTURN_PENALTY_S.midRoad : UTURN_PENALTY_S.junctionOrEnd;
}

export const restrictionBinds = (scope: TurnScope, { vehicle, window }: Terms): boolean =>
  (!scope.appliesTo || inGroup(vehicle, scope.appliesTo)) &&
  !scope.except?.some((group) => inGroup(vehicle, group)) &&
  thousandths(vehicle.weightT) > thousandths(scope.overWeightT ?? 0) &&
  (!scope.hours || inForceDuring(scope.hours, window));
