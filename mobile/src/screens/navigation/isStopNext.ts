import type { GuidanceView } from '@wide-berth/core';

/** A turn that ends this far before a junction counts as being at it. */
const SAME_JUNCTION_M = 15;

/** Whether the next manoeuvre would take the vehicle past the last junction before an impassable obstacle. */
export function isStopNext({ warning, step, atM }: GuidanceView): boolean {
  if (warning?.severity !== 'stop' || atM > warning.fromM) return false;
  return step.atM + (step.exitM ?? 0) + SAME_JUNCTION_M >= warning.choiceM;
}
