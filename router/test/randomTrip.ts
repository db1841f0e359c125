import { AVOIDABLES, type LonLat, type Vehicle, VEHICLE_KINDS } from '@wide-berth/core';
import { planBetween } from '@wide-berth/dev/support/samplePlan';
import { pick } from '@wide-berth/dev/support/seededRandom';

import { buildTrafficSnapshot } from '../src';
import type { RandomMap } from './randomMap';

export function randomVehicle(random: () => number): Vehicle {
  const kind = pick(random, [...VEHICLE_KINDS, 'hgv' as const]);
  return {
    kind,
    widthM: pick(random, [1.4, 1.8, 2.3, 2.55]),
    heightM: pick(random, [1.2, 2.9, 4, 4.4]),
    weightT: pick(random, kind === 'hgv' ? [3.5, 7.5, 12, 26, 44] : [1, 3, 3.5, 8]),
    towing: random() < 0.2,
  };
}

/** A request of any kind between two places on a random map, and perhaps some traffic. */
export function randomTrip(random: () => number, { graph, ways }: RandomMap) {
  const some = <T>(chance: number, values: readonly T[]) => values.filter(() => random() < chance);
  const somewhere = (): LonLat => {
    const [from, to] = pick(random, ways).geometry;
    const share = random() < 0.3 ? 0 : random();
    return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
  };
  const slow = some(pick(random, [0, 0.3]), ways);
  const traffic = buildTrafficSnapshot(graph, {
    fromNodes: Float64Array.from(slow, ({ nodeIds }) => nodeIds[0]),
    toNodes: Float64Array.from(slow, ({ nodeIds }) => nodeIds[1]),
    kmh: Float32Array.from(slow, () => pick(random, [0, 3, 10, 30, 200])),
  });
  const plan = planBetween(somewhere(), somewhere(), {
    headingDeg: random() < 0.4 ? 360 * random() : undefined,
    excludeWayIds: some(pick(random, [0, 0.1]), ways).map(({ road }) => road.osmWayId),
    avoid: some(0.2, AVOIDABLES),
  });
  return { plan, vehicle: randomVehicle(random), traffic: slow.length > 0 ? traffic : null };
}
