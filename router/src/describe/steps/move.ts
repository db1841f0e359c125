import type { ManeuverType, TurnDirection } from '@wide-berth/core';

/** A manoeuvre before it is given names and words. */
export interface Move {
  type: ManeuverType;
  /** The position at which it begins. */
  at: number;
  /** The position of the road that it leads onto. Later than `at` if it spans junctions. */
  onto: number;
  turn?: TurnDirection;
  /** The turn that a lane's arrow should show, positive to the right. */
  angleDeg?: number;
  exit?: number;
  throughMiddle?: true;
}
