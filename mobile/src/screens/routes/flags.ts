import type { FlaggedStretch, RouteBriefing, RouteHazard } from '@wide-berth/core';

export type Flag = FlaggedStretch | RouteHazard;

const EVERYDAY_HAZARDS: readonly RouteHazard['kind'][] = [
  'steep',
  'hairpin',
  'unpaved',
  'unmeasured_bridge',
];

export const isSeriousHazard = ({ kind }: RouteHazard): boolean => !EVERYDAY_HAZARDS.includes(kind);

function gravity(flag: Flag): number {
  if ('kind' in flag) {
    if (flag.kind === 'unmeasured_bridge' && flag.under === 'road') return 0;
    return isSeriousHazard(flag) ? 4 : 2;
  }
  if (flag.impassable || flag.status === 'restricted') return 5;
  if (flag.status === 'unknown') return 1;
  return flag.mild ? 0 : 3;
}

/** The flagged stretches and hazards that matter most, in driving order. */
export const gravestFlags = ({ stretches, hazards }: RouteBriefing, most: number): Flag[] =>
  [...stretches, ...hazards]
    .sort((a, b) => gravity(b) - gravity(a) || b.lengthM - a.lengthM)
    .slice(0, most)
    .sort((a, b) => a.atM - b.atM);
